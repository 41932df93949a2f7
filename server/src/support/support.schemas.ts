import { z } from 'zod';
import { idSchema, timestampSchema } from '../http/common.schemas.ts';
import { createPageSchema } from '../http/pagination.ts';
import { createTextSchema } from '../text/text.schemas.ts';

export const supportTextSchema = createTextSchema({ maxLength: 2000 });

export const supportTopicSchema = z
  .enum([
    'account',
    'verification',
    'purchase',
    'safety',
    'bug',
    'appeal',
    'other',
  ])
  .meta({ id: 'SupportTopic' });

export const newSupportRequestSchema = z
  .object({ topic: supportTopicSchema, body: supportTextSchema })
  .meta({ id: 'NewSupportRequest' });

export const supportRequestSchema = z
  .object({
    id: idSchema,
    topic: supportTopicSchema,
    body: z.string(),
    answer: z.string().nullable(),
    answered_at: timestampSchema.nullable(),
    created_at: timestampSchema,
  })
  .meta({ id: 'SupportRequest' });

export const supportRequestPageSchema = createPageSchema(
  supportRequestSchema,
).meta({ id: 'SupportRequestPage' });

export type NewSupportRequest = z.output<typeof newSupportRequestSchema>;
export type SupportRequest = z.input<typeof supportRequestSchema>;
