import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createMemoryStorage } from '../../../dev/adapters/memoryStorage';
import type { ChatBackend } from '../../../dev/chat/ChatBackend';
import {
  closeChatApp,
  openChatList,
  openChatRoom,
  renderChatApp,
  renderChatRoom,
  startChatBackend,
} from '../../../dev/chat/renderChatApp';
import { MESSAGE_PAGE_SIZE, RETAINED_MESSAGE_COUNT } from '../../api/messages';
import type { KeyValueStorage } from '../../device/adapters';
import type { Message } from '../../services/socketEvents';

let backend: ChatBackend;

beforeEach(async () => {
  backend = await startChatBackend();
});

afterEach(() => closeChatApp(backend));

async function readStoredHistory(storage: KeyValueStorage): Promise<Message[]> {
  const key = (await storage.listKeys()).find(name =>
    name.includes('"messages"'),
  );
  const entry = key && (await storage.getItem(key));
  return entry ? JSON.parse(entry).state.data : [];
}

test('a chat of 10,000 messages opens by loading one page', async () => {
  for (let number = 1; number <= 10_000; number++) {
    backend.storePartnerMessage(`Message ${number}`);
  }

  await renderChatRoom(backend);
  await screen.findByRole('button', { name: 'Ren: Message 10000' });

  expect(backend.httpServer.getRequests(backend.historyRoute)).toMatchObject([
    { query: { limit: MESSAGE_PAGE_SIZE } },
  ]);
});

test('scrolling to the oldest loaded message requests the page before it', async () => {
  for (let number = 1; number <= MESSAGE_PAGE_SIZE + 10; number++) {
    backend.storePartnerMessage(`Message ${number}`);
  }
  await renderChatRoom(backend);

  fireEvent(await screen.findByTestId('message-list'), 'endReached');

  await waitFor(() =>
    expect(
      backend.httpServer.getRequests(backend.historyRoute).at(-1)?.query,
    ).toMatchObject({ before_sequence: 11 }),
  );
});

test('a message accepted while the member is reconnecting appears without reopening the chat', async () => {
  await renderChatRoom(backend);

  backend.socketServer.dropConnections();
  backend.storePartnerMessage('Missed');

  expect(
    await screen.findByRole('button', { name: 'Ren: Missed' }),
  ).toBeOnTheScreen();
});

test('a gap in the sequence fetches the missed message', async () => {
  backend.storePartnerMessage('First');
  await renderChatRoom(backend);
  await screen.findByRole('button', { name: 'Ren: First' });

  backend.storePartnerMessage('Missed');
  backend.sendPartnerMessage('Third');

  expect(
    await screen.findByRole('button', { name: 'Ren: Missed' }),
  ).toBeOnTheScreen();
});

test('a cold start shows the stored list and history while every request is pending', async () => {
  const keyValueStorage = createMemoryStorage();
  backend.storePartnerMessage('Hello');
  await renderChatRoom(backend, { adapters: { keyValueStorage } });
  await waitFor(async () =>
    expect(await readStoredHistory(keyValueStorage)).toHaveLength(1),
  );
  screen.unmount();

  await renderChatRoom(backend, {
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
