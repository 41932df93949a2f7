import {
  MutationCache,
  onlineManager,
  QueryCache,
  QueryClient,
} from '@tanstack/react-query';
import { ApiError, isTransientError } from './ApiError';
import type { QueryPersister } from './queryPersister';

export const CURRENT_USER_KEY = ['currentUser'] as const;

const STALE_TIME_MS = 30_000;

function hasStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof ApiError && statuses.includes(error.status);
}

export function createQueryClient(persister: QueryPersister): QueryClient {
  /** A 403 can mean that the account's status or verification has changed. */
  function refreshAccountIfForbidden(error: unknown): void {
    if (hasStatus(error, 403)) {
      queryClient.invalidateQueries(
        { queryKey: CURRENT_USER_KEY },
        { cancelRefetch: false },
      );
    }
  }

  const queryCache = new QueryCache({
    onError(error, { meta, queryKey }) {
      refreshAccountIfForbidden(error);
      // Data that the server now withholds, as after a block, must not stay readable offline.
      if (meta?.persist && hasStatus(error, 403, 404)) {
        persister.removeQueries({ queryKey, exact: true });
      }
    },
  });

  // The persister stores fetched data itself, but not data from `setQueryData`.
  queryCache.subscribe(event => {
    if (
      event.type === 'updated' &&
      event.action.type === 'success' &&
      event.action.manual &&
      event.query.meta?.persist
    ) {
      persister.persistQuery(event.query);
    }
  });

  const queryClient = new QueryClient({
    queryCache,
    mutationCache: new MutationCache({ onError: refreshAccountIfForbidden }),
    defaultOptions: {
      // With `networkMode: 'always'` a request fails while offline instead of pausing,
      // so no screen shows a spinner indefinitely and no action runs later unannounced.
      queries: {
        networkMode: 'always',
        persister: persister.persisterFn,
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) =>
          failureCount < 1 &&
          onlineManager.isOnline() &&
          isTransientError(error),
      },
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}
