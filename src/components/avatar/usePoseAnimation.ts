import { useEffect, useMemo } from 'react';
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { getJointTransforms } from '../../../avatar/joints';
import type { Pose } from '../../../avatar/pose';
import {
  createPoseTransition,
  interpolateJointTransforms,
  POSE_TRANSITION_DURATION_MS,
  type PoseTransition,
} from '../../../avatar/pose-transition';

const SPRING = { duration: POSE_TRANSITION_DURATION_MS, dampingRatio: 0.8 };

export type PoseAnimation = {
  transition: SharedValue<PoseTransition>;
  /** From 0 at `from` to 1 at `to`. */
  progress: SharedValue<number>;
  /** Completed oscillation cycles. */
  phase: SharedValue<number>;
};

/** Springs the joints into `pose` on the UI thread, again whenever `playKey` changes. */
export function usePoseAnimation(
  pose: Pose,
  playKey: string | undefined,
  isAnimated: boolean,
): PoseAnimation {
  const target = useMemo(() => getJointTransforms(pose), [pose]);
  const transition = useSharedValue(createPoseTransition(target, target));
  const progress = useSharedValue(1);
  const phase = useSharedValue(0);
  const { oscillation } = pose;

  useEffect(() => {
    transition.value = createPoseTransition(
      interpolateJointTransforms(transition.value, progress.value, phase.value),
      target,
      oscillation,
    );
    phase.value = 0;
    progress.value = isAnimated ? 0 : 1;
    if (!isAnimated) {
      return;
    }
    progress.value = withSpring(1, SPRING);
    if (oscillation) {
      const duration = oscillation.cycle_count * oscillation.period_ms;
      phase.value = withTiming(oscillation.cycle_count, {
        duration,
        easing: Easing.linear,
      });
    }
  }, [isAnimated, oscillation, phase, playKey, progress, target, transition]);

  return { transition, progress, phase };
}
