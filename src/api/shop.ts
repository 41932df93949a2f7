import {
  useMutation,
  type UseMutationResult,
  useMutationState,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccountStorage } from '../context/AccountScope';
import { useApiClient } from '../context/ServicesContext';
import { IdempotentRequests } from '../services/IdempotentRequests';
import { hasErrorCode } from './ApiError';
import { AVATAR_CATALOG_KEY, INVENTORY_KEY } from './avatars';
import { flattenPages } from './pages';
import type { RequestBody, Schemas } from './types';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';
import { HISTORY_KEY, useStoreWallet, WALLET_KEY } from './wallet';

export type Shop = Schemas['Shop'];
export type OperationItem = Schemas['OperationItem'];
export type OperationResult = Schemas['OperationResult'];
export type HistoryEntry = Schemas['HistoryEntry'];

type OperationPath = '/shop/draws' | '/shop/recycles' | '/shop/exchanges';
type OperationRequest<Path extends OperationPath> = Omit<
  RequestBody<'post', Path>,
  'idempotency_key'
>;
type OperationMutation<Path extends OperationPath> = UseMutationResult<
  OperationResult,
  Error,
  OperationRequest<Path>
>;

export type DrawCount = OperationRequest<'/shop/draws'>['count'];

const SHOP_KEY = ['shop'] as const;
const OPERATION_KEY = ['shopOperation'] as const;
const OPERATION_GC_TIME_MS = 500;

export function useShop(): UseQueryResult<Shop> {
  const api = useApiClient();
  return useQuery({
    queryKey: SHOP_KEY,
    queryFn: () => api.get('/shop'),
    meta: { persist: true },
  });
}

export function useHistory(): PagedQuery<HistoryEntry[]> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: HISTORY_KEY,
    queryFn: ({ pageParam }) =>
      api.get('/shop/history', { query: { cursor: pageParam || undefined } }),
    select: flattenPages<HistoryEntry>,
    meta: { persist: true },
  });
}

function useIdempotentRequests(): IdempotentRequests<OperationResult> {
  const storage = useAccountStorage();
  return useMemo(() => new IdempotentRequests(storage), [storage]);
}

function useStoreResult(): (result: OperationResult) => void {
  const queryClient = useQueryClient();
  const storeWallet = useStoreWallet();
  return ({ wallet }) => {
    storeWallet(wallet);
    queryClient.invalidateQueries({ queryKey: INVENTORY_KEY });
  };
}

function useOperation<Request extends object>(
  postRequest: (
    body: Request & { idempotency_key: string },
  ) => Promise<OperationResult>,
): UseMutationResult<OperationResult, Error, Request> {
  const queryClient = useQueryClient();
  const requests = useIdempotentRequests();
  return useMutation({
    mutationKey: OPERATION_KEY,
    gcTime: OPERATION_GC_TIME_MS,
    mutationFn: request =>
      requests.sendIdempotentRequest(request, key =>
        postRequest({ ...request, idempotency_key: key }),
      ),
    onSuccess: useStoreResult(),
    // A refusal means that the cached balances, odds, prices or inventory were outdated.
    onError(error) {
      for (const queryKey of [WALLET_KEY, SHOP_KEY, INVENTORY_KEY]) {
        queryClient.invalidateQueries({ queryKey });
      }
      if (hasErrorCode(error, 'price_changed')) {
        queryClient.invalidateQueries({ queryKey: AVATAR_CATALOG_KEY });
      }
    },
  });
}

export function useDrawItems(): OperationMutation<'/shop/draws'> {
  const api = useApiClient();
  return useOperation(body => api.post('/shop/draws', { body }));
}

export function useRecycleItems(): OperationMutation<'/shop/recycles'> {
  const api = useApiClient();
  return useOperation(body => api.post('/shop/recycles', { body }));
}

export function useExchangeTokens(): OperationMutation<'/shop/exchanges'> {
  const api = useApiClient();
  return useOperation(body => api.post('/shop/exchanges', { body }));
}

/**
 * Whether an operation is running, or the dialog that sent it is still mounted
 * and can retry it. A settled mutation leaves the cache `gcTime` after that unmount.
 */
export function useHasActiveOperation(): boolean {
  return (
    useMutationState({ filters: { mutationKey: OPERATION_KEY } }).length > 0
  );
}

/** Asks the server about operations whose response never arrived. It never sends one again. */
export function useResolveOperations(
  onResult: (result: OperationResult) => void,
): UseMutationResult<OperationResult[], Error, void> {
  const api = useApiClient();
  const requests = useIdempotentRequests();
  const storeResult = useStoreResult();

  async function findResult(key: string): Promise<OperationResult | undefined> {
    try {
      return await api.get('/shop/operations/{idempotency_key}', {
        path: { idempotency_key: key },
      });
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) {
        return undefined;
      }
      throw error;
    }
  }

  return useMutation({
    // Calls with one scope run in series, so a result is reported once.
    scope: { id: 'resolveOperations' },
    mutationFn: () => requests.resolveKeys(findResult),
    onSuccess(results) {
      results.forEach(storeResult);
      results.forEach(onResult);
    },
  });
}
