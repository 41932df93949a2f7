import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import { useDevicePreferences } from '../../../context/DevicePreferencesProvider';
import { LANGUAGE_NAMES, LANGUAGES, useLanguage } from '../../../i18n';
import { THEME_PREFERENCES } from '../../../theme';
import ChoiceSheet from '../ChoiceSheet';

const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

/** `useLanguageSync` sends a changed language to the server. */
export default function DisplayGroup(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { setLanguage, theme, setTheme } = useDevicePreferences();
  const [openSheet, setOpenSheet] = useState<'language' | 'theme'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <View>
      <ListGroup title={t('settings.display.title')}>
        <ListRow
          icon={Languages}
          label={t('settings.display.language')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon={SunMoon}
          label={t('settings.display.theme')}
          value={t(`settings.display.themes.${theme}`)}
          onPress={() => setOpenSheet('theme')}
        />
      </ListGroup>
      <ChoiceSheet
        isVisible={openSheet === 'language'}
        title={t('settings.display.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={setLanguage}
        onClose={closeSheet}
      />
      <ChoiceSheet
        isVisible={openSheet === 'theme'}
        title={t('settings.display.theme')}
        options={THEME_PREFERENCES.map(value => ({
          value,
          label: t(`settings.display.themes.${value}`),
        }))}
        value={theme}
        onChange={setTheme}
        onClose={closeSheet}
      />
    </View>
  );
}
