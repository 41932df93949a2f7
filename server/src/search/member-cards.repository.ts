import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.ts';
import type { ScoringInputs } from './match-score.ts';
import type { CardRow } from './present-card.ts';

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
  listCards(
    queryable: Queryable,
    viewerId: string,
    memberIds: string[],
  ): Promise<CardRow[]> {
    return queryable.query(
      {
        name: 'list_cards',
        text: `SELECT * FROM member_cards($1)
               WHERE id = ANY ($2)
               ORDER BY array_position($2, id)`,
      },
      [viewerId, memberIds],
    );
  }
}
