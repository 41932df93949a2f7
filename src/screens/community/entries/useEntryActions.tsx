import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../../api/account';
import {
  type Entry,
  getEntryKind,
  useDeleteEntry,
} from '../../../api/community';
import ActionMenuSheet, {
  type MenuAction,
} from '../../../components/ActionMenuSheet';
import ConfirmationDialog from '../../../components/ConfirmationDialog';
import { useToast } from '../../../components/ToastProvider';
import { translateError } from '../../../i18n/translateError';

type EntryActions = {
  /** Offers deletion for the member's own entry, and report and block for another's. */
  openActions: (entry: Entry) => void;
  /** Render them outside the list, so that they outlive a deleted row. */
  overlays: ReactElement | null;
};

export function useEntryActions(
  onDeleted?: (entry: Entry) => void,
): EntryActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const userId = useCurrentUser().id;
  const deletion = useDeleteEntry();
  // The entry outlives `isVisible`, so the texts stay during the exit animation.
  const [entry, setEntry] = useState<Entry | null>(null);
  const [isVisible, setIsVisible] = useState(false);

  const openActions = useCallback((selectedEntry: Entry) => {
    setEntry(selectedEntry);
    setIsVisible(true);
  }, []);

  if (entry === null) {
    return { openActions, overlays: null };
  }

  const kind = getEntryKind(entry);
  const { id: memberId, nickname } = entry.author;

  function closeOverlay(): void {
    setIsVisible(false);
  }

  function finishDeletion(): void {
    if (deletion.isSuccess) {
      showToast(t(`community.entry.${kind}.deleted`));
      onDeleted?.(deletion.variables);
    }
    deletion.reset();
  }

  const menuActions: MenuAction[] = [
    {
      label: t(`community.entry.${kind}.report`),
      icon: Flag,
      onPress: () =>
        navigation.navigate('ReportForm', {
          targetKind: kind,
          targetRef: entry.id,
          memberId,
          nickname,
        }),
    },
    {
      label: t('safety.block.action', { nickname }),
      icon: Ban,
      isDestructive: true,
      onPress: () =>
        navigation.navigate('BlockConfirmation', { memberId, nickname }),
    },
  ];

  const overlays =
    memberId === userId ? (
      <ConfirmationDialog
        isVisible={isVisible}
        icon={Trash}
        title={t(`community.entry.${kind}.deleteTitle`)}
        message={t(`community.entry.${kind}.deleteMessage`)}
        confirmLabel={t('common.delete')}
        isPending={deletion.isPending}
        error={deletion.error && translateError(deletion.error, 'community')}
        onConfirm={() => deletion.mutate(entry, { onSuccess: closeOverlay })}
        onCancel={() => setIsVisible(deletion.isPending)}
        onHidden={finishDeletion}
      />
    ) : (
      <ActionMenuSheet
        isVisible={isVisible}
        onClose={closeOverlay}
        title={t(`community.entry.${kind}.menuTitle`, { nickname })}
        actions={menuActions}
      />
    );
  return { openActions, overlays };
}
