import { expect } from 'vitest';
import type { TestServer } from './test-server.ts';

/** Resolves once `connectionCount` connections to the server's database wait for a lock. */
export function waitForLocks(server: TestServer, connectionCount: number) {
  return expect
    .poll(
      () =>
        server.database.query(
          `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
        ),
      { timeout: 10_000 },
    )
    .toHaveLength(connectionCount);
}
