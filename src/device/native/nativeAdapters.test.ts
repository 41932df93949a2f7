import Clipboard from '@react-native-clipboard/clipboard';
import BootSplash from 'react-native-bootsplash';
import HapticFeedback from 'react-native-haptic-feedback';
import { nativeAdapters } from './nativeAdapters';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: jest.fn(),
}));
jest.mock('axios', () => ({ getAdapter: jest.fn() }));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
// These modules have test files of their own.
jest.mock('./files', () => ({}));
jest.mock('./images', () => ({}));
jest.mock('./localNotifications', () => ({
  createLocalNotifications: jest.fn(),
}));
jest.mock('./NativeDatePicker', () => ({}));
jest.mock('./networkStatus', () => ({}));
jest.mock('./screenCaptureProtection', () => ({
  createScreenCaptureProtection: jest.fn(),
}));
jest.mock('./systemSettings', () => ({}));
jest.mock('./tokenStorage', () => ({ createTokenStorage: jest.fn() }));

describe('keyValueStorage', () => {
  const { keyValueStorage } = nativeAdapters;

  beforeEach(() => keyValueStorage.setItem('draft', 'こんにちは'));

  test('reads a stored value', async () => {
    expect(await keyValueStorage.getItem('draft')).toBe('こんにちは');
  });

  test('lists the stored keys', async () => {
    expect(await keyValueStorage.listKeys()).toEqual(['draft']);
  });

  test('reads a removed value as null', async () => {
    await keyValueStorage.removeItem('draft');

    expect(await keyValueStorage.getItem('draft')).toBeNull();
  });
});

test('copied text reaches the system clipboard', () => {
  nativeAdapters.clipboard.copyText('See you at 7');

  expect(Clipboard.setString).toHaveBeenCalledWith('See you at 7');
});

test('a haptic sets no option that overrides the system settings', () => {
  nativeAdapters.haptics.triggerHaptic('impactHeavy');

  expect(HapticFeedback.trigger).toHaveBeenCalledWith('impactHeavy');
});

test('the launch screen fades out', async () => {
  await nativeAdapters.splashScreen.hideSplashScreen();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});

test('the points store offers no packs', async () => {
  expect(await nativeAdapters.pointsStore.listPacks()).toEqual([]);
});
