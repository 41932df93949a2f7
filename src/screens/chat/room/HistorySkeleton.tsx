import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Skeleton from '../../../components/Skeleton';
import { spacing } from '../../../theme';

const BUBBLE_WIDTHS = [220, 160, 120, 200];

export default function HistorySkeleton(): ReactElement {
  return (
    <View style={styles.list}>
      {BUBBLE_WIDTHS.map((width, index) => (
        <View key={width} style={index % 2 === 1 && styles.ownRow}>
          <Skeleton width={width} height={40} radius={18} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.lg,
    overflow: 'hidden',
  },
  ownRow: { alignItems: 'flex-end' },
});
