import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { PhotosService } from '../src/photos/photos.service.ts';
import { createMember, type TestMember } from './factories/accounts.ts';
import {
  createImage,
  createPhoto,
  createUploadBody,
  listStoredFiles,
} from './factories/photos.ts';
import {
  createPair,
  postRelationshipAction,
} from './factories/relationships.ts';
import { useTestServer } from './support/test-server.ts';

const server = useTestServer();
const jpeg = await createImage().jpeg().toBuffer();
const noise = sharp(randomBytes(200 * 200 * 3), {
  raw: { width: 200, height: 200, channels: 3 },
});

function uploadPhoto(
  member: TestMember,
  file = jpeg,
  fields: Record<string, string> = { kind: 'sub' },
) {
  return server.request('POST', '/me/photos', {
    as: member,
    body: createUploadBody(file, fields),
  });
}

function readPhoto(viewer: TestMember, photo: { id: string }, size = 'full') {
  return server.request('GET', `/photos/${photo.id}`, {
    as: viewer,
    query: { size },
  });
}

async function listOwnPhotos(member: TestMember) {
  return (await server.request('GET', '/me/photos', { as: member })).body.items;
}

describe('POST /me/photos', () => {
  it.each(['full', 'thumbnail'])(
    'stores the %s size upright and without metadata',
    async size => {
      const member = await createMember(server);
      const file = await createImage(64, 48)
        .withMetadata({ orientation: 6 })
        .withExifMerge({
          IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 41/1 0/1' },
        })
        .jpeg()
        .toBuffer();
      const { body } = await uploadPhoto(member, file);
      const { width, height, exif, xmp, icc, orientation } = await sharp(
        (
          await readPhoto(member, body, size)
        ).content,
      ).metadata();
      expect({ width, height, exif, xmp, icc, orientation }).toEqual({
        width: 48,
        height: 64,
      });
    },
  );

  it.each([
    [
      'a truncated JPEG',
      'image_corrupt',
      async () => (await noise.clone().jpeg().toBuffer()).subarray(0, 9000),
    ],
    [
      'a truncated PNG',
      'image_corrupt',
      async () => (await noise.clone().png().toBuffer()).subarray(0, 9000),
    ],
    [
      'a truncated WebP',
      'image_corrupt',
      async () => (await noise.clone().webp().toBuffer()).subarray(0, 9000),
    ],
    ['an empty file', 'image_format_unsupported', () => Buffer.alloc(0)],
    [
      'a renamed text file',
      'image_format_unsupported',
      () => Buffer.from('Shopping list'),
    ],
    [
      'an SVG',
      'image_format_unsupported',
      () =>
        Buffer.from(
          '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
        ),
    ],
    [
      'a pixel bomb',
      'image_too_large',
      () => createImage(8000, 6300).toColorspace('b-w').png().toBuffer(),
    ],
    [
      'a file above 10 MB',
      'payload_too_large',
      () => Buffer.concat([jpeg, Buffer.alloc(10 * 1024 * 1024)]),
    ],
  ])(
    'refuses %s with %s and leaves no file',
    async (_name, code, createFile) => {
      const filesBefore = await listStoredFiles(server, 'photos');
      const { body } = await uploadPhoto(
        await createMember(server),
        await createFile(),
      );
      expect(body.code).toBe(code);
      expect(await listStoredFiles(server, 'photos')).toEqual(filesBefore);
    },
  );

  it('refuses an unknown kind', async () => {
    const { body } = await uploadPhoto(await createMember(server), jpeg, {
      kind: 'cover',
    });
    expect(body.fields).toEqual({ kind: 'invalid' });
  });

  it.each([
    ['application/json', '{}'],
    ['multipart/form-data', 'no boundary'],
    [
      'multipart/form-data; boundary=x',
      '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc',
    ],
  ])(
    'answers a malformed %s body with a client error',
    async (contentType, body) => {
      const response = await server.request('POST', '/me/photos', {
        as: await createMember(server),
        headers: { 'content-type': contentType },
        body,
      });
      expect(response.body.code).toBe('malformed_request');
    },
  );

  it.each([
    ['sub', 4],
    ['face', 3],
  ])(
    'keeps five concurrent %s uploads to %i photos',
    async (kind, maxCount) => {
      const member = await createMember(server);
      const filesBefore = await listStoredFiles(server, 'photos');
      const responses = await Promise.all(
        Array.from({ length: 5 }, () => uploadPhoto(member, jpeg, { kind })),
      );
      expect(
        responses.filter(({ body }) => body.code === 'photo_limit_reached'),
      ).toHaveLength(5 - maxCount);
      expect(await listOwnPhotos(member)).toHaveLength(maxCount);
      expect(await listStoredFiles(server, 'photos')).toHaveLength(
        filesBefore.length + 2 * maxCount,
      );
    },
  );

  it('stores a retried upload once', async () => {
    const member = await createMember(server);
    const fields = { kind: 'sub', client_id: randomUUID() };
    const first = await uploadPhoto(member, jpeg, fields);
    const second = await uploadPhoto(member, jpeg, fields);
    expect(second.body).toEqual(first.body);
    expect(await listOwnPhotos(member)).toHaveLength(1);
  });
});

describe('GET /photos/{id}', () => {
  it.each([
    [undefined, 404],
    ['requested', 404],
    ['friend', 404],
    ['special', 200],
    ['couple', 200],
  ] as const)(
    'answers a face photo at stage %s with %i',
    async (stage, status) => {
      const [viewer, owner] = await createPair(server, stage);
      const photo = await createPhoto(server, owner);
      expect((await readPhoto(viewer, photo)).status).toBe(status);
      expect((await readPhoto(viewer, photo, 'thumbnail')).status).toBe(status);
    },
  );

  it('serves an approved sub photo to a stranger', async () => {
    const [viewer, owner] = await createPair(server);
    const photo = await createPhoto(server, owner, { kind: 'sub' });

    expect((await readPhoto(viewer, photo)).headers['content-type']).toBe(
      'image/jpeg',
    );
  });

  it('forbids caching', async () => {
    const [viewer, owner] = await createPair(server);
    const photo = await createPhoto(server, owner, { kind: 'sub' });

    expect((await readPhoto(viewer, photo)).headers['cache-control']).toBe(
      'no-store',
    );
  });

  it.each(['pending', 'rejected'] as const)(
    'serves a %s photo to its owner only',
    async review => {
      const [viewer, owner] = await createPair(server, 'couple');
      const photo = await createPhoto(server, owner, { review });
      expect((await readPhoto(owner, photo)).status).toBe(200);
      expect((await readPhoto(viewer, photo)).status).toBe(404);
      expect(
        await server.get(PhotosService).listVisiblePhotos(viewer.id, owner.id),
      ).toEqual([]);
    },
  );

  it('refuses a face photo right after unfriending', async () => {
    const [viewer, owner] = await createPair(server, 'special');
    const photo = await createPhoto(server, owner);
    expect((await readPhoto(viewer, photo)).status).toBe(200);
    await postRelationshipAction(server, owner, viewer, 'unfriend');
    expect((await readPhoto(viewer, photo)).status).toBe(404);
  });

  it('refuses a face photo right after a step back', async () => {
    const [viewer, owner] = await createPair(server, 'special');
    const photo = await createPhoto(server, owner);
    expect((await readPhoto(viewer, photo)).status).toBe(200);
    await postRelationshipAction(server, owner, viewer, 'step-back', {
      from_stage: 'special',
    });
    expect((await readPhoto(viewer, photo)).status).toBe(404);
  });

  it('answers for a hidden photo exactly as for a missing one', async () => {
    const [viewer, owner] = await createPair(server, 'friend');
    const hidden = await readPhoto(viewer, await createPhoto(server, owner));
    expect(hidden.body).toEqual(
      (await readPhoto(viewer, { id: randomUUID() })).body,
    );
  });
});

describe('own photos', () => {
  it('include the reason of a rejection', async () => {
    const owner = await createMember(server);
    await createPhoto(server, owner, { review: 'rejected' });
    expect(await listOwnPhotos(owner)).toMatchObject([
      { review: 'rejected', reason: 'someone_else' },
    ]);
  });

  it('lose their files when deleted', async () => {
    const owner = await createMember(server);
    const filesBefore = await listStoredFiles(server, 'photos');
    const photo = await createPhoto(server, owner);
    await server.request('DELETE', `/me/photos/${photo.id}`, { as: owner });
    expect(await listStoredFiles(server, 'photos')).toEqual(filesBefore);
  });

  it('cannot be deleted by another member', async () => {
    const [viewer, owner] = await createPair(server, 'couple');
    const photo = await createPhoto(server, owner);
    expect(
      (await server.request('DELETE', `/me/photos/${photo.id}`, { as: viewer }))
        .status,
    ).toBe(404);
  });
});
