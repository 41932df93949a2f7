import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';
import { NotFoundError } from '../http/api-error.ts';
import { loadTimePage, type Page, type PageQuery } from '../http/pagination.ts';
import { MembersService } from '../members/members.service.ts';
import { MemberCardsService } from '../search/member-cards.service.ts';
import type { MemberCard } from '../search/search.schemas.ts';
import { Clock } from '../time/clock.ts';
import { FavoritesRepository } from './favorites.repository.ts';

@Injectable()
export class FavoritesService {
  constructor(
    private readonly database: Database,
    private readonly repository: FavoritesRepository,
    private readonly members: MembersService,
    private readonly cards: MemberCardsService,
    private readonly clock: Clock,
  ) {}

  async addFavorite(userId: string, memberId: string): Promise<void> {
    const member = await this.members.getSummary(userId, memberId);
    if (member.id === userId) {
      throw new NotFoundError();
    }
    await this.repository.insertFavorite(
      this.database,
      userId,
      memberId,
      this.clock.getTime(),
    );
  }

  removeFavorite(userId: string, memberId: string): Promise<void> {
    return this.repository.deleteFavorite(this.database, userId, memberId);
  }

  async listFavorites(
    userId: string,
    query: PageQuery,
  ): Promise<Page<MemberCard>> {
    const page = await loadTimePage(
      query,
      (position, limit) =>
        this.repository.listFavorites(this.database, userId, position, limit),
      row => row,
    );
    const memberIds = page.items.map(row => row.id);
    return { ...page, items: await this.cards.listCards(userId, memberIds) };
  }
}
