import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWallet } from '../../../api/wallet';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import CoinIcon from '../../../components/CoinIcon';
import QueryContent from '../../../components/QueryContent';
import Skeleton from '../../../components/Skeleton';
import { createThemedStyles } from '../../../theme';
import { formatNumber } from '../../../utils/format';
import Amount from '../Amount';

const PARTS = [
  { labelKey: 'shop.history.free', field: 'free_points', currency: 'points' },
  { labelKey: 'shop.history.paid', field: 'paid_points', currency: 'points' },
  {
    labelKey: 'shop.currencies.tokens',
    field: 'recycle_tokens',
    currency: 'tokens',
  },
] as const;

export default function BalanceCard(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <QueryContent query={useWallet()} skeleton={<Skeleton height={140} />}>
        {wallet => (
          <>
            <View style={styles.total}>
              <CoinIcon size={32} />
              <AppText variant="display">{formatNumber(wallet.points)}</AppText>
              <AppText color="textSecondary">{t('shop.packs.unit')}</AppText>
            </View>
            <View style={styles.parts}>
              {PARTS.map(({ labelKey, field, currency }) => (
                <View key={field} style={styles.part}>
                  <AppText variant="caption" color="textSecondary">
                    {t(labelKey)}
                  </AppText>
                  <Amount currency={currency} value={wallet[field]} />
                </View>
              ))}
            </View>
            <AppText variant="caption" color="textSecondary">
              {t('shop.history.order')}
            </AppText>
          </>
        )}
      </QueryContent>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: { gap: spacing.md },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  parts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  part: {
    flexGrow: 1,
    minWidth: '28%',
    gap: 2,
    padding: 10,
    borderRadius: radii.input,
    backgroundColor: colors.fill,
  },
}));
