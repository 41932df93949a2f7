import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

type Point = { x: number; y: number };

type Props = {
  /** Called for a horizontal swipe at scale 1: with 1 for leftward, -1 for rightward. */
  onSwipe?: (step: number) => void;
  children: ReactNode;
};

/** Fills its parent. A pinch or a double tap zooms at the fingers, and a drag pans. */
export default function ZoomableView({
  onSwipe,
  children,
}: Props): ReactElement {
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** Returns the offset at `nextScale` that keeps the content under the viewport's point (x, y) in position. */
  function getAnchoredOffset(nextScale: number, x: number, y: number): Point {
    'worklet';
    const ratio = nextScale / scale.value;
    const anchorX = x - size.value.width / 2;
    const anchorY = y - size.value.height / 2;
    return {
      x: anchorX + (offsetX.value - anchorX) * ratio,
      y: anchorY + (offsetY.value - anchorY) * ratio,
    };
  }

  function animateWithinBounds(nextScale: number, offset: Point): void {
    'worklet';
    const maxX = (size.value.width * (nextScale - 1)) / 2;
    const maxY = (size.value.height * (nextScale - 1)) / 2;
    scale.value = withTiming(nextScale);
    offsetX.value = withTiming(clamp(offset.x, -maxX, maxX));
    offsetY.value = withTiming(clamp(offset.y, -maxY, maxY));
  }

  function restoreBounds(): void {
    'worklet';
    animateWithinBounds(scale.value, { x: offsetX.value, y: offsetY.value });
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.value * scaleChange, 1, MAX_SCALE);
      const offset = getAnchoredOffset(nextScale, focalX, focalY);
      scale.value = nextScale;
      offsetX.value = offset.x;
      offsetY.value = offset.y;
    },
    onDeactivate: restoreBounds,
  });
  const pan = usePanGesture({
    maxPointers: 1,
    onUpdate: event => {
      offsetX.value += event.changeX;
      offsetY.value += scale.value > 1 ? event.changeY : 0;
    },
    onDeactivate: ({ translationX, canceled }) => {
      // A second finger cancels the pan, and the pinch takes over.
      if (
        onSwipe &&
        !canceled &&
        scale.value === 1 &&
        Math.abs(translationX) > MIN_SWIPE_DISTANCE
      ) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
      restoreBounds();
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: ({ x, y }) => {
      const nextScale = scale.value > 1 ? 1 : DOUBLE_TAP_SCALE;
      animateWithinBounds(nextScale, getAnchoredOffset(nextScale, x, y));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.value },
      { translateY: offsetY.value },
      { scale: scale.value },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        style={styles.viewport}
        onLayout={({ nativeEvent: { layout } }) => {
          size.value = { width: layout.width, height: layout.height };
        }}
      >
        <Animated.View style={[styles.content, animatedStyle]}>
          {children}
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
