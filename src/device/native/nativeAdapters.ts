import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import axios from 'axios';
import BootSplash from 'react-native-bootsplash';
import HapticFeedback from 'react-native-haptic-feedback';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Adapters, KeyValueStorage } from '../adapters';
import { sharing, temporaryFiles } from './files';
import { imagePicker, imageResizer, viewCapture } from './images';
import { createLocalNotifications } from './localNotifications';
import NativeDatePicker from './NativeDatePicker';
import { networkStatus } from './networkStatus';
import { pointsStore } from './pointsStore';
import { createScreenCaptureProtection } from './screenCaptureProtection';
import { systemSettings } from './systemSettings';
import { createTokenStorage } from './tokenStorage';

// Unlike `createAsyncStorage`, the default store is excluded from iCloud backups.
const keyValueStorage: KeyValueStorage = {
  getItem: key => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: key => AsyncStorage.removeItem(key),
  listKeys: () => AsyncStorage.getAllKeys(),
};

export const nativeAdapters: Adapters = {
  clipboard: { copyText: text => Clipboard.setString(text) },
  DatePicker: NativeDatePicker,
  haptics: { triggerHaptic: type => HapticFeedback.trigger(type) },
  httpTransport: axios.getAdapter('xhr'),
  imagePicker,
  imageResizer,
  keyValueStorage,
  localNotifications: createLocalNotifications(keyValueStorage),
  networkStatus,
  pointsStore,
  // The app has no push vendor, so there is no device token to register.
  pushTokenSource: { getPushToken: async () => null },
  SafeAreaProvider,
  screenCaptureProtection: createScreenCaptureProtection(),
  sharing,
  splashScreen: { hideSplashScreen: () => BootSplash.hide({ fade: true }) },
  systemSettings,
  temporaryFiles,
  tokenStorage: createTokenStorage(keyValueStorage),
  viewCapture,
};
