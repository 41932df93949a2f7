import { z } from 'zod';
import { localizedTextSchema } from '../http/common.schemas.ts';
import { PREFECTURES } from './prefectures.ts';
import { TAGS } from './tags.ts';

const MIN_HOBBY_TAG_COUNT = 3;
export const MAX_TAG_COUNT = 15;

const TAG_KINDS = new Map<string, string>(TAGS.map(tag => [tag.id, tag.kind]));
const PREFECTURE_IDS = new Set<string>(PREFECTURES.map(({ id }) => id));

// Strings rather than enums in the API, so that a new tag needs no app release.
export const tagIdSchema = z
  .string()
  .refine(id => TAG_KINDS.has(id), 'invalid');

export const prefectureIdSchema = z
  .string()
  .refine(id => PREFECTURE_IDS.has(id), 'invalid');

function countHobbyTags(tagIds: string[]): number {
  return tagIds.filter(id => TAG_KINDS.get(id) === 'hobby').length;
}

/** The tags of one member's profile. */
export const profileTagsSchema = z
  .array(tagIdSchema)
  .max(MAX_TAG_COUNT, 'too_many_tags')
  .overwrite(tagIds => [...new Set(tagIds)])
  .refine(
    tagIds => countHobbyTags(tagIds) >= MIN_HOBBY_TAG_COUNT,
    'too_few_hobbies',
  );

const tagSchema = z
  .object({
    id: z.string(),
    kind: z.enum(['hobby', 'value']),
    category: z.enum([...new Set(TAGS.map(tag => tag.category))]),
    name: localizedTextSchema,
  })
  .meta({ id: 'Tag' });

const prefectureSchema = z
  .object({
    id: z.string(),
    region: z.enum([...new Set(PREFECTURES.map(({ region }) => region))]),
    name: localizedTextSchema,
  })
  .meta({ id: 'Prefecture' });

export const catalogSchema = z
  .object({
    tags: z.array(tagSchema),
    prefectures: z.array(prefectureSchema),
    sign_in_methods: z.array(z.enum(['phone', 'email'])),
  })
  .meta({ id: 'Catalog' });

export type Catalog = z.input<typeof catalogSchema>;
