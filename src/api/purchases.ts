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

/** The store opens only after the server has reserved the price within the monthly limit. */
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
      const { data: outcomes = [] } = await deliverUnfinishedPurchases({
        throwOnError: true,
      });
      // A device has one reservation for all of its purchases, so it stays while any is unfinished.
      const canReleaseReservation = !outcomes.some(isUnfinished);
      if (canReleaseReservation) {
        // An interrupted attempt may have left one.
        await api.delete('/shop/reservations');
      }
      await api.post('/shop/reservations', { body: { pack_id: pack.id } });
      const result = await pointsStore.buy(pack.id, memberId);
      if ('id' in result) {
        return deliverPurchase(result);
      }
      if (canReleaseReservation) {
        // If this fails, the next attempt releases the reservation, or it expires.
        await api.delete('/shop/reservations').catch(() => {});
      }
      return result;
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
