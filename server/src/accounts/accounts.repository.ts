import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.ts';
import type { Language } from '../http/common.schemas.ts';
import type {
  Account,
  MemberAttributes,
  StatusChange,
  VerificationStatus,
} from './accounts.schemas.ts';

export interface NewUser {
  identifierHash: string;
  role: Account['role'];
  language: Language;
  time: Date;
}

@Injectable()
export class AccountsRepository {
  findAccount(
    queryable: Queryable,
    userId: string,
  ): Promise<Omit<Account, 'age'> | undefined> {
    return queryable.findRow(
      `SELECT users.id, role, status, status_reason, status_note, suspended_until, verification,
              registered_at IS NOT NULL AS is_registered,
              (SELECT value FROM identifiers WHERE user_id = $1 AND kind = 'email') AS email,
              (SELECT value FROM identifiers WHERE user_id = $1 AND kind = 'phone') AS phone,
              nickname, birth_date, prefecture, gender, purpose,
              coalesce(profiles.tags, '{}') AS tags, avatars.image_hash AS avatar_hash
       FROM users
       LEFT JOIN profiles ON profiles.user_id = users.id
       LEFT JOIN avatars ON avatars.user_id = users.id
       WHERE users.id = $1`,
      [userId],
    );
  }

  async lockUser(queryable: Queryable, userId: string): Promise<void> {
    await queryable.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [
      userId,
    ]);
  }

  async insertUser(queryable: Queryable, user: NewUser): Promise<string> {
    const { id } = await queryable.getRow<{ id: string }>(
      `WITH new_user AS (
         INSERT INTO users (auth_id, role, created_at) VALUES ($1, $2, $3) RETURNING id
       )
       INSERT INTO preferences (user_id, language) SELECT id, $4 FROM new_user
       RETURNING user_id AS id`,
      [user.identifierHash, user.role, user.time, user.language],
    );
    return id;
  }

  /** Returns false when the account is a moderator's or already registered. */
  async markRegistered(
    queryable: Queryable,
    userId: string,
    attributes: MemberAttributes,
    time: Date,
  ): Promise<boolean> {
    const rows = await queryable.query(
      `UPDATE users
       SET nickname = $2, birth_date = $3, prefecture = $4, gender = $5, purpose = $6,
           registered_at = $7, member_number = nextval('member_numbers')
       WHERE id = $1 AND role = 'member' AND registered_at IS NULL AND status <> 'deleted'
       RETURNING id`,
      [
        userId,
        attributes.nickname,
        attributes.birth_date,
        attributes.prefecture,
        attributes.gender,
        attributes.purpose,
        time,
      ],
    );
    return rows.length > 0;
  }

  async insertConsent(
    queryable: Queryable,
    userId: string,
    consent: { document: string; version: string; time: Date },
  ): Promise<void> {
    await queryable.query(
      'INSERT INTO consents (user_id, document, version, accepted_at) VALUES ($1, $2, $3, $4)',
      [userId, consent.document, consent.version, consent.time],
    );
  }

  async updateAttributes(
    queryable: Queryable,
    userId: string,
    changes: Partial<Omit<MemberAttributes, 'gender'>>,
  ): Promise<void> {
    await queryable.query(
      `UPDATE users
       SET nickname = coalesce($2, nickname), birth_date = coalesce($3, birth_date),
           prefecture = coalesce($4, prefecture), purpose = coalesce($5, purpose)
       WHERE id = $1 AND status <> 'deleted'`,
      [
        userId,
        changes.nickname,
        changes.birth_date,
        changes.prefecture,
        changes.purpose,
      ],
    );
  }

  async eraseAttributes(queryable: Queryable, userId: string): Promise<void> {
    await queryable.query(
      `UPDATE users SET nickname = NULL, birth_date = NULL, prefecture = NULL, gender = NULL, purpose = NULL
       WHERE id = $1`,
      [userId],
    );
  }

  async updateVerification(
    queryable: Queryable,
    userId: string,
    verification: VerificationStatus,
  ): Promise<void> {
    await queryable.query('UPDATE users SET verification = $2 WHERE id = $1', [
      userId,
      verification,
    ]);
  }

  /** Returns false for a deleted account, whose status is final. */
  async updateStatus(
    queryable: Queryable,
    userId: string,
    change: StatusChange,
    time: Date,
  ): Promise<boolean> {
    const rows = await queryable.query(
      `UPDATE users SET status = $2, status_reason = $3, status_note = $4, suspended_until = $5, status_changed_at = $6
       WHERE id = $1 AND status <> 'deleted'
       RETURNING id`,
      [
        userId,
        change.status,
        change.reason,
        change.note,
        change.suspendedUntil,
        time,
      ],
    );
    return rows.length > 0;
  }
}
