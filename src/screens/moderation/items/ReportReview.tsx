import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccountAction } from '../../../api/moderation';
import { useReportSnapshot } from '../../../api/moderationQueues';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Checkbox from '../../../components/Checkbox';
import Notice from '../../../components/Notice';
import AccountActions from '../commands/AccountActions';
import MemberFlags from '../members/MemberFlags';
import RestrictionNotice from '../members/RestrictionNotice';
import CardDivider from './CardDivider';
import { getItemTitle } from './describeItem';
import type { ItemReviewProps } from './itemReview';
import ReportSnapshotView from './ReportSnapshotView';

export default function ReportReview({
  item,
  content,
  onDecide,
}: ItemReviewProps<'report'>): ReactElement {
  const { t } = useTranslation();
  const hasEvidence = useReportSnapshot(item.id).isSuccess;
  // Only its recipient can read a message, so there is nothing to hide.
  const canHide =
    content.target_kind !== 'message' && item.member.status !== 'deleted';
  const [hidesWithSanction, setHidesWithSanction] = useState(
    canHide && content.target_kind !== 'profile',
  );

  function takeAction(hidesContent: boolean, action?: AccountAction): void {
    onDecide({
      queue: 'reports',
      verdict: {
        status: 'actioned',
        hides_content: hidesContent,
        account_action: action,
      },
    });
  }

  return (
    <>
      <Notice
        icon={Flag}
        tone={item.is_urgent ? 'primary' : 'warning'}
        title={getItemTitle(content)}
        message={content.text || t('moderation.report.noNote')}
      />
      <ReportSnapshotView reportId={item.id} targetKind={content.target_kind} />
      <RestrictionNotice member={item.member} />
      <MemberFlags member={item.member} />
      <ButtonRow>
        <Button
          label={t('moderation.report.dismiss')}
          variant="neutral"
          size="small"
          isDisabled={!hasEvidence}
          onPress={() =>
            onDecide({ queue: 'reports', verdict: { status: 'dismissed' } })
          }
        />
        <Button
          label={t(
            canHide
              ? 'moderation.report.hide'
              : 'moderation.report.markHandled',
          )}
          icon={canHide ? EyeOff : Check}
          variant="outlined"
          size="small"
          isDisabled={!hasEvidence}
          onPress={() => takeAction(canHide)}
        />
      </ButtonRow>
      <CardDivider />
      <AccountActions
        member={item.member}
        itemId={item.id}
        onSanction={action => takeAction(hidesWithSanction, action)}
      >
        {canHide && (
          <Checkbox
            label={t('moderation.report.alsoHide')}
            isChecked={hidesWithSanction}
            onChange={setHidesWithSanction}
          />
        )}
      </AccountActions>
    </>
  );
}
