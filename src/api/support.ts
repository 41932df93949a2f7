import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useApiClient } from '../context/ServicesContext';
import { flattenPages } from './pages';
import type { Schemas } from './types';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

export type SupportRequest = Schemas['SupportRequest'];
export type SupportTopic = Schemas['SupportTopic'];

export const SUPPORT_REQUESTS_KEY = ['supportRequests'] as const;

export function useSupportRequests(): PagedQuery<SupportRequest[]> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: SUPPORT_REQUESTS_KEY,
    queryFn: ({ pageParam }) =>
      api.get('/me/support-requests', {
        query: { cursor: pageParam || undefined },
      }),
    select: flattenPages<SupportRequest>,
    // The list opens from the notification of a new answer.
    staleTime: 0,
    meta: { persist: true },
  });
}

export function useSendSupportRequest(): UseMutationResult<
  SupportRequest,
  Error,
  Schemas['NewSupportRequest']
> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: body => api.post('/me/support-requests', { body }),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: SUPPORT_REQUESTS_KEY }),
  });
}
