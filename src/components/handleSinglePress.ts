import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;

// Shared by all controls: the second tap can hit the button of the screen that the first opened.
let lastTouchTime = -Infinity;

/** Calls `onPress` unless `event` is the second tap of a double tap. */
export function handleSinglePress(
  event: GestureResponderEvent | undefined,
  onPress: () => void,
): void {
  // The time of the touch itself, however late it is delivered. Other input has none.
  const touchTime = event?.nativeEvent.timestamp;
  if (touchTime) {
    if (touchTime - lastTouchTime < DOUBLE_TAP_INTERVAL_MS) {
      return;
    }
    lastTouchTime = touchTime;
  }
  onPress();
}
