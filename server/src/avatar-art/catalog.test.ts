import { expect, test } from 'vitest';
import { FRAMES } from '../../../avatar/appearance.ts';
import { fitsFrame, getItemPartKey } from '../../../avatar/catalog.ts';
import { getJointTransforms } from '../../../avatar/joints.ts';
import { MOTION_CODES } from '../../../avatar/motion-codes.ts';
import { NEUTRAL_POSE_CODE, resolvePose } from '../../../avatar/pose.ts';
import { catalog } from '../../test/support/avatar-art.ts';
import { deriveItemId } from './item-id.ts';

test('item ids are unique', () => {
  expect(new Set(catalog.items.map(({ id }) => id)).size).toBe(
    catalog.items.length,
  );
});

test('an item id is the version 5 UUID of its slot and slug', () => {
  expect(deriveItemId('top', 'knit_ivory')).toBe(
    'b3d5da62-404d-5704-a727-01c2c73dde15',
  );
});

test('the catalog has at least 70 designs and 200 items', () => {
  expect(
    new Set(catalog.items.map(getItemPartKey)).size,
  ).toBeGreaterThanOrEqual(70);
  expect(catalog.items.length).toBeGreaterThanOrEqual(200);
});

test('all colorways of a design have one rarity', () => {
  const rarityByDesign = new Map(
    catalog.items.map(item => [getItemPartKey(item), item.rarity]),
  );

  expect(
    catalog.items.filter(
      item => rarityByDesign.get(getItemPartKey(item)) !== item.rarity,
    ),
  ).toEqual([]);
});

test('the recycle value follows the rarity', () => {
  const values = { normal: 5, rare: 20, super_rare: 100 };

  expect(
    catalog.items.filter(item => item.recycle_value !== values[item.rarity]),
  ).toEqual([]);
});

test.each(FRAMES)(
  'the %s frame has several starter hairstyles, tops, bottoms and shoes',
  frame => {
    const starterItems = catalog.items.filter(
      item => item.is_starter && fitsFrame(item, frame),
    );

    for (const slot of ['hair', 'top', 'bottom', 'shoes']) {
      expect(
        starterItems.filter(item => item.slot === slot).length,
        slot,
      ).toBeGreaterThanOrEqual(3);
    }
  },
);

test('motions.json defines exactly the motion codes and the neutral pose', () => {
  expect(catalog.motions.map(({ code }) => code).sort()).toEqual(
    [NEUTRAL_POSE_CODE, ...MOTION_CODES].sort(),
  );
});

test.each(MOTION_CODES)('the %s motion oscillates joints that exist', code => {
  const pose = resolvePose(catalog, code, 'feminine');

  expect(Object.keys(getJointTransforms(pose))).toEqual(
    expect.arrayContaining(
      Object.keys(pose.oscillation?.joints ?? { missing: 0 }),
    ),
  );
});
