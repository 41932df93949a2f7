import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SearchFilters } from '../../api/search';
import SectionHeader from '../../components/SectionHeader';
import { spacing } from '../../theme';

/** The props of each part of the filter sheet. */
export type FilterProps = {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
};

type Props = ComponentProps<typeof SectionHeader> & { children: ReactNode };

export default function FilterSection({
  children,
  ...headerProps
}: Props): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
