import {
  keepPreviousData,
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApiClient } from '../context/ServicesContext';
import { flattenPages } from './pages';
import type { Schemas } from './types';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

export type AccountAction = Schemas['AccountAction'];
export type AuditEntry = Schemas['AuditEntry'];
export type CaseSummary = Schemas['CaseSummary'];
export type MemberCase = Schemas['MemberCase'];

/** No query under this key is persisted: the console keeps nothing on the device. */
export const MODERATION_KEY = ['moderation'] as const;

const LOOKUP_PAGE_SIZE = 20;

export function refetchModerationQueries(
  queryClient: QueryClient,
): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: MODERATION_KEY });
}

export function useMemberLookup(text: string): PagedQuery<CaseSummary[]> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: [...MODERATION_KEY, 'lookup', text],
    queryFn: ({ pageParam, signal }) =>
      api.post('/moderation/member-lookup', {
        body: { text, limit: LOOKUP_PAGE_SIZE, cursor: pageParam || undefined },
        signal,
      }),
    select: flattenPages<CaseSummary>,
    staleTime: 0,
    placeholderData: keepPreviousData,
  });
}

export function useWatchList(): PagedQuery<CaseSummary[]> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: [...MODERATION_KEY, 'watchList'],
    queryFn: ({ pageParam }) =>
      api.get('/moderation/watch-list', {
        query: { cursor: pageParam || undefined },
      }),
    select: flattenPages<CaseSummary>,
    staleTime: 0,
  });
}

/** Without `memberId`, the entries about every member. */
export function useAuditLog(memberId?: string): PagedQuery<AuditEntry[]> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: [...MODERATION_KEY, 'auditLog', memberId],
    queryFn: ({ pageParam }) =>
      api.get('/moderation/audit-log', {
        query: { member_id: memberId, cursor: pageParam || undefined },
      }),
    select: flattenPages<AuditEntry>,
    staleTime: 0,
  });
}

export function useMemberCase(id: string): UseQueryResult<MemberCase> {
  const api = useApiClient();
  return useQuery({
    queryKey: [...MODERATION_KEY, 'case', id],
    queryFn: () => api.get('/moderation/members/{id}', { path: { id } }),
    staleTime: 0,
  });
}

export function useAddCaseNote(
  id: string,
): UseMutationResult<undefined, Error, Schemas['CaseNote']> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: body =>
      api.post('/moderation/members/{id}/notes', { path: { id }, body }),
    onSuccess: () => refetchModerationQueries(queryClient),
  });
}

export function useSetWatched(
  id: string,
): UseMutationResult<undefined, Error, boolean> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: isWatched =>
      isWatched
        ? api.put('/moderation/watch-list/{id}', { path: { id } })
        : api.delete('/moderation/watch-list/{id}', { path: { id } }),
    onSuccess: () => refetchModerationQueries(queryClient),
  });
}
