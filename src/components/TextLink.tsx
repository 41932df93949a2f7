import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, useTheme } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
};

/** A compact text action. `hitSlop` extends its 18 pt line to a 44 pt touch target. */
export default function TextLink({
  label,
  onPress,
  icon: Icon,
  trailingIcon: TrailingIcon,
  accessibilityLabel = label,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      hitSlop={13}
      onPress={() => onPress()}
      style={styles.link}
    >
      {Icon && <Icon size={15} color={colors.primaryText} />}
      <AppText
        variant="chip"
        font="semibold"
        color="primaryText"
        style={styles.label}
      >
        {label}
      </AppText>
      {TrailingIcon && <TrailingIcon size={15} color={colors.primaryText} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
