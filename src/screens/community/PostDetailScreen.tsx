import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasErrorCode } from '../../api/ApiError';
import { getEntryKind, usePost } from '../../api/community';
import EmptyState from '../../components/EmptyState';
import ListSkeleton from '../../components/ListSkeleton';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import Skeleton from '../../components/Skeleton';
import type { RootScreenProps } from '../../navigation/types';
import { radii, spacing } from '../../theme';
import { useEntryActions } from './entries/useEntryActions';
import PostWithReplies from './PostWithReplies';

export default function PostDetailScreen({
  navigation,
  route,
}: RootScreenProps<'PostDetail'>): ReactElement {
  const { t } = useTranslation();
  const { postId, shouldFocusReply = false } = route.params;
  const query = usePost(postId);
  const isUnavailable = hasErrorCode(query.error, 'not_found');
  const { openActions, overlays } = useEntryActions(entry => {
    if (getEntryKind(entry) === 'post') {
      navigation.goBack();
    }
  });

  return (
    <>
      <Screen
        testID="post-detail"
        isScrollable={isUnavailable}
        header={<ScreenHeader title={t('community.detailTitle')} />}
      >
        {isUnavailable ? (
          <EmptyState
            icon={MessageCircleOff}
            motion="calm"
            title={t('community.unavailable.title')}
            titleAccent={t('community.unavailable.accent')}
            action={{
              label: t('community.unavailable.action'),
              onPress: navigation.goBack,
            }}
          />
        ) : (
          <QueryContent query={query} skeleton={<PostSkeleton />}>
            {post => (
              <PostWithReplies
                post={post}
                shouldFocusReply={shouldFocusReply}
                onOpenActions={openActions}
              />
            )}
          </QueryContent>
        )}
      </Screen>
      {overlays}
    </>
  );
}

function PostSkeleton(): ReactElement {
  return (
    <View style={styles.skeleton}>
      <Skeleton height={130} radius={radii.card} />
      <ListSkeleton rowCount={3} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
