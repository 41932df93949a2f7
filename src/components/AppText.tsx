import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import {
  type ColorName,
  type FontName,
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

const MAX_FONT_SCALE = 2;

export default function AppText({
  variant = 'body',
  color = 'text',
  font,
  align,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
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
