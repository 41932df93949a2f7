import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import type { PhotoKind } from '../../src/photos/photos.schemas.ts';
import { PhotosService } from '../../src/photos/photos.service.ts';
import type { ReviewStatus } from '../../src/reviews/review.ts';
import type { TestServer } from '../support/test-server.ts';
import { createModerator } from './accounts.ts';

export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

export function createUploadBody(
  file: Buffer,
  fields: Record<string, string> = {},
) {
  const body = new FormData();
  Object.entries(fields).forEach(([name, value]) => body.append(name, value));
  body.append(
    'file',
    new Blob([new Uint8Array(file)], { type: 'image/jpeg' }),
    'image.jpg',
  );
  return body;
}

/** Returns the keys of the stored files under `directory`. */
export async function listStoredFiles(
  server: TestServer,
  directory: 'photos' | 'verifications',
) {
  const keys = await readdir(String(server.environment.STORAGE_DIRECTORY), {
    recursive: true,
  });
  return keys.filter(key => key.startsWith(join(directory, '/'))).sort();
}

/** By default an approved face photo. A rejected one has the reason `someone_else`. */
export async function createPhoto(
  server: TestServer,
  owner: { id: string },
  {
    kind = 'face',
    review = 'approved',
  }: { kind?: PhotoKind; review?: ReviewStatus } = {},
): Promise<{ id: string }> {
  const photos = server.get(PhotosService);
  const { id } = await photos.addPhoto(
    owner.id,
    await createImage().jpeg().toBuffer(),
    { kind },
  );
  if (review !== 'pending') {
    const moderator = await createModerator(server);
    await server.database.runTransaction(transaction =>
      photos.decidePhoto(transaction, {
        photoId: id,
        moderatorId: moderator.id,
        decision:
          review === 'approved'
            ? { review }
            : { review, reason: 'someone_else' },
      }),
    );
  }
  return { id };
}
