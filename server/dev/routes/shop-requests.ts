import { randomUUID } from 'node:crypto';
import { InventoryService } from '../../src/inventory/inventory.service.ts';
import { setDemoBalances } from '../demo/shop.ts';
import { createTestReceipt } from '../fakes/fake-receipt-verifier.ts';
import type { RequestContext, RequestFactories } from './request-context.ts';

type Exchange = { idempotency_key: string; item_id: string };

// An exchange is refused for an item that the member owns.
async function createExchange({
  api,
  member,
}: RequestContext): Promise<Exchange> {
  await setDemoBalances(api.services, member.id, { recycle_tokens: 500 });
  await api.database.query('DELETE FROM inventory WHERE user_id = $1', [
    member.id,
  ]);
  const item = api.services
    .get(InventoryService)
    .listCatalogItems()
    .find(({ is_starter }) => !is_starter);
  return { idempotency_key: randomUUID(), item_id: item?.id ?? '' };
}

async function exchangeItem(context: RequestContext): Promise<Exchange> {
  const body = await createExchange(context);
  await context.api.callRoute('POST /shop/exchanges', {
    as: context.member,
    body,
  });
  return body;
}

export const SHOP_REQUESTS: RequestFactories = {
  'POST /me/wallet/daily-bonus': async ({ api }) => ({
    as: await api.createMember(),
  }),
  'PUT /shop/spending/limit': () => ({ body: { limit_yen: 1_000_000 } }),
  'POST /shop/reservations': async ({ api }) => ({
    as: await api.createMember(),
    body: { pack_id: 'points_300' },
  }),
  'POST /shop/purchases': ({ member }) => ({
    body: {
      receipt: createTestReceipt({
        productId: 'points_300',
        buyerId: member.id,
      }),
    },
  }),
  'POST /shop/draws': async ({ api, member }) => {
    await setDemoBalances(api.services, member.id, { free_points: 1000 });
    const { pool_version } = await api.callRoute<{ pool_version: string }>(
      'GET /shop',
      { as: member },
    );
    return { body: { idempotency_key: randomUUID(), count: 10, pool_version } };
  },
  'POST /shop/exchanges': async context => ({
    body: await createExchange(context),
  }),
  'POST /shop/recycles': async context => ({
    body: {
      idempotency_key: randomUUID(),
      item_ids: [(await exchangeItem(context)).item_id],
    },
  }),
  'GET /shop/operations/{idempotency_key}': async context => ({
    path: { idempotency_key: (await exchangeItem(context)).idempotency_key },
  }),
};
