import { z } from 'zod';
import {
  MAX_TAG_COUNT,
  prefectureIdSchema,
  tagIdSchema,
} from '../catalog/catalog.schemas.ts';
import {
  genderSchema,
  purposeSchema,
} from '../catalog/member-attributes.schemas.ts';
import { PREFECTURES } from '../catalog/prefectures.ts';
import { createPageSchema, cursorSchema } from '../http/pagination.ts';
import { memberSummarySchema } from '../members/members.schemas.ts';
import { liveStageSchema } from '../relationships/relationships.schemas.ts';
import { MINIMUM_AGE } from '../time/japan-calendar.ts';
import { MAX_SCORE } from './match-score.ts';

export const MAX_RESULT_COUNT = 1000;
export const MAX_FILTER_AGE = 120;

const ageSchema = z.int().min(MINIMUM_AGE).max(MAX_FILTER_AGE);

export const searchFiltersSchema = z
  .object({
    min_age: ageSchema.optional(),
    max_age: ageSchema.optional(),
    prefectures: z.array(prefectureIdSchema).max(PREFECTURES.length).optional(),
    purposes: z
      .array(purposeSchema)
      .max(purposeSchema.options.length)
      .optional(),
    genders: z.array(genderSchema).max(genderSchema.options.length).optional(),
    tags: z.array(tagIdSchema).max(MAX_TAG_COUNT).optional(),
    is_verified_only: z.boolean().optional(),
  })
  .refine(
    ({ min_age = MINIMUM_AGE, max_age = MAX_FILTER_AGE }) => min_age <= max_age,
    {
      path: ['max_age'],
      error: 'below_min_age',
    },
  )
  .meta({ id: 'SearchFilters' });

export type SearchFilters = z.output<typeof searchFiltersSchema>;

export const searchBodySchema = searchFiltersSchema
  .safeExtend({
    cursor: cursorSchema
      .optional()
      .describe('Replaces the filters with those of the first page.'),
  })
  .meta({ id: 'SearchRequest' });

export type SearchBody = z.output<typeof searchBodySchema>;

const rankSchema = z.object({
  score: z.int().min(0).max(MAX_SCORE),
  memberNumber: z.int32(),
});

/** A position in the result order: descending score, then descending member number. */
export type Rank = z.output<typeof rankSchema>;

export const searchPositionSchema = z.object({
  filters: searchFiltersSchema,
  viewer: z.object({
    tags: z.array(tagIdSchema).max(MAX_TAG_COUNT),
    purpose: purposeSchema,
    prefecture: prefectureIdSchema,
  }),
  lastRank: rankSchema,
});

export type SearchPosition = z.output<typeof searchPositionSchema>;

export const memberCardSchema = memberSummarySchema
  .extend({
    score: z.int(),
    tag_points: z.int(),
    purpose_points: z.int(),
    prefecture_points: z.int(),
    shared_tags: z.array(z.string()),
    stage: liveStageSchema.nullable(),
    is_favorite: z.boolean(),
  })
  .meta({ id: 'MemberCard' });

export type MemberCard = z.output<typeof memberCardSchema>;

export const searchCountSchema = z
  .object({ total_count: z.int().describe(`Stops at ${MAX_RESULT_COUNT}.`) })
  .meta({ id: 'SearchCount' });

export type SearchCount = z.output<typeof searchCountSchema>;

export const searchPageSchema = createPageSchema(memberCardSchema)
  .extend({
    total_count: z
      .int()
      .optional()
      .describe(`On the first page only. Stops at ${MAX_RESULT_COUNT}.`),
  })
  .meta({ id: 'SearchPage' });

export type SearchPage = z.output<typeof searchPageSchema>;
