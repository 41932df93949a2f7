import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../database/queryable.ts';
import {
  type ClaimRequest,
  QUEUE_NAMES,
  type QueueItem,
  type QueueName,
  type QueueStatus,
} from './queues.schemas.ts';

export type QueueItemRow = Omit<QueueItem, 'member'> & { member_id: string };

export interface NewClaims {
  moderatorId: string;
  /** How many items to claim beyond the held ones. */
  itemCount: number;
  expiresAt: Date;
}

const COLUMNS = `id, queue, member_id, is_urgent, queued_at, content || jsonb_build_object('kind', kind) AS content`;
const QUEUE_ORDER = 'is_urgent DESC, queued_at, id';

@Injectable()
export class QueuesRepository {
  listStatuses(queryable: Queryable): Promise<QueueStatus[]> {
    return queryable.query(
      `SELECT queue, counts.*
       FROM unnest($1::text[]) WITH ORDINALITY AS queues (queue, position),
         LATERAL (
           SELECT count(*) AS item_count, count(*) FILTER (WHERE is_urgent) AS urgent_count,
             min(queued_at) AS oldest_queued_at
           FROM queue_items WHERE queue_items.queue = queues.queue
         ) counts
       ORDER BY position`,
      [QUEUE_NAMES],
    );
  }

  findItem(
    queryable: Queryable,
    itemId: string,
  ): Promise<QueueItemRow | undefined> {
    return queryable.findRow(
      `SELECT ${COLUMNS} FROM queue_items WHERE id = $1`,
      [itemId],
    );
  }

  listMemberItems(
    queryable: Queryable,
    memberId: string,
    limit: number,
  ): Promise<QueueItemRow[]> {
    return queryable.query(
      `SELECT ${COLUMNS} FROM queue_items WHERE member_id = $1 ORDER BY ${QUEUE_ORDER} LIMIT $2`,
      [memberId, limit],
    );
  }

  /** Deletes the moderator's claims and everyone's expired ones. */
  async releaseClaims(
    queryable: Queryable,
    moderatorId: string,
    time: Date,
  ): Promise<void> {
    await queryable.query(
      'DELETE FROM queue_claims WHERE moderator_id = $1 OR expires_at <= $2',
      [moderatorId, time],
    );
  }

  async insertClaims(
    queryable: Queryable,
    request: ClaimRequest,
    { moderatorId, itemCount, expiresAt }: NewClaims,
  ): Promise<void> {
    await queryable.query(
      `INSERT INTO queue_claims (item_id, moderator_id, expires_at)
       SELECT id, $5, $6 FROM (
         SELECT unnest($2::uuid[]) AS id
         UNION (
           SELECT id FROM queue_items
           WHERE queue = $1 AND id <> ALL($2) AND id <> ALL($3)
             AND NOT EXISTS (SELECT FROM queue_claims WHERE item_id = id)
           ORDER BY ${QUEUE_ORDER}
           LIMIT $4
         )
       ) AS items
       ON CONFLICT DO NOTHING`,
      [
        request.queue,
        request.held_ids,
        request.skipped_ids,
        itemCount,
        moderatorId,
        expiresAt,
      ],
    );
  }

  listClaimedItems(
    queryable: Queryable,
    moderatorId: string,
    queue: QueueName,
  ): Promise<QueueItemRow[]> {
    return queryable.query(
      `SELECT ${COLUMNS} FROM queue_items JOIN queue_claims ON item_id = id
       WHERE moderator_id = $1 AND queue = $2
       ORDER BY ${QUEUE_ORDER}`,
      [moderatorId, queue],
    );
  }
}
