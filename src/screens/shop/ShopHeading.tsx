import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { spacing } from '../../theme';

type Props = { title: string; trailing?: ReactNode };

export default function ShopHeading({ title, trailing }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="header" style={styles.title}>
        {title}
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
    marginTop: spacing.sm,
  },
  title: { flex: 1 },
});
