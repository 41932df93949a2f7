import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApiClient } from '../context/ServicesContext';
import type { CurrentUser } from './account';
import { hasErrorCode } from './ApiError';
import type { CodeSubmission } from './auth';
import { CURRENT_USER_KEY } from './queryClient';
import type { Schemas } from './types';

export type DeviceSession = Schemas['Session'];

const SESSIONS_KEY = ['sessions'] as const;

export function useChangeIdentifier(): UseMutationResult<
  CurrentUser,
  Error,
  CodeSubmission
> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: body => api.put('/me/identifier', { body }),
    onSuccess: user => queryClient.setQueryData(CURRENT_USER_KEY, user),
  });
}

export function useDeviceSessions(): UseQueryResult<DeviceSession[]> {
  const api = useApiClient();
  return useQuery({
    queryKey: SESSIONS_KEY,
    queryFn: async () => (await api.get('/me/sessions')).items,
    staleTime: 0,
  });
}

/** Ends the session whose id is passed to `mutate`, or every other session for `undefined`. */
export function useEndSessions(): UseMutationResult<
  void,
  Error,
  string | undefined
> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(id) {
      try {
        await (id
          ? api.delete('/me/sessions/{id}', { path: { id } })
          : api.delete('/me/other-sessions'));
      } catch (error) {
        // A device that has signed itself out in the meantime is not a failure.
        if (!hasErrorCode(error, 'not_found')) {
          throw error;
        }
      }
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SESSIONS_KEY }),
  });
}
