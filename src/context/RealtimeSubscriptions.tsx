import { useAccountSync } from '../hooks/useAccountSync';
import { useChatSync } from '../hooks/useChatSync';
import { useCommunitySync } from '../hooks/useCommunitySync';
import { useLocalNotifications } from '../hooks/useLocalNotifications';
import { useNotificationSync } from '../hooks/useNotificationSync';
import { usePhotoSync } from '../hooks/usePhotoSync';
import { useRelationshipSync } from '../hooks/useRelationshipSync';
import { useSafetySync } from '../hooks/useSafetySync';
import { useShopRecovery } from '../hooks/useShopRecovery';
import { useWarningPrompt } from '../hooks/useWarningPrompt';

/** Mounts the socket subscriptions that run on every screen. */
export default function RealtimeSubscriptions(): null {
  useAccountSync();
  useChatSync();
  useCommunitySync();
  useNotificationSync();
  usePhotoSync();
  useRelationshipSync();
  useSafetySync();
  useLocalNotifications();
  useShopRecovery();
  useWarningPrompt();
  return null;
}
