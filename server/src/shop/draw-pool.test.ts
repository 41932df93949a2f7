import { describe, expect, test } from 'vitest';
import { FRAMES } from '../../../avatar/appearance.ts';
import { createRandomSource } from '../../../avatar/random.ts';
import { catalog } from '../../test/support/avatar-art.ts';
import {
  calculateOdds,
  createDrawPool,
  drawItemIds,
  type DrawPool,
  type Probabilities,
} from './draw-pool.ts';

const DRAW_COUNT = 1_000_000;
// A fair item exceeds this deviation with a probability of 7e-6.
const MAX_STANDARD_DEVIATIONS = 4.5;

const { items } = catalog;
const normalIds = new Set(
  items.filter(({ rarity }) => rarity === 'normal').map(({ id }) => id),
);

function simulateDraws(pool: DrawPool, count: number) {
  const getRandomNumber = createRandomSource(2027);
  const getRandomInteger = (exclusiveMax: number) =>
    Math.floor(getRandomNumber() * exclusiveMax);
  return Array.from({ length: DRAW_COUNT / count }, () =>
    drawItemIds(pool, count, getRandomInteger),
  );
}

/** Lists the items and rarities whose frequency in `drawnIds` disagrees with the displayed odds. */
function listOutliers(
  pool: DrawPool,
  drawnIds: string[],
  column: keyof Probabilities,
) {
  const counts = new Map<string, number>();
  drawnIds.forEach(id => counts.set(id, (counts.get(id) ?? 0) + 1));
  const groups = calculateOdds(pool).flatMap(odds => [
    {
      probability: odds[column],
      ids: odds.items.map(({ item_id }) => item_id),
    },
    ...odds.items.map(item => ({
      probability: item[column],
      ids: [item.item_id],
    })),
  ]);
  return groups.filter(({ probability, ids }) => {
    const actualCount = ids.reduce((sum, id) => sum + (counts.get(id) ?? 0), 0);
    const expectedCount = drawnIds.length * probability;
    return (
      Math.abs(actualCount - expectedCount) >
      MAX_STANDARD_DEVIATIONS * Math.sqrt(expectedCount * (1 - probability))
    );
  });
}

describe.each(FRAMES)('the %s pool', frame => {
  const pool = createDrawPool(items, frame);
  const tenDraws = simulateDraws(pool, 10);
  const usesGuarantee = (ids: string[]) =>
    ids.slice(0, 9).every(id => normalIds.has(id));

  test('displays 80%, 17% and 3%, and 85% and 15% for the guaranteed draw', () => {
    expect(calculateOdds(pool)).toMatchObject([
      { rarity: 'normal', probability: 0.8, guaranteed_probability: 0 },
      { rarity: 'rare', probability: 0.17, guaranteed_probability: 0.85 },
      { rarity: 'super_rare', probability: 0.03, guaranteed_probability: 0.15 },
    ]);
  });

  test('a million single draws agree with the displayed odds of every item', () => {
    expect(
      listOutliers(pool, simulateDraws(pool, 1).flat(), 'probability'),
    ).toEqual([]);
  });

  test('every 10-draw holds a rare or better', () => {
    expect(
      tenDraws.filter(
        ids => ids.length !== 10 || ids.every(id => normalIds.has(id)),
      ),
    ).toEqual([]);
  });

  test('the guaranteed draw agrees with its displayed odds', () => {
    const drawnIds = tenDraws
      .filter(usesGuarantee)
      .flatMap(ids => ids.slice(9));

    expect(drawnIds.length).toBeGreaterThan(10_000);
    expect(listOutliers(pool, drawnIds, 'guaranteed_probability')).toEqual([]);
  });

  test('the other draws of a 10-draw agree with the regular odds', () => {
    const drawnIds = tenDraws.flatMap(ids =>
      usesGuarantee(ids) ? ids.slice(0, 9) : ids,
    );

    expect(listOutliers(pool, drawnIds, 'probability')).toEqual([]);
  });
});

test('the version changes when an item leaves the pool', () => {
  const pool = createDrawPool(items, 'feminine');
  const remainingItems = items.filter(
    ({ id }) => id !== pool.tiers[0]?.itemIds[0],
  );

  expect(createDrawPool(remainingItems, 'feminine').version).not.toBe(
    pool.version,
  );
});

test('a pool without items of one rarity is an error', () => {
  const normalItems = items.filter(({ id }) => normalIds.has(id));

  expect(() => createDrawPool(normalItems, 'feminine')).toThrow(
    'rarity "rare"',
  );
});
