import type { ParseKeys } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileSearch from 'lucide-react-native/icons/file-search';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AuditEntry } from '../../../api/moderation';
import AppText from '../../../components/AppText';
import IconTile from '../../../components/IconTile';
import { spacing, type Tone } from '../../../theme';
import { formatDateTime } from '../../../utils/format';
import { getMemberName } from './getMemberName';

const MARKS: Record<AuditEntry['action'], [LucideIcon, Tone]> = {
  id_viewed: [FileSearch, 'neutral'],
  evidence_viewed: [FileSearch, 'neutral'],
  verification_approved: [Check, 'success'],
  verification_rejected: [X, 'primary'],
  birth_date_corrected: [Pencil, 'neutral'],
  photo_approved: [Check, 'success'],
  photo_rejected: [X, 'primary'],
  text_approved: [Check, 'success'],
  text_rejected: [X, 'primary'],
  report_dismissed: [Flag, 'neutral'],
  report_actioned: [Flag, 'warning'],
  content_hidden: [EyeOff, 'warning'],
  support_answered: [Send, 'neutral'],
  member_warned: [TriangleAlert, 'warning'],
  member_suspended: [CirclePause, 'primary'],
  member_removed: [UserX, 'primary'],
  member_reinstated: [UserCheck, 'success'],
  suspension_ended: [UserCheck, 'success'],
  watch_started: [Eye, 'warning'],
  watch_ended: [EyeOff, 'neutral'],
  note_added: [StickyNote, 'neutral'],
};

type Props = { entry: AuditEntry; showsMember?: boolean };

export default function AuditEntryRow({
  entry,
  showsMember = false,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [icon, tone] = MARKS[entry.action];
  const reasonGroup = entry.action.endsWith('_rejected')
    ? 'moderation.rejectionReasons'
    : 'common.violations';
  const title = [
    t(`moderation.auditLog.actions.${entry.action}`),
    showsMember &&
      getMemberName({ id: entry.member_id, nickname: entry.member_nickname }),
  ];
  const details = [
    entry.reason && t(`${reasonGroup}.${entry.reason}` as ParseKeys),
    entry.suspended_until &&
      t('moderation.auditLog.until', {
        time: formatDateTime(entry.suspended_until),
      }),
  ].filter(Boolean);

  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} size={36} isRound />
      <View style={styles.texts}>
        <AppText font="medium">{title.filter(Boolean).join(' · ')}</AppText>
        {details.length > 0 && (
          <AppText variant="secondary">{details.join(' · ')}</AppText>
        )}
        {entry.note !== null && (
          <AppText variant="secondary">{entry.note}</AppText>
        )}
        <AppText variant="caption" color="textSecondary">
          {`${formatDateTime(entry.created_at)} · ${
            entry.moderator_email ?? t('moderation.auditLog.automatic')
          }`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: 10 },
  texts: { flex: 1, gap: 2 },
});
