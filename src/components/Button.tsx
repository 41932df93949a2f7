import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  type ColorName,
  createThemedStyles,
  MIN_TOUCH_TARGET,
  useTheme,
} from '../theme';
import AppText from './AppText';
import { handleSinglePress } from './handleSinglePress';
import Touchable from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  outlined: 'primaryText',
  neutral: 'text',
  surface: 'text',
  tinted: 'primaryText',
  success: 'background',
  text: 'primaryText',
} satisfies Record<string, ColorName>;

type ButtonVariant = keyof typeof LABEL_COLORS;

type Props = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  isPill?: boolean;
  /** Shows a spinner and ignores presses. */
  isPending?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export default function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon: Icon,
  isPill = false,
  isPending = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const labelColor = LABEL_COLORS[variant];
  const iconColor = useTheme().colors[labelColor];
  const disabledStyle =
    variant === 'primary' ? styles.disabledPrimary : styles.disabled;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={event => handleSinglePress(event, onPress)}
      style={[
        styles.base,
        styles[size],
        styles[variant],
        isPill && styles.pill,
        isDisabled && disabledStyle,
        style,
      ]}
    >
      {Icon && (
        <Icon size={18} color={iconColor} style={isPending && styles.hidden} />
      )}
      <AppText
        variant={size === 'small' ? 'label' : 'button'}
        color={labelColor}
        align="center"
        style={[styles.label, isPending && styles.hidden]}
      >
        {label}
      </AppText>
      {isPending && (
        <ActivityIndicator color={iconColor} style={styles.spinner} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  regular: { minHeight: 52, paddingHorizontal: spacing.lg },
  small: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.md },
  pill: { borderRadius: radii.pill, paddingHorizontal: spacing.lg },
  primary: { backgroundColor: colors.primary },
  outlined: { borderWidth: 1.5, borderColor: colors.primaryText },
  neutral: { backgroundColor: colors.fill },
  surface: { backgroundColor: colors.surface },
  tinted: { backgroundColor: colors.tint },
  success: { backgroundColor: colors.success },
  text: { backgroundColor: 'transparent' },
  disabledPrimary: { backgroundColor: colors.disabled },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
  spinner: { position: 'absolute' },
}));
