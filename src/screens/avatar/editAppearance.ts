import {
  type Appearance,
  type AvatarBody,
  type Frame,
  listOutfitEntries,
  type Outfit,
  REQUIRED_FEATURE_KINDS,
  type FeatureKind,
} from '../../../avatar/appearance';
import {
  type AvatarCatalog,
  fitsFrame,
  getItem,
  getOption,
  type Item,
} from '../../../avatar/catalog';
import {
  createDefaultAppearance,
  equipItem,
  OPTIONAL_SLOTS,
  removeSlots,
} from '../../../avatar/outfit';
import {
  createRandomBody,
  createRandomOutfit,
  type RandomSource,
} from '../../../avatar/random';

export function updateBody(
  appearance: Appearance,
  changes: Partial<AvatarBody>,
): Appearance {
  return { ...appearance, body: { ...appearance.body, ...changes } };
}

/** Wears the items of `outfit` that pass `isAllowed` over `base`, without its hat and accessory. */
export function wearOutfit(
  catalog: AvatarCatalog,
  base: Appearance,
  outfit: Outfit,
  isAllowed: (item: Item) => boolean,
): Appearance {
  return listOutfitEntries(outfit)
    .map(([, itemId]) => getItem(catalog, itemId))
    .filter(isAllowed)
    .reduce((appearance, item) => equipItem(catalog, appearance, item), {
      ...base,
      equipped: removeSlots(base.equipped, OPTIONAL_SLOTS),
    });
}

/** Keeps every choice that suits `frame`, and gives the rest that frame's defaults. */
export function switchFrame(
  catalog: AvatarCatalog,
  appearance: Appearance,
  frame: Frame,
): Appearance {
  if (appearance.body.frame === frame) {
    return appearance;
  }
  const defaults = createDefaultAppearance(catalog, frame);
  const isSuitable = (kind: FeatureKind, slug: string): boolean =>
    fitsFrame(getOption(catalog.features[kind], slug), frame);
  const { facial_hair, details } = appearance.body;
  const body: AvatarBody = {
    ...appearance.body,
    frame,
    lip_color: defaults.body.lip_color,
    facial_hair:
      facial_hair && isSuitable('facial_hair', facial_hair)
        ? facial_hair
        : null,
    details: details.filter(slug => isSuitable('detail', slug)),
  };
  for (const kind of REQUIRED_FEATURE_KINDS) {
    if (!isSuitable(kind, body[kind])) {
      body[kind] = defaults.body[kind];
    }
  }
  const base = { ...appearance, body, equipped: defaults.equipped };
  return wearOutfit(catalog, base, appearance.equipped, item =>
    fitsFrame(item, frame),
  );
}

/** Keeps the frame, the build, the skin tone and the clothes. */
export function shuffleFace(
  catalog: AvatarCatalog,
  appearance: Appearance,
  ownedItems: Item[],
  random: RandomSource,
): Appearance {
  const { frame, build, skin_color } = appearance.body;
  const { hair } = createRandomOutfit(ownedItems, frame, random);
  return {
    ...appearance,
    body: { ...createRandomBody(catalog, frame, random), build, skin_color },
    equipped: { ...appearance.equipped, hair },
  };
}

/** Keeps the hairstyle. */
export function shuffleClothes(
  appearance: Appearance,
  ownedItems: Item[],
  random: RandomSource,
): Appearance {
  const outfit = createRandomOutfit(ownedItems, appearance.body.frame, random);
  return {
    ...appearance,
    equipped: { ...outfit, hair: appearance.equipped.hair },
  };
}
