import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeIdentifier } from '../../api/credentials';
import CodeEntryForm from '../../components/CodeEntryForm';
import { useToast } from '../../components/ToastProvider';
import type { RootScreenProps } from '../../navigation/types';
import { getSignInMethod } from '../../utils/identifier';

export default function IdentifierConfirmationScreen({
  navigation,
  route,
}: RootScreenProps<'IdentifierConfirmation'>): ReactElement {
  const { identifier } = route.params;
  const { t } = useTranslation();
  const { showToast } = useToast();
  const change = useChangeIdentifier();

  function finishChange(): void {
    showToast(t(`settings.credentials.${getSignInMethod(identifier)}.saved`));
    navigation.popTo('Preferences');
  }

  return (
    <CodeEntryForm
      identifier={identifier}
      submission={change}
      onSuccess={finishChange}
      onEditIdentifier={navigation.goBack}
    />
  );
}
