import type { ReactElement } from 'react';
import AppText, { type AppTextProps } from './AppText';

type Props = Omit<AppTextProps, 'children'> & {
  text: string;
  /** The substring of `text` that is drawn in the brand color. */
  accent?: string;
};

export default function AccentTitle({
  text,
  accent = '',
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
