import {
  isOutfitComplete,
  listOutfitItemIds,
} from '../../../avatar/appearance';
import { createDefaultAppearance, equipItem } from '../../../avatar/outfit';
import { createRandomSource } from '../../../avatar/random';
import {
  avatarCatalog as catalog,
  getItemBySlug,
} from '../../../dev/testing/avatarArt';
import {
  shuffleClothes,
  shuffleFace,
  switchFrame,
  updateBody,
  wearOutfit,
} from './editAppearance';

const base = createDefaultAppearance(catalog, 'feminine');
const starterItems = catalog.items.filter(item => item.is_starter);
const dress = getItemBySlug('knit_dress_mocha');

test('a set replaces the top and the bottom', () => {
  expect(Object.keys(equipItem(catalog, base, dress).equipped).sort()).toEqual([
    'hair',
    'set',
    'shoes',
  ]);
});

test('a top that replaces a set comes with a bottom', () => {
  const { equipped } = equipItem(
    catalog,
    equipItem(catalog, base, dress),
    getItemBySlug('hoodie_sage'),
  );

  expect(isOutfitComplete(equipped)).toBe(true);
});

test('switching the frame keeps colors and unisex items, and replaces the rest', () => {
  const hoodie = getItemBySlug('hoodie_sage');
  const appearance = updateBody(equipItem(catalog, base, hoodie), {
    skin_color: 'tan',
  });

  const { body, equipped } = switchFrame(catalog, appearance, 'masculine');

  expect(body).toMatchObject({ frame: 'masculine', skin_color: 'tan' });
  expect(equipped).toEqual({
    ...createDefaultAppearance(catalog, 'masculine').equipped,
    top: hoodie.id,
  });
});

test('an outfit whose set is no longer owned leaves the current clothes on', () => {
  const outfit = equipItem(catalog, base, dress).equipped;

  expect(wearOutfit(catalog, base, outfit, item => item !== dress)).toEqual(
    base,
  );
});

test('shuffling clothes gives complete outfits of owned items with the same hair', () => {
  const random = createRandomSource(1);
  for (let index = 0; index < 50; index += 1) {
    const { equipped } = shuffleClothes(base, starterItems, random);

    expect(isOutfitComplete(equipped)).toBe(true);
    expect(equipped.hair).toBe(base.equipped.hair);
    expect(starterItems.map(({ id }) => id)).toEqual(
      expect.arrayContaining(listOutfitItemIds(equipped)),
    );
  }
});

test('shuffling the face keeps the frame, the skin tone and the clothes', () => {
  const { body, equipped } = shuffleFace(
    catalog,
    base,
    starterItems,
    createRandomSource(1),
  );

  expect(body).not.toEqual(base.body);
  expect(body).toMatchObject({
    frame: 'feminine',
    skin_color: base.body.skin_color,
  });
  expect(equipped.top).toBe(base.equipped.top);
});
