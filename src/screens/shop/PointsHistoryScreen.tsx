import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../api/account';
import { useMemberAvatar } from '../../api/avatars';
import { useHistory } from '../../api/shop';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import Skeleton from '../../components/Skeleton';
import { usePagedListProps } from '../../hooks/usePagedListProps';
import { radii, spacing } from '../../theme';
import BalanceCard from './history/BalanceCard';
import HistoryCard from './history/HistoryCard';
import SpendingGroup from './history/SpendingGroup';
import ShopHeading from './ShopHeading';

// The balance card, the spending rows and three entries.
const SKELETON_HEIGHTS = [170, 112, 60, 60, 60];

export default function PointsHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useHistory();
  const pagedListProps = usePagedListProps(query);
  const frame = useMemberAvatar(useCurrentUser().id).data?.body.frame;
  return (
    <Screen
      background="canvas"
      header={<ScreenHeader title={t('shop.history.title')} />}
    >
      <QueryContent
        query={query}
        skeleton={
          <View style={styles.content}>
            {SKELETON_HEIGHTS.map((height, index) => (
              <Skeleton key={index} height={height} radius={radii.card} />
            ))}
          </View>
        }
      >
        {entries => (
          <FlatList
            {...pagedListProps}
            data={entries}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <HistoryCard entry={item} frame={frame} />
            )}
            ListHeaderComponent={
              <View style={styles.header}>
                <BalanceCard />
                <SpendingGroup />
                <ShopHeading title={t('shop.history.listTitle')} />
              </View>
            }
            contentContainerStyle={styles.content}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  header: { gap: spacing.md, paddingBottom: spacing.xs },
});
