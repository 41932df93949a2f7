import { Injectable } from '@nestjs/common';
import type { AccountStatus } from '../../accounts/accounts.schemas.ts';
import type { Queryable } from '../../database/queryable.ts';
import type { CaseReport, CaseSummary } from './cases.schemas.ts';

export type CaseRow = Omit<CaseSummary, 'age'> & { birth_date: string | null };

export interface NicknamePosition {
  nickname: string;
  id: string;
}

const MAX_REPORT_COUNT = 20;

@Injectable()
export class CasesRepository {
  /** Returns the members in the order of memberIds, without moderators and unknown ids. */
  listMembers(queryable: Queryable, memberIds: string[]): Promise<CaseRow[]> {
    return queryable.query(
      `SELECT users.id, nickname, birth_date, prefecture, status, status_reason, status_note, suspended_until,
              verification = 'approved' AS is_verified, users.created_at AS joined_at,
              avatars.image_hash AS avatar_hash, coalesce(signals, '{}') AS watch_signals,
              (SELECT count(*) FROM reports WHERE target_user = users.id AND reports.status = 'open') AS open_report_count,
              (SELECT count(*) FROM warnings WHERE warnings.user_id = users.id) AS warning_count
       FROM users
       LEFT JOIN avatars ON avatars.user_id = users.id
       LEFT JOIN watch_list ON watch_list.user_id = users.id AND cleared_at IS NULL
       WHERE users.id = ANY($1) AND role = 'member'
       ORDER BY array_position($1, users.id)`,
      [memberIds],
    );
  }

  listByNicknamePrefix(
    queryable: Queryable,
    prefix: string,
    position: NicknamePosition | undefined,
    limit: number,
  ): Promise<NicknamePosition[]> {
    return queryable.query(
      `SELECT id, lower(nickname) AS nickname FROM users
       WHERE lower(nickname) COLLATE "C" ^@ lower($1)
         AND ($2::text IS NULL OR (lower(nickname) COLLATE "C", id) > ($2, $3))
       ORDER BY lower(nickname) COLLATE "C", id
       LIMIT $4`,
      [prefix, position?.nickname, position?.id, limit],
    );
  }

  async getIntro(queryable: Queryable, memberId: string): Promise<string> {
    const profile = await queryable.findRow<{ intro: string }>(
      'SELECT intro FROM profiles WHERE user_id = $1',
      [memberId],
    );
    return profile?.intro ?? '';
  }

  listResolvedReports(
    queryable: Queryable,
    memberId: string,
  ): Promise<CaseReport[]> {
    return queryable.query(
      `SELECT id, target_kind, reason, status, created_at FROM reports
       WHERE target_user = $1 AND status <> 'open'
       ORDER BY created_at DESC
       LIMIT $2`,
      [memberId, MAX_REPORT_COUNT],
    );
  }

  lockMemberStatus(
    queryable: Queryable,
    memberId: string,
  ): Promise<{ status: AccountStatus } | undefined> {
    return queryable.findRow(
      `SELECT status FROM users WHERE id = $1 AND role = 'member' FOR NO KEY UPDATE`,
      [memberId],
    );
  }

  lockExpiredSuspensions(
    queryable: Queryable,
    time: Date,
  ): Promise<{ id: string }[]> {
    return queryable.query(
      `SELECT id FROM users WHERE status = 'suspended' AND suspended_until <= $1
       FOR NO KEY UPDATE SKIP LOCKED`,
      [time],
    );
  }
}
