import { Injectable } from '@nestjs/common';
import type { Item } from '../../../avatar/catalog.ts';
import type { Queryable } from '../database/queryable.ts';
import type { OwnedItem } from './inventory.schemas.ts';

@Injectable()
export class InventoryRepository {
  async upsertItems(
    queryable: Queryable,
    items: readonly Item[],
  ): Promise<void> {
    await queryable.query(
      `INSERT INTO items (id, slot, slug, rarity, gender_fit, recycle_value, is_starter)
       SELECT id, slot, slug, rarity, gender_fit, recycle_value, is_starter
       FROM jsonb_populate_recordset(NULL::items, $1)
       ORDER BY id
       ON CONFLICT (id) DO UPDATE SET
         rarity = excluded.rarity,
         gender_fit = excluded.gender_fit,
         recycle_value = excluded.recycle_value,
         is_starter = excluded.is_starter`,
      [JSON.stringify(items)],
    );
  }

  listOwnedItems(queryable: Queryable, userId: string): Promise<OwnedItem[]> {
    return queryable.query<OwnedItem>(
      `SELECT
         inventory.item_id,
         inventory.count,
         coalesce(avatars.equipped ->> items.slot::text = items.id::text, false) AS is_equipped,
         EXISTS (
           SELECT FROM saved_outfits
           WHERE saved_outfits.user_id = $1 AND saved_outfits.equipped ->> items.slot::text = items.id::text
         ) AS is_in_saved_outfit,
         coalesce(inventory.acquired_at > avatars.updated_at, true) AS is_new
       FROM inventory
       JOIN items ON items.id = inventory.item_id
       LEFT JOIN avatars ON avatars.user_id = inventory.user_id
       WHERE inventory.user_id = $1 AND NOT items.is_starter
       ORDER BY inventory.acquired_at DESC, inventory.item_id`,
      [userId],
    );
  }

  async addCopies(
    queryable: Queryable,
    userId: string,
    itemIds: readonly string[],
    time: Date,
  ): Promise<void> {
    await queryable.query(
      `INSERT INTO inventory (user_id, item_id, count, acquired_at)
       SELECT $1, item_id, count(*), $3 FROM unnest($2::uuid[]) AS item_id GROUP BY item_id
       ON CONFLICT (user_id, item_id) DO UPDATE SET count = inventory.count + excluded.count`,
      [userId, itemIds, time],
    );
  }

  async removeCopies(
    queryable: Queryable,
    userId: string,
    itemIds: readonly string[],
  ): Promise<void> {
    await queryable.query(
      `MERGE INTO inventory
       USING (SELECT item_id, count(*) FROM unnest($2::uuid[]) AS item_id GROUP BY item_id) AS removed
       ON inventory.user_id = $1 AND inventory.item_id = removed.item_id
       WHEN MATCHED AND inventory.count = removed.count THEN DELETE
       WHEN MATCHED THEN UPDATE SET count = inventory.count - removed.count`,
      [userId, itemIds],
    );
  }

  async deleteInventory(queryable: Queryable, userId: string): Promise<void> {
    await queryable.query('DELETE FROM inventory WHERE user_id = $1', [userId]);
  }
}
