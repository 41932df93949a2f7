import { screen, waitFor } from '@testing-library/react-native';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { renderWithProviders } from '../../../dev/testing/render';
import NotificationCenterScreen from './NotificationCenterScreen';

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

test('opening the list marks it as read, and the new rows stay marked during the visit', async () => {
  const server = new FakeServer();
  server.setResponse('GET /notifications', {
    items: [createNotification('new', false), createNotification('old', true)],
    next_cursor: null,
  });
  server.setResponse('POST /notifications/read', undefined);

  await renderWithProviders(<NotificationCenterScreen />, { server });

  await waitFor(() =>
    expect(server.getRequests('POST /notifications/read')).toMatchObject([
      { body: { through_id: 'new' } },
    ]),
  );
  expect(
    screen.getByRole('button', { name: /^Unread, Notification new/ }),
  ).toBeOnTheScreen();
});
