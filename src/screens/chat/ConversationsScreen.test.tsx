import { fireEvent, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import type { ChatBackend } from '../../../dev/chat/ChatBackend';
import {
  createConversation,
  createMessage,
  PARTNER_ID,
} from '../../../dev/chat/chatFactories';
import {
  closeChatApp,
  openChatList,
  renderChatApp,
  startChatBackend,
} from '../../../dev/chat/renderChatApp';
import { TEST_USER_ID } from '../../../dev/testing/createTokens';
import * as PreviewModule from './list/useConversationPreview';

let backend: ChatBackend;

beforeEach(async () => {
  backend = await startChatBackend();
});

afterEach(() => closeChatApp(backend));

/** Lists Ren's conversation after those of `nicknames`. */
function listOtherConversations(...nicknames: string[]) {
  const ren = createConversation({
    id: backend.conversationId,
    last_activity_at: '2020-01-01T00:00:00.000Z',
  });
  const others = nicknames.map(nickname =>
    createConversation({
      id: nickname,
      partner: { ...ren.partner, id: nickname, nickname },
      last_activity_at: '2020-02-01T00:00:00.000Z',
    }),
  );
  backend.httpServer.setResponse('GET /conversations', {
    items: [...others, ren],
    next_cursor: null,
  });
}

test('a new message updates its row', async () => {
  await renderChatApp(backend);
  await openChatList();

  backend.sendPartnerMessage('Good morning');

  expect(
    await screen.findByRole('button', {
      name: /^Ren, Friend, 1 unread message, Good morning/,
    }),
  ).toBeOnTheScreen();
});

test('a new message raises the tab badge', async () => {
  await renderChatApp(backend);

  backend.sendPartnerMessage('Good morning');

  expect(
    await screen.findByRole('button', { name: 'Chats, 1 new' }),
  ).toBeOnTheScreen();
});

test('a conversation that moves to the top re-renders no other row', async () => {
  const renderRow = jest.spyOn(PreviewModule, 'useConversationPreview');
  listOtherConversations('Aoi', 'Mio');
  await renderChatApp(backend);
  await openChatList();
  await screen.findByRole('button', { name: /^Ren, / });
  renderRow.mockClear();

  backend.sendPartnerMessage('Good morning');
  await screen.findByText('Good morning');

  const renderedNames = renderRow.mock.calls.map(
    ([{ partner }]) => partner.nickname,
  );
  expect(new Set(renderedNames)).toEqual(new Set(['Ren']));
  renderRow.mockRestore();
});

test.each([
  [13, 1],
  [14, 0],
])(
  'a friendship of %i days without a message has %i banners',
  async (dayCount, expectedCount) => {
    backend.conversationOverrides.last_activity_at = subDays(
      new Date(),
      dayCount,
    ).toISOString();
    await renderChatApp(backend);

    await openChatList();
    await screen.findByRole('button', { name: /^Ren, / });

    expect(screen.queryAllByText('NEW FRIEND')).toHaveLength(expectedCount);
  },
);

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

test('closing the search lists a conversation that moved up from a later page', async () => {
  const aoi = createConversation({
    id: 'aoi',
    partner: { ...createConversation().partner, id: 'aoi', nickname: 'Aoi' },
  });
  const ren = createConversation({ id: backend.conversationId });
  const setOrder = (first: object, second: object) =>
    backend.httpServer.setResponse('GET /conversations', ({ query }) =>
      query.cursor
        ? { items: [second], next_cursor: null }
        : { items: [first], next_cursor: 'next' },
    );
  setOrder(aoi, ren);
  await renderChatApp(backend);
  await openChatList();
  fireEvent.press(
    await screen.findByRole('button', { name: 'Search by nickname' }),
  );
  await screen.findByRole('button', { name: /^Ren, / });
  setOrder({ ...ren, last_message: createMessage(1, { body: 'Moved' }) }, aoi);

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(await screen.findByText('Moved')).toBeOnTheScreen();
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
