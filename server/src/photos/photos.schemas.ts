import { z } from 'zod';
import { idSchema, timestampSchema } from '../http/common.schemas.ts';
import { reviewStatusSchema } from '../reviews/review.ts';

const PHOTO_KINDS = ['sub', 'face'] as const;

export const photoKindSchema = z.enum(PHOTO_KINDS).meta({ id: 'PhotoKind' });

export const photoRejectionReasonSchema = z
  .enum([
    'face_in_sub_photo',
    'someone_else',
    'face_not_visible',
    'personal_information',
    'inappropriate',
    'other',
  ])
  .meta({ id: 'PhotoRejectionReason' });

export const photoUploadSchema = z.object({
  kind: z.enum(PHOTO_KINDS),
  client_id: z
    .string()
    .regex(/^[\w-]{1,64}$/)
    .optional()
    .describe('An upload that repeats a client_id returns the first photo.'),
});

const photoSizeSchema = z.enum(['full', 'thumbnail']).default('full');

export const photoQuerySchema = z.object({ size: photoSizeSchema });

export const visiblePhotoSchema = z
  .object({ id: idSchema, kind: photoKindSchema })
  .meta({ id: 'VisiblePhoto' });

export const ownPhotoSchema = z
  .object({
    ...visiblePhotoSchema.shape,
    review: reviewStatusSchema,
    reason: photoRejectionReasonSchema.nullable(),
    note: z.string().nullable(),
    created_at: timestampSchema,
  })
  .meta({ id: 'OwnPhoto' });

export const ownPhotoListSchema = z
  .object({ items: z.array(ownPhotoSchema) })
  .meta({ id: 'OwnPhotoList' });

export type PhotoKind = z.output<typeof photoKindSchema>;
export type PhotoRejectionReason = z.output<typeof photoRejectionReasonSchema>;
export type PhotoUpload = z.output<typeof photoUploadSchema>;
export type PhotoSize = z.output<typeof photoSizeSchema>;
export type VisiblePhoto = z.output<typeof visiblePhotoSchema>;
export type OwnPhoto = z.input<typeof ownPhotoSchema>;
