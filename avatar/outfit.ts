import type { Appearance, Frame, Outfit, Slot } from './appearance.ts';
import {
  fitsFrame,
  type AvatarCatalog,
  type GenderFit,
  type Item,
} from './catalog.ts';

function getFirst<Value>(values: readonly Value[], description: string): Value {
  const [value] = values;
  if (value === undefined) {
    throw new Error(`The avatar catalog has no ${description}`);
  }
  return value;
}

function getFirstFit<Option extends { gender_fit: GenderFit }>(
  options: Option[],
  frame: Frame,
  description: string,
): Option {
  return getFirst(
    options.filter(option => fitsFrame(option, frame)),
    `${description} for frame "${frame}"`,
  );
}

function getStarterItemId(
  catalog: AvatarCatalog,
  slot: Slot,
  frame: Frame,
): string {
  const starterItems = catalog.items.filter(
    item => item.slot === slot && item.is_starter,
  );
  return getFirstFit(starterItems, frame, `starter ${slot}`).id;
}

/** The first option of each kind that suits `frame`, in starter clothes. */
export function createDefaultAppearance(
  catalog: AvatarCatalog,
  frame: Frame,
): Appearance {
  const { features, palettes } = catalog;
  return {
    body: {
      frame,
      build: 'slim',
      face: getFirstFit(features.face, frame, 'face').slug,
      eyes: getFirstFit(features.eyes, frame, 'eyes').slug,
      brows: getFirstFit(features.brows, frame, 'brows').slug,
      nose: getFirstFit(features.nose, frame, 'nose').slug,
      mouth: getFirstFit(features.mouth, frame, 'mouth').slug,
      facial_hair: null,
      details: [],
      skin_color: 'light',
      hair_color: 'dark_brown',
      eye_color: getFirst(palettes.eye, 'eye color').slug,
      lip_color: frame === 'feminine' ? 'rose' : 'natural',
    },
    equipped: {
      hair: getStarterItemId(catalog, 'hair', frame),
      top: getStarterItemId(catalog, 'top', frame),
      bottom: getStarterItemId(catalog, 'bottom', frame),
      shoes: getStarterItemId(catalog, 'shoes', frame),
    },
    card_pose: getFirst(catalog.stances, 'stance').code,
  };
}

export function removeSlots(outfit: Outfit, slots: readonly Slot[]): Outfit {
  return Object.fromEntries(
    Object.entries(outfit).filter(
      ([slot]) => !slots.some(removed => removed === slot),
    ),
  );
}

/**
 * A set replaces the top and the bottom. A top or a bottom replaces a set, and
 * a starter item fills the other half, so that the outfit stays complete.
 */
export function equipItem(
  catalog: AvatarCatalog,
  appearance: Appearance,
  item: Item,
): Appearance {
  let { equipped } = appearance;
  if (item.slot === 'set') {
    equipped = removeSlots(equipped, ['top', 'bottom']);
  } else if (equipped.set && (item.slot === 'top' || item.slot === 'bottom')) {
    const { frame } = appearance.body;
    equipped = {
      ...removeSlots(equipped, ['set']),
      top: getStarterItemId(catalog, 'top', frame),
      bottom: getStarterItemId(catalog, 'bottom', frame),
    };
  }
  return { ...appearance, equipped: { ...equipped, [item.slot]: item.id } };
}
