import { boolean, object, type ObjectSchema, string } from 'yup';
import type { Tag } from '../../../api/catalog';
import type { RegistrationAnswers } from '../../../api/registration';
import { PURPOSES } from '../../../components/PurposePicker';
import { calculateAge, MINIMUM_AGE } from '../../../utils/age';
import { createTagsSchema, nicknameSchema } from '../../../utils/memberSchemas';

export const GENDERS = ['female', 'male', 'other'] as const;

/** Error messages are codes for `translateError`. */
export function createRegistrationSchema(
  catalogTags: Tag[],
): ObjectSchema<RegistrationAnswers> {
  return object({
    birth_date: string()
      .required('birth_date_required')
      .test(
        'age',
        'underage',
        date => !date || calculateAge(date) >= MINIMUM_AGE,
      ),
    is_not_high_school_student: boolean()
      .defined()
      .oneOf([true], 'student_confirmation_required'),
    nickname: nicknameSchema,
    gender: string().oneOf(GENDERS).required('gender_required'),
    prefecture: string().required('prefecture_required'),
    tags: createTagsSchema(catalogTags),
    purpose: string().oneOf(PURPOSES).required('purpose_required'),
  });
}
