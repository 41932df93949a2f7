import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import ExplanationSheet, {
  type Explanation,
} from '../commands/ExplanationSheet';
import { useModalResult } from '../commands/useModalResult';

type RejectionReason = Exclude<
  | Schemas['VerificationRejectionReason']
  | Schemas['PhotoRejectionReason']
  | Schemas['TextRejectionReason'],
  'expired'
>;

export type Verdict<Reason> =
  | { review: 'approved' }
  | ({ review: 'rejected' } & Explanation<Reason>);

type Props<Reason> = {
  itemId: string;
  reasons: readonly Reason[];
  canApprove?: boolean;
  onVerdict: (verdict: Verdict<Reason>) => void;
};

export default function ReviewButtons<Reason extends RejectionReason>({
  itemId,
  reasons,
  canApprove = true,
  onVerdict,
}: Props<Reason>): ReactElement {
  const { t } = useTranslation();
  const sheet = useModalResult<Explanation<Reason>>(explanation =>
    onVerdict({ review: 'rejected', ...explanation }),
  );

  function getLabel(reason: RejectionReason): string {
    return t(`moderation.rejectionReasons.${reason}`);
  }

  return (
    <>
      <ButtonRow>
        <Button
          label={t('moderation.review.approve')}
          icon={Check}
          variant="success"
          size="small"
          isDisabled={!canApprove}
          onPress={() => onVerdict({ review: 'approved' })}
        />
        <Button
          label={t('moderation.review.rejectWithReason')}
          icon={X}
          variant="outlined"
          size="small"
          onPress={sheet.openModal}
        />
      </ButtonRow>
      <ExplanationSheet
        {...sheet.modalProps}
        draftKey={itemId}
        title={t('moderation.review.rejectWithReason')}
        submitLabel={t('moderation.review.reject')}
        reasons={reasons.map(value => ({ value, label: getLabel(value) }))}
        onSubmit={sheet.submitResult}
        onClose={sheet.closeModal}
      />
    </>
  );
}
