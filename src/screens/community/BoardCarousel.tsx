import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '../../theme';
import BoardCard from './BoardCard';
import { BOARD_IDS } from './BoardCover';

const CARD_WIDTH = 130;
const MAX_CARD_SCALE = 1.6;

export default function BoardCarousel(): ReactElement {
  // The cards widen with the text, so that a board's name never breaks within a word.
  const { fontScale } = useWindowDimensions();
  const width = CARD_WIDTH * Math.min(Math.max(fontScale, 1), MAX_CARD_SCALE);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.carousel}
      contentContainerStyle={styles.content}
    >
      {BOARD_IDS.map(board => (
        <BoardCard key={board} board={board} style={{ width }} />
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
});
