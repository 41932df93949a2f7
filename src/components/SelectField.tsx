import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../theme';
import AppText from './AppText';
import FieldError from './FieldError';
import Touchable from './Touchable';

type Props = {
  label: string;
  value: string | null | undefined;
  placeholder: string;
  onPress: () => void;
  icon?: LucideIcon;
  error?: string | null;
};

/** A form field whose value is chosen in a sheet or a system picker. */
export default function SelectField({
  label,
  value,
  placeholder,
  onPress,
  icon: Icon = ChevronDown,
  error,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const text = value || placeholder;
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <Touchable
        aria-label={`${label}, ${text}`}
        feedback="fade"
        onPress={() => onPress()}
        style={[styles.box, Boolean(error) && styles.invalidBox]}
      >
        <AppText
          variant="button"
          font="regular"
          color={value ? 'text' : 'textSecondary'}
          style={styles.value}
        >
          {text}
        </AppText>
        <Icon size={18} color={colors.textSecondary} />
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  invalidBox: { borderColor: colors.error },
  value: { flex: 1 },
}));
