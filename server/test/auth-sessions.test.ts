import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { SessionsService } from '../src/auth/sessions.service.ts';
import {
  SocketSessionSweeper,
  SWEEP_BATCH_SIZE,
} from '../src/auth/socket-session-sweeper.ts';
import { RealtimeService } from '../src/realtime/realtime.service.ts';
import { DAY_MS, MINUTE_MS } from '../src/time/durations.ts';
import { createMember, openSession } from './factories/accounts.ts';
import { useTestServer, waitForEvent } from './support/test-server.ts';

const server = useTestServer();

async function createTokens() {
  const member = await createMember(server);
  return server.get(SessionsService).createSession(server.database, member.id);
}

function refreshTokens(refreshToken: string) {
  return server.request('POST', '/auth/tokens/refresh', {
    body: { refresh_token: refreshToken },
  });
}

function getAccount(accessToken: string) {
  return server.request('GET', '/me', {
    headers: { authorization: `Bearer ${accessToken}` },
  });
}

describe('access token', () => {
  test('expires after 15 minutes', async () => {
    const tokens = await createTokens();
    server.clock.advanceTime(15 * MINUTE_MS);

    const response = await getAccount(tokens.access_token);

    expect(response).toMatchObject({
      status: 401,
      body: { code: 'unauthenticated' },
    });
  });

  test('is refused when its signature is missing', async () => {
    const tokens = await createTokens();

    const response = await getAccount(
      tokens.access_token.replace(/[^.]+$/, ''),
    );

    expect(response.status).toBe(401);
  });
});

describe('refresh token', () => {
  test('returns a working access token', async () => {
    const tokens = await createTokens();
    server.clock.advanceTime(DAY_MS);

    const { body } = await refreshTokens(tokens.refresh_token);

    expect((await getAccount(body.access_token)).status).toBe(200);
  });

  test('returns the same successor when the first response was lost', async () => {
    const tokens = await createTokens();
    const lostResponse = await refreshTokens(tokens.refresh_token);

    const response = await refreshTokens(tokens.refresh_token);

    expect(response.body.refresh_token).toBe(lostResponse.body.refresh_token);
  });

  test('is refused once its successor has been used', async () => {
    const tokens = await createTokens();
    const { body } = await refreshTokens(tokens.refresh_token);
    await refreshTokens(body.refresh_token);

    const response = await refreshTokens(tokens.refresh_token);

    expect(response).toMatchObject({
      status: 401,
      body: { code: 'session_ended' },
    });
  });

  test('is refused after 90 days without use', async () => {
    const tokens = await createTokens();
    server.clock.advanceTime(90 * DAY_MS);

    expect((await refreshTokens(tokens.refresh_token)).status).toBe(401);
  });
});

describe('sign-out', () => {
  test('refuses the next request of the session', async () => {
    const member = await createMember(server);

    await server.request('DELETE', '/auth/session', { as: member });

    expect((await server.request('GET', '/me', { as: member })).status).toBe(
      401,
    );
  });

  test('keeps the session of another device', async () => {
    const member = await createMember(server);
    const otherDevice = await openSession(server, member);

    await server.request('DELETE', '/auth/session', { as: member });

    expect(
      (await server.request('GET', '/me', { as: otherDevice })).status,
    ).toBe(200);
  });

  test('closes the socket of the session', async () => {
    const member = await createMember(server);
    const disconnection = waitForEvent(
      await server.connectSocket(member),
      'disconnect',
    );

    await server.request('DELETE', '/auth/session', { as: member });

    expect(await disconnection).toBe('io server disconnect');
  });
});

test('the sweep closes only the socket whose session ended without a disconnect event', async () => {
  const member = await createMember(server);
  const endedSocket = await server.connectSocket(member);
  const liveSocket = await server.connectSocket(
    await openSession(server, member),
  );
  const disconnection = waitForEvent(endedSocket, 'disconnect');
  await server.database.query('DELETE FROM sessions WHERE id = $1', [
    member.claims.sid,
  ]);

  await server.get(SocketSessionSweeper).disconnectEndedSessions();
  await disconnection;

  expect(liveSocket.connected).toBe(true);
});

test('the sweep reaches a socket beyond its first batch', async () => {
  const member = await createMember(server);
  const disconnection = waitForEvent(
    await server.connectSocket(member),
    'disconnect',
  );
  await server.database.query('DELETE FROM sessions WHERE id = $1', [
    member.claims.sid,
  ]);
  vi.spyOn(server.get(RealtimeService), 'listSessionIds').mockReturnValueOnce([
    ...Array.from({ length: SWEEP_BATCH_SIZE }, () => randomUUID()),
    member.claims.sid,
  ]);

  await server.get(SocketSessionSweeper).disconnectEndedSessions();

  expect(await disconnection).toBe('io server disconnect');
});

describe.each(['suspended', 'removed'] as const)('a %s account', status => {
  test('reads its status', async () => {
    const member = await createMember(server, { status });

    const response = await server.request('GET', '/me', { as: member });

    expect(response.body.status).toBe(status);
  });

  test('is refused on other routes', async () => {
    const member = await createMember(server, { status });

    const response = await server.request('GET', '/me/preferences', {
      as: member,
    });

    expect(response).toMatchObject({
      status: 403,
      body: { code: `account_${status}` },
    });
  });

  test('cannot open a socket', async () => {
    const member = await createMember(server, { status });

    await expect(server.connectSocket(member)).rejects.toThrow(
      `account_${status}`,
    );
  });
});
