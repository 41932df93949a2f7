import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.ts';
import type { AuthenticatedUser } from '../http/access.decorator.ts';
import type { AccessTokenClaims } from './access-tokens.service.ts';
import type { Session } from './auth.schemas.ts';

export interface SessionRenewal {
  refreshTokenHash: string;
  time: Date;
  expiresAt: Date;
}

const MAX_LISTED_SESSION_COUNT = 50;

const RETURNING_CLAIMS = `
  RETURNING user_id AS sub, id AS sid, (SELECT role FROM users WHERE users.id = user_id)`;

@Injectable()
export class SessionsRepository {
  insertSession(
    queryable: Queryable,
    userId: string,
    deviceName: string | undefined,
    { refreshTokenHash, time, expiresAt }: SessionRenewal,
  ): Promise<AccessTokenClaims> {
    return queryable.getRow(
      `INSERT INTO sessions (user_id, device_name, refresh_token_hash, created_at, last_used_at, expires_at)
       VALUES ($1, $2, $3, $4, $4, $5) ${RETURNING_CLAIMS}`,
      [userId, deviceName, refreshTokenHash, time, expiresAt],
    );
  }

  rotateRefreshToken(
    queryable: Queryable,
    presentedTokenHash: string,
    { refreshTokenHash, time, expiresAt }: SessionRenewal,
  ): Promise<AccessTokenClaims | undefined> {
    return queryable.findRow(
      `UPDATE sessions
       SET previous_refresh_token_hash = $1, refresh_token_hash = $2, last_used_at = $3, expires_at = $4
       WHERE (refresh_token_hash = $1 OR previous_refresh_token_hash = $1) AND expires_at > $3
       ${RETURNING_CLAIMS}`,
      [presentedTokenHash, refreshTokenHash, time, expiresAt],
    );
  }

  findSessionUser(
    queryable: Queryable,
    sessionId: string,
  ): Promise<AuthenticatedUser | undefined> {
    return queryable.findRow(
      {
        name: 'find_session_user',
        text: `SELECT users.id, sessions.id AS "sessionId", role, status,
                      registered_at IS NOT NULL AS "isRegistered",
                      verification = 'approved' AS "isVerified"
               FROM sessions JOIN users ON users.id = sessions.user_id
               WHERE sessions.id = $1 AND status <> 'deleted'`,
      },
      [sessionId],
    );
  }

  listSessions(
    queryable: Queryable,
    user: AuthenticatedUser,
    time: Date,
  ): Promise<Session[]> {
    return queryable.query(
      `SELECT id, device_name, id = $2 AS is_current, created_at, last_used_at FROM sessions
       WHERE user_id = $1 AND expires_at > $3
       ORDER BY is_current DESC, last_used_at DESC
       LIMIT $4`,
      [user.id, user.sessionId, time, MAX_LISTED_SESSION_COUNT],
    );
  }

  deleteSessions(
    queryable: Queryable,
    userId: string,
    keptSessionId?: string,
  ): Promise<{ id: string }[]> {
    return queryable.query(
      'DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2 RETURNING id',
      [userId, keptSessionId],
    );
  }

  /** Returns those of sessionIds that no longer belong to an active account. */
  async listEndedSessionIds(
    queryable: Queryable,
    sessionIds: string[],
  ): Promise<string[]> {
    const rows = await queryable.query<{ id: string }>(
      `SELECT id FROM unnest($1::uuid[]) AS candidate (id)
       WHERE NOT EXISTS (
         SELECT FROM sessions JOIN users ON users.id = user_id
         WHERE sessions.id = candidate.id AND status = 'active'
       )`,
      [sessionIds],
    );
    return rows.map(row => row.id);
  }

  /** Returns false when the user has no such session. */
  async deleteSession(
    queryable: Queryable,
    userId: string,
    sessionId: string,
  ): Promise<boolean> {
    const rows = await queryable.query(
      'DELETE FROM sessions WHERE id = $2 AND user_id = $1 RETURNING id',
      [userId, sessionId],
    );
    return rows.length > 0;
  }
}
