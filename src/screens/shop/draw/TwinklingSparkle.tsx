import { type ReactElement, useEffect } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Sparkle from '../../../components/Sparkle';
import type { ColorName } from '../../../theme';

const HALF_CYCLE_MS = 900;
// Even, so that the sparkle ends at its full size.
const HALF_CYCLE_COUNT = 8;

type Props = {
  size: number;
  color?: ColorName;
  delayMs?: number;
  style: StyleProp<ViewStyle>;
};

/** Absolutely positioned by `style`. */
export default function TwinklingSparkle({
  size,
  color,
  delayMs = 0,
  style,
}: Props): ReactElement {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.value }],
  }));

  useEffect(() => {
    scale.value = withDelay(
      delayMs,
      withRepeat(
        withTiming(0.4, { duration: HALF_CYCLE_MS }),
        HALF_CYCLE_COUNT,
        true,
      ),
    );
  }, [scale, delayMs]);

  return (
    <Animated.View style={[styles.sparkle, style, animatedStyle]}>
      <Sparkle size={size} color={color} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sparkle: { position: 'absolute', pointerEvents: 'none' },
});
