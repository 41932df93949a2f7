import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.ts';
import type { ReviewDecision, ReviewStatus } from '../reviews/review.ts';
import type {
  OwnVerification,
  VerificationRejectionReason,
} from './verification.schemas.ts';

export interface Verification {
  id: string;
  user_id: string;
  image_path: string | null;
  status: ReviewStatus;
  reason: VerificationRejectionReason | null;
  queued_at: Date;
}

export interface PendingVerification extends Verification {
  image_path: string;
  birth_date: string;
}

export interface NewVerification {
  id: string;
  userId: string;
  imagePath: string;
  submittedAt: Date;
  queuedAt: Date;
}

export interface VerificationDecision {
  verificationId: string;
  /** Null when the submission expired. */
  moderatorId: string | null;
  decision: ReviewDecision<VerificationRejectionReason>;
  /** The document's birth date, when it corrects the registered one. */
  birthDate?: string;
}

@Injectable()
export class VerificationRepository {
  getOwnVerification(
    queryable: Queryable,
    userId: string,
  ): Promise<OwnVerification> {
    return queryable.getRow(
      `SELECT users.verification AS status, reason, note, submitted_at
       FROM users LEFT JOIN verifications ON verifications.user_id = users.id
       WHERE users.id = $1`,
      [userId],
    );
  }

  lockPendingVerification(
    queryable: Queryable,
    verificationId: string,
  ): Promise<PendingVerification | undefined> {
    return queryable.findRow(
      `SELECT verifications.*, users.birth_date
       FROM verifications JOIN users ON users.id = verifications.user_id
       WHERE verifications.id = $1 AND verifications.status = 'pending'
       FOR UPDATE OF verifications`,
      [verificationId],
    );
  }

  listPendingBefore(
    queryable: Queryable,
    time: Date,
  ): Promise<{ id: string }[]> {
    return queryable.query(
      `SELECT id FROM verifications WHERE status = 'pending' AND submitted_at <= $1`,
      [time],
    );
  }

  async insertVerification(
    queryable: Queryable,
    { id, userId, imagePath, submittedAt, queuedAt }: NewVerification,
  ): Promise<void> {
    await queryable.query(
      `INSERT INTO verifications (id, user_id, image_path, submitted_at, queued_at)
       VALUES ($1, $2, $3, $4, $5)`,
      [id, userId, imagePath, submittedAt, queuedAt],
    );
  }

  /** An approved row stays, as the record that the member's age was checked. */
  deleteUnapprovedVerification(
    queryable: Queryable,
    userId: string,
  ): Promise<Verification | undefined> {
    return queryable.findRow(
      `DELETE FROM verifications WHERE user_id = $1 AND status <> 'approved' RETURNING *`,
      [userId],
    );
  }

  recordDecision(
    queryable: Queryable,
    { verificationId, moderatorId, decision }: VerificationDecision,
    time: Date,
  ): Promise<Verification> {
    return queryable.getRow(
      `UPDATE verifications
       SET status = $2, reason = $3, note = $4, reviewed_by = $5, reviewed_at = $6, image_path = NULL
       WHERE id = $1
       RETURNING *`,
      [
        verificationId,
        decision.review,
        decision.reason,
        decision.note,
        moderatorId,
        time,
      ],
    );
  }

  async insertImageRead(
    queryable: Queryable,
    verification: Verification,
    moderatorId: string,
    time: Date,
  ): Promise<void> {
    await queryable.query(
      `INSERT INTO verification_image_reads (verification_id, user_id, moderator_id, read_at)
       VALUES ($1, $2, $3, $4)`,
      [verification.id, verification.user_id, moderatorId, time],
    );
  }
}
