import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type Entry, isPublished } from '../../../api/community';
import Notice from '../../../components/Notice';
import { spacing } from '../../../theme';

type Props = { entry: Entry };

/** Tells the author why other members cannot see an entry. */
export default function EntryStatus({ entry }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (isPublished(entry)) {
    return null;
  }
  const status =
    entry.hidden || entry.review === 'approved' ? 'hidden' : entry.review;
  const lines = [
    entry.reason && t(`profile.textReasons.${entry.reason}`),
    entry.note,
    t(`community.statuses.${status}.message`),
  ];
  return (
    <Notice
      icon={status === 'pending' ? Clock : EyeOff}
      tone={status === 'pending' ? 'warning' : 'primary'}
      title={t(`community.statuses.${status}.title`)}
      message={lines.filter(Boolean).join('\n')}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({ notice: { marginVertical: spacing.sm } });
