import type {
  LocalNotifications,
  NotificationData,
  NotificationPermission,
} from '../../src/device/adapters';
import { isSwitchOn } from '../preview/switches';

const BANNER_DURATION_MS = 4000;

const pressListeners = new Set<(data: NotificationData) => void>();
let banner: HTMLButtonElement | undefined;

async function getPermission(): Promise<NotificationPermission> {
  return isSwitchOn('notificationsDenied') ? 'denied' : 'granted';
}

/** Shows the latest notification as a banner over the app. */
export const browserNotifications: LocalNotifications = {
  getPermission,
  requestPermission: getPermission,
  async showNotification({ id, title, body, data }) {
    if (isSwitchOn('notificationsDenied')) {
      return;
    }
    const button = document.createElement('button');
    button.className = 'notification-banner';
    button.dataset.testid = 'notification-banner';
    button.value = id;
    button.textContent = `${title}\n${body}`;
    button.onclick = () => {
      button.remove();
      pressListeners.forEach(listener => listener(data));
    };
    banner?.remove();
    banner = document.body.appendChild(button);
    setTimeout(() => button.remove(), BANNER_DURATION_MS);
  },
  async cancelNotification(id) {
    if (banner?.value === id) {
      banner.remove();
    }
  },
  cancelAllNotifications: async () => banner?.remove(),
  subscribeToPresses(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};
