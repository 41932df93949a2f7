import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/ApiError';
import { getEntryKind, usePost } from '../../api/community';
import EmptyState from '../../components/EmptyState';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import type { RootScreenProps } from '../../navigation/types';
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
          <QueryContent query={query}>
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
