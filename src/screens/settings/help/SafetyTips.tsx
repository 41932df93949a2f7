import Coffee from 'lucide-react-native/icons/coffee';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Hand from 'lucide-react-native/icons/hand';
import KeyRound from 'lucide-react-native/icons/key-round';
import Phone from 'lucide-react-native/icons/phone';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import { useToast } from '../../../components/ToastProvider';

const TIPS = [
  { name: 'money', icon: Wallet },
  { name: 'details', icon: EyeOff },
  { name: 'pace', icon: Hand },
  { name: 'meeting', icon: Coffee },
  { name: 'code', icon: KeyRound },
  { name: 'report', icon: Flag },
] as const;

// iOS refuses to dial a link that contains `#`, so only the short codes without one are links.
const HOTLINES = [
  { name: 'emergency', number: '110', isDialable: true },
  { name: 'consumer', number: '188', isDialable: true },
  { name: 'police', number: '#9110', isDialable: false },
  { name: 'violence', number: '#8891', isDialable: false },
] as const;

export default function SafetyTips(): ReactElement {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();

  function dialNumber(number: string): void {
    Linking.openURL(`tel:${number}`).catch(() =>
      showErrorToast('dialing_unavailable', 'settings'),
    );
  }

  return (
    <>
      <ListGroup>
        {TIPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            label={t(`settings.help.tips.${name}.title`)}
            description={t(`settings.help.tips.${name}.text`)}
          />
        ))}
      </ListGroup>
      <ListGroup title={t('settings.help.hotlinesTitle')}>
        {HOTLINES.map(({ name, number, isDialable }) => (
          <ListRow
            key={name}
            icon={Phone}
            label={t(`settings.help.hotlines.${name}`)}
            value={number}
            onPress={isDialable ? () => dialNumber(number) : undefined}
          />
        ))}
      </ListGroup>
    </>
  );
}
