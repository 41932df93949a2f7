import type { WarpRegion } from './build-warp.ts';
import type { ColoredPart, Figure } from './figure.ts';
import type { JointName } from './joints.ts';
import type { PartFlag } from './part.ts';
import { SIDES, type Pose, type Side } from './pose.ts';

/** Where a group of shapes attaches to the rig. */
interface Attachment {
  /** From the root to the innermost joint. */
  joints: JointName[];
  warpRegion?: WarpRegion;
  followsHips?: boolean;
  clip?: string;
}

/** Draws the group of every part whose kind or key is among `sources`. */
export interface LayerRule extends Attachment {
  sources: string[];
  group: string;
  /** A group that the pose names must exist; any other may be omitted. */
  isRequired?: boolean;
}

const TOPS = ['top', 'set'];
const BOTTOMS = ['bottom', 'set'];

const LEGS: Attachment = { joints: [], warpRegion: 'trunk', followsHips: true };
const CHEST: Attachment = { joints: ['waist', 'chest'], warpRegion: 'trunk' };
const HEAD: Attachment = { joints: ['waist', 'head'] };
const FEATURES: Attachment = { joints: [...HEAD.joints, 'features'] };
const CROWN: Attachment = { joints: [...HEAD.joints, 'crown'] };

export function selectParts(figure: Figure, sources: string[]): ColoredPart[] {
  return figure.parts.filter(({ key }) =>
    sources.some(source => key === source || key.startsWith(`${source}/`)),
  );
}

function hasFlag(figure: Figure, flag: PartFlag): boolean {
  return figure.parts.some(part => part[flag]);
}

function hasGroup(figure: Figure, source: string, group: string): boolean {
  return selectParts(figure, [source]).some(part => group in part.groups);
}

function createRule(
  sources: string | string[],
  group: string,
  attachment: Attachment,
): LayerRule {
  return { sources: [sources].flat(), group, ...attachment };
}

function createStateRule(
  source: string,
  state: string,
  attachment: Attachment,
): LayerRule {
  return { ...createRule(source, state, attachment), isRequired: true };
}

function includeIf(condition: boolean, ...rules: LayerRule[]): LayerRule[] {
  return condition ? rules : [];
}

function createHairRule(
  figure: Figure,
  group: 'front' | 'back',
  attachment: Attachment,
): LayerRule {
  const clip = selectParts(figure, ['hat'])[0]?.hair_clip;
  const hatGroup = `${group}_under_hat`;
  const isUnderHat = clip !== undefined && hasGroup(figure, 'hair', hatGroup);
  return createRule('hair', isUnderHat ? hatGroup : group, {
    ...attachment,
    clip,
  });
}

function getArmAttachment(side: Side, ...joints: JointName[]): Attachment {
  const mirror: JointName[] = side === 'left' ? ['mirror'] : [];
  return {
    joints: [...CHEST.joints, ...mirror, `${side}_shoulder`, ...joints],
    warpRegion: 'arm',
  };
}

function listUpperArmRules(figure: Figure, side: Side): LayerRule[] {
  const upperArm = getArmAttachment(side, `${side}_upper_arm`);
  return [
    ...includeIf(
      !hasFlag(figure, 'covers_arms'),
      createRule('body', 'upper_arm', upperArm),
    ),
    createRule(TOPS, 'upper_sleeve', upperArm),
  ];
}

function listForearmRules(pose: Pose, side: Side): LayerRule[] {
  const arm = pose[`${side}_arm`];
  const forearm = getArmAttachment(side, `${side}_forearm`);
  const hand = getArmAttachment(side, `${side}_forearm`, `${side}_hand`);
  const drape = getArmAttachment(side, `${side}_forearm`, `${side}_drape`);
  const isInFront = !pose.rear_forearm_sides.includes(side);
  const crossesTorso = arm.elbow_angle < -60 && arm.shoulder_angle < 12;
  // hand_shadow has the outline of the relaxed hand.
  const touchesFace =
    arm.hand === 'relaxed' && arm.upper_arm_scale !== undefined;
  return [
    ...includeIf(
      isInFront && crossesTorso,
      createRule('body', 'forearm_shadow', forearm),
    ),
    createRule(TOPS, 'sleeve_drape', drape),
    createRule('body', 'forearm', forearm),
    ...includeIf(
      isInFront && touchesFace,
      createRule('body', 'hand_shadow', hand),
    ),
    createStateRule('rig/hands', arm.hand, hand),
    ...includeIf(
      side === 'left',
      createRule('accessory', 'left_wrist', forearm),
    ),
    createRule(TOPS, 'lower_sleeve', forearm),
  ];
}

function listTrunkRules(figure: Figure): LayerRule[] {
  const shoeSource = hasGroup(figure, 'set', 'shoes') ? 'set' : 'shoes';
  const top = [createRule(TOPS, 'torso', CHEST)];
  const bottom = [
    createRule(BOTTOMS, 'bottom', LEGS),
    createRule(shoeSource, 'shaft', LEGS),
    createRule(TOPS, 'hem', LEGS),
  ];
  return [
    createRule(BOTTOMS, 'bottom_back', LEGS),
    createRule(
      'body',
      hasFlag(figure, 'covers_legs') ? 'ankles' : 'legs',
      LEGS,
    ),
    createRule(BOTTOMS, 'legwear', LEGS),
    createRule(shoeSource, 'shoes', LEGS),
    createRule(TOPS, 'back', CHEST),
    createRule('body', 'torso', CHEST),
    ...(hasFlag(figure, 'is_tucked')
      ? [...top, ...bottom]
      : [...bottom, ...top]),
    createRule('accessory', 'neck', CHEST),
  ];
}

function listHeadRules(figure: Figure, pose: Pose): LayerRule[] {
  const areEarsVisible = !hasFlag(figure, 'covers_ears');
  const hasHat = selectParts(figure, ['hat']).length > 0;
  return [
    ...includeIf(areEarsVisible, createRule('face', 'ears', HEAD)),
    createRule('face', 'face', HEAD),
    createRule('detail', 'skin', HEAD),
    ...pose.overlays.map(name => createStateRule('rig/overlays', name, HEAD)),
    createRule('facial_hair', 'skin', HEAD),
    createRule('detail', 'features', FEATURES),
    createRule('nose', 'nose', FEATURES),
    createStateRule('mouth', pose.mouth, FEATURES),
    createRule('facial_hair', 'features', FEATURES),
    createStateRule('eyes', pose.eyes, FEATURES),
    createStateRule('brows', pose.brows, FEATURES),
    createRule('detail', 'over_features', FEATURES),
    ...includeIf(areEarsVisible, createRule('accessory', 'ears', HEAD)),
    createHairRule(figure, 'front', CROWN),
    createRule('accessory', 'features', FEATURES),
    createRule('hat', 'front', CROWN),
    createRule('accessory', 'front', HEAD),
    ...includeIf(
      !hasHat && !hasFlag(figure, 'hides_hair_ornament'),
      createRule(['accessory', 'set'], 'hair_ornament', CROWN),
    ),
  ];
}

/** The figure's layers from back to front. */
export function listLayerRules(figure: Figure, pose: Pose): LayerRule[] {
  const rearSides = SIDES.filter(side =>
    pose.rear_forearm_sides.includes(side),
  );
  const frontSides = SIDES.filter(side => !rearSides.includes(side));
  const isHairLong = selectParts(figure, ['hair']).some(
    part => part.covers_ears,
  );
  return [
    createRule('body', 'ground_shadow', { joints: [] }),
    createRule('accessory', 'back', CHEST),
    createRule('hat', 'back', CROWN),
    createHairRule(figure, 'back', isHairLong ? CROWN : HEAD),
    ...SIDES.flatMap(side => listUpperArmRules(figure, side)),
    ...rearSides.flatMap(side => listForearmRules(pose, side)),
    ...listTrunkRules(figure),
    ...listHeadRules(figure, pose),
    ...frontSides.flatMap(side => listForearmRules(pose, side)),
    ...(pose.effect === undefined
      ? []
      : [createStateRule('rig/effects', pose.effect, { joints: ['effect'] })]),
  ];
}
