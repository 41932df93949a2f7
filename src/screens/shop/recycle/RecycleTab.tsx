import Recycle from 'lucide-react-native/icons/recycle';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { type Slot, SLOTS } from '../../../../avatar/appearance';
import type { Item } from '../../../../avatar/catalog';
import ActionBar from '../../../components/ActionBar';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import TextLink from '../../../components/TextLink';
import { useAdapters } from '../../../context/AdaptersContext';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { spacing, useTheme } from '../../../theme';
import { formatNumber } from '../../../utils/format';
import ItemSheet from '../items/ItemSheet';
import SlotFilter from '../items/SlotFilter';
import { TILE_GAP, useItemGrid } from '../items/useItemGrid';
import OfflineReason from '../OfflineReason';
import ShopHeading from '../ShopHeading';
import type { ShopData } from '../useShopData';
import ExchangeSuggestions from './ExchangeSuggestions';
import RecycleDialog from './RecycleDialog';
import {
  getSelectedCount,
  listRecycleEntries,
  type RecycleSelection,
  type RecycleSummary,
  selectDuplicates,
  selectNextCopy,
  summarizeSelection,
} from './recycleSelection';
import RecycleTile from './RecycleTile';

export default function RecycleTab({ data }: { data: ShopData }): ReactElement {
  const { columnCount } = useItemGrid();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { haptics } = useAdapters();
  const isOnline = useIsOnline();
  const [selection, setSelection] = useState<RecycleSelection>({});
  const [selectedSlot, setSelectedSlot] = useState<Slot | null>(null);
  const [openItem, setOpenItem] = useState<Item | null>(null);
  // A snapshot, so that a retry repeats the request even if the inventory was refetched.
  const [summaryToConfirm, setSummaryToConfirm] =
    useState<RecycleSummary | null>(null);

  const entries = listRecycleEntries(data.catalog.items, data.ownedItems);
  const ownedSlots = SLOTS.filter(slot =>
    entries.some(({ item }) => item.slot === slot),
  );
  // Recycling can empty the selected slot.
  const visibleSlot = ownedSlots.find(slot => slot === selectedSlot) ?? null;
  const visibleEntries = entries.filter(
    ({ item }) => visibleSlot === null || item.slot === visibleSlot,
  );
  const summary = summarizeSelection(
    selection,
    entries,
    data.shop.max_recycle_count,
  );
  const hasSelection = summary.itemIds.length > 0;

  function changeSelection(nextSelection: RecycleSelection): void {
    haptics.triggerHaptic('selection');
    setSelection(nextSelection);
  }

  const header = (
    <View style={styles.header}>
      <OfflineReason />
      <ExchangeSuggestions data={data} onOpenItem={setOpenItem} />
      {entries.length > 0 && (
        <View style={styles.instructions}>
          <ShopHeading title={t('shop.recycle.title')} />
          <AppText variant="secondary" color="textSecondary">
            {t('shop.recycle.hint')}
          </AppText>
          {ownedSlots.length > 1 && (
            <View style={styles.filter}>
              <SlotFilter
                slots={ownedSlots}
                value={visibleSlot}
                onChange={setSelectedSlot}
              />
            </View>
          )}
          <View style={styles.links}>
            {visibleEntries.some(({ owned }) => owned.count > 1) && (
              <TextLink
                label={t('shop.recycle.selectDuplicates')}
                onPress={() =>
                  changeSelection({
                    ...selection,
                    ...selectDuplicates(visibleEntries),
                  })
                }
              />
            )}
            {hasSelection && (
              <TextLink
                label={t('shop.recycle.clearSelection')}
                onPress={() => changeSelection({})}
              />
            )}
          </View>
        </View>
      )}
    </View>
  );

  return (
    <>
      <FlatList
        data={visibleEntries}
        extraData={selection}
        key={columnCount}
        numColumns={columnCount}
        initialNumToRender={4}
        windowSize={5}
        keyExtractor={({ item }) => item.id}
        renderItem={({ item: entry }) => (
          <RecycleTile
            entry={entry}
            frame={data.avatar.body.frame}
            selectedCount={getSelectedCount(selection, entry)}
            onPress={() => changeSelection(selectNextCopy(selection, entry))}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon={Recycle}
            title={t('shop.recycle.emptyTitle')}
            message={t('shop.recycle.empty')}
          />
        }
        columnWrapperStyle={styles.row}
        contentContainerStyle={styles.content}
      />
      {hasSelection && (
        <ActionBar
          horizontalPadding={spacing.lg}
          bottomInset={0}
          backgroundColor={colors.background}
        >
          <Button
            label={t('shop.recycle.submit', {
              count: summary.itemIds.length,
              tokens: formatNumber(summary.tokenCount),
            })}
            isDisabled={!isOnline}
            onPress={() => setSummaryToConfirm(summary)}
          />
        </ActionBar>
      )}
      {openItem && (
        <ItemSheet
          item={openItem}
          data={data}
          onHidden={() => setOpenItem(null)}
        />
      )}
      {summaryToConfirm && (
        <RecycleDialog
          summary={summaryToConfirm}
          onRecycled={() => setSelection({})}
          onHidden={() => setSummaryToConfirm(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.md, paddingBottom: 14 },
  instructions: { gap: 2 },
  filter: { paddingVertical: spacing.xs },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.md,
    minHeight: 18,
    marginTop: spacing.sm,
  },
  row: { gap: TILE_GAP, paddingBottom: TILE_GAP },
});
