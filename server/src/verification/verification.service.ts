import { createSecretKey, type KeyObject, randomUUID } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { AccountsService } from '../accounts/accounts.service.ts';
import { Configuration } from '../configuration/configuration.ts';
import { Database, type Transaction } from '../database/database.ts';
import { ApiError, NotFoundError } from '../http/api-error.ts';
import { createEncoder, decodeImage } from '../images/decode-image.ts';
import { ImageFilesService } from '../images/image-files.service.ts';
import { type MaskRectangle, paintMasks } from '../images/paint-masks.ts';
import { queueImageWork } from '../images/queue-image-work.ts';
import { JobsService } from '../jobs/jobs.service.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { RateLimitService } from '../rate-limits/rate-limit.service.ts';
import { ReviewOutdatedError } from '../reviews/review.ts';
import { Clock } from '../time/clock.ts';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../time/durations.ts';
import { calculateAge, MINIMUM_AGE } from '../time/japan-calendar.ts';
import { decryptImage, encryptImage } from './image-encryption.ts';
import {
  type Verification,
  type VerificationDecision,
  VerificationRepository,
} from './verification.repository.ts';
import type { OwnVerification } from './verification.schemas.ts';

const IMAGE_LIFETIME_MS = 72 * HOUR_MS;
const SUBMISSION_RATE_LIMIT = { maxCount: 10, windowMs: DAY_MS };

@Injectable()
export class VerificationService implements OnModuleInit {
  private readonly encryptionKey: KeyObject;

  constructor(
    { settings }: Configuration,
    private readonly database: Database,
    private readonly repository: VerificationRepository,
    private readonly accounts: AccountsService,
    private readonly clock: Clock,
    private readonly files: ImageFilesService,
    private readonly jobs: JobsService,
    private readonly notifications: NotificationsService,
    private readonly rateLimits: RateLimitService,
  ) {
    this.encryptionKey = createSecretKey(settings.ENCRYPTION_KEY, 'hex');
  }

  onModuleInit(): void {
    this.jobs.registerSchedule('expire-verifications', '*/5 * * * *', () =>
      this.expireVerifications(),
    );
  }

  getOwnVerification(userId: string): Promise<OwnVerification> {
    return this.repository.getOwnVerification(this.database, userId);
  }

  /** Replaces any submission that is not approved. */
  async submitVerification(
    userId: string,
    file: Buffer,
    masks: MaskRectangle[],
  ): Promise<OwnVerification> {
    await this.rateLimits.countRequest({
      key: `verification:${userId}`,
      ...SUBMISSION_RATE_LIMIT,
    });
    // The app's view capture can drop its overlay, so the masks are painted again.
    const image = await queueImageWork(async () =>
      createEncoder(paintMasks(await decodeImage(file), masks))
        .png()
        .toBuffer(),
    );
    const id = randomUUID();
    const imagePath = `verifications/${id}.enc`;
    const encryptedImage = encryptImage(this.encryptionKey, imagePath, image);

    return this.files.storeFiles(
      { [imagePath]: encryptedImage },
      async transaction => {
        const previous = await this.discardSubmission(transaction, userId);
        const { status } = await this.repository.getOwnVerification(
          transaction,
          userId,
        );
        if (status === 'approved') {
          throw new ApiError(
            409,
            'already_verified',
            'The age verification is already approved.',
          );
        }
        const submittedAt = this.clock.getTime();
        const isUndecided =
          previous?.status === 'pending' || previous?.reason === 'expired';
        const queuedAt = isUndecided ? previous.queued_at : submittedAt;
        await this.repository.insertVerification(transaction, {
          id,
          userId,
          imagePath,
          submittedAt,
          queuedAt,
        });
        await this.accounts.setVerification(transaction, userId, 'pending');
        return this.repository.getOwnVerification(transaction, userId);
      },
    );
  }

  /** Logs the read and returns a PNG. The caller must admit only moderators. */
  async readVerificationImage(
    transaction: Transaction,
    {
      verificationId,
      moderatorId,
    }: { verificationId: string; moderatorId: string },
  ): Promise<Buffer> {
    const verification = await this.repository.lockPendingVerification(
      transaction,
      verificationId,
    );
    if (!verification) {
      throw new NotFoundError();
    }
    await this.repository.insertImageRead(
      transaction,
      verification,
      moderatorId,
      this.clock.getTime(),
    );
    const encryptedImage = await this.files.readFile(verification.image_path);
    return decryptImage(
      this.encryptionKey,
      verification.image_path,
      encryptedImage,
    );
  }

  /**
   * Deletes the image. Throws `review_outdated` unless the submission is
   * pending, and `underage` for an approval of a member under 18.
   */
  async decideVerification(
    transaction: Transaction,
    request: VerificationDecision,
  ): Promise<Verification> {
    const pending = await this.repository.lockPendingVerification(
      transaction,
      request.verificationId,
    );
    if (!pending) {
      throw new ReviewOutdatedError();
    }
    const time = this.clock.getTime();
    const isApproved = request.decision.review === 'approved';
    const age = calculateAge(request.birthDate ?? pending.birth_date, time);
    if (isApproved && age < MINIMUM_AGE) {
      throw new ApiError(
        409,
        'underage',
        `birth_date gives an age of ${age}; an approval requires ${MINIMUM_AGE}.`,
      );
    }

    const verification = await this.repository.recordDecision(
      transaction,
      request,
      time,
    );
    if (request.birthDate) {
      await this.accounts.updateAttributes(transaction, pending.user_id, {
        birth_date: request.birthDate,
      });
    }
    await this.accounts.setVerification(
      transaction,
      pending.user_id,
      verification.status,
    );
    await this.files.deleteFilesOnCommit(transaction, [pending.image_path]);
    await this.notifications.createNotification(transaction, {
      userId: pending.user_id,
      kind: isApproved ? 'verification_approved' : 'verification_rejected',
      targetId: pending.id,
    });
    return verification;
  }

  async expireVerifications(): Promise<void> {
    const cutoffTime = addMilliseconds(
      this.clock.getTime(),
      -IMAGE_LIFETIME_MS,
    );
    for (const { id } of await this.repository.listPendingBefore(
      this.database,
      cutoffTime,
    )) {
      await this.database.runTransaction(async transaction => {
        if (await this.repository.lockPendingVerification(transaction, id)) {
          await this.decideVerification(transaction, {
            verificationId: id,
            moderatorId: null,
            decision: { review: 'rejected', reason: 'expired' },
          });
        }
      });
    }
  }

  /** Deletes the member's unapproved submission with its image, and returns it. */
  async discardSubmission(
    transaction: Transaction,
    userId: string,
  ): Promise<Verification | undefined> {
    await transaction.acquireLock(`verification:${userId}`);
    const verification = await this.repository.deleteUnapprovedVerification(
      transaction,
      userId,
    );
    if (verification?.image_path) {
      await this.files.deleteFilesOnCommit(transaction, [
        verification.image_path,
      ]);
    }
    return verification;
  }
}
