import { useEffect, useMemo } from 'react';
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import {
  getJointTransforms,
  type JointName,
  type JointTransform,
  type JointTransforms,
} from '../../../avatar/joints';
import type { Oscillation, Pose } from '../../../avatar/pose';

const SPRING = { duration: 350, dampingRatio: 0.8 };

type Transition = {
  from: JointTransforms;
  to: JointTransforms;
  amplitudes: Oscillation['joints'];
};

export type PoseAnimation = {
  transition: SharedValue<Transition>;
  /** From 0 at `from` to 1 at `to`. */
  progress: SharedValue<number>;
  /** Completed oscillation cycles. */
  phase: SharedValue<number>;
};

/** The joint's transform at the current moment of the animation. */
export function getAnimatedTransform(
  { transition, progress, phase }: PoseAnimation,
  joint: JointName,
): JointTransform {
  'worklet';
  const from = transition.value.from[joint];
  const to = transition.value.to[joint];
  const amplitude = transition.value.amplitudes[joint];
  const swing = Math.sin(2 * Math.PI * phase.value);
  const interpolate = (key: Exclude<keyof JointTransform, 'pivot'>): number =>
    from[key] + (to[key] - from[key]) * progress.value;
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

/** Springs the joints into `pose` on the UI thread, again whenever `playKey` changes. */
export function usePoseAnimation(
  pose: Pose,
  playKey: string | undefined,
  isAnimated: boolean,
): PoseAnimation {
  const target = useMemo(() => getJointTransforms(pose), [pose]);
  const transition = useSharedValue<Transition>({
    from: target,
    to: target,
    amplitudes: {},
  });
  const progress = useSharedValue(1);
  const phase = useSharedValue(0);
  const animation = useMemo(
    () => ({ transition, progress, phase }),
    [transition, progress, phase],
  );
  const { oscillation } = pose;

  useEffect(() => {
    const from = { ...target };
    for (const joint of Object.keys(target) as JointName[]) {
      from[joint] = getAnimatedTransform(animation, joint);
    }
    transition.value = {
      from,
      to: target,
      amplitudes: oscillation?.joints ?? {},
    };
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
  }, [
    animation,
    isAnimated,
    oscillation,
    phase,
    playKey,
    progress,
    target,
    transition,
  ]);

  return animation;
}
