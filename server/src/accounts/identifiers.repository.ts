import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.ts';
import type { Identifier } from './identifier.ts';

@Injectable()
export class IdentifiersRepository {
  async findUserId(
    queryable: Queryable,
    identifier: Identifier,
  ): Promise<string | undefined> {
    const row = await queryable.findRow<{ user_id: string }>(
      'SELECT user_id FROM identifiers WHERE value = $1',
      [identifier.value],
    );
    return row?.user_id;
  }

  listIdentifiers(queryable: Queryable, userId: string): Promise<Identifier[]> {
    return queryable.query(
      'SELECT kind, value FROM identifiers WHERE user_id = $1',
      [userId],
    );
  }

  async insertIdentifier(
    queryable: Queryable,
    userId: string,
    { kind, value }: Identifier,
  ): Promise<void> {
    await queryable.query(
      'INSERT INTO identifiers (value, kind, user_id) VALUES ($1, $2, $3)',
      [value, kind, userId],
    );
  }

  /** Deletes the identifier of `kind`, or all of the account's without one. */
  deleteIdentifiers(
    queryable: Queryable,
    userId: string,
    kind?: Identifier['kind'],
  ): Promise<Identifier[]> {
    return queryable.query(
      `DELETE FROM identifiers WHERE user_id = $1 AND kind = coalesce($2, kind) RETURNING kind, value`,
      [userId, kind],
    );
  }

  async insertReservations(
    queryable: Queryable,
    userId: string,
    identifierHashes: string[],
    reservedUntil: Date,
  ): Promise<void> {
    await queryable.query(
      `INSERT INTO released_identifiers (identifier_hash, user_id, reserved_until)
       SELECT unnest($2::text[]), $1, $3
       ON CONFLICT (identifier_hash, user_id) DO UPDATE SET reserved_until = $3`,
      [userId, identifierHashes, reservedUntil],
    );
  }

  async extendReservations(
    queryable: Queryable,
    userId: string,
    reservedUntil: Date | 'infinity',
  ): Promise<void> {
    await queryable.query(
      'UPDATE released_identifiers SET reserved_until = greatest(reserved_until, $2) WHERE user_id = $1',
      [userId, reservedUntil],
    );
  }

  /** Whether an earlier owner other than claimantId still reserves the identifier. */
  async isReserved(
    queryable: Queryable,
    identifierHash: string,
    claimantId: string,
    time: Date,
  ): Promise<boolean> {
    const rows = await queryable.query(
      `SELECT FROM released_identifiers JOIN users ON users.id = user_id
       WHERE identifier_hash = $1 AND user_id <> $2 AND (
         reserved_until > $3
         OR users.status IN ('suspended', 'removed')
         OR EXISTS (SELECT FROM reports WHERE target_user = user_id AND reports.status = 'open')
       )`,
      [identifierHash, claimantId, time],
    );
    return rows.length > 0;
  }

  /** Copies the blocks against the identifier's earlier owners to claimantId, and returns their blockers. */
  async inheritBlocks(
    queryable: Queryable,
    identifierHash: string,
    claimantId: string,
  ): Promise<string[]> {
    const rows = await queryable.query<{ blocker: string }>(
      `INSERT INTO blocks (blocker, blocked, inherited_from, created_at)
       SELECT source.blocker, $2, source.blocked, source.created_at
       FROM released_identifiers
       JOIN blocks earlier ON earlier.blocked = user_id
       JOIN blocks source ON source.blocker = earlier.blocker AND source.blocked = earlier.source_id AND source.inherited_from IS NULL
       WHERE identifier_hash = $1 AND source.blocker <> $2
       -- Skips a block whose deletion is in progress, which the copy could not reference.
       FOR KEY SHARE OF source
       ON CONFLICT DO NOTHING
       RETURNING blocker`,
      [identifierHash, claimantId],
    );
    return [...new Set(rows.map(row => row.blocker))];
  }
}
