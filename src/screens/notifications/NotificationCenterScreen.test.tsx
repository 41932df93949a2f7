import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { renderApp } from '../../../dev/testing/render';
import { navigationRef } from '../../navigation/navigationRef';

function createNotification(id: string, isRead: boolean) {
  return {
    id,
    kind: 'photo_approved',
    text: { en: `Notification ${id}`, ja: id },
    actor: null,
    target_id: null,
    is_read: isRead,
    created_at: new Date().toISOString(),
  };
}

function createServer() {
  const server = new FakeServer();
  server.setResponse('GET /notifications', {
    items: [createNotification('new', false), createNotification('old', true)],
    next_cursor: null,
  });
  server.setResponse('POST /notifications/read', undefined);
  return server;
}

async function openNotifications(server: FakeServer) {
  await renderApp({ server });
  await screen.findByRole('button', { name: 'Filters' });
  act(() => navigationRef.navigate('NotificationCenter'));
  await waitFor(() =>
    expect(server.getRequests('POST /notifications/read')).toHaveLength(1),
  );
}

function listMarkedIds(server: FakeServer) {
  return server
    .getRequests('POST /notifications/read')
    .map(({ body }) => (body as { through_id: string }).through_id);
}

function pullToRefresh() {
  const controls = screen.UNSAFE_getAllByType(RefreshControl);
  controls.forEach(control => fireEvent(control, 'refresh'));
}

test('opening the list marks it as read', async () => {
  const server = createServer();

  await openNotifications(server);

  expect(listMarkedIds(server)).toEqual(['new']);
});

test('the new rows stay marked during the visit', async () => {
  await openNotifications(createServer());

  expect(
    screen.getByRole('button', { name: /^Unread, Notification new/ }),
  ).toBeOnTheScreen();
});

test('a failed read mark is sent again after the next refetch', async () => {
  const server = createServer();
  server.setError('POST /notifications/read', 503, 'service_unavailable');
  await openNotifications(server);

  pullToRefresh();

  await waitFor(() => expect(listMarkedIds(server)).toEqual(['new', 'new']));
});

test('a notification that arrives while another screen covers the list stays unread', async () => {
  const server = createServer();
  await openNotifications(server);
  act(() => navigationRef.navigate('Favorites'));
  server.setResponse('GET /notifications', {
    items: [createNotification('newer', false)],
    next_cursor: null,
  });

  pullToRefresh();
  await screen.findByText('Notification newer', {
    includeHiddenElements: true,
  });

  expect(listMarkedIds(server)).toEqual(['new']);
});
