import { Injectable } from '@nestjs/common';
import type { Appearance, Outfit } from '../../../avatar/appearance.ts';
import type { Queryable } from '../database/queryable.ts';
import type { Avatar, SavedOutfits } from './avatars.schemas.ts';

@Injectable()
export class AvatarsRepository {
  findAvatar(
    queryable: Queryable,
    userId: string,
  ): Promise<Avatar | undefined> {
    return queryable.findRow<Avatar>(
      'SELECT body, equipped, card_pose, image_hash AS avatar_hash FROM avatars WHERE user_id = $1',
      [userId],
    );
  }

  findVisibleAvatar(
    queryable: Queryable,
    viewerId: string,
    memberId: string,
  ): Promise<Avatar | undefined> {
    return queryable.findRow<Avatar>(
      `SELECT body, equipped, card_pose, image_hash AS avatar_hash
       FROM avatars
       JOIN visible_members($1) AS members ON members.id = avatars.user_id
       WHERE avatars.user_id = $2`,
      [viewerId, memberId],
    );
  }

  async upsertAvatar(
    queryable: Queryable,
    userId: string,
    avatar: Avatar,
    time: Date,
  ): Promise<void> {
    await queryable.query(
      `INSERT INTO avatars (user_id, body, equipped, card_pose, image_hash, updated_at)
       VALUES ($1, $2, $3, $4, $5, $6)
       ON CONFLICT (user_id) DO UPDATE SET
         body = excluded.body,
         equipped = excluded.equipped,
         card_pose = excluded.card_pose,
         image_hash = excluded.image_hash,
         updated_at = excluded.updated_at`,
      [
        userId,
        avatar.body,
        avatar.equipped,
        avatar.card_pose,
        avatar.avatar_hash,
        time,
      ],
    );
  }

  /** Keeps the member's current appearance renderable after it is replaced. */
  async retireAppearance(
    queryable: Queryable,
    userId: string,
    time: Date,
  ): Promise<void> {
    await queryable.query(
      `INSERT INTO retired_appearances (image_hash, body, equipped, card_pose, retired_at)
       SELECT image_hash, body, equipped, card_pose, $2 FROM avatars WHERE user_id = $1
       ON CONFLICT (image_hash) DO UPDATE SET retired_at = excluded.retired_at`,
      [userId, time],
    );
  }

  findAppearance(
    queryable: Queryable,
    imageHash: string,
  ): Promise<Appearance | undefined> {
    return queryable.findRow<Appearance>(
      `SELECT body, equipped, card_pose FROM avatars WHERE image_hash = $1
       UNION ALL
       SELECT body, equipped, card_pose FROM retired_appearances WHERE image_hash = $1
       LIMIT 1`,
      [imageHash],
    );
  }

  async listRetiredHashes(
    queryable: Queryable,
    retiredBefore: Date,
  ): Promise<string[]> {
    const rows = await queryable.query<{ image_hash: string }>(
      'SELECT image_hash FROM retired_appearances WHERE retired_at < $1',
      [retiredBefore],
    );
    return rows.map(row => row.image_hash);
  }

  /** Keeps an appearance that was retired again since `retiredBefore`. */
  async deleteRetiredAppearance(
    queryable: Queryable,
    imageHash: string,
    retiredBefore: Date,
  ): Promise<void> {
    await queryable.query(
      'DELETE FROM retired_appearances WHERE image_hash = $1 AND retired_at < $2',
      [imageHash, retiredBefore],
    );
  }

  async deleteAvatarAndOutfits(
    queryable: Queryable,
    userId: string,
  ): Promise<void> {
    await queryable.query('DELETE FROM saved_outfits WHERE user_id = $1', [
      userId,
    ]);
    await queryable.query('DELETE FROM avatars WHERE user_id = $1', [userId]);
  }

  listOutfits(
    queryable: Queryable,
    userId: string,
  ): Promise<SavedOutfits['items']> {
    return queryable.query(
      'SELECT index, equipped FROM saved_outfits WHERE user_id = $1 ORDER BY index',
      [userId],
    );
  }

  async upsertOutfit(
    queryable: Queryable,
    userId: string,
    index: number,
    outfit: Outfit,
  ): Promise<void> {
    await queryable.query(
      `INSERT INTO saved_outfits (user_id, index, equipped) VALUES ($1, $2, $3)
       ON CONFLICT (user_id, index) DO UPDATE SET equipped = excluded.equipped`,
      [userId, index, outfit],
    );
  }

  async deleteOutfit(
    queryable: Queryable,
    userId: string,
    index: number,
  ): Promise<void> {
    await queryable.query(
      'DELETE FROM saved_outfits WHERE user_id = $1 AND index = $2',
      [userId, index],
    );
  }
}
