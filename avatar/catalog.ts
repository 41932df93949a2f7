import type { FeatureKind, Frame, Slot } from './appearance.ts';
import type { ColorRule } from './color.ts';
import type { PoseDefinition } from './pose.ts';

export const RARITIES = ['normal', 'rare', 'super_rare'] as const;
export const GENDER_FITS = ['feminine', 'masculine', 'unisex'] as const;

export type Rarity = (typeof RARITIES)[number];
export type GenderFit = (typeof GENDER_FITS)[number];

export interface LocalizedName {
  en: string;
  ja: string;
}

interface NamedOption {
  slug: string;
  name: LocalizedName;
}

export interface Feature extends NamedOption {
  gender_fit: GenderFit;
}

export interface PaletteColor extends NamedOption {
  color: string;
}

export interface Palettes {
  skin: PaletteColor[];
  hair: PaletteColor[];
  eye: PaletteColor[];
  lip: (NamedOption & ColorRule)[];
  defaults: Record<string, string>;
}

export interface Item extends NamedOption {
  id: string;
  slot: Slot;
  design: string;
  colors: Record<string, string>;
  rarity: Rarity;
  gender_fit: GenderFit;
  recycle_value: number;
  is_starter: boolean;
}

/** Everything that an appearance refers to, except the parts' shapes. */
export interface AvatarCatalog {
  features: Record<FeatureKind, Feature[]>;
  palettes: Palettes;
  motions: PoseDefinition[];
  stances: PoseDefinition[];
  items: Item[];
}

export function getItem(catalog: AvatarCatalog, itemId: string): Item {
  const item = catalog.items.find(({ id }) => id === itemId);
  if (!item) {
    throw new Error(`Unknown item id "${itemId}"`);
  }
  return item;
}

export function getOption<Option extends NamedOption>(
  options: readonly Option[],
  slug: string,
): Option {
  const option = options.find(candidate => candidate.slug === slug);
  if (!option) {
    throw new Error(`Unknown option slug "${slug}"`);
  }
  return option;
}

export function getItemPartKey(item: Item): string {
  return `${item.slot}/${item.design}`;
}

export function fitsFrame(
  option: { gender_fit: GenderFit },
  frame: Frame,
): boolean {
  return option.gender_fit === 'unisex' || option.gender_fit === frame;
}
