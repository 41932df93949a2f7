import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { PagedQuery } from '../../api/usePagedQuery';
import QueryContent from '../../components/QueryContent';
import { usePagedListProps } from '../../hooks/usePagedListProps';
import { spacing } from '../../theme';

type Props<Item> = {
  query: PagedQuery<Item[]>;
  header?: ReactElement;
  emptyState: ReactElement;
  renderItem: (item: Item) => ReactElement;
};

/** A paged list. The header stays visible while the list loads or fails. */
export default function ConsoleList<Item extends { id: string | number }>({
  query,
  header,
  emptyState,
  renderItem,
}: Props<Item>): ReactElement {
  const pagedListProps = usePagedListProps(query);
  const placeholder = (
    <QueryContent query={query}>{() => emptyState}</QueryContent>
  );
  if (!header && !query.data?.length) {
    return placeholder;
  }
  return (
    <FlashList
      {...pagedListProps}
      data={query.data}
      keyExtractor={item => String(item.id)}
      renderItem={({ item }) => renderItem(item)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListEmptyComponent={placeholder}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
