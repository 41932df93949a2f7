import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../database/queryable.ts';
import type { AuditAction, AuditEntry } from './audit-log.schemas.ts';

/** Who acts on whom, and on which queue item if there is one. */
export interface AuditContext {
  /** Null when a scheduled job acts. */
  moderatorId: string | null;
  memberId: string;
  itemId?: string;
  /** The request's `client_id`, which identifies its retries. */
  clientId?: string;
}

export interface AuditDetails {
  action: AuditAction;
  reason?: string;
  note?: string;
  suspendedUntil?: Date;
}

@Injectable()
export class AuditLogRepository {
  async insertEntry(
    queryable: Queryable,
    entry: AuditContext & AuditDetails,
    time: Date,
  ): Promise<void> {
    await queryable.query(
      `INSERT INTO audit_log (action, moderator_id, member_id, item_id, reason, note, suspended_until, client_id, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
      [
        entry.action,
        entry.moderatorId,
        entry.memberId,
        entry.itemId,
        entry.reason,
        entry.note,
        entry.suspendedUntil,
        entry.clientId,
        time,
      ],
    );
  }

  async hasEntry(
    queryable: Queryable,
    memberId: string,
    clientId: string,
  ): Promise<boolean> {
    const rows = await queryable.query(
      'SELECT FROM audit_log WHERE member_id = $1 AND client_id = $2 LIMIT 1',
      [memberId, clientId],
    );
    return rows.length > 0;
  }

  listEntries(
    queryable: Queryable,
    filter: { memberId?: string; beforeId?: number },
    limit: number,
  ): Promise<AuditEntry[]> {
    return queryable.query(
      `SELECT audit_log.*, identifiers.value AS moderator_email, users.nickname AS member_nickname
       FROM audit_log
       JOIN users ON users.id = member_id
       LEFT JOIN identifiers ON identifiers.user_id = moderator_id AND identifiers.kind = 'email'
       WHERE ($1::uuid IS NULL OR member_id = $1) AND ($2::bigint IS NULL OR audit_log.id < $2)
       ORDER BY audit_log.id DESC
       LIMIT $3`,
      [filter.memberId, filter.beforeId, limit],
    );
  }
}
