import { useEffect, useMemo } from 'react';
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const INHALE_DURATION_MS = 1900;
const BLINK_DURATION_MS = 130;
const MIN_BLINK_INTERVAL_MS = 2800;
const BLINK_INTERVAL_RANGE_MS = 2200;

type IdleAnimation = {
  /** From 0 (exhaled) to 1 (inhaled). */
  breath: SharedValue<number>;
  /** 1 while the eyes are closed, otherwise 0. */
  blink: SharedValue<number>;
};

export function useIdleAnimation(isAnimated: boolean): IdleAnimation {
  const breath = useSharedValue(0);
  const blink = useSharedValue(0);

  useEffect(() => {
    if (!isAnimated) {
      return undefined;
    }
    // A random interval keeps two avatars from blinking in unison.
    const blinkInterval =
      MIN_BLINK_INTERVAL_MS + Math.random() * BLINK_INTERVAL_RANGE_MS;
    breath.value = withRepeat(
      withTiming(1, {
        duration: INHALE_DURATION_MS,
        easing: Easing.inOut(Easing.sin),
      }),
      -1,
      true,
    );
    blink.value = withRepeat(
      withSequence(
        withDelay(blinkInterval, withTiming(1, { duration: 0 })),
        withDelay(BLINK_DURATION_MS, withTiming(0, { duration: 0 })),
      ),
      -1,
    );
    return () => {
      breath.value = 0;
      blink.value = 0;
    };
  }, [blink, breath, isAnimated]);

  return useMemo(() => ({ breath, blink }), [breath, blink]);
}
