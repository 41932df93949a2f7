import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createCurrentUser } from '../../dev/testing/createCurrentUser';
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
