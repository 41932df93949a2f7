import { describe, expect, test, vi } from 'vitest';
import { replaceDatabaseName } from '../dev/database-admin.ts';
import { DEV_DATABASE_URL } from '../dev/dev-configuration.ts';
import { runMigrations } from '../src/database/run-migrations.ts';
import { useTestServer } from './support/test-server.ts';

describe('a transaction', () => {
  const server = useTestServer({ environment: { LOG_LEVEL: 'silent' } });

  test('that fails runs no commit callback', async () => {
    const callback = vi.fn();

    await server.database
      .runTransaction(async transaction => {
        transaction.afterCommit(callback);
        await transaction.query('SELECT 1 / 0');
      })
      .catch(() => {});

    expect(callback).not.toHaveBeenCalled();
  });

  test('that loses its connection leaves the pool usable', async () => {
    await server.database
      .runTransaction(transaction =>
        transaction.query('SELECT pg_terminate_backend(pg_backend_pid())'),
      )
      .catch(() => {});

    expect(await server.database.getRow('SELECT 1 AS value')).toEqual({
      value: 1,
    });
  });
});

describe('a startup failure names its fix', () => {
  test('for a database that does not exist', async () => {
    const databaseUrl = replaceDatabaseName(DEV_DATABASE_URL, 'yuito_absent');

    await expect(runMigrations(databaseUrl)).rejects.toThrow(
      'create it, or correct DATABASE_URL',
    );
  });

  test('for an unknown role', async () => {
    const databaseUrl = new URL(DEV_DATABASE_URL);
    databaseUrl.username = 'yuito_absent';

    await expect(runMigrations(databaseUrl.href)).rejects.toThrow(
      'correct the role and password',
    );
  });
});
