import { PassThrough } from 'node:stream';
import { request } from 'undici';
import { describe, expect, onTestFinished, test } from 'vitest';
import { MAX_UPLOAD_BYTES } from '../src/http/create-http-adapter.ts';
import { MAX_CONCURRENT_UPLOADS } from '../src/images/concurrent-uploads.guard.ts';
import { createMember } from './factories/accounts.ts';
import { type TestAccount, useTestServer } from './support/test-server.ts';

const server = useTestServer();

/** Sends the first `byteCount` bytes of a chunked upload that never ends. */
function startUpload(member: TestAccount, byteCount: number) {
  const body = new PassThrough();
  body.write(
    '--boundary\r\nContent-Disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\n',
  );
  body.write(Buffer.alloc(byteCount));
  const abortUpload = () => void body.destroy();
  onTestFinished(abortUpload);
  const responseBody = request(`${server.url}/api/v1/me/photos`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${server.createAccessToken(member)}`,
      'content-type': 'multipart/form-data; boundary=boundary',
    },
    body,
  }).then(response => response.body.json());
  return { responseBody, abortUpload };
}

test('a chunked upload is refused as soon as its file exceeds the limit', async () => {
  const { responseBody } = startUpload(
    await createMember(server),
    MAX_UPLOAD_BYTES + 1024,
  );

  expect(await responseBody).toMatchObject({ code: 'payload_too_large' });
});

describe('the limit of uploads in progress', () => {
  /** Starts one upload too many, and waits for the only response. */
  async function exceedLimit(member: TestAccount) {
    const uploads = Array.from({ length: MAX_CONCURRENT_UPLOADS + 1 }, () =>
      startUpload(member, 1024),
    );
    const refusal = await Promise.race(
      uploads.map(({ responseBody }) => responseBody),
    );
    return { uploads, refusal };
  }

  /** An admitted upload of an empty form fails its validation, with status 400. */
  async function getEmptyUploadStatus(member: TestAccount) {
    const response = await fetch(`${server.url}/api/v1/me/photos`, {
      method: 'POST',
      headers: { authorization: `Bearer ${server.createAccessToken(member)}` },
      body: new FormData(),
    });
    return response.status;
  }

  test('refuses a further upload before its file has arrived', async () => {
    const { refusal } = await exceedLimit(await createMember(server));

    expect(refusal).toMatchObject({ code: 'rate_limited' });
  });

  test('does not affect another member', async () => {
    await exceedLimit(await createMember(server));

    expect(await getEmptyUploadStatus(await createMember(server))).toBe(400);
  });

  test('does not count aborted uploads', async () => {
    const member = await createMember(server);
    const { uploads } = await exceedLimit(member);

    uploads.forEach(({ abortUpload }) => abortUpload());

    await expect.poll(() => getEmptyUploadStatus(member)).toBe(400);
  });

  test('does not count answered uploads', async () => {
    const member = await createMember(server);
    for (let index = 0; index < MAX_CONCURRENT_UPLOADS; index++) {
      await getEmptyUploadStatus(member);
    }

    expect(await getEmptyUploadStatus(member)).toBe(400);
  });
});
