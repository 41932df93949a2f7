import { z } from 'zod';
import { messageSchema } from '../chat/chat.schemas.ts';
import { idSchema } from '../http/common.schemas.ts';
import { createTextSchema } from '../text/text.schemas.ts';

export const reportTargetKindSchema = z
  .enum(['profile', 'message', 'post', 'reply', 'photo'])
  .meta({ id: 'ReportTargetKind' });

export const reportReasonSchema = z
  .enum([
    'suspected_minor',
    'harassment',
    'sexual_content',
    'solicitation',
    'impersonation',
    'personal_information',
    'other',
  ])
  .meta({ id: 'ReportReason' });

export const newReportSchema = z
  .object({
    target_kind: reportTargetKindSchema,
    target_ref: idSchema.describe(
      'The id of the member, message, post, reply or photo.',
    ),
    reason: reportReasonSchema,
    includes_messages: z
      .boolean()
      .optional()
      .describe(
        'For a profile, attaches the last 50 messages of the pair. An ended connection always does.',
      ),
    note: createTextSchema({ minLength: 0, maxLength: 1000 }).optional(),
  })
  .meta({ id: 'NewReport' });

const snapshotMessageSchema = messageSchema
  .pick({ id: true, type: true, body: true, motion_code: true })
  .extend({ is_from_target: z.boolean(), sent_at: z.string() })
  .meta({ id: 'ReportSnapshotMessage' });

/** The target as it was when it was reported. For moderators only. */
export const reportSnapshotSchema = z
  .object({
    nickname: z.string().nullable(),
    text: z
      .string()
      .nullable()
      .describe('A post, a reply, or the texts of a profile.'),
    messages: z
      .array(snapshotMessageSchema)
      .describe('Oldest first. A reported message is the last.'),
    has_photo: z.boolean(),
  })
  .meta({ id: 'ReportSnapshot' });

export type NewReport = z.output<typeof newReportSchema>;
export type ReportSnapshot = z.output<typeof reportSnapshotSchema>;
