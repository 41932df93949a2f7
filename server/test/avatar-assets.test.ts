import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { AvatarArtService } from '../src/avatar-art/avatar-art.service.ts';
import { AvatarImagesService } from '../src/avatars/avatar-images.service.ts';
import { ImageCacheService } from '../src/avatars/image-cache.service.ts';
import { DAY_MS } from '../src/time/durations.ts';
import { createMember } from './factories/accounts.ts';
import { createAppearance, getShopItem } from './factories/avatars.ts';
import { type TestAccount, useTestServer } from './support/test-server.ts';

const UNKNOWN_HASH = '0'.repeat(32);

const server = useTestServer();

async function saveAvatar(
  member: TestAccount,
  cardPose: string,
): Promise<string> {
  const body = { ...createAppearance(server), card_pose: cardPose };
  return (await server.request('PUT', '/me/avatar', { as: member, body })).body
    .avatar_hash;
}

function requestArt(
  path: string,
  version = server.get(AvatarArtService).version,
) {
  return server.request('GET', `/avatar-art/${version}/feminine/${path}`);
}

test.each(['card', 'portrait', 'wave'])(
  'the %s image is an immutable, transparent WebP',
  async variant => {
    const hash = await saveAvatar(await createMember(server), 'relaxed');

    const response = await server.request(
      'GET',
      `/avatar-images/${hash}/${variant}`,
    );

    expect(response.headers['cache-control']).toContain('immutable');
    expect(await sharp(response.content).metadata()).toMatchObject({
      format: 'webp',
      hasAlpha: true,
    });
  },
);

test('saving renders the card image, and requests reuse it', async () => {
  const writeFile = vi
    .spyOn(server.adapters.fileStorage, 'writeFile')
    .mockClear();
  const hash = await saveAvatar(await createMember(server), 'pockets');
  expect(writeFile).toHaveBeenCalledOnce();

  await server.request('GET', `/avatar-images/${hash}/card`);

  expect(writeFile).toHaveBeenCalledOnce();
});

test('concurrent requests for one image render it once', async () => {
  const hash = await saveAvatar(await createMember(server), 'clasped');
  const writeFile = vi
    .spyOn(server.adapters.fileStorage, 'writeFile')
    .mockClear();

  await Promise.all(
    [1, 2, 3].map(() => server.request('GET', `/avatar-images/${hash}/bow`)),
  );

  expect(writeFile).toHaveBeenCalledOnce();
});

test('a hash that nobody saved is a 404 that caches do not keep', async () => {
  const response = await server.request(
    'GET',
    `/avatar-images/${UNKNOWN_HASH}/card`,
  );

  expect(response.status).toBe(404);
  expect(String(response.headers['cache-control'])).not.toContain('immutable');
});

test('a replaced appearance is served for a week and then deleted', async () => {
  const member = await createMember(server);
  const path = `/avatar-images/${await saveAvatar(member, 'shy')}/portrait`;
  await saveAvatar(member, 'relaxed');
  const before = await server.request('GET', path);

  server.clock.advanceTime(8 * DAY_MS);
  await server.get(AvatarImagesService).deleteRetiredImages();

  expect(before.status).toBe(200);
  expect((await server.request('GET', path)).status).toBe(404);
});

test('a retired image whose deletion failed is deleted by the next run', async () => {
  const images = server.get(AvatarImagesService);
  const member = await createMember(server);
  const path = `/avatar-images/${await saveAvatar(member, 'laugh')}/card`;
  await saveAvatar(member, 'relaxed');
  server.clock.advanceTime(8 * DAY_MS);
  const deleteFile = vi
    .spyOn(server.adapters.fileStorage, 'deleteFile')
    .mockRejectedValue(new Error('Simulated storage failure.'));
  await expect(images.deleteRetiredImages()).rejects.toThrow();
  deleteFile.mockRestore();

  await images.deleteRetiredImages();

  expect((await server.request('GET', path)).status).toBe(404);
});

test('only the thumbnails of the current art version are kept', async () => {
  const { fileStorage } = server.adapters;
  await requestArt('options/eyes/almond');
  await fileStorage.writeFile(
    `avatar-art/${UNKNOWN_HASH}/feminine/eyes-almond.webp`,
    Buffer.from('outdated'),
  );

  await server.get(AvatarImagesService).deleteOutdatedThumbnails();

  expect(await fileStorage.listDirectory('avatar-art')).toEqual([
    server.get(AvatarArtService).version,
  ]);
});

test('the catalog names the version under which parts are immutable', async () => {
  const catalog = await server.request('GET', '/avatar-catalog');

  const response = await requestArt('parts/eyes/almond', catalog.body.version);

  expect(response.headers['cache-control']).toContain('immutable');
  expect(response.body).toEqual(
    server.get(AvatarArtService).art.parts.feminine['eyes/almond'],
  );
});

test('a part requested under an outdated version is not cacheable', async () => {
  const response = await requestArt('parts/eyes/almond', UNKNOWN_HASH);

  expect(response.status).toBe(200);
  expect(response.headers['cache-control']).toBe('no-store');
});

test('an item thumbnail is square', async () => {
  const response = await requestArt(`items/${getShopItem(server).id}`);

  expect(await sharp(response.content).metadata()).toMatchObject({
    width: 270,
    height: 270,
  });
});

test.each(['options/eyes/almond', 'options/build/full', 'options/pose/wave'])(
  '%s has a thumbnail',
  async path => {
    expect((await requestArt(path)).headers['content-type']).toBe('image/webp');
  },
);

test.each([
  'parts/eyes/missing',
  'options/eyes/missing',
  'options/build/missing',
  'options/pose/missing',
])('%s is a 404', async path => {
  expect((await requestArt(path)).status).toBe(404);
});

test('other events run between the chunks of an image', async () => {
  const steps: string[] = [];
  function* generateChunks() {
    setImmediate(() => steps.push('event'));
    yield '<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1">';
    steps.push('second chunk');
    yield '</svg>';
  }

  await server
    .get(ImageCacheService)
    .getImage('chunks.webp', () => ({ svgChunks: generateChunks() }));

  expect(steps).toEqual(['event', 'second chunk']);
});
