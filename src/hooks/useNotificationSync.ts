import { useQueryClient } from '@tanstack/react-query';
import {
  NOTIFICATIONS_KEY,
  UNREAD_NOTIFICATION_COUNT_KEY,
} from '../api/notifications';
import { useSocketEvent } from './useSocketEvent';

/** Keeps the notification list and its badge current. */
export function useNotificationSync(): void {
  const queryClient = useQueryClient();

  function refetchNotifications(): void {
    queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY });
  }

  useSocketEvent('connect', refetchNotifications);
  useSocketEvent('notification.new', refetchNotifications);
  useSocketEvent('relationship.updated', refetchNotifications);
  useSocketEvent('notification.read', () =>
    queryClient.invalidateQueries({ queryKey: UNREAD_NOTIFICATION_COUNT_KEY }),
  );
}
