import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';
import type { Queryable } from '../database/queryable.ts';
import { NotFoundError } from '../http/api-error.ts';
import { loadTimePage, type Page, type PageQuery } from '../http/pagination.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import type { RelationshipUpdatedEvent } from '../relationships/relationships.schemas.ts';
import { RelationshipsService } from '../relationships/relationships.service.ts';
import { Clock } from '../time/clock.ts';
import { addMilliseconds, DAY_MS } from '../time/durations.ts';
import { BlocksRepository, type KnownMember } from './blocks.repository.ts';
import type { BlockedMember, EndedConnection } from './blocks.schemas.ts';

export const ENDED_CONNECTION_RETENTION_MS = 30 * DAY_MS;

@Injectable()
export class BlocksService {
  constructor(
    private readonly database: Database,
    private readonly repository: BlocksRepository,
    private readonly relationships: RelationshipsService,
    private readonly realtime: RealtimeService,
    private readonly clock: Clock,
  ) {}

  /** Throws NotFoundError unless the member is visible, blocked by the viewer, or a recently ended connection. */
  async getKnownMember(
    viewerId: string,
    memberId: string,
    queryable: Queryable = this.database,
  ): Promise<KnownMember> {
    const member = await this.repository.findKnownMember(
      queryable,
      viewerId,
      memberId,
      this.getRetentionStart(),
    );
    if (!member) {
      throw new NotFoundError();
    }
    return member;
  }

  async blockMember(blockerId: string, memberId: string): Promise<void> {
    await this.database.runTransaction(async transaction => {
      const { nickname } = await this.getKnownMember(
        blockerId,
        memberId,
        transaction,
      );
      await this.repository.insertBlock(transaction, blockerId, {
        member_id: memberId,
        nickname,
        blocked_at: this.clock.getTime(),
      });
      await this.relationships.endRelationshipBetween(transaction, {
        actorId: blockerId,
        otherId: memberId,
        cause: 'blocked',
      });
    });
    // Clears the caches of the blocker's other devices, also when there was no relationship.
    const event: RelationshipUpdatedEvent = {
      member_id: memberId,
      conversation_id: null,
      stage: 'ended',
    };
    this.realtime.publish([blockerId], 'relationship.updated', event);
  }

  unblockMember(blockerId: string, memberId: string): Promise<void> {
    return this.repository.deleteBlock(this.database, blockerId, memberId);
  }

  listBlockedMembers(
    blockerId: string,
    query: PageQuery,
  ): Promise<Page<BlockedMember>> {
    return loadTimePage(
      query,
      (before, limit) =>
        this.repository.listBlockedMembers(this.database, blockerId, {
          before,
          limit,
        }),
      row => ({ time: row.blocked_at, id: row.member_id }),
    );
  }

  listEndedConnections(
    userId: string,
    query: PageQuery,
  ): Promise<Page<EndedConnection>> {
    return loadTimePage(
      query,
      (before, limit) =>
        this.repository.listEndedConnections(
          this.database,
          userId,
          this.getRetentionStart(),
          { before, limit },
        ),
      row => ({ time: row.ended_at, id: row.member_id }),
    );
  }

  private getRetentionStart(): Date {
    return addMilliseconds(
      this.clock.getTime(),
      -ENDED_CONNECTION_RETENTION_MS,
    );
  }
}
