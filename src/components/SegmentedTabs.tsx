import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createThemedStyles, useTheme } from '../theme';
import AppText from './AppText';
import CounterBadge from './CounterBadge';
import Touchable from './Touchable';

type SegmentOption<Value> = {
  value: Value;
  label: string;
  icon?: LucideIcon;
  count?: number;
};

type Props<Value> = {
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `primary` switches a screen's content; `neutral` selects a form value. */
  variant?: 'primary' | 'neutral';
  style?: StyleProp<ViewStyle>;
};

export default function SegmentedTabs<Value extends string>({
  options,
  value,
  onChange,
  variant = 'primary',
  style,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const selectedColor = variant === 'primary' ? 'onPrimary' : 'text';
  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map(({ value: optionValue, label, icon: Icon, count = 0 }) => {
        const isSelected = optionValue === value;
        const color = isSelected ? selectedColor : 'textSecondary';
        return (
          <Touchable
            key={optionValue}
            role="tab"
            aria-selected={isSelected}
            hitSlop={3}
            onPress={() => onChange(optionValue)}
            style={[styles.segment, isSelected && styles[variant]]}
          >
            {Icon && <Icon size={16} color={colors[color]} />}
            <AppText
              variant="label"
              color={color}
              align="center"
              maxFontSizeMultiplier={1.4}
              style={styles.label}
            >
              {label}
            </AppText>
            <CounterBadge
              count={count}
              variant={isSelected ? 'inverse' : 'neutral'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(
  ({ colors, radii, scheme, shadows, spacing }) => ({
    track: {
      flexDirection: 'row',
      padding: 3,
      borderRadius: radii.pill,
      backgroundColor: colors.fill,
    },
    segment: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      minHeight: 38,
      paddingHorizontal: spacing.sm,
      borderRadius: radii.pill,
    },
    primary: { backgroundColor: colors.primary },
    neutral: {
      ...shadows.card,
      backgroundColor: scheme === 'dark' ? colors.outline : colors.surface,
    },
    label: { flexShrink: 1 },
  }),
);
