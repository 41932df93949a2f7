import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.ts';
import type { TimePosition } from '../http/pagination.ts';

@Injectable()
export class FavoritesRepository {
  async insertFavorite(
    queryable: Queryable,
    userId: string,
    memberId: string,
    time: Date,
  ): Promise<void> {
    await queryable.query(
      'INSERT INTO favorites (user_id, member_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
      [userId, memberId, time],
    );
  }

  async deleteFavorite(
    queryable: Queryable,
    userId: string,
    memberId: string,
  ): Promise<void> {
    await queryable.query(
      'DELETE FROM favorites WHERE user_id = $1 AND member_id = $2',
      [userId, memberId],
    );
  }

  /** Lists visible favorites, newest first. `id` is the member's. */
  listFavorites(
    queryable: Queryable,
    userId: string,
    position: TimePosition | undefined,
    limit: number,
  ): Promise<TimePosition[]> {
    return queryable.query(
      `SELECT member_id AS id, created_at AS time
       FROM favorites
       JOIN visible_members($1) AS visible ON visible.id = member_id
       WHERE user_id = $1 AND ($2::timestamptz IS NULL OR (created_at, member_id) < ($2, $3))
       ORDER BY created_at DESC, member_id DESC
       LIMIT $4`,
      [userId, position?.time, position?.id, limit],
    );
  }
}
