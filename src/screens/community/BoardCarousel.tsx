import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useBoards } from '../../api/community';
import Skeleton from '../../components/Skeleton';
import { radii, spacing } from '../../theme';
import BoardCard from './BoardCard';

const CARD_WIDTH = 130;

/** Renders nothing after a failed request: the "All boards" screen shows the error and Retry. */
export default function BoardCarousel(): ReactElement | null {
  const { data: boards, isError } = useBoards();
  if (!boards && isError) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.carousel}
      contentContainerStyle={styles.content}
    >
      {boards
        ? boards.map(board => (
            <BoardCard key={board.id} board={board} style={styles.card} />
          ))
        : [0, 1, 2].map(index => (
            <Skeleton
              key={index}
              width={CARD_WIDTH}
              height={125}
              radius={radii.card}
            />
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
  card: { width: CARD_WIDTH },
});
