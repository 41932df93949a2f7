import { presentSummary, type SummaryRow } from '../members/present-summary.ts';
import { computeMatch, type ScoringInputs } from './match-score.ts';
import type { MemberCard } from './search.schemas.ts';

/** A row of the SQL function member_cards. */
export interface CardRow
  extends SummaryRow,
    Pick<MemberCard, 'stage' | 'is_favorite'> {
  tags: string[];
}

/** A card is a member's summary with what depends on the viewer: match, stage and favorite mark. */
export function presentCard(
  row: CardRow,
  viewer: ScoringInputs,
  time: Date,
): MemberCard {
  return Object.assign(presentSummary(row, time), computeMatch(viewer, row), {
    stage: row.stage,
    is_favorite: row.is_favorite,
  });
}
