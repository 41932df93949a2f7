import { describe, expect, it } from 'vitest';
import { type MaskRectangle, paintMasks } from './paint-masks.ts';

/** Paints a white 4x4 image and returns its rows, with `#` for black. */
function paintRows(masks: MaskRectangle[]) {
  const image = { pixels: Buffer.alloc(4 * 4 * 3, 255), width: 4, height: 4 };
  return paintMasks(image, masks)
    .pixels.toString('hex')
    .replace(/.{6}/g, color => (color === '000000' ? '#' : '.'))
    .match(/.{4}/g);
}

describe('paintMasks', () => {
  it('paints exactly the pixels under each mask', () => {
    expect(
      paintRows([
        { x: 0, y: 0, width: 0.5, height: 0.25 },
        { x: 0.75, y: 0.5, width: 0.25, height: 0.5 },
      ]),
    ).toEqual(['##..', '....', '...#', '...#']);
  });

  it('paints partly covered pixels', () => {
    expect(paintRows([{ x: 0.4, y: 0.4, width: 0.2, height: 0.2 }])).toEqual([
      '....',
      '.##.',
      '.##.',
      '....',
    ]);
  });

  it('clips a mask that extends past the image', () => {
    expect(paintRows([{ x: 0.75, y: 0.5, width: 1, height: 1 }])).toEqual([
      '....',
      '....',
      '...#',
      '...#',
    ]);
  });
});
