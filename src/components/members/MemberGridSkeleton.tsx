import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import Skeleton from '../Skeleton';

const ROW_COUNT = 3;
const CARD_HEIGHT = 266;

export default function MemberGridSkeleton(): ReactElement {
  return (
    <View style={styles.grid}>
      <Skeleton width={150} height={22} />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton
            height={CARD_HEIGHT}
            radius={radii.card}
            style={styles.card}
          />
          <Skeleton
            height={CARD_HEIGHT}
            radius={radii.card}
            style={styles.card}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  row: { flexDirection: 'row', gap: spacing.md },
  card: { flex: 1 },
});
