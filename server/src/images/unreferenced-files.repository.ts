import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.ts';

@Injectable()
export class UnreferencedFilesRepository {
  async insertPaths(
    queryable: Queryable,
    paths: string[],
    time: Date,
  ): Promise<void> {
    await queryable.query(
      `INSERT INTO unreferenced_files (path, created_at)
       SELECT unnest($1::text[]), $2 ON CONFLICT DO NOTHING`,
      [paths, time],
    );
  }

  /** Returns those of `paths` that were listed. Waits for a transaction that is deleting one. */
  async deletePaths(queryable: Queryable, paths: string[]): Promise<string[]> {
    const rows = await queryable.query<{ path: string }>(
      'DELETE FROM unreferenced_files WHERE path = ANY($1) RETURNING path',
      [paths],
    );
    return rows.map(row => row.path);
  }

  async listPathsBefore(
    queryable: Queryable,
    cutoffTime: Date,
  ): Promise<string[]> {
    const rows = await queryable.query<{ path: string }>(
      'SELECT path FROM unreferenced_files WHERE created_at < $1',
      [cutoffTime],
    );
    return rows.map(row => row.path);
  }
}
