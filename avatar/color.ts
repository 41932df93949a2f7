type Channels = [red: number, green: number, blue: number];

/** Multiplies the RGB channels, then mixes toward `mix[0]` by `mix[1]`. */
export interface ColorRule {
  multiply: Channels;
  mix?: [color: string, ratio: number];
}

/** Hex colors by token name. */
export type ColorMap = Readonly<Record<string, string>>;

type ShadeRules = Partial<Record<string, ColorRule>>;

const CLOTH_RULES: ShadeRules = {
  highlight: { multiply: [1.12, 1.12, 1.12], mix: ['#FFFAF2', 0.15] },
  light: { multiply: [1.045, 1.045, 1.045], mix: ['#FFFAF2', 0.055] },
  shade: { multiply: [0.84, 0.8, 0.79] },
  deep: { multiply: [0.63, 0.56, 0.56] },
};

// Skin shades keep more red than green and blue, so shadows never turn gray.
const RULES_BY_TOKEN: Partial<Record<string, ShadeRules>> = {
  skin: {
    highlight: { multiply: [1.14, 1.14, 1.14], mix: ['#FFF6EE', 0.16] },
    light: { multiply: [1.03, 1.04, 1.04], mix: ['#FFF0E2', 0.04] },
    warm: { multiply: [0.99, 0.91, 0.89] },
    shade: { multiply: [0.93, 0.85, 0.82] },
    deep: { multiply: [0.8, 0.62, 0.57] },
    line: { multiply: [0.58, 0.38, 0.35] },
    blush: { multiply: [1.04, 0.7, 0.72] },
  },
  hair: {
    highlight: { multiply: [1.55, 1.55, 1.55], mix: ['#FFEBDC', 0.26] },
    light: { multiply: [1.36, 1.36, 1.36], mix: ['#FFE6D6', 0.08] },
    shade: { multiply: [0.76, 0.72, 0.73] },
    deep: { multiply: [0.46, 0.42, 0.44] },
    brow: { multiply: [0.62, 0.6, 0.6], mix: ['#2E2020', 0.2] },
  },
  eye: {
    light: { multiply: [1.6, 1.55, 1.4] },
    deep: { multiply: [0.4, 0.38, 0.4] },
  },
  lip: {
    light: { multiply: [1.05, 1.1, 1.08] },
    shade: { multiply: [0.9, 0.83, 0.84] },
    deep: { multiply: [0.58, 0.44, 0.46] },
  },
};

function parseChannel(color: string, channelIndex: number): number {
  const start = 1 + channelIndex * 2;
  return parseInt(color.slice(start, start + 2), 16);
}

export function applyColorRule(color: string, rule: ColorRule): string {
  const [mixColor, mixRatio] = rule.mix ?? [color, 0];
  const digits = rule.multiply.map((factor, index) => {
    const multiplied = Math.min(255, parseChannel(color, index) * factor);
    const mixed =
      multiplied + (parseChannel(mixColor, index) - multiplied) * mixRatio;
    return Math.round(mixed).toString(16).padStart(2, '0');
  });
  return `#${digits.join('')}`;
}

/** Returns `top` for `top.shade`. */
export function getTokenName(token: string): string {
  return token.replace(/\..*/, '');
}

/** Returns the hex color of a token; a hex color resolves to itself. */
export function resolveColor(token: string, colors: ColorMap): string {
  if (token.startsWith('#')) {
    return token;
  }
  const name = getTokenName(token);
  const color = colors[name];
  if (color === undefined) {
    throw new Error(`Color token "${token}" has no color`);
  }
  if (name === token) {
    return color;
  }
  const rule = (RULES_BY_TOKEN[name] ?? CLOTH_RULES)[
    token.slice(name.length + 1)
  ];
  if (!rule) {
    throw new Error(`Color token "${token}" has an unknown suffix`);
  }
  return applyColorRule(color, rule);
}

/** Perceived brightness (ITU-R BT.601 luma), from 0 to 1. */
export function getBrightness(color: string): number {
  return [0.299, 0.587, 0.114].reduce(
    (sum, weight, index) => sum + (weight * parseChannel(color, index)) / 255,
    0,
  );
}
