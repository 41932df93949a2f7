import notifee, {
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { i18n } from '../../i18n';
import { THEMES } from '../../theme';
import type {
  KeyValueStorage,
  LocalNotification,
  LocalNotifications,
  NotificationData,
  NotificationPermission,
} from '../adapters';

const PERMISSION_REQUESTED_KEY = 'notifications:permission-requested';

const CHANNEL_IMPORTANCE = {
  messages: AndroidImportance.HIGH,
  activity: AndroidImportance.DEFAULT,
};

/** Call it while the bundle loads: notifee needs its background handler before React starts. */
export function createLocalNotifications(
  storage: KeyValueStorage,
): LocalNotifications {
  const listeners = new Set<(data: NotificationData) => void>();
  let pendingPress: Notification | undefined;

  function deliverPress(notification: Notification | undefined): void {
    pendingPress = listeners.size === 0 ? notification : undefined;
    if (notification) {
      listeners.forEach(listener =>
        listener((notification.data ?? {}) as NotificationData),
      );
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      deliverPress(detail.notification);
    }
  }

  async function getPermission(): Promise<NotificationPermission> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
      return 'granted';
    }
    // Android reports DENIED also before the app has asked.
    const hasAsked =
      Platform.OS === 'android'
        ? (await storage.getItem(PERMISSION_REQUESTED_KEY)) !== null
        : authorizationStatus === AuthorizationStatus.DENIED;
    return hasAsked ? 'denied' : 'undetermined';
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // Android can emit the press that launches the app before these handlers are registered.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(launch => launch && deliverPress(launch.notification));
  }

  return {
    getPermission,
    async requestPermission() {
      await notifee.requestPermission();
      await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return getPermission();
    },
    showNotification,
    cancelNotification: id => notifee.cancelNotification(id),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    subscribeToPresses(listener) {
      listeners.add(listener);
      deliverPress(pendingPress);
      return () => listeners.delete(listener);
    },
  };
}

/** On Android, notifee parses the title and body as HTML. */
function escapeNotificationText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/[&<>]/g, character => `&#${character.charCodeAt(0)};`)
    : text;
}

async function showNotification({
  channel,
  title,
  body,
  ...content
}: LocalNotification): Promise<void> {
  // Creating an existing channel renames it, which keeps its name in the current language.
  await notifee.createChannel({
    id: channel,
    name: i18n.t(`app.channels.${channel}`),
    importance: CHANNEL_IMPORTANCE[channel],
    visibility: AndroidVisibility.PRIVATE,
    sound: 'default',
  });
  await notifee.displayNotification({
    ...content,
    title: escapeNotificationText(title),
    body: escapeNotificationText(body),
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      color: THEMES.light.colors.primary,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default', threadId: channel },
  });
}
