import { Injectable } from '@nestjs/common';
import { Database, type Transaction } from '../database/database.ts';
import type { Queryable } from '../database/queryable.ts';
import { ApiError, NotFoundError } from '../http/api-error.ts';
import { Clock } from '../time/clock.ts';
import {
  convertToPairState,
  RelationshipsRepository,
} from './relationships.repository.ts';
import type { Relationship } from './relationships.schemas.ts';
import {
  type Action,
  decideTransition,
  getEndingAction,
  getProposal,
  type Pair,
} from './state-machine.ts';
import { TransitionEffectsService } from './transition-effects.service.ts';
import { TransitionLimitsService } from './transition-limits.service.ts';

@Injectable()
export class RelationshipsService {
  constructor(
    private readonly database: Database,
    private readonly repository: RelationshipsRepository,
    private readonly limits: TransitionLimitsService,
    private readonly effects: TransitionEffectsService,
    private readonly clock: Clock,
  ) {}

  async getRelationship(
    actorId: string,
    otherId: string,
  ): Promise<Relationship> {
    const pair = { actorId, otherId };
    await this.assertVisible(this.database, pair);
    return this.buildRelationship(this.database, pair);
  }

  performAction(
    actorId: string,
    otherId: string,
    action: Action,
  ): Promise<Relationship> {
    const pair = { actorId, otherId };
    return this.database.runTransaction(async transaction => {
      await this.lockPair(transaction, pair);
      await this.assertVisible(transaction, pair);
      const row = await this.repository.lockLiveRelationship(transaction, pair);
      const decision = decideTransition(
        convertToPairState(row),
        actorId,
        action,
      );
      if (decision.outcome === 'refused') {
        throw new ApiError(
          409,
          decision.code,
          `${action.type} is not possible in the current state.`,
        );
      }
      if (decision.outcome === 'changed') {
        await this.limits.assertAllowed(transaction, pair, decision);
        await this.effects.applyTransition(transaction, pair, row, decision);
      }
      return this.buildRelationship(transaction, pair);
    });
  }

  /**
   * Ends the pair's live relationship, if any, with the cooldown and event of a decline, cancellation or unfriending.
   * Insert the block first: two transactions that lock its row and the pair in opposite orders deadlock.
   */
  async endRelationshipBetween(
    transaction: Transaction,
    { cause, ...pair }: Pair & { cause: 'blocked' },
  ): Promise<void> {
    await this.lockPair(transaction, pair);
    const row = await this.repository.lockLiveRelationship(transaction, pair);
    const state = convertToPairState(row);
    const decision = decideTransition(
      state,
      pair.actorId,
      getEndingAction(state, pair.actorId),
    );
    if (decision.outcome === 'changed') {
      await this.effects.applyTransition(
        transaction,
        pair,
        row,
        decision,
        cause,
      );
    }
  }

  async endAllRelationships(
    transaction: Transaction,
    userId: string,
    cause: 'deleted' | 'removed',
  ): Promise<void> {
    const rows = await this.repository.endAllRelationships(
      transaction,
      userId,
      cause,
      this.clock.getTime(),
    );
    for (const row of rows) {
      this.effects.publishUpdate(transaction, row, 'ended');
    }
  }

  /** Tells partners of a suspension, which they cannot tell from an ending, or of a reinstatement. */
  async publishAccountVisibility(
    transaction: Transaction,
    userId: string,
    isVisible: boolean,
  ): Promise<void> {
    for (const row of await this.repository.listLiveRelationships(
      transaction,
      userId,
    )) {
      this.effects.publishUpdate(
        transaction,
        row,
        isVisible ? row.stage : 'ended',
      );
    }
  }

  /** Serializes requests, stage changes and blocks of one pair until `transaction` ends. */
  private async lockPair(
    transaction: Transaction,
    { actorId, otherId }: Pair,
  ): Promise<void> {
    await transaction.acquireLock(
      `pair:${[actorId, otherId].sort().join(':')}`,
    );
  }

  private async assertVisible(queryable: Queryable, pair: Pair): Promise<void> {
    if (!(await this.repository.isMemberVisible(queryable, pair))) {
      throw new NotFoundError();
    }
  }

  private async buildRelationship(
    queryable: Queryable,
    pair: Pair,
  ): Promise<Relationship> {
    const row = await this.repository.findLiveRelationship(queryable, pair);
    const expiries = await this.repository.getCooldownExpiries(
      queryable,
      pair,
      this.clock.getTime(),
    );
    const proposal = getProposal(convertToPairState(row));
    const requestDirection =
      row?.requested_by === pair.actorId ? 'outgoing' : 'incoming';
    return {
      member_id: pair.otherId,
      stage: row?.stage ?? null,
      request_direction: row?.stage === 'requested' ? requestDirection : null,
      conversation_id: row?.conversation_id ?? null,
      friends_since: row?.friends_since ?? null,
      proposal: proposal && {
        id: proposal.id,
        stage: proposal.stage,
        is_own: proposal.proposedBy === pair.actorId,
        ...(await this.repository.countFacePhotos(queryable, pair)),
      },
      next_request_at: expiries.request,
      next_proposal_at: expiries.proposal,
    };
  }
}
