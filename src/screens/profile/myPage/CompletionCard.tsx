import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AccentTitle from '../../../components/AccentTitle';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import { createThemedStyles, useTheme } from '../../../theme';
import { COMPLETION_STEPS, type CompletionStep } from './completion';

const STEP_ROUTES = {
  verification: 'AgeVerification',
  intro: 'ProfileEditor',
  subPhoto: 'PhotoManager',
  detail: 'ProfileEditor',
  facePhoto: 'PhotoManager',
} as const;

/** Renders nothing once no step remains. */
export default function CompletionCard({
  remainingSteps,
}: {
  remainingSteps: CompletionStep[];
}): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [nextStep] = remainingSteps;
  if (!nextStep) {
    return null;
  }

  const total = COMPLETION_STEPS.length;
  const completeCount = total - remainingSteps.length;
  const accent = t('profile.completion.accent', {
    percent: Math.round((100 * completeCount) / total),
  });
  const ActionIcon = nextStep === 'verification' ? ArrowRight : Plus;
  return (
    <Card
      onPress={() => navigation.navigate(STEP_ROUTES[nextStep])}
      style={styles.card}
    >
      <View style={styles.row}>
        <AccentTitle
          variant="label"
          text={t('profile.completion.title', { accent })}
          accent={accent}
          style={styles.text}
        />
        <AppText variant="secondary" color="textSecondary">
          {t('profile.countOfTotal', { value: completeCount, total })}
        </AppText>
      </View>
      <View style={styles.row}>
        {COMPLETION_STEPS.map((step, index) => (
          <View
            key={step}
            style={[
              styles.segment,
              index < completeCount && styles.completeSegment,
            ]}
          />
        ))}
      </View>
      <View style={styles.row}>
        <AppText variant="secondary" color="textSecondary" style={styles.text}>
          {t(`profile.completion.steps.${nextStep}`)}
        </AppText>
        <ActionIcon size={15} color={colors.primaryText} />
        <AppText variant="chip" font="semibold" color="primaryText">
          {t(
            nextStep === 'verification'
              ? 'profile.completion.start'
              : 'profile.completion.add',
          )}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
  segment: {
    flex: 1,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.tintBorder,
  },
  completeSegment: { backgroundColor: colors.primaryText },
}));
