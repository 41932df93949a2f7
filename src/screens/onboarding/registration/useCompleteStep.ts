import { useNavigation } from '@react-navigation/native';
import { useFormContext } from 'react-hook-form';
import type { RegistrationAnswers } from '../../../api/registration';
import { useAdapters } from '../../../context/AdaptersContext';
import {
  STEP_FIELDS,
  STEP_NAMES,
  type StepName,
  type StepNavigation,
} from './steps';

/** Returns a function that validates the fields of `step` and opens the next step. */
export function useCompleteStep(step: StepName): () => Promise<void> {
  const navigation = useNavigation<StepNavigation>();
  const { haptics } = useAdapters();
  const { trigger } = useFormContext<RegistrationAnswers>();
  const nextStep = STEP_NAMES[STEP_NAMES.indexOf(step) + 1];
  return async () => {
    if (!(await trigger(STEP_FIELDS[step]))) {
      haptics.triggerHaptic('notificationError');
    } else if (nextStep) {
      navigation.navigate(nextStep);
    }
  };
}
