import { mkdir } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import sharp from 'sharp';
import { z } from 'zod';
import {
  BUILDS,
  FRAMES,
  type Appearance,
  type Frame,
} from '../../../avatar/appearance.ts';
import { CROPS, type CropName } from '../../../avatar/geometry.ts';
import { createDefaultAppearance, equipItem } from '../../../avatar/outfit.ts';
import { AVATAR_ART_DIRECTORY } from '../../src/avatar-art/avatar-art.service.ts';
import { composeSvgChunks } from '../../src/avatar-art/compose-svg.ts';
import { loadAvatarArt } from '../../src/avatar-art/load-avatar-art.ts';
import { SHEETS, type Cell } from './sheets.ts';

const LABEL_HEIGHT = 18;

const listSchema = z.string().transform(text => text.split(','));
const optionsSchema = z.object({
  poses: listSchema.optional(),
  frames: listSchema.pipe(z.array(z.enum(FRAMES))).default([...FRAMES]),
  build: z.enum(BUILDS).default('slim'),
  crop: z.enum(Object.keys(CROPS) as CropName[]).optional(),
  wear: listSchema.default([]),
  columns: z.coerce.number().int().positive().default(8),
  width: z.coerce.number().int().positive().default(200),
  seed: z.coerce.number().int().default(1),
  output: z.string().default('build/contact-sheet.png'),
});

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: Object.fromEntries(
    Object.keys(optionsSchema.shape).map(name => [
      name,
      { type: 'string' as const },
    ]),
  ),
});
const options = optionsSchema.parse(values);
const [sheetName = '', ...selectors] = positionals;
const sheet = SHEETS[sheetName];
if (!sheet) {
  throw new Error(
    `Expected a sheet name (${Object.keys(SHEETS).join(
      ', ',
    )}), got "${sheetName}".`,
  );
}

const art = loadAvatarArt(AVATAR_ART_DIRECTORY);
const { catalog } = art;
const crop = CROPS[options.crop ?? sheet.crop];
const { width } = options;
const cellHeight =
  Math.round((width * crop.height) / crop.width) + LABEL_HEIGHT;

function createBaseAppearance(frame: Frame): Appearance {
  let appearance = createDefaultAppearance(catalog, frame);
  for (const key of options.wear) {
    const item = catalog.items.find(
      ({ slot, slug }) => `${slot}/${slug}` === key,
    );
    if (!item) {
      throw new Error(`--wear names the unknown item "${key}".`);
    }
    appearance = equipItem(catalog, appearance, item);
  }
  return { ...appearance, body: { ...appearance.body, build: options.build } };
}

function renderCell({ label, appearance, poseCode }: Cell): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${cellHeight}">
    ${[...composeSvgChunks(art, appearance, poseCode, { crop, width })].join(
      '',
    )}
    <text x="50%" y="${
      cellHeight - 5
    }" text-anchor="middle" font-family="sans-serif" font-size="12">${label}</text>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

const cells = sheet.listCells({
  catalog,
  selectors,
  baseAppearances: options.frames.map(createBaseAppearance),
  poseCodes: options.poses,
  seed: options.seed,
});
if (cells.length === 0) {
  throw new Error(`No ${sheetName} match "${selectors.join(' ')}".`);
}
const images = await Promise.all(cells.map(renderCell));
const columnCount = Math.min(options.columns, cells.length);
const outputPath = resolve(options.output);
await mkdir(dirname(outputPath), { recursive: true });
await sharp({
  create: {
    width: columnCount * width,
    height: Math.ceil(cells.length / columnCount) * cellHeight,
    channels: 3,
    background: '#E6EAF0',
  },
})
  .composite(
    images.map((input, index) => ({
      input,
      left: (index % columnCount) * width,
      top: Math.floor(index / columnCount) * cellHeight,
    })),
  )
  .toFile(outputPath);
console.log(outputPath);
