import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';
import { loadTimePage, MAX_BADGE_COUNT } from '../http/pagination.ts';
import { MemberCardsService } from '../search/member-cards.service.ts';
import { FriendRequestsRepository } from './friend-requests.repository.ts';
import type {
  FriendRequestCounts,
  FriendRequestPage,
  FriendRequestQuery,
} from './friend-requests.schemas.ts';

/** Lists pending requests. RelationshipsService sends and answers them. */
@Injectable()
export class FriendRequestsService {
  constructor(
    private readonly database: Database,
    private readonly repository: FriendRequestsRepository,
    private readonly cards: MemberCardsService,
  ) {}

  async listRequests(
    userId: string,
    { direction, ...query }: FriendRequestQuery,
  ): Promise<FriendRequestPage> {
    const page = await loadTimePage(
      query,
      (position, limit) =>
        this.repository.listRequests(
          this.database,
          userId,
          direction,
          position,
          limit,
        ),
      ({ time, id }) => ({ time, id }),
    );
    const cards = await this.cards.listCards(
      userId,
      page.items.map(row => row.member_id),
    );
    const items = page.items.flatMap(row => {
      const member = cards.find(card => card.id === row.member_id);
      return member ? [{ ...member, requested_at: row.time }] : [];
    });
    return { ...page, items };
  }

  countRequests(userId: string): Promise<FriendRequestCounts> {
    return this.repository.countRequests(
      this.database,
      userId,
      MAX_BADGE_COUNT,
    );
  }
}
