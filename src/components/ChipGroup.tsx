import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../theme';

export default function ChipGroup({
  style,
  ...viewProps
}: ViewProps): ReactElement {
  return <View style={[styles.group, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
