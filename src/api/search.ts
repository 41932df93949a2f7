import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApiClient } from '../context/ServicesContext';
import { useCurrentUser } from './account';
import {
  flattenCardPages,
  MEMBER_CARDS_KEY,
  type MemberCard,
} from './memberCards';
import type { Schemas } from './types';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

export type SearchFilters = Schemas['SearchFilters'];
export type SearchResults = { cards: MemberCard[]; totalCount: number };

/** The server stops counting here. */
export const MAX_RESULT_COUNT = 1000;

export function useSearchResults(
  filters: SearchFilters,
): PagedQuery<SearchResults> {
  const api = useApiClient();
  const { tags, purpose, prefecture } = useCurrentUser();
  return usePagedQuery({
    // The member's own profile decides the scores, so editing it starts a new search.
    queryKey: [
      ...MEMBER_CARDS_KEY,
      'search',
      filters,
      { tags, purpose, prefecture },
    ],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.post('/search', { body: cursor ? { cursor } : filters, signal }),
    select: selectResults,
    meta: { persist: true },
  });
}

function selectResults(data: {
  pages: Schemas['SearchPage'][];
  pageParams: unknown[];
}): SearchResults {
  return {
    cards: flattenCardPages(data),
    totalCount: data.pages[0]?.total_count ?? 0,
  };
}

export function useSearchCount(
  filters: SearchFilters,
  isEnabled: boolean,
): UseQueryResult<Schemas['SearchCount']> {
  const api = useApiClient();
  return useQuery({
    queryKey: ['searchCount', filters],
    queryFn: ({ signal }) =>
      api.post('/search/count', { body: filters, signal }),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });
}
