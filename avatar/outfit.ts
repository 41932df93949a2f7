import type {
  Appearance,
  AvatarBody,
  Frame,
  Outfit,
  Slot,
} from './appearance.ts';
import { getOption, type AvatarCatalog, type Item } from './catalog.ts';

export const OPTIONAL_SLOTS: readonly Slot[] = ['hat', 'accessory'];

const DEFAULT_BODIES: Record<Frame, AvatarBody> = {
  feminine: {
    frame: 'feminine',
    build: 'slim',
    face: 'oval',
    eyes: 'almond',
    brows: 'arched',
    nose: 'petite',
    mouth: 'soft',
    facial_hair: null,
    details: [],
    skin_color: 'light',
    hair_color: 'dark_brown',
    eye_color: 'brown',
    lip_color: 'rose',
  },
  masculine: {
    frame: 'masculine',
    build: 'slim',
    face: 'angular',
    eyes: 'almond',
    brows: 'bold',
    nose: 'straight',
    mouth: 'wide',
    facial_hair: null,
    details: [],
    skin_color: 'light',
    hair_color: 'black',
    eye_color: 'dark',
    lip_color: 'natural',
  },
};

/** Slugs of starter items. */
const DEFAULT_ITEM_SLUGS: Record<Frame, string[]> = {
  feminine: [
    'long_wave',
    'cardigan_pink',
    'pleated_skirt_navy',
    'loafers_brown',
  ],
  masculine: ['center_part', 'blazer_navy', 'slacks_stone', 'loafers_brown'],
};

export function createDefaultAppearance(
  catalog: AvatarCatalog,
  frame: Frame,
): Appearance {
  const items = DEFAULT_ITEM_SLUGS[frame].map(slug =>
    getOption(catalog.items, slug),
  );
  return {
    body: DEFAULT_BODIES[frame],
    equipped: Object.fromEntries(items.map(({ slot, id }) => [slot, id])),
    card_pose: 'relaxed',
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
    const { top, bottom } = createDefaultAppearance(
      catalog,
      appearance.body.frame,
    ).equipped;
    equipped = { ...removeSlots(equipped, ['set']), top, bottom };
  }
  return { ...appearance, equipped: { ...equipped, [item.slot]: item.id } };
}
