import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useApiClient } from '../context/ServicesContext';
import {
  flattenCardPages,
  MEMBER_CARDS_KEY,
  type MemberCard,
  updateCachedCards,
} from './memberCards';
import { getMemberProfileKey, type MemberProfile } from './members';

export function useFavorites(): UseInfiniteQueryResult<MemberCard[]> {
  const api = useApiClient();
  return useInfiniteQuery({
    queryKey: [...MEMBER_CARDS_KEY, 'favorites'],
    queryFn: ({ pageParam }) =>
      api.get('/favorites', { query: { cursor: pageParam || undefined } }),
    initialPageParam: '',
    getNextPageParam: page => page.next_cursor,
    select: flattenCardPages<MemberCard>,
    // Only opening the list refetches it: an unmarked card stays, so a mistaken press can be undone.
    staleTime: 0,
    meta: { persist: true },
  });
}

/** Shows the new mark at once and reverts it if the server does not accept it. */
export function useSetFavorite(
  memberId: string,
): UseMutationResult<unknown, Error, boolean> {
  const api = useApiClient();
  const queryClient = useQueryClient();

  function showMark(isFavorite: boolean): void {
    const changes = { is_favorite: isFavorite };
    updateCachedCards(queryClient, memberId, changes);
    queryClient.setQueryData<MemberProfile>(
      getMemberProfileKey(memberId),
      profile => profile && { ...profile, ...changes },
    );
  }

  return useMutation({
    // Mutations of one scope run in order, so the last press wins on the server too.
    scope: { id: `favorite:${memberId}` },
    mutationFn(isFavorite) {
      const options = { path: { member_id: memberId } };
      return isFavorite
        ? api.put('/favorites/{member_id}', options)
        : api.delete('/favorites/{member_id}', options);
    },
    onMutate: showMark,
    onError: (_error, isFavorite) => showMark(!isFavorite),
  });
}
