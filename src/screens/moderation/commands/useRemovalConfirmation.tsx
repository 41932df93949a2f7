import UserX from 'lucide-react-native/icons/user-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmationDialog from '../../../components/ConfirmationDialog';
import { useModalResult } from './useModalResult';

type RemovalConfirmation = {
  /** Runs `onConfirmed` once the moderator has confirmed and the dialog is hidden. */
  confirmRemoval: (onConfirmed: () => void) => void;
  dialog: ReactElement;
};

export function useRemovalConfirmation(
  memberName: string,
  message: string,
): RemovalConfirmation {
  const { t } = useTranslation();
  const [request, setRequest] = useState<{ onConfirmed: () => void }>();
  const modal = useModalResult<void>(() => request?.onConfirmed());
  return {
    confirmRemoval(onConfirmed) {
      setRequest({ onConfirmed });
      modal.openModal();
    },
    dialog: (
      <ConfirmationDialog
        {...modal.modalProps}
        icon={UserX}
        title={t('moderation.removal.title', { name: memberName })}
        message={message}
        confirmLabel={t('moderation.removal.confirm')}
        onConfirm={modal.submitResult}
        onCancel={modal.closeModal}
      />
    ),
  };
}
