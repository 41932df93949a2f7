import { expect, test } from 'vitest';
import { BATCH_SIZE } from '../src/retention/retention-rules.ts';
import {
  changeIdentifier,
  createEmailAddress,
  deleteAccount,
  listTablesContaining,
  reportProfile,
  requestCode,
  runRetentionAfter,
} from './factories/account-deletion.ts';
import {
  createMember,
  createModerator,
  createUnregisteredAccount,
} from './factories/accounts.ts';
import { createChat, createMessage, createMessages } from './factories/chat.ts';
import { createPost, createReply } from './factories/community.ts';
import { createSupportRequest } from './factories/moderation.ts';
import { createPhoto, listStoredFiles } from './factories/photos.ts';
import { createBlock } from './factories/relationships.ts';
import { createVerification } from './factories/verification.ts';
import { useTestServer } from './support/test-server.ts';

const server = useTestServer();

async function countRows(source: string, parameters: unknown[] = []) {
  const { count } = await server.database.getRow<{ count: number }>(
    `SELECT count(*) FROM ${source}`,
    parameters,
  );
  return count;
}

/** Creates a member who has used every feature that stores personal data. `marker` is in each of their texts. */
async function createActiveMember(marker: string) {
  const {
    sender: member,
    recipient: friend,
    conversationId,
  } = await createChat(server, {
    sender: {
      nickname: marker,
      identifier: `${marker}@example.com`,
      birth_date: '1971-03-04',
      prefecture: 'tottori',
    },
  });
  await changeIdentifier(server, member, '+819055501234');
  await server.request('PATCH', '/me/profile', {
    as: member,
    body: { intro: `${marker} intro`, detail: { job: `${marker} job` } },
  });
  await createMessage(server, conversationId, member, `${marker} message`);
  await createPost(server, member, `${marker} post`);
  await createReply(
    server,
    member,
    await createPost(server, friend),
    `${marker} reply`,
  );
  await createSupportRequest(server, member, `${marker} question`);
  await server.request('PUT', `/favorites/${member.id}`, { as: friend });
  await server.request('PUT', `/blocks/${member.id}`, {
    as: await createMember(server),
  });
  return member;
}

test('after deletion and retention, no table holds the profile or an identifier in clear', async () => {
  const personalTexts = ['Zephyrine', '9055501234', '1971-03-04', 'tottori'];
  const member = await createActiveMember('Zephyrine');
  expect(await listTablesContaining(server, personalTexts)).toEqual(
    expect.arrayContaining([
      'blocks',
      'identifiers',
      'messages',
      'posts',
      'replies',
      'search_postings',
      'support_requests',
      'text_revisions',
      'users',
    ]),
  );

  await deleteAccount(server, member);
  await runRetentionAfter(server, 30);

  // search_groups is a constant table that names every prefecture.
  expect(await listTablesContaining(server, personalTexts)).toEqual([
    'search_groups',
  ]);
});

test('after deletion and retention, only the report holds a reported member’s nickname', async () => {
  const { sender, recipient } = await createChat(server, {
    sender: { nickname: 'Quillon' },
  });
  await reportProfile(server, recipient, sender);

  await deleteAccount(server, sender);
  await runRetentionAfter(server, 30);

  expect(await listTablesContaining(server, ['Quillon'])).toEqual(['reports']);
});

test('a deleted member’s photos and ID image are gone from disk', async () => {
  const listFiles = async () => [
    ...(await listStoredFiles(server, 'photos')),
    ...(await listStoredFiles(server, 'verifications')),
  ];
  const member = await createMember(server, { is_verified: false });
  await createPhoto(server, member);
  await createVerification(server, member);
  expect(await listFiles()).toHaveLength(3);

  await deleteAccount(server, member);

  expect(await listFiles()).toEqual([]);
});

test('an ended chat keeps only its last 50 messages', async () => {
  const { sender, recipient, conversationId } = await createChat(server);
  await createMessages(server, conversationId, sender, 53);
  await createBlock(server, recipient, sender);

  await runRetentionAfter(server, 0);

  expect(
    await server.database.getRow(
      'SELECT min(sequence), max(sequence) FROM messages WHERE conversation_id = $1',
      [conversationId],
    ),
  ).toEqual({ min: 4, max: 53 });
});

test('an ended chat is deleted within 30 days', async () => {
  const { sender, recipient, conversationId } = await createChat(server);
  await createBlock(server, recipient, sender);

  await runRetentionAfter(server, 30);

  expect(await countRows('conversations WHERE id = $1', [conversationId])).toBe(
    0,
  );
});

test('ended connections are deleted within 30 days', async () => {
  const { sender, recipient } = await createChat(server);
  await createBlock(server, recipient, sender);

  await runRetentionAfter(server, 30);

  expect(
    await countRows('ended_connections WHERE $1 IN (user_id, partner_id)', [
      sender.id,
    ]),
  ).toBe(0);
});

test('a deleted member’s messages are erased by the last hourly run before day 30', async () => {
  const { sender, conversationId } = await createChat(server);
  await createMessage(server, conversationId, sender);
  await deleteAccount(server, sender);

  await runRetentionAfter(server, 30 - 1 / 24);

  expect(
    await countRows('messages WHERE conversation_id = $1', [conversationId]),
  ).toBe(0);
});

test('the address of an abandoned sign-up is erased once its session has expired', async () => {
  const { identifier } = await createUnregisteredAccount(server);

  await runRetentionAfter(server, 90);

  expect(await listTablesContaining(server, [identifier])).toEqual([]);
});

test.each([
  ['an unfinished sign-up with a session', 89, createUnregisteredAccount],
  ['an inactive member', 400, createMember],
  ['an inactive moderator', 400, createModerator],
])(
  '%s keeps the account after %i days',
  async (_description, dayCount, createAccount) => {
    const { identifier } = await createAccount(server);

    await runRetentionAfter(server, dayCount);

    expect(await countRows('identifiers WHERE value = $1', [identifier])).toBe(
      1,
    );
  },
);

test('a live chat keeps all its messages', async () => {
  const { sender, conversationId } = await createChat(server);
  await createMessages(server, conversationId, sender, 51);

  await runRetentionAfter(server, 365);

  expect(
    await countRows('messages WHERE conversation_id = $1', [conversationId]),
  ).toBe(51);
});

test('a block keeps the nickname of a member who still has an account', async () => {
  const blocker = await createMember(server);
  const member = await createMember(server, { nickname: 'Noriko' });
  await server.request('PUT', `/blocks/${member.id}`, { as: blocker });

  await runRetentionAfter(server, 31);

  expect(
    (await server.request('GET', '/blocks', { as: blocker })).body.items,
  ).toMatchObject([{ nickname: 'Noriko' }]);
});

test('expired codes, sessions and rate limits are deleted', async () => {
  await createMember(server);
  await requestCode(server, createEmailAddress());

  await runRetentionAfter(server, 400);

  expect([
    await countRows('sign_in_codes'),
    await countRows('sessions'),
    await countRows('rate_limits'),
  ]).toEqual([0, 0, 0]);
});

test('a valid code survives retention', async () => {
  const identifier = createEmailAddress();
  const code = await requestCode(server, identifier);

  await runRetentionAfter(server, 0);

  expect(
    (
      await server.request('POST', '/auth/tokens', {
        body: { identifier, code },
      })
    ).status,
  ).toBe(200);
});

test('one run clears a backlog of several batches', async () => {
  await server.database.query(
    `INSERT INTO rate_limits SELECT 'backlog:' || number, 1, now() FROM generate_series(1, $1) number`,
    [2 * BATCH_SIZE + 1],
  );

  await runRetentionAfter(server, 1);

  expect(await countRows(`rate_limits WHERE key LIKE 'backlog:%'`)).toBe(0);
});
