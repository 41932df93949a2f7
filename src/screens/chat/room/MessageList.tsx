import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView } from 'react-native';
import { useCurrentUser } from '../../../api/account';
import { useLoadOlderMessages } from '../../../api/messages';
import ErrorState from '../../../components/ErrorState';
import PagedListFooter from '../../../components/PagedListFooter';
import type { Conversation } from '../../../services/conversationUpdates';
import { hasOlderMessages } from '../../../services/messageHistory';
import type { Message } from '../../../services/socketEvents';
import { createThemedStyles } from '../../../theme';
import { formatDay } from '../../../utils/format';
import { useOutboxEntries } from '../useOutboxEntries';
import ConversationActions from './ConversationActions';
import HistorySkeleton from './HistorySkeleton';
import JumpToNewestButton from './JumpToNewestButton';
import MessageRow from './MessageRow';
import OpenerSuggestions from './OpenerSuggestions';
import PendingMessageRow from './PendingMessageRow';
import { buildTimeline, type TimelineItem } from './timeline';
import { useMessageActions } from './useMessageActions';

const JUMP_BUTTON_OFFSET = 240;
/** Keeps the reader's position when a message arrives, unless they are at the newest one. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

type Props = {
  conversation: Conversation;
  historyQuery: UseQueryResult<Message[]>;
};

export default function MessageList({
  conversation,
  historyQuery,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { id, partner, stage, last_message, partner_read_sequence } =
    conversation;
  const history = historyQuery.data;
  const entries = useOutboxEntries(id);
  const items = useMemo(
    () => buildTimeline(history ?? [], entries, user.id),
    [history, entries, user.id],
  );
  const olderMessages = useLoadOlderMessages(id);
  const { openMenu, openPhoto, overlays } = useMessageActions(conversation);
  const list = useRef<FlatList<TimelineItem>>(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const sendingClientId = entries
    .filter(({ status }) => status === 'sending')
    .at(-1)?.event.client_id;

  useEffect(() => {
    if (sendingClientId) {
      list.current?.scrollToOffset({ offset: 0 });
    }
  }, [sendingClientId]);

  function loadOlderMessages(): void {
    const oldestMessage = history?.at(-1);
    if (
      history &&
      oldestMessage &&
      hasOlderMessages(history) &&
      !olderMessages.isPending
    ) {
      olderMessages.mutate(oldestMessage.sequence);
    }
  }

  function renderItem({ item }: { item: TimelineItem }): ReactElement {
    if (item.kind === 'pending') {
      return (
        <PendingMessageRow
          entry={item.entry}
          avatarHash={user.avatar_hash}
          onOpenMenu={openMenu}
        />
      );
    }
    const isOwn = item.message.sender_id === user.id;
    return (
      <MessageRow
        message={item.message}
        dayLabel={item.startsDay ? formatDay(item.message.sent_at) : null}
        isOwn={isOwn}
        isRead={isOwn && item.message.sequence <= partner_read_sequence}
        senderName={isOwn ? t('chat.message.you') : partner.nickname}
        avatarHash={isOwn ? user.avatar_hash : partner.avatar_hash}
        sharesFacePhotos={stage !== 'friend'}
        onOpenMenu={openMenu}
        onOpenPhoto={openPhoto}
      />
    );
  }

  const actions = (
    <ConversationActions conversation={conversation} entries={entries} />
  );

  if (items.length === 0 && last_message === null) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.emptyContent}
      >
        {actions}
        <OpenerSuggestions conversation={conversation} />
      </ScrollView>
    );
  }
  if (items.length === 0) {
    return historyQuery.isError ? (
      <ScrollView contentContainerStyle={styles.emptyContent}>
        <ErrorState error={historyQuery.error} onRetry={historyQuery.refetch} />
      </ScrollView>
    ) : (
      <HistorySkeleton />
    );
  }
  return (
    <>
      <FlatList
        ref={list}
        testID="message-list"
        inverted
        data={items}
        keyExtractor={({ key }) => key}
        renderItem={renderItem}
        initialNumToRender={14}
        windowSize={9}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        scrollEventThrottle={100}
        onScroll={event =>
          setIsScrolledBack(
            event.nativeEvent.contentOffset.y > JUMP_BUTTON_OFFSET,
          )
        }
        onEndReached={() => !olderMessages.isError && loadOlderMessages()}
        contentContainerStyle={styles.content}
        ListHeaderComponent={actions}
        ListFooterComponent={
          <PagedListFooter
            query={{
              error: olderMessages.error,
              isFetchingNextPage: olderMessages.isPending,
              isFetchNextPageError: olderMessages.isError,
              fetchNextPage: loadOlderMessages,
            }}
          />
        }
      />
      {isScrolledBack && (
        <JumpToNewestButton
          history={history ?? []}
          partnerId={partner.id}
          onPress={() => list.current?.scrollToOffset({ offset: 0 })}
        />
      )}
      {overlays}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  emptyContent: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
}));
