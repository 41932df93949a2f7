import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { Rarity } from '../../../../avatar/catalog';
import LogoMark from '../../../components/LogoMark';
import Sparkle from '../../../components/Sparkle';
import { radii, ThemeProvider } from '../../../theme';
import { MACHINE_COLORS, RARITY_PALETTES } from '../palette';
import Rays from './Rays';
import { OPEN_DURATION_MS } from './revealSteps';

const SIZE = 148;
const PULSE_DURATION_MS = 700;

const EFFECTS: Record<Rarity, { raySize: number; sparkleCount: number }> = {
  normal: { raySize: 300, sparkleCount: 6 },
  rare: { raySize: 440, sparkleCount: 10 },
  super_rare: { raySize: 600, sparkleCount: 18 },
};

type Props = { rarity: Rarity; isOpen: boolean };

/** Wobbles and emits sparkles whenever `rarity` changes. */
export default function GlowingCapsule({
  rarity,
  isOpen,
}: Props): ReactElement {
  const { capsule, glow } = RARITY_PALETTES[rarity];
  const { raySize, sparkleCount } = EFFECTS[rarity];
  const pulse = useSharedValue(0);
  const opening = useSharedValue(0);

  const wobbleStyle = useAnimatedStyle(() => ({
    transform: [
      {
        rotate: `${
          16 * (1 - pulse.value) * Math.sin(pulse.value * 5 * Math.PI)
        }deg`,
      },
      {
        scale:
          1 + 0.14 * (1 - pulse.value) * Math.sin(pulse.value * 3 * Math.PI),
      },
    ],
  }));
  const topStyle = useAnimatedStyle(() => ({
    opacity: 1 - opening.value,
    transform: [
      { translateY: -SIZE * opening.value },
      { rotate: `${-30 * opening.value}deg` },
    ],
  }));
  const bottomStyle = useAnimatedStyle(() => ({
    opacity: 1 - opening.value,
    transform: [
      { translateY: SIZE * opening.value },
      { rotate: `${20 * opening.value}deg` },
    ],
  }));
  const lightStyle = useAnimatedStyle(() => ({
    opacity: 1 - opening.value ** 2,
    transform: [{ scale: 0.5 + 3 * opening.value }],
  }));

  useEffect(() => {
    pulse.value = 0;
    pulse.value = withTiming(1, {
      duration: PULSE_DURATION_MS,
      easing: Easing.out(Easing.quad),
    });
  }, [pulse, rarity]);

  useEffect(() => {
    if (isOpen) {
      opening.value = withTiming(1, { duration: OPEN_DURATION_MS });
    }
  }, [opening, isOpen]);

  return (
    <View style={styles.center}>
      <Rays size={raySize} color={glow} />
      {Array.from({ length: sparkleCount }, (_, index) => (
        <BurstSparkle
          key={index}
          index={index}
          count={sparkleCount}
          isGold={rarity === 'super_rare'}
          progress={pulse}
        />
      ))}
      <Animated.View
        style={[styles.light, { backgroundColor: glow }, lightStyle]}
      />
      <Animated.View style={wobbleStyle}>
        <Animated.View
          style={[styles.top, { backgroundColor: capsule }, topStyle]}
        >
          <View style={styles.highlight} />
        </Animated.View>
        <Animated.View style={[styles.bottom, bottomStyle]}>
          <ThemeProvider preference="light">
            <LogoMark size={44} />
          </ThemeProvider>
        </Animated.View>
      </Animated.View>
    </View>
  );
}

type BurstProps = {
  index: number;
  count: number;
  isGold: boolean;
  progress: SharedValue<number>;
};

function BurstSparkle({
  index,
  count,
  isGold,
  progress,
}: BurstProps): ReactElement {
  const angle = (2 * Math.PI * index) / count;
  const isOuter = index % 2 === 0;
  const animatedStyle = useAnimatedStyle(() => {
    const distance = SIZE * (0.4 + (isOuter ? 0.8 : 0.5) * progress.value);
    return {
      opacity: 1 - progress.value ** 4,
      transform: [
        { translateX: distance * Math.cos(angle) },
        { translateY: distance * Math.sin(angle) },
      ],
    };
  });
  return (
    <Animated.View style={[styles.sparkle, animatedStyle]}>
      <Sparkle
        size={isOuter ? 24 : 14}
        color={isGold && isOuter ? 'gold' : 'onPrimary'}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
  sparkle: { position: 'absolute' },
  light: {
    position: 'absolute',
    width: SIZE,
    height: SIZE,
    borderRadius: radii.pill,
  },
  top: {
    width: SIZE,
    height: SIZE / 2,
    borderTopLeftRadius: SIZE / 2,
    borderTopRightRadius: SIZE / 2,
  },
  bottom: {
    width: SIZE,
    height: SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomLeftRadius: SIZE / 2,
    borderBottomRightRadius: SIZE / 2,
    backgroundColor: MACHINE_COLORS.highlight,
  },
  highlight: {
    top: 26,
    left: 22,
    width: 38,
    height: 11,
    borderRadius: radii.pill,
    backgroundColor: MACHINE_COLORS.highlight,
    opacity: 0.7,
    transform: [{ rotate: '-38deg' }],
  },
});
