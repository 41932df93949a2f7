export type { BackdropName, ColorName } from './colors';
export { createThemedStyles } from './createThemedStyles';
export { useMemberBackdrop } from './memberBackdrop';
export {
  default as ThemeProvider,
  THEME_PREFERENCES,
  type ThemePreference,
  useTheme,
} from './ThemeProvider';
export { type Theme, THEMES } from './themes';
export {
  durations,
  FOCUSED_FIELD_MARGIN,
  type FontName,
  MAX_FONT_SCALE,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  type TypographyName,
} from './tokens';
export { type Tone, useToneColors } from './tones';
