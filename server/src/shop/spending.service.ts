import { Injectable } from '@nestjs/common';
import { Database, type Transaction } from '../database/database.ts';
import { ApiError, NotFoundError } from '../http/api-error.ts';
import { Clock } from '../time/clock.ts';
import { addMilliseconds, DAY_MS } from '../time/durations.ts';
import { WalletService } from '../wallet/wallet.service.ts';
import { findPointPack } from './prices.ts';
import type { Spending } from './shop.schemas.ts';
import { type Buyer, SpendingRepository } from './spending.repository.ts';

// A pending payment, such as cash at a convenience store, can take days.
export const RESERVATION_LIFETIME_MS = 3 * DAY_MS;

function assertWithinLimit(
  { spent_yen, limit_yen }: Spending,
  reservedYen: number,
  priceYen: number,
): void {
  if (limit_yen === null) {
    return;
  }
  const availableYen = limit_yen - spent_yen;
  if (priceYen > availableYen) {
    throw new ApiError(
      409,
      'spending_limit_reached',
      `The price is ${priceYen} yen, spent_yen is ${spent_yen} and limit_yen is ${limit_yen}.`,
    );
  }
  if (priceYen > availableYen - reservedYen) {
    throw new ApiError(
      409,
      'earlier_purchase_unfinished',
      `The price is ${priceYen} yen, and unfinished purchases reserve ${reservedYen} of the remaining ${availableYen}.`,
    );
  }
}

/** The monthly spending limit. It is enforced by reserving a pack's price before the store charges. */
@Injectable()
export class SpendingService {
  constructor(
    private readonly database: Database,
    private readonly repository: SpendingRepository,
    private readonly wallets: WalletService,
    private readonly clock: Clock,
  ) {}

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

  /** Reserves also without a limit, because the member can set one during the payment. */
  async reservePack(buyer: Buyer, packId: string): Promise<void> {
    const pack = findPointPack(packId);
    if (!pack) {
      throw new NotFoundError();
    }
    await this.database.runTransaction(async transaction => {
      await this.wallets.lockWallet(transaction, buyer.id);
      const time = this.clock.getTime();
      assertWithinLimit(
        await this.repository.getSpending(transaction, buyer.id, time),
        await this.repository.getReservedYen(transaction, buyer, time),
        pack.price_yen,
      );
      await this.repository.increaseReservation(
        transaction,
        buyer,
        pack.price_yen,
        addMilliseconds(time, RESERVATION_LIFETIME_MS),
      );
    });
  }

  /** For a purchase that `transaction` settles under the wallet lock. */
  consumeReservation(
    transaction: Transaction,
    buyer: Buyer,
    priceYen: number,
  ): Promise<void> {
    return this.repository.decreaseReservation(transaction, buyer, priceYen);
  }

  /** Keeps the reservations of the member's other devices. */
  releaseReservation(buyer: Buyer): Promise<void> {
    return this.repository.deleteReservation(this.database, buyer);
  }
}
