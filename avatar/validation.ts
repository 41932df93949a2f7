import {
  isOutfitComplete,
  listFeatures,
  listOutfitEntries,
  PALETTE_NAMES,
  type Appearance,
  type Outfit,
} from './appearance.ts';
import type { AvatarCatalog } from './catalog.ts';
import { findPoseDefinition } from './pose.ts';

export type FieldError = [field: string, code: string];

export function listOutfitErrors(
  catalog: AvatarCatalog,
  outfit: Outfit,
): FieldError[] {
  const errors: FieldError[] = [];
  for (const [slot, itemId] of listOutfitEntries(outfit)) {
    const item = catalog.items.find(({ id }) => id === itemId);
    if (item?.slot !== slot) {
      errors.push([`equipped.${slot}`, item ? 'wrong_slot' : 'unknown_item']);
    }
  }
  if (!isOutfitComplete(outfit)) {
    errors.push(['equipped', 'incomplete_outfit']);
  }
  return errors;
}

/** An appearance without errors can be composed. Ownership is not checked. */
export function listAppearanceErrors(
  catalog: AvatarCatalog,
  { body, equipped, card_pose }: Appearance,
): FieldError[] {
  const errors = listOutfitErrors(catalog, equipped);
  for (const { kind, slug } of listFeatures(body)) {
    if (!catalog.features[kind].some(feature => feature.slug === slug)) {
      errors.push([
        kind === 'detail' ? 'body.details' : `body.${kind}`,
        'unknown_feature',
      ]);
    }
  }
  for (const name of PALETTE_NAMES) {
    if (
      !catalog.palettes[name].some(({ slug }) => slug === body[`${name}_color`])
    ) {
      errors.push([`body.${name}_color`, 'unknown_color']);
    }
  }
  if (!findPoseDefinition(catalog, card_pose)) {
    errors.push(['card_pose', 'unknown_pose']);
  }
  return errors;
}
