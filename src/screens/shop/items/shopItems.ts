import { fitsFrame, type Item, RARITIES } from '../../../../avatar/catalog';
import type { ShopData } from '../useShopData';

type CollectionEntry = { item: Item; ownedCount: number };

export function getRarityRank({ rarity }: Pick<Item, 'rarity'>): number {
  return RARITIES.indexOf(rarity);
}

/** The shop's items for the member's frame, and any other item that they own. */
export function listCollection({
  catalog,
  avatar,
  ownedItems,
}: ShopData): CollectionEntry[] {
  const ownedCounts = new Map(
    ownedItems.map(({ item_id, count }) => [item_id, count]),
  );
  return catalog.items
    .filter(
      item =>
        !item.is_starter &&
        (fitsFrame(item, avatar.body.frame) || ownedCounts.has(item.id)),
    )
    .map(item => ({ item, ownedCount: ownedCounts.get(item.id) ?? 0 }));
}

/** Up to `count` missing items: the rarest affordable ones first, from different slots where possible. */
export function suggestExchanges(data: ShopData, count: number): Item[] {
  const { shop, wallet } = data;
  const getOrder = (item: Item): number =>
    shop.token_prices[item.rarity] <= wallet.recycle_tokens
      ? -getRarityRank(item)
      : getRarityRank(item) + 1;
  const missingItems = listCollection(data)
    .filter(({ ownedCount }) => ownedCount === 0)
    .map(({ item }) => item)
    .sort((left, right) => getOrder(left) - getOrder(right));
  const firstPerSlot = missingItems.filter(
    item => missingItems.find(({ slot }) => slot === item.slot) === item,
  );
  return [...new Set([...firstPerSlot, ...missingItems])].slice(0, count);
}
