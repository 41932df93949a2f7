import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import LogoMark from '../../../components/LogoMark';
import { radii, ThemeProvider } from '../../../theme';
import { CAPSULE_COLORS, MACHINE_COLORS } from '../palette';

export const SHAKE_DURATION_MS = 800;

// Coordinates are in the units of this view box.
const WIDTH = 120;
const HEIGHT = 218;
const CAPSULE_SIZE = 26;
const HANDLE = { x: 60, y: 158, size: 38 };

type CapsuleLayout = { x: number; y: number; angle: number; color: string };

const CAPSULES: CapsuleLayout[] = [
  { x: 38, y: 64, angle: 30, color: CAPSULE_COLORS.blue },
  { x: 65, y: 62, angle: -15, color: CAPSULE_COLORS.gold },
  { x: 88, y: 58, angle: 70, color: CAPSULE_COLORS.lilac },
  { x: 33, y: 106, angle: 20, color: CAPSULE_COLORS.gold },
  { x: 87, y: 106, angle: 50, color: CAPSULE_COLORS.pink },
  { x: 60, y: 113, angle: -30, color: CAPSULE_COLORS.blue },
  { x: 21, y: 85, angle: -50, color: CAPSULE_COLORS.lilac },
  { x: 47, y: 89, angle: 140, color: CAPSULE_COLORS.pink },
  { x: 74, y: 88, angle: 10, color: CAPSULE_COLORS.green },
  { x: 100, y: 84, angle: -20, color: CAPSULE_COLORS.gold },
];

type Props = {
  width: number;
  /** The machine shakes when it mounts and whenever this value changes. */
  shakeKey?: number;
};

export default function DrawMachine({ width, shakeKey }: Props): ReactElement {
  const scale = width / WIDTH;
  const size = { width, height: HEIGHT * scale };
  const viewBox = `0 0 ${WIDTH} ${HEIGHT}`;
  const progress = useSharedValue(0);
  const bodyStyle = useAnimatedStyle(() => ({
    transform: [
      {
        rotate: `${
          3 *
          Math.sin(progress.value * Math.PI) *
          Math.sin(progress.value * 8 * Math.PI)
        }deg`,
      },
    ],
  }));
  const handleStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${360 * progress.value}deg` }],
  }));

  useEffect(() => {
    progress.value = 0;
    progress.value = withTiming(1, {
      duration: SHAKE_DURATION_MS,
      easing: Easing.linear,
    });
  }, [progress, shakeKey]);

  return (
    <Animated.View style={[styles.machine, size, bodyStyle]}>
      <Svg {...size} viewBox={viewBox} style={StyleSheet.absoluteFill}>
        <Circle cx={60} cy={76} r={58} fill={MACHINE_COLORS.glass} />
      </Svg>
      {CAPSULES.map((layout, index) => (
        <BouncingCapsule
          key={index}
          layout={layout}
          index={index}
          scale={scale}
          progress={progress}
        />
      ))}
      <Svg {...size} viewBox={viewBox} style={StyleSheet.absoluteFill}>
        <Path
          d="M16 56Q22 38 42 31"
          fill="none"
          stroke={MACHINE_COLORS.highlight}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Path d="M36 24Q60 4 84 24Z" fill={MACHINE_COLORS.body} />
        <Circle cx={60} cy={9} r={6} fill={MACHINE_COLORS.trim} />
        <Path d="M16 130H104L114 218H6Z" fill={MACHINE_COLORS.body} />
        <Path d="M87 130H104L114 218H93Z" fill={MACHINE_COLORS.shade} />
        <Rect
          x={11}
          y={121}
          width={98}
          height={11}
          rx={5.5}
          fill={MACHINE_COLORS.trim}
        />
        <Path
          d="M42 218V202A18 18 0 0 1 78 202V218Z"
          fill={MACHINE_COLORS.opening}
        />
        <Circle cx={60} cy={204} r={12.5} fill={MACHINE_COLORS.highlight} />
        <Path
          d="M48.3 208.3A12.5 12.5 0 0 1 71.7 199.7Z"
          fill={CAPSULE_COLORS.pink}
        />
      </Svg>
      <Animated.View
        style={[
          styles.handle,
          getCircleBounds(HANDLE.x, HANDLE.y, HANDLE.size, scale),
          handleStyle,
        ]}
      >
        <ThemeProvider preference="light">
          <LogoMark size={HANDLE.size * 0.74 * scale} />
        </ThemeProvider>
      </Animated.View>
    </Animated.View>
  );
}

function getCircleBounds(
  x: number,
  y: number,
  size: number,
  scale: number,
): Record<'left' | 'top' | 'width' | 'height', number> {
  return {
    left: (x - size / 2) * scale,
    top: (y - size / 2) * scale,
    width: size * scale,
    height: size * scale,
  };
}

type CapsuleProps = {
  layout: CapsuleLayout;
  index: number;
  scale: number;
  progress: SharedValue<number>;
};

function BouncingCapsule({
  layout,
  index,
  scale,
  progress,
}: CapsuleProps): ReactElement {
  const { x, y, angle, color } = layout;
  const bounceCount = 2 + (index % 3);
  const direction = index % 2 === 0 ? 1 : -1;
  const animatedStyle = useAnimatedStyle(() => {
    const height = Math.abs(Math.sin(progress.value * bounceCount * Math.PI));
    return {
      transform: [
        // The sideways movement toward the center keeps the capsule inside the glass.
        { translateX: height * (WIDTH / 2 - x) * 0.25 * scale },
        { translateY: -height * 20 * scale },
        { rotate: `${angle + direction * 360 * progress.value}deg` },
      ],
    };
  });
  return (
    <Animated.View
      style={[
        styles.capsule,
        getCircleBounds(x, y, CAPSULE_SIZE, scale),
        animatedStyle,
      ]}
    >
      <View style={[styles.capsuleTop, { backgroundColor: color }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  machine: { transformOrigin: 'bottom' },
  handle: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: MACHINE_COLORS.highlight,
  },
  capsule: {
    position: 'absolute',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: MACHINE_COLORS.capsuleOutline,
    borderRadius: radii.pill,
    backgroundColor: MACHINE_COLORS.highlight,
  },
  capsuleTop: { height: '50%' },
});
