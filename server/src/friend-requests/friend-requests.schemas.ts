import { z } from 'zod';
import { timestampSchema } from '../http/common.schemas.ts';
import { createPageSchema, pageQuerySchema } from '../http/pagination.ts';
import { requestDirectionSchema } from '../relationships/relationships.schemas.ts';
import { memberCardSchema } from '../search/search.schemas.ts';

export const friendRequestQuerySchema = pageQuerySchema.extend({
  direction: requestDirectionSchema,
});

export type FriendRequestQuery = z.output<typeof friendRequestQuerySchema>;

const friendRequestSchema = memberCardSchema
  .extend({ requested_at: timestampSchema })
  .meta({ id: 'FriendRequest' });

export const friendRequestPageSchema = createPageSchema(
  friendRequestSchema,
).meta({ id: 'FriendRequestPage' });

export type FriendRequestPage = z.input<typeof friendRequestPageSchema>;

export const friendRequestCountsSchema = z
  .object({ incoming: z.int(), outgoing: z.int() })
  .meta({ id: 'FriendRequestCounts' });

export type FriendRequestCounts = z.output<typeof friendRequestCountsSchema>;
