import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createThemedStyles } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import CurrencyIcon, { type Currency } from './CurrencyIcon';
import { useBalance } from './useBalance';

const SHOP_TABS = { points: 'draw', tokens: 'recycle' } as const;

/** Both balances, each opening its tab of the shop. */
export default function BalanceTiles(): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.tiles, !isLargeText && styles.row]}>
      <BalanceTile currency="points" />
      <BalanceTile currency="tokens" />
    </View>
  );
}

function BalanceTile({ currency }: { currency: Currency }): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { text, accessibilityLabel } = useBalance(currency);
  return (
    <Card
      accessibilityLabel={`${accessibilityLabel}, ${t('shop.title')}`}
      onPress={() => navigation.navigate('Shop', { tab: SHOP_TABS[currency] })}
      style={[styles.tile, !isLargeText && styles.halfWidthTile]}
    >
      <View style={[styles.icon, styles[currency]]}>
        <CurrencyIcon currency={currency} size={24} />
      </View>
      <View style={styles.texts}>
        <AppText variant="header" numberOfLines={1} adjustsFontSizeToFit>
          {text}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t(`shop.tiles.${currency}`)}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  tiles: { gap: spacing.md },
  row: { flexDirection: 'row' },
  halfWidthTile: { flex: 1 },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
  },
  icon: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
  points: { backgroundColor: colors.warningFill },
  tokens: { backgroundColor: colors.successFill },
  texts: { flex: 1 },
}));
