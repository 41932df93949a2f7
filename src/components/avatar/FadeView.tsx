import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

export const CROSSFADE_DURATION_MS = 150;

// Reanimated would skip the animation under reduced motion, for which a crossfade is the substitute.
const FADE = {
  duration: CROSSFADE_DURATION_MS / 2,
  reduceMotion: ReduceMotion.Never,
};

export type FadeState = 'entering' | 'visible' | 'exiting';

type Props = {
  state: FadeState;
  /** Makes Android fade the children as one image instead of one by one. */
  hasOverlappingChildren?: boolean;
  children: ReactNode;
};

/** Exiting starts when entering ends, so the body never shows through two translucent garments. */
export default function FadeView({
  state,
  hasOverlappingChildren = false,
  children,
}: Props): ReactElement {
  const opacity = useSharedValue(state === 'entering' ? 0 : 1);
  const isExiting = state === 'exiting';
  useEffect(() => {
    opacity.value = isExiting
      ? withDelay(FADE.duration, withTiming(0, FADE), FADE.reduceMotion)
      : withTiming(1, FADE);
  }, [isExiting, opacity]);
  const style = useAnimatedStyle(() => ({ opacity: opacity.value }));
  return (
    <Animated.View
      needsOffscreenAlphaCompositing={hasOverlappingChildren}
      style={[StyleSheet.absoluteFill, style]}
    >
      {children}
    </Animated.View>
  );
}
