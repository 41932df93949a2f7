import { Injectable } from '@nestjs/common';
import type { StoredMessage } from '../chat/present-message.ts';
import type { Queryable } from '../database/queryable.ts';
import type { DataExport } from './data-export.schemas.ts';

// These column lists are the export's allowlist. They omit what the member may not
// see: moderators' ids, end causes, report snapshots, and members who are not visible.
const RECORD_QUERIES = {
  consents:
    'SELECT document, version, accepted_at FROM consents WHERE user_id = $1 ORDER BY accepted_at',
  devices:
    'SELECT device_name, created_at, last_used_at FROM sessions WHERE user_id = $1 ORDER BY created_at',
  avatar:
    'SELECT body, equipped, card_pose, updated_at FROM avatars WHERE user_id = $1',
  saved_outfits:
    'SELECT index, equipped FROM saved_outfits WHERE user_id = $1 ORDER BY index',
  items: `SELECT item_id, slot, slug, count, acquired_at FROM inventory JOIN items ON items.id = item_id
          WHERE user_id = $1 ORDER BY acquired_at`,
  relationships: `SELECT users.id AS member_id, nickname, visible.stage, requested_at, friends_since,
                         conversations.id AS conversation_id
                  FROM relationships
                  JOIN users ON users.id = CASE user_a WHEN $1 THEN user_b ELSE user_a END
                  JOIN visible_members($1) visible ON visible.id = users.id AND visible.relationship_id = relationships.id
                  LEFT JOIN conversations ON conversations.relationship_id = relationships.id
                  WHERE user_a = $1 OR user_b = $1 ORDER BY requested_at`,
  favorites: `SELECT member_id, nickname, favorites.created_at FROM favorites
              JOIN visible_members($1) visible ON visible.id = member_id JOIN users ON users.id = member_id
              WHERE user_id = $1 ORDER BY favorites.created_at`,
  blocks: `SELECT blocked AS member_id, nickname, created_at FROM blocks
           WHERE blocker = $1 AND inherited_from IS NULL ORDER BY created_at`,
  posts:
    'SELECT id, board, body, review, created_at FROM posts WHERE author = $1 ORDER BY created_at',
  replies:
    'SELECT id, post_id, body, review, created_at FROM replies WHERE author = $1 ORDER BY created_at',
  filed_reports:
    'SELECT target_kind, reason, note, created_at FROM reports WHERE reporter = $1 ORDER BY created_at',
  warnings:
    'SELECT reason, note, acknowledged_at, created_at FROM warnings WHERE user_id = $1 ORDER BY created_at',
  support_requests: `SELECT topic, body, answer, answered_at, created_at FROM support_requests
                     WHERE user_id = $1 ORDER BY created_at`,
  points_history: `SELECT kind, paid_points, free_points, recycle_tokens, item_ids, created_at FROM ledger_entries
                   WHERE user_id = $1 ORDER BY entry_number`,
  purchases: `SELECT store, pack_id, points, price_yen, status, updated_at FROM purchases
              WHERE user_id = $1 ORDER BY updated_at`,
  spending_limit: 'SELECT limit_yen FROM spending_limits WHERE user_id = $1',
};

type MessageRow = StoredMessage & { shares_private_profile: boolean };

@Injectable()
export class DataExportRepository {
  async listRecords(
    queryable: Queryable,
    userId: string,
  ): Promise<DataExport['records']> {
    const records: DataExport['records'] = {};
    for (const [subject, statement] of Object.entries(RECORD_QUERIES)) {
      records[subject] = await queryable.query(statement, [userId]);
    }
    return records;
  }

  listVisibleMessages(
    queryable: Queryable,
    userId: string,
  ): Promise<MessageRow[]> {
    return queryable.query(
      `SELECT messages.*, shares_private_profile
       FROM visible_conversations($1) visible JOIN messages ON conversation_id = visible.id
       ORDER BY conversation_id, sequence`,
      [userId],
    );
  }
}
