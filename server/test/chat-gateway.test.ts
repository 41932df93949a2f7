import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { PreferencesService } from '../src/accounts/preferences.service.ts';
import { ConversationsService } from '../src/chat/conversations.service.ts';
import {
  FLOOD_WINDOW_MS,
  MAX_EVENTS_PER_WINDOW,
} from '../src/chat/flood-limiter.ts';
import { RelationshipsService } from '../src/relationships/relationships.service.ts';
import {
  createChat,
  createMessage,
  createSendEvent,
  getConversation,
  listMessages,
  recordEvents,
  sendMessage,
} from './factories/chat.ts';
import { createPhoto } from './factories/photos.ts';
import { createBlock } from './factories/relationships.ts';
import {
  type TestAccount,
  useTestServer,
  waitForEvent,
} from './support/test-server.ts';

const server = useTestServer();

describe('sending', () => {
  test('is refused on an open socket once the recipient blocks the sender', async () => {
    const { sender, recipient, conversationId } = await createChat(server);
    const socket = await server.connectSocket(sender);
    await createBlock(server, recipient, sender);

    expect(
      (await sendMessage(socket, createSendEvent(conversationId))).reason,
    ).toBe('conversation_not_found');
  });

  test('keeps both members’ messages when they pick the same client_id', async () => {
    const { sender, recipient, conversationId } = await createChat(server);
    const event = createSendEvent(conversationId);
    await sendMessage(await server.connectSocket(sender), event);

    expect(
      (await sendMessage(await server.connectSocket(recipient), event))
        .sequence,
    ).toBe(2);
  });

  test.each(['a\0b', 'a\ud800b'])(
    'refuses the body %j, which PostgreSQL cannot store',
    async body => {
      const { sender, conversationId } = await createChat(server);

      const answer = await sendMessage(
        await server.connectSocket(sender),
        createSendEvent(conversationId, { body }),
      );

      expect(answer.reason).toBe('invalid_event');
    },
  );

  test.each(['read', 'typing', 'unknown.event'])(
    'answers a malformed %s event with an error',
    async eventName => {
      const { sender } = await createChat(server);
      const socket = await server.connectSocket(sender);

      socket.emit(eventName, { conversation_id: 7 });

      expect(await waitForEvent(socket, 'message.error')).toEqual({
        client_id: null,
        reason: 'invalid_event',
      });
    },
  );

  test('is refused past the flood limit, until the next window', async () => {
    const { sender, conversationId } = await createChat(server);
    const socket = await server.connectSocket(sender);
    const event = createSendEvent(conversationId);
    for (let count = 0; count < MAX_EVENTS_PER_WINDOW; count++) {
      socket.emit('typing', { conversation_id: conversationId });
    }

    const refusal = await sendMessage(socket, event);
    server.clock.advanceTime(FLOOD_WINDOW_MS);
    const ack = await sendMessage(socket, event);

    expect([refusal.reason, ack.sequence]).toEqual(['rate_limited', 1]);
  });

  test('stores each message once and in written order, whatever is lost or repeated', async () => {
    const faultsArbitrary = fc.array(
      fc.array(fc.constantFrom('disconnect', 'concurrent_retry'), {
        maxLength: 2,
      }),
      { minLength: 3, maxLength: 10 },
    );

    async function sendWithFaults(
      member: TestAccount,
      conversationId: string,
      faultsByMessage: string[][],
    ) {
      const socket = await server.connectSocket(member);
      for (const [index, faults] of faultsByMessage.entries()) {
        const event = createSendEvent(conversationId, { body: String(index) });
        const faultySockets = await Promise.all(
          faults.map(() => server.connectSocket(member)),
        );
        faultySockets.forEach((faultySocket, faultIndex) => {
          faultySocket.emit('message.send', event);
          if (faults[faultIndex] === 'disconnect') {
            faultySocket.close();
          }
        });
        await sendMessage(socket, event);
      }
    }

    await fc.assert(
      fc.asyncProperty(
        faultsArbitrary,
        faultsArbitrary,
        async (senderFaults, recipientFaults) => {
          const { sender, recipient, conversationId } = await createChat(
            server,
          );

          await Promise.all([
            sendWithFaults(sender, conversationId, senderFaults),
            sendWithFaults(recipient, conversationId, recipientFaults),
          ]);

          const { items } = await listMessages(server, sender, conversationId);
          const messages: {
            sender_id: string;
            body: string;
            sequence: number;
          }[] = items.toReversed();
          const listBodies = (member: TestAccount) =>
            messages
              .filter(({ sender_id }) => sender_id === member.id)
              .map(({ body }) => Number(body));
          expect(listBodies(sender)).toEqual([...senderFaults.keys()]);
          expect(listBodies(recipient)).toEqual([...recipientFaults.keys()]);
          expect(messages.map(({ sequence }) => sequence - 1)).toEqual([
            ...messages.keys(),
          ]);
          expect(
            (await listMessages(server, recipient, conversationId)).items,
          ).toEqual(items);
        },
      ),
      { seed: 5, numRuns: 12 },
    );
  });
});

describe('sharing a face photo', () => {
  async function sharePhoto(
    sender: TestAccount,
    conversationId: string,
    photo: { id: string },
  ) {
    return sendMessage(
      await server.connectSocket(sender),
      createSendEvent(conversationId, {
        type: 'face_share',
        photo_id: photo.id,
      }),
    );
  }

  test('shows a special friend the photo', async () => {
    const { sender, recipient, conversationId } = await createChat(server, {
      stage: 'special',
    });
    const photo = await createPhoto(server, sender);

    await sharePhoto(sender, conversationId, photo);

    expect(
      (await listMessages(server, recipient, conversationId)).items,
    ).toMatchObject([{ type: 'face_share', photo_id: photo.id, body: null }]);
  });

  test('is refused between friends', async () => {
    const { sender, conversationId } = await createChat(server);

    expect(
      (
        await sharePhoto(
          sender,
          conversationId,
          await createPhoto(server, sender),
        )
      ).reason,
    ).toBe('photo_not_shareable');
  });

  test.each([
    { review: 'pending' },
    { review: 'rejected' },
    { kind: 'sub' },
  ] as const)('is refused for a photo with %j', async options => {
    const { sender, conversationId } = await createChat(server, {
      stage: 'special',
    });

    expect(
      (
        await sharePhoto(
          sender,
          conversationId,
          await createPhoto(server, sender, options),
        )
      ).reason,
    ).toBe('photo_not_shareable');
  });

  test('is refused for the partner’s photo', async () => {
    const { sender, recipient, conversationId } = await createChat(server, {
      stage: 'special',
    });

    expect(
      (
        await sharePhoto(
          sender,
          conversationId,
          await createPhoto(server, recipient),
        )
      ).reason,
    ).toBe('photo_not_shareable');
  });

  test('is withdrawn from the history by stepping back', async () => {
    const { sender, recipient, conversationId } = await createChat(server, {
      stage: 'special',
    });
    await sharePhoto(sender, conversationId, await createPhoto(server, sender));

    await server
      .get(RelationshipsService)
      .performAction(sender.id, recipient.id, {
        type: 'step_back',
        fromStage: 'special',
      });

    expect(
      (await listMessages(server, recipient, conversationId)).items,
    ).toMatchObject([{ type: 'face_share', photo_id: null }]);
  });
});

describe('read marks and typing', () => {
  function markRead(
    reader: TestAccount,
    conversationId: string,
    sequence: number,
  ) {
    return server
      .get(ConversationsService)
      .markRead(reader.id, { conversation_id: conversationId, sequence });
  }

  test('a read mark never moves back', async () => {
    const { sender, recipient, conversationId } = await createChat(server);
    await createMessage(server, conversationId, sender);
    await createMessage(server, conversationId, sender);

    await markRead(recipient, conversationId, 2);
    await markRead(recipient, conversationId, 1);

    expect(
      (await getConversation(server, sender, conversationId))
        .partner_read_sequence,
    ).toBe(2);
  });

  test('an unverified member’s messages stay unread', async () => {
    const { sender, recipient, conversationId } = await createChat(server, {
      recipient: { is_verified: false },
    });
    await createMessage(server, conversationId, sender);

    await markRead(recipient, conversationId, 1);

    expect(
      (await getConversation(server, recipient, conversationId)).unread_count,
    ).toBe(1);
  });

  test('with read marks off, only the reader’s own devices learn of the read', async () => {
    const { sender, recipient, conversationId } = await createChat(server);
    await server
      .get(PreferencesService)
      .updatePreferences(recipient.id, { sends_read_marks: false });
    const senderSocket = await server.connectSocket(sender);
    const senderEvents = recordEvents(senderSocket, 'read');
    const ownEvent = waitForEvent(
      await server.connectSocket(recipient),
      'read',
    );
    await createMessage(server, conversationId, sender);

    await markRead(recipient, conversationId, 1);
    // The acknowledgement follows any event that was emitted to this socket earlier.
    await sendMessage(senderSocket, createSendEvent(conversationId));

    expect(await ownEvent).toMatchObject({ sequence: 1 });
    expect(senderEvents).toEqual([]);
  });

  test('with read marks off, the partner’s conversation shows nothing as read', async () => {
    const { sender, recipient, conversationId } = await createChat(server);
    await server
      .get(PreferencesService)
      .updatePreferences(recipient.id, { sends_read_marks: false });
    await createMessage(server, conversationId, sender);

    await markRead(recipient, conversationId, 1);

    expect(
      (await getConversation(server, sender, conversationId))
        .partner_read_sequence,
    ).toBe(0);
  });

  test('with the typing indicator off, the partner receives none', async () => {
    const { sender, recipient, conversationId } = await createChat(server);
    await server
      .get(PreferencesService)
      .updatePreferences(sender.id, { sends_typing_indicator: false });
    const recipientSocket = await server.connectSocket(recipient);
    const typingEvents = recordEvents(recipientSocket, 'typing');

    await server
      .get(ConversationsService)
      .publishTyping(sender.id, conversationId);
    await sendMessage(recipientSocket, createSendEvent(conversationId));

    expect(typingEvents).toEqual([]);
  });
});
