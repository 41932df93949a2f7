import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { createThemedStyles, MIN_TOUCH_TARGET } from '../../theme';
import AppText from '../AppText';
import Touchable from '../Touchable';
import CurrencyIcon, { type Currency } from './CurrencyIcon';
import { useBalance } from './useBalance';

type Props = {
  currency: Currency;
  destinationLabel: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

export default function BalancePill({
  currency,
  destinationLabel,
  onPress,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const { text, accessibilityLabel } = useBalance(currency);
  return (
    <Touchable
      aria-label={`${accessibilityLabel}, ${destinationLabel}`}
      onPress={() => onPress()}
      style={[styles.pill, styles[currency], style]}
    >
      <CurrencyIcon currency={currency} size={20} />
      <AppText
        variant="label"
        color={currency === 'points' ? 'text' : 'success'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {text}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: MIN_TOUCH_TARGET,
    paddingLeft: spacing.md,
    paddingRight: 14,
    borderRadius: radii.pill,
  },
  points: { backgroundColor: colors.fill },
  tokens: { backgroundColor: colors.successFill },
}));
