import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useUnfinishedPurchases } from '../api/purchases';
import { useHasActiveOperation, useResolveOperations } from '../api/shop';
import { useToast } from '../components/ToastProvider';
import { i18n } from '../i18n';
import { navigationRef } from '../navigation/navigationRef';
import { formatNumber } from '../utils/format';
import { useIsOnline } from './useIsOnline';

/** Reports the purchases, draws, recycles and exchanges that were interrupted. */
export function useShopRecovery(): void {
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const purchaseOutcomes = useUnfinishedPurchases().data;
  const hasActiveOperation = useHasActiveOperation();
  const { mutate: resolveOperations } = useResolveOperations(
    ({ kind, items }) =>
      kind === 'draw'
        ? navigationRef.dispatch(StackActions.push('DrawReveal', { items }))
        : showToast(i18n.t(`shop.recovered.${kind}`)),
  );

  // Runs at the start, on reconnecting and after an operation's dialog has closed.
  // A key left unresolved would answer a later, equal request with the old result.
  useEffect(() => {
    if (isOnline && !hasActiveOperation) {
      resolveOperations();
    }
  }, [isOnline, hasActiveOperation, resolveOperations]);

  useEffect(() => {
    const points = (purchaseOutcomes ?? []).reduce(
      (sum, outcome) =>
        sum + (outcome.status === 'granted' ? outcome.points : 0),
      0,
    );
    if (points > 0) {
      showToast(i18n.t('shop.packs.granted', { points: formatNumber(points) }));
    }
  }, [purchaseOutcomes, showToast]);
}
