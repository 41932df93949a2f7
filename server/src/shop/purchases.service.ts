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
import { POINT_PACKS } from './prices.ts';
import { PurchasesRepository } from './purchases.repository.ts';
import type { HistoryPage, PurchaseResult, Spending } from './shop.schemas.ts';

@Injectable()
export class PurchasesService {
  constructor(
    private readonly database: Database,
    private readonly repository: PurchasesRepository,
    private readonly verifier: ReceiptVerifier,
    private readonly wallets: WalletService,
    private readonly clock: Clock,
  ) {}

  /**
   * The store's transaction id is the idempotency key. The spending limit does
   * not apply here: a paid receipt means that the store has already charged.
   */
  async redeemReceipt(
    userId: string,
    receipt: Receipt,
  ): Promise<PurchaseResult> {
    const { transactionId, productId, buyerId, quantity, state } =
      this.verifier.verifyReceipt(receipt);
    if (buyerId !== userId) {
      throw new ApiError(
        409,
        'receipt_of_other_account',
        'The receipt names a different buyer.',
      );
    }
    const pack = POINT_PACKS.find(({ id }) => id === productId);
    if (!pack) {
      throw new InvalidReceiptError(
        `productId "${productId}" is not a point pack`,
      );
    }
    return this.database.runTransaction(async transaction => {
      await this.wallets.lockWallet(transaction, userId);
      const time = this.clock.getTime();
      let purchase = await this.repository.findOrInsertPurchase(transaction, {
        userId,
        receipt,
        transactionId,
        packId: pack.id,
        points: pack.points * quantity,
        priceYen: pack.price_yen * quantity,
        time,
      });
      if (purchase.status === 'pending' && state === 'paid') {
        const ledgerEntryId = await this.wallets.appendEntry(
          transaction,
          userId,
          { kind: 'purchase', paid_points: purchase.points },
        );
        purchase = await this.repository.settlePurchase(
          transaction,
          purchase.id,
          { status: 'granted', receipt, ledgerEntryId, time },
        );
      } else if (purchase.status === 'pending' && state === 'revoked') {
        purchase = await this.repository.settlePurchase(
          transaction,
          purchase.id,
          { status: 'failed', receipt, time },
        );
      }
      return {
        status: purchase.status,
        points: purchase.points,
        wallet: await this.wallets.getWallet(userId, transaction),
      };
    });
  }

  getSpending(userId: string): Promise<Spending> {
    return this.repository.getSpending(
      this.database,
      userId,
      this.clock.getTime(),
    );
  }

  async setSpendingLimit(
    userId: string,
    limitYen: number | null,
  ): Promise<Spending> {
    await this.repository.upsertSpendingLimit(this.database, userId, limitYen);
    return this.getSpending(userId);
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
