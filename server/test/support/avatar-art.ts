import fc from 'fast-check';
import type { Appearance } from '../../../avatar/appearance.ts';
import { drawLayer, type SvgElement } from '../../../avatar/drawing.ts';
import { NEUTRAL_POSE_CODE } from '../../../avatar/pose.ts';
import {
  createRandomAppearance,
  createRandomSource,
} from '../../../avatar/random.ts';
import { AVATAR_ART_DIRECTORY } from '../../src/avatar-art/avatar-art.service.ts';
import { composeAppearance } from '../../src/avatar-art/compose-svg.ts';
import { loadAvatarArt } from '../../src/avatar-art/load-avatar-art.ts';

export const art = loadAvatarArt(AVATAR_ART_DIRECTORY);
export const { catalog } = art;
export const POSE_CODES = [...catalog.motions, ...catalog.stances].map(
  ({ code }) => code,
);
export const appearanceArbitrary = fc
  .nat()
  .map(seed => createRandomAppearance(catalog, createRandomSource(seed)));

function listElements(elements: SvgElement[]): SvgElement[] {
  return elements.flatMap(element => [
    element,
    ...listElements(element.children),
  ]);
}

export function drawAppearance(
  appearance: Appearance,
  poseCode = NEUTRAL_POSE_CODE,
  instanceId = 'a',
) {
  return composeAppearance(art, appearance, poseCode).layers.map(layer => {
    const { elements, computeBounds } = drawLayer(layer, instanceId);
    return { layer, bounds: computeBounds(), elements: listElements(elements) };
  });
}
