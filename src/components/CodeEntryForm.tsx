import type { UseMutationResult } from '@tanstack/react-query';
import MessageSquareLock from 'lucide-react-native/icons/message-square-lock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isTransientError } from '../api/ApiError';
import { type CodeSubmission, useRequestSignInCode } from '../api/auth';
import AppText from './AppText';
import Button from './Button';
import CodeInput, { CODE_LENGTH } from './CodeInput';
import FieldError from './FieldError';
import ResendCodeButton from './ResendCodeButton';
import Screen from './Screen';
import ScreenHeader from './ScreenHeader';
import StepIntro from './StepIntro';
import TextLink from './TextLink';
import { useAdapters } from '../context/AdaptersContext';
import { translateError } from '../i18n/translateError';
import { spacing } from '../theme';
import { formatIdentifier, getSignInMethod } from '../utils/identifier';

type Props = {
  /** The number or address that has just been sent a code. */
  identifier: string;
  submission: UseMutationResult<unknown, Error, CodeSubmission>;
  onSuccess?: () => void;
  onEditIdentifier: () => void;
};

/** A whole screen that submits the code as soon as it is complete. */
export default function CodeEntryForm({
  identifier,
  submission,
  onSuccess,
  onEditIdentifier,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const codeRequest = useRequestSignInCode();
  const [code, setCode] = useState('');
  const canRetry = isTransientError(submission.error);

  function submitCode(completeCode: string): void {
    submission.mutate(
      { identifier, code: completeCode },
      { onSuccess, onError: () => haptics.triggerHaptic('notificationError') },
    );
  }

  function changeCode(newCode: string): void {
    if (submission.isPending || newCode === code) {
      return;
    }
    setCode(newCode);
    submission.reset();
    if (newCode.length === CODE_LENGTH) {
      submitCode(newCode);
    }
  }

  async function resendCode(): Promise<void> {
    await codeRequest.mutateAsync(identifier);
    changeCode('');
  }

  return (
    <Screen
      isScrollable
      gutter="form"
      hasOfflineBanner={false}
      header={<ScreenHeader />}
      footer={
        <Button
          label={t(canRetry ? 'common.retry' : 'common.continue')}
          isPending={submission.isPending}
          isDisabled={code.length < CODE_LENGTH}
          onPress={() => submitCode(code)}
        />
      }
      contentStyle={styles.content}
    >
      <View style={styles.intro}>
        <StepIntro
          icon={MessageSquareLock}
          title={t('onboarding.code.title')}
          accent={t('onboarding.code.titleAccent')}
        />
        <AppText color="textSecondary" align="center">
          {t('onboarding.code.sentTo')}{' '}
          <AppText font="semibold">{formatIdentifier(identifier)}</AppText>
        </AppText>
        <View style={styles.validity}>
          <AppText color="textSecondary">
            {t('onboarding.code.validity')}
          </AppText>
          <TextLink
            label={t(`onboarding.code.change.${getSignInMethod(identifier)}`)}
            onPress={onEditIdentifier}
          />
        </View>
      </View>
      <CodeInput
        label={t('onboarding.code.label')}
        value={code}
        onChange={changeCode}
        hasError={submission.isError && !canRetry}
      />
      <View style={styles.status}>
        <FieldError
          message={
            submission.error && translateError(submission.error, 'onboarding')
          }
        />
        <ResendCodeButton onResend={resendCode} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20 },
  intro: { gap: spacing.sm },
  validity: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    marginTop: -6,
  },
  status: { alignItems: 'center', gap: spacing.xs, marginTop: -spacing.sm },
});
