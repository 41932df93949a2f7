import { useWindowDimensions } from 'react-native';
import { spacing } from '../../../theme';

export const COLUMN_COUNT = 3;
export const TILE_GAP = spacing.sm;

/** The width of one column of an item grid between the screen's gutters. */
export function useTileWidth(): number {
  const gridWidth = useWindowDimensions().width - 2 * spacing.lg;
  return Math.floor((gridWidth - (COLUMN_COUNT - 1) * TILE_GAP) / COLUMN_COUNT);
}
