import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.ts';
import type { TimePosition } from '../http/pagination.ts';
import type { RequestDirection } from '../relationships/relationships.schemas.ts';
import type { FriendRequestCounts } from './friend-requests.schemas.ts';

export interface FriendRequestRow extends TimePosition {
  member_id: string;
}

const PENDING_REQUESTS: Record<RequestDirection, string> = {
  incoming: `relationships JOIN visible_members($1) AS member ON member.id = requested_by
             WHERE requested_to = $1 AND relationships.stage = 'requested'`,
  outgoing: `relationships JOIN visible_members($1) AS member ON member.id = requested_to
             WHERE requested_by = $1 AND relationships.stage = 'requested'`,
};

@Injectable()
export class FriendRequestsRepository {
  listRequests(
    queryable: Queryable,
    userId: string,
    direction: RequestDirection,
    position: TimePosition | undefined,
    limit: number,
  ): Promise<FriendRequestRow[]> {
    return queryable.query(
      `SELECT relationships.id, requested_at AS time, member.id AS member_id
       FROM ${PENDING_REQUESTS[direction]}
         AND ($2::timestamptz IS NULL OR (requested_at, relationships.id) < ($2, $3))
       ORDER BY requested_at DESC, relationships.id DESC
       LIMIT $4`,
      [userId, position?.time, position?.id, limit],
    );
  }

  countRequests(
    queryable: Queryable,
    userId: string,
    maxCount: number,
  ): Promise<FriendRequestCounts> {
    return queryable.getRow(
      `SELECT
         (SELECT count(*) FROM (SELECT FROM ${PENDING_REQUESTS.incoming} LIMIT $2) AS requests) AS incoming,
         (SELECT count(*) FROM (SELECT FROM ${PENDING_REQUESTS.outgoing} LIMIT $2) AS requests) AS outgoing`,
      [userId, maxCount],
    );
  }
}
