import { object, type ObjectSchema, string, type StringSchema } from 'yup';
import type { Tag } from '../../../api/catalog';
import type {
  OwnProfile,
  ProfileChanges,
  ProfileDetail,
} from '../../../api/profile';
import {
  createTagsSchema,
  MAX_NICKNAME_LENGTH,
  nicknameSchema,
} from '../../../utils/memberSchemas';
import { countCodePoints } from '../../../utils/text';

export const TEXT_LIMITS = {
  nickname: MAX_NICKNAME_LENGTH,
  intro: 500,
  job: 40,
  education: 40,
};
const MIN_HEIGHT = 100;
const MAX_HEIGHT = 230;

/** The profile with its detail fields at the top level, and the height as typed. */
export type ProfileFormValues = Pick<
  OwnProfile,
  'nickname' | 'intro' | 'tags' | 'purpose' | 'prefecture'
> &
  Omit<ProfileDetail, 'height'> & { height: string };

/** Accepts full-width digits and a `cm` suffix. Returns null for blank text, NaN for other text. */
export function parseHeight(text: string): number | null {
  const normalizedText = text.normalize('NFKC').trim();
  return normalizedText === ''
    ? null
    : Number(/^(\d+) ?(?:cm)?$/i.exec(normalizedText)?.[1]);
}

function createTextSchema(limit: number): StringSchema<string> {
  return string()
    .defined()
    .test(
      'length',
      'too_long',
      (text = '') => countCodePoints(text.trim()) <= limit,
    );
}

/** Error messages are codes for `translateError`. The server checks for contact details. */
export function createProfileSchema(
  catalogTags: Tag[],
): ObjectSchema<ProfileFormValues> {
  return object({
    nickname: nicknameSchema,
    intro: createTextSchema(TEXT_LIMITS.intro),
    tags: createTagsSchema(catalogTags),
    purpose: string<OwnProfile['purpose']>().required(),
    prefecture: string().required(),
    height: string()
      .defined()
      .test('range', 'height_range', (text = '') => {
        const height = parseHeight(text);
        return (
          height === null || (height >= MIN_HEIGHT && height <= MAX_HEIGHT)
        );
      }),
    job: createTextSchema(TEXT_LIMITS.job),
    education: createTextSchema(TEXT_LIMITS.education),
    drinking: string<NonNullable<ProfileDetail['drinking']>>()
      .nullable()
      .defined(),
    smoking: string<NonNullable<ProfileDetail['smoking']>>()
      .nullable()
      .defined(),
  });
}

export function createFormValues({
  nickname,
  intro,
  tags,
  purpose,
  prefecture,
  detail,
}: OwnProfile): ProfileFormValues {
  return {
    nickname,
    intro,
    tags,
    purpose,
    prefecture,
    ...detail,
    height: String(detail.height ?? ''),
  };
}

/** Omits the fields that were not edited, which another device may have changed since. */
export function createChanges(
  values: ProfileFormValues,
  dirtyFields: Partial<Record<keyof ProfileFormValues, unknown>>,
): ProfileChanges {
  const editedValues: Partial<ProfileFormValues> = Object.fromEntries(
    Object.entries(values).filter(([name]) => name in dirtyFields),
  );
  const { height, job, education, drinking, smoking, ...publicValues } =
    editedValues;
  return {
    ...publicValues,
    detail: {
      height: height === undefined ? undefined : parseHeight(height),
      job,
      education,
      drinking,
      smoking,
    },
  };
}
