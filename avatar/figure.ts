import {
  listFeatures,
  listOutfitEntries,
  type PaletteName,
  type Appearance,
  type AvatarBody,
  type Build,
} from './appearance.ts';
import {
  getItem,
  getItemPartKey,
  getOption,
  type AvatarCatalog,
  type Palettes,
} from './catalog.ts';
import { applyColorRule, type ColorMap } from './color.ts';
import type { Part, PartMap } from './part.ts';

const RIG_PART_KEYS = [
  'body/standard',
  'rig/hands',
  'rig/overlays',
  'rig/effects',
];

export interface ColoredPart extends Part {
  key: string;
  colors: ColorMap;
}

/** An appearance with its parts and colors looked up, ready to be posed. */
export interface Figure {
  build: Build;
  parts: ColoredPart[];
}

export function getBodyColors(
  palettes: Palettes,
  body: AvatarBody,
): Record<PaletteName, string> {
  const skin = getOption(palettes.skin, body.skin_color).color;
  return {
    skin,
    hair: getOption(palettes.hair, body.hair_color).color,
    eye: getOption(palettes.eye, body.eye_color).color,
    lip: applyColorRule(skin, getOption(palettes.lip, body.lip_color)),
  };
}

function listPartUses(
  catalog: AvatarCatalog,
  { body, equipped }: Appearance,
): { key: string; colors?: ColorMap }[] {
  const featureKeys = listFeatures(body).map(
    ({ kind, slug }) => `${kind}/${slug}`,
  );
  const items = listOutfitEntries(equipped).map(([, itemId]) =>
    getItem(catalog, itemId),
  );
  return [
    ...[...RIG_PART_KEYS, ...featureKeys.sort()].map(key => ({ key })),
    ...items.map(item => ({ key: getItemPartKey(item), colors: item.colors })),
  ];
}

/** The keys of the parts that `createFigure` needs for this appearance. */
export function listPartKeys(
  catalog: AvatarCatalog,
  appearance: Appearance,
): string[] {
  return listPartUses(catalog, appearance).map(({ key }) => key);
}

export function createFigure(
  catalog: AvatarCatalog,
  parts: PartMap,
  appearance: Appearance,
): Figure {
  const baseColors = {
    ...catalog.palettes.defaults,
    ...getBodyColors(catalog.palettes, appearance.body),
  };
  return {
    build: appearance.body.build,
    parts: listPartUses(catalog, appearance).map(({ key, colors }) => {
      const part = parts[key];
      if (!part) {
        throw new Error(`Part "${key}" is not loaded`);
      }
      return { ...part, key, colors: { ...baseColors, ...colors } };
    }),
  };
}
