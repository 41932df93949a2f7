import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  applyFeature,
  BUILDS,
  FEATURE_KINDS,
  FRAMES,
  type Appearance,
} from '../../../avatar/appearance.ts';
import {
  fitsFrame,
  getItemPartKey,
  getOption,
  type Item,
} from '../../../avatar/catalog.ts';
import { drawLayer, type SvgElement } from '../../../avatar/drawing.ts';
import { CROPS, scaleToWholePoints } from '../../../avatar/geometry.ts';
import { getJointTransforms } from '../../../avatar/joints.ts';
import { MOTION_CODES } from '../../../avatar/motion-codes.ts';
import { createDefaultAppearance, equipItem } from '../../../avatar/outfit.ts';
import {
  BLINK_EYE_STATE,
  NEUTRAL_POSE_CODE,
  resolvePose,
} from '../../../avatar/pose.ts';
import {
  createRandomAppearance,
  createRandomSource,
} from '../../../avatar/random.ts';
import { listAppearanceErrors } from '../../../avatar/validation.ts';
import { AVATAR_ART_DIRECTORY } from './avatar-art.service.ts';
import { composeAppearance, composeSvg } from './compose-svg.ts';
import { deriveItemId } from './item-id.ts';
import { loadAvatarArt } from './load-avatar-art.ts';

const art = loadAvatarArt(AVATAR_ART_DIRECTORY);
const { catalog } = art;
const poseCodes = [...catalog.motions, ...catalog.stances].map(
  ({ code }) => code,
);
const randomAppearances = fc
  .nat()
  .map(seed => createRandomAppearance(catalog, createRandomSource(seed)));

function listElements(elements: SvgElement[]): SvgElement[] {
  return elements.flatMap(element => [
    element,
    ...listElements(element.children),
  ]);
}

function drawAppearance(
  appearance: Appearance,
  poseCode = NEUTRAL_POSE_CODE,
  instanceId = 'a',
) {
  return composeAppearance(art, appearance, poseCode).layers.map(layer => {
    const { elements, bounds } = drawLayer(layer, instanceId);
    return { layer, bounds, elements: listElements(elements) };
  });
}

function listIds(elements: SvgElement[]) {
  return elements.flatMap(({ attributes }) => attributes.id ?? []);
}

function wearItem(item: Item) {
  return FRAMES.map(frame =>
    equipItem(catalog, createDefaultAppearance(catalog, frame), item),
  );
}

describe('catalog', () => {
  test('item ids are unique', () => {
    expect(new Set(catalog.items.map(({ id }) => id)).size).toBe(
      catalog.items.length,
    );
  });

  test('an item id is the version 5 UUID of its slot and slug', () => {
    expect(deriveItemId('top', 'knit_ivory')).toBe(
      'b3d5da62-404d-5704-a727-01c2c73dde15',
    );
  });

  test('the wardrobe has at least 70 designs and 200 items', () => {
    expect(
      new Set(catalog.items.map(getItemPartKey)).size,
    ).toBeGreaterThanOrEqual(70);
    expect(catalog.items.length).toBeGreaterThanOrEqual(200);
  });

  test('all colorways of a design have one rarity', () => {
    const rarityByDesign = new Map(
      catalog.items.map(item => [getItemPartKey(item), item.rarity]),
    );

    expect(
      catalog.items.filter(
        item => rarityByDesign.get(getItemPartKey(item)) !== item.rarity,
      ),
    ).toEqual([]);
  });

  test('the recycle value follows the rarity', () => {
    const values = { normal: 5, rare: 20, super_rare: 100 };

    expect(
      catalog.items.filter(item => item.recycle_value !== values[item.rarity]),
    ).toEqual([]);
  });

  test.each(FRAMES)(
    'the %s frame has several starter hairstyles, tops, bottoms and shoes',
    frame => {
      const starterItems = catalog.items.filter(
        item => item.is_starter && fitsFrame(item, frame),
      );

      for (const slot of ['hair', 'top', 'bottom', 'shoes']) {
        expect(
          starterItems.filter(item => item.slot === slot).length,
          slot,
        ).toBeGreaterThanOrEqual(3);
      }
    },
  );

  test('motions.json defines exactly the motion codes and the neutral pose', () => {
    expect(catalog.motions.map(({ code }) => code).sort()).toEqual(
      [NEUTRAL_POSE_CODE, ...MOTION_CODES].sort(),
    );
  });

  test.each(MOTION_CODES)(
    'the %s motion oscillates joints that exist',
    code => {
      const pose = resolvePose(catalog, code, 'feminine');

      expect(Object.keys(getJointTransforms(pose))).toEqual(
        expect.arrayContaining(
          Object.keys(pose.oscillation?.joints ?? { missing: 0 }),
        ),
      );
    },
  );
});

describe('composition', () => {
  test('random appearances are valid', () => {
    fc.assert(
      fc.property(randomAppearances, appearance => {
        expect(listAppearanceErrors(catalog, appearance)).toEqual([]);
      }),
      { seed: 1 },
    );
  });

  test.each(poseCodes)(
    'random appearances resolve every color, part and reference in the %s pose',
    poseCode => {
      fc.assert(
        fc.property(randomAppearances, appearance => {
          const svg = composeSvg(art, appearance, poseCode, {
            crop: CROPS.full,
            width: 400,
          });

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
        { seed: poseCodes.indexOf(poseCode), numRuns: 10 },
      );
    },
  );

  test('every item draws on both frames', () => {
    const invisibleItems = catalog.items.filter(item =>
      wearItem(item).some(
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
          for (const poseCode of poseCodes) {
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
});

describe("the phones' drawing rules", () => {
  function assertForRandomFigures(
    assertDrawings: (drawings: ReturnType<typeof drawAppearance>) => void,
  ) {
    fc.assert(
      fc.property(
        randomAppearances,
        fc.constantFrom(...poseCodes),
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
        randomAppearances,
        fc.constantFrom(...poseCodes),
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
});
