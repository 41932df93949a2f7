import { z } from 'zod';
import {
  clientIdSchema,
  idSchema,
  timestampSchema,
} from '../http/common.schemas.ts';
import { createPageSchema, pageQuerySchema } from '../http/pagination.ts';
import { memberSummarySchema } from '../members/members.schemas.ts';
import { textRejectionReasonSchema } from '../profiles/profiles.schemas.ts';
import { reviewStatusSchema } from '../reviews/review.ts';
import { createPublicTextSchema } from '../text/public-text.schemas.ts';

/** Counts depend on the viewer's blocks, so each is computed per request, up to this bound. */
export const MAX_ENTRY_COUNT = 100;

export const boardIdSchema = z
  .enum([
    'introductions',
    'cooking',
    'outdoors',
    'cafes',
    'entertainment',
    'pets',
    'travel',
    'relationships',
  ])
  .meta({ id: 'BoardId' });

const countSchema = z.int().describe(`Stops at ${MAX_ENTRY_COUNT}.`);

export const boardListSchema = z
  .object({
    items: z.array(
      z
        .object({ id: boardIdSchema, post_count: countSchema })
        .meta({ id: 'Board' }),
    ),
  })
  .meta({ id: 'BoardList' });

/** An entry is a post or a reply. Only its author receives one that is hidden or not approved. */
const entrySchema = z.object({
  id: idSchema,
  author: memberSummarySchema,
  body: z.string(),
  hidden: z.boolean(),
  review: reviewStatusSchema,
  reason: textRejectionReasonSchema.nullable(),
  note: z.string().nullable(),
  created_at: timestampSchema,
});

export const postSchema = entrySchema
  .extend({
    board: boardIdSchema,
    reply_count: countSchema,
    recent_repliers: z.array(memberSummarySchema),
  })
  .meta({ id: 'Post' });

export const replySchema = entrySchema
  .extend({ post_id: idSchema })
  .meta({ id: 'Reply' });

export const postPageSchema = createPageSchema(postSchema).meta({
  id: 'PostPage',
});
export const replyPageSchema = createPageSchema(replySchema).meta({
  id: 'ReplyPage',
});

export const postQuerySchema = pageQuerySchema.extend({
  board: boardIdSchema.optional(),
});

export const replyQuerySchema = pageQuerySchema.extend({
  order: z.enum(['oldest_first', 'newest_first']).default('oldest_first'),
});

const entryClientIdSchema = clientIdSchema
  .optional()
  .describe('A repeated value returns the first result.');

export const newPostSchema = z
  .object({
    board: boardIdSchema,
    body: createPublicTextSchema({ maxLength: 2000 }),
    client_id: entryClientIdSchema,
  })
  .meta({ id: 'NewPost' });

export const newReplySchema = z
  .object({
    body: createPublicTextSchema({ maxLength: 1000 }),
    client_id: entryClientIdSchema,
  })
  .meta({ id: 'NewReply' });

export type BoardList = z.input<typeof boardListSchema>;
export type Post = z.input<typeof postSchema>;
export type Reply = z.input<typeof replySchema>;
export type PostQuery = z.output<typeof postQuerySchema>;
export type ReplyQuery = z.output<typeof replyQuerySchema>;
export type NewPost = z.output<typeof newPostSchema>;
export type NewReply = z.output<typeof newReplySchema>;
