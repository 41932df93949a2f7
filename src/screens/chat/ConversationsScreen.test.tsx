import { fireEvent, screen } from '@testing-library/react-native';
import { ChatBackend } from '../../../dev/chat/ChatBackend';
import {
  createConversation,
  createMessage,
  PARTNER_ID,
} from '../../../dev/chat/chatFactories';
import {
  closeChatApp,
  openChatList,
  renderChatApp,
} from '../../../dev/chat/renderChatApp';
import { TEST_USER_ID } from '../../../dev/testing/createTokens';

let backend: ChatBackend;

beforeEach(async () => {
  backend = new ChatBackend();
  await backend.socketServer.start();
});

afterEach(() => closeChatApp(backend));

test('a new message updates its row and the tab badge', async () => {
  await renderChatApp(backend);
  await openChatList();

  backend.sendPartnerMessage('Good morning');

  expect(
    await screen.findByRole('button', {
      name: /^Ren, Friend, 1 unread message, Good morning/,
    }),
  ).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', { name: 'Chats, 1 new' }),
  ).toBeOnTheScreen();
});

test('a search in hiragana finds a katakana nickname on a later page', async () => {
  const ren = createConversation();
  const sakura = createConversation({
    id: 'second',
    partner: { ...ren.partner, id: 'sakura', nickname: 'サクラ' },
  });
  backend.httpServer.setResponse('GET /conversations', ({ query }) =>
    query.cursor
      ? { items: [sakura], next_cursor: null }
      : { items: [ren], next_cursor: 'next' },
  );
  await renderChatApp(backend);
  await openChatList();

  fireEvent.press(
    await screen.findByRole('button', { name: 'Search by nickname' }),
  );
  fireEvent.changeText(screen.getByLabelText('Search by nickname'), 'さく');

  expect(
    await screen.findByRole('button', { name: /^サクラ, / }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Ren, / })).toBeNull();
});

test.each([
  ['Ren laughed', PARTNER_ID],
  ['You laughed', TEST_USER_ID],
])('a motion is previewed as "%s"', async (preview, senderId) => {
  backend.conversationOverrides.last_message = createMessage(1, {
    sender_id: senderId,
    type: 'motion',
    body: null,
    motion_code: 'laugh',
  });
  await renderChatApp(backend);

  await openChatList();

  expect(await screen.findByText(preview)).toBeOnTheScreen();
});
