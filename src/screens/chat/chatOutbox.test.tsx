import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ChatBackend } from '../../../dev/chat/ChatBackend';
import {
  closeChatApp,
  renderChatRoom,
  startChatBackend,
  typeMessage,
} from '../../../dev/chat/renderChatApp';
import { TEST_USER_ID } from '../../../dev/testing/createTokens';

let backend: ChatBackend;

beforeEach(async () => {
  backend = await startChatBackend();
});

afterEach(() => closeChatApp(backend));

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('an unsent message is deleted when its chat ended while the device was offline', async () => {
  const { setOnline } = await renderChatRoom(backend);
  await setOnline(false);
  typeMessage('Hello');
  pressButton('Send');
  await screen.findByRole('button', { name: 'Retry' });
  backend.httpServer.setError(backend.historyRoute, 404, 'not_found');

  await setOnline(true);

  await waitFor(() =>
    expect(
      screen.queryAllByText('not sent', { includeHiddenElements: true }),
    ).toEqual([]),
  );
});

test('catching up clears a "not sent" message that did arrive', async () => {
  await renderChatRoom(backend);
  backend.socketServer.getSendFault = () => 'lose_ack';

  typeMessage('Hello');
  pressButton('Send');
  await screen.findByText('Today');

  expect(screen.queryByText('not sent')).toBeNull();
  expect(backend.listBodies()).toEqual(['Hello']);
});

test('"Retry all" sends the unsent messages in written order', async () => {
  const { setOnline } = await renderChatRoom(backend);
  await setOnline(false);
  for (const text of ['One', 'Two', 'Three']) {
    typeMessage(text);
    pressButton('Send');
  }
  await screen.findByRole('button', { name: 'Retry all 3 messages' });
  await setOnline(true);

  pressButton('Retry all 3 messages');

  await waitFor(() =>
    expect(backend.listBodies()).toEqual(['One', 'Two', 'Three']),
  );
});

test('a refusal shows its reason and offers no retry', async () => {
  await renderChatRoom(backend);
  backend.socketServer.unverifiedIds.add(TEST_USER_ID);

  typeMessage('Hello');
  pressButton('Send');

  expect(
    await screen.findByText('Verify your age to send messages.'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});
