import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import { createThemedStyles } from '../../theme';

const FADE_SCROLL_RANGE = [10, 70];

type Props = {
  nickname: string;
  scrollOffset: SharedValue<number>;
  children: ReactNode;
};

/** Floats over the hero, and gains a background and the nickname as the profile scrolls under it. */
export default function ProfileHeader({
  nickname,
  scrollOffset,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paddingTop = useSafeAreaInsets().top;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.value,
      FADE_SCROLL_RANGE,
      [0, 1],
      Extrapolation.CLAMP,
    ),
  }));
  return (
    <View style={[styles.header, { paddingTop }]}>
      <Animated.View
        aria-hidden
        style={[styles.background, { paddingTop }, fadeStyle]}
      >
        <AppText variant="header" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {nickname}
        </AppText>
      </Animated.View>
      <View style={styles.buttons}>
        <IconButton
          icon={ChevronLeft}
          variant="surface"
          accessibilityLabel={t('common.back')}
          onPress={navigation.goBack}
          style={styles.back}
        />
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  header: { position: 'absolute', top: 0, right: 0, left: 0, zIndex: 1 },
  background: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    justifyContent: 'center',
    paddingLeft: 68,
    paddingRight: 120,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.background,
  },
  buttons: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  back: { marginRight: 'auto' },
}));
