import { z } from 'zod';
import { birthDateSchema } from '../../catalog/member-attributes.schemas.ts';
import { photoRejectionReasonSchema } from '../../photos/photos.schemas.ts';
import { textRejectionReasonSchema } from '../../profiles/profiles.schemas.ts';
import { supportTextSchema } from '../../support/support.schemas.ts';
import { verificationRejectionReasonSchema } from '../../verification/verification.schemas.ts';
import { accountActionSchema, noteSchema } from '../cases/cases.schemas.ts';

const approvalSchema = z.object({ review: z.literal('approved') });

const rejectionSchema = z.object({
  review: z.literal('rejected'),
  note: noteSchema.optional().describe('The member reads it.'),
});

const verificationVerdictSchema = z.discriminatedUnion('review', [
  approvalSchema.extend({
    birth_date: birthDateSchema
      .optional()
      .describe('Corrects the registered birth date.'),
  }),
  rejectionSchema.extend({
    reason: verificationRejectionReasonSchema
      .exclude(['expired'])
      .describe('`underage` also removes the account.'),
  }),
]);

const photoVerdictSchema = z.discriminatedUnion('review', [
  approvalSchema,
  rejectionSchema.extend({ reason: photoRejectionReasonSchema }),
]);

const textVerdictSchema = z.discriminatedUnion('review', [
  approvalSchema,
  rejectionSchema.extend({ reason: textRejectionReasonSchema }),
]);

const reportVerdictSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('dismissed') }),
  z.object({
    status: z.literal('actioned'),
    hides_content: z.boolean(),
    account_action: accountActionSchema.optional(),
  }),
]);

export const decisionSchema = z
  .discriminatedUnion('queue', [
    z.object({
      queue: z.literal('verifications'),
      verdict: verificationVerdictSchema,
    }),
    z.object({ queue: z.literal('photos'), verdict: photoVerdictSchema }),
    z.object({ queue: z.literal('texts'), verdict: textVerdictSchema }),
    z.object({ queue: z.literal('reports'), verdict: reportVerdictSchema }),
    z.object({
      queue: z.literal('support'),
      answer: supportTextSchema,
      reinstates_member: z.boolean(),
    }),
  ])
  .meta({ id: 'Decision' });

export type Decision = z.output<typeof decisionSchema>;
export type VerificationVerdict = z.output<typeof verificationVerdictSchema>;
export type PhotoVerdict = z.output<typeof photoVerdictSchema>;
export type TextVerdict = z.output<typeof textVerdictSchema>;
export type ReportVerdict = z.output<typeof reportVerdictSchema>;
