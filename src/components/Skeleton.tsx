import { type ReactElement, useEffect } from 'react';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { durations, useTheme } from '../theme';

// A response faster than this never shows a skeleton.
const APPEARANCE_DELAY_MS = 200;

type Props = {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
};

export default function Skeleton({
  width,
  height = 16,
  radius = 8,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.value = withDelay(
      APPEARANCE_DELAY_MS,
      withTiming(1, { duration: durations.select }),
      // Reduced motion would skip the delay, and every fast response would flash a skeleton.
      ReduceMotion.Never,
    );
  }, [opacity]);

  return (
    <Animated.View
      style={[
        {
          width,
          height,
          borderRadius: radius,
          backgroundColor: colors.divider,
        },
        style,
        animatedStyle,
      ]}
    />
  );
}
