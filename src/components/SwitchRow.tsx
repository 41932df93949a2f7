import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../theme';
import ListRow from './ListRow';
import Touchable from './Touchable';

type Props = {
  label: string;
  description?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

/** The whole row is the control, because the system switch is smaller than a touch target. */
export default function SwitchRow({
  value,
  onChange,
  ...rowProps
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.label}
      aria-checked={value}
      accessibilityHint={rowProps.description}
      disabled={rowProps.isDisabled}
      feedback="fade"
      onPress={() => onChange(!value)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch
              value={value}
              thumbColor={colors.onPrimary}
              trackColor={{ false: colors.controlBorder, true: colors.primary }}
              ios_backgroundColor={colors.controlBorder}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
