import { randomUUID } from 'node:crypto';
import { afterEach, expect, test, vi } from 'vitest';
import { InventoryService } from '../src/inventory/inventory.service.ts';
import type { Shop } from '../src/shop/shop.schemas.ts';
import { createMember } from './factories/accounts.ts';
import { grantItems } from './factories/avatars.ts';
import {
  createMemberWithBalances,
  getWallet,
  listOwnedCopies,
  postDraw,
} from './factories/shop.ts';
import { useTestServer } from './support/test-server.ts';

const server = useTestServer({ environment: { LOG_LEVEL: 'silent' } });

afterEach(() => vi.restoreAllMocks());

function getItemIds(items: { item_id: string }[]) {
  return items.map(({ item_id }) => item_id);
}

test('a draw with 50 points is refused and changes nothing', async () => {
  const member = await createMemberWithBalances(server, { free_points: 50 });

  const response = await postDraw(server, member);

  expect([response.status, response.body.code]).toEqual([
    409,
    'insufficient_points',
  ]);
  expect((await getWallet(server, member)).points).toBe(50);
  expect(await listOwnedCopies(server, member)).toEqual([]);
});

test('ten draws cost 1,000 points and grant the ten items of the result', async () => {
  const member = await createMemberWithBalances(server, { paid_points: 1000 });

  const { body } = await postDraw(server, member, { count: 10 });

  expect(body.wallet.points).toBe(0);
  expect(body.items).toHaveLength(10);
  expect(await listOwnedCopies(server, member)).toEqual(
    getItemIds(body.items).sort(),
  );
});

test('free points are spent before paid points', async () => {
  const member = await createMemberWithBalances(server, {
    free_points: 30,
    paid_points: 300,
  });

  const { body } = await postDraw(server, member);

  expect(body.wallet).toMatchObject({ free_points: 0, paid_points: 230 });
});

test('a first copy is marked as new', async () => {
  const { body } = await postDraw(server, await createMember(server));

  expect(body.items[0].is_new).toBe(true);
});

test('a copy of an owned item is not marked as new', async () => {
  const member = await createMember(server);
  const items = server.get(InventoryService).listCatalogItems();
  await grantItems(server, member, ...items.filter(item => !item.is_starter));

  const { body } = await postDraw(server, member);

  expect(body.items[0].is_new).toBe(false);
});

test('50 concurrent draws on 1,000 points give exactly 10 items and a balance of 0', async () => {
  const member = await createMemberWithBalances(server, { paid_points: 1000 });

  const responses = await Promise.all(
    Array.from({ length: 50 }, () => postDraw(server, member)),
  );

  expect(responses.filter(({ status }) => status === 200)).toHaveLength(10);
  expect(
    responses.filter(({ body }) => body.code === 'insufficient_points'),
  ).toHaveLength(40);
  expect(await listOwnedCopies(server, member)).toHaveLength(10);
  expect((await getWallet(server, member)).points).toBe(0);
});

test('concurrent retries of one key return the first result and charge once', async () => {
  const member = await createMemberWithBalances(server, { paid_points: 3000 });
  const fields = { idempotency_key: randomUUID(), count: 10 };

  const [first, second] = await Promise.all([
    postDraw(server, member, fields),
    postDraw(server, member, fields),
  ]);

  expect(second.body).toEqual(first.body);
  expect((await getWallet(server, member)).points).toBe(2000);
});

test('a key is refused for a different request', async () => {
  const member = await createMemberWithBalances(server, { paid_points: 3000 });
  const idempotency_key = randomUUID();
  await postDraw(server, member, { idempotency_key });

  const response = await postDraw(server, member, {
    idempotency_key,
    count: 10,
  });

  expect(response.body.code).toBe('idempotency_key_reused');
});

test('only its owner can read the result of a key', async () => {
  const [member, otherMember] = [
    await createMember(server),
    await createMember(server),
  ];
  const idempotency_key = randomUUID();
  const draw = await postDraw(server, member, { idempotency_key });
  const path = `/shop/operations/${idempotency_key}`;

  expect((await server.request('GET', path, { as: member })).body).toEqual(
    draw.body,
  );
  expect((await server.request('GET', path, { as: otherMember })).status).toBe(
    404,
  );
});

test('a draw for an outdated pool version charges nothing', async () => {
  const member = await createMember(server);

  const response = await postDraw(server, member, { pool_version: 'outdated' });

  expect(response.body.code).toBe('pool_changed');
  expect((await getWallet(server, member)).points).toBe(100);
});

test.each([0, 2, -1, 1.5, '1'])('a count of %j is refused', async count => {
  const response = await postDraw(server, await createMember(server), {
    count,
  });

  expect(response.body.code).toBe('validation_failed');
});

test('a failure between debit and grant changes nothing', async () => {
  const member = await createMember(server);
  let pointsBeforeFailure;
  vi.spyOn(server.get(InventoryService), 'grantItems').mockImplementationOnce(
    async transaction => {
      pointsBeforeFailure = await transaction.getRow(
        'SELECT points FROM wallets WHERE user_id = $1',
        [member.id],
      );
      throw new Error('Simulated failure after the debit.');
    },
  );

  const response = await postDraw(server, member);

  expect([response.status, pointsBeforeFailure]).toEqual([500, { points: 0 }]);
  const state = await server.database.getRow(
    `SELECT points,
       (SELECT count(*) FROM ledger_entries WHERE user_id = $1 AND kind = 'draw') AS entry_count,
       (SELECT count(*) FROM draws WHERE user_id = $1) AS draw_count,
       (SELECT count(*) FROM shop_operations WHERE user_id = $1) AS operation_count,
       (SELECT count(*) FROM inventory WHERE user_id = $1) AS item_count
     FROM wallets WHERE user_id = $1`,
    [member.id],
  );
  expect(state).toEqual({
    points: 100,
    entry_count: 0,
    draw_count: 0,
    operation_count: 0,
    item_count: 0,
  });
});

test.each([
  ['female', 'feminine'],
  ['male', 'masculine'],
] as const)(
  'the odds of a %s member list the unisex and %s shop items',
  async (gender, frame) => {
    const member = await createMember(server, { gender });

    const shop: Shop = (await server.request('GET', '/shop', { as: member }))
      .body;

    const expectedIds = server
      .get(InventoryService)
      .listCatalogItems()
      .filter(
        item => !item.is_starter && ['unisex', frame].includes(item.gender_fit),
      )
      .map(({ id }) => id);
    const listedIds = getItemIds(shop.odds.flatMap(({ items }) => items));
    expect(listedIds.sort()).toEqual(expectedIds.sort());
  },
);

test.each([
  ['female', 'feminine'],
  ['male', 'masculine'],
] as const)(
  'a %s member can draw the featured %s item',
  async (gender, frame) => {
    const member = await createMember(server, { gender });

    const shop: Shop = (await server.request('GET', '/shop', { as: member }))
      .body;

    expect(getItemIds(shop.odds.flatMap(({ items }) => items))).toContain(
      shop.featured_items.find(featured => featured.frame === frame)?.item_id,
    );
  },
);

test('a member without an avatar has no pool', async () => {
  const member = await createMember(server, { has_avatar: false });

  expect((await server.request('GET', '/shop', { as: member })).body.code).toBe(
    'avatar_required',
  );
});
