import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import BoardCard from './BoardCard';
import { BOARD_IDS } from './BoardCover';

export default function BoardCarousel(): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.carousel}
      contentContainerStyle={styles.content}
    >
      {BOARD_IDS.map(board => (
        <BoardCard key={board} board={board} style={styles.card} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -spacing.lg },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  card: { width: 130 },
});
