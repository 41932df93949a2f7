import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { useCurrentUser } from '../../api/account';
import { useOwnPhotos } from '../../api/photos';
import { useOwnProfile } from '../../api/profile';
import GradientBackground from '../../components/GradientBackground';
import Screen from '../../components/Screen';
import BalanceTiles from '../../components/wallet/BalanceTiles';
import { spacing, useTheme } from '../../theme';
import { listRemainingSteps } from './myPage/completion';
import CompletionCard from './myPage/CompletionCard';
import MyPageHeader from './myPage/MyPageHeader';
import MyPageMenu from './myPage/MyPageMenu';

export default function MyPageScreen(): ReactElement {
  const { backdrops, colors, scheme } = useTheme();
  const { verification } = useCurrentUser();
  // The menu must work without these, so the screens that it opens report their errors.
  const { data: profile } = useOwnProfile();
  const { data: photos } = useOwnPhotos();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => {
    scrollOffset.value = event.contentOffset.y;
  });
  const topColor = scheme === 'light' ? backdrops.peach : colors.tintBorder;
  return (
    <Screen
      background="canvas"
      backdrop={
        <View style={styles.backdrop}>
          <GradientBackground
            colors={[
              topColor,
              colors.tintStrong,
              colors.tintStrong,
              colors.canvas,
            ]}
          />
        </View>
      }
    >
      <Animated.ScrollView
        onScroll={handleScroll}
        scrollEventThrottle={16}
        contentContainerStyle={styles.content}
      >
        <MyPageHeader scrollOffset={scrollOffset} />
        <View style={styles.cards}>
          {profile && photos && (
            <CompletionCard
              remainingSteps={listRemainingSteps(verification, profile, photos)}
            />
          )}
          <BalanceTiles />
          <MyPageMenu
            textReviews={profile?.reviews ?? []}
            photos={photos ?? []}
          />
        </View>
      </Animated.ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, right: 0, left: 0, height: 400 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  cards: { gap: spacing.md },
});
