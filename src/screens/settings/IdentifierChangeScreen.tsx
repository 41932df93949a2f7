import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCurrentUser } from '../../api/account';
import { ApiError } from '../../api/ApiError';
import { useEnsureSignInCode } from '../../api/auth';
import Button from '../../components/Button';
import IdentifierField from '../../components/IdentifierField';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import StepIntro from '../../components/StepIntro';
import { translateError } from '../../i18n/translateError';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { formatIdentifier, parseIdentifier } from '../../utils/identifier';

export default function IdentifierChangeScreen({
  navigation,
  route,
}: RootScreenProps<'IdentifierChange'>): ReactElement {
  const { method } = route.params;
  const { t } = useTranslation();
  const currentIdentifier = useCurrentUser()[method];
  const ensureCode = useEnsureSignInCode();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { text: '' },
  });
  const { field, fieldState } = useController({ control, name: 'text' });

  const submitForm = handleSubmit(async ({ text }) => {
    const identifier = parseIdentifier(method, text);
    if (identifier === null || identifier === currentIdentifier) {
      setError('text', {
        message: identifier ? 'identifier_unchanged' : `invalid_${method}`,
      });
      return;
    }
    try {
      await ensureCode(identifier);
      navigation.navigate('IdentifierConfirmation', { identifier });
    } catch (error) {
      const code = error instanceof ApiError ? error.code : 'unknown';
      setError('text', {
        message: code === 'validation_failed' ? `invalid_${method}` : code,
      });
    }
  });

  return (
    <Screen
      isScrollable
      gutter="form"
      header={<ScreenHeader />}
      footer={
        <Button
          label={t('onboarding.welcome.sendCode')}
          isPending={formState.isSubmitting}
          onPress={submitForm}
        />
      }
      contentStyle={styles.content}
    >
      <StepIntro
        icon={method === 'phone' ? Smartphone : Mail}
        title={t(
          `settings.credentials.${method}.${
            currentIdentifier ? 'change' : 'add'
          }`,
        )}
        accent={t(`settings.credentials.${method}.accent`)}
        description={t('settings.credentials.description')}
      />
      <IdentifierField
        method={method}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={submitForm}
        error={
          fieldState.error &&
          translateError(fieldState.error.message, 'settings')
        }
      />
      {currentIdentifier !== null && (
        <Notice
          message={t('settings.credentials.replaces', {
            identifier: formatIdentifier(currentIdentifier),
          })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg } });
