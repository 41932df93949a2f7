import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { PagedQuery } from '../../api/usePagedQuery';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import QueryContent from '../../components/QueryContent';
import { usePagedListProps } from '../../hooks/usePagedListProps';
import { spacing } from '../../theme';

type Props<Item> = {
  query: PagedQuery<Item[]>;
  description: string;
  emptyState: ReactElement;
  renderRow: (item: Item) => ReactElement;
};

export default function SafetyList<Item extends { member_id: string }>({
  query,
  description,
  emptyState,
  renderRow,
}: Props<Item>): ReactElement {
  const listProps = usePagedListProps(query);
  const header = (
    <AppText
      variant="secondary"
      color="textSecondary"
      style={styles.description}
    >
      {description}
    </AppText>
  );
  return (
    <QueryContent query={query}>
      {items => (
        <FlatList
          data={items}
          keyExtractor={item => item.member_id}
          renderItem={({ item }) => (
            <Card hasPadding={false}>{renderRow(item)}</Card>
          )}
          ListHeaderComponent={items.length > 0 ? header : null}
          ListEmptyComponent={emptyState}
          contentContainerStyle={styles.content}
          {...listProps}
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  description: { paddingVertical: spacing.xs },
});
