import type { AxiosAdapter } from 'axios';
import type { ComponentType, ReactNode } from 'react';
import type { View } from 'react-native';
import type { Schemas } from '../api/types';

export type Unsubscribe = () => void;

/** Holds one secret value in the platform's secure storage. */
export interface TokenStorage {
  readValue(): Promise<string | null>;
  writeValue(value: string): Promise<void>;
  clearValue(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  listKeys(): Promise<string[]>;
}

export type ImageSize = { width: number; height: number };

/** An image in a temporary file. The caller deletes it with `TemporaryFiles.deleteFile`. */
export type LocalImage = ImageSize & { uri: string };

export type ImageSource = 'camera' | 'library';

export type ImagePickResult =
  | { status: 'picked'; image: LocalImage }
  | { status: 'canceled' | 'denied' | 'unavailable' };

export interface ImagePicker {
  requestImage(source: ImageSource): Promise<ImagePickResult>;
}

export interface ImageResizer {
  /** Writes an upright JPEG without metadata. Never enlarges the image. */
  resizeImage(image: LocalImage, maxDimension: number): Promise<LocalImage>;
}

export interface ViewCapture {
  /** Flattens `view` into a JPEG. On Android the view needs `collapsable={false}`. */
  captureView(view: View, size: ImageSize): Promise<LocalImage>;
}

export type FormFile = Blob | { uri: string; name: string; type: string };

export interface TemporaryFiles {
  /** Resolves also when the file does not exist. */
  deleteFile(uri: string): Promise<void>;
  /** Returns the `FormData` value that uploads the JPEG at `uri`. */
  createFormFile(uri: string): Promise<FormFile>;
}

/** Dates are calendar dates in the format `YYYY-MM-DD`. */
export type DatePickerProps = {
  isVisible: boolean;
  initialDate: string;
  minimumDate: string;
  maximumDate: string;
  onConfirm: (date: string) => void;
  onCancel: () => void;
};

export type HapticType =
  | 'selection'
  | 'impactLight'
  | 'impactMedium'
  | 'impactHeavy'
  | 'notificationSuccess'
  | 'notificationError';

export interface Haptics {
  triggerHaptic(type: HapticType): void;
}

export interface Clipboard {
  copyText(text: string): void;
}

export type SharedFile = {
  /** Its extension gives the media type. */
  fileName: string;
  content: string;
  encoding: 'utf8' | 'base64';
};

export interface Sharing {
  /** Opens the share sheet. Resolves also when the user dismisses it. */
  shareFiles(files: SharedFile[]): Promise<void>;
  deleteSharedFiles(): Promise<void>;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
  /** ISO 639 codes in the user's order of preference. */
  getLanguageCodes(): string[];
  /** The model, such as `iPhone` or `Pixel 8`; never the name that its owner gave it. */
  getDeviceName(): string;
  /** Sets the scheme of the native views that the app opens, such as the date picker. */
  setColorScheme(scheme: 'system' | 'light' | 'dark'): void;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';
export type NotificationData = Record<string, string>;

export type LocalNotification = {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  channel: 'messages' | 'activity';
  title: string;
  body: string;
  data: NotificationData;
};

export interface LocalNotifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  showNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Also delivers a press that happened while there was no subscriber. */
  subscribeToPresses(listener: (data: NotificationData) => void): Unsubscribe;
}

export type PushToken = { token: string; platform: 'ios' | 'android' };

export interface PushTokenSource {
  /** Resolves to `null` when the build has no push service. */
  getPushToken(): Promise<PushToken | null>;
}

export interface ScreenCaptureProtection {
  /** Blocks screenshots and recording until every returned function has been called. */
  preventCapture(): Unsubscribe;
}

export interface NetworkStatus {
  /** Calls `listener` with the current status, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface SplashScreen {
  hideSplashScreen(): Promise<void>;
}

/** `price` is the store's localized text, such as `¥320`. */
export type StorePack = { id: string; price: string };

export type StorePurchase =
  | { id: string; status: 'pending' }
  | { id: string; status: 'paid'; receipt: Schemas['Receipt'] };

export type BuyResult = StorePurchase | { status: 'canceled' | 'failed' };

/** The billing service of the App Store or Google Play. */
export interface PointsStore {
  listPacks(): Promise<StorePack[]>;
  /** The store must sign `memberId` into the receipt, as its account token. */
  buy(packId: string, memberId: string): Promise<BuyResult>;
  /** Includes the purchases of earlier launches. */
  listUnfinishedPurchases(memberId: string): Promise<StorePurchase[]>;
  /** Resolves also when the purchase is already finished. */
  finishPurchase(purchaseId: string): Promise<void>;
}

/** Everything the app needs from the device. Each entry point passes its own set to `App`. */
export interface Adapters {
  clipboard: Clipboard;
  DatePicker: ComponentType<DatePickerProps>;
  haptics: Haptics;
  httpTransport: AxiosAdapter;
  imagePicker: ImagePicker;
  imageResizer: ImageResizer;
  keyValueStorage: KeyValueStorage;
  localNotifications: LocalNotifications;
  networkStatus: NetworkStatus;
  pointsStore: PointsStore;
  pushTokenSource: PushTokenSource;
  SafeAreaProvider: ComponentType<{ children: ReactNode }>;
  screenCaptureProtection: ScreenCaptureProtection;
  sharing: Sharing;
  splashScreen: SplashScreen;
  systemSettings: SystemSettings;
  temporaryFiles: TemporaryFiles;
  tokenStorage: TokenStorage;
  viewCapture: ViewCapture;
}
