import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.ts';
import type { TimePosition } from '../http/pagination.ts';
import type { ReviewStatus } from '../reviews/review.ts';
import {
  boardIdSchema,
  type BoardList,
  MAX_ENTRY_COUNT,
  type NewPost,
  type Post,
} from './community.schemas.ts';

export type PostRow = Omit<
  Post,
  'author' | 'reply_count' | 'recent_repliers'
> & {
  author: string;
  /** The author of each of the latest MAX_ENTRY_COUNT replies, newest first. */
  reply_authors: string[];
};

const SELECT_POSTS = `
  SELECT posts.*, ARRAY(
    SELECT author FROM visible_replies($1) replies
    WHERE post_id = posts.id
    ORDER BY replies.created_at DESC, replies.id DESC
    LIMIT ${MAX_ENTRY_COUNT}
  ) AS reply_authors
  FROM visible_posts($1) posts`;

@Injectable()
export class PostsRepository {
  listBoards(
    queryable: Queryable,
    viewerId: string,
  ): Promise<BoardList['items']> {
    return queryable.query(
      `SELECT board_id AS id, (
         SELECT count(*) FROM (
           SELECT FROM visible_posts($1) WHERE board = board_id ORDER BY created_at DESC LIMIT ${MAX_ENTRY_COUNT}
         ) AS latest_posts
       ) AS post_count
       FROM unnest($2::text[]) AS board_id`,
      [viewerId, boardIdSchema.options],
    );
  }

  listPosts(
    queryable: Queryable,
    viewerId: string,
    options: { board?: string; before?: TimePosition; limit: number },
  ): Promise<PostRow[]> {
    return queryable.query(
      `${SELECT_POSTS}
       WHERE ($2::text IS NULL OR board = $2) AND ($3::timestamptz IS NULL OR (created_at, id) < ($3, $4))
       ORDER BY created_at DESC, id DESC
       LIMIT $5`,
      [
        viewerId,
        options.board,
        options.before?.time,
        options.before?.id,
        options.limit,
      ],
    );
  }

  findPost(
    queryable: Queryable,
    viewerId: string,
    postId: string,
  ): Promise<PostRow | undefined> {
    return queryable.findRow(`${SELECT_POSTS} WHERE id = $2`, [
      viewerId,
      postId,
    ]);
  }

  /** Returns the id of the new post, or of the earlier one with the same client_id. */
  async insertPost(
    queryable: Queryable,
    post: NewPost & { author: string; review: ReviewStatus; time: Date },
  ): Promise<string> {
    const { id } = await queryable.getRow<{ id: string }>(
      `INSERT INTO posts (board, author, client_id, body, review, created_at)
       VALUES ($1, $2, $3, $4, $5, $6)
       ON CONFLICT (author, client_id) DO UPDATE SET client_id = $3
       RETURNING id`,
      [
        post.board,
        post.author,
        post.client_id,
        post.body,
        post.review,
        post.time,
      ],
    );
    return id;
  }
}
