import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import {
  createDatabase,
  dropDatabase,
  replaceDatabaseName,
} from '../dev/database-admin.ts';
import { DEV_DATABASE_URL } from '../dev/dev-configuration.ts';
import { findFreePort } from '../dev/find-free-port.ts';
import { runMigrations } from '../src/database/run-migrations.ts';
import { MAX_UPLOAD_BYTES } from '../src/http/create-http-adapter.ts';
import { MAX_SOCKET_PAYLOAD_BYTES } from '../src/realtime/socket-adapter.ts';
import { createMember } from './factories/accounts.ts';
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

  test('does not serve the metrics on the public port', async () => {
    expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
  });

  test('refuses a page of more than 50 items', async () => {
    const response = await server.request('GET', '/blocks?limit=51', {
      as: await createMember(server),
    });

    expect(response.body).toMatchObject({
      code: 'validation_failed',
      fields: { limit: 'too_big' },
    });
  });

  test('refuses an oversized upload before its body arrives', async () => {
    const upload = request(`${server.url}/api/v1/me/photos`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${server.createAccessToken(
          await createMember(server),
        )}`,
        'content-type': 'multipart/form-data; boundary=x',
        'content-length': 2 * MAX_UPLOAD_BYTES,
      },
    });
    onTestFinished(() => void upload.destroy());

    upload.flushHeaders();

    const [response] = await once(upload, 'response');
    expect(await json(response)).toMatchObject({ code: 'payload_too_large' });
  });

  test('closes a socket with code 1009 after an oversized payload', async () => {
    const socket = await server.connectSocket(await createMember(server));
    const closing = new Promise(resolve =>
      socket.once('disconnect', (_reason, details) => resolve(details)),
    );

    socket.emit('typing', 'a'.repeat(MAX_SOCKET_PAYLOAD_BYTES));

    expect(await closing).toMatchObject({ context: { code: 1009 } });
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

  test('health probes are never refused', async () => {
    const responses = await Promise.all(
      [1, 2, 3].map(() => server.request('GET', '/health/ready')),
    );

    expect(responses.map(({ status }) => status)).toEqual([204, 204, 204]);
  });
});

describe.each([
  ['127.0.0.1', 'separates', 200],
  ['10.0.0.0/8', 'does not separate', 429],
])('with TRUSTED_PROXIES=%s', (proxies, outcome, expectedStatus) => {
  const server = useTestServer({
    environment: { REQUESTS_PER_MINUTE: '1', TRUSTED_PROXIES: proxies },
  });

  function requestFrom(address: string) {
    return server.request('GET', '/catalog', {
      headers: { 'x-forwarded-for': address },
    });
  }

  test(`X-Forwarded-For from the loopback address ${outcome} two clients`, async () => {
    await requestFrom('192.0.2.1');

    expect((await requestFrom('192.0.2.2')).status).toBe(expectedStatus);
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
