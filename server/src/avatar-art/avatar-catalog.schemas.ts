import { z } from 'zod';
import { SLOTS } from '../../../avatar/appearance.ts';
import { GENDER_FITS, RARITIES } from '../../../avatar/catalog.ts';
import { SIDES } from '../../../avatar/pose.ts';
import { localizedTextSchema } from '../http/common.schemas.ts';
import { hexColorSchema, slugSchema } from './part.schemas.ts';

const namedOptionSchema = z.object({
  slug: slugSchema,
  name: localizedTextSchema,
});
const genderFitSchema = z.enum(GENDER_FITS).meta({ id: 'GenderFit' });
const colorMapSchema = z.record(z.string(), hexColorSchema);

const slotSchema = z.enum(SLOTS).meta({ id: 'Slot' });
export const raritySchema = z.enum(RARITIES).meta({ id: 'Rarity' });

export const itemRowSchema = namedOptionSchema.extend({
  design: slugSchema,
  colors: colorMapSchema,
  rarity: raritySchema,
  gender_fit: genderFitSchema,
  recycle_value: z.int().nonnegative(),
  is_starter: z.boolean(),
});

export const itemSchema = itemRowSchema
  .extend({ id: z.uuid(), slot: slotSchema })
  .meta({ id: 'Item' });

const featureListSchema = z.array(
  namedOptionSchema
    .extend({ gender_fit: genderFitSchema })
    .meta({ id: 'AvatarFeature' }),
);

export const featuresSchema = z.object({
  face: featureListSchema,
  eyes: featureListSchema,
  brows: featureListSchema,
  nose: featureListSchema,
  mouth: featureListSchema,
  facial_hair: featureListSchema,
  detail: featureListSchema,
});

const paletteSchema = z.array(
  namedOptionSchema
    .extend({ color: hexColorSchema })
    .meta({ id: 'PaletteColor' }),
);

export const palettesSchema = z.object({
  skin: paletteSchema,
  hair: paletteSchema,
  eye: paletteSchema,
  lip: z.array(
    namedOptionSchema.extend({
      multiply: z.tuple([z.number(), z.number(), z.number()]),
      mix: z.tuple([hexColorSchema, z.number()]).optional(),
    }),
  ),
  defaults: colorMapSchema,
});

const armPoseSchema = z
  .strictObject({
    shoulder_angle: z.number(),
    elbow_angle: z.number(),
    wrist_angle: z.number(),
    hand: slugSchema,
    is_hand_flipped: z.boolean().optional(),
    upper_arm_scale: z.number().optional(),
  })
  .meta({ id: 'ArmPose' });

const oscillationSchema = z.strictObject({
  period_ms: z.int().positive(),
  cycle_count: z.int().positive(),
  joints: z.record(
    z.string(),
    z.strictObject({
      rotation: z.number().optional(),
      translate_y: z.number().optional(),
    }),
  ),
});

export const poseSchema = z.strictObject({
  eyes: slugSchema,
  brows: slugSchema,
  mouth: slugSchema,
  overlays: z.array(slugSchema),
  effect: slugSchema.optional(),
  head_angle: z.number(),
  head_offset_y: z.number(),
  feature_offset_y: z.number(),
  head_pitch: z.number(),
  torso_angle: z.number(),
  torso_scale_y: z.number(),
  hip_shift: z.number(),
  rear_forearm_sides: z.array(z.enum(SIDES)),
  right_arm: armPoseSchema,
  left_arm: armPoseSchema,
  oscillation: oscillationSchema.optional(),
  thumbnail_crop: z
    .strictObject({
      x: z.number(),
      y: z.number(),
      width: z.number(),
      height: z.number(),
    })
    .optional(),
});

const poseOverridesSchema = poseSchema.partial().meta({ id: 'PoseOverrides' });

export const poseDefinitionsSchema = z.array(
  z
    .strictObject({
      code: slugSchema,
      name: localizedTextSchema,
      pose: poseOverridesSchema,
      feminine: poseOverridesSchema.optional(),
      masculine: poseOverridesSchema.optional(),
    })
    .meta({ id: 'PoseDefinition' }),
);
