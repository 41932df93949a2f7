import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  type PointPack,
  type PurchaseOutcome,
  useBuyPack,
  useStorePacks,
} from '../../../api/purchases';
import AppText from '../../../components/AppText';
import Notice from '../../../components/Notice';
import QueryContent from '../../../components/QueryContent';
import Skeleton from '../../../components/Skeleton';
import { useToast } from '../../../components/ToastProvider';
import { useAdapters } from '../../../context/AdaptersContext';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { radii, spacing } from '../../../theme';
import { formatNumber } from '../../../utils/format';
import ShopHeading from '../ShopHeading';
import PackCard from './PackCard';
import UnfinishedPurchaseNotice from './UnfinishedPurchaseNotice';

/** The packs that both the server and the store list, at the store's prices. */
export default function PointPacks({
  packs,
}: {
  packs: PointPack[];
}): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const { showToast, showErrorToast } = useToast();
  const isOnline = useIsOnline();
  const storePacksQuery = useStorePacks();
  const purchase = useBuyPack();
  // `isPending` changes only with the next render, after a double tap's second press.
  const isBuying = useRef(false);
  const offers = packs.flatMap(pack => {
    const price = storePacksQuery.data?.find(({ id }) => id === pack.id)?.price;
    return price === undefined ? [] : [{ pack, price }];
  });

  // `UnfinishedPurchaseNotice` shows a pending or undelivered purchase.
  function reportOutcome(outcome: PurchaseOutcome): void {
    switch (outcome.status) {
      case 'granted':
        haptics.triggerHaptic('notificationSuccess');
        return showToast(
          t('shop.packs.granted', { points: formatNumber(outcome.points) }),
        );
      case 'canceled':
        return showToast(t('shop.packs.canceled'));
      case 'failed':
        haptics.triggerHaptic('notificationError');
        return showErrorToast('purchase_failed', 'shop');
    }
  }

  function buyPack(pack: PointPack): void {
    if (isBuying.current) {
      return;
    }
    isBuying.current = true;
    purchase.mutate(pack, {
      onSettled: () => {
        isBuying.current = false;
      },
      onSuccess: reportOutcome,
      onError: error => showErrorToast(error, 'shop'),
    });
  }

  return (
    <>
      <ShopHeading
        title={t('shop.packs.title')}
        trailing={
          offers.length > 0 && (
            <AppText variant="caption" color="textSecondary">
              {t('shop.packs.taxIncluded')}
            </AppText>
          )
        }
      />
      <UnfinishedPurchaseNotice />
      <QueryContent
        query={storePacksQuery}
        skeleton={<Skeleton height={160} radius={radii.card} />}
      >
        {() =>
          offers.length === 0 ? (
            <Notice message={t('shop.packs.unavailable')} />
          ) : (
            <View style={styles.row}>
              {offers.map(({ pack, price }, index) => (
                <PackCard
                  key={pack.id}
                  points={pack.points}
                  price={price}
                  coinCount={index + 1}
                  isPending={
                    purchase.isPending && purchase.variables.id === pack.id
                  }
                  isDisabled={!isOnline || purchase.isPending}
                  onBuy={() => buyPack(pack)}
                />
              ))}
            </View>
          )
        }
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
