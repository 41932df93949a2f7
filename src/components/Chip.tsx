import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type ColorName, createThemedStyles, useTheme } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

const LABEL_COLORS = {
  outlined: 'text',
  tinted: 'primaryText',
  solid: 'onPrimary',
} satisfies Record<string, ColorName>;

export type ChipProps = {
  label: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  variant?: keyof typeof LABEL_COLORS;
  /** When defined, a pressable chip has the checkbox role. `true` adds the tint and a check. */
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Without it the chip is read-only and smaller. */
  onPress?: () => void;
  accessibilityLabel?: string;
};

export default function Chip({
  label,
  icon,
  trailingIcon: TrailingIcon,
  variant = 'outlined',
  isSelected,
  isDisabled = false,
  onPress,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const appearance = isSelected ? 'tinted' : variant;
  const labelColor = LABEL_COLORS[appearance];
  const iconColor = useTheme().colors[labelColor];
  const Icon = isSelected ? Check : icon;
  const content = (
    <>
      {Icon && <Icon size={onPress ? 16 : 14} color={iconColor} />}
      <AppText
        variant={onPress ? 'chip' : 'secondary'}
        font={appearance === 'outlined' ? 'medium' : 'semibold'}
        color={labelColor}
        style={styles.label}
      >
        {label}
      </AppText>
      {TrailingIcon && <TrailingIcon size={15} color={iconColor} />}
    </>
  );
  if (!onPress) {
    return (
      <View
        accessible
        aria-label={accessibilityLabel}
        style={[styles.chip, styles.readOnly, styles[appearance]]}
      >
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      hitSlop={4}
      onPress={() => onPress()}
      style={[
        styles.chip,
        styles[appearance],
        isSelected && styles.selected,
        isDisabled && styles.disabled,
      ]}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: 36,
    paddingHorizontal: 13,
    paddingVertical: 2,
    borderWidth: 1,
    // A pill's full radius would cut into a label that wraps.
    borderRadius: radii.sheet,
  },
  readOnly: { gap: 4, minHeight: 28, paddingHorizontal: 10 },
  outlined: { borderColor: colors.outline, backgroundColor: colors.surface },
  tinted: { borderColor: colors.tintBorder, backgroundColor: colors.tint },
  solid: { borderColor: colors.primary, backgroundColor: colors.primary },
  selected: { borderColor: colors.primaryText },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
