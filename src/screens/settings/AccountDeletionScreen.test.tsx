import { act, fireEvent, screen } from '@testing-library/react-native';
import { createCurrentUser } from '../../../dev/testing/createCurrentUser';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { renderApp } from '../../../dev/testing/render';
import { navigationRef } from '../../navigation/navigationRef';

// The tab bar's transition timers would otherwise fire between two `act` scopes.
jest.useFakeTimers();

async function openAsSuspendedMember() {
  const environment = await renderApp({
    user: createCurrentUser({ status: 'suspended' }),
  });
  fireEvent.press(await screen.findByText('Delete my account'));
  await screen.findByText('What happens');
  return environment;
}

async function confirmDeletion() {
  fireEvent.press(screen.getByRole('checkbox'));
  fireEvent.press(screen.getByRole('button', { name: 'Delete my account' }));
  fireEvent.press(await screen.findByText('Delete'));
}

test('deletion is disabled until it is acknowledged', async () => {
  await openAsSuspendedMember();

  expect(
    screen.getByRole('button', { name: 'Delete my account' }),
  ).toBeDisabled();
});

test('deletion signs out and removes the tokens', async () => {
  const { server, adapters } = await openAsSuspendedMember();
  server.setResponse('DELETE /me', {});

  await confirmDeletion();

  expect(
    await screen.findByText(/^Your account has been deleted/),
  ).toBeOnTheScreen();
  expect(await adapters.tokenStorage.readValue()).toBeNull();
});

test('a failed deletion shows the cause and stays signed in', async () => {
  const { server, adapters } = await openAsSuspendedMember();
  server.setError('DELETE /me', 503, 'service_unavailable');

  await confirmDeletion();

  expect(await screen.findByText(/unavailable right now/)).toBeOnTheScreen();
  expect(await adapters.tokenStorage.readValue()).not.toBeNull();
});

test('unused paid points are warned about', async () => {
  const server = new FakeServer();
  server.setResponse('GET /me/wallet', {
    paid_points: 1200,
    free_points: 40,
    points: 1240,
    recycle_tokens: 0,
    daily_bonus: { points: 25, is_available: false },
  });
  await renderApp({ server });
  await screen.findByLabelText('Search');

  await act(async () => navigationRef.navigate('AccountDeletion'));

  expect(
    await screen.findByText('Unused paid points: 1,200'),
  ).toBeOnTheScreen();
});
