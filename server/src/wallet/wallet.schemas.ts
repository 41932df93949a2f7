import { z } from 'zod';
import { timestampSchema } from '../http/common.schemas.ts';

const amountsSchema = z.object({
  paid_points: z.int(),
  free_points: z.int(),
  recycle_tokens: z.int(),
});

export type Amounts = z.output<typeof amountsSchema>;

export const walletSchema = amountsSchema
  .extend({
    points: z.int().describe('paid_points plus free_points.'),
    daily_bonus: z.object({ points: z.int(), is_available: z.boolean() }),
  })
  .meta({ id: 'Wallet' });

export type Wallet = z.output<typeof walletSchema>;

export const ledgerEntrySchema = amountsSchema.extend({
  id: z.uuid(),
  kind: z.enum([
    'welcome_bonus',
    'daily_bonus',
    'purchase',
    'draw',
    'recycle',
    'exchange',
    'adjustment',
  ]),
  item_ids: z.array(z.uuid()),
  created_at: timestampSchema,
});

/** Its amounts are signed changes to the balances. */
export type LedgerEntry = z.input<typeof ledgerEntrySchema>;

/** An omitted amount is 0. */
export type NewLedgerEntry = Pick<LedgerEntry, 'kind'> &
  Partial<Amounts & Pick<LedgerEntry, 'item_ids'>>;
