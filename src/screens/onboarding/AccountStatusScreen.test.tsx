import { fireEvent, screen } from '@testing-library/react-native';
import { createCurrentUser } from '../../../dev/testing/createCurrentUser';
import { renderApp } from '../../../dev/testing/render';

// The tab bar's transition timers would otherwise fire between two `act` scopes.
jest.useFakeTimers();

test('a suspension shows when it ends', async () => {
  await renderApp({
    user: createCurrentUser({
      status: 'suspended',
      suspended_until: new Date('2027-02-01T09:30').toISOString(),
    }),
  });

  expect(await screen.findByText('Feb 1, 2027 9:30')).toBeOnTheScreen();
});

test('the reason is shown in words', async () => {
  await renderApp({
    user: createCurrentUser({ status: 'removed', status_reason: 'harassment' }),
  });

  expect(await screen.findByText(/^Harassment/)).toBeOnTheScreen();
});

test('checking again leaves the screen once the account is active', async () => {
  const { server } = await renderApp({
    user: createCurrentUser({ status: 'suspended' }),
  });
  const checkButton = await screen.findByText('Check my status again');
  server.setResponse('GET /me', createCurrentUser());

  fireEvent.press(checkButton);

  expect(await screen.findByLabelText('Search')).toBeOnTheScreen();
});
