import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Image from 'lucide-react-native/icons/image';
import User from 'lucide-react-native/icons/user';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useUpdateMute } from '../../../api/conversations';
import ActionMenuSheet, {
  type MenuAction,
} from '../../../components/ActionMenuSheet';
import IconButton from '../../../components/IconButton';
import FacePhotoPickerSheet from '../../../components/photos/FacePhotoPickerSheet';
import { useRelationshipActions } from '../../../components/relationship/useRelationshipActions';
import { useSafetyActions } from '../../../components/relationship/useSafetyActions';
import { useToast } from '../../../components/ToastProvider';
import type { Conversation } from '../../../services/conversationUpdates';

type Props = {
  conversation: Conversation;
  onShareFacePhoto: (photoId: string) => void;
};

/** The header's menu button, with the sheets and dialogs that it opens. */
export default function ChatMenu({
  conversation,
  onShareFacePhoto,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast, showErrorToast } = useToast();
  const { id, partner, stage, is_muted } = conversation;
  const member = { memberId: partner.id, nickname: partner.nickname };
  const relationship = useRelationshipActions(member);
  const safetyActions = useSafetyActions(member);
  const updateMute = useUpdateMute(id);
  const [openSheet, setOpenSheet] = useState<'menu' | 'facePhotos' | null>(
    null,
  );

  function openMenu(): void {
    Keyboard.dismiss();
    setOpenSheet('menu');
  }

  function toggleMute(): void {
    updateMute.mutate(!is_muted, {
      onSuccess: () =>
        showToast(
          t(is_muted ? 'chat.menu.unmutedToast' : 'chat.menu.mutedToast'),
        ),
      onError: error => showErrorToast(error),
    });
  }

  const actions: MenuAction[] = [
    {
      label: t('chat.menu.viewProfile'),
      icon: User,
      onPress: () =>
        navigation.navigate('MemberProfile', { memberId: partner.id }),
    },
    {
      label: t('chat.menu.shareFacePhoto'),
      description:
        stage === 'friend' ? t('chat.menu.shareFacePhotoLocked') : undefined,
      icon: Image,
      isDisabled: stage === 'friend',
      onPress: () => setOpenSheet('facePhotos'),
    },
    {
      label: t(is_muted ? 'chat.menu.unmute' : 'chat.menu.mute'),
      icon: is_muted ? Bell : BellOff,
      onPress: toggleMute,
    },
    ...relationship.actions,
    ...safetyActions,
  ];

  return (
    <>
      <IconButton
        icon={Ellipsis}
        accessibilityLabel={t('common.more')}
        onPress={openMenu}
      />
      <ActionMenuSheet
        isVisible={openSheet === 'menu'}
        onClose={() => setOpenSheet(null)}
        title={partner.nickname}
        actions={actions}
      />
      <FacePhotoPickerSheet
        isVisible={openSheet === 'facePhotos'}
        onClose={() => setOpenSheet(null)}
        onSelect={onShareFacePhoto}
      />
      {relationship.confirmation}
    </>
  );
}
