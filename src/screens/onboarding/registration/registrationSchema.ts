import { array, boolean, object, type ObjectSchema, string } from 'yup';
import type { Tag } from '../../../api/catalog';
import type { RegistrationAnswers } from '../../../api/registration';
import { PURPOSES } from '../../../components/PurposePicker';
import { MIN_HOBBY_COUNT } from '../../../components/TagPicker';
import { calculateAge, MINIMUM_AGE } from '../../../utils/age';
import { countCodePoints } from '../../../utils/text';

export const GENDERS = ['female', 'male', 'other'] as const;
export const MIN_NICKNAME_LENGTH = 2;
export const MAX_NICKNAME_LENGTH = 12;

function hasNicknameLength(nickname = ''): boolean {
  const length = countCodePoints(nickname.trim());
  return length >= MIN_NICKNAME_LENGTH && length <= MAX_NICKNAME_LENGTH;
}

/** Error messages are codes for `translateError`. */
export function createRegistrationSchema(
  catalogTags: Tag[],
): ObjectSchema<RegistrationAnswers> {
  function hasEnoughHobbies(tagIds: string[] = []): boolean {
    const hobbies = catalogTags.filter(
      tag => tag.kind === 'hobby' && tagIds.includes(tag.id),
    );
    return hobbies.length >= MIN_HOBBY_COUNT;
  }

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
    nickname: string()
      .defined()
      .test('length', 'nickname_length', hasNicknameLength),
    gender: string().oneOf(GENDERS).required('gender_required'),
    prefecture: string().required('prefecture_required'),
    tags: array(string().required())
      .defined()
      .test('hobbyCount', 'too_few_hobbies', hasEnoughHobbies),
    purpose: string().oneOf(PURPOSES).required('purpose_required'),
  });
}
