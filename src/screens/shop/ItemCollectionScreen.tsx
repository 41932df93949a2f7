import Shirt from 'lucide-react-native/icons/shirt';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Slot } from '../../../avatar/appearance';
import type { Item } from '../../../avatar/catalog';
import AppText from '../../components/AppText';
import EmptyState from '../../components/EmptyState';
import ProgressTrack from '../../components/ProgressTrack';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SegmentedTabs from '../../components/SegmentedTabs';
import Skeleton from '../../components/Skeleton';
import BalancePill from '../../components/wallet/BalancePill';
import type { RootScreenProps } from '../../navigation/types';
import { radii, spacing } from '../../theme';
import ItemCard from './items/ItemCard';
import ItemSheet from './items/ItemSheet';
import { listCollection } from './items/shopItems';
import SlotFilter from './items/SlotFilter';
import { TILE_GAP, useItemGrid } from './items/useItemGrid';
import { type ShopData, useShopData } from './useShopData';

const OWNERSHIPS = ['all', 'missing', 'owned'] as const;
const SKELETON_TILE_COUNT = 12;

type Ownership = (typeof OWNERSHIPS)[number];

export default function ItemCollectionScreen({
  navigation,
  route,
}: RootScreenProps<'ItemCollection'>): ReactElement {
  const { t } = useTranslation();
  const query = useShopData();
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('shop.collection.title')}
          trailing={
            <BalancePill
              currency="tokens"
              destinationLabel={t('shop.history.title')}
              onPress={() => navigation.navigate('PointsHistory')}
            />
          }
        />
      }
    >
      <QueryContent query={query} skeleton={<CollectionSkeleton />}>
        {data => (
          <Collection
            data={data}
            initialOwnership={route.params?.ownership ?? 'all'}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

function CollectionSkeleton(): ReactElement {
  const { tileWidth } = useItemGrid();
  return (
    <View style={styles.content}>
      <View style={styles.header}>
        <Skeleton height={44} radius={radii.pill} />
        <Skeleton height={36} radius={radii.pill} />
        <Skeleton width="40%" />
      </View>
      <View style={styles.skeletonGrid}>
        {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
          <Skeleton
            key={index}
            width={tileWidth}
            height={160}
            radius={radii.card}
          />
        ))}
      </View>
    </View>
  );
}

function Collection({
  data,
  initialOwnership,
}: {
  data: ShopData;
  initialOwnership: Ownership;
}): ReactElement {
  const { columnCount } = useItemGrid();
  const { t } = useTranslation();
  const [ownership, setOwnership] = useState(initialOwnership);
  const [slot, setSlot] = useState<Slot | null>(null);
  const [openItem, setOpenItem] = useState<Item | null>(null);

  const slotEntries = listCollection(data).filter(
    ({ item }) => slot === null || item.slot === slot,
  );
  const ownedEntries = slotEntries.filter(({ ownedCount }) => ownedCount > 0);
  const entries = {
    all: slotEntries,
    owned: ownedEntries,
    missing: slotEntries.filter(({ ownedCount }) => ownedCount === 0),
  }[ownership];
  const progressText = t('shop.collection.progress', {
    owned: ownedEntries.length,
    total: slotEntries.length,
  });

  function clearFilters(): void {
    setOwnership('all');
    setSlot(null);
  }

  const header = (
    <View style={styles.header}>
      <SegmentedTabs
        options={OWNERSHIPS.map(value => ({
          value,
          label: t(`shop.collection.filters.${value}`),
        }))}
        value={ownership}
        onChange={setOwnership}
      />
      <SlotFilter value={slot} onChange={setSlot} />
      <AppText variant="chip" font="semibold">
        {progressText}
      </AppText>
      <ProgressTrack
        value={ownedEntries.length}
        max={slotEntries.length}
        accessibilityLabel={progressText}
      />
    </View>
  );

  return (
    <>
      <FlatList
        data={entries}
        key={columnCount}
        numColumns={columnCount}
        initialNumToRender={5}
        windowSize={5}
        keyExtractor={({ item }) => item.id}
        renderItem={({ item: { item, ownedCount } }) => (
          <ItemCard
            item={item}
            frame={data.avatar.body.frame}
            price={data.shop.token_prices[item.rarity]}
            isOwned={ownedCount > 0}
            onPress={() => setOpenItem(item)}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon={Shirt}
            title={t('shop.collection.emptyTitle')}
            message={t('shop.collection.empty')}
            action={{
              label: t('shop.collection.showAll'),
              onPress: clearFilters,
            }}
          />
        }
        columnWrapperStyle={styles.row}
        contentContainerStyle={styles.content}
      />
      {openItem && (
        <ItemSheet
          item={openItem}
          data={data}
          onHidden={() => setOpenItem(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  header: { gap: spacing.sm, paddingTop: 2, paddingBottom: spacing.lg },
  row: { gap: TILE_GAP, paddingBottom: TILE_GAP },
  skeletonGrid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
});
