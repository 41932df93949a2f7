import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmationDialog from './ConfirmationDialog';

type Props = { hasChanges: boolean; title?: string; message?: string };

/** While `hasChanges` is set, asks before any navigation removes the current screen. */
export default function DiscardChangesDialog({
  hasChanges,
  title,
  message,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const confirmedAction = useRef<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function confirmAction(): void {
    confirmedAction.current = blockedAction;
    setBlockedAction(null);
  }

  function dispatchConfirmedAction(): void {
    if (confirmedAction.current) {
      navigation.dispatch(confirmedAction.current);
      confirmedAction.current = null;
    }
  }

  return (
    <ConfirmationDialog
      isVisible={blockedAction !== null}
      title={title ?? t('common.discardTitle')}
      message={message ?? t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={confirmAction}
      onCancel={() => setBlockedAction(null)}
      onHidden={dispatchConfirmedAction}
    />
  );
}
