import Smile from 'lucide-react-native/icons/smile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import TextField from '../../../components/TextField';
import { MAX_NICKNAME_LENGTH } from '../../../utils/memberSchemas';
import StepLayout from './StepLayout';
import { useCompleteStep } from './useCompleteStep';
import { useRegistrationField } from './useRegistrationField';

export default function NicknameStep(): ReactElement {
  const { t } = useTranslation();
  const completeStep = useCompleteStep('nickname');
  const nickname = useRegistrationField('nickname');
  return (
    <StepLayout step="nickname" icon={Smile} onSubmit={completeStep}>
      <TextField
        label={t('onboarding.registration.nickname')}
        hint={t('onboarding.registration.nicknameHint')}
        value={nickname.value ?? ''}
        onChangeText={nickname.setValue}
        onSubmitEditing={completeStep}
        error={nickname.error}
        characterLimit={MAX_NICKNAME_LENGTH}
        autoFocus={!nickname.value}
        autoComplete="off"
        enterKeyHint="next"
      />
    </StepLayout>
  );
}
