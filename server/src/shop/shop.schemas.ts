import { z } from 'zod';
import { FRAMES } from '../../../avatar/appearance.ts';
import { raritySchema } from '../avatar-art/avatar-catalog.schemas.ts';
import { idSchema } from '../http/common.schemas.ts';
import { createPageSchema } from '../http/pagination.ts';
import { receiptSchema } from '../receipts/receipt-verifier.ts';
import { ledgerEntrySchema, walletSchema } from '../wallet/wallet.schemas.ts';
import { GUARANTEED_DRAW_COUNT } from './draw-pool.ts';

export const MAX_RECYCLE_COUNT = 1000;
const MAX_SPENDING_LIMIT_YEN = 1_000_000;

const probabilitiesSchema = z.object({
  probability: z.number(),
  guaranteed_probability: z
    .number()
    .describe('For the last of ten draws when the first nine are all normal.'),
});

const rarityOddsSchema = probabilitiesSchema
  .extend({
    rarity: raritySchema,
    items: z.array(probabilitiesSchema.extend({ item_id: z.uuid() })),
  })
  .meta({ id: 'RarityOdds' });

export const shopSchema = z
  .object({
    packs: z.array(
      z
        .object({ id: z.string(), points: z.int(), price_yen: z.int() })
        .meta({ id: 'PointPack' }),
    ),
    points_per_draw: z.int(),
    token_prices: z.object({
      normal: z.int(),
      rare: z.int(),
      super_rare: z.int(),
    }),
    max_recycle_count: z.int(),
    featured_items: z.array(
      z.object({ frame: z.enum(FRAMES), item_id: z.uuid() }),
    ),
    pool_version: z.string(),
    odds: z.array(rarityOddsSchema),
  })
  .meta({ id: 'Shop' });

export const idempotencyKeySchema = z.string().regex(/^[\w-]{8,64}$/);

const operationRequestSchema = z.object({
  idempotency_key: idempotencyKeySchema,
});

export const drawRequestSchema = operationRequestSchema.extend({
  count: z.union([z.literal(1), z.literal(GUARANTEED_DRAW_COUNT)]),
  pool_version: z.string().regex(/^\w{1,64}$/),
});

const tokenCountSchema = z
  .int()
  .min(0)
  .describe('The amount that the member confirmed.');

export const recycleRequestSchema = operationRequestSchema.extend({
  item_ids: z
    .array(idSchema)
    .min(1)
    .max(MAX_RECYCLE_COUNT)
    .describe('An id appears once per copy.'),
  token_count: tokenCountSchema,
});

export const exchangeRequestSchema = operationRequestSchema.extend({
  item_id: idSchema,
  token_count: tokenCountSchema,
});

export const operationResultSchema = z
  .object({
    kind: z.enum(['draw', 'recycle', 'exchange']),
    items: z.array(
      z
        .object({
          item_id: z.uuid(),
          is_new: z
            .boolean()
            .describe('The member did not own the item before.'),
        })
        .meta({ id: 'OperationItem' }),
    ),
    wallet: walletSchema.describe(
      'The current balances, also in the answer to a retry.',
    ),
  })
  .meta({ id: 'OperationResult' });

export const purchaseRequestSchema = z.object({ receipt: receiptSchema });

export const purchaseResultSchema = z
  .object({
    status: z.enum(['pending', 'granted', 'failed']),
    points: z.int(),
    wallet: walletSchema,
  })
  .meta({ id: 'PurchaseResult' });

export const reservationRequestSchema = z.object({
  pack_id: z.string().max(64),
});

export const spendingLimitSchema = z.object({
  limit_yen: z.int().min(0).max(MAX_SPENDING_LIMIT_YEN).nullable(),
});

export const spendingSchema = spendingLimitSchema
  .extend({ spent_yen: z.int() })
  .meta({
    id: 'Spending',
    description: 'Purchases in the current calendar month in Asia/Tokyo.',
  });

export const historyPageSchema = createPageSchema(
  ledgerEntrySchema
    .extend({ price_yen: z.int().nullable() })
    .meta({ id: 'HistoryEntry' }),
).meta({ id: 'HistoryPage' });

export type Shop = z.output<typeof shopSchema>;
export type DrawRequest = z.output<typeof drawRequestSchema>;
export type RecycleRequest = z.output<typeof recycleRequestSchema>;
export type ExchangeRequest = z.output<typeof exchangeRequestSchema>;
export type OperationResult = z.output<typeof operationResultSchema>;
export type OperationItem = OperationResult['items'][number];
export type PurchaseRequest = z.output<typeof purchaseRequestSchema>;
export type PurchaseResult = z.output<typeof purchaseResultSchema>;
export type ReservationRequest = z.output<typeof reservationRequestSchema>;
export type SpendingLimit = z.output<typeof spendingLimitSchema>;
export type Spending = z.output<typeof spendingSchema>;
export type HistoryPage = z.input<typeof historyPageSchema>;
