import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../database/queryable.ts';
import type { Language } from '../../http/common.schemas.ts';

export interface Moderator {
  id: string;
  email: string;
  language: Language;
  is_active: boolean;
  created_at: Date;
}

@Injectable()
export class ModeratorsRepository {
  listModerators(queryable: Queryable): Promise<Moderator[]> {
    return queryable.query(
      `SELECT users.id, identifiers.value AS email, language, status = 'active' AS is_active, created_at
       FROM users
       JOIN identifiers ON identifiers.user_id = users.id AND kind = 'email'
       JOIN preferences ON preferences.user_id = users.id
       WHERE role = 'moderator'
       ORDER BY email`,
    );
  }

  /** Returns false when the account is a member's. */
  async activateModerator(
    queryable: Queryable,
    userId: string,
  ): Promise<boolean> {
    const rows = await queryable.query(
      `UPDATE users SET status = 'active' WHERE id = $1 AND role = 'moderator' RETURNING id`,
      [userId],
    );
    return rows.length > 0;
  }

  /** Ends the sessions too. Returns false when no moderator has the address. */
  async revokeModerator(queryable: Queryable, email: string): Promise<boolean> {
    const rows = await queryable.query(
      `WITH revoked AS (
         UPDATE users SET status = 'removed'
         WHERE role = 'moderator' AND id = (SELECT user_id FROM identifiers WHERE value = $1)
         RETURNING id
       ), ended_sessions AS (
         DELETE FROM sessions WHERE user_id IN (SELECT id FROM revoked)
       )
       SELECT id FROM revoked`,
      [email],
    );
    return rows.length > 0;
  }
}
