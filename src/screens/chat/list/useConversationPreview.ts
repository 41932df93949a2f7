import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Image from 'lucide-react-native/icons/image';
import Laugh from 'lucide-react-native/icons/laugh';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useDraft } from '../../../hooks/useDraft';
import type { Conversation } from '../../../services/conversationUpdates';
import {
  type DisplayContent,
  getDisplayContent,
} from '../../../services/messageHistory';
import { isBlank } from '../../../utils/text';
import { useLastFailedEntry } from '../useOutboxEntries';

type Preview = {
  text: string;
  icon?: LucideIcon;
  /** A highlighted status in front of the text. */
  statusLabel?: string;
};

/** Describes what needs the member first: a failed send, unread messages, a draft, or else the last message. */
export function useConversationPreview({
  id,
  partner,
  last_message,
  unread_count,
}: Conversation): Preview {
  const { t } = useTranslation();
  const draft = useDraft(id);
  const failedEntry = useLastFailedEntry(id);

  function describeContent(
    { type, body, motion_code, is_locked }: DisplayContent,
    senderName: string,
  ): Preview {
    if (is_locked) {
      return { icon: Lock, text: t('chat.message.locked') };
    }
    if (motion_code) {
      return {
        icon: Laugh,
        text: t(`chat.list.motions.${motion_code}`, { name: senderName }),
      };
    }
    return type === 'face_share'
      ? { icon: Image, text: t('chat.list.facePhotoPreview') }
      : { text: body ?? '' };
  }

  if (failedEntry) {
    return {
      ...describeContent(
        getDisplayContent(failedEntry.event),
        t('chat.message.you'),
      ),
      icon: CircleAlert,
      statusLabel: t('chat.notSent'),
    };
  }
  if (unread_count === 0 && !isBlank(draft)) {
    return { text: draft, statusLabel: t('chat.list.draft') };
  }
  if (!last_message) {
    return { text: t('chat.list.noMessages') };
  }
  if (last_message.sender_id === partner.id) {
    return describeContent(
      last_message,
      t('chat.list.partnerName', { nickname: partner.nickname }),
    );
  }
  const preview = describeContent(last_message, t('chat.message.you'));
  return last_message.motion_code
    ? preview
    : { ...preview, text: t('chat.list.ownPreview', { text: preview.text }) };
}
