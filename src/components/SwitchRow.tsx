import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../theme';
import ListRow from './ListRow';

type Props = {
  label: string;
  description?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

export default function SwitchRow({
  value,
  onChange,
  ...rowProps
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.label}
          value={value}
          onValueChange={onChange}
          disabled={rowProps.isDisabled}
          thumbColor={colors.onPrimary}
          trackColor={{ false: colors.controlBorder, true: colors.primary }}
          ios_backgroundColor={colors.controlBorder}
        />
      }
    />
  );
}
