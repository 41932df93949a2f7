import { expect, onTestFinished, test } from 'vitest';
import { replaceDatabaseName } from '../dev/database-admin.ts';
import { DEV_DATABASE_URL } from '../dev/dev-configuration.ts';
import {
  ADAPTER_POOL_SIZE,
  createAdapterPool,
} from '../src/realtime/create-adapter-pool.ts';

test('the pool stays usable after losing more unreleased connections than its size', async () => {
  const pool = createAdapterPool(
    replaceDatabaseName(DEV_DATABASE_URL, 'postgres'),
    () => {},
  );
  onTestFinished(() => pool.end());

  for (let index = 0; index <= ADAPTER_POOL_SIZE; index++) {
    const connection = await pool.connect();
    const end = new Promise(resolve => connection.once('end', resolve));
    await connection
      .query('SELECT pg_terminate_backend(pg_backend_pid())')
      .catch(() => {});
    await end;
  }

  expect((await pool.query('SELECT 1 AS value')).rows).toEqual([{ value: 1 }]);
});
