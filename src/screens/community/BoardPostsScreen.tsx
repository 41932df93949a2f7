import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import BoardCover from './BoardCover';
import PostList from './PostList';

export default function BoardPostsScreen({
  navigation,
  route,
}: RootScreenProps<'BoardPosts'>): ReactElement {
  const { t } = useTranslation();
  const { board } = route.params;
  const composeButton = (
    <IconButton
      icon={PencilLine}
      variant="primary"
      accessibilityLabel={t('community.writePost')}
      onPress={() => navigation.navigate('PostComposer', { board })}
    />
  );
  const listHeader = (
    <Card style={styles.card}>
      <BoardCover board={board} style={styles.cover} />
      <AppText font="medium" align="center" style={styles.description}>
        {t(`community.boards.${board}.description`)}
      </AppText>
    </Card>
  );
  return (
    <Screen
      background="canvas"
      header={
        <ScreenHeader
          title={t(`community.boards.${board}.name`)}
          trailing={composeButton}
        />
      }
    >
      <PostList board={board} header={listHeader} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs },
  cover: { aspectRatio: 2.1 },
  description: { padding: spacing.sm },
});
