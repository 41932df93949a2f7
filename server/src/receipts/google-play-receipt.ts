import { type KeyObject, verify } from 'node:crypto';
import { z } from 'zod';
import { idSchema } from '../http/common.schemas.ts';
import type { StoreTransaction } from './receipt-verifier.ts';

// Any other purchaseState is treated as pending, which grants nothing and is not final.
const FINAL_STATES: Record<number, StoreTransaction['state']> = {
  0: 'paid',
  1: 'revoked',
};

export interface GooglePlaySettings {
  publicKey: KeyObject;
  packageName: string;
}

const purchaseSchema = z.object({
  purchaseToken: z.string().min(1),
  packageName: z.string(),
  productId: z.string(),
  obfuscatedAccountId: idSchema,
  purchaseState: z.int(),
  quantity: z.int().positive().default(1),
});

/** Verifies a Play Billing purchase offline, or throws. */
export function verifyGooglePlayPurchase(
  purchaseJson: string,
  signature: string,
  settings: GooglePlaySettings,
): StoreTransaction {
  if (
    !verify(
      'sha1',
      Buffer.from(purchaseJson),
      settings.publicKey,
      Buffer.from(signature, 'base64'),
    )
  ) {
    throw new Error('signature does not match purchase_json');
  }
  const purchase = purchaseSchema.parse(JSON.parse(purchaseJson));
  if (purchase.packageName !== settings.packageName) {
    throw new Error(`packageName is not ${settings.packageName}`);
  }
  return {
    transactionId: purchase.purchaseToken,
    productId: purchase.productId,
    buyerId: purchase.obfuscatedAccountId,
    quantity: purchase.quantity,
    state: FINAL_STATES[purchase.purchaseState] ?? 'pending',
  };
}
