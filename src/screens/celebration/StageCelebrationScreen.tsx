import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import GradientBackground from '../../components/GradientBackground';
import Screen from '../../components/Screen';
import StageIndicator from '../../components/StageIndicator';
import { useAdapters } from '../../context/AdaptersContext';
import { useHeadlineFont } from '../../hooks/useHeadlineFont';
import { useSocketEvent } from '../../hooks/useSocketEvent';
import type { RootScreenProps } from '../../navigation/types';
import { createThemedStyles, useTheme } from '../../theme';
import CelebrationActions from './CelebrationActions';
import CelebrationScene, { DRAW_DURATION_MS } from './CelebrationScene';
import Confetti from './Confetti';
import StageBenefits from './StageBenefits';

export default function StageCelebrationScreen({
  navigation,
  route,
}: RootScreenProps<'StageCelebration'>): ReactElement {
  const { memberId, nickname, stage } = route.params;
  const styles = useStyles();
  const { colors, spacing } = useTheme();
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const paddingTop = useSafeAreaInsets().top + spacing.xl;
  const headlineFont = useHeadlineFont();

  useEffect(() => haptics.triggerHaptic('notificationSuccess'), [haptics]);

  useSocketEvent('relationship.updated', event => {
    if (
      event.member_id === memberId &&
      event.stage !== stage &&
      navigation.isFocused()
    ) {
      navigation.goBack();
    }
  });

  return (
    <Screen
      isScrollable
      gutter="none"
      hasTopInset={false}
      hasOfflineBanner={false}
      contentStyle={styles.content}
      footer={
        <CelebrationActions
          memberId={memberId}
          nickname={nickname}
          stage={stage}
        />
      }
    >
      <View style={[styles.hero, { paddingTop }]}>
        <GradientBackground
          colors={[colors.tint, colors.tintStrong, colors.tintStrong]}
        />
        <Confetti delayMs={DRAW_DURATION_MS} />
        <View accessible role="heading" style={styles.titles}>
          <AppText variant="overline" color="primaryText" align="center">
            {t(`relationships.celebration.overline.${stage}`)}
          </AppText>
          <AppText variant="title" align="center">
            {t('relationships.celebration.title', { nickname })}
          </AppText>
          <AppText
            variant="headline"
            font={headlineFont}
            color="primaryText"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.headline}
          >
            {t(`relationships.celebration.headline.${stage}`)}
          </AppText>
        </View>
        <CelebrationScene memberId={memberId} stage={stage} />
      </View>
      <View style={styles.summary}>
        <StageIndicator stage={stage} />
        <StageBenefits stage={stage} />
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  content: { paddingBottom: spacing.lg },
  hero: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xl,
    overflow: 'hidden',
  },
  titles: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  headline: { fontSize: 35, lineHeight: 44 },
  summary: {
    gap: spacing.lg,
    marginTop: -radii.sheet,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
