import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApiClient } from '../context/ServicesContext';
import { CURRENT_USER_KEY } from './queryClient';
import type { Schemas } from './types';

export type OwnProfile = Schemas['OwnProfile'];
export type ProfileChanges = Schemas['ProfileChanges'];
export type ProfileDetail = Schemas['ProfileDetail'];
export type TextReview = Schemas['TextReview'];

// Under the account's key, so that `account.updated` refetches it after a review.
const OWN_PROFILE_KEY = [...CURRENT_USER_KEY, 'profile'] as const;

export function useOwnProfile(): UseQueryResult<OwnProfile> {
  const api = useApiClient();
  return useQuery({
    queryKey: OWN_PROFILE_KEY,
    queryFn: () => api.get('/me/profile'),
    meta: { persist: true },
  });
}

export function useUpdateProfile(): UseMutationResult<
  OwnProfile,
  Error,
  ProfileChanges
> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: changes => api.patch('/me/profile', { body: changes }),
    onSuccess(profile) {
      queryClient.setQueryData(OWN_PROFILE_KEY, profile);
      // Tags, purpose and prefecture change every match score, on any screen.
      queryClient.invalidateQueries();
    },
  });
}
