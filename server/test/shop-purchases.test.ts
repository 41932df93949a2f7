import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createMember } from './factories/accounts.ts';
import {
  createReceipt,
  getWallet,
  postDraw,
  postReceipt,
  setSpendingLimit,
} from './factories/shop.ts';
import { useTestServer } from './support/test-server.ts';

const server = useTestServer();

test.each([
  ['points_300', 1, 300],
  ['points_1000', 2, 2000],
  ['points_3200', 1, 3200],
])(
  '%s in quantity %i grants %i paid points',
  async (productId, quantity, points) => {
    const member = await createMember(server);

    const { body } = await postReceipt(
      server,
      member,
      createReceipt(member, { productId, quantity }),
    );

    expect(body).toMatchObject({
      status: 'granted',
      points,
      wallet: { paid_points: points },
    });
  },
);

test('points that the client names are ignored', async () => {
  const member = await createMember(server);

  const { body } = await server.request('POST', '/shop/purchases', {
    as: member,
    body: {
      receipt: createReceipt(member),
      points: 3200,
      pack_id: 'points_3200',
    },
  });

  expect(body.wallet.paid_points).toBe(300);
});

test('an unknown product is refused', async () => {
  const member = await createMember(server);

  const response = await postReceipt(
    server,
    member,
    createReceipt(member, { productId: 'points_9000' }),
  );

  expect(response.body.code).toBe('invalid_receipt');
});

test('one receipt sent twice at once is credited once', async () => {
  const member = await createMember(server);
  const receipt = createReceipt(member);

  const responses = await Promise.all([
    postReceipt(server, member, receipt),
    postReceipt(server, member, receipt),
  ]);

  expect(responses.map(({ body }) => body.status)).toEqual([
    'granted',
    'granted',
  ]);
  expect((await getWallet(server, member)).paid_points).toBe(300);
});

test('a receipt that another account also sends is credited once, to its buyer', async () => {
  const [buyer, otherMember] = [
    await createMember(server),
    await createMember(server),
  ];
  const receipt = createReceipt(buyer);

  const before = await postReceipt(server, otherMember, receipt);
  await postReceipt(server, buyer, receipt);
  const after = await postReceipt(server, otherMember, receipt);

  expect([before.body.code, after.body.code]).toEqual([
    'receipt_of_other_account',
    'receipt_of_other_account',
  ]);
  expect((await getWallet(server, buyer)).paid_points).toBe(300);
  expect((await getWallet(server, otherMember)).paid_points).toBe(0);
});

test('a pending purchase is credited when its paid receipt arrives', async () => {
  const member = await createMember(server);
  const transactionId = randomUUID();

  const pending = await postReceipt(
    server,
    member,
    createReceipt(member, { transactionId, state: 'pending' }),
  );
  const paid = await postReceipt(
    server,
    member,
    createReceipt(member, { transactionId }),
  );

  expect(pending.body).toMatchObject({
    status: 'pending',
    wallet: { paid_points: 0 },
  });
  expect(paid.body).toMatchObject({
    status: 'granted',
    wallet: { paid_points: 300 },
  });
});

test('a revoked purchase stays failed when its earlier receipt arrives', async () => {
  const member = await createMember(server);
  const transactionId = randomUUID();
  await postReceipt(
    server,
    member,
    createReceipt(member, { transactionId, state: 'revoked' }),
  );

  const { body } = await postReceipt(
    server,
    member,
    createReceipt(member, { transactionId }),
  );

  expect(body).toMatchObject({ status: 'failed', wallet: { paid_points: 0 } });
});

test('the history pages through the ledger, newest first, with prices and items', async () => {
  const member = await createMember(server);
  await postReceipt(server, member, createReceipt(member));
  const draw = await postDraw(server, member);

  const first = await server.request('GET', '/shop/history', {
    as: member,
    query: { limit: '2' },
  });
  const second = await server.request('GET', '/shop/history', {
    as: member,
    query: { cursor: first.body.next_cursor },
  });

  expect(first.body.items).toMatchObject([
    {
      kind: 'draw',
      free_points: -100,
      item_ids: [draw.body.items[0].item_id],
      price_yen: null,
    },
    { kind: 'purchase', paid_points: 300, price_yen: 320 },
  ]);
  expect(second.body).toMatchObject({
    items: [{ kind: 'welcome_bonus' }],
    next_cursor: null,
  });
});

test('the data export holds the ledger, the purchases and the spending limit', async () => {
  const member = await createMember(server);
  await setSpendingLimit(server, member, 3000);
  await postReceipt(server, member, createReceipt(member));
  await postDraw(server, member);

  const { body } = await server.request('GET', '/me/export', { as: member });

  expect(body.records).toMatchObject({
    points_history: [
      { kind: 'welcome_bonus', free_points: 100 },
      { kind: 'purchase', paid_points: 300 },
      { kind: 'draw', free_points: -100, item_ids: [expect.any(String)] },
    ],
    purchases: [{ pack_id: 'points_300', price_yen: 320, status: 'granted' }],
    spending_limit: [{ limit_yen: 3000 }],
  });
});
