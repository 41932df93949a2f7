import type { AxiosAdapter } from 'axios';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type {
  Adapters,
  DatePickerProps,
  LocalImage,
} from '../../src/device/adapters';
import {
  createMemoryStorage,
  createTokenStorage,
} from '../adapters/memoryStorage';
import { FakePointsStore } from '../store/FakePointsStore';
import { FakeNetworkStatus } from './FakeNetworkStatus';

/** Confirm a date with `fireEvent.changeText(screen.getByTestId('date-picker'), '1995-04-01')`. */
function TestDatePicker({
  isVisible,
  onConfirm,
}: DatePickerProps): ReactElement | null {
  return isVisible ? (
    <TextInput testID="date-picker" onChangeText={onConfirm} />
  ) : null;
}

function createImage(name: string): LocalImage {
  return { uri: `file:///cache/${name}.jpg`, width: 1600, height: 1000 };
}

/** In-memory storage and Jest mocks that succeed. */
export function createTestAdapters(httpTransport: AxiosAdapter): Adapters {
  return {
    clipboard: { copyText: jest.fn() },
    DatePicker: TestDatePicker,
    haptics: { triggerHaptic: jest.fn() },
    httpTransport,
    imagePicker: {
      requestImage: jest
        .fn()
        .mockResolvedValue({ status: 'picked', image: createImage('picked') }),
    },
    imageResizer: { resizeImage: jest.fn(async () => createImage('resized')) },
    keyValueStorage: createMemoryStorage(),
    localNotifications: {
      getPermission: jest.fn().mockResolvedValue('granted'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      showNotification: jest.fn(async () => {}),
      cancelNotification: jest.fn(async () => {}),
      cancelAllNotifications: jest.fn(async () => {}),
      subscribeToPresses: jest.fn(() => jest.fn()),
    },
    networkStatus: new FakeNetworkStatus(),
    pointsStore: new FakePointsStore(createMemoryStorage()),
    pushTokenSource: { getPushToken: jest.fn(async () => null) },
    SafeAreaProvider,
    screenCaptureProtection: { preventCapture: jest.fn(() => jest.fn()) },
    sharing: {
      shareFiles: jest.fn(async () => {}),
      deleteSharedFiles: jest.fn(async () => {}),
    },
    splashScreen: { hideSplashScreen: jest.fn(async () => {}) },
    systemSettings: {
      openAppSettings: jest.fn(async () => {}),
      getLanguageCodes: () => ['en'],
      getDeviceName: () => 'Test phone',
      setColorScheme: jest.fn(),
    },
    temporaryFiles: {
      deleteFile: jest.fn(async () => {}),
      createFormFile: jest.fn(async uri => new Blob([uri])),
    },
    tokenStorage: createTokenStorage(createMemoryStorage()),
    viewCapture: { captureView: jest.fn(async () => createImage('captured')) },
  };
}
