import { useQueryClient } from '@tanstack/react-query';
import {
  NOTIFICATIONS_KEY,
  UNREAD_NOTIFICATION_COUNT_KEY,
} from '../api/notifications';
import { SUPPORT_REQUESTS_KEY } from '../api/support';
import { useSocketEvent } from './useSocketEvent';

/** Keeps the notification list and its badge current. */
export function useNotificationSync(): void {
  const queryClient = useQueryClient();

  function refetchNotifications(): void {
    queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY });
  }

  useSocketEvent('connect', refetchNotifications);
  useSocketEvent('notification.new', refetchNotifications);
  // A support answer arrives as a notification. Only a mounted list refetches.
  useSocketEvent('notification.new', () =>
    queryClient.invalidateQueries({ queryKey: SUPPORT_REQUESTS_KEY }),
  );
  useSocketEvent('relationship.updated', refetchNotifications);
  useSocketEvent('notification.read', () =>
    queryClient.invalidateQueries({ queryKey: UNREAD_NOTIFICATION_COUNT_KEY }),
  );
}
