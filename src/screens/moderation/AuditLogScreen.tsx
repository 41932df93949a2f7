import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuditLog } from '../../api/moderation';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import Touchable from '../../components/Touchable';
import ConsoleList from './ConsoleList';
import type { ConsoleScreenProps } from './consoleStack';
import AuditEntryRow from './members/AuditEntryRow';

export default function AuditLogScreen({
  navigation,
}: ConsoleScreenProps<'AuditLog'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('moderation.auditLog.title')} />}>
      <ConsoleList
        query={useAuditLog()}
        emptyState={
          <EmptyState
            icon={ScrollText}
            title={t('moderation.auditLog.emptyTitle')}
            message={t('moderation.auditLog.emptyMessage')}
          />
        }
        renderItem={entry => (
          <Touchable
            feedback="fade"
            onPress={() =>
              navigation.navigate('MemberCase', { memberId: entry.member_id })
            }
          >
            <AuditEntryRow entry={entry} showsMember />
          </Touchable>
        )}
      />
    </Screen>
  );
}
