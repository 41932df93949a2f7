import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const FALL_DURATION_MS = 1100;
const FALL_DISTANCE = 70;
const COLORS = ['#E9A9B6', '#F2B632', '#B9A5DE', '#9DB7D9'];

type Piece = [leftPercent: number, topPercent: number, angle: number];

// prettier-ignore
const PIECES: Piece[] = [
  [25, 13, -50], [81, 15, 10], [8, 15, 60], [92, 26, -30], [5, 51, -20], [6, 31, 20],
  [93, 46, 45], [62, 43, -40], [48, 9, 70], [37, 45, 55], [70, 11, -15], [95, 66, 70],
];

/** Falls into position once, after `delayMs`, and stays. */
export default function Confetti({
  delayMs,
}: {
  delayMs: number;
}): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.value = withDelay(
      delayMs,
      withTiming(1, {
        duration: FALL_DURATION_MS,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [delayMs, progress]);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {PIECES.map((piece, index) => (
        <ConfettiPiece
          key={index}
          piece={piece}
          color={COLORS[index % COLORS.length]}
          progress={progress}
        />
      ))}
    </View>
  );
}

type PieceProps = {
  piece: Piece;
  color: string | undefined;
  progress: SharedValue<number>;
};

function ConfettiPiece({
  piece: [left, top, angle],
  color,
  progress,
}: PieceProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.value,
    transform: [
      { translateY: (progress.value - 1) * FALL_DISTANCE },
      { rotate: `${angle * (5 - 4 * progress.value)}deg` },
    ],
  }));
  return (
    <Animated.View
      style={[
        styles.piece,
        { left: `${left}%`, top: `${top}%`, backgroundColor: color },
        animatedStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  piece: { position: 'absolute', width: 6, height: 12, borderRadius: 3 },
});
