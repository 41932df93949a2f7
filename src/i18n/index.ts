import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import en from './en';
import ja from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGES = ['en', 'ja'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ja: '日本語',
};

export const i18n = createInstance();

// Hermes has no Intl.PluralRules. There i18next selects `_one` for a count of 1 and `_other`
// otherwise, in every language, so Japanese defines both suffixes too.
i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, ja: { translation: ja } },
  lng: 'en',
  fallbackLng: 'en',
  supportedLngs: LANGUAGES,
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});

export function useLanguage(): Language {
  return useTranslation(undefined, { i18n }).i18n.language as Language;
}
