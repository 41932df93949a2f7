import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RegistrationAnswers } from '../../../api/registration';

export const STEP_NAMES = [
  'age',
  'nickname',
  'basics',
  'tags',
  'purpose',
] as const;

export type StepName = (typeof STEP_NAMES)[number];
export type StepParamList = Record<StepName, undefined>;
export type StepNavigation = NativeStackNavigationProp<StepParamList>;
export type FieldName = keyof RegistrationAnswers;

export const STEP_FIELDS: Record<StepName, FieldName[]> = {
  age: ['birth_date', 'is_not_high_school_student'],
  nickname: ['nickname'],
  basics: ['gender', 'prefecture'],
  tags: ['tags'],
  purpose: ['purpose'],
};

/** Returns the first step that has a field for which `isMatch` is true. */
export function findStep(
  isMatch: (field: FieldName) => boolean,
): StepName | undefined {
  return STEP_NAMES.find(step => STEP_FIELDS[step].some(isMatch));
}
