import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../database/queryable.ts';
import type { TimePosition } from '../../http/pagination.ts';
import { addMilliseconds } from '../../time/durations.ts';
import type { SignalRule } from './signal-rules.ts';

// Appends the signal to a listed member, or lists a cleared member with only that signal.
const ADD_SIGNAL = `
  ON CONFLICT (user_id) DO UPDATE SET
    signals = CASE WHEN watch_list.cleared_at IS NULL THEN watch_list.signals || excluded.signals ELSE excluded.signals END,
    added_at = excluded.added_at,
    cleared_at = NULL
  WHERE watch_list.cleared_at IS NOT NULL OR NOT watch_list.signals @> excluded.signals`;

@Injectable()
export class WatchListRepository {
  listEntries(
    queryable: Queryable,
    position: TimePosition | undefined,
    limit: number,
  ): Promise<TimePosition[]> {
    return queryable.query(
      `SELECT user_id AS id, added_at AS time FROM watch_list
       JOIN users ON users.id = user_id AND status IN ('active', 'suspended')
       WHERE cleared_at IS NULL AND ($1::timestamptz IS NULL OR (added_at, user_id) < ($1, $2))
       ORDER BY added_at DESC, user_id DESC
       LIMIT $3`,
      [position?.time, position?.id, limit],
    );
  }

  /** Returns false when a moderator had already added the member. */
  async addMember(
    queryable: Queryable,
    memberId: string,
    time: Date,
  ): Promise<boolean> {
    const rows = await queryable.query(
      `INSERT INTO watch_list (user_id, signals, added_at) VALUES ($1, '{moderator}', $2)
       ${ADD_SIGNAL}
       RETURNING user_id`,
      [memberId, time],
    );
    return rows.length > 0;
  }

  /** Returns false when the member was not on the list. */
  async clearMember(
    queryable: Queryable,
    memberId: string,
    time: Date,
  ): Promise<boolean> {
    const rows = await queryable.query(
      'UPDATE watch_list SET cleared_at = $2 WHERE user_id = $1 AND cleared_at IS NULL RETURNING user_id',
      [memberId, time],
    );
    return rows.length > 0;
  }

  async addMatchingMembers(
    queryable: Queryable,
    rule: SignalRule,
    time: Date,
  ): Promise<void> {
    await queryable.query(
      `INSERT INTO watch_list (user_id, signals, added_at)
       SELECT DISTINCT user_id, ARRAY[$3], $4::timestamptz
       FROM (${rule.query}) AS matches (user_id, latest_at)
       LEFT JOIN watch_list USING (user_id)
       WHERE cleared_at IS NULL OR cleared_at < latest_at
       ${ADD_SIGNAL}`,
      [addMilliseconds(time, -rule.windowMs), rule.minCount, rule.signal, time],
    );
  }

  async insertFilterHit(
    queryable: Queryable,
    memberId: string,
    time: Date,
  ): Promise<void> {
    await queryable.query(
      'INSERT INTO filter_hits (user_id, created_at) VALUES ($1, $2)',
      [memberId, time],
    );
  }

  async deleteFilterHitsBefore(
    queryable: Queryable,
    time: Date,
  ): Promise<void> {
    await queryable.query('DELETE FROM filter_hits WHERE created_at <= $1', [
      time,
    ]);
  }
}
