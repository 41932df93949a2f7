import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.ts';
import type { ReviewDecision, ReviewStatus } from '../reviews/review.ts';
import type { TextField, TextRejectionReason } from './profiles.schemas.ts';

export interface TextRevision {
  id: string;
  user_id: string;
  field: TextField;
  text: string;
  review: ReviewStatus;
  reason: TextRejectionReason | null;
  note: string | null;
}

export interface NewTextRevision {
  userId: string;
  field: TextField;
  text: string;
  isFlagged: boolean;
}

export interface TextRevisionDecision {
  revisionId: string;
  moderatorId: string;
  decision: ReviewDecision<TextRejectionReason>;
}

const COLUMNS = 'id, user_id, field, text, review, reason, note';

@Injectable()
export class TextRevisionsRepository {
  listRevisions(queryable: Queryable, userId: string): Promise<TextRevision[]> {
    return queryable.query(
      `SELECT ${COLUMNS} FROM text_revisions WHERE user_id = $1 ORDER BY field`,
      [userId],
    );
  }

  findRevision(
    queryable: Queryable,
    revisionId: string,
  ): Promise<TextRevision | undefined> {
    return queryable.findRow(
      `SELECT ${COLUMNS} FROM text_revisions WHERE id = $1`,
      [revisionId],
    );
  }

  async insertRevision(
    queryable: Queryable,
    { userId, field, text, isFlagged }: NewTextRevision,
    time: Date,
  ): Promise<void> {
    await queryable.query(
      `INSERT INTO text_revisions (user_id, field, text, is_flagged, created_at)
       VALUES ($1, $2, $3, $4, $5)`,
      [userId, field, text, isFlagged, time],
    );
  }

  async deleteRevision(
    queryable: Queryable,
    userId: string,
    field: TextField,
  ): Promise<void> {
    await queryable.query(
      'DELETE FROM text_revisions WHERE user_id = $1 AND field = $2',
      [userId, field],
    );
  }

  /** Makes the revisions that others can see pending, and returns them. A pending nickname is one. */
  reopenPublishedRevisions(
    queryable: Queryable,
    userId: string,
  ): Promise<{ id: string }[]> {
    return queryable.query(
      `UPDATE text_revisions SET review = 'pending'
       WHERE user_id = $1 AND (review = 'approved' OR (review = 'pending' AND field = 'nickname'))
       RETURNING id`,
      [userId],
    );
  }

  /** Returns undefined when the revision is not pending. */
  recordDecision(
    queryable: Queryable,
    { revisionId, moderatorId, decision }: TextRevisionDecision,
    time: Date,
  ): Promise<TextRevision | undefined> {
    return queryable.findRow(
      `UPDATE text_revisions
       SET review = $2, reason = $3, note = $4, reviewed_by = $5, reviewed_at = $6
       WHERE id = $1 AND review = 'pending'
       RETURNING ${COLUMNS}`,
      [
        revisionId,
        decision.review,
        decision.reason,
        decision.note,
        moderatorId,
        time,
      ],
    );
  }
}
