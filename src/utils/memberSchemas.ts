import { array, type ArraySchema, string } from 'yup';
import type { Tag } from '../api/catalog';
import { MIN_HOBBY_COUNT } from '../components/TagPicker';
import { countCodePoints } from './text';

const MIN_NICKNAME_LENGTH = 2;
export const MAX_NICKNAME_LENGTH = 12;

// Error messages are codes for `translateError`.

export const nicknameSchema = string()
  .defined()
  .test('length', 'nickname_length', (nickname = '') => {
    const length = countCodePoints(nickname.trim());
    return length >= MIN_NICKNAME_LENGTH && length <= MAX_NICKNAME_LENGTH;
  });

export function createTagsSchema(
  catalogTags: Tag[],
): ArraySchema<string[], object> {
  return array(string().required())
    .defined()
    .test('hobbyCount', 'too_few_hobbies', (tagIds = []) => {
      const hobbies = catalogTags.filter(
        tag => tag.kind === 'hobby' && tagIds.includes(tag.id),
      );
      return hobbies.length >= MIN_HOBBY_COUNT;
    });
}
