import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { type BoardId, useBoards } from '../../api/community';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { spacing } from '../../theme';
import BoardCover from './BoardCover';
import { formatCount } from './formatCount';

type Props = {
  board: BoardId;
  hasDescription?: boolean;
  style?: StyleProp<ViewStyle>;
};

export default function BoardCard({
  board,
  hasDescription = false,
  style,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = t(`community.boards.${board}.name`);
  const count = useBoards().data?.find(({ id }) => id === board)?.post_count;
  // The boards are fixed, so a card works before its count has loaded.
  const postCount = count === undefined ? '' : formatCount('posts', count);
  return (
    <Card
      accessibilityLabel={postCount ? `${name}, ${postCount}` : name}
      onPress={() => navigation.navigate('BoardPosts', { board })}
      style={[styles.card, style]}
    >
      <BoardCover board={board} />
      <View style={styles.texts}>
        <AppText variant="label">{name}</AppText>
        {hasDescription && (
          <AppText variant="secondary" style={styles.description}>
            {t(`community.boards.${board}.description`)}
          </AppText>
        )}
        <AppText variant="caption" color="textSecondary" style={styles.count}>
          {postCount}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs },
  texts: {
    flexGrow: 1,
    paddingHorizontal: spacing.sm,
    paddingTop: 5,
    paddingBottom: 6,
  },
  count: { minHeight: 16 },
  description: { flexGrow: 1, paddingTop: 2, paddingBottom: spacing.xs },
});
