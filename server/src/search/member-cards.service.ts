import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';
import { Clock } from '../time/clock.ts';
import { MemberCardsRepository } from './member-cards.repository.ts';
import { presentCard } from './present-card.ts';
import type { MemberCard } from './search.schemas.ts';

@Injectable()
export class MemberCardsService {
  constructor(
    private readonly database: Database,
    private readonly repository: MemberCardsRepository,
    private readonly clock: Clock,
  ) {}

  /** Returns cards in the order of memberIds, without the members that the viewer may not see. */
  async listCards(
    viewerId: string,
    memberIds: string[],
  ): Promise<MemberCard[]> {
    const [viewer, rows] = await Promise.all([
      this.repository.getScoringInputs(this.database, viewerId),
      this.repository.listCards(this.database, viewerId, memberIds),
    ]);
    const time = this.clock.getTime();
    return rows.map(row => presentCard(row, viewer, time));
  }
}
