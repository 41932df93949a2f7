import { z } from 'zod';
import {
  genderSchema,
  purposeSchema,
} from '../catalog/member-attributes.schemas.ts';
import { idSchema } from '../http/common.schemas.ts';

/** What any member may see of another. */
export const memberSummarySchema = z
  .object({
    id: idSchema,
    nickname: z.string(),
    age: z.number().int(),
    prefecture: z.string(),
    gender: genderSchema,
    purpose: purposeSchema,
    is_verified: z.boolean(),
    avatar_hash: z.string().nullable(),
  })
  .meta({ id: 'MemberSummary' });

export type MemberSummary = z.output<typeof memberSummarySchema>;
