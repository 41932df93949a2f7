import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.ts';
import type { TimePosition } from '../http/pagination.ts';
import type { Violation, Warning } from './warnings.schemas.ts';

export interface NewWarning {
  userId: string;
  reason: Violation;
  note?: string;
}

@Injectable()
export class WarningsRepository {
  listWarnings(
    queryable: Queryable,
    userId: string,
    position: TimePosition | undefined,
    limit: number,
  ): Promise<Warning[]> {
    return queryable.query(
      `SELECT id, reason, note, acknowledged_at, created_at FROM warnings
       WHERE user_id = $1 AND ($2::timestamptz IS NULL OR (created_at, id) < ($2, $3))
       ORDER BY created_at DESC, id DESC
       LIMIT $4`,
      [userId, position?.time, position?.id, limit],
    );
  }

  insertWarning(
    queryable: Queryable,
    { userId, reason, note }: NewWarning,
    time: Date,
  ): Promise<{ id: string }> {
    return queryable.getRow(
      'INSERT INTO warnings (user_id, reason, note, created_at) VALUES ($1, $2, $3, $4) RETURNING id',
      [userId, reason, note, time],
    );
  }

  /** Returns false when the member has no such warning. */
  async markAcknowledged(
    queryable: Queryable,
    userId: string,
    warningId: string,
    time: Date,
  ): Promise<boolean> {
    const rows = await queryable.query(
      `UPDATE warnings SET acknowledged_at = coalesce(acknowledged_at, $3)
       WHERE user_id = $1 AND id = $2
       RETURNING id`,
      [userId, warningId, time],
    );
    return rows.length > 0;
  }
}
