import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { CANVAS } from '../../../avatar/geometry';
import type { JointName } from '../../../avatar/joints';
import { interpolateJointTransform } from '../../../avatar/pose-transition';
import type { PoseAnimation } from './usePoseAnimation';

const BREATH_EXPANSION = 0.007;

type JointProps = {
  joint: JointName;
  animation: PoseAnimation;
  scale: number;
  children: ReactNode;
};

/** Fills the canvas, and moves its children about the joint's pivot. */
export function JointView({
  joint,
  animation,
  scale,
  children,
}: JointProps): ReactElement {
  const { transition, progress, phase } = animation;
  const style = useAnimatedStyle(() => {
    const { pivot, translateX, translateY, rotation, scaleX, scaleY } =
      interpolateJointTransform(
        transition.value,
        joint,
        progress.value,
        phase.value,
      );
    const offsetX = (pivot.x - CANVAS.width / 2) * scale;
    const offsetY = (pivot.y - CANVAS.height / 2) * scale;
    return {
      transform: [
        { translateX: offsetX + translateX * scale },
        { translateY: offsetY + translateY * scale },
        { rotate: `${rotation}deg` },
        { scaleX },
        { scaleY },
        { translateX: -offsetX },
        { translateY: -offsetY },
      ],
    };
  });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      {children}
    </Animated.View>
  );
}

type BreathingProps = { breath: SharedValue<number>; children: ReactNode };

/** Scales about the canvas's center, which is at the hips. */
export function BreathingView({
  breath,
  children,
}: BreathingProps): ReactElement {
  const style = useAnimatedStyle(() => ({
    transform: [{ scaleY: 1 + breath.value * BREATH_EXPANSION }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      {children}
    </Animated.View>
  );
}

type BlinkingProps = {
  blink: SharedValue<number>;
  openEyes: ReactNode;
  closedEyes: ReactNode;
};

/** Both states stay mounted, so a blink renders nothing in React. */
export function BlinkingView({
  blink,
  openEyes,
  closedEyes,
}: BlinkingProps): ReactElement {
  const openStyle = useAnimatedStyle(() => ({ opacity: 1 - blink.value }));
  const closedStyle = useAnimatedStyle(() => ({ opacity: blink.value }));
  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, openStyle]}>
        {openEyes}
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, closedStyle]}>
        {closedEyes}
      </Animated.View>
    </>
  );
}
