import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createMemoryStorage } from '../../dev/adapters/memoryStorage';
import { createCurrentUser } from '../../dev/testing/createCurrentUser';
import { createMemberCard } from '../../dev/testing/createMemberData';
import { createTestAdapters } from '../../dev/testing/createTestAdapters';
import { FakeServer } from '../../dev/testing/FakeServer';
import { renderApp } from '../../dev/testing/render';
import type { CurrentUser } from '../api/account';
import { navigationRef } from './navigationRef';

function waitForRoute(name: string) {
  return waitFor(() =>
    expect(navigationRef.current?.getCurrentRoute()?.name).toBe(name),
  );
}

test('a signed-out user starts at Welcome', async () => {
  await renderApp({ user: null });

  await waitForRoute('Welcome');
});

test.each<[Partial<CurrentUser>, string]>([
  [{}, 'MemberSearch'],
  [{ is_registered: false, avatar_hash: null }, 'Registration'],
  [{ avatar_hash: null }, 'DressUp'],
  [{ status: 'suspended' }, 'AccountStatus'],
  [{ status: 'removed' }, 'AccountStatus'],
  [{ role: 'moderator', is_registered: false }, 'Queues'],
])('an account with %j starts at %s', async (attributes, routeName) => {
  await renderApp({ user: createCurrentUser(attributes) });

  await waitForRoute(routeName);
});

test('pressing a tab opens its screen', async () => {
  await renderApp();

  fireEvent.press(await screen.findByRole('button', { name: 'Me' }));

  await waitForRoute('MyPage');
});

test('an offline start without a cached account offers a retry', async () => {
  await renderApp({ isOnline: false });

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
});

test('an offline start continues when the connection returns', async () => {
  const { setOnline } = await renderApp({ isOnline: false });
  await screen.findByRole('button', { name: 'Retry' });

  await setOnline(true);

  await waitForRoute('MemberSearch');
});

test('losing the connection is announced once', async () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
  const { setOnline } = await renderApp();
  fireEvent.press(await screen.findByRole('button', { name: 'Me' }));
  await waitForRoute('MyPage');
  announce.mockClear();

  await setOnline(false);

  expect(
    announce.mock.calls.filter(([message]) => message.includes('offline')),
  ).toHaveLength(1);
});

test('a cold start shows cached content while every request is pending', async () => {
  const user = createCurrentUser();
  const keyValueStorage = createMemoryStorage();
  const server = new FakeServer();
  server.setResponse('POST /search', {
    items: [createMemberCard()],
    next_cursor: null,
    total_count: 1,
  });
  await renderApp({ user, server, adapters: { keyValueStorage } });
  await screen.findByTestId('member-card');
  await waitFor(async () =>
    expect((await keyValueStorage.listKeys()).join()).toContain('"search"'),
  );
  screen.unmount();

  await renderApp({
    user,
    adapters: { keyValueStorage, httpTransport: () => new Promise(() => {}) },
  });

  expect(await screen.findByTestId('member-card')).toBeOnTheScreen();
});

test('the notification press that launched the app opens its screen', async () => {
  const { localNotifications } = createTestAdapters(new FakeServer().transport);
  localNotifications.subscribeToPresses = listener => {
    listener({ kind: 'friend_request' });
    return jest.fn();
  };

  await renderApp({ adapters: { localNotifications } });

  await waitForRoute('FriendRequests');
});
