import { useLanguage } from '../i18n';
import type { FontName } from '../theme';

/** The serif typeface has no Japanese glyphs, and its fallback is too thin for a headline. */
export function useHeadlineFont(): FontName {
  return useLanguage() === 'ja' ? 'semibold' : 'serif';
}
