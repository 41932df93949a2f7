import { z } from 'zod';
import { ApiError } from '../http/api-error.ts';

const MAX_RECEIPT_LENGTH = 16_384;

export const receiptSchema = z
  .discriminatedUnion('store', [
    z.object({
      store: z.literal('app_store'),
      signed_transaction: z
        .string()
        .max(MAX_RECEIPT_LENGTH)
        .describe('The JWS of a StoreKit 2 transaction.'),
    }),
    z.object({
      store: z.literal('google_play'),
      purchase_json: z
        .string()
        .max(MAX_RECEIPT_LENGTH)
        .describe('The original JSON text, unchanged.'),
      signature: z.string().max(MAX_RECEIPT_LENGTH),
    }),
  ])
  .meta({ id: 'Receipt' });

export type Receipt = z.output<typeof receiptSchema>;

/** What a store has signed about one purchase. */
export interface StoreTransaction {
  /** Unique within its store. */
  transactionId: string;
  productId: string;
  /** The id of the member that the app passed to the store. */
  buyerId: string;
  quantity: number;
  state: 'paid' | 'pending' | 'revoked';
}

export class InvalidReceiptError extends ApiError {
  constructor(reason: string) {
    super(400, 'invalid_receipt', `The receipt is invalid: ${reason}.`);
  }
}

export abstract class ReceiptVerifier {
  /** Throws an `ApiError` unless the store signed `receipt` for this app. */
  abstract verifyReceipt(receipt: Receipt): StoreTransaction;
}
