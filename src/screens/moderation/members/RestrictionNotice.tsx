import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CaseSummary } from '../../../api/moderation';
import Notice from '../../../components/Notice';
import { formatDateTime } from '../../../utils/format';

type Props = { member: CaseSummary };

/** The reason for a suspension or removal. */
export default function RestrictionNotice({
  member,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  if (member.status === 'active' || member.status_reason === null) {
    return null;
  }
  const title = member.suspended_until
    ? t('moderation.member.suspendedUntil', {
        time: formatDateTime(member.suspended_until),
      })
    : t(`moderation.statuses.${member.status}`);
  const lines = [
    t(`common.violations.${member.status_reason}`),
    member.status_note,
  ];
  return (
    <Notice
      icon={Ban}
      tone="primary"
      title={title}
      message={lines.filter(Boolean).join('\n')}
    />
  );
}
