import { Injectable } from '@nestjs/common';
import { Database } from '../../database/database.ts';
import { MAX_PAGE_SIZE } from '../../http/pagination.ts';
import { Clock } from '../../time/clock.ts';
import { addMilliseconds, MINUTE_MS } from '../../time/durations.ts';
import { CasesService } from '../cases/cases.service.ts';
import { type QueueItemRow, QueuesRepository } from './queues.repository.ts';
import type { ClaimRequest, QueueItem, QueueStatus } from './queues.schemas.ts';

const CLAIM_LIFETIME_MS = MINUTE_MS;
const CLAIMED_ITEM_COUNT = 3;

@Injectable()
export class QueuesService {
  constructor(
    private readonly database: Database,
    private readonly repository: QueuesRepository,
    private readonly cases: CasesService,
    private readonly clock: Clock,
  ) {}

  listStatuses(): Promise<QueueStatus[]> {
    return this.repository.listStatuses(this.database);
  }

  /**
   * Replaces the moderator's claims with the held items and the first items of
   * the queue that nobody has claimed. Returns the claimed items of that queue.
   */
  async claimItems(
    moderatorId: string,
    request: ClaimRequest,
  ): Promise<QueueItem[]> {
    const rows = await this.database.runTransaction(async transaction => {
      await transaction.acquireLock('queue-claims');
      const time = this.clock.getTime();
      await this.repository.releaseClaims(transaction, moderatorId, time);
      await this.repository.insertClaims(transaction, request, {
        moderatorId,
        itemCount: CLAIMED_ITEM_COUNT,
        expiresAt: addMilliseconds(time, CLAIM_LIFETIME_MS),
      });
      return this.repository.listClaimedItems(
        transaction,
        moderatorId,
        request.queue,
      );
    });
    return this.attachMembers(rows);
  }

  /** Returns the member's items in every queue, claimed or not. */
  async listMemberItems(memberId: string): Promise<QueueItem[]> {
    return this.attachMembers(
      await this.repository.listMemberItems(
        this.database,
        memberId,
        MAX_PAGE_SIZE,
      ),
    );
  }

  private async attachMembers(rows: QueueItemRow[]): Promise<QueueItem[]> {
    const members = await this.cases.listSummaries(
      rows.map(row => row.member_id),
    );
    return rows.flatMap(row => {
      const member = members.find(({ id }) => id === row.member_id);
      return member ? [{ ...row, member }] : [];
    });
  }
}
