import { randomUUID } from 'node:crypto';
import { getOption, type Item } from '../../../avatar/catalog.ts';
import { InventoryService } from '../../src/inventory/inventory.service.ts';
import { TOKEN_PRICES } from '../../src/shop/prices.ts';
import type { ExchangeRequest } from '../../src/shop/shop.schemas.ts';
import { setDemoBalances } from '../demo/shop.ts';
import { createTestReceipt } from '../fakes/fake-receipt-verifier.ts';
import type { RequestContext, RequestFactories } from './request-context.ts';

function getTradedItem({ api }: RequestContext): Item {
  return getOption(
    api.services.get(InventoryService).listCatalogItems(),
    'yukata_ecru',
  );
}

// An exchange is refused for an item that the member owns.
async function createExchange(
  context: RequestContext,
): Promise<ExchangeRequest> {
  const { api, member } = context;
  const { id, rarity } = getTradedItem(context);
  const price = TOKEN_PRICES[rarity];
  await setDemoBalances(api.services, member.id, { recycle_tokens: price });
  await api.database.query('DELETE FROM inventory WHERE user_id = $1', [
    member.id,
  ]);
  return { idempotency_key: randomUUID(), item_id: id, token_count: price };
}

async function exchangeItem(context: RequestContext): Promise<ExchangeRequest> {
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
      token_count: getTradedItem(context).recycle_value,
    },
  }),
  'GET /shop/operations/{idempotency_key}': async context => ({
    path: { idempotency_key: (await exchangeItem(context)).idempotency_key },
  }),
};
