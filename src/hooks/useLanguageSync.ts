import { useEffect, useRef } from 'react';
import { usePreferences, useUpdatePreferences } from '../api/preferences';
import { type Language, useLanguage } from '../i18n';
import { useIsOnline } from './useIsOnline';

/** Sends the device's language to the server, which writes notifications and e-mail in it. */
export function useLanguageSync(isEnabled: boolean): void {
  const language = useLanguage();
  const isOnline = useIsOnline();
  const serverLanguage = usePreferences({ isEnabled }).data?.language;
  const { mutate } = useUpdatePreferences();
  // A failed update reverts `serverLanguage`, which would otherwise repeat the update forever.
  const sentLanguage = useRef<Language>(undefined);

  useEffect(() => {
    const isOutdated = serverLanguage && serverLanguage !== language;
    if (
      isEnabled &&
      isOnline &&
      isOutdated &&
      sentLanguage.current !== language
    ) {
      sentLanguage.current = language;
      mutate({ language });
    }
  }, [isEnabled, isOnline, language, mutate, serverLanguage]);
}
