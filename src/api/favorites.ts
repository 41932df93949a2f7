import {
  useMutation,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';
import { useApiClient } from '../context/ServicesContext';
import { hasErrorCode } from './ApiError';
import {
  flattenCardPages,
  MEMBER_CARDS_KEY,
  type MemberCard,
  updateCachedCards,
} from './memberCards';
import { useRemoveUnavailableMember } from './memberRemoval';
import { getMemberProfileKey, type MemberProfile } from './members';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

export function useFavorites(): PagedQuery<MemberCard[]> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: [...MEMBER_CARDS_KEY, 'favorites'],
    queryFn: ({ pageParam, signal }) =>
      api.get('/favorites', {
        query: { cursor: pageParam || undefined },
        signal,
      }),
    select: flattenCardPages<MemberCard>,
    // Only opening the list refetches it: an unmarked card stays, so a mistaken press can be undone.
    staleTime: 0,
    meta: { persist: true },
  });
}

type FavoriteToggle = {
  /** The value of the last pending request, or else the confirmed one. */
  isFavorite: boolean;
  toggleFavorite: () => Promise<unknown>;
};

/** The cache holds only what the server confirmed, so a failed request needs no rollback. */
export function useFavoriteToggle({
  id,
  is_favorite,
}: MemberCard): FavoriteToggle {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const removeUnavailableMember = useRemoveUnavailableMember();
  // Without a key, a recycled list cell would apply its pending mutation to the next member.
  const mutationKey = ['favorite', id];
  const { mutateAsync } = useMutation({
    mutationKey,
    // Mutations of one scope run in order, so the last press wins on the server too.
    scope: { id: mutationKey.join(':') },
    mutationFn(isFavorite: boolean) {
      const options = { path: { member_id: id } };
      return isFavorite
        ? api.put('/favorites/{member_id}', options)
        : api.delete('/favorites/{member_id}', options);
    },
    onSuccess(_response, isFavorite) {
      const changes = { is_favorite: isFavorite };
      updateCachedCards(queryClient, id, changes);
      queryClient.setQueryData<MemberProfile>(
        getMemberProfileKey(id),
        profile => profile && { ...profile, ...changes },
      );
    },
    onError(error) {
      if (hasErrorCode(error, 'not_found')) {
        removeUnavailableMember(id);
      }
    },
  });
  const pendingValues = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: mutation => mutation.state.variables === true,
  });
  const isFavorite = pendingValues.at(-1) ?? is_favorite;

  return { isFavorite, toggleFavorite: () => mutateAsync(!isFavorite) };
}
