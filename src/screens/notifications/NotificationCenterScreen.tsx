import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Bell from 'lucide-react-native/icons/bell';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  useMarkNotificationsRead,
  useNotifications,
} from '../../api/notifications';
import EmptyState from '../../components/EmptyState';
import NotificationPermissionNotice from '../../components/NotificationPermissionNotice';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { usePagedListProps } from '../../hooks/usePagedListProps';
import NotificationRow from './NotificationRow';

export default function NotificationCenterScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useNotifications();
  const listProps = usePagedListProps(query);
  const { mutate: markRead } = useMarkNotificationsRead();
  const [markedId, setMarkedId] = useState<string>();
  const isFocused = useIsFocused();
  const newestUnreadId = query.data?.find(({ is_read }) => !is_read)?.id;

  // The list is not refetched afterwards, so the new rows stay tinted during this visit.
  // `dataUpdatedAt` repeats a failed request with the refetch that follows a reconnection.
  useEffect(() => {
    if (newestUnreadId && newestUnreadId !== markedId && isFocused) {
      markRead(newestUnreadId, {
        onSuccess: () => setMarkedId(newestUnreadId),
      });
    }
  }, [newestUnreadId, markedId, isFocused, markRead, query.dataUpdatedAt]);

  return (
    <Screen header={<ScreenHeader title={t('notifications.title')} />}>
      <QueryContent query={query}>
        {notifications => (
          <FlashList
            {...listProps}
            data={notifications}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <NotificationRow notification={item} />}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
            ListHeaderComponent={
              <NotificationPermissionNotice explainsDenial />
            }
            ListEmptyComponent={
              <EmptyState
                icon={Bell}
                motion="calm"
                title={t('notifications.emptyTitle')}
                titleAccent={t('notifications.emptyAccent')}
                message={t('notifications.emptyMessage')}
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
