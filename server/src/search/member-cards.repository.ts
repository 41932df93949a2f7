import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.ts';
import type { ScoringInputs } from './match-score.ts';
import type { MemberCard } from './search.schemas.ts';

export type CardDetails = Pick<MemberCard, 'id' | 'stage' | 'is_favorite'> & {
  tags: string[];
};

@Injectable()
export class MemberCardsRepository {
  getScoringInputs(
    queryable: Queryable,
    userId: string,
  ): Promise<ScoringInputs> {
    return queryable.getRow(
      {
        name: 'get_scoring_inputs',
        text: 'SELECT tags, purpose, prefecture FROM users JOIN profiles ON user_id = id WHERE id = $1',
      },
      [userId],
    );
  }

  /** Returns the visible ones of memberIds, in their order. */
  listCardDetails(
    queryable: Queryable,
    viewerId: string,
    memberIds: string[],
  ): Promise<CardDetails[]> {
    return queryable.query(
      {
        name: 'list_card_details',
        text: `SELECT visible.id, visible.stage, profiles.tags, favorites.member_id IS NOT NULL AS is_favorite
               FROM visible_members($1) AS visible
               JOIN profiles ON profiles.user_id = visible.id
               LEFT JOIN favorites ON favorites.user_id = $1 AND favorites.member_id = visible.id
               WHERE visible.id = ANY ($2)
               ORDER BY array_position($2, visible.id)`,
      },
      [viewerId, memberIds],
    );
  }
}
