import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useApiClient } from '../context/ServicesContext';
import { hasErrorCode } from './ApiError';
import { COMMUNITY_KEY } from './community';
import { MEMBER_CARDS_KEY } from './memberCards';
import { useRemoveUnavailableMember } from './memberRemoval';
import { getMemberKey } from './members';
import { NOTIFICATIONS_KEY } from './notifications';
import { flattenPages, removeCachedItems } from './pages';
import { useApplyStageChange } from './relationships';
import type { Schemas } from './types';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

export type BlockedMember = Schemas['BlockedMember'];
export type EndedConnection = Schemas['EndedConnection'];

export const SAFETY_KEY = ['safety'] as const;
const BLOCKED_MEMBERS_KEY = [...SAFETY_KEY, 'blockedMembers'];

export function useBlockedMembers(): PagedQuery<BlockedMember[]> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: BLOCKED_MEMBERS_KEY,
    queryFn: ({ pageParam }) =>
      api.get('/blocks', { query: { cursor: pageParam || undefined } }),
    select: flattenPages<BlockedMember>,
    staleTime: 0,
  });
}

export function useEndedConnections(): PagedQuery<EndedConnection[]> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: [...SAFETY_KEY, 'endedConnections'],
    queryFn: ({ pageParam }) =>
      api.get('/ended-connections', {
        query: { cursor: pageParam || undefined },
      }),
    select: flattenPages<EndedConnection>,
    staleTime: 0,
  });
}

export function useBlockMember(): UseMutationResult<unknown, Error, string> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const applyStageChange = useApplyStageChange();
  const removeUnavailableMember = useRemoveUnavailableMember();
  return useMutation({
    mutationFn: memberId =>
      api.put('/blocks/{member_id}', { path: { member_id: memberId } }),
    // `relationship.updated` follows a block, but the socket may be disconnected.
    onSettled(_response, error, memberId) {
      if (error === null || hasErrorCode(error, 'not_found')) {
        removeUnavailableMember(memberId);
        applyStageChange(memberId, null);
        queryClient.invalidateQueries({ queryKey: SAFETY_KEY });
      }
    },
  });
}

export function useUnblockMember(): UseMutationResult<unknown, Error, string> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: memberId =>
      api.delete('/blocks/{member_id}', { path: { member_id: memberId } }),
    onSuccess(_response, memberId) {
      removeCachedItems<BlockedMember>(
        queryClient,
        BLOCKED_MEMBERS_KEY,
        member => member.member_id === memberId,
      );
      for (const queryKey of [
        SAFETY_KEY,
        COMMUNITY_KEY,
        MEMBER_CARDS_KEY,
        NOTIFICATIONS_KEY,
        getMemberKey(memberId),
      ]) {
        queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}
