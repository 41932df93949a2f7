import {
  type Backdrops,
  type Colors,
  DARK_BACKDROPS,
  DARK_COLORS,
  DARK_RARITY_COLORS,
  LIGHT_BACKDROPS,
  LIGHT_COLORS,
  LIGHT_RARITY_COLORS,
  type RarityColors,
} from './colors';
import { fonts, radii, shadows, spacing, typography } from './tokens';

const SHARED_TOKENS = { fonts, radii, shadows, spacing, typography };

export type Theme = typeof SHARED_TOKENS & {
  scheme: 'light' | 'dark';
  colors: Colors;
  backdrops: Backdrops;
  rarity: RarityColors;
};

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: {
    ...SHARED_TOKENS,
    scheme: 'light',
    colors: LIGHT_COLORS,
    backdrops: LIGHT_BACKDROPS,
    rarity: LIGHT_RARITY_COLORS,
  },
  dark: {
    ...SHARED_TOKENS,
    scheme: 'dark',
    colors: DARK_COLORS,
    backdrops: DARK_BACKDROPS,
    rarity: DARK_RARITY_COLORS,
  },
};
