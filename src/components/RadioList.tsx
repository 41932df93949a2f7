import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

export type RadioOption<Value> = {
  value: Value;
  label: string;
  description?: string;
};

type Props<Value> = {
  options: readonly RadioOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  accessibilityLabel: string;
};

export default function RadioList<Value extends string | number>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.list}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            feedback="fade"
            onPress={() => onChange(option.value)}
            style={[styles.row, isSelected && styles.selectedRow]}
          >
            <View style={[styles.radio, isSelected && styles.selectedRadio]} />
            <View style={styles.texts}>
              <AppText font="medium">{option.label}</AppText>
              {option.description !== undefined && (
                <AppText variant="secondary" color="textSecondary">
                  {option.description}
                </AppText>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  list: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  selectedRow: {
    borderColor: colors.primaryText,
    backgroundColor: colors.tint,
  },
  radio: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  selectedRadio: { borderWidth: 7, borderColor: colors.primaryText },
  texts: { flex: 1 },
}));
