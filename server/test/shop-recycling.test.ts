import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import type { Item } from '../../avatar/catalog.ts';
import { InventoryService } from '../src/inventory/inventory.service.ts';
import { createMember } from './factories/accounts.ts';
import {
  createItemOwner,
  getShopItem,
  saveAvatarWith,
} from './factories/avatars.ts';
import {
  createMemberWithBalances,
  getWallet,
  listOwnedCopies,
  postExchange,
  postRecycle,
} from './factories/shop.ts';
import { useTestServer } from './support/test-server.ts';

const server = useTestServer();

function findItem(predicate: (item: Item) => boolean) {
  return server.get(InventoryService).listCatalogItems().find(predicate)!;
}

test.each([
  ['normal', 25, 5],
  ['rare', 100, 20],
  ['super_rare', 500, 100],
])(
  'a %s item costs %i tokens and recycles for %i',
  async (rarity, price, value) => {
    const member = await createMemberWithBalances(server, {
      recycle_tokens: price,
    });
    const item = findItem(
      candidate => candidate.rarity === rarity && !candidate.is_starter,
    );

    const exchange = await postExchange(server, member, item);
    const recycle = await postRecycle(server, member, [item]);

    expect([
      exchange.body.wallet.recycle_tokens,
      recycle.body.wallet.recycle_tokens,
    ]).toEqual([0, value]);
  },
);

test('spare copies of an equipped item are recycled', async () => {
  const { member, item } = await createItemOwner(server, 3);
  await saveAvatarWith(server, member, item);

  const { body } = await postRecycle(server, member, [item, item]);

  expect(body.wallet.recycle_tokens).toBe(2 * item.recycle_value);
  expect(await listOwnedCopies(server, member)).toEqual([item.id]);
});

test('the equipped copy is not recycled', async () => {
  const { member, item } = await createItemOwner(server, 1);
  await saveAvatarWith(server, member, item);

  expect((await postRecycle(server, member, [item])).body.code).toBe(
    'item_equipped',
  );
});

test('a selection with one unowned item recycles nothing', async () => {
  const { member, item } = await createItemOwner(server, 1);

  const response = await postRecycle(server, member, [
    item,
    getShopItem(server, 'hat'),
  ]);

  expect(response.body.code).toBe('item_not_owned');
  expect(await listOwnedCopies(server, member)).toEqual([item.id]);
  expect((await getWallet(server, member)).recycle_tokens).toBe(0);
});

test('a starter item is not recycled', async () => {
  const item = findItem(({ is_starter }) => is_starter);

  const response = await postRecycle(server, await createMember(server), [
    item,
  ]);

  expect(response.body.code).toBe('starter_item');
});

test('a starter item is not sold', async () => {
  const member = await createMemberWithBalances(server, {
    recycle_tokens: 500,
  });
  const item = findItem(({ is_starter }) => is_starter);

  expect((await postExchange(server, member, item)).body.code).toBe(
    'starter_item',
  );
});

test('a retried recycle removes one copy', async () => {
  const { member, item } = await createItemOwner(server, 2);
  const fields = { idempotency_key: randomUUID() };

  await postRecycle(server, member, [item], fields);
  const retry = await postRecycle(server, member, [item], fields);

  expect(retry.body.wallet.recycle_tokens).toBe(item.recycle_value);
  expect(await listOwnedCopies(server, member)).toEqual([item.id]);
});

test('recycling and equipping one item at once never leaves an unowned item equipped', async () => {
  for (let roundIndex = 0; roundIndex < 20; roundIndex++) {
    const { member, item } = await createItemOwner(server, 1);

    const [recycle, equip] = await Promise.all([
      postRecycle(server, member, [item]),
      saveAvatarWith(server, member, item),
    ]);

    const avatar = (
      await server.request('GET', `/members/${member.id}/avatar`, {
        as: member,
      })
    ).body;
    const isOwned = (await listOwnedCopies(server, member)).includes(item.id);
    expect([recycle.status, equip.status].sort()).toEqual([200, 409]);
    expect(avatar.equipped.top === item.id).toBe(isOwned);
  }
});

test('an exchange with too few tokens changes nothing', async () => {
  const member = await createMemberWithBalances(server, { recycle_tokens: 24 });

  const response = await postExchange(server, member, getShopItem(server));

  expect(response.body.code).toBe('insufficient_tokens');
  expect(await listOwnedCopies(server, member)).toEqual([]);
});

test('concurrent exchanges for one item buy it once', async () => {
  const member = await createMemberWithBalances(server, {
    recycle_tokens: 1000,
  });
  const item = getShopItem(server);

  const responses = await Promise.all([
    postExchange(server, member, item),
    postExchange(server, member, item),
  ]);

  expect(responses.map(({ body }) => body.code).sort()).toEqual([
    'item_already_owned',
    undefined,
  ]);
  expect(await listOwnedCopies(server, member)).toEqual([item.id]);
});

test('an exchange at an outdated price changes nothing', async () => {
  const member = await createMemberWithBalances(server, {
    recycle_tokens: 500,
  });

  const response = await postExchange(server, member, getShopItem(server), {
    token_count: 1,
  });

  expect(response.body.code).toBe('price_changed');
  expect(await listOwnedCopies(server, member)).toEqual([]);
  expect((await getWallet(server, member)).recycle_tokens).toBe(500);
});

test('a recycle for an outdated amount keeps the item', async () => {
  const { member, item } = await createItemOwner(server, 1);

  const response = await postRecycle(server, member, [item], {
    token_count: item.recycle_value + 1,
  });

  expect(response.body.code).toBe('price_changed');
  expect(await listOwnedCopies(server, member)).toEqual([item.id]);
});

test('an unknown item is not found', async () => {
  const unknownItem = { ...getShopItem(server), id: randomUUID() };

  const response = await postExchange(
    server,
    await createMember(server),
    unknownItem,
  );

  expect(response.status).toBe(404);
});
