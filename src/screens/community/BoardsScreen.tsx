import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBoards } from '../../api/community';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import Skeleton from '../../components/Skeleton';
import { radii, spacing } from '../../theme';
import BoardCard from './BoardCard';
import { BOARD_IDS } from './BoardCover';

export default function BoardsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useBoards();
  const skeleton = (
    <View style={styles.grid}>
      {BOARD_IDS.map(id => (
        <Skeleton
          key={id}
          height={186}
          radius={radii.card}
          style={styles.cell}
        />
      ))}
    </View>
  );
  return (
    <Screen
      isScrollable
      background="canvas"
      header={<ScreenHeader title={t('community.allBoards')} />}
    >
      <QueryContent query={query} skeleton={skeleton}>
        {boards => (
          <View style={styles.grid}>
            {boards.map(board => (
              <BoardCard
                key={board.id}
                board={board}
                hasDescription
                style={styles.cell}
              />
            ))}
          </View>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    paddingTop: spacing.xs,
  },
  cell: { flexGrow: 1, flexBasis: '40%' },
});
