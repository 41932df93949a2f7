import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import type { PreferenceChanges } from '../src/accounts/preferences.schemas.ts';
import { PreferencesService } from '../src/accounts/preferences.service.ts';
import { ConversationsService } from '../src/chat/conversations.service.ts';
import { MessagePushService } from '../src/chat/message-push.service.ts';
import { PushService } from '../src/notifications/push.service.ts';
import { createMember } from './factories/accounts.ts';
import {
  createChat,
  createMessage,
  createSendEvent,
  sendMessage,
} from './factories/chat.ts';
import { createNotification } from './factories/notifications.ts';
import { type TestAccount, useTestServer } from './support/test-server.ts';

const server = useTestServer();

async function registerDevice(
  member: TestAccount,
  token: string = randomUUID(),
) {
  await server.request('PUT', '/me/device', {
    as: member,
    body: { token, platform: 'ios' },
  });
  return token;
}

function updatePreferences(member: TestAccount, changes: PreferenceChanges) {
  return server.get(PreferencesService).updatePreferences(member.id, changes);
}

/** Waits until every push job has completed, then returns the member's pushes. */
async function listPushes(member: TestAccount) {
  await expect
    .poll(
      () =>
        server.database.query(
          "SELECT FROM pgboss.job WHERE name LIKE '%-push' AND state <> 'completed'",
        ),
      { timeout: 30_000 },
    )
    .toEqual([]);
  return server.adapters.pushSender.listPushes(member.id);
}

describe('a device', () => {
  test('is registered with the push sender', async () => {
    const token = await registerDevice(await createMember(server));

    expect(server.adapters.pushSender.registeredDevices).toContainEqual({
      token,
      platform: 'ios',
    });
  });

  test('belongs to the last account that registered its token', async () => {
    const [first, second] = [
      await createMember(server),
      await createMember(server),
    ];

    await registerDevice(second, await registerDevice(first));

    expect(
      await server.get(PushService).hasDevice(server.database, first.id),
    ).toBe(false);
    expect(
      await server.get(PushService).hasDevice(server.database, second.id),
    ).toBe(true);
  });

  test('is removed by signing out', async () => {
    const member = await createMember(server);
    await registerDevice(member);

    await server.request('DELETE', '/auth/session', { as: member });

    expect(
      await server.get(PushService).hasDevice(server.database, member.id),
    ).toBe(false);
  });
});

describe('a notification push', () => {
  test('is in the member’s language', async () => {
    const member = await createMember(server, { language: 'ja' });
    const token = await registerDevice(member);

    await createNotification(server, {
      userId: member.id,
      kind: 'photo_approved',
    });

    expect(await listPushes(member)).toEqual([
      {
        userId: member.id,
        title: 'Yuito',
        body: '写真が承認されました。',
        devices: [{ token, platform: 'ios' }],
        data: { kind: 'photo_approved' },
      },
    ]);
  });

  test('is not sent when its toggle is off', async () => {
    const member = await createMember(server);
    await registerDevice(member);
    await updatePreferences(member, { notifies_reviews: false });

    await createNotification(server, {
      userId: member.id,
      kind: 'photo_approved',
    });

    expect(await listPushes(member)).toEqual([]);
  });

  test('is retried after the gateway fails', async () => {
    const member = await createMember(server);
    await registerDevice(member);
    vi.spyOn(server.adapters.pushSender, 'send').mockRejectedValueOnce(
      new Error('The gateway answered with status 502.'),
    );

    await createNotification(server, { userId: member.id, kind: 'warning' });

    expect(await listPushes(member)).toHaveLength(1);
  });
});

describe('a message push', () => {
  type Chat = Awaited<ReturnType<typeof createChat>>;

  async function createChatWithDevice(isVerified = true) {
    const chat = await createChat(server, {
      sender: { nickname: 'Ren' },
      recipient: { language: 'en', is_verified: isVerified },
    });
    await registerDevice(chat.recipient);
    return chat;
  }

  async function pushMessage({ sender, recipient, conversationId }: Chat) {
    const message = await createMessage(
      server,
      conversationId,
      sender,
      'Dinner at 7?',
    );
    await server.get(MessagePushService).enqueuePush(recipient.id, message.id);
    return listPushes(recipient);
  }

  test('follows a send, and names the sender without the text', async () => {
    const { sender, recipient, conversationId } = await createChatWithDevice();

    await sendMessage(
      await server.connectSocket(sender),
      createSendEvent(conversationId),
    );

    await expect
      .poll(() => server.adapters.pushSender.listPushes(recipient.id))
      .toMatchObject([
        {
          title: 'Ren',
          body: 'Sent you a message.',
          data: { kind: 'message', target_id: conversationId },
        },
      ]);
  });

  test('shows the text when previews are on', async () => {
    const chat = await createChatWithDevice();
    await updatePreferences(chat.recipient, { shows_message_previews: true });

    expect(await pushMessage(chat)).toMatchObject([{ body: 'Dinner at 7?' }]);
  });

  test('shows an unverified member no text, even with previews on', async () => {
    const chat = await createChatWithDevice(false);
    await updatePreferences(chat.recipient, { shows_message_previews: true });

    expect(await pushMessage(chat)).toMatchObject([
      { body: 'Sent you a message.' },
    ]);
  });

  test('is not sent for a muted chat', async () => {
    const chat = await createChatWithDevice();
    await server
      .get(ConversationsService)
      .updateMute(chat.recipient.id, chat.conversationId, true);

    expect(await pushMessage(chat)).toEqual([]);
  });

  test('is not sent when message alerts are off', async () => {
    const chat = await createChatWithDevice();
    await updatePreferences(chat.recipient, { notifies_messages: false });

    expect(await pushMessage(chat)).toEqual([]);
  });

  test('is not sent for a message that was already read', async () => {
    const { sender, recipient, conversationId } = await createChatWithDevice();
    const { id, sequence } = await createMessage(
      server,
      conversationId,
      sender,
    );
    await server
      .get(ConversationsService)
      .markRead(recipient.id, { conversation_id: conversationId, sequence });

    await server.get(MessagePushService).enqueuePush(recipient.id, id);

    expect(await listPushes(recipient)).toEqual([]);
  });
});
