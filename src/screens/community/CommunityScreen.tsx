import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COMMUNITY_KEY } from '../../api/community';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import TextLink from '../../components/TextLink';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { TabScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import BoardCarousel from './BoardCarousel';
import PostList from './PostList';

export default function CommunityScreen({
  navigation,
}: TabScreenProps<'Community'>): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const queryClient = useQueryClient();

  // A tab stays mounted, so mounting does not refresh it.
  useFocusEffect(
    useCallback(() => {
      queryClient.refetchQueries(
        { queryKey: COMMUNITY_KEY, type: 'active', stale: true },
        { cancelRefetch: false },
      );
    }, [queryClient]),
  );

  function openComposer(): void {
    navigation.navigate('PostComposer', {});
  }

  const composeButton = isLargeText ? (
    <IconButton
      icon={PencilLine}
      variant="primary"
      accessibilityLabel={t('community.writePost')}
      onPress={openComposer}
    />
  ) : (
    <Button
      label={t('community.post')}
      accessibilityLabel={t('community.writePost')}
      icon={PencilLine}
      size="small"
      isPill
      onPress={openComposer}
    />
  );
  const listHeader = (
    <View>
      <BoardCarousel />
      <View style={styles.heading}>
        <AppText role="heading" variant="header" style={styles.title}>
          {t('community.latestPosts')}
        </AppText>
        <TextLink
          label={t('community.allBoards')}
          trailingIcon={ChevronRight}
          onPress={() => navigation.navigate('Boards')}
        />
      </View>
    </View>
  );
  return (
    <Screen
      background="canvas"
      header={
        <ScreenHeader
          leading="none"
          title={t('common.tabs.community')}
          trailing={composeButton}
        />
      }
    >
      <PostList header={listHeader} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
