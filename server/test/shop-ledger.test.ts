import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTestReceipt } from '../dev/fakes/fake-receipt-verifier.ts';
import { InventoryService } from '../src/inventory/inventory.service.ts';
import { POINT_PACKS } from '../src/shop/prices.ts';
import { ShopService } from '../src/shop/shop.service.ts';
import { WalletService } from '../src/wallet/wallet.service.ts';
import { createMember } from './factories/accounts.ts';
import {
  getWallet,
  listOwnedCopies,
  postDraw,
  postExchange,
  postReceipt,
  postRecycle,
} from './factories/shop.ts';
import { type TestAccount, useTestServer } from './support/test-server.ts';

const server = useTestServer();

async function listLedgerEntries(userId: string) {
  const page = await server
    .get(WalletService)
    .listEntries(userId, { limit: 1000 });
  return page.items;
}

const actionArbitrary = fc.record({
  kind: fc.constantFrom(
    'purchase',
    'draw',
    'ten_draws',
    'recycle',
    'exchange',
    'bonus',
  ),
  index: fc.nat(300),
});

async function runAction(
  member: TestAccount,
  { kind, index }: { kind: string; index: number },
) {
  const items = server.get(InventoryService).listCatalogItems();
  const packIndex = index % POINT_PACKS.length;
  switch (kind) {
    case 'purchase':
      // Few transaction ids, so that receipts repeat.
      return postReceipt(
        server,
        member,
        createTestReceipt({
          buyerId: member.id,
          productId: POINT_PACKS[packIndex]!.id,
          transactionId: `${member.id}-${index % 6}`,
        }),
      );
    case 'draw':
      return postDraw(server, member);
    case 'ten_draws':
      return postDraw(server, member, { count: 10 });
    case 'recycle': {
      const ownedIds = (await listOwnedCopies(server, member)).slice(
        0,
        1 + (index % 10),
      );
      return postRecycle(
        server,
        member,
        ownedIds.map(id => items.find(item => item.id === id)!),
      );
    }
    case 'exchange':
      return postExchange(server, member, items[index % items.length]!);
    default:
      return server.request('POST', '/me/wallet/daily-bonus', { as: member });
  }
}

test('after random concurrent actions, every balance equals its ledger sum and none was ever negative', async () => {
  const seenKinds = new Set<string>();
  const batchesArbitrary = fc.array(
    fc.array(actionArbitrary, { minLength: 1, maxLength: 4 }),
    { minLength: 6, maxLength: 12 },
  );

  await fc.assert(
    fc.asyncProperty(batchesArbitrary, async batches => {
      const member = await createMember(server);
      for (const batch of batches) {
        const responses = await Promise.all(
          batch.map(action => runAction(member, action)),
        );
        expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
      }

      const sums = { paid_points: 0, free_points: 0, recycle_tokens: 0 };
      let copyCount = 0;
      for (const entry of (await listLedgerEntries(member.id)).reverse()) {
        sums.paid_points += entry.paid_points;
        sums.free_points += entry.free_points;
        sums.recycle_tokens += entry.recycle_tokens;
        copyCount +=
          entry.item_ids.length * (entry.kind === 'recycle' ? -1 : 1);
        seenKinds.add(entry.kind);
        expect(Math.min(...Object.values(sums))).toBeGreaterThanOrEqual(0);
      }
      expect(await getWallet(server, member)).toMatchObject(sums);
      expect(await listOwnedCopies(server, member)).toHaveLength(copyCount);
    }),
    { seed: 6, numRuns: 30 },
  );

  expect([...seenKinds]).toEqual(
    expect.arrayContaining(['purchase', 'draw', 'recycle', 'exchange']),
  );
}, 120_000);

test('deleting the shop data keeps the ledger', async () => {
  const member = await createMember(server);
  await postDraw(server, member);

  await server.database.runTransaction(transaction =>
    server.get(ShopService).deleteShopData(transaction, member.id),
  );

  expect(
    await server.database.query('SELECT FROM draws WHERE user_id = $1', [
      member.id,
    ]),
  ).toEqual([]);
  expect(await listLedgerEntries(member.id)).toHaveLength(2);
});
