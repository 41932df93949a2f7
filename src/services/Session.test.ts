import {
  createSignedInServices,
  TEST_SERVER_URL,
} from '../../dev/testing/createSignedInServices';
import { createTokens, TEST_USER_ID } from '../../dev/testing/createTokens';
import { createAccountStorage } from './accountStorage';
import { createServices } from './createServices';

const REFRESH_ROUTE = 'POST /auth/tokens/refresh';

function createExpiredServices() {
  return createSignedInServices(createTokens({ lifetimeSeconds: 0 }));
}

async function createServicesWithData() {
  const services = await createSignedInServices();
  const { adapters, session } = services;
  const storage = createAccountStorage(
    adapters.keyValueStorage,
    session,
    TEST_USER_ID,
  );
  await storage.setItem('outbox', '[]');
  await storage.setItem('query-["conversations"]', '{}');
  return { ...services, storage };
}

describe('restoring', () => {
  test('a restart restores the signed-in account', async () => {
    const { adapters } = await createSignedInServices();
    const { session } = createServices(TEST_SERVER_URL, adapters);

    await session.restore();

    expect(session.getState()).toEqual({
      status: 'signedIn',
      userId: TEST_USER_ID,
      role: 'member',
    });
  });

  test('corrupt credentials leave the session signed out', async () => {
    const { adapters, session } = await createSignedInServices();
    await adapters.tokenStorage.writeValue('{"accessTo');

    await session.restore();

    expect(session.getState().status).toBe('signedOut');
  });
});

describe('refreshing', () => {
  test('a fresh token is used although the device clock is past its exp claim', async () => {
    const tokens = createTokens();
    const { session } = await createSignedInServices(tokens);

    expect(await session.getAccessToken()).toBe(tokens.access_token);
  });

  test('concurrent callers share one refresh request', async () => {
    const { session, server } = await createExpiredServices();
    server.setResponse(REFRESH_ROUTE, () => createTokens());

    await Promise.all([session.getAccessToken(), session.getAccessToken()]);

    expect(server.getRequests(REFRESH_ROUTE)).toHaveLength(1);
  });

  test('the rotated tokens are stored', async () => {
    const { session, server, adapters } = await createExpiredServices();
    const tokens = createTokens();
    server.setResponse(REFRESH_ROUTE, tokens);

    await session.getAccessToken();

    expect(await adapters.tokenStorage.readValue()).toContain(
      tokens.refresh_token,
    );
  });

  test.each([
    [0, 'network_error'],
    [401, 'unknown'],
    [429, 'rate_limited'],
    [500, 'internal_error'],
  ])(
    'a refresh that fails with %i %s keeps the session',
    async (status, code) => {
      const { session, server } = await createExpiredServices();
      server.setError(REFRESH_ROUTE, status, code);

      await expect(session.getAccessToken()).rejects.toMatchObject({ code });

      expect(session.getState().status).toBe('signedIn');
    },
  );

  test('a refused refresh ends the session', async () => {
    const { session, server } = await createExpiredServices();
    server.setError(REFRESH_ROUTE, 401, 'unauthorized');

    await expect(session.getAccessToken()).rejects.toMatchObject({
      status: 401,
    });

    expect(session.getState()).toEqual({
      status: 'signedOut',
      reason: 'expired',
    });
  });

  test('an expired session keeps the outbox and drops the cached queries', async () => {
    const { session, server, storage } = await createServicesWithData();
    server.setError(REFRESH_ROUTE, 401, 'unauthorized');

    await session.refreshAccessToken().catch(() => {});

    expect(await storage.listKeys()).toEqual(['outbox']);
  });

  test('a refresh that completes after sign-out stores no tokens', async () => {
    const { session, server, adapters } = await createSignedInServices();
    server.setResponse(REFRESH_ROUTE, async () => {
      await session.signOut();
      return createTokens();
    });

    await session.refreshAccessToken().catch(() => {});

    expect(await adapters.tokenStorage.readValue()).toBeNull();
  });
});

describe('signing out', () => {
  test('removes all data of the account', async () => {
    const { session, adapters } = await createServicesWithData();

    await session.signOut();

    expect(await adapters.keyValueStorage.listKeys()).toEqual([]);
  });

  test('makes later writes to the account storage have no effect', async () => {
    const { session, storage } = await createServicesWithData();
    await session.signOut();

    await storage.setItem('draft', 'hello');

    expect(await storage.listKeys()).toEqual([]);
  });

  test('revokes the session on the server', async () => {
    const tokens = createTokens();
    const { session, server } = await createSignedInServices(tokens);

    await session.signOut();

    expect(server.getRequests('DELETE /auth/session')).toMatchObject([
      { accessToken: tokens.access_token },
    ]);
  });

  test('removes the tokens while offline', async () => {
    const { session, server, adapters } = await createSignedInServices();
    server.isReachable = false;

    await session.signOut();

    expect(await adapters.tokenStorage.readValue()).toBeNull();
  });
});
