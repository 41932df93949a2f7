import sharp from 'sharp';
import type { Appearance, AvatarBody, Frame } from '../../avatar/appearance.ts';
import { createFigure } from '../../avatar/figure.ts';
import { getJointTransforms } from '../../avatar/joints.ts';
import { composeLayers } from '../../avatar/layers.ts';
import { createDefaultAppearance, equipItem } from '../../avatar/outfit.ts';
import { resolvePose } from '../../avatar/pose.ts';
import { serializeSvg } from '../../avatar/svg.ts';
import { AVATAR_ART_DIRECTORY } from '../src/avatar-art/avatar-art.service.ts';
import { loadAvatarArt } from '../src/avatar-art/load-avatar-art.ts';

interface LineupFigure {
  frame: Frame;
  body: Partial<AvatarBody>;
  /** `<slot>/<slug>` of each equipped item. */
  itemKeys: string[];
  /** The mouth's state, which replaces the neutral pose's. */
  mouth: string;
  /** The center line and top edge of the figure's canvas, in points. */
  position: { x: number; y: number };
  /** Points per canvas unit. */
  scale: number;
}

const IMAGE_SIZE = { width: 390, height: 276 };
const PIXEL_RATIO = 3;
const CROP = { x: 0, y: 0, width: 400, height: 560 };

/** Back to front. */
const FIGURES: LineupFigure[] = [
  {
    frame: 'feminine',
    body: {
      face: 'round',
      eyes: 'round',
      brows: 'soft',
      mouth: 'full',
      skin_color: 'medium',
      hair_color: 'black',
      lip_color: 'rose',
    },
    itemKeys: ['hair/bob', 'hat/beret_wine', 'top/blazer_beige'],
    mouth: 'neutral',
    position: { x: 50, y: 74 },
    scale: 0.49,
  },
  {
    frame: 'masculine',
    body: {
      face: 'angular',
      eyes: 'round',
      brows: 'bold',
      nose: 'broad',
      mouth: 'full',
      skin_color: 'deep',
      hair_color: 'black',
    },
    itemKeys: ['hair/short_curls', 'top/overshirt_mustard'],
    mouth: 'smile',
    position: { x: 342, y: 72 },
    scale: 0.48,
  },
  {
    frame: 'masculine',
    body: {
      face: 'angular',
      eyes: 'almond',
      brows: 'bold',
      mouth: 'wide',
      skin_color: 'light',
      hair_color: 'black',
    },
    itemKeys: ['hair/center_part', 'top/blazer_navy'],
    mouth: 'smile',
    position: { x: 246, y: 28 },
    scale: 0.59,
  },
  {
    frame: 'feminine',
    body: {
      face: 'oval',
      eyes: 'almond',
      brows: 'arched',
      mouth: 'soft',
      skin_color: 'fair',
      hair_color: 'chestnut',
      lip_color: 'rose',
    },
    itemKeys: ['hair/long_wave', 'top/knit_ivory'],
    mouth: 'smile',
    position: { x: 140, y: 38 },
    scale: 0.58,
  },
];

const art = loadAvatarArt(AVATAR_ART_DIRECTORY);

function createAppearance({ frame, body, itemKeys }: LineupFigure): Appearance {
  const { catalog } = art;
  const appearance = catalog.items
    .filter(({ slot, slug }) => itemKeys.includes(`${slot}/${slug}`))
    .reduce(
      (current, item) => equipItem(catalog, current, item),
      createDefaultAppearance(catalog, frame),
    );
  return { ...appearance, body: { ...appearance.body, ...body } };
}

// Each figure is a separate image, because the figures' gradient ids would collide in one document.
async function renderFigure(figure: LineupFigure): Promise<string> {
  const width = CROP.width * figure.scale;
  const pose = {
    ...resolvePose(art.catalog, 'neutral', figure.frame),
    mouth: figure.mouth,
  };
  const layers = composeLayers(
    createFigure(
      art.catalog,
      art.parts[figure.frame],
      createAppearance(figure),
    ),
    pose,
  );
  const svg = serializeSvg(layers, getJointTransforms(pose), {
    crop: CROP,
    width: Math.round(width * PIXEL_RATIO),
  });
  const png = await sharp(Buffer.from(svg)).png().toBuffer();
  return `<image x="${figure.position.x - width / 2}" y="${
    figure.position.y
  }" width="${width}" height="${
    CROP.height * figure.scale
  }" href="data:image/png;base64,${png.toString('base64')}"/>`;
}

const images = await Promise.all(FIGURES.map(renderFigure));
const { width, height } = IMAGE_SIZE;
const lineup = `<svg xmlns="http://www.w3.org/2000/svg" width="${
  width * PIXEL_RATIO
}" height="${
  height * PIXEL_RATIO
}" viewBox="0 0 ${width} ${height}">${images.join('')}</svg>`;
await sharp(Buffer.from(lineup))
  .png({ compressionLevel: 9 })
  .toFile('../src/assets/images/welcome-lineup.png');
