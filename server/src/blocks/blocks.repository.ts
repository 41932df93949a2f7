import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.ts';
import type { TimePosition } from '../http/pagination.ts';
import type { BlockedMember, EndedConnection } from './blocks.schemas.ts';

/** A member whom the viewer can block or report, under the name that the viewer knows. */
export interface KnownMember {
  nickname: string | null;
  is_ended_connection: boolean;
}

interface PageOptions {
  before?: TimePosition;
  limit: number;
}

@Injectable()
export class BlocksRepository {
  findKnownMember(
    queryable: Queryable,
    viewerId: string,
    memberId: string,
    endedSince: Date,
  ): Promise<KnownMember | undefined> {
    return queryable.findRow(
      `SELECT nickname, true AS is_ended_connection FROM ended_connections
       WHERE user_id = $1 AND partner_id = $2 AND ended_at > $3
       UNION ALL
       SELECT nickname, false FROM users JOIN visible_members($1) USING (id) WHERE id = $2 AND id <> $1
       UNION ALL
       SELECT nickname, false FROM blocks WHERE blocker = $1 AND blocked = $2 AND inherited_from IS NULL
       ORDER BY is_ended_connection DESC
       LIMIT 1`,
      [viewerId, memberId, endedSince],
    );
  }

  async insertBlock(
    queryable: Queryable,
    blockerId: string,
    member: BlockedMember,
  ): Promise<void> {
    await queryable.query(
      `INSERT INTO blocks (blocker, blocked, nickname, created_at) VALUES ($1, $2, $3, $4)
       ON CONFLICT DO NOTHING`,
      [blockerId, member.member_id, member.nickname, member.blocked_at],
    );
  }

  async deleteBlock(
    queryable: Queryable,
    blockerId: string,
    blockedId: string,
  ): Promise<void> {
    await queryable.query(
      'DELETE FROM blocks WHERE blocker = $1 AND blocked = $2 AND inherited_from IS NULL',
      [blockerId, blockedId],
    );
  }

  listBlockedMembers(
    queryable: Queryable,
    blockerId: string,
    { before, limit }: PageOptions,
  ): Promise<BlockedMember[]> {
    return queryable.query(
      `SELECT blocked AS member_id, nickname, created_at AS blocked_at FROM blocks
       WHERE blocker = $1 AND inherited_from IS NULL AND ($2::timestamptz IS NULL OR (created_at, blocked) < ($2, $3))
       ORDER BY created_at DESC, blocked DESC
       LIMIT $4`,
      [blockerId, before?.time, before?.id, limit],
    );
  }

  listEndedConnections(
    queryable: Queryable,
    userId: string,
    endedSince: Date,
    { before, limit }: PageOptions,
  ): Promise<EndedConnection[]> {
    return queryable.query(
      `SELECT partner_id AS member_id, nickname, ended_at,
              EXISTS (SELECT FROM blocks WHERE blocker = $1 AND blocked = partner_id AND inherited_from IS NULL) AS is_blocked
       FROM ended_connections
       WHERE user_id = $1 AND ended_at > $2 AND ($3::timestamptz IS NULL OR (ended_at, partner_id) < ($3, $4))
       ORDER BY ended_at DESC, partner_id DESC
       LIMIT $5`,
      [userId, endedSince, before?.time, before?.id, limit],
    );
  }
}
