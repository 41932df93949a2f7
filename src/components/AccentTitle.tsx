import type { ReactElement } from 'react';
import type { FontName } from '../theme';
import AppText, { type AppTextProps } from './AppText';

type Props = Omit<AppTextProps, 'children'> & {
  text: string;
  /** The substring of `text` that is drawn in the brand color. */
  accent?: string;
  accentFont?: FontName;
};

export default function AccentTitle({
  text,
  accent = '',
  accentFont,
  variant = 'title',
  ...textProps
}: Props): ReactElement {
  const accentIndex = accent === '' ? -1 : text.lastIndexOf(accent);
  return (
    <AppText role="heading" variant={variant} {...textProps}>
      {accentIndex < 0 ? (
        text
      ) : (
        <>
          {text.slice(0, accentIndex)}
          <AppText
            variant={variant}
            font={accentFont}
            color="primaryText"
            maxFontSizeMultiplier={textProps.maxFontSizeMultiplier}
          >
            {accent}
          </AppText>
          {text.slice(accentIndex + accent.length)}
        </>
      )}
    </AppText>
  );
}
