import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAdapters } from '../context/AdaptersContext';
import { useApiClient } from '../context/ServicesContext';
import type { StorePack, StorePurchase } from '../device/adapters';
import { useCurrentUser } from './account';
import type { Schemas } from './types';
import { SPENDING_KEY, useStoreWallet } from './wallet';

export type PointPack = Schemas['PointPack'];
export type Spending = Schemas['Spending'];

export type PurchaseOutcome =
  | { status: 'granted'; points: number }
  | { status: 'canceled' | 'pending' | 'failed' }
  /** Not started: it exceeds the monthly limit, or an unfinished purchase might make it do so. */
  | { status: 'over_limit' | 'earlier_purchase_unfinished' }
  /** Paid in the store and not yet confirmed by the server. */
  | { status: 'undelivered'; error: unknown };

const UNFINISHED_PURCHASES_KEY = ['unfinishedPurchases'] as const;
const PENDING_POLL_INTERVAL_MS = 5000;

export function useStorePacks(): UseQueryResult<StorePack[]> {
  const { pointsStore } = useAdapters();
  return useQuery({
    queryKey: ['storePacks'],
    queryFn: () => pointsStore.listPacks(),
  });
}

export function useSpending(): UseQueryResult<Spending> {
  const api = useApiClient();
  return useQuery({
    queryKey: SPENDING_KEY,
    queryFn: () => api.get('/shop/spending'),
    meta: { persist: true },
  });
}

export function useSetSpendingLimit(): UseMutationResult<
  Spending,
  Error,
  number | null
> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: limitYen =>
      api.put('/shop/spending/limit', { body: { limit_yen: limitYen } }),
    onSuccess: spending => queryClient.setQueryData(SPENDING_KEY, spending),
  });
}

/** The store keeps a purchase until it is finished, which happens only after the grant. */
function useDeliverPurchase(): (
  purchase: StorePurchase,
) => Promise<PurchaseOutcome> {
  const api = useApiClient();
  const { pointsStore } = useAdapters();
  const storeWallet = useStoreWallet();
  return async purchase => {
    if (purchase.status === 'pending') {
      return { status: 'pending' };
    }
    try {
      const { status, points, wallet } = await api.post('/shop/purchases', {
        body: { receipt: purchase.receipt },
      });
      if (status !== 'granted') {
        return { status };
      }
      storeWallet(wallet);
      // The points are credited. If this fails, the store lists the purchase again and it is finished then.
      await pointsStore.finishPurchase(purchase.id).catch(() => {});
      return { status, points };
    } catch (error) {
      return { status: 'undelivered', error };
    }
  };
}

function isUnfinished({ status }: PurchaseOutcome): boolean {
  return status === 'pending' || status === 'undelivered';
}

export function useBuyPack(): UseMutationResult<
  PurchaseOutcome,
  Error,
  PointPack
> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const { pointsStore } = useAdapters();
  const memberId = useCurrentUser().id;
  const deliverPurchase = useDeliverPurchase();
  const { refetch: deliverUnfinishedPurchases } = useUnfinishedPurchases();
  return useMutation({
    async mutationFn(pack): Promise<PurchaseOutcome> {
      // The server's total includes a purchase only after its delivery.
      const { data: outcomes = [] } = await deliverUnfinishedPurchases({
        throwOnError: true,
      });
      // Fetched anew, which also shows that the server is reachable before the store charges.
      const { spent_yen, limit_yen } = await api.get('/shop/spending');
      if (limit_yen !== null && spent_yen + pack.price_yen > limit_yen) {
        return { status: 'over_limit' };
      }
      if (limit_yen !== null && outcomes.some(isUnfinished)) {
        return { status: 'earlier_purchase_unfinished' };
      }
      const result = await pointsStore.buy(pack.id, memberId);
      return 'id' in result ? deliverPurchase(result) : result;
    },
    onSettled: () =>
      queryClient.invalidateQueries({ queryKey: UNFINISHED_PURCHASES_KEY }),
  });
}

/**
 * Delivers the store's unfinished purchases, which is idempotent. As a query it
 * runs at the start, in the foreground, on reconnecting and while one is pending.
 */
export function useUnfinishedPurchases(): UseQueryResult<PurchaseOutcome[]> {
  const { pointsStore } = useAdapters();
  const memberId = useCurrentUser().id;
  const deliverPurchase = useDeliverPurchase();
  return useQuery({
    queryKey: UNFINISHED_PURCHASES_KEY,
    async queryFn() {
      const purchases = await pointsStore.listUnfinishedPurchases(memberId);
      return Promise.all(purchases.map(deliverPurchase));
    },
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.some(({ status }) => status === 'pending')
        ? PENDING_POLL_INTERVAL_MS
        : false,
  });
}
