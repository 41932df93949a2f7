import type { LucideIcon } from 'lucide-react-native';
import Heart from 'lucide-react-native/icons/heart';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type RelationshipAction,
  useRelationshipMutation,
} from '../../api/relationships';
import { translateError } from '../../i18n/translateError';
import ConfirmationDialog from '../ConfirmationDialog';

export const CONFIRMATION_ICONS = {
  decline: UserRoundX,
  cancel: UserRoundX,
  proposeSpecial: Sparkles,
  proposeCouple: Heart,
  withdraw: Undo2,
  leaveSpecial: Undo2,
  leaveCouple: Undo2,
  unfriend: UserRoundMinus,
} satisfies Record<string, LucideIcon>;

export type ConfirmationName = keyof typeof CONFIRMATION_ICONS;

export type ConfirmationRequest = {
  name: ConfirmationName;
  action: RelationshipAction;
  memberId: string;
  nickname: string;
};

type ActionConfirmation = {
  confirmAction: (request: ConfirmationRequest) => void;
  /** Render it outside any row that the action removes. */
  confirmation: ReactElement | null;
};

/** Asks before performing a relationship action, and shows a failure inside the dialog. */
export function useActionConfirmation(): ActionConfirmation {
  const { t } = useTranslation();
  // The request outlives `isVisible`, so that the texts stay during the exit animation.
  const [request, setRequest] = useState<ConfirmationRequest>();
  const [isVisible, setIsVisible] = useState(false);
  const mutation = useRelationshipMutation(request?.memberId ?? '');
  const closeDialog = (): void => setIsVisible(false);

  function confirmAction(newRequest: ConfirmationRequest): void {
    mutation.reset();
    setRequest(newRequest);
    setIsVisible(true);
  }

  if (!request) {
    return { confirmAction, confirmation: null };
  }
  const textKey = `relationships.confirmations.${request.name}` as const;
  const confirmation = (
    <ConfirmationDialog
      isVisible={isVisible}
      icon={CONFIRMATION_ICONS[request.name]}
      title={t(`${textKey}.title`, { nickname: request.nickname })}
      message={t(`${textKey}.message`)}
      confirmLabel={t(`${textKey}.confirm`)}
      cancelLabel={t('relationships.confirmations.goBack')}
      isPending={mutation.isPending}
      error={mutation.error && translateError(mutation.error, 'relationships')}
      onConfirm={() =>
        mutation.mutate(request.action, { onSuccess: closeDialog })
      }
      onCancel={closeDialog}
    />
  );
  return { confirmAction, confirmation };
}
