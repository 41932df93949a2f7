import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Notice from '../../components/Notice';

type Props = {
  title: string;
  reason: string;
  note: string | null;
  children?: ReactNode;
};

export default function RejectionNotice({
  title,
  reason,
  note,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice tone="primary" icon={CircleAlert} title={title} message={reason}>
      {note ? (
        <AppText variant="secondary">
          {t('profile.reviewerNote', { note })}
        </AppText>
      ) : null}
      {children}
    </Notice>
  );
}
