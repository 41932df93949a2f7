import { Injectable } from '@nestjs/common';
import type { Transaction } from '../database/database.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { Clock } from '../time/clock.ts';
import { getStartedCooldown } from './cooldowns.ts';
import {
  type EndCause,
  type RelationshipParties,
  type RelationshipRow,
  RelationshipsRepository,
} from './relationships.repository.ts';
import type { RelationshipUpdatedEvent } from './relationships.schemas.ts';
import type {
  Pair,
  Stage,
  Transition,
  TransitionEvent,
} from './state-machine.ts';

const NOTIFICATION_KINDS: Partial<
  Record<
    TransitionEvent,
    'friend_request' | 'request_approved' | 'stage_proposed' | 'stage_accepted'
  >
> = {
  requested: 'friend_request',
  approved: 'request_approved',
  proposed: 'stage_proposed',
  upgraded: 'stage_accepted',
};

/** Stores a transition with its cooldown, notification and event. The caller holds the pair's lock. */
@Injectable()
export class TransitionEffectsService {
  constructor(
    private readonly repository: RelationshipsRepository,
    private readonly notifications: NotificationsService,
    private readonly realtime: RealtimeService,
    private readonly clock: Clock,
  ) {}

  async applyTransition(
    transaction: Transaction,
    pair: Pair,
    row: RelationshipRow | undefined,
    transition: Transition,
    endCause?: EndCause,
  ): Promise<void> {
    const savedRow = await this.saveTransition(
      transaction,
      pair,
      row,
      transition,
      endCause,
    );
    const cooldown = getStartedCooldown(
      transition.event,
      pair,
      this.clock.getTime(),
    );
    if (cooldown) {
      await this.repository.saveCooldown(transaction, cooldown);
    }
    const kind = NOTIFICATION_KINDS[transition.event];
    if (kind) {
      await this.notifications.createNotification(transaction, {
        userId: pair.otherId,
        kind,
        actorId: pair.actorId,
        targetId: savedRow.conversation_id ?? undefined,
      });
    }
    this.publishUpdate(transaction, savedRow, transition.state.stage);
  }

  publishUpdate(
    transaction: Transaction,
    { user_a, user_b, conversation_id }: RelationshipParties,
    stage: Stage,
  ): void {
    const publishTo = (userId: string, memberId: string): void => {
      const event: RelationshipUpdatedEvent = {
        member_id: memberId,
        conversation_id,
        stage,
      };
      this.realtime.publish([userId], 'relationship.updated', event);
    };
    transaction.afterCommit(() => {
      publishTo(user_a, user_b);
      publishTo(user_b, user_a);
    });
  }

  private async saveTransition(
    transaction: Transaction,
    pair: Pair,
    row: RelationshipRow | undefined,
    { event, state }: Transition,
    endCause?: EndCause,
  ): Promise<RelationshipParties> {
    const time = this.clock.getTime();
    if (!row) {
      return this.repository.insertRequest(transaction, pair, time);
    }
    if (
      event === 'declined' ||
      event === 'canceled' ||
      event === 'unfriended'
    ) {
      return this.repository.endRelationship(
        transaction,
        row.id,
        pair.actorId,
        endCause ?? event,
        time,
      );
    }
    if (event === 'upgraded' && state.stage === 'couple') {
      // Only a couple with a suspended partner passes the limits; the member cannot reach it to step back.
      await this.repository.stepBackCouples(
        transaction,
        [pair.actorId, pair.otherId],
        time,
      );
    }
    await this.repository.updateConnectedState(
      transaction,
      row.id,
      state,
      time,
    );
    return event === 'approved'
      ? {
          ...row,
          conversation_id: await this.repository.insertConversation(
            transaction,
            row.id,
          ),
        }
      : row;
  }
}
