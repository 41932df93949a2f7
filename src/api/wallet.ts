import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { useApiClient } from '../context/ServicesContext';
import type { Schemas } from './types';

export type Wallet = Schemas['Wallet'];

export const WALLET_KEY = ['wallet'] as const;
export const HISTORY_KEY = [...WALLET_KEY, 'history'] as const;
export const SPENDING_KEY = [...WALLET_KEY, 'spending'] as const;
const BALANCES_KEY = [...WALLET_KEY, 'balances'] as const;

export function useWallet(): UseQueryResult<Wallet> {
  const api = useApiClient();
  return useQuery({
    queryKey: BALANCES_KEY,
    queryFn: () => api.get('/me/wallet'),
    meta: { persist: true },
  });
}

/** Returns a function that caches the wallet from a response and refetches what depends on it. */
export function useStoreWallet(): (wallet: Wallet) => void {
  const queryClient = useQueryClient();
  return useCallback(
    wallet => {
      // A fetch that started earlier would overwrite the newer balances.
      queryClient.cancelQueries({ queryKey: BALANCES_KEY });
      queryClient.setQueryData(BALANCES_KEY, wallet);
      queryClient.invalidateQueries({ queryKey: HISTORY_KEY });
      queryClient.invalidateQueries({ queryKey: SPENDING_KEY });
    },
    [queryClient],
  );
}

export function useClaimDailyBonus(): UseMutationResult<Wallet, Error, void> {
  const api = useApiClient();
  return useMutation({
    mutationFn: () => api.post('/me/wallet/daily-bonus'),
    onSuccess: useStoreWallet(),
  });
}
