import { describe, expect, test } from 'vitest';
import { AccountsService } from '../src/accounts/accounts.service.ts';
import { ConversationsService } from '../src/chat/conversations.service.ts';
import { MessageEvidenceService } from '../src/chat/message-evidence.service.ts';
import { RelationshipsService } from '../src/relationships/relationships.service.ts';
import { DAY_MS } from '../src/time/durations.ts';
import { createMember } from './factories/accounts.ts';
import {
  createChat,
  createMessage,
  createMessages,
  getConversation,
  listMessages,
} from './factories/chat.ts';
import { createBlock, createRelationship } from './factories/relationships.ts';
import {
  type TestAccount,
  useTestServer,
  waitForEvent,
} from './support/test-server.ts';

const server = useTestServer();

async function listConversations(
  member: TestAccount,
  query: Record<string, string> = {},
) {
  return (await server.request('GET', '/conversations', { as: member, query }))
    .body;
}

async function countUnread(member: TestAccount) {
  return (
    await server.request('GET', '/conversations/unread-count', { as: member })
  ).body.unread_count;
}

function listSequences(page: { items: { sequence: number }[] }) {
  return page.items.map(({ sequence }) => sequence);
}

function endFriendship(actor: TestAccount, other: TestAccount) {
  return server
    .get(RelationshipsService)
    .performAction(actor.id, other.id, { type: 'unfriend' });
}

describe('the conversation list', () => {
  test('shows a new friend with the tags that both share', async () => {
    const { sender, recipient } = await createChat(server, {
      sender: { tags: ['cooking', 'hiking', 'movies'] },
      recipient: { tags: ['cooking', 'cats', 'reading'] },
    });

    expect((await listConversations(sender)).items).toMatchObject([
      {
        partner: { id: recipient.id },
        stage: 'friend',
        is_requester: true,
        shared_tags: ['cooking'],
        last_message: null,
        unread_count: 0,
      },
    ]);
  });

  test('pages by latest activity', async () => {
    const { sender, conversationId } = await createChat(server);
    const second = await createRelationship(
      server,
      sender,
      await createMember(server),
    );
    await createMessage(server, conversationId, sender);

    const firstPage = await listConversations(sender, { limit: '1' });
    const secondPage = await listConversations(sender, {
      limit: '1',
      cursor: firstPage.next_cursor,
    });

    expect(firstPage.items).toMatchObject([{ id: conversationId }]);
    expect(secondPage).toMatchObject({
      items: [{ id: second.conversationId }],
      next_cursor: null,
    });
  });

  test('has unread counts whose sum is the badge count', async () => {
    const { sender, recipient, conversationId } = await createChat(server);
    const otherFriend = await createMember(server);
    const other = await createRelationship(server, otherFriend, recipient);
    await createMessages(server, conversationId, sender, 3);
    await createMessages(server, other.conversationId, otherFriend, 2);
    await server
      .get(ConversationsService)
      .markRead(recipient.id, { conversation_id: conversationId, sequence: 2 });

    expect((await listConversations(recipient)).items).toMatchObject([
      { unread_count: 2 },
      { unread_count: 1 },
    ]);
    expect(await countUnread(recipient)).toBe(3);
  });

  test('does not count a member’s own messages as unread', async () => {
    const { sender, conversationId } = await createChat(server);
    await createMessages(server, conversationId, sender, 2);

    expect(await countUnread(sender)).toBe(0);
  });

  test('shows an unverified member an unread message, without its text', async () => {
    const { sender, recipient, conversationId } = await createChat(server, {
      recipient: { is_verified: false },
    });
    await createMessage(server, conversationId, sender);

    expect((await listConversations(recipient)).items).toMatchObject([
      { unread_count: 1, last_message: { is_locked: true, body: null } },
    ]);
  });

  test('tells the member’s other devices about a mute', async () => {
    const { sender, conversationId } = await createChat(server);
    const event = waitForEvent(
      await server.connectSocket(sender),
      'conversation.updated',
    );

    await server.request('PATCH', `/conversations/${conversationId}`, {
      as: sender,
      body: { is_muted: true },
    });

    expect(await event).toEqual({ conversation_id: conversationId });
  });

  test('shows that a chat is muted', async () => {
    const { sender, conversationId } = await createChat(server);

    await server.request('PATCH', `/conversations/${conversationId}`, {
      as: sender,
      body: { is_muted: true },
    });

    expect(
      (await getConversation(server, sender, conversationId)).is_muted,
    ).toBe(true);
  });
});

describe('history', () => {
  test('pages from the newest message to the oldest', async () => {
    const { sender, conversationId } = await createChat(server);
    await createMessages(server, conversationId, sender, 3);

    const firstPage = await listMessages(server, sender, conversationId, {
      limit: '2',
    });
    const secondPage = await listMessages(server, sender, conversationId, {
      cursor: firstPage.next_cursor,
    });

    expect([firstPage, secondPage].map(listSequences)).toEqual([[3, 2], [1]]);
  });

  test('returns the messages between two sequences', async () => {
    const { sender, conversationId } = await createChat(server);
    await createMessages(server, conversationId, sender, 5);

    const page = await listMessages(server, sender, conversationId, {
      after_sequence: '2',
      before_sequence: '5',
    });

    expect(listSequences(page)).toEqual([4, 3]);
  });

  test('holds no text for an unverified member', async () => {
    const { sender, recipient, conversationId } = await createChat(server, {
      recipient: { is_verified: false },
    });
    await createMessage(server, conversationId, sender);

    expect(
      (await listMessages(server, recipient, conversationId)).items,
    ).toMatchObject([{ is_locked: true, body: null }]);
  });

  test('is not found by a third member', async () => {
    const { conversationId } = await createChat(server);

    expect(
      (await listMessages(server, await createMember(server), conversationId))
        .code,
    ).toBe('not_found');
  });

  test.each([
    [{ cursor: 'nonsense' }, 'invalid_cursor'],
    [{ after_sequence: '-1' }, 'validation_failed'],
    [{ before_sequence: '99999999999' }, 'validation_failed'],
  ])('refuses the query %j', async (query, code) => {
    const { sender, conversationId } = await createChat(server);

    expect(
      (await listMessages(server, sender, conversationId, query)).code,
    ).toBe(code);
  });
});

describe('an ended chat', () => {
  test.each([
    ['unfriending', endFriendship],
    [
      'a block',
      (actor: TestAccount, other: TestAccount) =>
        createBlock(server, actor, other),
    ],
    [
      'a suspension',
      (actor: TestAccount) =>
        server.database.runTransaction(transaction =>
          server
            .get(AccountsService)
            .setStatus(transaction, actor.id, { status: 'suspended' }),
        ),
    ],
  ])(
    'leaves the list, the badge and the history after %s',
    async (_cause, endChat) => {
      const { sender, recipient, conversationId } = await createChat(server);
      await createMessage(server, conversationId, sender);

      await endChat(sender, recipient);

      expect((await listConversations(recipient)).items).toEqual([]);
      expect(await countUnread(recipient)).toBe(0);
      expect((await listMessages(server, recipient, conversationId)).code).toBe(
        'not_found',
      );
    },
  );

  test('stays hidden when the pair become friends again', async () => {
    const { sender, recipient, conversationId } = await createChat(server);
    await createMessage(server, conversationId, sender);
    await endFriendship(sender, recipient);
    server.clock.advanceTime(DAY_MS);

    const renewed = await createRelationship(server, sender, recipient);

    expect((await listConversations(recipient)).items).toMatchObject([
      { id: renewed.conversationId, last_message: null },
    ]);
  });

  test('gives a report its last 50 messages', async () => {
    const { sender, recipient, conversationId } = await createChat(server);
    const messages = await createMessages(server, conversationId, sender, 52);
    await endFriendship(sender, recipient);

    expect(
      await server
        .get(MessageEvidenceService)
        .listFinalMessages(server.database, recipient.id, sender.id),
    ).toEqual(messages.slice(2));
  });
});

describe('a reported message', () => {
  test('comes with the 20 messages before it', async () => {
    const { sender, recipient, conversationId } = await createChat(server);
    const earlierMessages = await createMessages(
      server,
      conversationId,
      sender,
      22,
    );
    const reportedMessage = await createMessage(server, conversationId, sender);
    await createMessage(server, conversationId, sender);

    expect(
      await server
        .get(MessageEvidenceService)
        .findMessageEvidence(server.database, recipient.id, reportedMessage.id),
    ).toEqual({
      reportedMessage,
      precedingMessages: earlierMessages.slice(2),
    });
  });

  test('is found only by its recipient', async () => {
    const { sender, conversationId } = await createChat(server);
    const message = await createMessage(server, conversationId, sender);
    const stranger = await createMember(server);

    for (const reporter of [sender, stranger]) {
      expect(
        await server
          .get(MessageEvidenceService)
          .findMessageEvidence(server.database, reporter.id, message.id),
      ).toBeUndefined();
    }
  });
});
