import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionMenuSheet, {
  type MenuAction,
} from '../../../components/ActionMenuSheet';
import PhotoViewer from '../../../components/photos/PhotoViewer';
import { useToast } from '../../../components/ToastProvider';
import { useAdapters } from '../../../context/AdaptersContext';
import { useRealtime } from '../../../context/RealtimeContext';
import type { Conversation } from '../../../services/conversationUpdates';
import { getDisplayContent } from '../../../services/messageHistory';
import type { OutboxEntry } from '../../../services/Outbox';
import type { Message } from '../../../services/socketEvents';

type MenuTarget = Message | OutboxEntry;

type MessageActions = {
  openMenu: (target: MenuTarget) => void;
  openPhoto: (message: Message) => void;
  /** The menu sheet and the photo viewer, to render once. */
  overlays: ReactElement;
};

function getBody(target: MenuTarget): string | null {
  return 'event' in target ? getDisplayContent(target.event).body : target.body;
}

/** The returned functions keep their identity, so memoized rows do not re-render. */
export function useMessageActions({
  id,
  partner,
  stage,
}: Conversation): MessageActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { clipboard, haptics } = useAdapters();
  const { outbox } = useRealtime();
  // The target outlives `isVisible`, so the rows stay while the sheet slides out.
  const [menu, setMenu] = useState<{ target?: MenuTarget; isVisible: boolean }>(
    { isVisible: false },
  );
  const [photo, setPhoto] = useState<{ message?: Message; isVisible: boolean }>(
    { isVisible: false },
  );

  const openMenu = useCallback(
    (target: MenuTarget) => {
      const hasActions =
        getBody(target) !== null ||
        ('event' in target
          ? target.status !== 'sending'
          : target.sender_id === partner.id);
      if (hasActions) {
        haptics.triggerHaptic('selection');
        setMenu({ target, isVisible: true });
      }
    },
    [haptics, partner.id],
  );
  const openPhoto = useCallback(
    (message: Message) => setPhoto({ message, isVisible: true }),
    [],
  );

  function reportContent(
    targetKind: 'message' | 'photo',
    targetRef: string,
  ): void {
    navigation.navigate('ReportForm', {
      targetKind,
      targetRef,
      memberId: partner.id,
      nickname: partner.nickname,
    });
  }

  function listActions(target: MenuTarget): MenuAction[] {
    const actions: MenuAction[] = [];
    const body = getBody(target);
    if ('event' in target && target.status === 'not_sent') {
      actions.push({
        label: t('common.retry'),
        icon: RotateCw,
        onPress: () => outbox.retryMessages(id, target.event.client_id),
      });
    }
    if (body !== null) {
      actions.push({
        label: t('chat.message.copy'),
        icon: Copy,
        onPress() {
          clipboard.copyText(body);
          showToast(t('chat.message.copied'));
        },
      });
    }
    if ('event' in target && target.status !== 'sending') {
      actions.push({
        label: t('common.delete'),
        icon: Trash,
        isDestructive: true,
        onPress: () => outbox.removeMessages([target.event.client_id]),
      });
    }
    if ('sender_id' in target && target.sender_id === partner.id) {
      actions.push({
        label: t('chat.message.report'),
        icon: Flag,
        isDestructive: true,
        onPress: () => reportContent('message', target.id),
      });
    }
    return actions;
  }

  const photoId = stage === 'friend' ? null : photo.message?.photo_id ?? null;
  const overlays = (
    <>
      <ActionMenuSheet
        isVisible={menu.isVisible}
        onClose={() => setMenu({ ...menu, isVisible: false })}
        title={t('chat.message.options')}
        actions={menu.target ? listActions(menu.target) : []}
      />
      <PhotoViewer
        photos={photoId ? [{ id: photoId, kind: 'face' }] : []}
        photoId={photo.isVisible ? photoId : null}
        onClose={() => setPhoto({ ...photo, isVisible: false })}
        onReport={
          photo.message?.sender_id === partner.id
            ? reportedId => reportContent('photo', reportedId)
            : undefined
        }
      />
    </>
  );
  return { openMenu, openPhoto, overlays };
}
