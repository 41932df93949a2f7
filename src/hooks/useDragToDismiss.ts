import { useEffect, useMemo, useRef } from 'react';
import { type GestureResponderHandlers, PanResponder } from 'react-native';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { durations } from '../theme';

const DISMISS_DISTANCE = 80;

type DragToDismiss = {
  /** Props of the view that starts the drag. */
  panHandlers: GestureResponderHandlers;
  /** Style of the `Animated.View` that follows the drag. */
  dragStyle: ReturnType<typeof useAnimatedStyle>;
};

/** Calls `onDismiss` after a downward drag. The offset returns to 0, since `onDismiss` may decline. */
export function useDragToDismiss(onDismiss: () => void): DragToDismiss {
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.value }],
  }));
  // A new PanResponder would lose the gesture in progress, so the callback is read from a ref.
  const dismissCallback = useRef(onDismiss);

  useEffect(() => {
    dismissCallback.current = onDismiss;
  }, [onDismiss]);

  const { panHandlers } = useMemo(() => {
    function resetOffset(): void {
      offset.value = withTiming(0, { duration: durations.sheet });
    }
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove(_event, { dy }) {
        offset.value = Math.max(0, dy);
      },
      onPanResponderRelease(_event, { dy }) {
        resetOffset();
        if (dy > DISMISS_DISTANCE) {
          dismissCallback.current();
        }
      },
      onPanResponderTerminate: resetOffset,
    });
  }, [offset]);

  return { panHandlers, dragStyle };
}
