import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../../api/account';
import { useCatalog } from '../../../api/catalog';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import { formatIdentifier, type SignInMethod } from '../../../utils/identifier';

function IdentifierRow({ method }: { method: SignInMethod }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const identifier = useCurrentUser()[method];
  return (
    <ListRow
      icon={method === 'phone' ? Smartphone : Mail}
      label={t(`onboarding.welcome.labels.${method}`)}
      description={identifier ? formatIdentifier(identifier) : undefined}
      value={identifier ? undefined : t('settings.credentials.add')}
      onPress={() => navigate('IdentifierChange', { method })}
    />
  );
}

export default function CredentialsGroup(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { phone } = useCurrentUser();
  const hasPhoneSignIn =
    useCatalog().data?.sign_in_methods.includes('phone') ?? true;
  return (
    <ListGroup title={t('settings.credentials.title')}>
      {(hasPhoneSignIn || phone !== null) && <IdentifierRow method="phone" />}
      <IdentifierRow method="email" />
      <ListRow
        icon={MonitorSmartphone}
        label={t('settings.devices.title')}
        onPress={() => navigate('SignedInDevices')}
      />
    </ListGroup>
  );
}
