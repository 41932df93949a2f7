import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type Preferences,
  useUpdatePreferences,
} from '../../../api/preferences';
import SwitchRow from '../../../components/SwitchRow';
import { useToast } from '../../../components/ToastProvider';

export type SwitchName = Exclude<keyof Preferences, 'language'>;

type Props = { name: SwitchName; icon: LucideIcon; value: boolean };

export default function PreferenceSwitch({
  name,
  icon,
  value,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const update = useUpdatePreferences();
  return (
    <SwitchRow
      icon={icon}
      label={t(`settings.switches.${name}.label`)}
      description={t(`settings.switches.${name}.description`)}
      value={value}
      onChange={isOn =>
        update.mutate(
          { [name]: isOn },
          { onError: error => showErrorToast(error) },
        )
      }
    />
  );
}
