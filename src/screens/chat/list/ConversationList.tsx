import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { differenceInDays } from 'date-fns/differenceInDays';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PagedQuery } from '../../../api/usePagedQuery';
import EmptyState from '../../../components/EmptyState';
import NotificationPermissionNotice from '../../../components/NotificationPermissionNotice';
import { usePagedListProps } from '../../../hooks/usePagedListProps';
import type { Conversation } from '../../../services/conversationUpdates';
import { normalizeSearchText } from '../../../utils/text';
import ConversationRow from './ConversationRow';
import NewFriendBanner from './NewFriendBanner';

const NEW_FRIEND_DAY_COUNT = 14;

type Props = {
  conversations: Conversation[];
  query: PagedQuery<Conversation[]>;
  /** `null` when the member is not searching. */
  searchText: string | null;
};

/** Without a message, the last activity is the approval of the request. */
function isNewFriendship({
  last_message,
  last_activity_at,
}: Conversation): boolean {
  return (
    last_message === null &&
    differenceInDays(new Date(), last_activity_at) < NEW_FRIEND_DAY_COUNT
  );
}

export default function ConversationList({
  conversations,
  query,
  searchText,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listProps = usePagedListProps(query);
  const listRef = useRef<FlashListRef<Conversation>>(null);
  useScrollToTop(listRef);
  const isSearching = searchText !== null;
  const { fetchNextPage } = query;
  const expectsMorePages = query.hasNextPage && !query.isError;
  const canLoadNextPage = expectsMorePages && !query.isFetching;

  // The search runs on the device, so that it works offline; it needs every page.
  useEffect(() => {
    if (isSearching && canLoadNextPage) {
      fetchNextPage();
    }
  }, [isSearching, canLoadNextPage, fetchNextPage, conversations]);

  const searchTerm = normalizeSearchText(searchText ?? '');
  const matches = conversations.filter(({ partner }) =>
    normalizeSearchText(partner.nickname).includes(searchTerm),
  );
  const newFriendship = isSearching
    ? undefined
    : conversations.find(isNewFriendship);

  const emptyState = isSearching ? (
    <EmptyState
      icon={Search}
      motion="thinking"
      title={t('chat.list.noMatchTitle')}
      message={t('chat.list.noMatchMessage')}
    />
  ) : (
    <EmptyState
      icon={MessageCircle}
      motion="wave"
      title={t('chat.list.emptyTitle')}
      titleAccent={t('chat.list.emptyAccent')}
      message={t('chat.list.emptyMessage')}
      action={{
        label: t('chat.list.findPeople'),
        icon: Search,
        onPress: () => navigation.navigate('Tabs', { screen: 'MemberSearch' }),
      }}
    />
  );

  return (
    <FlashList
      // Each search starts at the top.
      key={JSON.stringify(searchText)}
      ref={listRef}
      {...listProps}
      data={matches}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ConversationRow conversation={item} />}
      // A conversation that moves to the top must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        newFriendship && <NewFriendBanner conversation={newFriendship} />
      }
      ListEmptyComponent={expectsMorePages ? null : emptyState}
      contentContainerStyle={styles.content}
      ListFooterComponent={
        <>
          {listProps.ListFooterComponent}
          {!isSearching && conversations.length > 0 && (
            <NotificationPermissionNotice />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
