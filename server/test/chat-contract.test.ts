import { randomUUID } from 'node:crypto';
import { io, type Socket } from 'socket.io-client';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { InMemoryChatServer } from '../../dev/chat/InMemoryChatServer.ts';
import { createMember } from './factories/accounts.ts';
import {
  createSendEvent,
  recordEvents,
  sendMessage,
} from './factories/chat.ts';
import { createRelationship } from './factories/relationships.ts';
import { useTestServer, waitForEvent } from './support/test-server.ts';

interface ContractMember {
  id: string;
  connectSocket(): Promise<Socket>;
}

interface ChatBackend {
  createMember(isVerified: boolean): Promise<ContractMember>;
  createConversation(
    first: ContractMember,
    second: ContractMember,
  ): Promise<string>;
}

const server = useTestServer();
const standIn = new InMemoryChatServer();

beforeAll(() => standIn.start());
afterAll(() => standIn.stop());

const gatewayBackend: ChatBackend = {
  async createMember(isVerified) {
    const member = await createMember(server, { is_verified: isVerified });
    return { id: member.id, connectSocket: () => server.connectSocket(member) };
  },
  createConversation: async (first, second) =>
    (await createRelationship(server, first, second)).conversationId,
};

const standInBackend: ChatBackend = {
  async createMember(isVerified) {
    const id = randomUUID();
    const token = `header.${Buffer.from(JSON.stringify({ sub: id })).toString(
      'base64url',
    )}.signature`;
    if (!isVerified) {
      standIn.unverifiedIds.add(id);
    }
    async function connectSocket() {
      const socket = io(standIn.url, {
        transports: ['websocket'],
        auth: { token },
        reconnection: false,
        forceNew: true,
      });
      await waitForEvent(socket, 'connect');
      return socket;
    }
    return { id, connectSocket };
  },
  createConversation: async (first, second) =>
    standIn.createConversation(first.id, second.id),
};

describe.each([
  ['the gateway', gatewayBackend],
  ['the in-memory server', standInBackend],
])('%s', (_name, backend) => {
  async function openChat({
    isSenderVerified = true,
    isRecipientVerified = true,
  } = {}) {
    const sender = await backend.createMember(isSenderVerified);
    const recipient = await backend.createMember(isRecipientVerified);
    return {
      sender,
      recipient,
      conversationId: await backend.createConversation(sender, recipient),
      senderSocket: await sender.connectSocket(),
      recipientSocket: await recipient.connectSocket(),
    };
  }

  test('acknowledges a message with its id, sequence and time', async () => {
    const { conversationId, senderSocket } = await openChat();
    const event = createSendEvent(conversationId);

    expect(await sendMessage(senderSocket, event)).toEqual({
      client_id: event.client_id,
      id: expect.any(String),
      sequence: 1,
      sent_at: expect.stringMatching(/^\d{4}-.+Z$/),
    });
  });

  test('delivers a message to the recipient', async () => {
    const { conversationId, sender, senderSocket, recipientSocket } =
      await openChat();
    const delivery = waitForEvent(recipientSocket, 'message.new');

    const ack = await sendMessage(
      senderSocket,
      createSendEvent(conversationId, { body: 'こんにちは' }),
    );

    expect(await delivery).toEqual({
      ...ack,
      conversation_id: conversationId,
      sender_id: sender.id,
      type: 'text',
      body: 'こんにちは',
      motion_code: null,
      photo_id: null,
      is_locked: false,
    });
  });

  test('delivers a message to the sender’s other device', async () => {
    const { conversationId, sender, senderSocket } = await openChat();
    const delivery = waitForEvent(await sender.connectSocket(), 'message.new');

    await sendMessage(senderSocket, createSendEvent(conversationId));

    expect(await delivery).toMatchObject({ body: 'Hello' });
  });

  test('answers a repeated client_id with the first acknowledgement', async () => {
    const { conversationId, senderSocket } = await openChat();
    const event = createSendEvent(conversationId);
    const firstAck = await sendMessage(senderSocket, event);

    expect(await sendMessage(senderSocket, event)).toEqual(firstAck);
  });

  test('delivers a repeated client_id once, and leaves no gap in the sequence', async () => {
    const { conversationId, senderSocket, recipientSocket } = await openChat();
    const deliveries = recordEvents(recipientSocket, 'message.new');
    const event = createSendEvent(conversationId);

    await sendMessage(senderSocket, event);
    await sendMessage(senderSocket, event);
    await sendMessage(senderSocket, createSendEvent(conversationId));

    await expect
      .poll(() => deliveries.map(({ sequence }) => sequence))
      .toEqual([1, 2]);
  });

  test('accepts 1,000 code points outside the Basic Multilingual Plane', async () => {
    const { conversationId, senderSocket } = await openChat();

    const answer = await sendMessage(
      senderSocket,
      createSendEvent(conversationId, { body: '😀'.repeat(1000) }),
    );

    expect(answer.sequence).toBe(1);
  });

  test.each([
    [
      'a body of 1,001 code points',
      { body: 'あ'.repeat(1001) },
      'body_too_long',
    ],
    ['a blank body', { body: ' \n　' }, 'invalid_event'],
    ['a body that is not a string', { body: 7 }, 'invalid_event'],
    ['an unknown type', { type: 'voice' }, 'invalid_event'],
    [
      'an unknown motion',
      { type: 'motion', motion_code: 'backflip' },
      'unknown_motion',
    ],
    [
      'an unknown conversation',
      { conversation_id: randomUUID() },
      'conversation_not_found',
    ],
  ])('refuses %s', async (_description, fields, reason) => {
    const { conversationId, senderSocket } = await openChat();
    const event = createSendEvent(conversationId, fields);

    expect(await sendMessage(senderSocket, event)).toEqual({
      client_id: event.client_id,
      reason,
    });
  });

  test.each([[null], ['text'], [[]], [{}]])(
    'refuses the payload %j',
    async payload => {
      const { senderSocket } = await openChat();

      expect(await sendMessage(senderSocket, payload)).toEqual({
        client_id: null,
        reason: 'invalid_event',
      });
    },
  );

  test('refuses someone else’s conversation as a missing one', async () => {
    const { conversationId } = await openChat();
    const stranger = await backend.createMember(true);

    const answer = await sendMessage(
      await stranger.connectSocket(),
      createSendEvent(conversationId),
    );

    expect(answer.reason).toBe('conversation_not_found');
  });

  test('refuses an unverified sender', async () => {
    const { conversationId, senderSocket } = await openChat({
      isSenderVerified: false,
    });

    const answer = await sendMessage(
      senderSocket,
      createSendEvent(conversationId),
    );

    expect(answer.reason).toBe('verification_required');
  });

  test('gives an unverified recipient nothing that the sender wrote', async () => {
    const { conversationId, senderSocket, recipientSocket } = await openChat({
      isRecipientVerified: false,
    });
    const delivery = waitForEvent(recipientSocket, 'message.new');

    await sendMessage(
      senderSocket,
      createSendEvent(conversationId, {
        body: 'private',
        client_id: 'private',
      }),
    );

    expect(await delivery).toMatchObject({ is_locked: true });
    expect(JSON.stringify(await delivery)).not.toContain('private');
  });

  test('tells the sender what was read, up to the last message', async () => {
    const { conversationId, recipient, senderSocket, recipientSocket } =
      await openChat();
    await sendMessage(senderSocket, createSendEvent(conversationId));

    recipientSocket.emit('read', {
      conversation_id: conversationId,
      sequence: 99,
    });

    expect(await waitForEvent(senderSocket, 'read')).toEqual({
      conversation_id: conversationId,
      reader_id: recipient.id,
      sequence: 1,
    });
  });

  test('relays typing to the partner', async () => {
    const { conversationId, senderSocket, recipientSocket } = await openChat();

    senderSocket.emit('typing', { conversation_id: conversationId });

    expect(await waitForEvent(recipientSocket, 'typing')).toEqual({
      conversation_id: conversationId,
    });
  });
});
