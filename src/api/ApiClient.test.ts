import { createSignedInServices } from '../../dev/testing/createSignedInServices';
import { createTokens } from '../../dev/testing/createTokens';
import type { FakeRequest } from '../../dev/testing/FakeServer';
import { ApiError } from './ApiError';

const REFRESH_ROUTE = 'POST /auth/tokens/refresh';
const UNAUTHORIZED = new ApiError(401, 'unauthorized', 'Invalid token.');

async function createServicesWithRejectedToken(route = 'GET /me') {
  const services = await createSignedInServices();
  const newTokens = createTokens();
  services.server.setResponse(REFRESH_ROUTE, newTokens);
  services.server.setResponse(route, ({ accessToken }: FakeRequest) => {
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

test('an upload sends its fields first and the file last', async () => {
  const { api, server } = await createSignedInServices();
  server.setResponse('POST /me/photos', {});

  await api.uploadImage('/me/photos', {
    fileUri: 'file:///photo.jpg',
    fields: { kind: 'face' },
  });

  const form = server.getRequests('POST /me/photos')[0]?.body as FormData;
  expect([...form.entries()]).toEqual([
    ['kind', 'face'],
    ['file', expect.any(Blob)],
  ]);
});

test('an upload with a rejected token is repeated with its file', async () => {
  const { api, server } = await createServicesWithRejectedToken(
    'POST /me/photos',
  );

  await api.uploadImage('/me/photos', { fileUri: 'file:///photo.jpg' });

  const form = server.getRequests('POST /me/photos')[1]?.body as FormData;
  expect(form.get('file')).toBeInstanceOf(Blob);
});

/** Node.js has no FileReader. */
class NodeFileReader {
  result = '';
  onload = () => {};

  async readAsDataURL(blob: Blob) {
    const base64 = Buffer.from(await blob.arrayBuffer()).toString('base64');
    this.result = `data:${blob.type};base64,${base64}`;
    this.onload();
  }
}

test('a private image resolves to a data URI', async () => {
  Object.assign(globalThis, { FileReader: NodeFileReader });
  const { api, server } = await createSignedInServices();
  server.setResponse(
    'GET /photos/1',
    new Blob(['abc'], { type: 'image/webp' }),
  );

  await expect(
    api.getDataUri('/photos/{id}', {
      path: { id: '1' },
      query: { size: 'full' },
    }),
  ).resolves.toBe('data:image/webp;base64,YWJj');
});
