import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { Schemas } from './types';

export type MemberCard = Schemas['MemberCard'];

type CardPages<Card> = InfiniteData<{ items: Card[] }, unknown>;

/** Prefix of every paged list of cards: search results, requests and favorites. */
export const MEMBER_CARDS_KEY = ['memberCards'] as const;

/** A member who moved between two page requests keeps their first position. */
export function flattenCardPages<Card extends MemberCard>({
  pages,
}: CardPages<Card>): Card[] {
  const cards = pages.flatMap(page => page.items);
  return [...new Map(cards.map(card => [card.id, card])).values()];
}

export function transformCardLists(
  queryClient: QueryClient,
  queryKey: readonly unknown[],
  transformCards: (cards: MemberCard[]) => MemberCard[],
): void {
  queryClient.setQueriesData<CardPages<MemberCard>>(
    { queryKey },
    current =>
      current && {
        ...current,
        pages: current.pages.map(page => ({
          ...page,
          items: transformCards(page.items),
        })),
      },
  );
}

export function updateCachedCards(
  queryClient: QueryClient,
  memberId: string,
  changes: Partial<MemberCard>,
): void {
  transformCardLists(queryClient, MEMBER_CARDS_KEY, cards =>
    cards.map(card => (card.id === memberId ? { ...card, ...changes } : card)),
  );
}
