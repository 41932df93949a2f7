import { z } from 'zod';
import { MOTION_CODES } from '../../../avatar/motion-codes.ts';
import { idSchema, timestampSchema } from '../http/common.schemas.ts';
import { createPageSchema, pageQuerySchema } from '../http/pagination.ts';
import { memberSummarySchema } from '../members/members.schemas.ts';

export const sequenceSchema = z.int32().min(0);

export const messageSchema = z
  .object({
    id: idSchema,
    conversation_id: idSchema,
    sequence: sequenceSchema,
    sender_id: idSchema,
    client_id: z.string(),
    type: z.enum(['text', 'motion', 'face_share']),
    body: z.string().nullable(),
    motion_code: z.enum(MOTION_CODES).nullable(),
    photo_id: idSchema
      .nullable()
      .describe('Null while the stage does not share face photos.'),
    is_locked: z
      .boolean()
      .describe('True, with no content, until the reader’s age is verified.'),
    sent_at: timestampSchema,
  })
  .meta({ id: 'Message' });

export type Message = z.input<typeof messageSchema>;

export const messagePageSchema = createPageSchema(messageSchema).meta({
  id: 'MessagePage',
});

const sequenceParameterSchema = z.coerce
  .number()
  .int()
  .min(0)
  .max(2 ** 31 - 1);

export const messagePageQuerySchema = pageQuerySchema.extend({
  after_sequence: sequenceParameterSchema.default(0),
  before_sequence: sequenceParameterSchema.optional(),
});
export type MessagePageQuery = z.output<typeof messagePageQuerySchema>;

export const conversationSchema = z
  .object({
    id: idSchema,
    partner: memberSummarySchema,
    stage: z.enum(['friend', 'special', 'couple']),
    is_requester: z
      .boolean()
      .describe('True when the caller sent the friend request.'),
    shared_tags: z.array(z.string()),
    last_message: messageSchema.nullable(),
    unread_count: z.int(),
    partner_read_sequence: sequenceSchema.describe(
      '0 while the partner sends no read marks.',
    ),
    is_muted: z.boolean(),
    last_activity_at: timestampSchema,
  })
  .meta({ id: 'Conversation' });

export type Conversation = z.input<typeof conversationSchema>;

export const conversationPageSchema = createPageSchema(conversationSchema).meta(
  { id: 'ConversationPage' },
);

export const conversationUpdateSchema = z
  .object({ is_muted: z.boolean() })
  .meta({ id: 'ConversationUpdate' });

export type ConversationUpdate = z.output<typeof conversationUpdateSchema>;
