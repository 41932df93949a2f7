import { z } from 'zod';
import {
  BUILDS,
  FEATURE_KINDS,
  FRAMES,
  MAX_DETAIL_COUNT,
  MAX_SAVED_OUTFIT_COUNT,
  SLOTS,
} from '../../../avatar/appearance.ts';
import { MOTION_CODES } from '../../../avatar/motion-codes.ts';
import {
  featuresSchema,
  itemSchema,
  palettesSchema,
  poseDefinitionsSchema,
} from '../avatar-art/avatar-catalog.schemas.ts';
import { slugSchema } from '../avatar-art/part.schemas.ts';
import { idSchema } from '../http/common.schemas.ts';

const hashSchema = z.string().regex(/^[0-9a-f]{32}$/);

const frameSchema = z.enum(FRAMES).meta({ id: 'AvatarFrame' });

const bodySchema = z
  .object({
    frame: frameSchema,
    build: z.enum(BUILDS),
    face: slugSchema,
    eyes: slugSchema,
    brows: slugSchema,
    nose: slugSchema,
    mouth: slugSchema,
    facial_hair: slugSchema.nullable(),
    details: z
      .array(slugSchema)
      .max(MAX_DETAIL_COUNT)
      .overwrite(details => [...new Set(details)]),
    skin_color: slugSchema,
    hair_color: slugSchema,
    eye_color: slugSchema,
    lip_color: slugSchema,
  })
  .meta({ id: 'AvatarBody' });

const outfitSchema = z
  .partialRecord(z.enum(SLOTS), idSchema)
  .meta({ id: 'Outfit' });

export const appearanceSchema = z
  .object({ body: bodySchema, equipped: outfitSchema, card_pose: slugSchema })
  .meta({ id: 'Appearance' });

export const avatarSchema = appearanceSchema
  .extend({ avatar_hash: hashSchema })
  .meta({ id: 'Avatar' });

export type Avatar = z.output<typeof avatarSchema>;

export const outfitIndexSchema = z
  .string()
  .regex(/^\d$/)
  .transform(Number)
  .pipe(z.number().max(MAX_SAVED_OUTFIT_COUNT - 1));

export const saveOutfitRequestSchema = z
  .object({ equipped: outfitSchema })
  .meta({ id: 'SaveOutfitRequest' });

export type SaveOutfitRequest = z.output<typeof saveOutfitRequestSchema>;

export const savedOutfitsSchema = z
  .object({
    items: z.array(
      z
        .object({ index: z.int(), equipped: outfitSchema })
        .meta({ id: 'SavedOutfit' }),
    ),
  })
  .meta({ id: 'SavedOutfits' });

export type SavedOutfits = z.output<typeof savedOutfitsSchema>;

export const avatarCatalogSchema = z
  .object({
    version: hashSchema,
    features: featuresSchema,
    palettes: palettesSchema,
    motions: poseDefinitionsSchema,
    stances: poseDefinitionsSchema,
    items: z.array(itemSchema),
  })
  .meta({ id: 'AvatarCatalog' });

export type AvatarCatalogResponse = z.output<typeof avatarCatalogSchema>;

export const IMAGE_VARIANTS = ['card', 'portrait', ...MOTION_CODES] as const;

export type ImageVariant = (typeof IMAGE_VARIANTS)[number];

export const avatarImageParamsSchema = z.object({
  avatar_hash: hashSchema,
  variant: z.enum(IMAGE_VARIANTS),
});

const artParamsSchema = z.object({
  version: hashSchema,
  frame: z.enum(FRAMES),
});

export const partParamsSchema = artParamsSchema.extend({
  kind: slugSchema,
  slug: slugSchema,
});
export const itemImageParamsSchema = artParamsSchema.extend({
  item_id: idSchema,
});
export const optionImageParamsSchema = artParamsSchema.extend({
  kind: z.enum([...FEATURE_KINDS, 'build', 'pose']),
  slug: slugSchema,
});

export type AvatarImageParams = z.output<typeof avatarImageParamsSchema>;
export type PartParams = z.output<typeof partParamsSchema>;
export type ItemImageParams = z.output<typeof itemImageParamsSchema>;
export type OptionImageParams = z.output<typeof optionImageParamsSchema>;
