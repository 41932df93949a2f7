import { expect, test } from 'vitest';
import { PreferencesService } from '../src/accounts/preferences.service.ts';
import type { NewNotification } from '../src/notifications/notifications.repository.ts';
import { NotificationsService } from '../src/notifications/notifications.service.ts';
import { createMember } from './factories/accounts.ts';
import { createNotification } from './factories/notifications.ts';
import { createBlock } from './factories/relationships.ts';
import {
  type TestAccount,
  useTestServer,
  waitForEvent,
} from './support/test-server.ts';

const server = useTestServer();

async function listNotifications(
  member: TestAccount,
  query: Record<string, string> = {},
) {
  return (await server.request('GET', '/notifications', { as: member, query }))
    .body;
}

async function countUnread(member: TestAccount) {
  return (
    await server.request('GET', '/notifications/unread-count', { as: member })
  ).body.unread_count;
}

test('a notification names its actor literally, in both languages', async () => {
  const member = await createMember(server);
  const actor = await createMember(server, { nickname: 'Ke$&a' });

  await createNotification(server, {
    userId: member.id,
    kind: 'friend_request',
    actorId: actor.id,
  });

  expect((await listNotifications(member)).items).toMatchObject([
    {
      actor: { id: actor.id },
      text: {
        en: 'Ke$&a sent you a friend request.',
        ja: expect.stringContaining('Ke$&aさん'),
      },
    },
  ]);
});

test('notifications page from newest to oldest', async () => {
  const member = await createMember(server);
  await createNotification(server, {
    userId: member.id,
    kind: 'photo_approved',
  });
  server.clock.advanceTime(1000);
  await createNotification(server, {
    userId: member.id,
    kind: 'text_approved',
  });

  const firstPage = await listNotifications(member, { limit: '1' });
  const secondPage = await listNotifications(member, {
    cursor: firstPage.next_cursor,
  });

  expect([...firstPage.items, ...secondPage.items]).toMatchObject([
    { kind: 'text_approved' },
    { kind: 'photo_approved' },
  ]);
});

test('a rolled-back transaction leaves no notification', async () => {
  const member = await createMember(server);
  const notification: NewNotification = { userId: member.id, kind: 'warning' };

  const result = server.database.runTransaction(async transaction => {
    await server
      .get(NotificationsService)
      .createNotification(transaction, notification);
    throw new Error('rollback');
  });

  await expect(result).rejects.toThrow('rollback');
  expect(await countUnread(member)).toBe(0);
});

test('a blocked actor’s notification leaves the list and the count', async () => {
  const member = await createMember(server);
  const actor = await createMember(server);
  await createNotification(server, {
    userId: member.id,
    kind: 'post_replied',
    actorId: actor.id,
  });

  await createBlock(server, member, actor);

  expect((await listNotifications(member)).items).toEqual([]);
  expect(await countUnread(member)).toBe(0);
});

test('marking as read leaves a newer notification unread', async () => {
  const member = await createMember(server);
  await createNotification(server, {
    userId: member.id,
    kind: 'photo_approved',
  });
  const [seenNotification] = (await listNotifications(member)).items;
  server.clock.advanceTime(1000);
  await createNotification(server, {
    userId: member.id,
    kind: 'text_approved',
  });

  await server.request('POST', '/notifications/read', {
    as: member,
    body: { through_id: seenNotification.id },
  });

  expect((await listNotifications(member)).items).toMatchObject([
    { is_read: false },
    { is_read: true },
  ]);
});

test.each([
  ['photo_approved', true],
  ['post_replied', false],
  ['warning', false],
] as const)(
  'with review alerts off, the event of %s has is_silent %s',
  async (kind, isSilent) => {
    const member = await createMember(server);
    await server
      .get(PreferencesService)
      .updatePreferences(member.id, { notifies_reviews: false });
    const event = waitForEvent(
      await server.connectSocket(member),
      'notification.new',
    );

    await createNotification(server, { userId: member.id, kind });

    expect(await event).toMatchObject({ kind, is_silent: isSilent });
  },
);

test('the unread count stops at 100', async () => {
  const member = await createMember(server);
  await server.database.query(
    `INSERT INTO notifications (user_id, kind, created_at) SELECT $1, 'warning', now() FROM generate_series(1, 101)`,
    [member.id],
  );

  expect(await countUnread(member)).toBe(100);
});
