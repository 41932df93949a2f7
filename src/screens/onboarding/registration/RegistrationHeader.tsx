import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import ConfirmationDialog from '../../../components/ConfirmationDialog';
import ProgressTrack from '../../../components/ProgressTrack';
import ScreenHeader from '../../../components/ScreenHeader';
import { useSession } from '../../../context/ServicesContext';
import { spacing } from '../../../theme';
import { STEP_NAMES } from './steps';

type Props = { stepIndex: number };

/** On the first step the leading button signs out, after a confirmation. */
export default function RegistrationHeader({ stepIndex }: Props): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const [isLeaving, setIsLeaving] = useState(false);
  const isFirstStep = stepIndex === 0;
  const step = stepIndex + 1;
  return (
    <>
      <ScreenHeader
        leading={isFirstStep ? 'close' : 'back'}
        onBack={isFirstStep ? () => setIsLeaving(true) : undefined}
        trailing={
          <AppText
            variant="secondary"
            font="medium"
            color="textSecondary"
            style={styles.spaced}
          >
            {t('onboarding.registration.progress', {
              step,
              total: STEP_NAMES.length,
            })}
          </AppText>
        }
      >
        <ProgressTrack
          value={step}
          max={STEP_NAMES.length}
          accessibilityLabel={t('onboarding.registration.progressLabel')}
          style={styles.spaced}
        />
      </ScreenHeader>
      {isFirstStep && (
        <ConfirmationDialog
          isVisible={isLeaving}
          title={t('onboarding.registration.leaveTitle')}
          message={t('onboarding.registration.leaveMessage')}
          confirmLabel={t('onboarding.registration.leave')}
          cancelLabel={t('onboarding.registration.stay')}
          onConfirm={session.signOut}
          onCancel={() => setIsLeaving(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spaced: { marginHorizontal: spacing.sm },
});
