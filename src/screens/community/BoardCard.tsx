import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { Board } from '../../api/community';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { spacing } from '../../theme';
import BoardCover from './BoardCover';
import { formatCount } from './formatCount';

type Props = {
  board: Board;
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
  const name = t(`community.boards.${board.id}.name`);
  const postCount = formatCount('posts', board.post_count);
  return (
    <Card
      accessibilityLabel={`${name}, ${postCount}`}
      onPress={() => navigation.navigate('BoardPosts', { board: board.id })}
      style={[styles.card, style]}
    >
      <BoardCover board={board.id} />
      <View style={styles.texts}>
        <AppText variant="label">{name}</AppText>
        {hasDescription && (
          <AppText variant="secondary" style={styles.description}>
            {t(`community.boards.${board.id}.description`)}
          </AppText>
        )}
        <AppText variant="caption" color="textSecondary">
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
  description: { flexGrow: 1, paddingTop: 2, paddingBottom: spacing.xs },
});
