import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AccentTitle from '../../../components/AccentTitle';
import AppText from '../../../components/AppText';
import { spacing } from '../../../theme';

export default function StepTitle({
  step,
}: {
  step: 'guide' | 'masking' | 'confirmation';
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.title}>
      <AccentTitle
        text={t(`verification.${step}.title`)}
        accent={t(`verification.${step}.accent`)}
        align="center"
      />
      <AppText color="textSecondary" align="center">
        {t(`verification.${step}.message`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { gap: spacing.xs },
});
