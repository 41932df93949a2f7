import { z } from 'zod';

export const slugSchema = z
  .string()
  .max(64)
  .regex(/^[a-z][a-z0-9_]*$/);
export const hexColorSchema = z.string().regex(/^#[0-9a-fA-F]{6}$/);

const colorSchema = z
  .string()
  .regex(/^(#[0-9a-fA-F]{6}|[a-z][a-z0-9_]*(\.[a-z]+)?)$/);
const pathDataSchema = z.string().regex(/^M[MLCQZ\d., -]+$/);
const stopsSchema = z
  .array(z.tuple([z.number(), colorSchema, z.number()]))
  .min(2);
const ellipseFields = {
  cx: z.number(),
  cy: z.number(),
  rx: z.number(),
  ry: z.number(),
};

const paintSchema = z
  .union([
    colorSchema,
    z.discriminatedUnion('type', [
      z.strictObject({
        type: z.literal('linear'),
        x1: z.number(),
        y1: z.number(),
        x2: z.number(),
        y2: z.number(),
        stops: stopsSchema,
      }),
      z.strictObject({
        type: z.literal('radial'),
        ...ellipseFields,
        stops: stopsSchema,
      }),
      z.strictObject({ type: z.literal('soft'), token: colorSchema }),
    ]),
  ])
  .meta({ id: 'AvatarPaint' });

const styleFields = {
  fill: paintSchema.optional(),
  stroke: paintSchema.optional(),
  stroke_width: z.number().optional(),
  opacity: z.number().min(0).max(1).optional(),
  clip: z.union([z.literal('face'), pathDataSchema]).optional(),
};

const shapeSchema = z.discriminatedUnion('type', [
  z.strictObject({
    type: z.literal('path'),
    d: pathDataSchema,
    ...styleFields,
  }),
  z.strictObject({
    type: z.literal('ellipse'),
    ...ellipseFields,
    rotation: z.number().optional(),
    ...styleFields,
  }),
]);

export const partSchema = z
  .strictObject({
    groups: z.record(slugSchema, z.array(shapeSchema)),
    covers_arms: z.boolean().optional(),
    covers_legs: z.boolean().optional(),
    covers_ears: z.boolean().optional(),
    is_tucked: z.boolean().optional(),
    hides_hair_ornament: z.boolean().optional(),
    hair_clip: pathDataSchema.optional(),
    outline: pathDataSchema.optional(),
  })
  .meta({ id: 'AvatarPart' });

export const partFileSchema = z.strictObject({
  common: partSchema.partial().optional(),
  feminine: partSchema.partial().optional(),
  masculine: partSchema.partial().optional(),
});
