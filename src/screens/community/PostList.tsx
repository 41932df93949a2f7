import { useNavigation, useScrollToTop } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { type BoardId, type Post, usePosts } from '../../api/community';
import EmptyState from '../../components/EmptyState';
import QueryContent from '../../components/QueryContent';
import Skeleton from '../../components/Skeleton';
import { usePagedListProps } from '../../hooks/usePagedListProps';
import { radii, spacing } from '../../theme';
import PostCard from './entries/PostCard';
import { useEntryActions } from './entries/useEntryActions';

type Props = { board?: BoardId; header: ReactElement };

export default function PostList({ board, header }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePosts(board);
  const listProps = usePagedListProps(query);
  const { openActions, overlays } = useEntryActions();
  const listRef = useRef<FlatList<Post>>(null);
  useScrollToTop(listRef);

  const skeleton = (
    <View style={styles.skeleton}>
      {[0, 1, 2].map(index => (
        <Skeleton key={index} height={150} radius={radii.card} />
      ))}
    </View>
  );
  const placeholder = (
    <QueryContent query={query} skeleton={skeleton}>
      {() => (
        <EmptyState
          icon={MessagesSquare}
          motion="wave"
          title={t('community.empty.title')}
          titleAccent={t('community.empty.accent')}
          action={{
            label: t('community.empty.action'),
            onPress: () => navigation.navigate('PostComposer', { board }),
          }}
        />
      )}
    </QueryContent>
  );
  return (
    <>
      <FlatList
        ref={listRef}
        testID="post-list"
        data={query.data}
        keyExtractor={post => post.id}
        renderItem={({ item }) => (
          <PostCard post={item} onOpenActions={openActions} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={placeholder}
        contentContainerStyle={styles.content}
        {...listProps}
      />
      {overlays}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingTop: 6,
  },
  skeleton: { gap: 10 },
});
