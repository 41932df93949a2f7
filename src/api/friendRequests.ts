import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApiClient } from '../context/ServicesContext';
import { flattenCardPages, MEMBER_CARDS_KEY } from './memberCards';
import type { Schemas } from './types';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

export type FriendRequest = Schemas['FriendRequest'];
export type RequestDirection = Schemas['RequestDirection'];

export const FRIEND_REQUESTS_KEY = [...MEMBER_CARDS_KEY, 'requests'] as const;
export const REQUEST_COUNTS_KEY = ['friendRequestCounts'] as const;

export function useFriendRequests(
  direction: RequestDirection,
): PagedQuery<FriendRequest[]> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: [...FRIEND_REQUESTS_KEY, direction],
    queryFn: ({ pageParam, signal }) =>
      api.get('/friend-requests', {
        query: { direction, cursor: pageParam || undefined },
        signal,
      }),
    select: flattenCardPages<FriendRequest>,
    // Updating any cached card marks every list of cards as fresh, even an invalidated one.
    staleTime: 0,
    meta: { persist: true },
  });
}

export function useRequestCounts(): UseQueryResult<
  Schemas['FriendRequestCounts']
> {
  const api = useApiClient();
  return useQuery({
    queryKey: REQUEST_COUNTS_KEY,
    queryFn: () => api.get('/friend-requests/counts'),
    meta: { persist: true },
  });
}

export function useIncomingRequestCount(): number {
  return useRequestCounts().data?.incoming ?? 0;
}
