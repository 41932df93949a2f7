import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import AppText from './AppText';

type Props = {
  title: string;
  /** Secondary text after the title, such as "(optional)". */
  note?: string;
  trailing?: ReactNode;
};

export default function SectionHeader({
  title,
  note,
  trailing,
}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="label" style={styles.title}>
        {title}
        {note !== undefined && (
          <AppText color="textSecondary">{` ${note}`}</AppText>
        )}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 24,
  },
  title: { flex: 1 },
});
