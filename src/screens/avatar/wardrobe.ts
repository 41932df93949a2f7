import type { Frame, Slot } from '../../../avatar/appearance';
import {
  type AvatarCatalog,
  fitsFrame,
  type Item,
} from '../../../avatar/catalog';
import type { OwnedItem } from '../../api/avatars';

export type WardrobeItem = Item & { count: number; isNew: boolean };

/** Everything that the member can wear: the starter items and their inventory. */
export function listWardrobeItems(
  catalog: AvatarCatalog,
  inventory: OwnedItem[],
): WardrobeItem[] {
  const ownedById = new Map(inventory.map(owned => [owned.item_id, owned]));
  return catalog.items.flatMap(item => {
    const owned = ownedById.get(item.id);
    return owned || item.is_starter
      ? [{ ...item, count: owned?.count ?? 1, isNew: owned?.is_new ?? false }]
      : [];
  });
}

export function hasItem(wardrobe: WardrobeItem[], itemId: string): boolean {
  return wardrobe.some(({ id }) => id === itemId);
}

/** One item per design: new items first, then those that suit `frame`. */
export function listDesigns(
  wardrobe: WardrobeItem[],
  slot: Slot,
  frame: Frame,
): WardrobeItem[] {
  const getRank = (item: WardrobeItem): number =>
    (item.isNew ? 0 : 2) + (fitsFrame(item, frame) ? 0 : 1);
  return wardrobe
    .filter(item => item.slot === slot)
    .sort((first, second) => getRank(first) - getRank(second))
    .filter(
      (item, index, items) =>
        items.findIndex(({ design }) => design === item.design) === index,
    );
}
