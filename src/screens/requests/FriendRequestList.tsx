import { useNavigation, useScrollToTop } from '@react-navigation/native';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Send from 'lucide-react-native/icons/send';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  type FriendRequest,
  type RequestDirection,
  useFriendRequests,
} from '../../api/friendRequests';
import AppText from '../../components/AppText';
import EmptyState from '../../components/EmptyState';
import QueryContent from '../../components/QueryContent';
import RequestActions from '../../components/relationship/RequestActions';
import { useActionConfirmation } from '../../components/relationship/useActionConfirmation';
import Skeleton from '../../components/Skeleton';
import { usePagedListProps } from '../../hooks/usePagedListProps';
import { radii, spacing, useTheme } from '../../theme';
import FriendRequestCard from './FriendRequestCard';

type Props = { direction: RequestDirection };

export default function FriendRequestList({ direction }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const query = useFriendRequests(direction);
  const listProps = usePagedListProps(query);
  const listRef = useRef<FlatList<FriendRequest>>(null);
  const { confirmAction, confirmation } = useActionConfirmation();
  useScrollToTop(listRef);

  function openCelebration({ id, nickname }: FriendRequest): void {
    // On a slow network the member may have left this screen before the response.
    if (navigation.isFocused()) {
      navigation.navigate('StageCelebration', {
        memberId: id,
        nickname,
        stage: 'friend',
      });
    }
  }

  function renderRequest({ item }: { item: FriendRequest }): ReactElement {
    const actions = (
      <RequestActions
        memberId={item.id}
        nickname={item.nickname}
        direction={direction}
        size="small"
        confirmAction={confirmAction}
        onApproved={() => openCelebration(item)}
      />
    );
    return <FriendRequestCard request={item} actions={actions} />;
  }

  const hint = (
    <View style={styles.hint}>
      <MessageCircle size={14} color={colors.textSecondary} />
      <AppText
        variant="secondary"
        color="textSecondary"
        style={styles.hintText}
      >
        {t(`relationships.requests.hints.${direction}`)}
      </AppText>
    </View>
  );

  const emptyState = (
    <EmptyState
      title={t(`relationships.requests.empty.${direction}.title`)}
      titleAccent={t(`relationships.requests.empty.${direction}.accent`)}
      message={t(`relationships.requests.empty.${direction}.message`)}
      icon={direction === 'incoming' ? HeartHandshake : Send}
      motion={direction === 'incoming' ? 'smile' : 'wave'}
      action={{
        label: t('relationships.requests.findPeople'),
        onPress: () => navigation.navigate('Tabs', { screen: 'MemberSearch' }),
      }}
    />
  );

  return (
    <>
      <QueryContent query={query} skeleton={<RequestListSkeleton />}>
        {requests => (
          <FlatList
            ref={listRef}
            data={requests}
            keyExtractor={request => request.id}
            renderItem={renderRequest}
            ListHeaderComponent={requests.length > 0 ? hint : null}
            ListEmptyComponent={emptyState}
            contentContainerStyle={
              requests.length > 0 ? styles.content : styles.emptyContent
            }
            {...listProps}
          />
        )}
      </QueryContent>
      {confirmation}
    </>
  );
}

function RequestListSkeleton(): ReactElement {
  return (
    <View style={styles.content}>
      <Skeleton width="75%" />
      {[0, 1, 2].map(index => (
        <Skeleton key={index} height={178} radius={radii.card} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  emptyContent: { flexGrow: 1 },
  hint: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  hintText: { flex: 1 },
});
