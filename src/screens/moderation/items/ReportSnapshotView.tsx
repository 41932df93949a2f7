import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type ItemContent,
  useReportSnapshot,
} from '../../../api/moderationQueues';
import QueryContent from '../../../components/QueryContent';
import Skeleton from '../../../components/Skeleton';
import { useCaptureProtection } from '../../../hooks/useCaptureProtection';
import ProtectedImage from './ProtectedImage';
import ReportedMessages from './ReportedMessages';
import TextPanel from './TextPanel';

type Props = {
  reportId: string;
  targetKind: ItemContent<'report'>['target_kind'];
};

export default function ReportSnapshotView({
  reportId,
  targetKind,
}: Props): ReactElement {
  const { t } = useTranslation();
  const query = useReportSnapshot(reportId);
  const label = t('moderation.report.snapshot', {
    target: t(`moderation.report.targets.${targetKind}`),
  });
  useCaptureProtection();
  return (
    <QueryContent query={query} skeleton={<Skeleton height={96} />}>
      {({ nickname, text, messages, has_photo }) => (
        <>
          {targetKind === 'profile' && (
            <TextPanel
              label={label}
              text={[nickname, text].filter(Boolean).join('\n')}
            />
          )}
          {(targetKind === 'post' || targetKind === 'reply') && (
            <TextPanel label={label} text={text ?? undefined} />
          )}
          {messages.length > 0 && (
            <ReportedMessages
              messages={messages}
              targetName={nickname}
              isLastReported={targetKind === 'message'}
            />
          )}
          {has_photo && (
            <ProtectedImage
              itemId={reportId}
              height={240}
              accessibilityLabel={label}
            />
          )}
        </>
      )}
    </QueryContent>
  );
}
