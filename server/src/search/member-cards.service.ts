import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';
import { MembersService } from '../members/members.service.ts';
import { computeMatch, type ScoringInputs } from './match-score.ts';
import { MemberCardsRepository } from './member-cards.repository.ts';
import type { MemberCard } from './search.schemas.ts';

/** A card is a member's summary with what depends on the viewer: match, stage and favorite mark. */
@Injectable()
export class MemberCardsService {
  constructor(
    private readonly database: Database,
    private readonly repository: MemberCardsRepository,
    private readonly members: MembersService,
  ) {}

  getScoringInputs(userId: string): Promise<ScoringInputs> {
    return this.repository.getScoringInputs(this.database, userId);
  }

  /** Returns cards in the order of memberIds, without the members that the viewer may not see. */
  async listCards(
    viewerId: string,
    memberIds: string[],
    frozenViewer?: ScoringInputs,
  ): Promise<MemberCard[]> {
    const [viewer, summaries, rows] = await Promise.all([
      frozenViewer ?? this.getScoringInputs(viewerId),
      this.members.getSummaries(viewerId, memberIds),
      this.repository.listCardDetails(this.database, viewerId, memberIds),
    ]);
    return rows.flatMap(({ tags, ...details }) => {
      const summary = summaries.get(details.id);
      return summary
        ? [
            {
              ...summary,
              ...details,
              ...computeMatch(viewer, { ...summary, tags }),
            },
          ]
        : [];
    });
  }
}
