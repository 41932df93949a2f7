import { createSignedInServices } from '../../dev/testing/createSignedInServices';
import { createTokens } from '../../dev/testing/createTokens';
import type { FakeRequest } from '../../dev/testing/FakeServer';
import { ApiError } from './ApiError';

const REFRESH_ROUTE = 'POST /auth/tokens/refresh';
const UNAUTHORIZED = new ApiError(401, 'unauthorized', 'Invalid token.');

async function createServicesWithRejectedToken() {
  const services = await createSignedInServices();
  const newTokens = createTokens();
  services.server.setResponse(REFRESH_ROUTE, newTokens);
  services.server.setResponse('GET /me', ({ accessToken }: FakeRequest) => {
    if (accessToken !== newTokens.access_token) {
      throw UNAUTHORIZED;
    }
    return { nickname: 'Aoi' };
  });
  return services;
}

test('an error response rejects with its code and fields', async () => {
  const { api, server } = await createSignedInServices();
  server.setResponse('GET /me', () => {
    throw new ApiError(400, 'validation_failed', 'Invalid.', {
      nickname: 'too_long',
    });
  });

  await expect(api.get('/me')).rejects.toMatchObject({
    status: 400,
    code: 'validation_failed',
    fields: { nickname: 'too_long' },
  });
});

test('an unreachable server rejects with network_error', async () => {
  const { api, server } = await createSignedInServices();
  server.isReachable = false;

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'network_error' });
});

test('a path parameter stays one path segment', async () => {
  const { api, server } = await createSignedInServices();
  server.setResponse('GET /members/..%2Fme%3F/avatar', {});

  await expect(
    api.get('/members/{id}/avatar', { path: { id: '../me?' } }),
  ).resolves.toEqual({});
});

test('a request with a rejected token succeeds after a refresh', async () => {
  const { api } = await createServicesWithRejectedToken();

  await expect(api.get('/me')).resolves.toEqual({ nickname: 'Aoi' });
});

test('requests rejected together cause one refresh', async () => {
  const { api, server } = await createServicesWithRejectedToken();

  await Promise.all([api.get('/me'), api.get('/me'), api.get('/me')]);

  expect(server.getRequests(REFRESH_ROUTE)).toHaveLength(1);
});

test('a request is repeated only once', async () => {
  const { api, server } = await createServicesWithRejectedToken();
  server.setError('GET /me', 401, 'unauthorized');

  await api.get('/me').catch(() => {});

  expect(server.getRequests('GET /me')).toHaveLength(2);
});

test('a request is not repeated after another account signs in', async () => {
  const { api, server, session } = await createSignedInServices();
  server.setResponse('GET /me', async () => {
    await session.signIn(createTokens({ userId: 'other' }));
    throw UNAUTHORIZED;
  });

  await api.get('/me').catch(() => {});

  expect(server.getRequests('GET /me')).toHaveLength(1);
});
