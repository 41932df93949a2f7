import type { ColorName } from './colors';
import { THEMES } from './themes';
import { TONES } from './tones';

const SURFACES: ColorName[] = [
  'background',
  'canvas',
  'surface',
  'fill',
  'tint',
];
const TEXT_COLORS: ColorName[] = [
  'text',
  'textSecondary',
  'primaryText',
  'error',
  'success',
  'warning',
];

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ...TEXT_COLORS.flatMap(text =>
    SURFACES.map((surface): [ColorName, ColorName] => [text, surface]),
  ),
  ...Object.values(TONES).map(
    ({ foreground, background }): [ColorName, ColorName] => [
      foreground,
      background,
    ],
  ),
  ['onPrimary', 'primary'],
  ['onInverseSurface', 'inverseSurface'],
  ['background', 'success'],
  ['text', 'ownBubble'],
  ['text', 'outline'],
];

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel =
      parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum +
      weight *
        (channel <= 0.04045
          ? channel / 12.92
          : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function calculateContrast(first: string, second: string) {
  const luminances = [first, second].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('black on white has a contrast of 21', () => {
  expect(calculateContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(Object.values(THEMES))('$scheme theme', ({ colors, rarity }) => {
  test.each(TEXT_PAIRS)('%s text on %s meets WCAG AA', (text, surface) => {
    expect(
      calculateContrast(colors[text], colors[surface]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.entries(rarity))(
    'the %s rarity label meets WCAG AA',
    (_name, color) => {
      expect(calculateContrast(color, colors.surface)).toBeGreaterThanOrEqual(
        4.5,
      );
    },
  );

  test.each(SURFACES)('control borders on %s have a contrast of 3', surface => {
    expect(
      calculateContrast(colors.controlBorder, colors[surface]),
    ).toBeGreaterThanOrEqual(3);
  });
});
