import { expect, test } from 'vitest';
import { useTestServer } from './support/test-server.ts';

const server = useTestServer();

test.each([
  [
    'malformed JSON',
    'application/json',
    '{"identifier',
    400,
    'malformed_request',
  ],
  ['an empty body', 'application/json', '', 400, 'malformed_request'],
  [
    'a body that is not an object',
    'application/json',
    'null',
    400,
    'validation_failed',
  ],
  [
    'an oversized body',
    'application/json',
    `"${'a'.repeat(70_000)}"`,
    413,
    'payload_too_large',
  ],
  [
    'an unknown content type',
    'application/xml',
    '<a/>',
    415,
    'unsupported_media_type',
  ],
])(
  '%s gets a client error with a code',
  async (_title, contentType, body, status, code) => {
    const response = await server.request('POST', '/auth/codes', {
      body,
      headers: { 'content-type': contentType },
    });

    expect(response).toMatchObject({ status, body: { code } });
  },
);

test('an unknown route answers not_found', async () => {
  expect(await server.request('GET', '/unknown')).toMatchObject({
    status: 404,
    body: { code: 'not_found' },
  });
});

test('a malformed URL gets a client error with a code', async () => {
  expect(await server.request('GET', '/members/%E3')).toMatchObject({
    status: 400,
    body: { code: 'malformed_request' },
  });
});

test('the application has no dev routes unless its entry point adds them', async () => {
  expect((await server.request('GET', '/dev/accounts')).status).toBe(404);
});
