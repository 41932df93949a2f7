import { useState } from 'react';
import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** For a live avatar's `isPaused`. Renders only when `scrollOffset` crosses `threshold`. */
export function useIsScrolledPast(
  scrollOffset: SharedValue<number>,
  threshold: number,
): boolean {
  const [isScrolledPast, setIsScrolledPast] = useState(false);
  useAnimatedReaction(
    () => scrollOffset.value > threshold,
    (current, previous) => {
      if (current !== previous) {
        scheduleOnRN(setIsScrolledPast, current);
      }
    },
  );
  return isScrolledPast;
}
