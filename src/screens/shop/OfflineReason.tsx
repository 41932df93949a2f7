import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { useIsOnline } from '../../hooks/useIsOnline';

/** Explains the disabled controls while offline. */
export default function OfflineReason(): ReactElement | null {
  const { t } = useTranslation();
  return useIsOnline() ? null : (
    <Notice icon={WifiOff} message={t('shop.offline')} />
  );
}
