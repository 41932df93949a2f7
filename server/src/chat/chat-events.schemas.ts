import { z } from 'zod';
import { MOTION_CODES } from '../../../avatar/motion-codes.ts';
import {
  clientIdSchema,
  idSchema,
  timestampSchema,
} from '../http/common.schemas.ts';
import { createTextSchema } from '../text/text.schemas.ts';
import { sequenceSchema } from './chat.schemas.ts';

const MAX_MESSAGE_LENGTH = 1000;

const messageKeyShape = {
  conversation_id: idSchema,
  client_id: clientIdSchema,
};

const textContentSchema = z.object({
  type: z.literal('text'),
  body: createTextSchema({ maxLength: MAX_MESSAGE_LENGTH }),
});
const motionContentSchema = z.object({
  type: z.literal('motion'),
  motion_code: z.enum(MOTION_CODES),
});
const faceShareContentSchema = z.object({
  type: z.literal('face_share'),
  photo_id: idSchema,
});

export type MessageContent = z.output<
  | typeof textContentSchema
  | typeof motionContentSchema
  | typeof faceShareContentSchema
>;

export const messageSendEventSchema = z
  .discriminatedUnion('type', [
    textContentSchema.extend(messageKeyShape),
    motionContentSchema.extend(messageKeyShape),
    faceShareContentSchema.extend(messageKeyShape),
  ])
  .meta({ id: 'MessageSendEvent' });

export type MessageSendEvent = z.output<typeof messageSendEventSchema>;

export const messageAckEventSchema = z
  .object({
    client_id: z.string(),
    id: idSchema,
    sequence: sequenceSchema,
    sent_at: timestampSchema,
  })
  .meta({ id: 'MessageAckEvent' });

export const messageErrorEventSchema = z
  .object({
    client_id: z
      .string()
      .nullable()
      .describe('Null when the event had no valid client_id.'),
    reason: z.enum([
      'invalid_event',
      'body_too_long',
      'unknown_motion',
      'conversation_not_found',
      'verification_required',
      'photo_not_shareable',
      'rate_limited',
      'service_unavailable',
    ]),
  })
  .meta({ id: 'MessageErrorEvent' });

export type MessageErrorEvent = z.output<typeof messageErrorEventSchema>;
export type MessageErrorReason = MessageErrorEvent['reason'];

export const markReadEventSchema = z
  .object({ conversation_id: idSchema, sequence: sequenceSchema })
  .meta({ id: 'MarkReadEvent' });

export type MarkReadEvent = z.output<typeof markReadEventSchema>;

export const readEventSchema = markReadEventSchema
  .extend({ reader_id: idSchema })
  .meta({ id: 'ReadEvent' });

/** The payload of `typing`, in both directions, and of `conversation.updated`. */
export const conversationEventSchema = z
  .object({ conversation_id: idSchema })
  .meta({ id: 'ConversationEvent' });

const clientIdHolderSchema = z.object({ client_id: clientIdSchema });

export function findClientId(payload: unknown): string | null {
  return clientIdHolderSchema.safeParse(payload).data?.client_id ?? null;
}

export function getValidationReason({
  issues,
}: z.ZodError): MessageErrorReason {
  if (
    issues.some(
      ({ path, message }) => path[0] === 'body' && message === 'too_long',
    )
  ) {
    return 'body_too_long';
  }
  return issues.some(({ path }) => path[0] === 'motion_code')
    ? 'unknown_motion'
    : 'invalid_event';
}
