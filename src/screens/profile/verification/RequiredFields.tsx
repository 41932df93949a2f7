import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import SectionHeader from '../../../components/SectionHeader';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { createThemedStyles } from '../../../theme';

/** In the order of the numbers on `SampleDocument`. */
const REQUIRED_FIELDS = [
  'documentType',
  'birthDate',
  'issuer',
  'validity',
] as const;

export default function RequiredFields(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.section}>
      <SectionHeader title={t('verification.requiredTitle')} />
      <View style={styles.grid}>
        {REQUIRED_FIELDS.map((field, index) => (
          <View
            key={field}
            accessible
            style={[styles.field, isLargeText && styles.fullWidth]}
          >
            <View style={styles.number}>
              <AppText
                variant="caption"
                font="semibold"
                color="background"
                maxFontSizeMultiplier={1.2}
              >
                {index + 1}
              </AppText>
            </View>
            <AppText variant="chip" style={styles.label}>
              {t(`verification.requiredFields.${field}`)}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="secondary" color="textSecondary">
        {t('verification.frontOnly')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  section: { gap: 10 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  field: {
    flexGrow: 1,
    flexBasis: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.input,
    backgroundColor: colors.successFill,
  },
  fullWidth: { flexBasis: '100%' },
  number: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.success,
  },
  label: { flex: 1 },
}));
