import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import CoinIcon from '../../../components/CoinIcon';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { createThemedStyles } from '../../../theme';
import { formatNumber } from '../../../utils/format';

type Props = {
  points: number;
  price: string;
  coinCount: number;
  isPending: boolean;
  isDisabled: boolean;
  onBuy: () => void;
};

export default function PackCard({
  points,
  price,
  coinCount,
  isPending,
  isDisabled,
  onBuy,
}: Props): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { t } = useTranslation();
  return (
    <Card style={[styles.card, isLargeText && styles.fullWidthCard]}>
      <View style={styles.coins}>
        {Array.from({ length: coinCount }, (_, index) => (
          <View key={index} style={styles.coin}>
            <CoinIcon size={32} />
          </View>
        ))}
      </View>
      <AppText
        variant="header"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatNumber(points)}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('shop.packs.unit')}
      </AppText>
      <Button
        label={price}
        accessibilityLabel={t('shop.packs.buy', {
          points: formatNumber(points),
          price,
        })}
        variant="tinted"
        size="small"
        isPending={isPending}
        isDisabled={isDisabled}
        onPress={onBuy}
        style={styles.button}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: { flex: 1, padding: spacing.sm },
  fullWidthCard: { minWidth: '100%' },
  coins: { flexDirection: 'row', justifyContent: 'center', marginVertical: 6 },
  coin: {
    marginHorizontal: -7,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
  },
  button: { marginTop: 10, paddingHorizontal: spacing.xs },
}));
