import type { TextStyle, ViewStyle } from 'react-native';

export const MIN_TOUCH_TARGET = 44;

export const MAX_FONT_SCALE = 2;

/** The space below a focused field that keeps its error and counter above the keyboard. */
export const FOCUSED_FIELD_MARGIN = 48;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { input: 12, button: 14, card: 16, sheet: 24, pill: 999 };

export const shadows = {
  card: { boxShadow: '0 2px 6px rgba(31, 21, 25, 0.05)' },
  raised: { boxShadow: '0 4px 16px rgba(31, 21, 25, 0.14)' },
} satisfies Record<string, ViewStyle>;

/** Animation durations, in milliseconds. */
export const durations = { press: 100, select: 150, sheet: 280 };

// Neither typeface has Japanese glyphs: `fontWeight` selects the weight of the system fallback.
export const fonts = {
  regular: { fontFamily: 'Outfit-Regular', fontWeight: '400' },
  medium: { fontFamily: 'Outfit-Medium', fontWeight: '500' },
  semibold: { fontFamily: 'Outfit-SemiBold', fontWeight: '600' },
  serif: { fontFamily: 'YesevaOne-Regular', fontWeight: '400' },
} satisfies Record<string, TextStyle>;

export const typography = {
  headline: { ...fonts.serif, fontSize: 26, lineHeight: 34 },
  display: { ...fonts.semibold, fontSize: 28, lineHeight: 34 },
  title: { ...fonts.semibold, fontSize: 24, lineHeight: 30 },
  header: { ...fonts.semibold, fontSize: 18, lineHeight: 24 },
  button: { ...fonts.semibold, fontSize: 16, lineHeight: 21 },
  label: { ...fonts.semibold, fontSize: 15, lineHeight: 20 },
  body: { ...fonts.regular, fontSize: 15, lineHeight: 21 },
  chip: { ...fonts.medium, fontSize: 14, lineHeight: 18 },
  secondary: { ...fonts.regular, fontSize: 13, lineHeight: 18 },
  caption: { ...fonts.regular, fontSize: 12, lineHeight: 16 },
  overline: {
    ...fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  tab: { ...fonts.medium, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type FontName = keyof typeof fonts;
export type TypographyName = keyof typeof typography;
