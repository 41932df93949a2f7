import type { JointName, JointTransform, JointTransforms } from './joints.ts';
import { SIDES, type Oscillation } from './pose.ts';

export const POSE_TRANSITION_DURATION_MS = 350;

export interface PoseTransition {
  from: JointTransforms;
  to: JointTransforms;
  amplitudes: Oscillation['joints'];
}

/**
 * Each forearm takes the shorter arc: two raised forearms can be nearly 360 degrees apart.
 * Its sleeve drape is offset by the opposite angle, so that it stays vertical.
 */
export function createPoseTransition(
  from: JointTransforms,
  to: JointTransforms,
  oscillation?: Oscillation,
): PoseTransition {
  const start = { ...from };
  for (const side of SIDES) {
    const forearm = from[`${side}_forearm`];
    const drape = from[`${side}_drape`];
    const offset =
      360 *
      Math.round((to[`${side}_forearm`].rotation - forearm.rotation) / 360);
    start[`${side}_forearm`] = {
      ...forearm,
      rotation: forearm.rotation + offset,
    };
    start[`${side}_drape`] = { ...drape, rotation: drape.rotation - offset };
  }
  return { from: start, to, amplitudes: oscillation?.joints ?? {} };
}

/**
 * `progress` runs from 0 at `from` to 1 at `to`, and `phase` counts oscillation
 * cycles. The app calls this on the UI thread.
 */
export function interpolateJointTransform(
  transition: PoseTransition,
  joint: JointName,
  progress: number,
  phase: number,
): JointTransform {
  'worklet';
  const from = transition.from[joint];
  const to = transition.to[joint];
  const amplitude = transition.amplitudes[joint];
  const swing = Math.sin(2 * Math.PI * phase);
  const interpolate = (key: Exclude<keyof JointTransform, 'pivot'>): number =>
    from[key] + (to[key] - from[key]) * progress;
  return {
    pivot: to.pivot,
    translateX: interpolate('translateX'),
    translateY:
      interpolate('translateY') + swing * (amplitude?.translate_y ?? 0),
    rotation: interpolate('rotation') + swing * (amplitude?.rotation ?? 0),
    scaleX: interpolate('scaleX'),
    scaleY: interpolate('scaleY'),
  };
}

export function interpolateJointTransforms(
  transition: PoseTransition,
  progress: number,
  phase: number,
): JointTransforms {
  const transforms = { ...transition.to };
  for (const joint of Object.keys(transforms) as JointName[]) {
    transforms[joint] = interpolateJointTransform(
      transition,
      joint,
      progress,
      phase,
    );
  }
  return transforms;
}
