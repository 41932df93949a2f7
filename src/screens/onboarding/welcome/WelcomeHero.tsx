import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import lineupImage from '../../../assets/images/welcome-lineup.png';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import GradientBackground from '../../../components/GradientBackground';
import {
  STAGE_PATHS,
  STAGE_STROKE_WIDTH,
} from '../../../components/stagePaths';
import Wordmark from '../../../components/Wordmark';
import { useDevicePreferences } from '../../../context/DevicePreferencesProvider';
import { useHeadlineFont } from '../../../hooks/useHeadlineFont';
import { LANGUAGE_NAMES, useLanguage } from '../../../i18n';
import { createThemedStyles, useTheme } from '../../../theme';

const ILLUSTRATION_WIDTH = 390;
const ILLUSTRATION_HEIGHT = 276;

export default function WelcomeHero(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const language = useLanguage();
  const headlineFont = useHeadlineFont();
  const { setLanguage } = useDevicePreferences();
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
      <View style={styles.headlines}>
        <AppText
          role="heading"
          variant="display"
          align="center"
          maxFontSizeMultiplier={1.4}
        >
          {t('onboarding.welcome.headline')}
        </AppText>
        <AppText
          variant="title"
          font={headlineFont}
          color="primaryText"
          align="center"
          maxFontSizeMultiplier={1.4}
        >
          {t('onboarding.welcome.tagline')}
        </AppText>
      </View>
      <View aria-hidden style={styles.illustration}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${ILLUSTRATION_WIDTH} ${ILLUSTRATION_HEIGHT}`}
        >
          <Circle cx={195} cy={290} r={222} fill={colors.backdropHighlight} />
          <G
            fill="none"
            stroke={colors.primaryText}
            strokeWidth={STAGE_STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            <Path d="M-2 42C14 52 26 42 42 42M74 42C104 42 120 31 179 31M211 31C260 31 286 40 317 40M349 40C364 40 376 50 392 42" />
            <Path d={STAGE_PATHS.friend} transform="translate(58 42)" />
            <Path d={STAGE_PATHS.special} transform="translate(195 31)" />
            <Path d={STAGE_PATHS.couple} transform="translate(333 40)" />
          </G>
        </Svg>
        <Image source={lineupImage} style={styles.lineup} />
      </View>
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
  illustration: { aspectRatio: ILLUSTRATION_WIDTH / ILLUSTRATION_HEIGHT },
  lineup: { position: 'absolute', width: '100%', height: '100%' },
}));
