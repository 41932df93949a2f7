import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.ts';

@Injectable()
export class ErasureRepository {
  /** Deletes the rows that link the member to others, except the others' blocks and ended connections. */
  async deleteMemberLinks(queryable: Queryable, userId: string): Promise<void> {
    await queryable.query(
      `WITH
         deleted_favorites AS (DELETE FROM favorites WHERE user_id = $1 OR member_id = $1),
         deleted_cooldowns AS (DELETE FROM relationship_cooldowns WHERE user_id = $1),
         deleted_notifications AS (DELETE FROM notifications WHERE actor_id = $1),
         deleted_connections AS (DELETE FROM ended_connections WHERE user_id = $1)
       DELETE FROM blocks WHERE blocker = $1`,
      [userId],
    );
  }
}
