import { useNavigation } from '@react-navigation/native';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ApiError } from '../../../api/ApiError';
import {
  type RegistrationAnswers,
  useRegisterMember,
} from '../../../api/registration';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import PurposePicker from '../../../components/PurposePicker';
import StageIndicator from '../../../components/StageIndicator';
import { translateError } from '../../../i18n/translateError';
import { spacing } from '../../../theme';
import StepLayout from './StepLayout';
import { findStep, STEP_FIELDS, type StepNavigation } from './steps';
import { useRegistrationField } from './useRegistrationField';

export default function PurposeStep(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<StepNavigation>();
  const { handleSubmit, setError } = useFormContext<RegistrationAnswers>();
  const registration = useRegisterMember();
  const purpose = useRegistrationField('purpose');

  /** Returns to the first step with a field that the server refused. */
  function showFieldErrors(error: Error): void {
    const fieldErrors = error instanceof ApiError ? error.fields : {};
    const step = findStep(field => field in fieldErrors);
    if (step) {
      STEP_FIELDS[step]
        .filter(field => field in fieldErrors)
        .forEach(field => setError(field, { message: fieldErrors[field] }));
      navigation.popTo(step);
    }
  }

  const submitAnswers = handleSubmit(
    answers => registration.mutate(answers, { onError: showFieldErrors }),
    errors => navigation.popTo(findStep(field => field in errors) ?? 'purpose'),
  );

  return (
    <StepLayout
      step="purpose"
      icon={HeartHandshake}
      submitLabel={t('onboarding.registration.submit')}
      isPending={registration.isPending}
      error={
        purpose.error ??
        (registration.error && translateError(registration.error, 'onboarding'))
      }
      onSubmit={submitAnswers}
    >
      <PurposePicker
        selectedPurposes={purpose.value ? [purpose.value] : []}
        onSelect={purpose.setValue}
      />
      <Card style={styles.card}>
        <AppText variant="label" align="center">
          {t('onboarding.registration.stagesTitle')}
        </AppText>
        <StageIndicator stage="friend" />
        <AppText variant="secondary" color="textSecondary" align="center">
          {t('onboarding.registration.stagesMessage')}
        </AppText>
      </Card>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
