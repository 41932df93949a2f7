import { createEncoder, decodeImage } from '../images/decode-image.ts';
import type { PhotoSize } from './photos.schemas.ts';

const THUMBNAIL_SIZE = 480;
const JPEG_OPTIONS = { quality: 82 };

/** Returns an upright JPEG without metadata for each size. */
export async function encodePhoto(
  file: Buffer,
): Promise<Record<PhotoSize, Buffer>> {
  const image = await decodeImage(file);
  const [full, thumbnail] = await Promise.all([
    createEncoder(image).jpeg(JPEG_OPTIONS).toBuffer(),
    createEncoder(image)
      .resize(THUMBNAIL_SIZE, THUMBNAIL_SIZE, {
        fit: 'outside',
        withoutEnlargement: true,
      })
      .jpeg(JPEG_OPTIONS)
      .toBuffer(),
  ]);
  return { full, thumbnail };
}
