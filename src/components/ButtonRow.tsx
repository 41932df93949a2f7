import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';

type Props = { children: ReactNode };

/** Lays buttons side by side and stacks them when their labels do not fit. */
export default function ButtonRow({ children }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(Children.toArray(children), button => (
        <View style={styles.cell}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, minWidth: '30%', maxWidth: '100%' },
});
