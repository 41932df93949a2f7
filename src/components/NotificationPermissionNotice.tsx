import { useQuery } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAdapters } from '../context/AdaptersContext';
import { spacing } from '../theme';
import Notice from './Notice';
import TextLink from './TextLink';

type Props = {
  /** Also links to the system settings after the permission was denied. */
  explainsDenial?: boolean;
};

/** Asks for the notification permission. Renders nothing once it is granted. */
export default function NotificationPermissionNotice({
  explainsDenial = false,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { localNotifications, systemSettings } = useAdapters();
  // As a stale query, it is read again on returning from the system settings.
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => localNotifications.getPermission(),
    staleTime: 0,
  });

  async function requestPermission(): Promise<void> {
    await localNotifications.requestPermission();
    await refetch();
  }

  if (permission === 'undetermined') {
    return (
      <Notice
        icon={Bell}
        title={t('notifications.permissionTitle')}
        message={t('notifications.permissionMessage')}
        style={styles.notice}
      >
        <TextLink
          label={t('notifications.allow')}
          onPress={requestPermission}
        />
      </Notice>
    );
  }
  if (permission === 'denied' && explainsDenial) {
    return (
      <Notice
        icon={BellOff}
        title={t('notifications.deniedTitle')}
        message={t('notifications.deniedMessage')}
        style={styles.notice}
      >
        <TextLink
          label={t('common.openSettings')}
          onPress={() => systemSettings.openAppSettings()}
        />
      </Notice>
    );
  }
  return null;
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginVertical: spacing.md },
});
