import type { KeyValueStorage } from '../device/adapters';
import { type Language, LANGUAGES } from '../i18n';
import { THEME_PREFERENCES, type ThemePreference } from '../theme';

export type DevicePreferences = { language: Language; theme: ThemePreference };

const KEY_PREFIX = 'preference:';

function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some(language => language === code);
}

/** A preference that is missing, unknown or unreadable follows the system. */
export async function readDevicePreferences(
  storage: KeyValueStorage,
  systemLanguageCodes: string[],
): Promise<DevicePreferences> {
  const [language, theme] = await Promise.all([
    storage.getItem(`${KEY_PREFIX}language`).catch(() => null),
    storage.getItem(`${KEY_PREFIX}theme`).catch(() => null),
  ]);
  return {
    language: [language, ...systemLanguageCodes].find(isLanguage) ?? 'en',
    theme: THEME_PREFERENCES.find(name => name === theme) ?? 'system',
  };
}

export function writeDevicePreference<Name extends keyof DevicePreferences>(
  storage: KeyValueStorage,
  name: Name,
  value: DevicePreferences[Name],
): Promise<void> {
  return storage.setItem(KEY_PREFIX + name, value);
}
