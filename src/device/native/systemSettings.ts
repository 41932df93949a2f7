import { Appearance, Linking, Platform } from 'react-native';
import { getLocales } from 'react-native-localize';
import type { SystemSettings } from '../adapters';

export const systemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
  getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
  getDeviceName: () =>
    Platform.OS === 'android' ? Platform.constants.Model : 'iPhone',
  setColorScheme: scheme =>
    Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
};
