import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import { createThemedStyles } from '../../../theme';

export default function AgeRule(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.badge}>
        <AppText
          variant="chip"
          font="semibold"
          color="primaryText"
          allowFontScaling={false}
        >
          {t('onboarding.welcome.ageBadge')}
        </AppText>
      </View>
      <View style={styles.texts}>
        <AppText variant="label">{t('onboarding.welcome.ageRule')}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {t('onboarding.welcome.studentRule')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  badge: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.primaryText,
    borderRadius: radii.pill,
  },
  texts: { flex: 1 },
}));
