import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import pg from 'pg';
import { Configuration } from '../configuration/configuration.ts';
import { describeError } from '../logging/describe-error.ts';
import { Queryable } from './queryable.ts';

const CONNECTION_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 30_000;
const STATEMENT_TIMEOUT_MS = 15_000;
// PostgreSQL enforces the statement timeout, so it does not apply when PostgreSQL stops answering.
const RESPONSE_TIMEOUT_MS = STATEMENT_TIMEOUT_MS + 2000;
// Releases the locks of a server process that has hung or lost its network.
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

const types = new pg.TypeOverrides();
// A date stays YYYY-MM-DD: parsing it would attach the process's time zone.
types.setTypeParser(pg.types.builtins.DATE, value => value);
types.setTypeParser(pg.types.builtins.INT8, Number);

export class Transaction extends Queryable {
  readonly commitCallbacks: (() => void | Promise<void>)[] = [];

  constructor(protected readonly client: pg.PoolClient) {
    super();
  }

  /** Defers a side effect, such as an event, until the commit has succeeded. */
  afterCommit(callback: () => void | Promise<void>): void {
    this.commitCallbacks.push(callback);
  }

  /** Serializes transactions that name the same key, until this one ends. */
  async acquireLock(key: string): Promise<void> {
    await this.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [
      key,
    ]);
  }
}

@Injectable()
export class Database extends Queryable implements OnApplicationShutdown {
  private readonly logger = new Logger(Database.name);
  protected readonly client: pg.Pool;

  constructor({ settings }: Configuration) {
    super();
    this.client = new pg.Pool({
      connectionString: settings.DATABASE_URL,
      max: settings.DATABASE_POOL_SIZE,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      // A new connection prepares every statement again, so idle ones stay open.
      idleTimeoutMillis: 0,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
      statement_timeout: STATEMENT_TIMEOUT_MS,
      query_timeout: RESPONSE_TIMEOUT_MS,
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
      // JIT compilation takes longer than any statement that this server runs.
      options: '-c jit=off',
      types,
    });
    // Without listeners, a lost connection's error event ends the process.
    this.client.on('error', () => {});
    this.client.on('connect', connection =>
      connection.on('error', error => this.logger.error(describeError(error))),
    );
  }

  async runTransaction<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const connection = await this.client.connect();
    const transaction = new Transaction(connection);
    let result: Result;
    try {
      await connection.query('BEGIN');
      result = await operation(transaction);
      await connection.query('COMMIT');
      connection.release();
    } catch (error) {
      await connection.query('ROLLBACK').then(
        () => connection.release(),
        (rollbackError: Error) => connection.release(rollbackError),
      );
      throw error;
    }
    await this.runCommitCallbacks(transaction);
    return result;
  }

  countWaitingQueries(): number {
    return this.client.waitingCount;
  }

  async onApplicationShutdown(): Promise<void> {
    await this.client.end();
  }

  // The data is committed, so a failing callback must not fail the request.
  private async runCommitCallbacks(transaction: Transaction): Promise<void> {
    for (const callback of transaction.commitCallbacks) {
      try {
        await callback();
      } catch (error) {
        this.logger.error(describeError(error));
      }
    }
  }
}
