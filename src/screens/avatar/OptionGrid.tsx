import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import { spacing } from '../../theme';

type Props = { hint?: string; children: ReactNode };

export default function OptionGrid({ hint, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + spacing.lg },
      ]}
    >
      {hint !== undefined && (
        <AppText variant="secondary" color="textSecondary" style={styles.hint}>
          {hint}
        </AppText>
      )}
      <View style={styles.grid}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  hint: { paddingVertical: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
