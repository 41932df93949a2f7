import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import GradientBackground from '../../../components/GradientBackground';
import Wordmark from '../../../components/Wordmark';
import { useDevicePreferences } from '../../../context/DevicePreferencesProvider';
import { useHeadlineFont } from '../../../hooks/useHeadlineFont';
import { LANGUAGE_NAMES, useLanguage } from '../../../i18n';
import { createThemedStyles, useTheme } from '../../../theme';
import WelcomeIllustration from './WelcomeIllustration';

const HEADER_HEIGHT = 56;
const HEADLINE_HEIGHTS = { regular: 84, compact: 44 };
const MIN_ILLUSTRATION_HEIGHT = 96;

type Props = { maxHeight: number; isCompact: boolean };

export default function WelcomeHero({
  maxHeight,
  isCompact,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const language = useLanguage();
  const headlineFont = useHeadlineFont();
  const { setLanguage } = useDevicePreferences();
  const contentHeight = maxHeight - HEADER_HEIGHT;
  const headlineHeight = HEADLINE_HEIGHTS[isCompact ? 'compact' : 'regular'];
  const hasHeadlines =
    contentHeight >= headlineHeight + MIN_ILLUSTRATION_HEIGHT;
  const otherLanguage = language === 'en' ? 'ja' : 'en';
  return (
    <View style={styles.hero}>
      <GradientBackground
        colors={[colors.tint, colors.tintStrong, colors.tintStrong]}
      />
      <View style={styles.header}>
        <Wordmark fontSize={29} />
        <Button
          label={LANGUAGE_NAMES[otherLanguage]}
          accessibilityLabel={t('onboarding.welcome.switchLanguage', {
            language: LANGUAGE_NAMES[otherLanguage],
          })}
          icon={Globe}
          variant="surface"
          size="small"
          isPill
          onPress={() => setLanguage(otherLanguage)}
        />
      </View>
      {hasHeadlines && (
        <View style={!isCompact && styles.headlines}>
          <AppText
            role="heading"
            variant={isCompact ? 'header' : 'display'}
            align="center"
            maxFontSizeMultiplier={1.4}
          >
            {t('onboarding.welcome.headline')}
          </AppText>
          <AppText
            variant={isCompact ? 'label' : 'title'}
            font={headlineFont}
            color="primaryText"
            align="center"
            maxFontSizeMultiplier={1.4}
          >
            {t('onboarding.welcome.tagline')}
          </AppText>
        </View>
      )}
      <WelcomeIllustration
        maxHeight={Math.max(
          MIN_ILLUSTRATION_HEIGHT,
          contentHeight - (hasHeadlines ? headlineHeight : 0),
        )}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  hero: { flexGrow: 1, justifyContent: 'space-between' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  headlines: {
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
  },
}));
