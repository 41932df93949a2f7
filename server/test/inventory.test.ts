import { expect, test } from 'vitest';
import { InventoryService } from '../src/inventory/inventory.service.ts';
import { createMember } from './factories/accounts.ts';
import {
  createAppearance,
  createItemOwner,
  getShopItem,
  grantItems,
  saveAvatarWith,
} from './factories/avatars.ts';
import { type TestAccount, useTestServer } from './support/test-server.ts';
import { waitForLocks } from './support/wait-for-locks.ts';

const server = useTestServer();

function removeItem(member: TestAccount, itemId: string) {
  return server.database.runTransaction(transaction =>
    server.get(InventoryService).removeItems(transaction, member.id, [itemId]),
  );
}

async function listItems(member: TestAccount) {
  return (await server.request('GET', '/me/inventory', { as: member })).body
    .items;
}

test('the items table holds the whole catalog', async () => {
  const { count } = await server.database.getRow<{ count: number }>(
    'SELECT count(*) FROM items',
  );

  expect(count).toBe(server.get(InventoryService).listCatalogItems().length);
});

test('granted copies add up', async () => {
  const { member, item } = await createItemOwner(server, 2);

  await grantItems(server, member, item);

  expect(await listItems(member)).toMatchObject([
    { item_id: item.id, count: 3 },
  ]);
});

test('an item is new until the avatar is saved again', async () => {
  const member = await createMember(server);
  server.clock.advanceTime(1000);
  await grantItems(server, member, getShopItem(server));
  const before = await listItems(member);

  await saveAvatarWith(server, member, getShopItem(server));

  expect(before).toMatchObject([{ is_new: true }]);
  expect(await listItems(member)).toMatchObject([{ is_new: false }]);
});

test('an item in a saved outfit is marked', async () => {
  const { member, item } = await createItemOwner(server, 1);

  await server.request('PUT', '/me/outfits/0', {
    as: member,
    body: { equipped: createAppearance(server, item).equipped },
  });

  expect(await listItems(member)).toMatchObject([
    { is_in_saved_outfit: true, is_equipped: false },
  ]);
});

test('removing the last copy removes the row', async () => {
  const { member, item } = await createItemOwner(server, 1);

  await removeItem(member, item.id);

  expect(await listItems(member)).toEqual([]);
});

test('a spare copy of an equipped item can be removed', async () => {
  const { member, item } = await createItemOwner(server, 2);
  await saveAvatarWith(server, member, item);

  await removeItem(member, item.id);

  expect(await listItems(member)).toMatchObject([
    { count: 1, is_equipped: true },
  ]);
});

test('the last copy of an equipped item cannot be removed', async () => {
  const { member, item } = await createItemOwner(server, 1);
  await saveAvatarWith(server, member, item);

  await expect(removeItem(member, item.id)).rejects.toMatchObject({
    code: 'item_equipped',
  });
  expect(await listItems(member)).toMatchObject([
    { count: 1, is_equipped: true },
  ]);
});

test('a starter item cannot be removed', async () => {
  const member = await createMember(server);
  const { top = '' } = createAppearance(server).equipped;

  await expect(removeItem(member, top)).rejects.toMatchObject({
    code: 'item_not_owned',
  });
});

test('equipping waits for a concurrent removal and is then refused', async () => {
  const { member, item } = await createItemOwner(server, 1);

  const { pendingSave } = await server.database.runTransaction(
    async transaction => {
      await server
        .get(InventoryService)
        .removeItems(transaction, member.id, [item.id]);
      const request = saveAvatarWith(server, member, item);
      await waitForLocks(server, 1);
      return { pendingSave: request };
    },
  );

  expect((await pendingSave).body.code).toBe('item_not_owned');
});
