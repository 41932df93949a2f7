import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApiClient, useSessionState } from '../context/ServicesContext';
import { CURRENT_USER_KEY } from './queryClient';
import type { Schemas } from './types';

export type CurrentUser = Schemas['Account'];

export function useCurrentUserQuery(): UseQueryResult<CurrentUser> {
  const api = useApiClient();
  return useQuery({
    queryKey: CURRENT_USER_KEY,
    queryFn: () => api.get('/me'),
    enabled: useSessionState().status === 'signedIn',
    meta: { persist: true },
  });
}

/** For the screens of a signed-in account, which mount only after it has loaded. */
export function useCurrentUser(): CurrentUser {
  const { data } = useCurrentUserQuery();
  if (!data) {
    throw new Error('useCurrentUser was called before the account loaded.');
  }
  return data;
}
