import { z } from 'zod';
import { accountStatusSchema } from '../../accounts/accounts.schemas.ts';
import {
  clientIdSchema,
  idSchema,
  timestampSchema,
} from '../../http/common.schemas.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import {
  reportReasonSchema,
  reportTargetKindSchema,
} from '../../reports/reports.schemas.ts';
import { createTextSchema } from '../../text/text.schemas.ts';
import { violationSchema } from '../../warnings/warnings.schemas.ts';

export const noteSchema = createTextSchema({ maxLength: 500 });

const watchSignalSchema = z
  .enum([
    'moderator',
    'many_reporters',
    'many_blockers',
    'request_burst',
    'repeated_text',
    'filter_hits',
  ])
  .meta({ id: 'WatchSignal' });

/** A member as moderators see them. Profile fields are null before registration and after deletion. */
export const caseSummarySchema = z
  .object({
    id: idSchema,
    nickname: z.string().nullable(),
    age: z.int().nullable(),
    prefecture: z.string().nullable(),
    avatar_hash: z.string().nullable(),
    status: accountStatusSchema,
    status_reason: violationSchema.nullable(),
    status_note: z.string().nullable(),
    suspended_until: timestampSchema.nullable(),
    is_verified: z.boolean(),
    joined_at: timestampSchema,
    open_report_count: z.int(),
    warning_count: z.int(),
    watch_signals: z
      .array(watchSignalSchema)
      .describe('Empty unless the member is on the watch list.'),
  })
  .meta({ id: 'CaseSummary' });

export const caseSummaryPageSchema = createPageSchema(caseSummarySchema).meta({
  id: 'CaseSummaryPage',
});

const caseReportSchema = z
  .object({
    id: idSchema,
    target_kind: reportTargetKindSchema,
    reason: reportReasonSchema,
    status: z.enum(['actioned', 'dismissed']),
    created_at: timestampSchema,
  })
  .meta({ id: 'CaseReport' });

export const memberCaseSchema = caseSummarySchema
  .extend({
    intro: z.string(),
    resolved_reports: z.array(caseReportSchema).describe('The 20 newest.'),
  })
  .meta({ id: 'MemberCase' });

export const memberLookupSchema = pageQuerySchema
  .extend({
    text: createTextSchema({ maxLength: 320, isSingleLine: true }).describe(
      'A member id, an e-mail address, a phone number or the start of a nickname.',
    ),
  })
  .meta({ id: 'MemberLookup' });

const actionSchema = z.object({
  client_id: clientIdSchema
    .optional()
    .describe('A request that repeats a client_id has no effect.'),
});

export const caseNoteSchema = actionSchema
  .extend({ note: noteSchema })
  .meta({ id: 'CaseNote' });

const sanctionSchema = actionSchema.extend({
  reason: violationSchema,
  note: noteSchema.optional().describe('The member reads it.'),
});

export const accountActionSchema = z
  .discriminatedUnion('type', [
    sanctionSchema.extend({ type: z.literal('warn') }),
    sanctionSchema.extend({
      type: z.literal('suspend'),
      day_count: z.int().min(1).max(365),
    }),
    sanctionSchema.extend({ type: z.literal('remove') }),
    actionSchema.extend({ type: z.literal('reinstate') }),
  ])
  .meta({ id: 'AccountAction' });

export type WatchSignal = z.output<typeof watchSignalSchema>;
export type CaseSummary = z.input<typeof caseSummarySchema>;
export type CaseReport = z.input<typeof caseReportSchema>;
export type MemberCase = z.input<typeof memberCaseSchema>;
export type MemberLookup = z.output<typeof memberLookupSchema>;
export type CaseNote = z.output<typeof caseNoteSchema>;
export type AccountAction = z.output<typeof accountActionSchema>;
