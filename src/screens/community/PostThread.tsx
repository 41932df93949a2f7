import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../api/account';
import {
  type Entry,
  isPublished,
  type Post,
  type Reply,
  useReplies,
} from '../../api/community';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import QueryContent from '../../components/QueryContent';
import SectionHeader from '../../components/SectionHeader';
import VerificationPrompt from '../../components/VerificationPrompt';
import { usePagedListProps } from '../../hooks/usePagedListProps';
import { spacing } from '../../theme';
import EntryHeader from './entries/EntryHeader';
import EntryStatus from './entries/EntryStatus';
import ReplyRow from './entries/ReplyRow';
import { formatCount } from './formatCount';
import ReplyComposer from './ReplyComposer';

type Props = {
  post: Post;
  shouldFocusReply: boolean;
  onOpenActions: (entry: Entry) => void;
};

export default function PostThread({
  post,
  shouldFocusReply,
  onOpenActions,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { verification } = useCurrentUser();
  const query = useReplies(post.id);
  const listProps = usePagedListProps(query);
  const listRef = useRef<FlatList<Reply>>(null);
  const contentHeight = useRef(0);
  // Reaching the end loads more pages, so the list follows it until the member scrolls.
  const isFollowingEnd = useRef(false);

  function followEnd(): void {
    isFollowingEnd.current = true;
    listRef.current?.scrollToOffset({ offset: contentHeight.current });
  }

  function updateContentHeight(_width: number, height: number): void {
    contentHeight.current = height;
    if (isFollowingEnd.current) {
      followEnd();
    }
  }

  const header = (
    <View style={styles.header}>
      <Card style={styles.card}>
        <EntryHeader entry={post} onOpenActions={onOpenActions} />
        <AppText selectable style={styles.body}>
          {post.body}
        </AppText>
        <EntryStatus entry={post} />
      </Card>
      {post.reply_count > 0 && (
        <SectionHeader title={formatCount('replies', post.reply_count)} />
      )}
    </View>
  );
  const placeholder = (
    <QueryContent query={query}>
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
        onSent={followEnd}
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
          isFollowingEnd.current = false;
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
