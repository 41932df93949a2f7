import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import {
  type ColorName,
  type FontName,
  MAX_FONT_SCALE,
  type TypographyName,
  useTheme,
} from '../theme';

export type AppTextProps = TextProps & {
  variant?: TypographyName;
  color?: ColorName;
  /** Overrides the typeface and weight of `variant`. */
  font?: FontName;
  align?: TextStyle['textAlign'];
};

// At 200%, one word of these variants can be wider than the screen.
const LARGE_VARIANTS: TypographyName[] = ['headline', 'display', 'title'];
const MAX_LARGE_VARIANT_SCALE = 1.5;

export default function AppText({
  variant = 'body',
  color = 'text',
  font,
  align,
  maxFontSizeMultiplier = LARGE_VARIANTS.includes(variant)
    ? MAX_LARGE_VARIANT_SCALE
    : MAX_FONT_SCALE,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, fonts, typography } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        typography[variant],
        font && fonts[font],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
