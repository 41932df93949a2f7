import { z } from 'zod';
import { identifierSchema } from '../accounts/identifier.ts';
import {
  idSchema,
  languageSchema,
  timestampSchema,
} from '../http/common.schemas.ts';
import { createTextSchema } from '../text/text.schemas.ts';

/** Accepts full-width digits and separators, as in "１２３ ４５６". */
const signInCodeSchema = z
  .string()
  .max(32)
  .overwrite(text => text.normalize('NFKC').replace(/[\s-]/g, ''))
  .refine(code => /^\d{6}$/.test(code), 'invalid');

export const codeRequestSchema = z
  .object({ identifier: identifierSchema, language: languageSchema.optional() })
  .meta({ id: 'CodeRequest' });

export const signInRequestSchema = z
  .object({
    identifier: identifierSchema,
    code: signInCodeSchema,
    language: languageSchema.optional(),
    device_name: createTextSchema({
      maxLength: 60,
      isSingleLine: true,
    }).optional(),
  })
  .meta({ id: 'SignInRequest' });

export const refreshRequestSchema = z
  .object({ refresh_token: z.string().max(256) })
  .meta({ id: 'RefreshRequest' });

export const tokenPairSchema = z
  .object({ access_token: z.string(), refresh_token: z.string() })
  .meta({ id: 'TokenPair' });

export const identifierProofSchema = z
  .object({ identifier: identifierSchema, code: signInCodeSchema })
  .meta({ id: 'IdentifierProof' });

const sessionSchema = z
  .object({
    id: idSchema,
    device_name: z.string().nullable(),
    is_current: z.boolean(),
    created_at: timestampSchema,
    last_used_at: timestampSchema,
  })
  .meta({ id: 'Session' });

export const sessionListSchema = z
  .object({ items: z.array(sessionSchema) })
  .meta({ id: 'SessionList' });

export type IdentifierProof = z.output<typeof identifierProofSchema>;
export type Session = z.input<typeof sessionSchema>;
export type CodeRequest = z.output<typeof codeRequestSchema>;
export type SignInRequest = z.output<typeof signInRequestSchema>;
export type RefreshRequest = z.output<typeof refreshRequestSchema>;
export type TokenPair = z.output<typeof tokenPairSchema>;
