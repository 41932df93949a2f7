import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import FieldError from '../../../components/FieldError';
import Screen from '../../../components/Screen';
import StepIntro from '../../../components/StepIntro';
import RegistrationHeader from './RegistrationHeader';
import { STEP_NAMES, type StepName } from './steps';

type Props = {
  step: StepName;
  icon: LucideIcon;
  onSubmit: () => void;
  submitLabel?: string;
  isPending?: boolean;
  /** Shown above the button, where scrolling cannot hide it. */
  error?: string | null;
  children: ReactNode;
};

export default function StepLayout({
  step,
  icon,
  onSubmit,
  submitLabel,
  isPending,
  error,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      isScrollable
      gutter="form"
      header={<RegistrationHeader stepIndex={STEP_NAMES.indexOf(step)} />}
      footer={
        <>
          <FieldError message={error} />
          <Button
            label={submitLabel ?? t('common.continue')}
            isPending={isPending}
            onPress={onSubmit}
          />
        </>
      }
      contentStyle={styles.content}
    >
      <StepIntro
        icon={icon}
        title={t(`onboarding.registration.steps.${step}.title`)}
        accent={t(`onboarding.registration.steps.${step}.accent`)}
        description={t(`onboarding.registration.steps.${step}.description`)}
      />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20 },
});
