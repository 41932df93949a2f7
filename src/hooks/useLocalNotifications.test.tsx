import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ChatBackend } from '../../dev/chat/ChatBackend';
import { PARTNER_ID } from '../../dev/chat/chatFactories';
import {
  closeChatApp,
  openChatRoom,
  renderChatApp,
  startChatBackend,
} from '../../dev/chat/renderChatApp';
import { createTestAdapters } from '../../dev/testing/createTestAdapters';
import { TEST_USER_ID } from '../../dev/testing/createTokens';

let backend: ChatBackend;

beforeEach(async () => {
  backend = await startChatBackend();
});

afterEach(() => closeChatApp(backend));

async function renderWithPreferences(preferences: object = {}) {
  backend.httpServer.setResponse('GET /me/preferences', {
    language: 'en',
    notifies_messages: true,
    shows_message_previews: false,
    ...preferences,
  });
  const { adapters } = await renderChatApp(backend);
  return jest.mocked(adapters.localNotifications);
}

test.each([
  [false, 'Sent you a message.'],
  [true, 'Dinner at 7?'],
])(
  'with previews %s, a message notification reads %j',
  async (showsPreviews, body) => {
    const { showNotification } = await renderWithPreferences({
      shows_message_previews: showsPreviews,
    });

    backend.sendPartnerMessage('Dinner at 7?');

    await waitFor(() =>
      expect(showNotification).toHaveBeenCalledWith(
        expect.objectContaining({ title: 'Ren', body }),
      ),
    );
  },
);

test('a muted chat raises the badge without a notification', async () => {
  backend.conversationOverrides = { is_muted: true };
  const { showNotification } = await renderWithPreferences();

  backend.sendPartnerMessage('Hello');
  await screen.findByRole('button', { name: 'Chats, 1 new' });

  expect(showNotification).not.toHaveBeenCalled();
});

test('a message in the open chat shows no notification', async () => {
  const { showNotification } = await renderWithPreferences();
  await openChatRoom();

  backend.sendPartnerMessage('Hello');
  await screen.findByRole('button', { name: 'Ren: Hello' });

  expect(showNotification).not.toHaveBeenCalled();
});

test('pressing a message notification opens its chat', async () => {
  const { subscribeToPresses } = await renderWithPreferences();

  act(() =>
    subscribeToPresses.mock.lastCall?.[0]({
      kind: 'message',
      target_id: backend.conversationId,
    }),
  );

  expect(await screen.findByLabelText('Message Ren')).toBeOnTheScreen();
});

test('pressing a request notification selects the incoming requests', async () => {
  const { subscribeToPresses } = await renderWithPreferences();
  fireEvent.press(await screen.findByRole('button', { name: 'Requests' }));
  fireEvent.press(await screen.findByRole('tab', { name: 'Outgoing' }));

  act(() => subscribeToPresses.mock.lastCall?.[0]({ kind: 'friend_request' }));

  expect(
    await screen.findByRole('tab', { name: 'Incoming', selected: true }),
  ).toBeOnTheScreen();
});

test('an ended chat’s notification is removed', async () => {
  const { cancelNotification } = await renderWithPreferences();

  backend.socketServer.publishEvent(TEST_USER_ID, 'relationship.updated', {
    member_id: PARTNER_ID,
    conversation_id: backend.conversationId,
    stage: 'ended',
  });

  await waitFor(() =>
    expect(cancelNotification).toHaveBeenCalledWith(backend.conversationId),
  );
});

test('a notification press that started the app opens its chat', async () => {
  const { localNotifications } = createTestAdapters(
    backend.httpServer.transport,
  );
  localNotifications.subscribeToPresses = listener => {
    listener({ kind: 'message', target_id: backend.conversationId });
    return jest.fn();
  };

  await renderChatApp(backend, { adapters: { localNotifications } });

  expect(await screen.findByLabelText('Message Ren')).toBeOnTheScreen();
});

test('a push token is registered with the server', async () => {
  const pushToken = { token: 'device-token', platform: 'ios' } as const;
  backend.httpServer.setResponse('PUT /me/device', undefined);

  await renderChatApp(backend, {
    adapters: { pushTokenSource: { getPushToken: async () => pushToken } },
  });

  await waitFor(() =>
    expect(backend.httpServer.getRequests('PUT /me/device')).toMatchObject([
      { body: pushToken },
    ]),
  );
});
