import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createMemoryStorage } from '../../../dev/adapters/memoryStorage';
import { ChatBackend } from '../../../dev/chat/ChatBackend';
import { PARTNER_ID } from '../../../dev/chat/chatFactories';
import {
  closeChatApp,
  openChatList,
  openChatRoom,
  renderChatApp,
} from '../../../dev/chat/renderChatApp';
import { createCurrentUser } from '../../../dev/testing/createCurrentUser';
import { createRelationship } from '../../../dev/testing/createMemberData';
import { TEST_USER_ID } from '../../../dev/testing/createTokens';
import type { RenderOptions } from '../../../dev/testing/render';
import { MESSAGE_PAGE_SIZE, RETAINED_MESSAGE_COUNT } from '../../api/messages';
import type { KeyValueStorage } from '../../device/adapters';
import type { Message } from '../../services/socketEvents';
import * as MessageBubbleModule from './room/MessageBubble';

let backend: ChatBackend;

beforeEach(async () => {
  backend = new ChatBackend();
  await backend.socketServer.start();
});

afterEach(() => closeChatApp(backend));

async function renderChatRoom(options?: RenderOptions) {
  const environment = await renderChatApp(backend, options);
  await openChatRoom();
  return environment;
}

function typeText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message Ren'), text);
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function publishStage(stage: 'friend' | 'special') {
  backend.conversationOverrides.stage = stage;
  backend.socketServer.publishEvent(TEST_USER_ID, 'relationship.updated', {
    member_id: PARTNER_ID,
    conversation_id: backend.conversationId,
    stage,
  });
}

function storeFacePhoto() {
  return backend.socketServer.storeMessage(backend.conversationId, PARTNER_ID, {
    type: 'face_share',
    photo_id: 'photo',
  });
}

async function readStoredHistory(storage: KeyValueStorage): Promise<Message[]> {
  const key = (await storage.listKeys()).find(name =>
    name.includes('"messages"'),
  );
  const entry = key && (await storage.getItem(key));
  return entry ? JSON.parse(entry).state.data : [];
}

test('a double tap on Send delivers the text once', async () => {
  await renderChatRoom();
  typeText(' Hello ');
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
  await renderChatRoom();

  typeText('あ'.repeat(1001));

  expect(
    screen.getByText('Messages can have up to 1,000 characters.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByLabelText('Message Ren')).toHaveDisplayValue(
    'あ'.repeat(1001),
  );
});

test('typing re-renders no bubble', async () => {
  const renderBubble = jest.spyOn(MessageBubbleModule, 'default');
  backend.storePartnerMessage('Hello');
  await renderChatRoom();
  await screen.findByRole('button', { name: 'Ren: Hello' });
  expect(renderBubble).toHaveBeenCalled();
  renderBubble.mockClear();

  ['H', 'Hi', 'Hi!'].forEach(typeText);

  expect(renderBubble).not.toHaveBeenCalled();
  renderBubble.mockRestore();
});

test('a new message renders only its own bubble', async () => {
  const renderBubble = jest.spyOn(MessageBubbleModule, 'default');
  ['One', 'Two', 'Three'].forEach(body => backend.storePartnerMessage(body));
  await renderChatRoom();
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
  await renderChatRoom();

  backend.sendPartnerMessage('Are you there?');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Ren: Are you there?',
    ),
  );
});

test('a message that arrives in the background is not announced', async () => {
  await renderChatRoom();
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
  await renderChatRoom();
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

test('a cold start shows the stored list and history while every request is pending', async () => {
  const keyValueStorage = createMemoryStorage();
  backend.storePartnerMessage('Hello');
  await renderChatRoom({ adapters: { keyValueStorage } });
  await waitFor(async () =>
    expect(await readStoredHistory(keyValueStorage)).toHaveLength(1),
  );
  screen.unmount();

  await renderChatRoom({
    adapters: { keyValueStorage, httpTransport: () => new Promise(() => {}) },
  });

  expect(
    await screen.findByRole('button', { name: 'Ren: Hello' }),
  ).toBeOnTheScreen();
});

test('a burst of messages to a closed chat is added to its stored history', async () => {
  const keyValueStorage = createMemoryStorage();
  backend.storePartnerMessage('One');
  await renderChatApp(backend, { adapters: { keyValueStorage } });

  backend.sendPartnerMessage('Two');
  backend.sendPartnerMessage('Three');

  await waitFor(async () =>
    expect(await readStoredHistory(keyValueStorage)).toMatchObject([
      { body: 'Three' },
      { body: 'Two' },
      { body: 'One' },
    ]),
  );
});

test('a closed chat stores only its newest messages', async () => {
  const keyValueStorage = createMemoryStorage();
  const messageCount = RETAINED_MESSAGE_COUNT + 5;
  await renderChatApp(backend, { adapters: { keyValueStorage } });
  backend.sendPartnerMessage('Message 1');
  await waitFor(async () =>
    expect(await readStoredHistory(keyValueStorage)).toHaveLength(1),
  );

  for (let number = 2; number <= messageCount; number++) {
    backend.sendPartnerMessage(`Message ${number}`);
  }
  await waitFor(async () =>
    expect((await readStoredHistory(keyValueStorage))[0]?.sequence).toBe(
      messageCount,
    ),
  );

  expect(await readStoredHistory(keyValueStorage)).toHaveLength(
    RETAINED_MESSAGE_COUNT,
  );
});

test('a step back hides a face photo while the refetch is pending', async () => {
  backend.conversationOverrides.stage = 'special';
  storeFacePhoto();
  await renderChatRoom();
  await screen.findByRole('button', { name: 'Ren: Face photo' });
  backend.httpServer.setResponse(
    `GET /conversations/${backend.conversationId}`,
    () => new Promise(() => {}),
  );

  publishStage('friend');

  expect(
    await screen.findByText('Face photos are for special friends'),
  ).toBeOnTheScreen();
});

test('a withheld face photo returns when the pair are special friends again', async () => {
  const message = storeFacePhoto();
  backend.httpServer.setResponse(backend.historyRoute, ({ query }) => ({
    items:
      query.after_sequence === 0
        ? [
            {
              ...message,
              photo_id: backend.conversationOverrides.stage
                ? message.photo_id
                : null,
            },
          ]
        : [],
    next_cursor: null,
  }));
  await renderChatRoom();
  await screen.findByText('Face photos are for special friends');

  publishStage('special');

  expect(
    await screen.findByRole('button', { name: 'Ren: Face photo' }),
  ).toBeOnTheScreen();
});

test('a stage rise opens the celebration while the history is loading', async () => {
  const relationshipRoute = `GET /relationships/${PARTNER_ID}`;
  backend.storePartnerMessage('Hello');
  backend.httpServer.setResponse(
    backend.historyRoute,
    () => new Promise(() => {}),
  );
  backend.httpServer.setResponse(
    relationshipRoute,
    createRelationship({
      stage: 'friend',
      friends_since: '2020-01-01T00:00:00.000Z',
    }),
  );
  await renderChatRoom();
  await screen.findByText(/^Friends for/);
  backend.httpServer.setResponse(
    relationshipRoute,
    createRelationship({ stage: 'special' }),
  );

  publishStage('special');

  expect(await screen.findByText('Second knot tied')).toBeOnTheScreen();
});

test('a chat of 10,000 messages opens by loading one page', async () => {
  for (let number = 1; number <= 10_000; number++) {
    backend.storePartnerMessage(`Message ${number}`);
  }

  await renderChatRoom();
  await screen.findByRole('button', { name: 'Ren: Message 10000' });

  expect(backend.httpServer.getRequests(backend.historyRoute)).toMatchObject([
    { query: { limit: MESSAGE_PAGE_SIZE } },
  ]);
});

test('scrolling to the oldest loaded message requests the page before it', async () => {
  for (let number = 1; number <= MESSAGE_PAGE_SIZE + 10; number++) {
    backend.storePartnerMessage(`Message ${number}`);
  }
  await renderChatRoom();

  fireEvent(await screen.findByTestId('message-list'), 'endReached');

  await waitFor(() =>
    expect(
      backend.httpServer.getRequests(backend.historyRoute).at(-1)?.query,
    ).toMatchObject({ before_sequence: 11 }),
  );
});

test('a message accepted while the member is reconnecting appears without reopening the chat', async () => {
  await renderChatRoom();

  backend.socketServer.dropConnections();
  backend.storePartnerMessage('Missed');

  expect(
    await screen.findByRole('button', { name: 'Ren: Missed' }),
  ).toBeOnTheScreen();
});

test('a gap in the sequence fetches the missed message', async () => {
  backend.storePartnerMessage('First');
  await renderChatRoom();
  await screen.findByRole('button', { name: 'Ren: First' });

  backend.storePartnerMessage('Missed');
  backend.sendPartnerMessage('Third');

  expect(
    await screen.findByRole('button', { name: 'Ren: Missed' }),
  ).toBeOnTheScreen();
});

test('a message that arrived while its chat was closed is readable offline', async () => {
  const { setOnline } = await renderChatApp(backend);
  await openChatList();
  backend.sendPartnerMessage('Platform 3');
  await screen.findByText('Platform 3');
  await setOnline(false);

  await openChatRoom();

  expect(
    await screen.findByRole('button', { name: 'Ren: Platform 3' }),
  ).toBeOnTheScreen();
});

test('an unsent message is deleted when its chat ended while the device was offline', async () => {
  const { setOnline } = await renderChatRoom();
  await setOnline(false);
  typeText('Hello');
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
  await renderChatRoom();
  backend.socketServer.getSendFault = () => 'lose_ack';

  typeText('Hello');
  pressButton('Send');
  await screen.findByText('Today');

  expect(screen.queryByText('not sent')).toBeNull();
  expect(backend.listBodies()).toEqual(['Hello']);
});

test('"Retry all" sends the unsent messages in written order', async () => {
  const { setOnline } = await renderChatRoom();
  await setOnline(false);
  for (const text of ['One', 'Two', 'Three']) {
    typeText(text);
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
  await renderChatRoom();
  backend.socketServer.unverifiedIds.add(TEST_USER_ID);

  typeText('Hello');
  pressButton('Send');

  expect(
    await screen.findByText('Verify your age to send messages.'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('opening the chat marks its messages as read', async () => {
  backend.storePartnerMessage('Hello');

  await renderChatRoom();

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
  await renderChatRoom();

  backend.socketServer.publishEvent(TEST_USER_ID, 'typing', {
    conversation_id: backend.conversationId,
  });

  expect(await screen.findByText('typing…')).toBeOnTheScreen();
});

test('the header names a stage above friend', async () => {
  backend.conversationOverrides.stage = 'special';
  backend.httpServer.setResponse(`GET /relationships/${PARTNER_ID}`, {
    stage: 'special',
    friends_since: '2027-01-01T00:00:00.000Z',
    proposal: null,
  });

  await renderChatRoom();

  expect(
    await screen.findByRole('button', { name: 'View Ren’s profile' }),
  ).toHaveTextContent(/Special friend$/);
});

test('a suggested opener is added to the text that the member typed', async () => {
  await renderChatRoom();
  typeText('Good evening.');

  fireEvent.press(screen.getByText(/nice to meet you/));

  expect(screen.getByLabelText('Message Ren')).toHaveDisplayValue(
    /^Good evening\. Hi Ren/,
  );
});

test('an unverified member has the verification link instead of the composer', async () => {
  await renderChatRoom({ user: createCurrentUser({ verification: 'none' }) });

  expect(
    screen.getByRole('link', { name: /Verify your age to send messages/ }),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message Ren')).toBeNull();
});
