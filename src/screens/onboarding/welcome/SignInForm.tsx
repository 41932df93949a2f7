import { yupResolver } from '@hookform/resolvers/yup';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Mail from 'lucide-react-native/icons/mail';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasErrorCode, isTransientError } from '../../../api/ApiError';
import { useEnsureSignInCode } from '../../../api/auth';
import { useCatalog } from '../../../api/catalog';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import FieldError from '../../../components/FieldError';
import IdentifierField from '../../../components/IdentifierField';
import Notice from '../../../components/Notice';
import SegmentedTabs from '../../../components/SegmentedTabs';
import TextLink from '../../../components/TextLink';
import { useSessionState } from '../../../context/ServicesContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { translateError } from '../../../i18n/translateError';
import { spacing } from '../../../theme';
import { parseIdentifier, type SignInMethod } from '../../../utils/identifier';
import ConsentRow from './ConsentRow';
import { signInSchema, type SignInValues } from './signInSchema';

type Props = { onCodeSent: (identifier: string) => void };

export default function SignInForm({ onCodeSent }: Props): ReactElement {
  const { t } = useTranslation();
  const sessionState = useSessionState();
  const catalogQuery = useCatalog();
  const ensureCode = useEnsureSignInCode();
  const [selectedMethod, setSelectedMethod] = useState<SignInMethod>('phone');
  const [requestError, setRequestError] = useState<unknown>(null);
  const hasPhoneSignIn =
    catalogQuery.data?.sign_in_methods.includes('phone') ?? true;
  const method = hasPhoneSignIn ? selectedMethod : 'email';

  const { control, formState, handleSubmit, resetField, setError } =
    useForm<SignInValues>({
      resolver: yupResolver(signInSchema),
      context: { method },
      defaultValues: { identifier: '', terms: false, privacy: false },
    });
  const { field, fieldState } = useController({ control, name: 'identifier' });
  const consentError = formState.errors.terms ?? formState.errors.privacy;

  const submitForm = handleSubmit(async values => {
    const identifier =
      parseIdentifier(method, values.identifier) ?? values.identifier;
    setRequestError(null);
    try {
      await ensureCode(identifier);
      onCodeSent(identifier);
    } catch (error) {
      if (hasErrorCode(error, 'validation_failed')) {
        setError('identifier', { message: `invalid_${method}` });
      } else {
        setRequestError(error);
      }
    }
  });

  function selectMethod(newMethod: SignInMethod): void {
    if (newMethod !== method) {
      setSelectedMethod(newMethod);
      resetField('identifier');
    }
  }

  return (
    <View style={styles.form}>
      {sessionState.status === 'signedOut' &&
        sessionState.reason === 'expired' && (
          <Notice message={t('onboarding.welcome.sessionExpired')} />
        )}
      {hasPhoneSignIn && (
        <SegmentedTabs
          variant="neutral"
          value={method}
          onChange={selectMethod}
          options={[
            {
              value: 'phone',
              label: t('onboarding.welcome.methods.phone'),
              icon: Smartphone,
            },
            {
              value: 'email',
              label: t('onboarding.welcome.methods.email'),
              icon: Mail,
            },
          ]}
        />
      )}
      <IdentifierField
        method={method}
        isLabelHidden={hasPhoneSignIn}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={submitForm}
        error={
          fieldState.error &&
          translateError(fieldState.error.message, 'onboarding')
        }
      />
      <View style={styles.consents}>
        <ConsentRow control={control} document="terms" />
        <ConsentRow control={control} document="privacy" />
        <FieldError
          message={
            consentError && translateError(consentError.message, 'onboarding')
          }
        />
      </View>
      {requestError !== null && (
        <ServerErrorNotice error={requestError} onRetry={submitForm} />
      )}
      {requestError === null && catalogQuery.isError && (
        <ServerErrorNotice
          error={catalogQuery.error}
          onRetry={catalogQuery.refetch}
        />
      )}
      <Button
        label={t('onboarding.welcome.sendCode')}
        isPending={formState.isSubmitting}
        onPress={submitForm}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('onboarding.welcome.disclaimer')}
      </AppText>
    </View>
  );
}

function ServerErrorNotice({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const message = translateError(error, 'onboarding');
  useAnnouncement(message);
  return (
    <Notice tone="warning" icon={CircleAlert} message={message}>
      {isTransientError(error) && (
        <TextLink label={t('common.retry')} icon={RotateCw} onPress={onRetry} />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  form: { gap: 10 },
  consents: { marginTop: -spacing.xs },
});
