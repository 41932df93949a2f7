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

type Props = {
  /** Called for a horizontal swipe at scale 1: with 1 for leftward, -1 for rightward. */
  onSwipe?: (step: number) => void;
  children: ReactNode;
};

/** Fills its parent. A pinch or a double tap zooms, and a drag pans. */
export default function ZoomableView({
  onSwipe,
  children,
}: Props): ReactElement {
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function settleAtScale(nextScale: number): void {
    'worklet';
    const maxX = (size.value.width * (nextScale - 1)) / 2;
    const maxY = (size.value.height * (nextScale - 1)) / 2;
    scale.value = withTiming(nextScale);
    offsetX.value = withTiming(clamp(offsetX.value, -maxX, maxX));
    offsetY.value = withTiming(clamp(offsetY.value, -maxY, maxY));
  }

  const pinch = usePinchGesture({
    onUpdate: event => {
      scale.value = clamp(scale.value * event.scaleChange, 1, MAX_SCALE);
    },
    onDeactivate: () => settleAtScale(scale.value),
  });
  const pan = usePanGesture({
    maxPointers: 1,
    onUpdate: event => {
      offsetX.value += event.changeX;
      offsetY.value += scale.value > 1 ? event.changeY : 0;
    },
    onDeactivate: ({ translationX }) => {
      if (
        onSwipe &&
        scale.value === 1 &&
        Math.abs(translationX) > MIN_SWIPE_DISTANCE
      ) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
      settleAtScale(scale.value);
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: () => settleAtScale(scale.value > 1 ? 1 : DOUBLE_TAP_SCALE),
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
