import notifee, {
  AuthorizationStatus,
  EventType,
  type InitialNotification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createMemoryStorage } from '../../../dev/adapters/memoryStorage';
import { createLocalNotifications } from './localNotifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const DATA = { conversation_id: '1' };

function createNotifications(
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
) {
  jest
    .mocked(notifee.getNotificationSettings)
    .mockResolvedValue({ authorizationStatus } as NotificationSettings);
  return createLocalNotifications(createMemoryStorage());
}

function emitBackgroundEvent(type: EventType) {
  const handleEvent = jest.mocked(notifee.onBackgroundEvent).mock.lastCall?.[0];
  return handleEvent?.({ type, detail: { notification: { data: DATA } } });
}

beforeEach(() => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
});

afterEach(() => jest.restoreAllMocks());

test.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.PROVISIONAL, 'granted'],
])('the iOS status %i is %s', async (status, expected) => {
  expect(await createNotifications(status).getPermission()).toBe(expected);
});

test('Android counts as denied only after the app has asked', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const notifications = createNotifications(AuthorizationStatus.DENIED);

  expect(await notifications.getPermission()).toBe('undetermined');
  expect(await notifications.requestPermission()).toBe('denied');
});

test('a press that starts the app reaches only the first subscriber', async () => {
  const notifications = createNotifications();
  const [firstListener, secondListener] = [jest.fn(), jest.fn()];
  await emitBackgroundEvent(EventType.PRESS);

  notifications.subscribeToPresses(firstListener)();
  notifications.subscribeToPresses(secondListener);

  expect(firstListener).toHaveBeenCalledWith(DATA);
  expect(secondListener).not.toHaveBeenCalled();
});

test('a dismissal is not a press', async () => {
  const listener = jest.fn();
  createNotifications().subscribeToPresses(listener);

  await emitBackgroundEvent(EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

test('a notification is shown on a channel with a translated name', async () => {
  await createNotifications().showNotification({
    id: '1',
    channel: 'messages',
    title: 'Ren',
    body: 'New message',
    data: DATA,
  });

  expect(notifee.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'messages', name: 'Messages' }),
  );
  expect(notifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({
      android: expect.objectContaining({ channelId: 'messages' }),
    }),
  );
});

test('the notification that launched the Android app is delivered as a press', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(notifee.getInitialNotification).mockResolvedValue({
    notification: { data: DATA },
    pressAction: { id: 'default' },
  } as InitialNotification);

  const data = await new Promise(createNotifications().subscribeToPresses);

  expect(data).toEqual(DATA);
});

test.each([
  ['android', '&#60;b&#62;Ren', '(&#62;_&#60;) &#38;amp;'],
  ['ios', '<b>Ren', '(>_<) &amp;'],
] as const)(
  'markup in a notification stays text on %s',
  async (platform, title, body) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await createNotifications().showNotification({
      id: '1',
      channel: 'messages',
      title: '<b>Ren',
      body: '(>_<) &amp;',
      data: DATA,
    });

    expect(notifee.displayNotification).toHaveBeenLastCalledWith(
      expect.objectContaining({ title, body }),
    );
  },
);
