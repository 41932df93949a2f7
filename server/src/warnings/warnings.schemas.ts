import { z } from 'zod';
import { idSchema, timestampSchema } from '../http/common.schemas.ts';
import { createPageSchema } from '../http/pagination.ts';

/** The reason for a warning, a suspension or a removal. */
export const violationSchema = z
  .enum([
    'harassment',
    'sexual_content',
    'spam',
    'fraud',
    'impersonation',
    'underage',
    'other',
  ])
  .meta({ id: 'Violation' });

const warningSchema = z
  .object({
    id: idSchema,
    reason: violationSchema,
    note: z.string().nullable(),
    acknowledged_at: timestampSchema.nullable(),
    created_at: timestampSchema,
  })
  .meta({ id: 'Warning' });

export const warningPageSchema = createPageSchema(warningSchema).meta({
  id: 'WarningPage',
});

export type Violation = z.output<typeof violationSchema>;
export type Warning = z.input<typeof warningSchema>;
