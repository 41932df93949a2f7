import { z } from 'zod';
import { idSchema, timestampSchema } from '../../http/common.schemas.ts';
import { photoKindSchema } from '../../photos/photos.schemas.ts';
import { textFieldSchema } from '../../profiles/profiles.schemas.ts';
import {
  reportReasonSchema,
  reportTargetKindSchema,
} from '../../reports/reports.schemas.ts';
import { supportTopicSchema } from '../../support/support.schemas.ts';
import { caseSummarySchema } from '../cases/cases.schemas.ts';

export const QUEUE_NAMES = [
  'verifications',
  'photos',
  'texts',
  'reports',
  'support',
] as const;

const queueNameSchema = z.enum(QUEUE_NAMES).meta({ id: 'QueueName' });

const queueStatusSchema = z
  .object({
    queue: queueNameSchema,
    item_count: z.int(),
    urgent_count: z.int(),
    oldest_queued_at: timestampSchema.nullable(),
  })
  .meta({ id: 'QueueStatus' });

export const queueStatusListSchema = z
  .object({ items: z.array(queueStatusSchema) })
  .meta({ id: 'QueueStatusList' });

const itemContentSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('verification'), birth_date: z.string() }),
    z.object({ kind: z.literal('photo'), photo_kind: photoKindSchema }),
    z.object({
      kind: z.literal('profile_text'),
      field: textFieldSchema,
      text: z.string(),
      is_flagged: z.boolean(),
    }),
    z.object({ kind: z.literal('post'), text: z.string() }),
    z.object({ kind: z.literal('reply'), text: z.string() }),
    z.object({
      kind: z.literal('report'),
      target_kind: reportTargetKindSchema,
      reason: reportReasonSchema,
      text: z.string(),
    }),
    z.object({
      kind: z.literal('support_request'),
      topic: supportTopicSchema,
      text: z.string(),
    }),
  ])
  .meta({ id: 'QueueItemContent' });

const queueItemSchema = z
  .object({
    id: idSchema,
    queue: queueNameSchema,
    is_urgent: z.boolean(),
    queued_at: timestampSchema,
    member: caseSummarySchema,
    content: itemContentSchema,
  })
  .meta({ id: 'QueueItem' });

export const queueItemListSchema = z
  .object({ items: z.array(queueItemSchema) })
  .meta({ id: 'QueueItemList' });

const itemIdsSchema = z.array(idSchema).max(100).default([]);

export const claimRequestSchema = z
  .object({
    queue: queueNameSchema,
    held_ids: itemIdsSchema.describe(
      'Items of any queue whose claims to keep: the open one and those with an unsent decision.',
    ),
    skipped_ids: itemIdsSchema.describe('Items to leave to other moderators.'),
  })
  .meta({ id: 'ClaimRequest' });

export type QueueName = z.output<typeof queueNameSchema>;
export type QueueStatus = z.input<typeof queueStatusSchema>;
export type QueueItem = z.input<typeof queueItemSchema>;
export type ClaimRequest = z.output<typeof claimRequestSchema>;
