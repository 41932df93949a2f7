import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Skeleton from '../../../components/Skeleton';
import { radii, spacing } from '../../../theme';

export default function QueueSkeleton(): ReactElement {
  return (
    <View style={styles.container}>
      <Skeleton width={140} height={24} />
      <Skeleton height={380} radius={radii.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingTop: spacing.lg },
});
