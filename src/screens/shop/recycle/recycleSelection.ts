import type { Item } from '../../../../avatar/catalog';
import type { OwnedItem } from '../../../api/avatars';

export type RecycleEntry = {
  item: Item;
  owned: OwnedItem;
  /** The owned copies, except the equipped one. */
  recyclableCount: number;
};

/** The number of selected copies by item id. */
export type RecycleSelection = Record<string, number>;

export type RecycleSummary = {
  /** An id appears once per copy. */
  itemIds: string[];
  tokenCount: number;
  /** The entries of which no copy would remain. */
  depletedEntries: RecycleEntry[];
};

function getSortRank({ owned, recyclableCount }: RecycleEntry): number {
  return owned.count > 1 ? 0 : 2 - recyclableCount;
}

/** Duplicates first, then single copies, then the items that are only worn. */
export function listRecycleEntries(
  items: Item[],
  ownedItems: OwnedItem[],
): RecycleEntry[] {
  const itemsById = new Map(items.map(item => [item.id, item]));
  return ownedItems
    .flatMap(owned => {
      const item = itemsById.get(owned.item_id);
      return item
        ? [
            {
              item,
              owned,
              recyclableCount: owned.count - Number(owned.is_equipped),
            },
          ]
        : [];
    })
    .sort((left, right) => getSortRank(left) - getSortRank(right));
}

/** Never more than the recyclable copies, even if the inventory changed after selecting. */
export function getSelectedCount(
  selection: RecycleSelection,
  entry: RecycleEntry,
): number {
  return Math.min(selection[entry.item.id] ?? 0, entry.recyclableCount);
}

/** Selects one more copy, or none after the last. */
export function selectNextCopy(
  selection: RecycleSelection,
  entry: RecycleEntry,
): RecycleSelection {
  return {
    ...selection,
    [entry.item.id]:
      (getSelectedCount(selection, entry) + 1) % (entry.recyclableCount + 1),
  };
}

/** Selects all but one copy of each item. */
export function selectDuplicates(entries: RecycleEntry[]): RecycleSelection {
  return Object.fromEntries(
    entries.map(({ item, owned }) => [item.id, owned.count - 1]),
  );
}

/** Covers the first `maxCount` selected copies, which is the limit of one request. */
export function summarizeSelection(
  selection: RecycleSelection,
  entries: RecycleEntry[],
  maxCount: number,
): RecycleSummary {
  const summary: RecycleSummary = {
    itemIds: [],
    tokenCount: 0,
    depletedEntries: [],
  };
  for (const entry of entries) {
    const count = Math.min(
      getSelectedCount(selection, entry),
      maxCount - summary.itemIds.length,
    );
    summary.itemIds.push(...Array<string>(count).fill(entry.item.id));
    summary.tokenCount += count * entry.item.recycle_value;
    if (count === entry.owned.count) {
      summary.depletedEntries.push(entry);
    }
  }
  return summary;
}
