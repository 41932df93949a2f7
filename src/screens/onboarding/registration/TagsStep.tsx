import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import TagPicker, { MIN_HOBBY_COUNT } from '../../../components/TagPicker';
import StepLayout from './StepLayout';
import { useCompleteStep } from './useCompleteStep';
import { useRegistrationField } from './useRegistrationField';

export default function TagsStep(): ReactElement {
  const { t } = useTranslation();
  const completeStep = useCompleteStep('tags');
  const { value: tagIds = [], setValue, error } = useRegistrationField('tags');
  const submitLabel =
    tagIds.length >= MIN_HOBBY_COUNT
      ? t('onboarding.registration.continueWithTags', { count: tagIds.length })
      : undefined;
  return (
    <StepLayout
      step="tags"
      icon={Sparkles}
      submitLabel={submitLabel}
      error={error}
      onSubmit={completeStep}
    >
      <TagPicker
        selectedIds={tagIds}
        onChange={setValue}
        minHobbyCount={MIN_HOBBY_COUNT}
      />
    </StepLayout>
  );
}
