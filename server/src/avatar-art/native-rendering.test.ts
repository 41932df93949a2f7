import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { SvgElement } from '../../../avatar/drawing.ts';
import { CROPS, scaleToWholePoints } from '../../../avatar/geometry.ts';
import { createDefaultAppearance } from '../../../avatar/outfit.ts';
import {
  appearanceArbitrary,
  catalog,
  drawAppearance,
  POSE_CODES,
} from '../../test/support/avatar-art.ts';

function listIds(elements: SvgElement[]) {
  return elements.flatMap(({ attributes }) => attributes.id ?? []);
}

function assertForRandomFigures(
  assertDrawings: (drawings: ReturnType<typeof drawAppearance>) => void,
) {
  fc.assert(
    fc.property(
      appearanceArbitrary,
      fc.constantFrom(...POSE_CODES),
      (appearance, poseCode) =>
        assertDrawings(drawAppearance(appearance, poseCode)),
    ),
    { seed: 2, numRuns: 30 },
  );
}

test('each layer defines every gradient and clip that it references', () => {
  assertForRandomFigures(drawings => {
    for (const { elements } of drawings) {
      const references = elements
        .flatMap(({ attributes }) => Object.values(attributes))
        .filter(value => String(value).startsWith('url('));
      expect(new Set(references)).toEqual(
        new Set(listIds(elements).map(id => `url(#${id})`)),
      );
    }
  });
});

test('no id occurs in two layers or two instances', () => {
  fc.assert(
    fc.property(
      appearanceArbitrary,
      fc.constantFrom(...POSE_CODES),
      (appearance, poseCode) => {
        const ids = ['a', 'b']
          .flatMap(instanceId =>
            drawAppearance(appearance, poseCode, instanceId),
          )
          .flatMap(({ elements }) => listIds(elements));
        expect(new Set(ids).size).toBe(ids.length);
      },
    ),
    { seed: 3, numRuns: 20 },
  );
});

test('every clipped element sets the nonzero clip rule', () => {
  assertForRandomFigures(drawings => {
    const clipped = drawings
      .flatMap(({ elements }) => elements)
      .filter(({ attributes }) => attributes.clipPath);
    expect(
      new Set(clipped.map(({ attributes }) => attributes.clipRule)),
    ).toEqual(new Set(['nonzero']));
  });
});

test('no element has a focal point or an opacity of its own', () => {
  assertForRandomFigures(drawings => {
    const names = drawings
      .flatMap(({ elements }) => elements)
      .flatMap(({ attributes }) => Object.keys(attributes));
    expect(
      names.filter(name => ['fx', 'fy', 'opacity'].includes(name)),
    ).toEqual([]);
  });
});

test('the hip shear is inside the layer, under no joint', () => {
  const shearedLayers = drawAppearance(
    createDefaultAppearance(catalog, 'feminine'),
    'hand_on_hip',
  ).filter(({ layer }) => layer.hipShift !== 0);

  expect(shearedLayers).not.toEqual([]);
  for (const { layer, elements } of shearedLayers) {
    expect(layer.joints).toEqual([]);
    expect(
      elements.some(({ attributes }) =>
        String(attributes.transform).startsWith('matrix('),
      ),
    ).toBe(true);
  }
});

test("a figure's cropped layers cover less than twice the canvas", () => {
  assertForRandomFigures(drawings => {
    const area = drawings
      .map(({ bounds }) => scaleToWholePoints(bounds, 1))
      .reduce((sum, { width, height }) => sum + width * height, 0);
    expect(area).toBeLessThan(2 * CROPS.full.width * CROPS.full.height);
  });
});
