import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.ts';
import type { Cooldown, CooldownKind } from './cooldowns.ts';
import type { LiveStage } from './relationships.schemas.ts';
import {
  getProposal,
  type Pair,
  type PairState,
  type UpgradeStage,
} from './state-machine.ts';

export type EndCause =
  | 'declined'
  | 'canceled'
  | 'unfriended'
  | 'blocked'
  | 'deleted'
  | 'removed';

export interface RelationshipParties {
  user_a: string;
  user_b: string;
  conversation_id: string | null;
}

export interface RelationshipRow extends RelationshipParties {
  id: string;
  stage: LiveStage;
  requested_by: string;
  friends_since: Date | null;
  proposal_id: string | null;
  pending_upgrade: UpgradeStage | null;
  proposed_by: string | null;
}

const RELATIONSHIP_COLUMNS = `
  id, user_a, user_b, stage, requested_by, friends_since, proposal_id, pending_upgrade, proposed_by,
  (SELECT id FROM conversations WHERE relationship_id = relationships.id) AS conversation_id`;

const SELECT_LIVE_RELATIONSHIP = `
  SELECT ${RELATIONSHIP_COLUMNS} FROM relationships
  WHERE user_a = least($1::uuid, $2::uuid) AND user_b = greatest($1::uuid, $2::uuid) AND stage <> 'ended'`;

const END_RELATIONSHIPS = `
  UPDATE relationships
  SET stage = 'ended', ended_by = $1, end_cause = $2, ended_at = $3, updated_at = $3,
    proposal_id = NULL, pending_upgrade = NULL, proposed_by = NULL`;

export function convertToPairState(
  row: RelationshipRow | undefined,
): PairState {
  if (!row) {
    return { stage: 'ended' };
  }
  if (row.stage === 'requested') {
    return { stage: row.stage, requestedBy: row.requested_by };
  }
  const {
    proposal_id: id,
    pending_upgrade: stage,
    proposed_by: proposedBy,
  } = row;
  return {
    stage: row.stage,
    proposal: id && stage && proposedBy ? { id, stage, proposedBy } : null,
  };
}

@Injectable()
export class RelationshipsRepository {
  async isMemberVisible(
    queryable: Queryable,
    { actorId, otherId }: Pair,
  ): Promise<boolean> {
    const row = await queryable.findRow(
      'SELECT FROM visible_members($1) WHERE id = $2 AND id <> $1',
      [actorId, otherId],
    );
    return row !== undefined;
  }

  findLiveRelationship(
    queryable: Queryable,
    { actorId, otherId }: Pair,
  ): Promise<RelationshipRow | undefined> {
    return queryable.findRow(SELECT_LIVE_RELATIONSHIP, [actorId, otherId]);
  }

  /** The row lock orders the caller against endAllRelationships, which takes no pair locks. */
  lockLiveRelationship(
    queryable: Queryable,
    { actorId, otherId }: Pair,
  ): Promise<RelationshipRow | undefined> {
    return queryable.findRow(`${SELECT_LIVE_RELATIONSHIP} FOR NO KEY UPDATE`, [
      actorId,
      otherId,
    ]);
  }

  listLiveRelationships(
    queryable: Queryable,
    userId: string,
  ): Promise<RelationshipRow[]> {
    return queryable.query(
      `SELECT ${RELATIONSHIP_COLUMNS} FROM relationships
       WHERE (user_a = $1 OR user_b = $1) AND stage <> 'ended'`,
      [userId],
    );
  }

  insertRequest(
    queryable: Queryable,
    { actorId, otherId }: Pair,
    time: Date,
  ): Promise<RelationshipRow> {
    return queryable.getRow(
      `INSERT INTO relationships (user_a, user_b, stage, requested_by, requested_at, updated_at)
       VALUES (least($1::uuid, $2::uuid), greatest($1::uuid, $2::uuid), 'requested', $1, $3, $3)
       RETURNING ${RELATIONSHIP_COLUMNS}`,
      [actorId, otherId, time],
    );
  }

  async insertConversation(
    queryable: Queryable,
    relationshipId: string,
  ): Promise<string> {
    const row = await queryable.getRow<{ id: string }>(
      'INSERT INTO conversations (relationship_id) VALUES ($1) RETURNING id',
      [relationshipId],
    );
    return row.id;
  }

  async updateConnectedState(
    queryable: Queryable,
    relationshipId: string,
    state: PairState,
    time: Date,
  ): Promise<void> {
    const proposal = getProposal(state);
    await queryable.query(
      `UPDATE relationships
       SET stage = $2, proposal_id = $3, pending_upgrade = $4, proposed_by = $5,
         friends_since = coalesce(friends_since, $6), updated_at = $6
       WHERE id = $1`,
      [
        relationshipId,
        state.stage,
        proposal?.id,
        proposal?.stage,
        proposal?.proposedBy,
        time,
      ],
    );
  }

  endRelationship(
    queryable: Queryable,
    relationshipId: string,
    endedBy: string,
    cause: EndCause,
    time: Date,
  ): Promise<RelationshipParties> {
    return queryable.getRow(
      `${END_RELATIONSHIPS} WHERE id = $4 RETURNING ${RELATIONSHIP_COLUMNS}`,
      [endedBy, cause, time, relationshipId],
    );
  }

  endAllRelationships(
    queryable: Queryable,
    userId: string,
    cause: EndCause,
    time: Date,
  ): Promise<RelationshipParties[]> {
    return queryable.query(
      `${END_RELATIONSHIPS} WHERE (user_a = $1 OR user_b = $1) AND stage <> 'ended' RETURNING ${RELATIONSHIP_COLUMNS}`,
      [userId, cause, time],
    );
  }

  async isInVisibleCouple(
    queryable: Queryable,
    userId: string,
  ): Promise<boolean> {
    const row = await queryable.findRow(
      `SELECT FROM relationships
       JOIN visible_members($1) AS partner ON partner.id = CASE WHEN user_a = $1 THEN user_b ELSE user_a END
       WHERE (user_a = $1 OR user_b = $1) AND relationships.stage = 'couple'`,
      [userId],
    );
    return row !== undefined;
  }

  async stepBackCouples(
    queryable: Queryable,
    userIds: string[],
    time: Date,
  ): Promise<void> {
    await queryable.query(
      `UPDATE relationships SET stage = 'special', updated_at = $2
       WHERE (user_a = ANY ($1) OR user_b = ANY ($1)) AND stage = 'couple'`,
      [userIds, time],
    );
  }

  async countRequestsSince(
    queryable: Queryable,
    userId: string,
    time: Date,
  ): Promise<number> {
    const row = await queryable.getRow<{ request_count: number }>(
      'SELECT count(*) AS request_count FROM relationships WHERE requested_by = $1 AND requested_at > $2',
      [userId, time],
    );
    return row.request_count;
  }

  getRequestPolicy(
    queryable: Queryable,
    { actorId, otherId }: Pair,
  ): Promise<{ is_paused: boolean; lacks_verification: boolean }> {
    return queryable.getRow(
      `SELECT is_paused, accepts_verified_requests_only AND requester.verification <> 'approved' AS lacks_verification
       FROM preferences, users AS requester
       WHERE requester.id = $1 AND preferences.user_id = $2`,
      [actorId, otherId],
    );
  }

  async saveCooldown(queryable: Queryable, cooldown: Cooldown): Promise<void> {
    await queryable.query(
      `INSERT INTO relationship_cooldowns (user_id, target_id, kind, expires_at) VALUES ($1, $2, $3, $4)
       ON CONFLICT (user_id, target_id, kind) DO UPDATE SET expires_at = excluded.expires_at`,
      [cooldown.userId, cooldown.targetId, cooldown.kind, cooldown.expiresAt],
    );
  }

  /** Returns when each of the actor's cooldowns that are running at `time` expires. */
  getCooldownExpiries(
    queryable: Queryable,
    { actorId, otherId }: Pair,
    time: Date,
  ): Promise<Record<CooldownKind, Date | null>> {
    return queryable.getRow(
      `SELECT max(expires_at) FILTER (WHERE kind = 'request') AS request,
         max(expires_at) FILTER (WHERE kind = 'proposal') AS proposal
       FROM relationship_cooldowns WHERE user_id = $1 AND target_id = $2 AND expires_at > $3`,
      [actorId, otherId, time],
    );
  }

  countFacePhotos(
    queryable: Queryable,
    { actorId, otherId }: Pair,
  ): Promise<{
    own_face_photo_count: number;
    partner_face_photo_count: number;
  }> {
    return queryable.getRow(
      `SELECT count(*) FILTER (WHERE user_id = $1) AS own_face_photo_count,
         count(*) FILTER (WHERE user_id = $2) AS partner_face_photo_count
       FROM photos WHERE user_id IN ($1, $2) AND kind = 'face' AND review = 'approved'`,
      [actorId, otherId],
    );
  }
}
