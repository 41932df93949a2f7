import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

const HALF_GAP = spacing.sm / 2;

type Props = { columnCount: number; aspectRatio: number; children: ReactNode };

/** Gives each child a cell of equal size, which the child fills with `flex: 1`. */
export default function PhotoGrid({
  columnCount,
  aspectRatio,
  children,
}: Props): ReactElement {
  const width = `${Math.floor(10_000 / columnCount) / 100}%` as const;
  return (
    <View style={styles.grid}>
      {Children.map(Children.toArray(children), child => (
        <View style={[styles.cell, { width }]}>
          <View style={{ aspectRatio }}>{child}</View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { padding: HALF_GAP },
});
