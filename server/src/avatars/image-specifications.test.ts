import sharp from 'sharp';
import { expect, test } from 'vitest';
import { FRAMES } from '../../../avatar/appearance.ts';
import { art } from '../../test/support/avatar-art.ts';
import { specifyItemImage } from './image-specifications.ts';

const accessories = art.catalog.items.filter(
  ({ slot }) => slot === 'accessory',
);

test.each(FRAMES)(
  'every accessory covers at least 3 percent of its thumbnail on the %s frame',
  async frame => {
    for (const item of accessories) {
      const alpha = await sharp(
        Buffer.from([...specifyItemImage(art, frame, item).svgChunks].join('')),
      )
        .resize(64, 64, { fit: 'contain', background: '#00000000' })
        .extractChannel('alpha')
        .raw()
        .toBuffer();

      const coverage =
        alpha.reduce((sum, value) => sum + value / 255, 0) / alpha.length;
      expect(coverage, item.slug).toBeGreaterThan(0.03);
    }
  },
);
