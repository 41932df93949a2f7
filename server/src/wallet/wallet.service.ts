import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { Database, type Transaction } from '../database/database.ts';
import type { Queryable } from '../database/queryable.ts';
import { ApiError, NotFoundError } from '../http/api-error.ts';
import { idSchema } from '../http/common.schemas.ts';
import { loadPage, type Page, type PageQuery } from '../http/pagination.ts';
import { Clock } from '../time/clock.ts';
import { getJapanDate } from '../time/japan-calendar.ts';
import { WalletRepository, type WalletRow } from './wallet.repository.ts';
import type { LedgerEntry, NewLedgerEntry, Wallet } from './wallet.schemas.ts';

const WELCOME_BONUS_POINTS = 100;
const DAILY_BONUS_POINTS = 25;

const entryPositionSchema = z.object({ id: idSchema });

type Payment = Pick<NewLedgerEntry, 'kind' | 'item_ids'> & { cost: number };

@Injectable()
export class WalletService {
  constructor(
    private readonly database: Database,
    private readonly repository: WalletRepository,
    private readonly clock: Clock,
  ) {}

  async openWallet(transaction: Transaction, userId: string): Promise<void> {
    await this.repository.insertWallet(transaction, userId);
    await this.appendEntry(transaction, userId, {
      kind: 'welcome_bonus',
      free_points: WELCOME_BONUS_POINTS,
    });
  }

  async getWallet(
    userId: string,
    queryable: Queryable = this.database,
  ): Promise<Wallet> {
    const row = await this.repository.findWallet(queryable, userId);
    if (!row) {
      throw new NotFoundError();
    }
    return this.presentWallet(row);
  }

  /** Serializes a member's transactions until the commit. Take it before the inventory lock. */
  async lockWallet(transaction: Transaction, userId: string): Promise<Wallet> {
    return this.presentWallet(
      await this.repository.lockWallet(transaction, userId),
    );
  }

  /** Changes the balances by the entry's amounts, and returns the entry's id. */
  appendEntry(
    transaction: Transaction,
    userId: string,
    entry: NewLedgerEntry,
  ): Promise<string> {
    return this.repository.appendEntry(
      transaction,
      userId,
      entry,
      this.clock.getTime(),
    );
  }

  /** Spends free points before paid points. */
  async spendPoints(
    transaction: Transaction,
    userId: string,
    { cost, ...entry }: Payment,
  ): Promise<void> {
    const wallet = await this.lockWallet(transaction, userId);
    if (wallet.points < cost) {
      throw new ApiError(
        409,
        'insufficient_points',
        `The cost is ${cost} points and the balance is ${wallet.points}.`,
      );
    }
    const freeCost = Math.min(cost, wallet.free_points);
    await this.appendEntry(transaction, userId, {
      ...entry,
      free_points: -freeCost,
      paid_points: freeCost - cost,
    });
  }

  async spendTokens(
    transaction: Transaction,
    userId: string,
    { cost, ...entry }: Payment,
  ): Promise<void> {
    const { recycle_tokens } = await this.lockWallet(transaction, userId);
    if (recycle_tokens < cost) {
      throw new ApiError(
        409,
        'insufficient_tokens',
        `The cost is ${cost} tokens and the balance is ${recycle_tokens}.`,
      );
    }
    await this.appendEntry(transaction, userId, {
      ...entry,
      recycle_tokens: -cost,
    });
  }

  /** A repeated claim on one calendar day in Asia/Tokyo changes nothing. */
  claimDailyBonus(userId: string): Promise<Wallet> {
    return this.database.runTransaction(async transaction => {
      const { daily_bonus } = await this.lockWallet(transaction, userId);
      if (daily_bonus.is_available) {
        await this.repository.setLastBonusDate(
          transaction,
          userId,
          getJapanDate(this.clock.getTime()),
        );
        await this.appendEntry(transaction, userId, {
          kind: 'daily_bonus',
          free_points: daily_bonus.points,
        });
      }
      return this.getWallet(userId, transaction);
    });
  }

  listEntries(userId: string, query: PageQuery): Promise<Page<LedgerEntry>> {
    return loadPage(
      query,
      entryPositionSchema,
      (position, limit) =>
        this.repository.listEntries(this.database, userId, {
          afterId: position?.id,
          limit,
        }),
      ({ id }) => ({ id }),
    );
  }

  private presentWallet({ last_bonus_date, ...balances }: WalletRow): Wallet {
    const today = getJapanDate(this.clock.getTime());
    return {
      ...balances,
      daily_bonus: {
        points: DAILY_BONUS_POINTS,
        is_available: last_bonus_date === null || last_bonus_date < today,
      },
    };
  }
}
