import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import type { ChatBackend } from '../../../dev/chat/ChatBackend';
import {
  closeChatApp,
  renderChatRoom,
  startChatBackend,
  typeMessage,
} from '../../../dev/chat/renderChatApp';
import { TEST_USER_ID } from '../../../dev/testing/createTokens';
import * as MessageBubbleModule from './room/MessageBubble';

let backend: ChatBackend;

beforeEach(async () => {
  backend = await startChatBackend();
});

afterEach(() => closeChatApp(backend));

test('typing re-renders no bubble', async () => {
  const renderBubble = jest.spyOn(MessageBubbleModule, 'default');
  backend.storePartnerMessage('Hello');
  await renderChatRoom(backend);
  await screen.findByRole('button', { name: 'Ren: Hello' });
  expect(renderBubble).toHaveBeenCalled();
  renderBubble.mockClear();

  ['H', 'Hi', 'Hi!'].forEach(typeMessage);

  expect(renderBubble).not.toHaveBeenCalled();
  renderBubble.mockRestore();
});

test('a new message renders only its own bubble', async () => {
  const renderBubble = jest.spyOn(MessageBubbleModule, 'default');
  ['One', 'Two', 'Three'].forEach(body => backend.storePartnerMessage(body));
  await renderChatRoom(backend);
  await screen.findByRole('button', { name: 'Ren: Three' });
  renderBubble.mockClear();

  backend.sendPartnerMessage('Four');
  await screen.findByRole('button', { name: 'Ren: Four' });

  const renderedBodies = renderBubble.mock.calls.map(
    ([{ content }]) => content.body,
  );
  expect(new Set(renderedBodies)).toEqual(new Set(['Four']));
  renderBubble.mockRestore();
});

test('a new message is announced to the screen reader', async () => {
  await renderChatRoom(backend);

  backend.sendPartnerMessage('Are you there?');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Ren: Are you there?',
    ),
  );
});

test('a message that arrives in the background is not announced', async () => {
  await renderChatRoom(backend);
  act(() => focusManager.setFocused(false));

  backend.sendPartnerMessage('A secret');
  await screen.findByRole('button', { name: 'Ren: A secret' });
  act(() => focusManager.setFocused(true));

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(
    'Ren: A secret',
  );
});

test('the jump button counts the messages that arrive while older ones are on screen', async () => {
  backend.storePartnerMessage('Old');
  await renderChatRoom(backend);
  fireEvent.scroll(await screen.findByTestId('message-list'), {
    nativeEvent: {
      contentOffset: { y: 900 },
      contentSize: { height: 2000, width: 390 },
      layoutMeasurement: { height: 500, width: 390 },
    },
  });

  backend.sendPartnerMessage('One');
  backend.sendPartnerMessage('Two');

  expect(
    await screen.findByRole('button', { name: 'Jump to 2 new messages' }),
  ).toBeOnTheScreen();
});

test('opening the chat marks its messages as read', async () => {
  backend.storePartnerMessage('Hello');

  await renderChatRoom(backend);

  await waitFor(() =>
    expect(
      backend.socketServer.getReadSequence(
        backend.conversationId,
        TEST_USER_ID,
      ),
    ).toBe(1),
  );
});

test('the header shows that the partner is typing', async () => {
  await renderChatRoom(backend);

  backend.socketServer.publishEvent(TEST_USER_ID, 'typing', {
    conversation_id: backend.conversationId,
  });

  expect(await screen.findByText('typing…')).toBeOnTheScreen();
});
