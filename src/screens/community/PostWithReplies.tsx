import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../api/account';
import {
  type Entry,
  isPublished,
  type Post,
  type Reply,
  type ReplyOrder,
  useReplies,
} from '../../api/community';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ListSkeleton from '../../components/ListSkeleton';
import QueryContent from '../../components/QueryContent';
import SectionHeader from '../../components/SectionHeader';
import TextLink from '../../components/TextLink';
import VerificationPrompt from '../../components/VerificationPrompt';
import { usePagedListProps } from '../../hooks/usePagedListProps';
import { spacing } from '../../theme';
import EntryHeader from './entries/EntryHeader';
import EntryStatus from './entries/EntryStatus';
import ReplyRow from './entries/ReplyRow';
import { formatCount } from './formatCount';
import ReplyComposer from './ReplyComposer';

const MAX_SKELETON_ROW_COUNT = 6;

type Props = {
  post: Post;
  shouldFocusReply: boolean;
  onOpenActions: (entry: Entry) => void;
};

export default function PostWithReplies({
  post,
  shouldFocusReply,
  onOpenActions,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { verification } = useCurrentUser();
  const [order, setOrder] = useState<ReplyOrder>('oldest_first');
  const query = useReplies(post.id, order);
  const listProps = usePagedListProps(query);
  const listRef = useRef<FlatList<Reply>>(null);
  const postHeight = useRef(0);
  const contentHeight = useRef(0);
  // Rows are measured after a reply is sent, so the list follows it as its height changes.
  const isFollowingNewest = useRef(false);

  // A pull refreshes the replies, but not the post with its count.
  const replyCount =
    query.data && !query.hasNextPage ? query.data.length : post.reply_count;

  function scrollToNewestReply(): void {
    listRef.current?.scrollToOffset({
      offset:
        order === 'oldest_first' ? contentHeight.current : postHeight.current,
    });
  }

  function showSentReply(): void {
    isFollowingNewest.current = true;
    if (order === 'oldest_first' && query.hasNextPage) {
      // Scrolling to the end would load every page.
      setOrder('newest_first');
    } else {
      scrollToNewestReply();
    }
  }

  function updateContentHeight(_width: number, height: number): void {
    contentHeight.current = height;
    if (isFollowingNewest.current) {
      scrollToNewestReply();
      // Newest first, later pages grow the list below the reply.
      isFollowingNewest.current = order === 'oldest_first' || !query.data;
    }
  }

  function reverseOrder(): void {
    isFollowingNewest.current = false;
    setOrder(order === 'oldest_first' ? 'newest_first' : 'oldest_first');
  }

  const header = (
    <View style={styles.header}>
      <View
        onLayout={({ nativeEvent }) => {
          postHeight.current = nativeEvent.layout.height;
        }}
      >
        <Card style={styles.card}>
          <EntryHeader entry={post} onOpenActions={onOpenActions} />
          <AppText selectable style={styles.body}>
            {post.body}
          </AppText>
          <EntryStatus entry={post} />
        </Card>
      </View>
      {replyCount > 0 && (
        <SectionHeader
          title={formatCount('replies', replyCount)}
          trailing={
            replyCount > 1 && (
              <TextLink
                label={t(`community.replyOrders.${order}`)}
                accessibilityLabel={t('community.reverseOrder', {
                  order: t(`community.replyOrders.${order}`),
                })}
                icon={ArrowUpDown}
                onPress={reverseOrder}
              />
            )
          }
        />
      )}
    </View>
  );
  const placeholder = (
    <QueryContent
      query={query}
      skeleton={
        <ListSkeleton rowCount={Math.min(replyCount, MAX_SKELETON_ROW_COUNT)} />
      }
    >
      {() =>
        isPublished(post) && (
          <AppText
            color="textSecondary"
            align="center"
            style={styles.noReplies}
          >
            {t('community.firstReply')}
          </AppText>
        )
      }
    </QueryContent>
  );
  const composer =
    verification === 'approved' ? (
      <ReplyComposer
        postId={post.id}
        hasAutoFocus={shouldFocusReply}
        onSent={showSentReply}
      />
    ) : (
      <VerificationPrompt
        title={t('community.verification.replyTitle')}
        verification={verification}
      />
    );
  return (
    <>
      <FlatList
        ref={listRef}
        testID="reply-list"
        data={query.data}
        keyExtractor={reply => reply.id}
        renderItem={({ item }) => (
          <ReplyRow reply={item} onOpenActions={onOpenActions} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={placeholder}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={updateContentHeight}
        onScrollBeginDrag={() => {
          isFollowingNewest.current = false;
        }}
        contentContainerStyle={styles.content}
        {...listProps}
      />
      {isPublished(post) && composer}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  header: { gap: spacing.lg },
  card: { paddingHorizontal: 14, paddingVertical: 10 },
  body: { paddingVertical: 6, fontSize: 17, lineHeight: 25 },
  noReplies: { padding: spacing.xxl },
});
