import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasErrorCode } from '../../../api/ApiError';
import { type DrawCount, type Shop, useDrawItems } from '../../../api/shop';
import type { Wallet } from '../../../api/wallet';
import AppText from '../../../components/AppText';
import BottomSheet from '../../../components/BottomSheet';
import Button from '../../../components/Button';
import ConfirmationDialog from '../../../components/ConfirmationDialog';
import { useAdapters } from '../../../context/AdaptersContext';
import { translateError } from '../../../i18n/translateError';
import { createThemedStyles } from '../../../theme';
import Amount from '../Amount';

type Props = {
  count: DrawCount;
  shop: Shop;
  wallet: Wallet;
  onHidden: () => void;
};

/** Opens when mounted. It confirms the cost, or explains that the balance is short. */
export default function DrawDialog({
  count,
  shop,
  wallet,
  onHidden,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const draw = useDrawItems();
  const [isOpen, setIsOpen] = useState(true);
  // Fixed at opening: a retry must repeat the request that the member confirmed.
  const [{ poolVersion, points }] = useState({
    poolVersion: shop.pool_version,
    points: wallet.points,
  });
  const cost = count * shop.points_per_draw;
  const needsNewOdds = hasErrorCode(draw.error, 'pool_changed');
  const isBalanceShort = points < cost;

  useEffect(() => {
    if (isBalanceShort || draw.isError) {
      haptics.triggerHaptic('notificationError');
    }
  }, [isBalanceShort, draw.isError, haptics]);

  function closeUnlessPending(): void {
    setIsOpen(draw.isPending);
  }

  function finishDialog(): void {
    onHidden();
    if (draw.data) {
      navigation.navigate('DrawReveal', { items: draw.data.items });
    } else if (needsNewOdds) {
      navigation.navigate('DrawOdds');
    }
  }

  if (isBalanceShort) {
    return (
      <BottomSheet
        isVisible={isOpen}
        title={t('shop.draw.shortTitle')}
        onClose={closeUnlessPending}
        onHidden={onHidden}
        footer={<Button label={t('common.ok')} onPress={closeUnlessPending} />}
      >
        <AppText role="alert" color="textSecondary">
          {t('shop.draw.shortMessage')}
        </AppText>
        <CostSummary cost={cost} points={points} />
      </BottomSheet>
    );
  }
  return (
    <ConfirmationDialog
      isVisible={isOpen && !draw.isSuccess}
      icon={Sparkles}
      title={t('shop.draw.confirmTitle', { count })}
      message={t('shop.draw.confirmMessage')}
      confirmLabel={t(needsNewOdds ? 'shop.draw.seeOdds' : 'shop.draw.confirm')}
      isPending={draw.isPending}
      error={draw.error && translateError(draw.error, 'shop')}
      onConfirm={
        needsNewOdds
          ? closeUnlessPending
          : () => draw.mutate({ count, pool_version: poolVersion })
      }
      onCancel={closeUnlessPending}
      onHidden={finishDialog}
    >
      <CostSummary cost={cost} points={points} />
    </ConfirmationDialog>
  );
}

function CostSummary({
  cost,
  points,
}: {
  cost: number;
  points: number;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const rows = [
    { label: t('shop.balance'), value: points },
    { label: t('shop.cost'), value: cost },
    {
      label: t(points < cost ? 'shop.shortfall' : 'shop.balanceAfter'),
      value: Math.abs(points - cost),
    },
  ];
  return (
    <View style={styles.summary}>
      {rows.map(({ label, value }) => (
        <View key={label} style={styles.row}>
          <AppText variant="chip" color="textSecondary">
            {label}
          </AppText>
          <Amount currency="points" value={value} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  summary: {
    gap: 10,
    padding: 14,
    borderRadius: radii.input,
    backgroundColor: colors.fill,
  },
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
}));
