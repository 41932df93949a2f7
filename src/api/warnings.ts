import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useApiClient } from '../context/ServicesContext';
import { flattenPages } from './pages';
import type { Schemas } from './types';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

export type Warning = Schemas['Warning'];

export const WARNINGS_KEY = ['warnings'] as const;

export function useWarnings(): PagedQuery<Warning[]> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: WARNINGS_KEY,
    queryFn: ({ pageParam }) =>
      api.get('/me/warnings', { query: { cursor: pageParam || undefined } }),
    select: flattenPages<Warning>,
  });
}

export function useAcknowledgeWarning(): UseMutationResult<
  undefined,
  Error,
  string
> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: id =>
      api.put('/me/warnings/{id}/acknowledgment', { path: { id } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: WARNINGS_KEY }),
  });
}
