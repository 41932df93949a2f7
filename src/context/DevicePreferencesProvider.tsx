import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { i18n, type Language } from '../i18n';
import {
  type DevicePreferences,
  readDevicePreferences,
  writeDevicePreference,
} from '../services/devicePreferences';
import { type ThemePreference, ThemeProvider } from '../theme';
import { useAdapters } from './AdaptersContext';
import { useRequiredContext } from './useRequiredContext';

type ContextValue = DevicePreferences & {
  setLanguage: (language: Language) => void;
  setTheme: (theme: ThemePreference) => void;
};

const DevicePreferencesContext = createContext<ContextValue | null>(null);
DevicePreferencesContext.displayName = 'DevicePreferencesContext';

type Props = { children: ReactNode };

/** Applies the language and theme, which belong to the device and survive sign-out. */
export default function DevicePreferencesProvider({
  children,
}: Props): ReactElement | null {
  const { keyValueStorage, systemSettings } = useAdapters();
  const [preferences, setPreferences] = useState<DevicePreferences>();

  useEffect(() => {
    readDevicePreferences(
      keyValueStorage,
      systemSettings.getLanguageCodes(),
    ).then(async stored => {
      await i18n.changeLanguage(stored.language);
      setPreferences(stored);
    });
  }, [keyValueStorage, systemSettings]);

  const themePreference = preferences?.theme;
  useEffect(() => {
    if (themePreference) {
      systemSettings.setColorScheme(themePreference);
    }
  }, [systemSettings, themePreference]);

  const value = useMemo<ContextValue | undefined>(
    () =>
      preferences && {
        ...preferences,
        setLanguage: language => {
          i18n.changeLanguage(language);
          setPreferences({ ...preferences, language });
          writeDevicePreference(keyValueStorage, 'language', language);
        },
        setTheme: theme => {
          setPreferences({ ...preferences, theme });
          writeDevicePreference(keyValueStorage, 'theme', theme);
        },
      },
    [keyValueStorage, preferences],
  );

  if (!value) {
    return null;
  }
  return (
    <DevicePreferencesContext value={value}>
      <ThemeProvider preference={value.theme}>{children}</ThemeProvider>
    </DevicePreferencesContext>
  );
}

export function useDevicePreferences(): ContextValue {
  return useRequiredContext(DevicePreferencesContext);
}
