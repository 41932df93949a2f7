import { applyFeature, BUILDS, type Appearance, type FeatureKind, type Frame } from '../../../avatar/appearance.ts';
import { getItemPartKey, type Item } from '../../../avatar/catalog.ts';
import { CROPS, type Rectangle } from '../../../avatar/geometry.ts';
import { createDefaultAppearance, equipItem } from '../../../avatar/outfit.ts';
import { findPoseDefinition, NEUTRAL_POSE_CODE, resolvePose } from '../../../avatar/pose.ts';
import { serializeSvg } from '../../../avatar/svg.ts';
import { composeAppearance, composeSvg } from '../avatar-art/compose-svg.ts';
import type { AvatarArt } from '../avatar-art/load-avatar-art.ts';
import { NotFoundError } from '../http/api-error.ts';
import type { ImageVariant, OptionImageParams } from './avatars.schemas.ts';

export interface ImageSpecification {
  svg: string;
  /** Trims the transparent margin and fits the rest in a square of this side. */
  trimmedSize?: number;
}

const THUMBNAIL_WIDTH = 270;
const MOTION_CROP = { x: 50, y: 0, width: 300, height: 400 };
const POSE_CROP = { x: -40, y: 0, width: 480, height: 480 };
const HAIR_CROP = { x: 65, y: 5, width: 270, height: 270 };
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

export function specifyAvatarImage(art: AvatarArt, appearance: Appearance, variant: ImageVariant): ImageSpecification {
  switch (variant) {
    case 'card':
      return { svg: composeSvg(art, appearance, appearance.card_pose, { crop: CROPS.card, width: 540 }) };
    case 'full':
      return { svg: composeSvg(art, appearance, appearance.card_pose, { crop: CROPS.full, width: 480 }) };
    case 'portrait':
      return { svg: composeSvg(art, appearance, NEUTRAL_POSE_CODE, { crop: CROPS.portrait, width: 288 }) };
    default: {
      const crop = resolvePose(art.catalog, variant, appearance.body.frame).thumbnail_crop ?? MOTION_CROP;
      return { svg: composeSvg(art, appearance, variant, { crop, width: THUMBNAIL_WIDTH }) };
    }
  }
}

/** A hairstyle is shown on the frame's default appearance, anything else alone. */
export function specifyItemImage(art: AvatarArt, frame: Frame, item: Item): ImageSpecification {
  const appearance = createDefaultAppearance(art.catalog, frame);
  if (item.slot === 'hair') {
    return { svg: composeSvg(art, equipItem(art.catalog, appearance, item), NEUTRAL_POSE_CODE, { crop: HAIR_CROP, width: THUMBNAIL_WIDTH }) };
  }
  const equipped = { [item.slot]: item.id };
  const { layers, pose } = composeAppearance(art, { ...appearance, equipped }, NEUTRAL_POSE_CODE);
  const itemLayers = layers.filter(({ partKey }) => partKey === getItemPartKey(item));
  return { svg: serializeSvg(itemLayers, pose, { crop: CROPS.full, width: 800 }), trimmedSize: THUMBNAIL_WIDTH };
}

/** Shows a feature, a build or a pose on the frame's default appearance. */
export function specifyOptionImage(art: AvatarArt, { frame, kind, slug }: OptionImageParams): ImageSpecification {
  const appearance = createDefaultAppearance(art.catalog, frame);
  const build = BUILDS.find(candidate => candidate === slug);
  if (kind === 'build' && build) {
    const body = { ...appearance.body, build };
    return { svg: composeSvg(art, { ...appearance, body }, NEUTRAL_POSE_CODE, { crop: POSE_CROP, width: THUMBNAIL_WIDTH }) };
  }
  if (kind === 'pose' && findPoseDefinition(art.catalog, slug)) {
    return { svg: composeSvg(art, appearance, slug, { crop: POSE_CROP, width: THUMBNAIL_WIDTH }) };
  }
  if (kind === 'build' || kind === 'pose' || !(`${kind}/${slug}` in art.parts[frame])) {
    throw new NotFoundError();
  }
  const body = applyFeature(appearance.body, { kind, slug });
  const equipped = { top: appearance.equipped.top };
  return {
    svg: composeSvg(art, { ...appearance, body, equipped }, NEUTRAL_POSE_CODE, { crop: FEATURE_CROPS[kind], width: THUMBNAIL_WIDTH }),
  };
}
