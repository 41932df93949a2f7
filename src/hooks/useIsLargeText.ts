import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.3;

/** Whether the system's text size calls for stacking what otherwise stands side by side. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
