import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useApiClient } from '../context/ServicesContext';
import { flattenPages } from './pages';
import type { Schemas } from './types';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

export type Notification = Schemas['Notification'];

export const NOTIFICATIONS_KEY = ['notifications'] as const;
export const NOTIFICATION_LIST_KEY = [...NOTIFICATIONS_KEY, 'list'];
export const UNREAD_NOTIFICATION_COUNT_KEY = [
  ...NOTIFICATIONS_KEY,
  'unreadCount',
];

export function useNotifications(): PagedQuery<Notification[]> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: NOTIFICATION_LIST_KEY,
    queryFn: ({ pageParam, signal }) =>
      api.get('/notifications', {
        query: { cursor: pageParam || undefined },
        signal,
      }),
    select: flattenPages<Notification>,
    // Each visit starts from the server's read state, not from the previous visit's.
    gcTime: 0,
    meta: { persist: true },
  });
}

export function useUnreadNotificationCount(): number {
  const api = useApiClient();
  const { data } = useQuery({
    queryKey: UNREAD_NOTIFICATION_COUNT_KEY,
    queryFn: () => api.get('/notifications/unread-count'),
    meta: { persist: true },
  });
  return data?.unread_count ?? 0;
}

/** Marks the notification whose id is passed to `mutate`, and all older ones, as read. */
export function useMarkNotificationsRead(): UseMutationResult<
  undefined,
  Error,
  string
> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: throughId =>
      api.post('/notifications/read', { body: { through_id: throughId } }),
    onSuccess: () =>
      queryClient.invalidateQueries({
        queryKey: UNREAD_NOTIFICATION_COUNT_KEY,
      }),
  });
}
