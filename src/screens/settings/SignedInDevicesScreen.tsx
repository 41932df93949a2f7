import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  type DeviceSession,
  useDeviceSessions,
  useEndSessions,
} from '../../api/credentials';
import Button from '../../components/Button';
import ConfirmationDialog from '../../components/ConfirmationDialog';
import IconButton from '../../components/IconButton';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import ListSkeleton from '../../components/ListSkeleton';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import StatusBadge from '../../components/StatusBadge';
import { translateError } from '../../i18n/translateError';
import { spacing } from '../../theme';
import { formatFullDate, formatDateTime } from '../../utils/format';

export default function SignedInDevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useDeviceSessions();
  const signOut = useEndSessions();
  const [isConfirming, setIsConfirming] = useState(false);
  // `undefined` selects every other session.
  const [selectedSession, setSelectedSession] = useState<DeviceSession>();

  function getName(session: DeviceSession): string {
    return session.device_name ?? t('settings.devices.unknown');
  }

  function confirmSignOut(session?: DeviceSession): void {
    signOut.reset();
    setSelectedSession(session);
    setIsConfirming(true);
  }

  function renderSession(session: DeviceSession): ReactElement {
    const name = getName(session);
    return (
      <ListRow
        key={session.id}
        icon={Smartphone}
        label={name}
        description={
          session.is_current
            ? t('settings.devices.signedIn', {
                date: formatFullDate(session.created_at),
              })
            : t('settings.devices.lastUsed', {
                date: formatDateTime(session.last_used_at),
              })
        }
        status={
          session.is_current && (
            <StatusBadge tone="success" label={t('settings.devices.current')} />
          )
        }
        trailing={
          !session.is_current && (
            <IconButton
              icon={LogOut}
              accessibilityLabel={t('settings.devices.signOutDevice', { name })}
              onPress={() => confirmSignOut(session)}
            />
          )
        }
      />
    );
  }

  return (
    <Screen
      isScrollable
      background="canvas"
      header={<ScreenHeader title={t('settings.devices.title')} />}
      contentStyle={styles.content}
    >
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {sessions => (
          <>
            <ListGroup
              footnote={t(
                sessions.length > 1
                  ? 'settings.devices.hint'
                  : 'settings.devices.noOthers',
              )}
            >
              {sessions.map(renderSession)}
            </ListGroup>
            {sessions.length > 1 && (
              <Button
                variant="outlined"
                label={t('settings.devices.signOutOthers')}
                onPress={() => confirmSignOut()}
              />
            )}
          </>
        )}
      </QueryContent>
      <ConfirmationDialog
        isVisible={isConfirming}
        icon={LogOut}
        title={
          selectedSession
            ? t('settings.devices.confirmOne', {
                name: getName(selectedSession),
              })
            : t('settings.devices.confirmOthers')
        }
        message={t('settings.devices.confirmMessage')}
        confirmLabel={t('common.signOut')}
        isPending={signOut.isPending}
        error={signOut.error && translateError(signOut.error)}
        onConfirm={() =>
          signOut.mutate(selectedSession?.id, {
            onSuccess: () => setIsConfirming(false),
          })
        }
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.sm },
});
