import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import {
  type ColorName,
  createThemedStyles,
  MIN_TOUCH_TARGET,
  useTheme,
} from '../theme';
import Touchable from './Touchable';

const ICON_COLORS = {
  neutral: 'text',
  surface: 'text',
  primary: 'onPrimary',
  tinted: 'primaryText',
  plain: 'textSecondary',
} satisfies Record<string, ColorName>;

type Props = {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  isDisabled?: boolean;
  /** An overlay, such as an unread indicator. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export default function IconButton({
  icon: Icon,
  accessibilityLabel,
  onPress,
  variant = 'neutral',
  isDisabled = false,
  children,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.base,
        styles[variant],
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon size={20} color={colors[ICON_COLORS[variant]]} />
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  base: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  neutral: { backgroundColor: colors.fill },
  surface: { backgroundColor: colors.surface },
  primary: { backgroundColor: colors.primary },
  tinted: { backgroundColor: colors.tint },
  plain: { backgroundColor: 'transparent' },
  disabled: { opacity: 0.4 },
}));
