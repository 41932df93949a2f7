import { Appearance, Platform } from 'react-native';
import { systemSettings } from './systemSettings';

jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageCode: 'ja', languageTag: 'ja-JP' },
    { languageCode: 'en', languageTag: 'en-GB' },
  ],
}));

afterEach(() => jest.restoreAllMocks());

test('language codes keep their order and have no region', () => {
  expect(systemSettings.getLanguageCodes()).toEqual(['ja', 'en']);
});

test('an Android phone is named by its model', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(Platform, 'constants', 'get')
    .mockReturnValue({ Model: 'Pixel 8' } as typeof Platform.constants);

  expect(systemSettings.getDeviceName()).toBe('Pixel 8');
});

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
] as const)(
  'the %s preference sets the native scheme to %s',
  (preference, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    systemSettings.setColorScheme(preference);

    expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
  },
);
