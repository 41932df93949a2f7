import { useWindowDimensions } from 'react-native';
import { useIsLargeText } from './useIsLargeText';

const MIN_REGULAR_WINDOW_HEIGHT = 640;

/** Whether a full-size illustration would push a screen's controls out of view. */
export function useIsHeightLimited(): boolean {
  const { height } = useWindowDimensions();
  return useIsLargeText() || height < MIN_REGULAR_WINDOW_HEIGHT;
}
