import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.ts';
import type { TimePosition } from '../http/pagination.ts';
import type { NewSupportRequest, SupportRequest } from './support.schemas.ts';

export interface SupportAnswer {
  requestId: string;
  answer: string;
}

const COLUMNS = 'id, topic, body, answer, answered_at, created_at';

@Injectable()
export class SupportRepository {
  listRequests(
    queryable: Queryable,
    userId: string,
    position: TimePosition | undefined,
    limit: number,
  ): Promise<SupportRequest[]> {
    return queryable.query(
      `SELECT ${COLUMNS} FROM support_requests
       WHERE user_id = $1 AND ($2::timestamptz IS NULL OR (created_at, id) < ($2, $3))
       ORDER BY created_at DESC, id DESC
       LIMIT $4`,
      [userId, position?.time, position?.id, limit],
    );
  }

  listUnansweredRequests(
    queryable: Queryable,
    userId: string,
  ): Promise<SupportRequest[]> {
    return queryable.query(
      `SELECT ${COLUMNS} FROM support_requests WHERE user_id = $1 AND answer IS NULL`,
      [userId],
    );
  }

  insertRequest(
    queryable: Queryable,
    userId: string,
    { topic, body }: NewSupportRequest,
    time: Date,
  ): Promise<SupportRequest> {
    return queryable.getRow(
      `INSERT INTO support_requests (user_id, topic, body, created_at)
       VALUES ($1, $2, $3, $4)
       RETURNING ${COLUMNS}`,
      [userId, topic, body, time],
    );
  }

  /** Returns undefined when the request is answered or deleted. */
  recordAnswer(
    queryable: Queryable,
    { requestId, answer }: SupportAnswer,
    time: Date,
  ): Promise<{ user_id: string } | undefined> {
    return queryable.findRow(
      `UPDATE support_requests SET answer = $2, answered_at = $3
       WHERE id = $1 AND answer IS NULL
       RETURNING user_id`,
      [requestId, answer, time],
    );
  }

  async deleteRequests(queryable: Queryable, userId: string): Promise<void> {
    await queryable.query('DELETE FROM support_requests WHERE user_id = $1', [
      userId,
    ]);
  }
}
