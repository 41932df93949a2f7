import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import type { PageQuery } from '../http/pagination.ts';
import {
  InvalidReceiptError,
  type Receipt,
  ReceiptVerifier,
} from '../receipts/receipt-verifier.ts';
import { Clock } from '../time/clock.ts';
import { WalletService } from '../wallet/wallet.service.ts';
import { findPointPack } from './prices.ts';
import { PurchasesRepository } from './purchases.repository.ts';
import type { HistoryPage, PurchaseResult } from './shop.schemas.ts';
import type { Buyer } from './spending.repository.ts';
import { SpendingService } from './spending.service.ts';

@Injectable()
export class PurchasesService {
  constructor(
    private readonly database: Database,
    private readonly repository: PurchasesRepository,
    private readonly verifier: ReceiptVerifier,
    private readonly wallets: WalletService,
    private readonly spending: SpendingService,
    private readonly clock: Clock,
  ) {}

  /**
   * The store's transaction id is the idempotency key. The spending limit does
   * not apply here: a paid receipt means that the store has already charged.
   */
  async redeemReceipt(buyer: Buyer, receipt: Receipt): Promise<PurchaseResult> {
    const userId = buyer.id;
    const { transactionId, productId, buyerId, quantity, state } =
      this.verifier.verifyReceipt(receipt);
    if (buyerId !== userId) {
      throw new ApiError(
        409,
        'receipt_of_other_account',
        'The receipt names a different buyer.',
      );
    }
    const pack = findPointPack(productId);
    if (!pack) {
      throw new InvalidReceiptError(
        `productId "${productId}" is not a point pack`,
      );
    }
    return this.database.runTransaction(async transaction => {
      await this.wallets.lockWallet(transaction, userId);
      const time = this.clock.getTime();
      const priceYen = pack.price_yen * quantity;
      let purchase = await this.repository.findOrInsertPurchase(transaction, {
        userId,
        receipt,
        transactionId,
        packId: pack.id,
        points: pack.points * quantity,
        priceYen,
        time,
      });
      if (purchase.status === 'pending' && state !== 'pending') {
        const isPaid = state === 'paid';
        const ledgerEntryId = isPaid
          ? await this.wallets.appendEntry(transaction, userId, {
              kind: 'purchase',
              paid_points: purchase.points,
            })
          : undefined;
        purchase = await this.repository.settlePurchase(
          transaction,
          purchase.id,
          {
            status: isPaid ? 'granted' : 'failed',
            receipt,
            ledgerEntryId,
            time,
          },
        );
        await this.spending.consumeReservation(transaction, buyer, priceYen);
      }
      return {
        status: purchase.status,
        points: purchase.points,
        wallet: await this.wallets.getWallet(userId, transaction),
      };
    });
  }

  /** The ledger, with the price of each purchase. */
  async listHistory(userId: string, query: PageQuery): Promise<HistoryPage> {
    const page = await this.wallets.listEntries(userId, query);
    const prices = await this.repository.getPricesByEntryId(
      this.database,
      page.items.map(({ id }) => id),
    );
    return {
      ...page,
      items: page.items.map(entry => ({
        ...entry,
        price_yen: prices.get(entry.id) ?? null,
      })),
    };
  }
}
