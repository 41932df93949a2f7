import { z } from 'zod';
import { verificationStatusSchema } from '../accounts/accounts.schemas.ts';
import { timestampSchema } from '../http/common.schemas.ts';

const MAX_MASK_COUNT = 20;

export const verificationRejectionReasonSchema = z
  .enum([
    'unreadable',
    'required_field_hidden',
    'unsupported_document',
    'document_expired',
    'birth_date_mismatch',
    'underage',
    'expired',
    'other',
  ])
  .meta({
    id: 'VerificationRejectionReason',
    description: '`expired`: no moderator decided within 72 hours.',
  });

const fractionSchema = z.number().min(0).max(1);

const maskSchema = z.object({
  x: fractionSchema,
  y: fractionSchema,
  width: fractionSchema,
  height: fractionSchema,
});

function parseJson(text: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('invalid');
    return z.NEVER;
  }
}

export const verificationUploadSchema = z.object({
  masks: z
    .string()
    .default('[]')
    .describe(
      'JSON array of {x, y, width, height}, as fractions of the upright image.',
    )
    .transform(parseJson)
    .pipe(z.array(maskSchema).max(MAX_MASK_COUNT)),
});

export const ownVerificationSchema = z
  .object({
    status: verificationStatusSchema,
    reason: verificationRejectionReasonSchema.nullable(),
    note: z.string().nullable(),
    submitted_at: timestampSchema.nullable(),
  })
  .meta({ id: 'OwnVerification' });

export type VerificationRejectionReason = z.output<
  typeof verificationRejectionReasonSchema
>;
export type OwnVerification = z.input<typeof ownVerificationSchema>;
