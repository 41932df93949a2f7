import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.ts';
import type { ReviewDecision } from '../reviews/review.ts';

export type EntryKind = 'post' | 'reply';

export interface Entry {
  id: string;
  /** A post's own id, or the id of the post that a reply answers. */
  post_id: string;
  author: string;
  body: string;
  created_at: Date;
}

const TABLES = { post: 'posts', reply: 'replies' };
const COLUMNS = {
  post: 'id, id AS post_id, author, body, created_at',
  reply: 'id, post_id, author, body, created_at',
};

/** The statements that posts and replies have in common. */
@Injectable()
export class EntriesRepository {
  findVisibleEntry(
    queryable: Queryable,
    kind: EntryKind,
    viewerId: string,
    id: string,
  ): Promise<Entry | undefined> {
    return queryable.findRow(
      `SELECT ${COLUMNS[kind]} FROM visible_${TABLES[kind]}($1) WHERE id = $2`,
      [viewerId, id],
    );
  }

  /** Returns undefined when the entry is not pending. */
  recordDecision(
    queryable: Queryable,
    kind: EntryKind,
    id: string,
    decision: ReviewDecision<string>,
  ): Promise<Entry | undefined> {
    return queryable.findRow(
      `UPDATE ${TABLES[kind]} SET review = $2, reason = $3, note = $4
       WHERE id = $1 AND review = 'pending'
       RETURNING ${COLUMNS[kind]}`,
      [id, decision.review, decision.reason, decision.note],
    );
  }

  async hideEntry(
    queryable: Queryable,
    kind: EntryKind,
    id: string,
  ): Promise<void> {
    await queryable.query(
      `UPDATE ${TABLES[kind]} SET hidden = true WHERE id = $1`,
      [id],
    );
  }

  /** Returns false when the author has no such entry. */
  async deleteEntry(
    queryable: Queryable,
    kind: EntryKind,
    authorId: string,
    id: string,
  ): Promise<boolean> {
    const rows = await queryable.query(
      `DELETE FROM ${TABLES[kind]} WHERE id = $2 AND author = $1 RETURNING id`,
      [authorId, id],
    );
    return rows.length > 0;
  }

  async deleteAuthoredEntries(
    queryable: Queryable,
    authorId: string,
  ): Promise<void> {
    for (const table of Object.values(TABLES)) {
      await queryable.query(`DELETE FROM ${table} WHERE author = $1`, [
        authorId,
      ]);
    }
  }
}
