import { useNavigation } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';
import { useSocketEvent } from '../../../hooks/useSocketEvent';
import type { Conversation } from '../../../services/conversationUpdates';
import { useContentDescription } from './useContentDescription';

/** Has the screen reader speak the partner's messages while the chat is on screen, where no notification is shown. */
export function useMessageAnnouncements({ id, partner }: Conversation): void {
  const navigation = useNavigation();
  const describeContent = useContentDescription();

  useSocketEvent('message.new', message => {
    if (
      message.conversation_id === id &&
      message.sender_id === partner.id &&
      navigation.isFocused() &&
      // The socket stays connected in the background, where TalkBack would still speak.
      focusManager.isFocused()
    ) {
      AccessibilityInfo.announceForAccessibility(
        `${partner.nickname}: ${describeContent(message)}`,
      );
    }
  });
}
