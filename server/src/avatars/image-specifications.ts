import {
  applyFeature,
  BUILDS,
  type Appearance,
  type FeatureKind,
  type Frame,
} from '../../../avatar/appearance.ts';
import {
  getItemPartKey,
  getOption,
  type Item,
} from '../../../avatar/catalog.ts';
import { CROPS, type Rectangle } from '../../../avatar/geometry.ts';
import { getJointTransforms } from '../../../avatar/joints.ts';
import { createDefaultAppearance, equipItem } from '../../../avatar/outfit.ts';
import {
  findPoseDefinition,
  NEUTRAL_POSE_CODE,
  resolvePose,
} from '../../../avatar/pose.ts';
import { generateSvgChunks } from '../../../avatar/svg.ts';
import {
  composeAppearance,
  composeSvgChunks,
} from '../avatar-art/compose-svg.ts';
import type { AvatarArt } from '../avatar-art/load-avatar-art.ts';
import { NotFoundError } from '../http/api-error.ts';
import { composeAccessorySvg } from './accessory-svg.ts';
import type { ImageVariant, OptionImageParams } from './avatars.schemas.ts';

export interface ImageSpecification {
  svgChunks: Iterable<string>;
  /** Trims the transparent margin and fits the rest in a square of this side. */
  trimmedSize?: number;
}

const THUMBNAIL_WIDTH = 270;
const UNTRIMMED_WIDTH = 800;
const MOTION_CROP = { x: 50, y: 0, width: 300, height: 400 };
const POSE_CROP = { x: -30, y: 20, width: 460, height: 460 };
const HAIR_CROP = { x: 85, y: 10, width: 230, height: 230 };
const FACE_CROP = { x: 125, y: 62, width: 150, height: 150 };
const FEATURE_CROPS: Record<FeatureKind, Rectangle> = {
  face: { x: 110, y: 35, width: 180, height: 180 },
  eyes: { x: 154, y: 88, width: 92, height: 92 },
  brows: { x: 154, y: 78, width: 92, height: 92 },
  nose: { x: 170, y: 116, width: 60, height: 60 },
  mouth: { x: 170, y: 136, width: 60, height: 60 },
  facial_hair: FACE_CROP,
  detail: { x: 144, y: 84, width: 112, height: 112 },
};

// These hairstyles leave the forehead and the ears uncovered.
const MANNEQUIN_HAIR_SLUGS: Record<Frame, string> = {
  feminine: 'updo',
  masculine: 'upswept',
};

function createMannequin({ catalog }: AvatarArt, frame: Frame): Appearance {
  return equipItem(
    catalog,
    createDefaultAppearance(catalog, frame),
    getOption(catalog.items, MANNEQUIN_HAIR_SLUGS[frame]),
  );
}

function specifyThumbnail(
  art: AvatarArt,
  appearance: Appearance,
  crop: Rectangle,
  poseCode = NEUTRAL_POSE_CODE,
): ImageSpecification {
  return {
    svgChunks: composeSvgChunks(art, appearance, poseCode, {
      crop,
      width: THUMBNAIL_WIDTH,
    }),
  };
}

export function specifyAvatarImage(
  art: AvatarArt,
  appearance: Appearance,
  variant: ImageVariant,
): ImageSpecification {
  switch (variant) {
    case 'card':
      return {
        svgChunks: composeSvgChunks(art, appearance, appearance.card_pose, {
          crop: CROPS.card,
          width: 540,
        }),
      };
    case 'portrait':
      return {
        svgChunks: composeSvgChunks(art, appearance, NEUTRAL_POSE_CODE, {
          crop: CROPS.portrait,
          width: 288,
        }),
      };
    default: {
      const crop =
        resolvePose(art.catalog, variant, appearance.body.frame)
          .thumbnail_crop ?? MOTION_CROP;
      return {
        svgChunks: composeSvgChunks(art, appearance, variant, {
          crop,
          width: THUMBNAIL_WIDTH,
        }),
      };
    }
  }
}

/** A hairstyle is shown on a mannequin, anything else alone. */
export function specifyItemImage(
  art: AvatarArt,
  frame: Frame,
  item: Item,
): ImageSpecification {
  const mannequin = createMannequin(art, frame);
  if (item.slot === 'hair') {
    return specifyThumbnail(
      art,
      equipItem(art.catalog, mannequin, item),
      HAIR_CROP,
    );
  }
  const equipped = { [item.slot]: item.id };
  const { layers, pose } = composeAppearance(
    art,
    { ...mannequin, equipped },
    NEUTRAL_POSE_CODE,
  );
  const itemLayers = layers.filter(
    ({ partKey }) => partKey === getItemPartKey(item),
  );
  const transforms = getJointTransforms(pose);
  const svgChunks =
    item.slot === 'accessory'
      ? composeAccessorySvg(itemLayers, transforms, UNTRIMMED_WIDTH)
      : generateSvgChunks(
          itemLayers.filter(({ group }) => group !== 'hair_ornament'),
          transforms,
          { crop: CROPS.full, width: UNTRIMMED_WIDTH },
        );
  return { svgChunks, trimmedSize: THUMBNAIL_WIDTH };
}

/** Shows a feature, a build or a pose on the frame's mannequin. */
export function specifyOptionImage(
  art: AvatarArt,
  { frame, kind, slug }: OptionImageParams,
): ImageSpecification {
  const mannequin = createMannequin(art, frame);
  const build = BUILDS.find(candidate => candidate === slug);
  if (kind === 'build' && build) {
    return specifyThumbnail(
      art,
      { ...mannequin, body: { ...mannequin.body, build } },
      POSE_CROP,
    );
  }
  if (kind === 'pose' && findPoseDefinition(art.catalog, slug)) {
    return specifyThumbnail(art, mannequin, POSE_CROP, slug);
  }
  if (
    kind === 'build' ||
    kind === 'pose' ||
    !(`${kind}/${slug}` in art.parts[frame])
  ) {
    throw new NotFoundError();
  }
  return specifyThumbnail(
    art,
    { ...mannequin, body: applyFeature(mannequin.body, { kind, slug }) },
    FEATURE_CROPS[kind],
  );
}
