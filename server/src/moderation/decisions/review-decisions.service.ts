import { Injectable } from '@nestjs/common';
import { EntriesService } from '../../community/entries.service.ts';
import type { Transaction } from '../../database/database.ts';
import { PhotosService } from '../../photos/photos.service.ts';
import { ProfilesService } from '../../profiles/profiles.service.ts';
import type { ReviewDecision } from '../../reviews/review.ts';
import { VerificationService } from '../../verification/verification.service.ts';
import { AuditLogService } from '../audit-log/audit-log.service.ts';
import { AccountActionsService } from '../cases/account-actions.service.ts';
import type { QueueItem } from '../queues/queues.schemas.ts';
import type {
  PhotoVerdict,
  TextVerdict,
  VerificationVerdict,
} from './decisions.schemas.ts';
import type { ItemContext } from './item-context.ts';

/** Approves and rejects what members submit. */
@Injectable()
export class ReviewDecisionsService {
  constructor(
    private readonly accountActions: AccountActionsService,
    private readonly auditLog: AuditLogService,
    private readonly entries: EntriesService,
    private readonly photos: PhotosService,
    private readonly profiles: ProfilesService,
    private readonly verification: VerificationService,
  ) {}

  async decideVerification(
    transaction: Transaction,
    context: ItemContext,
    verdict: VerificationVerdict,
  ): Promise<void> {
    const birthDate =
      verdict.review === 'approved' ? verdict.birth_date : undefined;
    await this.verification.decideVerification(transaction, {
      verificationId: context.itemId,
      moderatorId: context.moderatorId,
      decision: verdict,
      birthDate,
    });
    if (birthDate) {
      await this.auditLog.recordAction(transaction, context, {
        action: 'birth_date_corrected',
      });
    }
    await this.recordVerdict(transaction, context, 'verification', verdict);
    if (verdict.review === 'rejected' && verdict.reason === 'underage') {
      await this.accountActions.applyAction(transaction, context, {
        type: 'remove',
        reason: 'underage',
        note: verdict.note,
      });
    }
  }

  async decidePhoto(
    transaction: Transaction,
    context: ItemContext,
    verdict: PhotoVerdict,
  ): Promise<void> {
    await this.photos.decidePhoto(transaction, {
      photoId: context.itemId,
      moderatorId: context.moderatorId,
      decision: verdict,
    });
    await this.recordVerdict(transaction, context, 'photo', verdict);
  }

  async decideText(
    transaction: Transaction,
    context: ItemContext,
    kind: QueueItem['content']['kind'],
    verdict: TextVerdict,
  ): Promise<void> {
    const { itemId, moderatorId } = context;
    if (kind === 'post' || kind === 'reply') {
      await this.entries.decideEntry(transaction, kind, itemId, verdict);
    } else {
      await this.profiles.decideTextRevision(transaction, {
        revisionId: itemId,
        moderatorId,
        decision: verdict,
      });
    }
    await this.recordVerdict(transaction, context, 'text', verdict);
  }

  private recordVerdict(
    transaction: Transaction,
    context: ItemContext,
    subject: 'verification' | 'photo' | 'text',
    { review, reason, note }: ReviewDecision<string>,
  ): Promise<void> {
    return this.auditLog.recordAction(transaction, context, {
      action: `${subject}_${review}`,
      reason,
      note,
    });
  }
}
