import { type ReactElement, useEffect, useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';

const RAY_COUNT = 14;
const ROTATION_DURATION_MS = 6000;

function formatPoint(turn: number): string {
  const angle = 2 * Math.PI * turn;
  return `${(100 * Math.cos(angle)).toFixed(1)} ${(
    100 * Math.sin(angle)
  ).toFixed(1)}`;
}

const RAYS_PATH = Array.from(
  { length: RAY_COUNT },
  (_, index) =>
    `M0 0L${formatPoint(index / RAY_COUNT)}L${formatPoint(
      (index + 0.5) / RAY_COUNT,
    )}Z`,
).join('');

type Props = { size: number; color: string };

/** Absolutely positioned, and centered by its parent's alignment. */
export default function Rays({ size, color }: Props): ReactElement {
  const gradientId = useId();
  const angle = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${angle.value}deg` }],
  }));

  useEffect(() => {
    angle.value = withTiming(90, {
      duration: ROTATION_DURATION_MS,
      easing: Easing.out(Easing.quad),
    });
  }, [angle]);

  return (
    <Animated.View
      style={[styles.rays, { width: size, height: size }, animatedStyle]}
    >
      <Svg width={size} height={size} viewBox="-100 -100 200 200">
        <Defs>
          <RadialGradient
            id={gradientId}
            cx={0}
            cy={0}
            r={98}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={color} stopOpacity={0.85} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Path d={RAYS_PATH} fill={`url(#${gradientId})`} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  rays: { position: 'absolute', pointerEvents: 'none' },
});
