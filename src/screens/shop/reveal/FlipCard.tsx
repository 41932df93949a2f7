import { type ReactElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import LogoMark from '../../../components/LogoMark';
import { createThemedStyles } from '../../../theme';
import { MACHINE_COLORS } from '../palette';

const FLIP_DURATION_MS = 360;
const FLIP_INTERVAL_MS = 80;

type Props = {
  /** The card's position in the order of flipping. */
  index: number;
  children: ReactNode;
};

/** Turns face up after mounting. With reduced motion, the back fades out instead. */
export default function FlipCard({ index, children }: Props): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const cardStyle = useAnimatedStyle(() => ({
    transform: [
      {
        scaleX: isMotionReduced
          ? 1
          : Math.abs(Math.cos(progress.value * Math.PI)),
      },
    ],
  }));
  const backStyle = useAnimatedStyle(() => ({
    opacity:
      1 - (isMotionReduced ? progress.value : Math.round(progress.value)),
  }));

  useEffect(() => {
    progress.value = withDelay(
      (index + 1) * FLIP_INTERVAL_MS,
      withTiming(1, {
        duration: FLIP_DURATION_MS,
        reduceMotion: ReduceMotion.Never,
      }),
      ReduceMotion.Never,
    );
  }, [progress, index]);

  return (
    <Animated.View style={cardStyle}>
      {children}
      <Animated.View style={[styles.back, backStyle]}>
        <View style={styles.backFrame}>
          <LogoMark size={44} color="onPrimary" />
        </View>
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  back: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    padding: 6,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
  backFrame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: MACHINE_COLORS.trim,
    borderRadius: 11,
  },
}));
