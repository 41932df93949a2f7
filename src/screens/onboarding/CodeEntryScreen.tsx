import MessageSquareLock from 'lucide-react-native/icons/message-square-lock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isTransientError } from '../../api/ApiError';
import { useRequestSignInCode, useSignIn } from '../../api/auth';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import CodeInput, { CODE_LENGTH } from '../../components/CodeInput';
import FieldError from '../../components/FieldError';
import ResendCodeButton from '../../components/ResendCodeButton';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import StepIntro from '../../components/StepIntro';
import TextLink from '../../components/TextLink';
import { useAdapters } from '../../context/AdaptersContext';
import { translateError } from '../../i18n/translateError';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { formatIdentifier, getSignInMethod } from '../../utils/identifier';

export default function CodeEntryScreen({
  navigation,
  route,
}: RootScreenProps<'CodeEntry'>): ReactElement {
  const { identifier } = route.params;
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const signIn = useSignIn();
  const codeRequest = useRequestSignInCode();
  const [code, setCode] = useState('');
  const canRetry = isTransientError(signIn.error);

  function submitCode(completeCode: string): void {
    signIn.mutate(
      { identifier, code: completeCode },
      { onError: () => haptics.triggerHaptic('notificationError') },
    );
  }

  function changeCode(newCode: string): void {
    if (signIn.isPending || newCode === code) {
      return;
    }
    setCode(newCode);
    signIn.reset();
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
          isPending={signIn.isPending}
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
            onPress={navigation.goBack}
          />
        </View>
      </View>
      <CodeInput
        label={t('onboarding.code.label')}
        value={code}
        onChange={changeCode}
        hasError={signIn.isError && !canRetry}
      />
      <View style={styles.status}>
        <FieldError
          message={signIn.error && translateError(signIn.error, 'onboarding')}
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
