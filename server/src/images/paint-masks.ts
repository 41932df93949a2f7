import type { DecodedImage } from './decode-image.ts';

const BYTES_PER_PIXEL = 3;

/** Coordinates are fractions of the image's width and height, from 0 to 1. */
export interface MaskRectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Rounds outward, so that a partly covered pixel is covered entirely. */
function getPixelRange(
  start: number,
  length: number,
  pixelCount: number,
): [start: number, end: number] {
  return [
    Math.floor(start * pixelCount),
    Math.min(Math.ceil((start + length) * pixelCount), pixelCount),
  ];
}

/** Returns a copy of `image` in which every pixel under `masks` is black. */
export function paintMasks(
  image: DecodedImage,
  masks: MaskRectangle[],
): DecodedImage {
  const pixels = Buffer.from(image.pixels);
  for (const mask of masks) {
    const [left, right] = getPixelRange(mask.x, mask.width, image.width);
    const [top, bottom] = getPixelRange(mask.y, mask.height, image.height);
    for (let row = top; row < bottom; row += 1) {
      const rowOffset = row * image.width;
      pixels.fill(
        0,
        (rowOffset + left) * BYTES_PER_PIXEL,
        (rowOffset + right) * BYTES_PER_PIXEL,
      );
    }
  }
  return { ...image, pixels };
}
