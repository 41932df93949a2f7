import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ChatBackend } from '../../../dev/chat/ChatBackend';
import {
  closeChatApp,
  renderChatRoom,
  startChatBackend,
  typeMessage,
} from '../../../dev/chat/renderChatApp';
import { createCurrentUser } from '../../../dev/testing/createCurrentUser';

let backend: ChatBackend;

beforeEach(async () => {
  backend = await startChatBackend();
});

afterEach(() => closeChatApp(backend));

test('a double tap on Send delivers the text once', async () => {
  await renderChatRoom(backend);
  typeMessage(' Hello ');
  const sendButton = screen.getByRole('button', { name: 'Send' });

  act(() => {
    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
  });
  await screen.findByText('Today');

  expect(backend.listBodies()).toEqual(['Hello']);
  expect(screen.getAllByText('Hello')).toHaveLength(1);
});

test('text over the limit stays in the input and cannot be sent', async () => {
  await renderChatRoom(backend);

  typeMessage('あ'.repeat(1001));

  expect(
    screen.getByText('Messages can have up to 1,000 characters.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByLabelText('Message Ren')).toHaveDisplayValue(
    'あ'.repeat(1001),
  );
});

test('a suggested opener is added to the text that the member typed', async () => {
  await renderChatRoom(backend);
  typeMessage('Good evening.');

  fireEvent.press(screen.getByText(/nice to meet you/));

  expect(screen.getByLabelText('Message Ren')).toHaveDisplayValue(
    /^Good evening\. Hi Ren/,
  );
});

test('an unverified member has the verification link instead of the composer', async () => {
  await renderChatRoom(backend, {
    user: createCurrentUser({ verification: 'none' }),
  });

  expect(
    screen.getByRole('link', { name: /Verify your age to send messages/ }),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message Ren')).toBeNull();
});
