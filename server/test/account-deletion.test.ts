import { expect, test } from 'vitest';
import {
  deleteAccount,
  reportProfile,
  runRetentionAfter,
} from './factories/account-deletion.ts';
import {
  createMember,
  createModerator,
  createUnregisteredAccount,
  openSession,
} from './factories/accounts.ts';
import { createChat, createMessage } from './factories/chat.ts';
import { createPost } from './factories/community.ts';
import { createMemberWithBalances } from './factories/shop.ts';
import { useTestServer, waitForEvent } from './support/test-server.ts';

const server = useTestServer();

test('a member who sends abuse, blocks the recipient and deletes the account can still be reported with the messages', async () => {
  const { sender, recipient, conversationId } = await createChat(server, {
    sender: { nickname: 'Troll' },
  });
  await createMessage(server, conversationId, sender, 'Something abusive');
  await server.request('PUT', `/blocks/${recipient.id}`, { as: sender });
  await deleteAccount(server, sender);
  await runRetentionAfter(server, 29);

  const report = await reportProfile(server, recipient, sender);

  const snapshot = await server.request(
    'GET',
    `/moderation/reports/${report.id}/snapshot`,
    {
      as: await createModerator(server),
    },
  );
  expect(snapshot.body).toMatchObject({
    nickname: 'Troll',
    messages: [{ body: 'Something abusive', is_from_target: true }],
  });
});

test('a friend finds the deleted member among their ended connections', async () => {
  const { sender, recipient } = await createChat(server, {
    sender: { nickname: 'Mika' },
  });

  await deleteAccount(server, sender);

  const response = await server.request('GET', '/ended-connections', {
    as: recipient,
  });
  expect(response.body.items).toMatchObject([
    { member_id: sender.id, nickname: 'Mika' },
  ]);
});

test('the profile, chat and posts of a deleted member are gone at once', async () => {
  const { sender, recipient, conversationId } = await createChat(server);
  const post = await createPost(server, sender);

  await deleteAccount(server, sender);

  for (const path of [
    `/members/${sender.id}`,
    `/conversations/${conversationId}`,
    `/posts/${post.id}`,
  ]) {
    expect(
      (await server.request('GET', path, { as: recipient })).status,
      path,
    ).toBe(404);
  }
});

test('deletion signs out every device', async () => {
  const member = await createMember(server);
  const otherDevice = await openSession(server, member);

  await deleteAccount(server, member);

  expect(
    (await server.request('GET', '/me', { as: otherDevice })).body.code,
  ).toBe('session_ended');
});

test('deletion closes the member’s socket', async () => {
  const member = await createMember(server);
  const disconnection = waitForEvent(
    await server.connectSocket(member),
    'disconnect',
  );

  await deleteAccount(server, member);

  expect(await disconnection).toBe('io server disconnect');
});

test.each(['suspended', 'removed'] as const)(
  'a %s member can delete the account',
  async status => {
    const member = await createMember(server, { status });

    expect((await deleteAccount(server, member)).status).toBe(204);
  },
);

test('an account that never registered can be deleted', async () => {
  const account = await createUnregisteredAccount(server);

  expect((await deleteAccount(server, account)).status).toBe(204);
});

test('a moderator cannot delete their account', async () => {
  const moderator = await createModerator(server);

  expect((await deleteAccount(server, moderator)).status).toBe(403);
});

test('the purchase ledger outlives the account', async () => {
  const member = await createMemberWithBalances(server, { paid_points: 300 });

  await deleteAccount(server, member);

  const { paid_points } = await server.database.getRow<{ paid_points: number }>(
    'SELECT sum(paid_points) AS paid_points FROM ledger_entries WHERE user_id = $1',
    [member.id],
  );
  expect(paid_points).toBe(300);
});

test('two friends can delete their accounts at the same time', async () => {
  const { sender, recipient } = await createChat(server);

  const responses = await Promise.all([
    deleteAccount(server, sender),
    deleteAccount(server, recipient),
  ]);

  expect(responses.map(response => response.status)).toEqual([204, 204]);
});
