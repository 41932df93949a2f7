export const FRAMES = ['feminine', 'masculine'] as const;
export const BUILDS = ['slim', 'medium', 'full'] as const;
export const SLOTS = [
  'hair',
  'top',
  'bottom',
  'set',
  'shoes',
  'hat',
  'accessory',
] as const;
export const REQUIRED_FEATURE_KINDS = [
  'face',
  'eyes',
  'brows',
  'nose',
  'mouth',
] as const;
export const FEATURE_KINDS = [
  ...REQUIRED_FEATURE_KINDS,
  'facial_hair',
  'detail',
] as const;
export const PALETTE_NAMES = ['skin', 'hair', 'eye', 'lip'] as const;
export const MAX_DETAIL_COUNT = 6;
export const MAX_SAVED_OUTFIT_COUNT = 5;

export type Frame = (typeof FRAMES)[number];
export type Build = (typeof BUILDS)[number];
export type Slot = (typeof SLOTS)[number];
export type FeatureKind = (typeof FEATURE_KINDS)[number];
export type PaletteName = (typeof PALETTE_NAMES)[number];

/** Strings are slugs of features and palette entries. */
export interface AvatarBody {
  frame: Frame;
  build: Build;
  face: string;
  eyes: string;
  brows: string;
  nose: string;
  mouth: string;
  facial_hair: string | null;
  details: string[];
  skin_color: string;
  hair_color: string;
  eye_color: string;
  lip_color: string;
}

/** Item ids by slot. */
export type Outfit = Partial<Record<Slot, string>>;

export interface Appearance {
  body: AvatarBody;
  equipped: Outfit;
  /** The code of a stance or a motion. */
  card_pose: string;
}

interface FeatureReference {
  kind: FeatureKind;
  slug: string;
}

export function listFeatures(body: AvatarBody): FeatureReference[] {
  const features: FeatureReference[] = [
    ...REQUIRED_FEATURE_KINDS.map(kind => ({ kind, slug: body[kind] })),
    ...body.details.map(slug => ({ kind: 'detail' as const, slug })),
  ];
  if (body.facial_hair !== null) {
    features.push({ kind: 'facial_hair', slug: body.facial_hair });
  }
  return features;
}

export function listOutfitEntries(
  outfit: Outfit,
): [slot: Slot, itemId: string][] {
  return SLOTS.flatMap(slot => {
    const itemId = outfit[slot];
    return itemId === undefined ? [] : [[slot, itemId]];
  });
}

export function listOutfitItemIds(outfit: Outfit): string[] {
  return listOutfitEntries(outfit).map(([, itemId]) => itemId);
}

/** An outfit has hair, shoes, and either a set or both a top and a bottom. */
export function isOutfitComplete(outfit: Outfit): boolean {
  const separates = [outfit.top, outfit.bottom].filter(Boolean);
  const expectedCount = outfit.set === undefined ? 2 : 0;
  return (
    outfit.hair !== undefined &&
    outfit.shoes !== undefined &&
    separates.length === expectedCount
  );
}

/** Equal appearances give equal strings, whatever their key order. */
export function serializeAppearance({
  body,
  equipped,
  card_pose,
}: Appearance): string {
  return JSON.stringify([
    body.frame,
    body.build,
    listFeatures(body)
      .map(({ kind, slug }) => `${kind}/${slug}`)
      .sort(),
    PALETTE_NAMES.map(name => body[`${name}_color`]),
    listOutfitEntries(equipped),
    card_pose,
  ]);
}

/** Selects a feature; a detail is added to those already selected. */
export function applyFeature(
  body: AvatarBody,
  { kind, slug }: FeatureReference,
): AvatarBody {
  return kind === 'detail'
    ? { ...body, details: [...body.details, slug] }
    : { ...body, [kind]: slug };
}
