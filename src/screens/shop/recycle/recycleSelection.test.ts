import fc from 'fast-check';
import type { Item } from '../../../../avatar/catalog';
import {
  listRecycleEntries,
  selectDuplicates,
  selectNextCopy,
  summarizeSelection,
} from './recycleSelection';

function createEntries(...copies: { count: number; is_equipped?: boolean }[]) {
  const items = copies.map(
    (_, index) => ({ id: `item-${index}`, recycle_value: 5 } as Item),
  );
  return listRecycleEntries(
    items,
    copies.map((fields, index) => ({
      item_id: `item-${index}`,
      is_equipped: false,
      is_in_saved_outfit: false,
      is_new: false,
      ...fields,
    })),
  );
}

const entriesArbitrary = fc
  .array(
    fc.record({
      count: fc.integer({ min: 1, max: 5 }),
      is_equipped: fc.boolean(),
    }),
  )
  .map(copies => createEntries(...copies));

test('duplicates come first and items that are only worn last', () => {
  const entries = createEntries(
    { count: 1, is_equipped: true },
    { count: 1 },
    { count: 2, is_equipped: true },
  );

  expect(entries.map(({ item }) => item.id)).toEqual([
    'item-2',
    'item-1',
    'item-0',
  ]);
});

test('pressing selects one more copy, and none after the last unequipped one', () => {
  const entry = createEntries({ count: 3, is_equipped: true })[0]!;

  const selections = [0, 1, 2].map(count =>
    selectNextCopy({ 'item-0': count }, entry),
  );

  expect(selections.map(selection => selection['item-0'])).toEqual([1, 2, 0]);
});

test('selecting all duplicates leaves exactly one copy of every item', () => {
  fc.assert(
    fc.property(entriesArbitrary, entries => {
      const { itemIds } = summarizeSelection(
        selectDuplicates(entries),
        entries,
        1000,
      );

      for (const { item, owned } of entries) {
        expect(owned.count - itemIds.filter(id => id === item.id).length).toBe(
          1,
        );
      }
    }),
    { seed: 6 },
  );
});

test('a selection is reduced to the copies that are still owned', () => {
  const entries = createEntries({ count: 2 });

  expect(summarizeSelection({ 'item-0': 4 }, entries, 1000)).toEqual({
    itemIds: ['item-0', 'item-0'],
    tokenCount: 10,
    depletedEntries: entries,
  });
});

test('a summary stops at maxCount copies', () => {
  const entries = createEntries({ count: 2 }, { count: 2 });

  const summary = summarizeSelection({ 'item-0': 2, 'item-1': 2 }, entries, 3);

  expect(summary).toEqual({
    itemIds: ['item-0', 'item-0', 'item-1'],
    tokenCount: 15,
    depletedEntries: [entries[0]],
  });
});
