import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import {
  FEATURE_KINDS,
  SLOTS,
  type Frame,
} from '../../../avatar/appearance.ts';
import { getItemPartKey, type AvatarCatalog } from '../../../avatar/catalog.ts';
import type { Part, PartMap } from '../../../avatar/part.ts';
import { findPoseDefinition, NEUTRAL_POSE_CODE } from '../../../avatar/pose.ts';
import {
  featuresSchema,
  itemRowSchema,
  palettesSchema,
  poseDefinitionsSchema,
  poseSchema,
} from './avatar-catalog.schemas.ts';
import { deriveItemId } from './item-id.ts';
import { partFileSchema } from './part.schemas.ts';

export interface AvatarArt {
  catalog: AvatarCatalog;
  parts: Record<Frame, PartMap>;
}

function readJsonFile<Schema extends z.ZodType>(
  path: string,
  schema: Schema,
): z.output<Schema> {
  const result = schema.safeParse(JSON.parse(readFileSync(path, 'utf8')));
  if (!result.success) {
    throw new Error(`${path} is invalid:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

function mergeParts(
  common: Partial<Part> | undefined,
  override: Partial<Part> | undefined,
): Part {
  return {
    ...common,
    ...override,
    groups: { ...common?.groups, ...override?.groups },
  };
}

function readParts(directory: string): AvatarArt['parts'] {
  const feminine: Record<string, Part> = {};
  const masculine: Record<string, Part> = {};
  for (const kind of readdirSync(directory).sort()) {
    for (const fileName of readdirSync(join(directory, kind)).sort()) {
      const key = `${kind}/${fileName.replace(/\.json$/, '')}`;
      const file = readJsonFile(
        join(directory, kind, fileName),
        partFileSchema,
      );
      feminine[key] = mergeParts(file.common, file.feminine);
      masculine[key] = mergeParts(file.common, file.masculine);
    }
  }
  return { feminine, masculine };
}

function readCatalog(directory: string): AvatarCatalog {
  return {
    features: readJsonFile(join(directory, 'features.json'), featuresSchema),
    palettes: readJsonFile(join(directory, 'palettes.json'), palettesSchema),
    motions: readJsonFile(
      join(directory, 'motions.json'),
      poseDefinitionsSchema,
    ),
    stances: readJsonFile(
      join(directory, 'stances.json'),
      poseDefinitionsSchema,
    ),
    items: SLOTS.flatMap(slot =>
      readJsonFile(
        join(directory, 'items', `${slot}.json`),
        z.array(itemRowSchema),
      ).map(row => ({
        id: deriveItemId(slot, row.slug),
        slot,
        ...row,
      })),
    ),
  };
}

function verifyReferences({ catalog, parts }: AvatarArt): void {
  const partKeys = [
    ...catalog.items.map(getItemPartKey),
    ...FEATURE_KINDS.flatMap(kind =>
      catalog.features[kind].map(({ slug }) => `${kind}/${slug}`),
    ),
  ];
  const missingKey = partKeys.find(key => !(key in parts.feminine));
  if (missingKey) {
    throw new Error(
      `The catalog names parts/${missingKey}.json, which does not exist.`,
    );
  }
  poseSchema.parse(findPoseDefinition(catalog, NEUTRAL_POSE_CODE)?.pose);
}

/** Reads and validates the files that docs/avatar-art.md describes. */
export function loadAvatarArt(directory: string): AvatarArt {
  const art = {
    catalog: readCatalog(directory),
    parts: readParts(join(directory, 'parts')),
  };
  verifyReferences(art);
  return art;
}
