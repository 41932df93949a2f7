import { useTranslation } from 'react-i18next';
import { useMotionName } from '../../../api/avatars';
import type { DisplayContent } from '../../../services/messageHistory';

/** Returns a function that gives a message's content as text, or the reason why it is withheld. */
export function useContentDescription(): (content: DisplayContent) => string {
  const { t } = useTranslation();
  const getMotionName = useMotionName();

  return ({ body, motion_code, photo_id, is_locked }) => {
    if (is_locked) {
      return t('chat.message.locked');
    }
    if (motion_code) {
      return t('chat.message.motionLabel', {
        name: getMotionName(motion_code),
      });
    }
    return (
      body ??
      t(photo_id ? 'chat.message.facePhoto' : 'chat.message.facePhotoLocked')
    );
  };
}
