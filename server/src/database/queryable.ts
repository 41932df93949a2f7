import type pg from 'pg';

/** SQL text, or a named statement that each connection prepares once. */
export type Statement = string | { name: string; text: string };

/** The connection pool or an open transaction. */
export abstract class Queryable {
  protected abstract readonly client: pg.Pool | pg.PoolClient;

  async query<Row extends object>(
    statement: Statement,
    values: unknown[] = [],
  ): Promise<Row[]> {
    const query =
      typeof statement === 'string' ? { text: statement } : statement;
    // A key added after a leading spread makes V8 allocate a hidden class per call.
    const result = await this.client.query<Row>({ values, ...query });
    return result.rows;
  }

  /** Returns the first row, or undefined when there is none. */
  async findRow<Row extends object>(
    statement: Statement,
    values: unknown[] = [],
  ): Promise<Row | undefined> {
    const rows = await this.query<Row>(statement, values);
    return rows[0];
  }

  /** Returns the first row of a statement that always produces one. */
  async getRow<Row extends object>(
    statement: Statement,
    values: unknown[] = [],
  ): Promise<Row> {
    const row = await this.findRow<Row>(statement, values);
    if (!row) {
      throw new Error('Expected the statement to return a row, got none.');
    }
    return row;
  }
}
