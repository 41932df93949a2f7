import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NotificationData } from '../device/adapters';
import { navigationRef } from './navigationRef';
import type { TabParamList } from './types';

function openTab(tab: NavigatorScreenParams<TabParamList>): void {
  navigationRef.navigate('Tabs', tab, { pop: true });
}

/** Returns the function that opens the screen a notification is about, if it has one. */
export function findNotificationAction(
  kind: string | undefined,
  targetId: string | null | undefined,
): (() => void) | undefined {
  switch (kind) {
    case 'friend_request':
      return () =>
        openTab({
          screen: 'FriendRequests',
          params: { direction: 'incoming' },
        });
    case 'message':
    case 'request_approved':
    case 'stage_proposed':
    case 'stage_accepted':
      return targetId
        ? () => navigationRef.navigate('ChatRoom', { conversationId: targetId })
        : undefined;
    case 'verification_approved':
      return () => openTab({ screen: 'Conversations' });
    case 'verification_rejected':
      return () => navigationRef.navigate('AgeVerification');
    case 'photo_approved':
    case 'photo_rejected':
      return () => navigationRef.navigate('PhotoManager');
    case 'text_approved':
    case 'text_rejected':
      return () => navigationRef.navigate('ProfileEditor');
    case 'post_replied':
      return targetId
        ? () => navigationRef.navigate('PostDetail', { postId: targetId })
        : undefined;
    case 'warning':
      return () => navigationRef.navigate('Warnings');
    case 'support_answered':
      return () => navigationRef.navigate('SupportRequest', { tab: 'history' });
    default:
      return undefined;
  }
}

/** Handles the press of a system notification. One without a screen of its own opens the list. */
export function openNotification({ kind, target_id }: NotificationData): void {
  const openTarget = findNotificationAction(kind, target_id);
  if (openTarget) {
    openTarget();
  } else {
    navigationRef.navigate('NotificationCenter');
  }
}
