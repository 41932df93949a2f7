import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuditLog, useMemberCase } from '../../api/moderation';
import AppText from '../../components/AppText';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ConsoleList from './ConsoleList';
import type { ConsoleScreenProps } from './consoleStack';
import AuditEntryRow from './members/AuditEntryRow';
import CaseOverview from './members/CaseOverview';

export default function MemberCaseScreen({
  route,
}: ConsoleScreenProps<'MemberCase'>): ReactElement {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const caseQuery = useMemberCase(memberId);
  const historyQuery = useAuditLog(memberId);
  return (
    <Screen
      background="canvas"
      header={<ScreenHeader title={t('moderation.member.title')} />}
    >
      <QueryContent query={caseQuery}>
        {member => (
          <ConsoleList
            query={historyQuery}
            header={<CaseOverview member={member} />}
            emptyState={
              <AppText color="textSecondary">
                {t('moderation.member.noHistory')}
              </AppText>
            }
            renderItem={entry => <AuditEntryRow entry={entry} />}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
