import { z } from 'zod';
import {
  prefectureIdSchema,
  profileTagsSchema,
} from '../catalog/catalog.schemas.ts';
import {
  nicknameSchema,
  purposeSchema,
} from '../catalog/member-attributes.schemas.ts';
import { reviewStatusSchema } from '../reviews/review.ts';
import { createPublicTextSchema } from '../text/public-text.schemas.ts';

export const textFieldSchema = z
  .enum(['nickname', 'intro', 'job', 'education'])
  .meta({ id: 'ProfileTextField' });

export const textRejectionReasonSchema = z
  .enum([
    'real_name',
    'contact_details',
    'solicitation',
    'inappropriate',
    'other',
  ])
  .meta({ id: 'TextRejectionReason' });

const drinkingSchema = z
  .enum(['never', 'sometimes', 'often'])
  .meta({ id: 'Drinking' });
const smokingSchema = z
  .enum(['never', 'sometimes', 'often'])
  .meta({ id: 'Smoking' });

const detailTextSchema = createPublicTextSchema({
  minLength: 0,
  maxLength: 40,
  isSingleLine: true,
});

const profileDetailSchema = z
  .object({
    height: z.int().nullable().describe('In centimeters.'),
    job: z.string(),
    education: z.string(),
    drinking: drinkingSchema.nullable(),
    smoking: smokingSchema.nullable(),
  })
  .meta({ id: 'ProfileDetail' });

export const profileChangesSchema = z
  .object({
    nickname: nicknameSchema,
    intro: createPublicTextSchema({ minLength: 0, maxLength: 500 }),
    tags: profileTagsSchema,
    purpose: purposeSchema,
    prefecture: prefectureIdSchema,
    detail: profileDetailSchema
      .extend({
        height: z.int().min(100).max(230).nullable(),
        job: detailTextSchema,
        education: detailTextSchema,
      })
      .partial(),
  })
  .partial()
  .meta({ id: 'ProfileChanges' });

export const visibleProfileSchema = z
  .object({
    intro: z.string(),
    tags: z.array(z.string()),
    detail: profileDetailSchema
      .nullable()
      .describe('Null unless the viewer is a special friend or a couple.'),
  })
  .meta({ id: 'VisibleProfile' });

const textReviewSchema = z
  .object({
    field: textFieldSchema,
    review: reviewStatusSchema,
    reason: textRejectionReasonSchema.nullable(),
    note: z.string().nullable(),
  })
  .meta({ id: 'TextReview' });

export const ownProfileSchema = z
  .object({
    nickname: z.string(),
    intro: z.string(),
    tags: z.array(z.string()),
    purpose: purposeSchema,
    prefecture: z.string(),
    detail: profileDetailSchema,
    reviews: z.array(textReviewSchema),
    published: z
      .object({
        nickname: z.string(),
        intro: z.string(),
        detail: profileDetailSchema,
      })
      .describe('What other members see while newer text is not approved.'),
  })
  .meta({ id: 'OwnProfile' });

export type TextField = z.output<typeof textFieldSchema>;
export type TextRejectionReason = z.output<typeof textRejectionReasonSchema>;
export type ProfileDetail = z.output<typeof profileDetailSchema>;
export type ProfileChanges = z.output<typeof profileChangesSchema>;
export type VisibleProfile = z.output<typeof visibleProfileSchema>;
export type OwnProfile = z.output<typeof ownProfileSchema>;
