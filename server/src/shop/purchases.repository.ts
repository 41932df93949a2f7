import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.ts';
import type { Receipt } from '../receipts/receipt-verifier.ts';
import type { PurchaseResult } from './shop.schemas.ts';

interface Purchase {
  id: string;
  points: number;
  status: PurchaseResult['status'];
}

interface NewPurchase {
  userId: string;
  receipt: Receipt;
  transactionId: string;
  packId: string;
  points: number;
  priceYen: number;
  time: Date;
}

interface Settlement {
  status: 'granted' | 'failed';
  receipt: Receipt;
  ledgerEntryId?: string;
  time: Date;
}

const PURCHASE_COLUMNS = 'id, points, status';

@Injectable()
export class PurchasesRepository {
  /** Returns the locked row of the store's transaction, inserting it as pending if it is new. */
  findOrInsertPurchase(
    queryable: Queryable,
    purchase: NewPurchase,
  ): Promise<Purchase> {
    const { userId, receipt, transactionId, packId, points, priceYen, time } =
      purchase;
    return queryable.getRow(
      `INSERT INTO purchases (user_id, store, store_transaction_id, store_receipt, pack_id, points, price_yen, updated_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
       ON CONFLICT (store, store_transaction_id) DO UPDATE SET status = purchases.status
       RETURNING ${PURCHASE_COLUMNS}`,
      [
        userId,
        receipt.store,
        transactionId,
        JSON.stringify(receipt),
        packId,
        points,
        priceYen,
        time,
      ],
    );
  }

  settlePurchase(
    queryable: Queryable,
    purchaseId: string,
    settlement: Settlement,
  ): Promise<Purchase> {
    const { status, receipt, ledgerEntryId, time } = settlement;
    return queryable.getRow(
      `UPDATE purchases SET status = $2, store_receipt = $3, ledger_entry_id = $4, updated_at = $5
       WHERE id = $1
       RETURNING ${PURCHASE_COLUMNS}`,
      [purchaseId, status, JSON.stringify(receipt), ledgerEntryId, time],
    );
  }

  async getPricesByEntryId(
    queryable: Queryable,
    ledgerEntryIds: string[],
  ): Promise<Map<string, number>> {
    const rows = await queryable.query<{
      ledger_entry_id: string;
      price_yen: number;
    }>(
      'SELECT ledger_entry_id, price_yen FROM purchases WHERE ledger_entry_id = ANY ($1)',
      [ledgerEntryIds],
    );
    return new Map(rows.map(row => [row.ledger_entry_id, row.price_yen]));
  }
}
