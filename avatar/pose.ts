import type { Frame } from './appearance.ts';
import type { AvatarCatalog, LocalizedName } from './catalog.ts';
import type { Rectangle } from './geometry.ts';

export const SIDES = ['right', 'left'] as const;
export const NEUTRAL_POSE_CODE = 'neutral';
export const BLINK_EYE_STATE = 'closed_down';

/** A side of the figure: `right` is at low x. */
export type Side = (typeof SIDES)[number];

export interface ArmPose {
  shoulder_angle: number;
  elbow_angle: number;
  wrist_angle: number;
  hand: string;
  is_hand_flipped?: boolean;
  upper_arm_scale?: number;
}

export interface Oscillation {
  period_ms: number;
  cycle_count: number;
  /** Amplitudes by joint name. */
  joints: Record<string, { rotation?: number; translate_y?: number }>;
}

export interface Pose {
  eyes: string;
  brows: string;
  mouth: string;
  overlays: string[];
  effect?: string;
  head_angle: number;
  head_offset_y: number;
  feature_offset_y: number;
  head_pitch: number;
  torso_angle: number;
  torso_scale_y: number;
  hip_shift: number;
  rear_forearm_sides: Side[];
  right_arm: ArmPose;
  left_arm: ArmPose;
  oscillation?: Oscillation;
  thumbnail_crop?: Rectangle;
}

export interface PoseDefinition {
  code: string;
  name: LocalizedName;
  pose: Partial<Pose>;
  feminine?: Partial<Pose>;
  masculine?: Partial<Pose>;
}

export function findPoseDefinition(
  catalog: AvatarCatalog,
  code: string,
): PoseDefinition | undefined {
  return [...catalog.stances, ...catalog.motions].find(
    definition => definition.code === code,
  );
}

function getPoseOverrides(
  catalog: AvatarCatalog,
  code: string,
  frame: Frame,
): Partial<Pose> {
  const definition = findPoseDefinition(catalog, code);
  if (!definition) {
    throw new Error(`Unknown pose code "${code}"`);
  }
  return { ...definition.pose, ...definition[frame] };
}

export function resolvePose(
  catalog: AvatarCatalog,
  code: string,
  frame: Frame,
): Pose {
  // The art loader verifies that the neutral pose defines every field.
  const neutralPose = getPoseOverrides(
    catalog,
    NEUTRAL_POSE_CODE,
    frame,
  ) as Pose;
  return { ...neutralPose, ...getPoseOverrides(catalog, code, frame) };
}
