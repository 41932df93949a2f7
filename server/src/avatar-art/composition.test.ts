import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  applyFeature,
  BUILDS,
  FEATURE_KINDS,
  FRAMES,
} from '../../../avatar/appearance.ts';
import {
  getItemPartKey,
  getOption,
  type Item,
} from '../../../avatar/catalog.ts';
import { drawLayer } from '../../../avatar/drawing.ts';
import { CROPS } from '../../../avatar/geometry.ts';
import { createDefaultAppearance, equipItem } from '../../../avatar/outfit.ts';
import { BLINK_EYE_STATE, NEUTRAL_POSE_CODE } from '../../../avatar/pose.ts';
import { listAppearanceErrors } from '../../../avatar/validation.ts';
import {
  appearanceArbitrary,
  art,
  catalog,
  drawAppearance,
  POSE_CODES,
} from '../../test/support/avatar-art.ts';
import { composeAppearance, composeSvgChunks } from './compose-svg.ts';

function equipOnBothFrames(item: Item) {
  return FRAMES.map(frame =>
    equipItem(catalog, createDefaultAppearance(catalog, frame), item),
  );
}

test('random appearances are valid', () => {
  fc.assert(
    fc.property(appearanceArbitrary, appearance => {
      expect(listAppearanceErrors(catalog, appearance)).toEqual([]);
    }),
    { seed: 1 },
  );
});

test.each(POSE_CODES)(
  'random appearances resolve every color, part and reference in the %s pose',
  poseCode => {
    fc.assert(
      fc.property(appearanceArbitrary, appearance => {
        const svg = [
          ...composeSvgChunks(art, appearance, poseCode, {
            crop: CROPS.full,
            width: 400,
          }),
        ].join('');

        const paints = [
          ...svg.matchAll(/ (?:fill|stroke|stop-color|clip-path)="([^"]*)"/g),
        ].map(([, paint = '']) => paint);
        const references = new Set(
          [...svg.matchAll(/ id="([^"]*)"/g)].map(([, id]) => `url(#${id})`),
        );
        expect(
          paints.filter(
            paint =>
              !/^(#[0-9a-f]{6}|none)$/i.test(paint) && !references.has(paint),
          ),
        ).toEqual([]);
        expect(/NaN|Infinity|undefined/.test(svg)).toBe(false);
      }),
      { seed: POSE_CODES.indexOf(poseCode), numRuns: 10 },
    );
  },
);

test('every item draws on both frames', () => {
  const invisibleItems = catalog.items.filter(item =>
    equipOnBothFrames(item).some(
      appearance =>
        composeAppearance(art, appearance, NEUTRAL_POSE_CODE)
          .layers.filter(({ partKey }) => partKey === getItemPartKey(item))
          .map(layer => drawLayer(layer, 'a')).length === 0,
    ),
  );

  expect(invisibleItems).toEqual([]);
});

test.each(FEATURE_KINDS)(
  'every %s option draws in every pose on both frames',
  kind => {
    for (const frame of FRAMES) {
      const base = createDefaultAppearance(catalog, frame);
      for (const { slug } of catalog.features[kind]) {
        const appearance = {
          ...base,
          body: applyFeature(base.body, { kind, slug }),
        };
        for (const poseCode of POSE_CODES) {
          const { layers } = composeAppearance(art, appearance, poseCode);
          expect(layers.map(({ partKey }) => partKey)).toContain(
            `${kind}/${slug}`,
          );
        }
      }
    }
  },
);

test.each(FRAMES)('every eye shape can blink on the %s frame', frame => {
  const shapesWithoutBlink = catalog.features.eyes.filter(
    ({ slug }) => !art.parts[frame][`eyes/${slug}`]?.groups[BLINK_EYE_STATE],
  );

  expect(shapesWithoutBlink).toEqual([]);
});

test.each([
  { hair: 'bob', isDrawn: true },
  { hair: 'shaved', isDrawn: false },
])(
  'hairpins on the $hair hairstyle are drawn: $isDrawn',
  ({ hair, isDrawn }) => {
    const appearance = [hair, 'hair_pins_gold'].reduce(
      (current, slug) =>
        equipItem(catalog, current, getOption(catalog.items, slug)),
      createDefaultAppearance(catalog, 'feminine'),
    );

    const groups = drawAppearance(appearance).map(({ layer }) => layer.group);

    expect(groups.includes('hair_ornament')).toBe(isDrawn);
  },
);

test('each build has a wider torso than the one before', () => {
  const base = createDefaultAppearance(catalog, 'feminine');

  const [slim = 0, medium = 0, full = 0] = BUILDS.map(
    build =>
      drawAppearance({ ...base, body: { ...base.body, build } }).find(
        ({ layer }) => layer.name === 'body-standard-torso-chest',
      )?.bounds.width,
  );

  expect(medium).toBeGreaterThan(slim);
  expect(full).toBeGreaterThan(medium);
});
