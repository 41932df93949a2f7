import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RequestDirection } from '../../api/friendRequests';
import { useRelationshipMutation } from '../../api/relationships';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import { useToast } from '../ToastProvider';
import type { ConfirmationRequest } from './useActionConfirmation';

type Props = {
  memberId: string;
  nickname: string;
  direction: RequestDirection;
  size: 'regular' | 'small';
  confirmAction: (request: ConfirmationRequest) => void;
  onApproved?: () => void;
};

/** The answers to a pending request. Declining and canceling ask first, because they start a cooldown. */
export default function RequestActions({
  memberId,
  nickname,
  direction,
  size,
  confirmAction,
  onApproved,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const approval = useRelationshipMutation(memberId);
  const endingType = direction === 'incoming' ? 'decline' : 'cancel';

  // Callbacks passed to `mutate` would not run: the approval unmounts this component.
  function approveRequest(): void {
    approval
      .mutateAsync({ type: 'approve' })
      .then(onApproved, error => showErrorToast(error, 'relationships'));
  }

  return (
    <ButtonRow>
      <Button
        label={t(`relationships.requests.${endingType}`)}
        accessibilityLabel={t(`relationships.requests.${endingType}Label`, {
          nickname,
        })}
        variant="neutral"
        size={size}
        isDisabled={approval.isPending}
        onPress={() =>
          confirmAction({
            name: endingType,
            action: { type: endingType },
            memberId,
            nickname,
          })
        }
      />
      {direction === 'incoming' && (
        <Button
          label={t('relationships.requests.approve')}
          accessibilityLabel={t('relationships.requests.approveLabel', {
            nickname,
          })}
          size={size}
          isPending={approval.isPending}
          onPress={approveRequest}
        />
      )}
    </ButtonRow>
  );
}
