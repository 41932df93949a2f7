import { createEncoder, decodeImage } from '../images/decode-image.ts';
import { queueImageWork } from '../images/queue-image-work.ts';
import type { PhotoSize } from './photos.schemas.ts';

const THUMBNAIL_SIZE = 480;
const JPEG_OPTIONS = { quality: 82 };

/** Returns an upright JPEG without metadata for each size. */
export function encodePhoto(file: Buffer): Promise<Record<PhotoSize, Buffer>> {
  return queueImageWork(async () => {
    const image = await decodeImage(file);
    return {
      full: await createEncoder(image).jpeg(JPEG_OPTIONS).toBuffer(),
      thumbnail: await createEncoder(image)
        .resize(THUMBNAIL_SIZE, THUMBNAIL_SIZE, {
          fit: 'outside',
          withoutEnlargement: true,
        })
        .jpeg(JPEG_OPTIONS)
        .toBuffer(),
    };
  });
}
