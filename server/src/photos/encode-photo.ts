import sharp from 'sharp';
import { convertToJpeg } from '../images/decode-image.ts';
import { queueImageWork } from '../images/queue-image-work.ts';
import type { PhotoSize } from './photos.schemas.ts';

const THUMBNAIL_SIZE = 480;
const JPEG_OPTIONS = { quality: 82 };

/** Returns an upright JPEG without metadata for each size. */
export function encodePhoto(file: Buffer): Promise<Record<PhotoSize, Buffer>> {
  return queueImageWork(async () => {
    const full = await convertToJpeg(file, JPEG_OPTIONS);
    const thumbnail = await sharp(full)
      .resize(THUMBNAIL_SIZE, THUMBNAIL_SIZE, {
        fit: 'outside',
        withoutEnlargement: true,
      })
      .jpeg(JPEG_OPTIONS)
      .toBuffer();
    return { full, thumbnail };
  });
}
