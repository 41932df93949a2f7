import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { fitsFrame } from '../../../avatar/catalog.ts';
import { Database } from '../../src/database/database.ts';
import { InventoryService } from '../../src/inventory/inventory.service.ts';
import { PurchasesService } from '../../src/shop/purchases.service.ts';
import { ShopService } from '../../src/shop/shop.service.ts';
import { DAY_MS, HOUR_MS } from '../../src/time/durations.ts';
import { WalletService } from '../../src/wallet/wallet.service.ts';
import { createTestReceipt } from '../fakes/fake-receipt-verifier.ts';
import type { DemoContext, ServiceLocator } from './demo-context.ts';

export const balancesSchema = z
  .object({
    paid_points: z.int().min(0),
    free_points: z.int().min(0),
    recycle_tokens: z.int().min(0),
  })
  .partial();

export type Balances = z.output<typeof balancesSchema>;

/** Sets the given balances with one ledger entry. */
export function setDemoBalances(
  services: ServiceLocator,
  userId: string,
  balances: Balances,
): Promise<void> {
  const wallets = services.get(WalletService);
  return services.get(Database).runTransaction(async transaction => {
    const current = await wallets.lockWallet(transaction, userId);
    const target = { ...current, ...balances };
    await wallets.appendEntry(transaction, userId, {
      kind: 'adjustment',
      paid_points: target.paid_points - current.paid_points,
      free_points: target.free_points - current.free_points,
      recycle_tokens: target.recycle_tokens - current.recycle_tokens,
    });
  });
}

/** Leaves Hana with 1,240 points, 85 tokens, duplicates and three weeks of history. */
export async function seedShop({
  services,
  clock,
  getMember,
}: DemoContext): Promise<void> {
  const userId = getMember('hana').id;
  const shop = services.get(ShopService);
  const inventory = services.get(InventoryService);
  const { pool_version } = await shop.getShop(userId);

  async function buyPack(productId: string): Promise<void> {
    await services
      .get(PurchasesService)
      .redeemReceipt(
        { id: userId, sessionId: randomUUID() },
        createTestReceipt({ productId, buyerId: userId }),
      );
  }
  async function drawItems(count: 1 | 10): Promise<void> {
    await shop.drawItems(userId, {
      idempotency_key: randomUUID(),
      count,
      pool_version,
    });
  }
  async function claimBonusNextDay(): Promise<void> {
    clock.advanceTime(DAY_MS);
    await services.get(WalletService).claimDailyBonus(userId);
    clock.advanceTime(HOUR_MS / 4);
  }

  const items = inventory
    .listCatalogItems()
    .filter(item => !item.is_starter && fitsFrame(item, 'feminine'));
  const normalIds = items
    .filter(({ rarity }) => rarity === 'normal')
    .map(({ id }) => id);
  const recycledItems = [
    ...items.filter(({ rarity }) => rarity === 'normal').slice(0, 5),
    ...items.filter(({ rarity }) => rarity === 'rare').slice(0, 3),
  ];
  const recycledIds = recycledItems.map(({ id }) => id);
  const duplicateIds = normalIds.filter((_id, index) => index % 25 === 10);

  clock.advanceTime(-21 * DAY_MS);
  await services
    .get(Database)
    .runTransaction(transaction =>
      inventory.grantItems(transaction, userId, [
        ...recycledIds,
        ...duplicateIds,
        ...duplicateIds,
      ]),
    );
  await setDemoBalances(services, userId, { free_points: 140 });
  await buyPack('points_1000');
  await drawItems(10);

  clock.advanceTime(15 * DAY_MS);
  await buyPack('points_1000');
  await drawItems(1);
  await drawItems(1);
  await claimBonusNextDay();
  await claimBonusNextDay();
  await shop.recycleItems(userId, {
    idempotency_key: randomUUID(),
    item_ids: recycledIds,
    token_count: recycledItems.reduce(
      (sum, item) => sum + item.recycle_value,
      0,
    ),
  });
  await claimBonusNextDay();
  await buyPack('points_300');
  await drawItems(1);
  await claimBonusNextDay();
}
