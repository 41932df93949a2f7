import { useWindowDimensions } from 'react-native';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { spacing } from '../../../theme';

export const TILE_GAP = spacing.sm;

/** The columns of an item grid between the screen's gutters. Large text gets wider tiles. */
export function useItemGrid(): { columnCount: number; tileWidth: number } {
  const columnCount = useIsLargeText() ? 2 : 3;
  const gridWidth = useWindowDimensions().width - 2 * spacing.lg;
  return {
    columnCount,
    tileWidth: Math.floor(
      (gridWidth - (columnCount - 1) * TILE_GAP) / columnCount,
    ),
  };
}
