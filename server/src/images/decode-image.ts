import sharp, { type JpegOptions, type Sharp } from 'sharp';
import { ApiError } from '../http/api-error.ts';

const MAX_INPUT_PIXELS = 50_000_000;
const MAX_OUTPUT_SIZE = 1600;

/** The first bytes of a JPEG, a PNG and a WebP file, in hexadecimal. */
const ALLOWED_SIGNATURE = /^(?:ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const SIGNATURE_LENGTH = 12;

export interface DecodedImage {
  /** Three 8-bit sRGB channels per pixel, row by row. */
  pixels: Buffer;
  width: number;
  height: number;
}

function throwCorruptImage(): never {
  throw new ApiError(
    400,
    'image_corrupt',
    'The image is truncated or corrupt.',
  );
}

/** Returns a pipeline that makes `file` upright, opaque sRGB and at most 1,600 px on each side. */
async function createDecoder(file: Buffer): Promise<Sharp> {
  // Checked first, so that sharp's other decoders (SVG, TIFF) never run.
  if (!ALLOWED_SIGNATURE.test(file.toString('hex', 0, SIGNATURE_LENGTH))) {
    throw new ApiError(
      415,
      'image_format_unsupported',
      'The file must be a JPEG, PNG or WebP image.',
    );
  }
  const header = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(throwCorruptImage);
  if (header.width * header.height > MAX_INPUT_PIXELS) {
    throw new ApiError(
      413,
      'image_too_large',
      `The image has ${header.width}x${header.height} pixels; the limit is ${MAX_INPUT_PIXELS}.`,
    );
  }
  // The default, 'warning', refuses JPEGs that some phone cameras write.
  return sharp(file, { failOn: 'error', limitInputPixels: MAX_INPUT_PIXELS })
    .autoOrient()
    .resize(MAX_OUTPUT_SIZE, MAX_OUTPUT_SIZE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .toColorspace('srgb');
}

/**
 * Returns a JPEG without metadata. The pixels stay inside libvips: a buffer of
 * several megabytes per upload makes V8 run a full garbage collection, which delays chat.
 */
export async function convertToJpeg(
  file: Buffer,
  options: JpegOptions,
): Promise<Buffer> {
  const decoder = await createDecoder(file);
  return decoder.jpeg(options).toBuffer().catch(throwCorruptImage);
}

/** Returns only pixels, so no metadata can reach an encoded copy. */
export async function decodeImage(file: Buffer): Promise<DecodedImage> {
  const decoder = await createDecoder(file);
  const { data, info } = await decoder
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true })
    .catch(throwCorruptImage);
  return { pixels: data, width: info.width, height: info.height };
}

export function createEncoder({ pixels, width, height }: DecodedImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}
