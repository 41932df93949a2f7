import { CENTER_X, type Point } from './geometry.ts';
import type { ArmPose, Pose, Side } from './pose.ts';

type ArmJoint = 'shoulder' | 'upper_arm' | 'forearm' | 'hand' | 'drape';

export type JointName =
  | 'waist'
  | 'chest'
  | 'head'
  | 'features'
  | 'crown'
  | 'effect'
  | 'mirror'
  | `${Side}_${ArmJoint}`;

/**
 * Applied about the pivot as translate, rotate, scale. A single joint never
 * shears, because Android drops shear from view transforms.
 */
export interface JointTransform {
  pivot: Point;
  translateX: number;
  translateY: number;
  rotation: number;
  scaleX: number;
  scaleY: number;
}

export type JointTransforms = Record<JointName, JointTransform>;

const ARM_X = 136;
const NECK = { x: CENTER_X, y: 186 };
const WAIST = { x: CENTER_X, y: 400 };
const EYE_LINE = { x: CENTER_X, y: 128 };
const CROWN = { x: CENTER_X, y: 42 };
const SHOULDER_TOP = { x: ARM_X, y: 228 };
const SHOULDER = { x: ARM_X, y: 248 };
const ELBOW = { x: ARM_X, y: 364 };
const SLEEVE_DRAPE = { x: ARM_X, y: 380 };
const WRIST = { x: ARM_X, y: 466 };
const ANKLE_Y = 860;

function createTransform(
  pivot: Point,
  values: Partial<JointTransform> = {},
): JointTransform {
  return {
    pivot,
    translateX: 0,
    translateY: 0,
    rotation: 0,
    scaleX: 1,
    scaleY: 1,
    ...values,
  };
}

function getArmTransforms(arm: ArmPose): Record<ArmJoint, JointTransform> {
  const upperArmScale = arm.upper_arm_scale ?? 1;
  return {
    shoulder: createTransform(SHOULDER, { rotation: arm.shoulder_angle }),
    upper_arm: createTransform(SHOULDER_TOP, { scaleY: upperArmScale }),
    forearm: createTransform(ELBOW, {
      translateY: (SHOULDER_TOP.y - ELBOW.y) * (1 - upperArmScale),
      rotation: arm.elbow_angle,
    }),
    hand: createTransform(WRIST, {
      rotation: arm.wrist_angle,
      scaleX: arm.is_hand_flipped ? -1 : 1,
    }),
    // Cancels the arm's rotation, so that a wide sleeve hangs vertically.
    drape: createTransform(SLEEVE_DRAPE, {
      rotation: -arm.shoulder_angle - arm.elbow_angle,
    }),
  };
}

export function getJointTransforms(pose: Pose): JointTransforms {
  const right = getArmTransforms(pose.right_arm);
  const left = getArmTransforms(pose.left_arm);
  return {
    waist: createTransform(WAIST, {
      translateX: pose.hip_shift,
      rotation: pose.torso_angle,
    }),
    chest: createTransform(WAIST, { scaleY: pose.torso_scale_y }),
    head: createTransform(NECK, {
      translateY:
        pose.head_offset_y + (WAIST.y - NECK.y) * (1 - pose.torso_scale_y),
      rotation: pose.head_angle,
    }),
    features: createTransform(EYE_LINE, {
      translateY: pose.feature_offset_y,
      scaleY: 1 - pose.head_pitch,
    }),
    crown: createTransform(CROWN, { scaleY: 1 + pose.head_pitch }),
    effect: createTransform(NECK),
    mirror: createTransform(WAIST, { scaleX: -1 }),
    right_shoulder: right.shoulder,
    right_upper_arm: right.upper_arm,
    right_forearm: right.forearm,
    right_hand: right.hand,
    right_drape: right.drape,
    left_shoulder: left.shoulder,
    left_upper_arm: left.upper_arm,
    left_forearm: left.forearm,
    left_hand: left.hand,
    left_drape: left.drape,
  };
}

interface Shear {
  factor: number;
  offset: number;
}

/** x' = x + factor * y + offset: moves the waist by `hipShift`, the ankles by 0. */
export function getHipShear(hipShift: number): Shear {
  const factor = -hipShift / (ANKLE_Y - WAIST.y);
  return { factor, offset: -factor * ANKLE_Y };
}
