import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { decodeImage } from './decode-image.ts';

function createImage(width: number, height: number, background = 'white') {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** Stored 40x20 and white, with a black top-left quadrant. */
async function createOrientedJpeg(orientation: number) {
  const quadrant = await createImage(20, 10, 'black').png().toBuffer();
  return createImage(40, 20)
    .composite([{ input: quadrant, left: 0, top: 0 }])
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

describe('decodeImage', () => {
  it.each([
    { orientation: 1, size: [40, 20], blackPixel: [2, 2] },
    { orientation: 2, size: [40, 20], blackPixel: [37, 2] },
    { orientation: 3, size: [40, 20], blackPixel: [37, 17] },
    { orientation: 4, size: [40, 20], blackPixel: [2, 17] },
    { orientation: 5, size: [20, 40], blackPixel: [2, 2] },
    { orientation: 6, size: [20, 40], blackPixel: [17, 2] },
    { orientation: 7, size: [20, 40], blackPixel: [17, 37] },
    { orientation: 8, size: [20, 40], blackPixel: [2, 37] },
  ])(
    'turns EXIF orientation $orientation upright',
    async ({ orientation, size, blackPixel: [x = 0, y = 0] }) => {
      const image = await decodeImage(await createOrientedJpeg(orientation));
      expect([image.width, image.height]).toEqual(size);
      expect(image.pixels[(y * image.width + x) * 3]).toBeLessThan(30);
    },
  );

  it.each(['jpeg', 'png', 'webp'] as const)(
    'scales a large %s down to 1,600 px',
    async format => {
      const image = await decodeImage(
        await createImage(1000, 2000).toFormat(format).toBuffer(),
      );
      expect([image.width, image.height]).toEqual([800, 1600]);
    },
  );

  it.each([
    ['grayscale', createImage(4, 4).toColorspace('b-w').png()],
    ['16-bit', createImage(4, 4).toColorspace('rgb16').png()],
    ['CMYK', createImage(4, 4).toColorspace('cmyk').jpeg()],
    ['transparent', createImage(4, 4, 'transparent').png()],
  ])('converts a %s image to 8-bit RGB', async (_name, encoder) => {
    const { pixels } = await decodeImage(await encoder.toBuffer());
    expect(pixels).toHaveLength(4 * 4 * 3);
    expect(Math.min(...pixels)).toBeGreaterThan(245);
  });
});
