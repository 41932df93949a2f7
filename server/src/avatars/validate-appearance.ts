import { isOutfitComplete, listFeatures, listOutfitEntries, PALETTE_NAMES, type Appearance, type Outfit } from '../../../avatar/appearance.ts';
import type { AvatarCatalog } from '../../../avatar/catalog.ts';
import { findPoseDefinition } from '../../../avatar/pose.ts';
import { ValidationError } from '../http/api-error.ts';

export function validateOutfit(catalog: AvatarCatalog, outfit: Outfit): void {
  for (const [slot, itemId] of listOutfitEntries(outfit)) {
    const item = catalog.items.find(({ id }) => id === itemId);
    if (item?.slot !== slot) {
      throw new ValidationError({ [`equipped.${slot}`]: item ? 'wrong_slot' : 'unknown_item' });
    }
  }
  if (!isOutfitComplete(outfit)) {
    throw new ValidationError({ equipped: 'incomplete_outfit' });
  }
}

export function validateAppearance(catalog: AvatarCatalog, { body, equipped, card_pose }: Appearance): void {
  for (const { kind, slug } of listFeatures(body)) {
    if (!catalog.features[kind].some(feature => feature.slug === slug)) {
      throw new ValidationError({ [kind === 'detail' ? 'body.details' : `body.${kind}`]: 'unknown_feature' });
    }
  }
  for (const name of PALETTE_NAMES) {
    if (!catalog.palettes[name].some(({ slug }) => slug === body[`${name}_color`])) {
      throw new ValidationError({ [`body.${name}_color`]: 'unknown_color' });
    }
  }
  if (!findPoseDefinition(catalog, card_pose)) {
    throw new ValidationError({ card_pose: 'unknown_pose' });
  }
  validateOutfit(catalog, equipped);
}
