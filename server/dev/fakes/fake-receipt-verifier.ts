import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import {
  InvalidReceiptError,
  type Receipt,
  ReceiptVerifier,
  type StoreTransaction,
} from '../../src/receipts/receipt-verifier.ts';

const testTransactionSchema = z.object({
  transactionId: z.string().default(() => randomUUID()),
  productId: z.string(),
  buyerId: z.string(),
  quantity: z.int().default(1),
  state: z.enum(['paid', 'pending', 'revoked']).default('paid'),
});

/** A test receipt is the transaction's unsigned JSON, as the app's fake store writes it. */
export function createTestReceipt(
  transaction: z.input<typeof testTransactionSchema>,
): Receipt {
  return {
    store: 'app_store',
    signed_transaction: JSON.stringify(
      testTransactionSchema.parse(transaction),
    ),
  };
}

export class FakeReceiptVerifier extends ReceiptVerifier {
  verifyReceipt(receipt: Receipt): StoreTransaction {
    const text =
      receipt.store === 'app_store'
        ? receipt.signed_transaction
        : receipt.purchase_json;
    try {
      return testTransactionSchema.parse(JSON.parse(text));
    } catch {
      throw new InvalidReceiptError('it is not a test receipt');
    }
  }
}
