import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { MemberCard } from '../../api/memberCards';
import type { PagedQuery } from '../../api/usePagedQuery';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePagedListProps } from '../../hooks/usePagedListProps';
import { spacing } from '../../theme';
import MemberGridCard from './MemberGridCard';

const HALF_GAP = spacing.md / 2;

type Props = {
  cards: MemberCard[];
  query: PagedQuery;
  header: ReactElement;
  emptyState: ReactElement;
};

function renderCard({ item }: { item: MemberCard }): ReactElement {
  return (
    <View style={styles.cell}>
      <MemberGridCard member={item} />
    </View>
  );
}

export default function MemberGrid({
  cards,
  query,
  header,
  emptyState,
}: Props): ReactElement {
  const listRef = useRef<FlashListRef<MemberCard>>(null);
  const columnCount = useIsLargeText() ? 1 : 2;
  const listProps = usePagedListProps(query);
  useScrollToTop(listRef);

  if (cards.length === 0) {
    return (
      <ScrollView
        refreshControl={listProps.refreshControl}
        contentContainerStyle={styles.empty}
      >
        {emptyState}
      </ScrollView>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={cards}
      numColumns={columnCount}
      keyExtractor={card => card.id}
      renderItem={renderCard}
      // After a refresh the best match is shown, even if it is new.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg - HALF_GAP,
    paddingBottom: spacing.md,
  },
  header: { paddingHorizontal: HALF_GAP, paddingBottom: spacing.xs },
  cell: { padding: HALF_GAP },
  empty: { flexGrow: 1 },
});
