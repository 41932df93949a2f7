import { z } from 'zod';
import { visiblePhotoSchema } from '../photos/photos.schemas.ts';
import { visibleProfileSchema } from '../profiles/profiles.schemas.ts';
import { memberCardSchema } from '../search/search.schemas.ts';

export const memberProfileSchema = memberCardSchema
  .extend({
    ...visibleProfileSchema.shape,
    photos: z.array(visiblePhotoSchema),
  })
  .meta({ id: 'MemberProfile' });

export type MemberProfile = z.input<typeof memberProfileSchema>;
