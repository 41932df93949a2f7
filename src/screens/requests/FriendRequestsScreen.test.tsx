import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createMemberCard,
  createRelationship,
} from '../../../dev/testing/createMemberData';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { renderApp } from '../../../dev/testing/render';
import { navigationRef } from '../../navigation/navigationRef';

const REQUEST = {
  ...createMemberCard({ stage: 'requested' }),
  requested_at: '2027-01-10T03:00:00.000Z',
};
const FRIENDSHIP = createRelationship({
  stage: 'friend',
  conversation_id: 'conversation',
});

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

/** Presses Approve, and returns a function that delivers the response. */
async function approveOnSlowNetwork() {
  const server = new FakeServer();
  const items = [REQUEST];
  let resolveRequest = (_body: object) => {};
  server.setResponse('GET /friend-requests', () => ({
    items: [...items],
    next_cursor: null,
  }));
  server.setResponse(
    'POST /relationships/ren/approve',
    () => new Promise(resolve => (resolveRequest = resolve)),
  );
  await renderApp({ server });
  await pressButton('Requests');
  await pressButton('Approve Ren’s request');
  await waitFor(() =>
    expect(server.getRequests('POST /relationships/ren/approve')).toHaveLength(
      1,
    ),
  );

  return async () => {
    items.pop();
    await act(async () => resolveRequest(FRIENDSHIP));
    await screen.findByText('No requests right now', {
      includeHiddenElements: true,
    });
  };
}

test('an approval opens a celebration that names the member', async () => {
  const deliverResponse = await approveOnSlowNetwork();

  await deliverResponse();

  expect(await screen.findByText('You and Ren are now')).toBeOnTheScreen();
});

test('a slow approval does not cover the tab that the member moved to', async () => {
  const deliverResponse = await approveOnSlowNetwork();
  await pressButton('Chats');

  await deliverResponse();

  expect(navigationRef.getCurrentRoute()?.name).toBe('Conversations');
});

test('returning to a list shows a request that arrived meanwhile', async () => {
  const server = new FakeServer();
  server.setResponse('GET /friend-requests', { items: [], next_cursor: null });
  await renderApp({ server });
  await pressButton('Requests');
  await screen.findByText('No requests right now');
  fireEvent.press(screen.getByRole('tab', { name: 'Outgoing' }));
  await screen.findByText('Make the first move');
  server.setResponse('GET /friend-requests', {
    items: [REQUEST],
    next_cursor: null,
  });

  fireEvent.press(screen.getByRole('tab', { name: 'Incoming' }));

  expect(await screen.findByTestId('request-card')).toBeOnTheScreen();
});
