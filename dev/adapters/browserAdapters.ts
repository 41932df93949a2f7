import type { Adapters, SharedFile } from '../../src/device/adapters';
import { FakePointsStore } from '../store/FakePointsStore';
import BrowserDatePicker from './BrowserDatePicker';
import {
  browserImagePicker,
  browserImageResizer,
  browserTemporaryFiles,
  browserViewCapture,
} from './browserImages';
import { browserHttpTransport, browserNetworkStatus } from './browserNetwork';
import { browserNotifications } from './browserNotifications';
import { browserStorage } from './browserStorage';
import { createTokenStorage } from './memoryStorage';
import SimulatedSafeAreaProvider from './SimulatedSafeAreaProvider';

function downloadFile({ fileName, content, encoding }: SharedFile): void {
  const bytes =
    encoding === 'base64'
      ? Uint8Array.from(atob(content), character => character.charCodeAt(0))
      : content;
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes]));
  link.download = fileName;
  link.click();
}

export const browserPointsStore = new FakePointsStore(browserStorage);

export const browserAdapters: Adapters = {
  clipboard: { copyText: text => navigator.clipboard.writeText(text) },
  DatePicker: BrowserDatePicker,
  haptics: { triggerHaptic: () => {} },
  httpTransport: browserHttpTransport,
  imagePicker: browserImagePicker,
  imageResizer: browserImageResizer,
  keyValueStorage: browserStorage,
  localNotifications: browserNotifications,
  networkStatus: browserNetworkStatus,
  pointsStore: browserPointsStore,
  pushTokenSource: { getPushToken: async () => null },
  SafeAreaProvider: SimulatedSafeAreaProvider,
  screenCaptureProtection: { preventCapture: () => () => {} },
  sharing: {
    shareFiles: async files => files.forEach(downloadFile),
    deleteSharedFiles: async () => {},
  },
  splashScreen: { hideSplashScreen: async () => {} },
  systemSettings: {
    openAppSettings: async () =>
      console.info('A phone opens its settings here.'),
    getLanguageCodes: () =>
      navigator.languages.map(tag => new Intl.Locale(tag).language),
    getDeviceName: () => 'Browser preview',
    // The preview opens no native views.
    setColorScheme: () => {},
  },
  temporaryFiles: browserTemporaryFiles,
  tokenStorage: createTokenStorage(browserStorage),
  viewCapture: browserViewCapture,
};
