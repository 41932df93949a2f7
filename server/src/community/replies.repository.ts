import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.ts';
import type { TimePosition } from '../http/pagination.ts';
import type { ReviewStatus } from '../reviews/review.ts';
import type { NewReply, Reply, ReplyQuery } from './community.schemas.ts';

export type ReplyRow = Omit<Reply, 'author'> & { author: string };

const ORDER_CLAUSES = {
  oldest_first: { operator: '>', direction: 'ASC' },
  newest_first: { operator: '<', direction: 'DESC' },
};

@Injectable()
export class RepliesRepository {
  listReplies(
    queryable: Queryable,
    viewerId: string,
    postId: string,
    options: {
      order: ReplyQuery['order'];
      after?: TimePosition;
      limit: number;
    },
  ): Promise<ReplyRow[]> {
    const { operator, direction } = ORDER_CLAUSES[options.order];
    return queryable.query(
      `SELECT * FROM visible_replies($1)
       WHERE post_id = $2 AND ($3::timestamptz IS NULL OR (created_at, id) ${operator} ($3, $4))
       ORDER BY created_at ${direction}, id ${direction}
       LIMIT $5`,
      [viewerId, postId, options.after?.time, options.after?.id, options.limit],
    );
  }

  /** Returns undefined unless the viewer may see the post. Delays its deletion until the commit. */
  lockPost(
    queryable: Queryable,
    viewerId: string,
    postId: string,
  ): Promise<{ is_published: boolean } | undefined> {
    return queryable.findRow(
      `SELECT review = 'approved' AND NOT hidden AS is_published FROM posts
       WHERE id = $2 AND EXISTS (SELECT FROM visible_posts($1) WHERE id = $2)
       FOR KEY SHARE`,
      [viewerId, postId],
    );
  }

  /** Returns undefined when the author has a reply with the same client_id. */
  insertReply(
    queryable: Queryable,
    reply: NewReply & {
      postId: string;
      author: string;
      review: ReviewStatus;
      time: Date;
    },
  ): Promise<ReplyRow | undefined> {
    return queryable.findRow(
      `INSERT INTO replies (post_id, author, client_id, body, review, created_at)
       VALUES ($1, $2, $3, $4, $5, $6)
       ON CONFLICT (author, client_id) DO NOTHING
       RETURNING *`,
      [
        reply.postId,
        reply.author,
        reply.client_id,
        reply.body,
        reply.review,
        reply.time,
      ],
    );
  }

  getReplyByClientId(
    queryable: Queryable,
    authorId: string,
    clientId?: string,
  ): Promise<ReplyRow> {
    return queryable.getRow(
      'SELECT * FROM replies WHERE author = $1 AND client_id = $2',
      [authorId, clientId],
    );
  }

  getPostAuthor(
    queryable: Queryable,
    postId: string,
  ): Promise<{ author: string }> {
    return queryable.getRow('SELECT author FROM posts WHERE id = $1', [postId]);
  }
}
