import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import CurrencyIcon, {
  type Currency,
} from '../../components/wallet/CurrencyIcon';
import { type ColorName, spacing } from '../../theme';
import { formatNumber } from '../../utils/format';

type Props = {
  currency: Currency;
  value: number;
  hasSign?: boolean;
  color?: ColorName;
};

export default function Amount({
  currency,
  value,
  hasSign = false,
  color = currency === 'points' ? 'text' : 'success',
}: Props): ReactElement {
  const { t } = useTranslation();
  const sign = value < 0 ? '−' : '+';
  const amount = (hasSign ? sign : '') + formatNumber(Math.abs(value));
  return (
    <View
      accessible
      aria-label={t(`shop.amounts.${currency}`, {
        count: Math.abs(value),
        amount,
      })}
      style={styles.row}
    >
      <CurrencyIcon currency={currency} size={15} />
      <AppText variant="chip" font="semibold" color={color}>
        {amount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
