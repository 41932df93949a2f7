import { Injectable } from '@nestjs/common';
import type { Transaction } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import { Clock } from '../time/clock.ts';
import { addMilliseconds, DAY_MS } from '../time/durations.ts';
import type { CooldownKind } from './cooldowns.ts';
import { RelationshipsRepository } from './relationships.repository.ts';
import { getProposal, type Pair, type Transition } from './state-machine.ts';

const MAX_DAILY_REQUEST_COUNT = 30;

/** The rules that the state machine cannot see: time, preferences and a member's other relationships. */
@Injectable()
export class TransitionLimitsService {
  constructor(
    private readonly repository: RelationshipsRepository,
    private readonly clock: Clock,
  ) {}

  async assertAllowed(
    transaction: Transaction,
    pair: Pair,
    { event, state }: Transition,
  ): Promise<void> {
    if (event === 'requested') {
      await this.assertNoCooldown(transaction, pair, 'request');
      await this.assertRecipientAccepts(transaction, pair);
      await this.assertBelowDailyLimit(transaction, pair.actorId);
    }
    if (event === 'proposed') {
      await this.assertNoCooldown(transaction, pair, 'proposal');
    }
    // The recipient's couple is not checked here: a refusal would reveal it to the proposer.
    if (event === 'proposed' && getProposal(state)?.stage === 'couple') {
      await this.assertNotInCouple(
        transaction,
        pair.actorId,
        'already_in_couple',
      );
    }
    if (event === 'upgraded' && state.stage === 'couple') {
      await this.lockMembers(transaction, [pair.actorId, pair.otherId]);
      await this.assertNotInCouple(
        transaction,
        pair.actorId,
        'already_in_couple',
      );
      await this.assertNotInCouple(
        transaction,
        pair.otherId,
        'couple_unavailable',
      );
    }
  }

  private async assertNoCooldown(
    transaction: Transaction,
    pair: Pair,
    kind: CooldownKind,
  ): Promise<void> {
    const expiries = await this.repository.getCooldownExpiries(
      transaction,
      pair,
      this.clock.getTime(),
    );
    const retryAt = expiries[kind]?.toISOString();
    if (retryAt) {
      throw new ApiError(
        409,
        `${kind}_cooldown`,
        `The next ${kind} to this member is possible at ${retryAt}.`,
        { retry_at: retryAt },
      );
    }
  }

  private async assertRecipientAccepts(
    transaction: Transaction,
    pair: Pair,
  ): Promise<void> {
    const policy = await this.repository.getRequestPolicy(transaction, pair);
    if (policy.is_paused) {
      throw new ApiError(
        409,
        'member_not_accepting_requests',
        'The recipient has paused their profile.',
      );
    }
    if (policy.lacks_verification) {
      throw new ApiError(
        409,
        'verified_requests_only',
        'The recipient accepts requests from verified members only.',
      );
    }
  }

  private async assertBelowDailyLimit(
    transaction: Transaction,
    userId: string,
  ): Promise<void> {
    await this.lockMembers(transaction, [userId]);
    const windowStart = addMilliseconds(this.clock.getTime(), -DAY_MS);
    const requestCount = await this.repository.countRequestsSince(
      transaction,
      userId,
      windowStart,
    );
    if (requestCount >= MAX_DAILY_REQUEST_COUNT) {
      throw new ApiError(
        429,
        'request_limit_reached',
        `The limit of ${MAX_DAILY_REQUEST_COUNT} requests per 24 hours is reached.`,
      );
    }
  }

  private async assertNotInCouple(
    transaction: Transaction,
    userId: string,
    code: string,
  ): Promise<void> {
    if (await this.repository.isInVisibleCouple(transaction, userId)) {
      throw new ApiError(409, code, 'A member can be in at most one couple.');
    }
  }

  /** Serializes checks that span a member's pairs. The fixed order prevents deadlocks. */
  private async lockMembers(
    transaction: Transaction,
    userIds: string[],
  ): Promise<void> {
    for (const userId of userIds.toSorted()) {
      await transaction.acquireLock(`relationships:${userId}`);
    }
  }
}
