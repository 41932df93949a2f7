import { PassThrough } from 'node:stream';
import { request } from 'undici';
import { expect, test } from 'vitest';
import { MAX_UPLOAD_BYTES } from '../src/http/create-http-adapter.ts';
import { createMember } from './factories/accounts.ts';
import { useTestServer } from './support/test-server.ts';

const server = useTestServer();

test('a chunked upload is refused as soon as its file exceeds the limit', async () => {
  const accessToken = server.createAccessToken(await createMember(server));
  const unfinishedBody = new PassThrough();
  unfinishedBody.write(
    '--boundary\r\nContent-Disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\n',
  );
  unfinishedBody.write(Buffer.alloc(MAX_UPLOAD_BYTES + 1024));

  const response = await request(`${server.url}/api/v1/me/photos`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${accessToken}`,
      'content-type': 'multipart/form-data; boundary=boundary',
    },
    body: unfinishedBody,
  });

  expect(await response.body.json()).toMatchObject({
    code: 'payload_too_large',
  });
  unfinishedBody.destroy();
});
