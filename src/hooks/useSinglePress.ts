import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * Returns a press handler that ignores the second tap of a double tap. That tap can arrive
 * before a pending state is rendered, or after the control has taken on the next step's action.
 */
export function useSinglePress(
  onPress: () => void,
): (event?: GestureResponderEvent) => void {
  const lastTouchTime = useRef(-Infinity);
  return event => {
    // The time of the touch itself, however late it is delivered. Other input has none.
    const touchTime = event?.nativeEvent.timestamp;
    if (touchTime) {
      if (touchTime - lastTouchTime.current < DOUBLE_TAP_INTERVAL_MS) {
        return;
      }
      lastTouchTime.current = touchTime;
    }
    onPress();
  };
}
