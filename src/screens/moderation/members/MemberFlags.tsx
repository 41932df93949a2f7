import Eye from 'lucide-react-native/icons/eye';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CaseSummary } from '../../../api/moderation';
import StatusBadge from '../../../components/StatusBadge';

type Props = { member: CaseSummary };

export default function MemberFlags({ member }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.flags}>
      {member.status !== 'active' && (
        <StatusBadge
          tone="primary"
          label={t(`moderation.statuses.${member.status}`)}
        />
      )}
      {member.open_report_count > 0 && (
        <StatusBadge
          tone="warning"
          icon={Flag}
          label={t('moderation.member.openReports', {
            count: member.open_report_count,
          })}
        />
      )}
      {member.watch_signals.map(signal => (
        <StatusBadge
          key={signal}
          tone="warning"
          icon={Eye}
          label={t(`moderation.signals.${signal}`)}
        />
      ))}
      {member.warning_count > 0 ? (
        <StatusBadge
          tone="warning"
          label={t('moderation.member.warnings', {
            count: member.warning_count,
          })}
        />
      ) : (
        <StatusBadge label={t('moderation.member.noWarnings')} />
      )}
      <StatusBadge
        label={t(
          member.is_verified
            ? 'common.ageVerified'
            : 'moderation.member.unverified',
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  flags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
