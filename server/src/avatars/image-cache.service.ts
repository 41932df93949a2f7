import { setImmediate } from 'node:timers/promises';
import { Injectable, Logger } from '@nestjs/common';
import sharp from 'sharp';
import { queueImageWork } from '../images/queue-image-work.ts';
import { describeError } from '../logging/describe-error.ts';
import { FileStorage } from '../storage/file-storage.ts';
import type { ImageSpecification } from './image-specifications.ts';

const TRANSPARENT = '#00000000';

/** Drawing a whole figure takes tens of milliseconds, so other events run between its chunks. */
async function joinChunks(chunks: Iterable<string>): Promise<Buffer> {
  let text = '';
  for (const chunk of chunks) {
    text += chunk;
    await setImmediate();
  }
  return Buffer.from(text);
}

async function renderImage({
  svgChunks,
  trimmedSize,
}: ImageSpecification): Promise<Buffer> {
  const image = sharp(await joinChunks(svgChunks));
  if (trimmedSize !== undefined) {
    image
      .trim({ background: TRANSPARENT, threshold: 40 })
      .resize(trimmedSize, trimmedSize, {
        fit: 'contain',
        background: TRANSPARENT,
      });
  }
  return image.webp({ quality: 88, effort: 2 }).toBuffer();
}

type SpecifyImage = () => ImageSpecification | Promise<ImageSpecification>;

/** Renders each image once, and serves it from storage afterwards. */
@Injectable()
export class ImageCacheService {
  private readonly logger = new Logger(ImageCacheService.name);
  private readonly pendingImages = new Map<string, Promise<Buffer>>();

  constructor(private readonly storage: FileStorage) {}

  getImage(key: string, specifyImage: SpecifyImage): Promise<Buffer> {
    let image = this.pendingImages.get(key);
    if (!image) {
      image = this.readOrRenderImage(key, specifyImage).finally(() =>
        this.pendingImages.delete(key),
      );
      this.pendingImages.set(key, image);
    }
    return image;
  }

  private async readOrRenderImage(
    key: string,
    specifyImage: SpecifyImage,
  ): Promise<Buffer> {
    const storedImage = await this.storage.readFile(key);
    if (storedImage) {
      return storedImage;
    }
    const image = await queueImageWork(async () =>
      renderImage(await specifyImage()),
    );
    // The file is only a cache, so a full disk must not hide the avatar.
    await this.storage
      .writeFile(key, image)
      .catch((error: unknown) => this.logger.error(describeError(error)));
    return image;
  }
}
