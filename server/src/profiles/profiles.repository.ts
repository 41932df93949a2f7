import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.ts';
import type {
  OwnProfile,
  ProfileChanges,
  ProfileDetail,
  VisibleProfile,
} from './profiles.schemas.ts';

export type PublishedProfile = Omit<OwnProfile, 'reviews' | 'published'>;

const EMPTY_DETAIL: ProfileDetail = {
  height: null,
  job: '',
  education: '',
  drinking: null,
  smoking: null,
};

function normalizeNickname(nickname: string): string {
  return nickname
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{Default_Ignorable_Code_Point}]/gu, '');
}

@Injectable()
export class ProfilesRepository {
  async insertProfile(
    queryable: Queryable,
    userId: string,
    tags: string[],
    time: Date,
  ): Promise<void> {
    await queryable.query(
      'INSERT INTO profiles (user_id, tags, updated_at) VALUES ($1, $2, $3)',
      [userId, tags, time],
    );
  }

  findPublishedProfile(
    queryable: Queryable,
    userId: string,
  ): Promise<PublishedProfile | undefined> {
    return queryable.findRow(
      `SELECT nickname, intro, tags, purpose, prefecture, $2::jsonb || detail AS detail
       FROM profiles JOIN users ON users.id = profiles.user_id
       WHERE user_id = $1`,
      [userId, EMPTY_DETAIL],
    );
  }

  findVisibleProfile(
    queryable: Queryable,
    viewerId: string,
    memberId: string,
  ): Promise<VisibleProfile | undefined> {
    return queryable.findRow(
      `SELECT intro, tags,
         CASE WHEN member.shares_private_profile THEN $3::jsonb || detail END AS detail
       FROM profiles JOIN visible_members($1) member ON member.id = profiles.user_id
       WHERE user_id = $2`,
      [viewerId, memberId, EMPTY_DETAIL],
    );
  }

  /** Absent fields keep their values. */
  async updateProfile(
    queryable: Queryable,
    userId: string,
    { intro, tags, detail = {} }: ProfileChanges,
    time: Date,
  ): Promise<void> {
    await queryable.query(
      `UPDATE profiles SET
         intro = coalesce($2, intro),
         tags = coalesce($3, tags),
         detail = detail || $4::jsonb,
         updated_at = $5
       WHERE user_id = $1`,
      [userId, intro, tags, detail, time],
    );
  }

  async isNicknameRejected(
    queryable: Queryable,
    userId: string,
    nickname: string,
  ): Promise<boolean> {
    const rows = await queryable.query(
      'SELECT FROM profiles WHERE user_id = $1 AND $2 = ANY (rejected_nicknames)',
      [userId, normalizeNickname(nickname)],
    );
    return rows.length > 0;
  }

  async setNicknameRejected(
    queryable: Queryable,
    userId: string,
    nickname: string,
    isRejected: boolean,
  ): Promise<void> {
    await queryable.query(
      `UPDATE profiles
       SET rejected_nicknames = array_remove(rejected_nicknames, $2) || CASE WHEN $3 THEN ARRAY[$2] END
       WHERE user_id = $1`,
      [userId, normalizeNickname(nickname), isRejected],
    );
  }

  async deleteProfile(queryable: Queryable, userId: string): Promise<void> {
    await queryable.query('DELETE FROM text_revisions WHERE user_id = $1', [
      userId,
    ]);
    await queryable.query('DELETE FROM profiles WHERE user_id = $1', [userId]);
  }
}
