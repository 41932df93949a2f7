import { useEffect } from 'react';
import { useUnfinishedPurchases } from '../api/purchases';
import { useResolveOperations } from '../api/shop';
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
  const { mutate: resolveOperations, isIdle } = useResolveOperations(
    ({ kind, items }) =>
      kind === 'draw'
        ? navigationRef.navigate('DrawReveal', { items })
        : showToast(i18n.t(`shop.recovered.${kind}`)),
  );

  // Once per start: later, an open dialog may still need its key for a retry.
  useEffect(() => {
    if (isOnline && isIdle) {
      resolveOperations();
    }
  }, [isOnline, isIdle, resolveOperations]);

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
