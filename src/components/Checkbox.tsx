import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createThemedStyles, MIN_TOUCH_TARGET, useTheme } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

type Props = {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  hasError?: boolean;
  style?: StyleProp<ViewStyle>;
};

export default function Checkbox({
  label,
  isChecked,
  onChange,
  hasError = false,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      feedback="fade"
      onPress={() => onChange(!isChecked)}
      style={[styles.row, style]}
    >
      <View
        style={[
          styles.box,
          hasError && styles.invalidBox,
          isChecked && styles.checkedBox,
        ]}
      >
        {isChecked && (
          <Check size={16} strokeWidth={3} color={colors.onPrimary} />
        )}
      </View>
      <AppText style={styles.label}>{label}</AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_TARGET,
  },
  box: {
    width: 22,
    height: 22,
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
    alignItems: 'center',
    justifyContent: 'center',
  },
  invalidBox: { borderColor: colors.error, backgroundColor: colors.tint },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
