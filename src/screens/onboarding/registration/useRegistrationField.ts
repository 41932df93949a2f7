import { useController, useFormContext } from 'react-hook-form';
import type { RegistrationAnswers } from '../../../api/registration';
import { translateError } from '../../../i18n/translateError';
import type { FieldName } from './steps';

type RegistrationField<Value> = {
  value: Value | undefined;
  setValue: (value: Value) => void;
  error: string | undefined;
};

/** Revalidates on change only once the field is invalid, so no error interrupts a first attempt. */
export function useRegistrationField<Name extends FieldName>(
  name: Name,
): RegistrationField<RegistrationAnswers[Name]> {
  const { trigger } = useFormContext<RegistrationAnswers>();
  const { field, fieldState } = useController<RegistrationAnswers, Name>({
    name,
  });
  return {
    value: field.value as RegistrationAnswers[Name] | undefined,
    setValue(value) {
      field.onChange(value);
      if (fieldState.invalid) {
        trigger(name);
      }
    },
    error:
      fieldState.error &&
      translateError(fieldState.error.message, 'onboarding'),
  };
}
