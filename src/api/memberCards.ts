import type { QueryClient } from '@tanstack/react-query';
import { flattenPages, type Pages, transformCachedPages } from './pages';
import type { Schemas } from './types';

export type MemberCard = Schemas['MemberCard'];

/** Prefix of every paged list of cards: search results, requests and favorites. */
export const MEMBER_CARDS_KEY = ['memberCards'] as const;

/** A member who moved between two page requests keeps their first position. */
export function flattenCardPages<Card extends MemberCard>(
  data: Pages<Card>,
): Card[] {
  const cards = flattenPages(data);
  return [...new Map(cards.map(card => [card.id, card])).values()];
}

export function updateCachedCards(
  queryClient: QueryClient,
  memberId: string,
  changes: Partial<MemberCard>,
): void {
  transformCachedPages<MemberCard>(queryClient, MEMBER_CARDS_KEY, cards =>
    cards.map(card => (card.id === memberId ? { ...card, ...changes } : card)),
  );
}
