import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type MemberCase, useSetWatched } from '../../../api/moderation';
import Card from '../../../components/Card';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import SectionHeader from '../../../components/SectionHeader';
import SwitchRow from '../../../components/SwitchRow';
import { useToast } from '../../../components/ToastProvider';
import { spacing } from '../../../theme';
import { formatFullDate } from '../../../utils/format';
import AccountActions from '../commands/AccountActions';
import CardDivider from '../items/CardDivider';
import { getReportTitle } from '../items/describeItem';
import TextPanel from '../items/TextPanel';
import CaseNoteAction from './CaseNoteAction';
import MemberFlags from './MemberFlags';
import MemberHeading from './MemberHeading';
import RestrictionNotice from './RestrictionNotice';
import WaitingItems from './WaitingItems';

type Props = { member: MemberCase };

export default function CaseOverview({ member }: Props): ReactElement {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const watchChange = useSetWatched(member.id);
  return (
    <View style={styles.overview}>
      <Card style={styles.card}>
        <MemberHeading member={member} />
        <MemberFlags member={member} />
        <RestrictionNotice member={member} />
        {member.intro !== '' && (
          <TextPanel label={t('moderation.member.intro')} text={member.intro} />
        )}
        <CardDivider />
        <AccountActions member={member} />
      </Card>
      <ListGroup>
        <SwitchRow
          icon={Eye}
          label={t('moderation.watchList.toggle')}
          value={
            watchChange.isPending
              ? watchChange.variables
              : member.watch_signals.length > 0
          }
          onChange={isWatched =>
            watchChange.mutate(isWatched, {
              onError: error => showErrorToast(error),
            })
          }
        />
      </ListGroup>
      <WaitingItems memberId={member.id} />
      {member.resolved_reports.length > 0 && (
        <ListGroup title={t('moderation.member.resolvedReports')}>
          {member.resolved_reports.map(report => (
            <ListRow
              key={report.id}
              label={getReportTitle(report)}
              description={formatFullDate(report.created_at)}
              value={t(`moderation.outcomes.${report.status}`)}
            />
          ))}
        </ListGroup>
      )}
      <SectionHeader
        title={t('moderation.member.history')}
        trailing={<CaseNoteAction memberId={member.id} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.lg, paddingBottom: spacing.sm },
  card: { gap: spacing.md },
});
