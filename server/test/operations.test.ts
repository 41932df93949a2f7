import { afterAll, describe, expect, test } from 'vitest';
import {
  createDatabase,
  dropDatabase,
  replaceDatabaseName,
} from '../dev/database-admin.ts';
import { DEV_DATABASE_URL } from '../dev/dev-configuration.ts';
import { runMigrations } from '../src/database/run-migrations.ts';
import { createMember } from './factories/accounts.ts';
import { findFreePort } from '../dev/find-free-port.ts';
import { type TestAccount, useTestServer } from './support/test-server.ts';

const metricsPort = await findFreePort();

describe('a running server', () => {
  const server = useTestServer({
    environment: { METRICS_PORT: String(metricsPort) },
  });

  test.each(['live', 'ready'])('answers /health/%s', async probe => {
    expect((await server.request('GET', `/health/${probe}`)).status).toBe(204);
  });

  test('sends a request id', async () => {
    const { headers } = await server.request('GET', '/catalog');

    expect(headers['x-request-id']).toMatch(/^[0-9a-f-]{36}$/);
  });

  test('sends security headers', async () => {
    const { headers } = await server.request('GET', '/catalog');

    expect(headers).toMatchObject({
      'x-content-type-options': 'nosniff',
      'strict-transport-security': expect.stringContaining('max-age'),
      'cache-control': 'no-store',
    });
  });

  test('counts requests by route on the metrics port', async () => {
    await server.request('GET', '/me');

    const response = await fetch(`http://127.0.0.1:${metricsPort}/metrics`);

    expect(await response.text()).toContain(
      'http_request_duration_seconds_count{method="GET",route="/api/v1/me",status="401"} 1',
    );
  });
});

describe('with a limit of two requests per minute', () => {
  const server = useTestServer({ environment: { REQUESTS_PER_MINUTE: '2' } });

  async function sendThreeRequests(account: TestAccount) {
    await server.request('GET', '/me', { as: account });
    await server.request('GET', '/me', { as: account });
    return server.request('GET', '/me', { as: account });
  }

  test('the third request is refused', async () => {
    const response = await sendThreeRequests(await createMember(server));

    expect(response).toMatchObject({
      status: 429,
      body: { code: 'rate_limited' },
    });
  });

  test('another member at the same address is unaffected', async () => {
    await sendThreeRequests(await createMember(server));

    const response = await server.request('GET', '/me', {
      as: await createMember(server),
    });

    expect(response.status).toBe(200);
  });
});

describe('migrations', () => {
  const databaseUrl = replaceDatabaseName(
    DEV_DATABASE_URL,
    `yuito_test_migrations_${process.pid}`,
  );
  afterAll(() => dropDatabase(databaseUrl));

  test('succeed when two processes start together', async () => {
    await createDatabase(databaseUrl);

    const results = await Promise.allSettled([
      runMigrations(databaseUrl),
      runMigrations(databaseUrl),
    ]);

    expect(results.map(({ status }) => status)).toEqual([
      'fulfilled',
      'fulfilled',
    ]);
  });
});
