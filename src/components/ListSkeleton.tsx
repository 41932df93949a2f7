import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../theme';
import Skeleton from './Skeleton';

type Props = { rowCount?: number };

export default function ListSkeleton({ rowCount = 6 }: Props): ReactElement {
  return (
    <View style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={52} height={52} radius={radii.pill} />
          <View style={styles.lines}>
            <Skeleton width="40%" />
            <Skeleton width="80%" height={12} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
