import { z } from 'zod';
import {
  type Gender,
  genderSchema,
  type Purpose,
  purposeSchema,
} from '../catalog/member-attributes.schemas.ts';
import { idSchema, timestampSchema } from '../http/common.schemas.ts';

export const verificationStatusSchema = z
  .enum(['none', 'pending', 'approved', 'rejected'])
  .meta({ id: 'VerificationStatus' });

export const accountStatusSchema = z
  .enum(['active', 'suspended', 'removed', 'deleted'])
  .meta({ id: 'AccountStatus' });

/** The signed-in account. Member fields are null until registration. */
export const accountSchema = z
  .object({
    id: idSchema,
    role: z.enum(['member', 'moderator']),
    status: accountStatusSchema,
    status_reason: z.string().nullable(),
    status_note: z.string().nullable(),
    suspended_until: timestampSchema.nullable(),
    verification: verificationStatusSchema,
    is_registered: z.boolean(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    nickname: z.string().nullable(),
    birth_date: z.string().nullable(),
    age: z.number().int().nullable(),
    prefecture: z.string().nullable(),
    gender: genderSchema.nullable(),
    purpose: purposeSchema.nullable(),
    tags: z.array(z.string()),
    avatar_hash: z.string().nullable(),
  })
  .meta({ id: 'Account' });

/** Its id adds the payload of `account.updated` to openapi.json. */
export const accountUpdatedEventSchema = z
  .object({})
  .meta({ id: 'AccountUpdatedEvent' });

export type Account = z.input<typeof accountSchema>;
export type AccountStatus = z.output<typeof accountStatusSchema>;
export type VerificationStatus = z.output<typeof verificationStatusSchema>;

export interface MemberAttributes {
  nickname: string;
  birth_date: string;
  prefecture: string;
  gender: Gender;
  purpose: Purpose;
}

export interface StatusChange {
  status: AccountStatus;
  reason?: string;
  note?: string;
  suspendedUntil?: Date;
}
