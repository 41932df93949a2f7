import { z } from 'zod';
import { idSchema, timestampSchema } from '../../http/common.schemas.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';

const auditActionSchema = z
  .enum([
    'id_viewed',
    'evidence_viewed',
    'verification_approved',
    'verification_rejected',
    'birth_date_corrected',
    'photo_approved',
    'photo_rejected',
    'text_approved',
    'text_rejected',
    'report_dismissed',
    'report_actioned',
    'content_hidden',
    'support_answered',
    'member_warned',
    'member_suspended',
    'member_removed',
    'member_reinstated',
    'suspension_ended',
    'watch_started',
    'watch_ended',
    'note_added',
  ])
  .meta({ id: 'AuditAction' });

const auditEntrySchema = z
  .object({
    id: z.int(),
    action: auditActionSchema,
    moderator_email: z
      .string()
      .nullable()
      .describe('Null when a scheduled job acted.'),
    member_id: idSchema,
    member_nickname: z.string().nullable(),
    item_id: idSchema.nullable(),
    reason: z.string().nullable(),
    note: z.string().nullable(),
    suspended_until: timestampSchema.nullable(),
    created_at: timestampSchema,
  })
  .meta({ id: 'AuditEntry' });

export const auditPageSchema = createPageSchema(auditEntrySchema).meta({
  id: 'AuditPage',
});

export const auditQuerySchema = pageQuerySchema.extend({
  member_id: idSchema.optional(),
});

export type AuditAction = z.output<typeof auditActionSchema>;
export type AuditEntry = z.input<typeof auditEntrySchema>;
export type AuditQuery = z.output<typeof auditQuerySchema>;
