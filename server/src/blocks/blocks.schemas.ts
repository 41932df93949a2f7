import { z } from 'zod';
import { idSchema, timestampSchema } from '../http/common.schemas.ts';
import { createPageSchema } from '../http/pagination.ts';

const blockedMemberSchema = z
  .object({
    member_id: idSchema,
    nickname: z
      .string()
      .nullable()
      .describe('Null once a deleted account has been purged.'),
    blocked_at: timestampSchema,
  })
  .meta({ id: 'BlockedMember' });

const endedConnectionSchema = z
  .object({
    member_id: idSchema,
    nickname: z.string(),
    ended_at: timestampSchema,
    is_blocked: z.boolean(),
  })
  .meta({ id: 'EndedConnection' });

export const blockedMemberPageSchema = createPageSchema(
  blockedMemberSchema,
).meta({ id: 'BlockedMemberPage' });
export const endedConnectionPageSchema = createPageSchema(
  endedConnectionSchema,
).meta({ id: 'EndedConnectionPage' });

export type BlockedMember = z.input<typeof blockedMemberSchema>;
export type EndedConnection = z.input<typeof endedConnectionSchema>;
