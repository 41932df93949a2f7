import { Injectable } from '@nestjs/common';
import { AccountsService } from '../accounts/accounts.service.ts';
import { Database, type Transaction } from '../database/database.ts';
import type { Queryable } from '../database/queryable.ts';
import { NotFoundError } from '../http/api-error.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { ReviewOutdatedError } from '../reviews/review.ts';
import { Clock } from '../time/clock.ts';
import {
  createNeutralNickname,
  getText,
  planTextChange,
  replaceText,
} from './profile-texts.ts';
import { ProfilesRepository } from './profiles.repository.ts';
import {
  type OwnProfile,
  type ProfileChanges,
  textFieldSchema,
  type VisibleProfile,
} from './profiles.schemas.ts';
import {
  type TextRevision,
  type TextRevisionDecision,
  TextRevisionsRepository,
} from './text-revisions.repository.ts';

interface NewProfile {
  userId: string;
  nickname: string;
  tags: string[];
}

function lockProfile(transaction: Transaction, userId: string): Promise<void> {
  return transaction.acquireLock(`profile:${userId}`);
}

@Injectable()
export class ProfilesService {
  constructor(
    private readonly database: Database,
    private readonly profiles: ProfilesRepository,
    private readonly revisions: TextRevisionsRepository,
    private readonly accounts: AccountsService,
    private readonly clock: Clock,
    private readonly notifications: NotificationsService,
  ) {}

  /** Call after the member's columns in `users` are filled. */
  async createProfile(
    transaction: Transaction,
    { userId, nickname, tags }: NewProfile,
  ): Promise<void> {
    const time = this.clock.getTime();
    const { isFlagged } = planTextChange('nickname', nickname, undefined);
    await this.profiles.insertProfile(transaction, userId, tags, time);
    await this.revisions.insertRevision(
      transaction,
      { userId, field: 'nickname', text: nickname, isFlagged },
      time,
    );
    if (isFlagged) {
      await this.publishChanges(transaction, userId, {
        nickname: createNeutralNickname(userId),
      });
    }
  }

  /** Returns the owner's latest text in each field, approved or not. */
  async getOwnProfile(
    userId: string,
    queryable: Queryable = this.database,
  ): Promise<OwnProfile> {
    const published = await this.profiles.findPublishedProfile(
      queryable,
      userId,
    );
    if (!published) {
      throw new NotFoundError();
    }
    const reviews = await this.revisions.listRevisions(queryable, userId);
    const latest = reviews.reduce(
      (profile, { field, text }) => replaceText(profile, field, text),
      published,
    );
    return { ...latest, reviews, published };
  }

  async getVisibleProfile(
    viewerId: string,
    memberId: string,
  ): Promise<VisibleProfile> {
    const profile = await this.profiles.findVisibleProfile(
      this.database,
      viewerId,
      memberId,
    );
    if (!profile) {
      throw new NotFoundError();
    }
    return profile;
  }

  updateProfile(userId: string, changes: ProfileChanges): Promise<OwnProfile> {
    return this.database.runTransaction(async transaction => {
      await lockProfile(transaction, userId);
      const publishableChanges = await this.submitTexts(
        transaction,
        userId,
        changes,
      );
      await this.publishChanges(transaction, userId, publishableChanges);
      return this.getOwnProfile(userId, transaction);
    });
  }

  /** Throws `review_outdated` unless the revision is the pending, latest one. */
  async decideTextRevision(
    transaction: Transaction,
    request: TextRevisionDecision,
  ): Promise<TextRevision> {
    const time = this.clock.getTime();
    const submitted = await this.revisions.findRevision(
      transaction,
      request.revisionId,
    );
    if (submitted) {
      await lockProfile(transaction, submitted.user_id);
    }
    const revision = await this.revisions.recordDecision(
      transaction,
      request,
      time,
    );
    if (!revision) {
      throw new ReviewOutdatedError();
    }

    const { user_id: userId, field } = revision;
    const isApproved = revision.review === 'approved';
    if (field === 'nickname') {
      await this.profiles.setNicknameRejected(
        transaction,
        userId,
        revision.text,
        !isApproved,
      );
    }
    if (isApproved || field === 'nickname') {
      const text = isApproved ? revision.text : createNeutralNickname(userId);
      await this.publishChanges(
        transaction,
        userId,
        replaceText({}, field, text),
      );
    }
    await this.notifications.createNotification(transaction, {
      userId,
      kind: isApproved ? 'text_approved' : 'text_rejected',
      targetId: revision.id,
    });
    this.accounts.publishAccountUpdate(transaction, userId);
    return revision;
  }

  /** Unpublishes the nickname, intro, job and education. The owner sees them as rejected. */
  async revokeTexts(
    transaction: Transaction,
    userId: string,
    moderatorId: string,
  ): Promise<void> {
    await lockProfile(transaction, userId);
    await this.publishChanges(transaction, userId, {
      intro: '',
      detail: { job: '', education: '' },
    });
    const revisions = await this.revisions.reopenPublishedRevisions(
      transaction,
      userId,
    );
    for (const { id } of revisions) {
      await this.decideTextRevision(transaction, {
        revisionId: id,
        moderatorId,
        decision: { review: 'rejected', reason: 'inappropriate' },
      });
    }
  }

  async deleteProfile(transaction: Transaction, userId: string): Promise<void> {
    await lockProfile(transaction, userId);
    await this.profiles.deleteProfile(transaction, userId);
  }

  private async publishChanges(
    transaction: Transaction,
    userId: string,
    changes: ProfileChanges,
  ): Promise<void> {
    const { nickname, purpose, prefecture } = changes;
    if (nickname ?? purpose ?? prefecture) {
      await this.accounts.updateAttributes(transaction, userId, {
        nickname,
        purpose,
        prefecture,
      });
    }
    await this.profiles.updateProfile(
      transaction,
      userId,
      changes,
      this.clock.getTime(),
    );
  }

  /** Queues changed texts for review and returns the changes that need not wait. */
  private async submitTexts(
    transaction: Transaction,
    userId: string,
    changes: ProfileChanges,
  ): Promise<ProfileChanges> {
    const current = await this.getOwnProfile(userId, transaction);
    let publishableChanges = changes;
    for (const field of textFieldSchema.options) {
      const text = getText(changes, field);
      publishableChanges = replaceText(publishableChanges, field, undefined);
      if (text === undefined || text === getText(current, field)) {
        continue;
      }
      const plan = planTextChange(
        field,
        text,
        getText(current.published, field),
      );
      await this.revisions.deleteRevision(transaction, userId, field);
      if (plan.needsReview) {
        await this.revisions.insertRevision(
          transaction,
          { userId, field, text, isFlagged: plan.isFlagged },
          this.clock.getTime(),
        );
      }
      const wasRejected =
        field === 'nickname' &&
        (await this.profiles.isNicknameRejected(transaction, userId, text));
      if (plan.isPublishedAtOnce && !wasRejected) {
        publishableChanges = replaceText(publishableChanges, field, text);
      }
    }
    return publishableChanges;
  }
}
