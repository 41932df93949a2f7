import { randomUUID } from 'node:crypto';
import type { Item } from '../../../avatar/catalog.ts';
import { type Balances, setDemoBalances } from '../../dev/demo/shop.ts';
import { createTestReceipt } from '../../dev/fakes/fake-receipt-verifier.ts';
import type { Receipt } from '../../src/receipts/receipt-verifier.ts';
import { TOKEN_PRICES } from '../../src/shop/prices.ts';
import type { TestAccount, TestServer } from '../support/test-server.ts';
import { createMember } from './accounts.ts';

/** A balance that is not given is 0. */
export async function createMemberWithBalances(
  server: TestServer,
  balances: Balances,
) {
  const member = await createMember(server);
  await setDemoBalances(server, member.id, { free_points: 0, ...balances });
  return member;
}

export async function getWallet(server: TestServer, member: TestAccount) {
  return (await server.request('GET', '/me/wallet', { as: member })).body;
}

/** An id appears once per copy. Sorted. */
export async function listOwnedCopies(
  server: TestServer,
  member: TestAccount,
): Promise<string[]> {
  const { body } = await server.request('GET', '/me/inventory', { as: member });
  return body.items
    .flatMap((item: { item_id: string; count: number }) =>
      Array(item.count).fill(item.item_id),
    )
    .sort();
}

export async function postDraw(
  server: TestServer,
  member: TestAccount,
  fields: object = {},
) {
  const { pool_version } = (
    await server.request('GET', '/shop', { as: member })
  ).body;
  return server.request('POST', '/shop/draws', {
    as: member,
    body: { idempotency_key: randomUUID(), count: 1, pool_version, ...fields },
  });
}

export function postRecycle(
  server: TestServer,
  member: TestAccount,
  items: Item[],
  fields: object = {},
) {
  return server.request('POST', '/shop/recycles', {
    as: member,
    body: {
      idempotency_key: randomUUID(),
      item_ids: items.map(({ id }) => id),
      token_count: items.reduce((sum, item) => sum + item.recycle_value, 0),
      ...fields,
    },
  });
}

export function postExchange(
  server: TestServer,
  member: TestAccount,
  item: Item,
  fields: object = {},
) {
  return server.request('POST', '/shop/exchanges', {
    as: member,
    body: {
      idempotency_key: randomUUID(),
      item_id: item.id,
      token_count: TOKEN_PRICES[item.rarity],
      ...fields,
    },
  });
}

export function postReceipt(
  server: TestServer,
  member: TestAccount,
  receipt: Receipt,
) {
  return server.request('POST', '/shop/purchases', {
    as: member,
    body: { receipt },
  });
}

/** By default a paid receipt for the pack of 320 yen. */
export function createReceipt(buyer: TestAccount, fields: object = {}) {
  return createTestReceipt({
    buyerId: buyer.id,
    productId: 'points_300',
    ...fields,
  });
}

export function setSpendingLimit(
  server: TestServer,
  member: TestAccount,
  limitYen: number | null,
) {
  return server.request('PUT', '/shop/spending/limit', {
    as: member,
    body: { limit_yen: limitYen },
  });
}
