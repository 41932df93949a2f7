import {
  BUILDS,
  FRAMES,
  type Appearance,
  type AvatarBody,
  type FeatureKind,
  type Frame,
  type Outfit,
  type Slot,
} from './appearance.ts';
import {
  fitsFrame,
  type AvatarCatalog,
  type Feature,
  type Item,
} from './catalog.ts';

/** Returns a number in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

const MODULUS = 2147483647;

/** The Park-Miller generator. */
export function createRandomSource(seed: number): RandomSource {
  let state = (Math.abs(Math.trunc(seed)) % (MODULUS - 1)) + 1;
  function getNextValue(): number {
    state = (state * 48271) % MODULUS;
    return state / MODULUS;
  }
  // The first values of neighboring small seeds are nearly equal.
  getNextValue();
  getNextValue();
  return getNextValue;
}

export function pickRandom<Value>(
  values: readonly Value[],
  random: RandomSource,
): Value {
  const value = values[Math.floor(random() * values.length)];
  if (value === undefined) {
    throw new Error('pickRandom requires a non-empty values array');
  }
  return value;
}

export function createRandomBody(
  catalog: AvatarCatalog,
  frame: Frame,
  random: RandomSource,
): AvatarBody {
  const listOptions = (kind: FeatureKind): Feature[] =>
    catalog.features[kind].filter(feature => fitsFrame(feature, frame));
  const pickSlug = (options: { slug: string }[]): string =>
    pickRandom(options, random).slug;
  const pickOptionalSlugs = (
    kind: FeatureKind,
    probability: number,
  ): string[] =>
    listOptions(kind).length > 0 && random() < probability
      ? [pickSlug(listOptions(kind))]
      : [];
  const { skin, hair, eye, lip } = catalog.palettes;
  return {
    frame,
    build: pickRandom(BUILDS, random),
    face: pickSlug(listOptions('face')),
    eyes: pickSlug(listOptions('eyes')),
    brows: pickSlug(listOptions('brows')),
    nose: pickSlug(listOptions('nose')),
    mouth: pickSlug(listOptions('mouth')),
    facial_hair: pickOptionalSlugs('facial_hair', 0.3)[0] ?? null,
    details: pickOptionalSlugs('detail', 0.5),
    skin_color: pickSlug(skin),
    hair_color: pickSlug(hair),
    eye_color: pickSlug(eye),
    // The first lip color is bare skin; the others are lipstick.
    lip_color: pickSlug(frame === 'feminine' ? lip : lip.slice(0, 1)),
  };
}

/** Picks a complete outfit from those of `items` that suit `frame`. */
export function createRandomOutfit(
  items: readonly Item[],
  frame: Frame,
  random: RandomSource,
): Outfit {
  const listOptions = (slot: Slot): Item[] =>
    items.filter(item => item.slot === slot && fitsFrame(item, frame));
  const isChosen = (slot: Slot, probability: number): boolean =>
    listOptions(slot).length > 0 && random() < probability;
  const slots: Slot[] = ['hair', 'shoes'];
  slots.push(
    ...(isChosen('set', 0.2)
      ? (['set'] as const)
      : (['top', 'bottom'] as const)),
  );
  if (isChosen('hat', 0.15)) {
    slots.push('hat');
  }
  if (isChosen('accessory', 0.35)) {
    slots.push('accessory');
  }
  return Object.fromEntries(
    slots.map(slot => [slot, pickRandom(listOptions(slot), random).id]),
  );
}

export function createRandomAppearance(
  catalog: AvatarCatalog,
  random: RandomSource,
  frame: Frame = pickRandom(FRAMES, random),
): Appearance {
  return {
    body: createRandomBody(catalog, frame, random),
    equipped: createRandomOutfit(catalog.items, frame, random),
    card_pose: pickRandom(catalog.stances, random).code,
  };
}
