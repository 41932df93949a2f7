/** Returns a copy of `items` without `item` if it is present, and with it appended otherwise. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];
}

/** Groups `items` by key, in order of first occurrence. Hermes has no `Object.groupBy`. */
export function groupItems<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): [Key, Item[]][] {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    groups.set(key, [...(groups.get(key) ?? []), item]);
  }
  return [...groups];
}
