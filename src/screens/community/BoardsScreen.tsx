import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme';
import BoardCard from './BoardCard';
import { BOARD_IDS } from './BoardCover';

export default function BoardsScreen(): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Screen
      isScrollable
      background="canvas"
      header={<ScreenHeader title={t('community.allBoards')} />}
    >
      <View style={styles.grid}>
        {BOARD_IDS.map(board => (
          <BoardCard
            key={board}
            board={board}
            hasDescription
            style={isLargeText ? styles.fullWidthCell : styles.cell}
          />
        ))}
      </View>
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
  fullWidthCell: { width: '100%' },
  cell: { flexGrow: 1, flexBasis: '40%' },
});
