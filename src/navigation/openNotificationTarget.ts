import { navigationRef } from './navigationRef';

/**
 * Opens the screen that a notification is about. `kind` can come from a push
 * payload, so an unknown one opens the notification list.
 */
export function openNotificationTarget(
  kind: string | undefined,
  targetId: string | null | undefined,
): void {
  switch (kind) {
    case 'friend_request':
      return navigationRef.navigate(
        'Tabs',
        { screen: 'FriendRequests' },
        { pop: true },
      );
    case 'message':
    case 'request_approved':
    case 'stage_proposed':
    case 'stage_accepted':
      return targetId
        ? navigationRef.navigate(
            'ChatRoom',
            { conversationId: targetId },
            { pop: true },
          )
        : navigationRef.navigate(
            'Tabs',
            { screen: 'Conversations' },
            { pop: true },
          );
    case 'verification_approved':
    case 'verification_rejected':
      return navigationRef.navigate('AgeVerification');
    case 'photo_approved':
    case 'photo_rejected':
      return navigationRef.navigate('PhotoManager');
    case 'text_approved':
    case 'text_rejected':
      return navigationRef.navigate('ProfileEditor');
    case 'post_replied':
      return targetId
        ? navigationRef.navigate('PostDetail', { postId: targetId })
        : navigationRef.navigate(
            'Tabs',
            { screen: 'Community' },
            { pop: true },
          );
    case 'support_answered':
      return navigationRef.navigate('SupportRequest');
    default:
      return navigationRef.navigate('NotificationCenter');
  }
}
