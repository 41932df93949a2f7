import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.ts';
import type { Amounts, LedgerEntry, NewLedgerEntry } from './wallet.schemas.ts';

export interface WalletRow extends Amounts {
  points: number;
  last_bonus_date: string | null;
}

const SELECT_WALLET =
  'SELECT points, paid_points, free_points, recycle_tokens, last_bonus_date FROM wallets WHERE user_id = $1';
const ENTRY_COLUMNS =
  'id, kind, paid_points, free_points, recycle_tokens, item_ids, created_at';

@Injectable()
export class WalletRepository {
  async insertWallet(queryable: Queryable, userId: string): Promise<void> {
    await queryable.query('INSERT INTO wallets (user_id) VALUES ($1)', [
      userId,
    ]);
  }

  findWallet(
    queryable: Queryable,
    userId: string,
  ): Promise<WalletRow | undefined> {
    return queryable.findRow(SELECT_WALLET, [userId]);
  }

  lockWallet(queryable: Queryable, userId: string): Promise<WalletRow> {
    return queryable.getRow(`${SELECT_WALLET} FOR NO KEY UPDATE`, [userId]);
  }

  async setLastBonusDate(
    queryable: Queryable,
    userId: string,
    date: string,
  ): Promise<void> {
    await queryable.query(
      'UPDATE wallets SET last_bonus_date = $2 WHERE user_id = $1',
      [userId, date],
    );
  }

  /** The only statement that changes a balance. Returns the entry's id. */
  async appendEntry(
    queryable: Queryable,
    userId: string,
    entry: NewLedgerEntry,
    time: Date,
  ): Promise<string> {
    const {
      kind,
      paid_points = 0,
      free_points = 0,
      recycle_tokens = 0,
      item_ids = [],
    } = entry;
    const { id } = await queryable.getRow<{ id: string }>(
      `WITH wallet AS (
         UPDATE wallets SET
           paid_points = paid_points + $3,
           free_points = free_points + $4,
           recycle_tokens = recycle_tokens + $5
         WHERE user_id = $1
         RETURNING user_id
       )
       INSERT INTO ledger_entries (user_id, kind, paid_points, free_points, recycle_tokens, item_ids, created_at)
       SELECT user_id, $2, $3, $4, $5, $6, $7 FROM wallet
       RETURNING id`,
      [userId, kind, paid_points, free_points, recycle_tokens, item_ids, time],
    );
    return id;
  }

  /** Newest first, starting after the entry `afterId`. */
  listEntries(
    queryable: Queryable,
    userId: string,
    { afterId, limit }: { afterId?: string; limit: number },
  ): Promise<LedgerEntry[]> {
    return queryable.query(
      `SELECT ${ENTRY_COLUMNS} FROM ledger_entries
       WHERE user_id = $1
         AND ($2::uuid IS NULL OR entry_number < (SELECT entry_number FROM ledger_entries WHERE id = $2 AND user_id = $1))
       ORDER BY entry_number DESC
       LIMIT $3`,
      [userId, afterId, limit],
    );
  }
}
