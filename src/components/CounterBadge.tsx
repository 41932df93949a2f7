import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { type ColorName, createThemedStyles } from '../theme';
import AppText from './AppText';

const MAX_DISPLAYED_COUNT = 99;

const LABEL_COLORS = {
  primary: 'onPrimary',
  inverse: 'primary',
  neutral: 'text',
} satisfies Record<string, ColorName>;

type Props = {
  count: number;
  variant?: keyof typeof LABEL_COLORS;
  style?: StyleProp<ViewStyle>;
};

/** Renders nothing when `count` is 0. */
export default function CounterBadge({
  count,
  variant = 'primary',
  style,
}: Props): ReactElement | null {
  const styles = useStyles();
  if (count <= 0) {
    return null;
  }
  return (
    <View style={[styles.badge, styles[variant], style]}>
      <AppText
        variant="caption"
        font="semibold"
        color={LABEL_COLORS[variant]}
        maxFontSizeMultiplier={1.3}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  primary: { backgroundColor: colors.primary },
  inverse: { backgroundColor: colors.onPrimary },
  neutral: { backgroundColor: colors.outline },
}));
