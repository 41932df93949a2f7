import { expect, test } from 'vitest';
import type { Report } from '../src/reports/reports.repository.ts';
import { ReportsService } from '../src/reports/reports.service.ts';
import { createModerator, type TestMember } from './factories/accounts.ts';
import { createChat, createMessage, createMessages } from './factories/chat.ts';
import { createPost, createReply } from './factories/community.ts';
import { createPhoto } from './factories/photos.ts';
import { createBlock, createPair } from './factories/relationships.ts';
import { useTestServer } from './support/test-server.ts';

const server = useTestServer();

function submitReport(
  reporter: TestMember,
  targetKind: string,
  target: { id: string },
  options = {},
) {
  return server.request('POST', '/reports', {
    as: reporter,
    body: {
      target_kind: targetKind,
      target_ref: target.id,
      reason: 'harassment',
      ...options,
    },
  });
}

function getReport(reporter: TestMember) {
  return server.database.getRow<Report>(
    'SELECT * FROM reports WHERE reporter = $1',
    [reporter.id],
  );
}

test('a reported post keeps its text after the author deletes it', async () => {
  const [reporter, author] = await createPair(server);
  const post = await createPost(server, author, 'Rude text');
  await submitReport(reporter, 'post', post);

  await server.request('DELETE', `/posts/${post.id}`, { as: author });

  expect(await getReport(reporter)).toMatchObject({
    status: 'open',
    snapshot: { text: 'Rude text' },
  });
});

test('a reported reply names its author as the target', async () => {
  const [reporter, author] = await createPair(server);
  const reply = await createReply(
    server,
    author,
    await createPost(server, reporter),
  );

  await submitReport(reporter, 'reply', reply);

  expect((await getReport(reporter)).target_user).toBe(author.id);
});

test('a reported message comes with the 20 before it', async () => {
  const { sender, recipient, conversationId } = await createChat(server);
  const messages = await createMessages(server, conversationId, sender, 25);

  await submitReport(recipient, 'message', messages[23]!);

  const { snapshot } = await getReport(recipient);
  expect(snapshot.messages.map(message => message.id)).toEqual(
    messages.slice(3, 24).map(message => message.id),
  );
});

test('a report of a friend’s profile holds no messages', async () => {
  const { sender, recipient, conversationId } = await createChat(server);
  await createMessage(server, conversationId, sender);

  await submitReport(recipient, 'profile', sender);

  expect((await getReport(recipient)).snapshot.messages).toEqual([]);
});

test('a report of a friend’s profile with includes_messages holds the last messages', async () => {
  const { sender, recipient, conversationId } = await createChat(server);
  await createMessage(server, conversationId, sender, 'Rude text');

  await submitReport(recipient, 'profile', sender, { includes_messages: true });

  expect((await getReport(recipient)).snapshot.messages).toMatchObject([
    { body: 'Rude text' },
  ]);
});

test('a report of a friend who blocked first holds the last messages', async () => {
  const { sender, recipient, conversationId } = await createChat(server);
  await createMessage(server, conversationId, sender, 'Rude text');
  await createBlock(server, sender, recipient);

  await submitReport(recipient, 'profile', sender);

  expect((await getReport(recipient)).snapshot.messages).toMatchObject([
    { body: 'Rude text', is_from_target: true },
  ]);
});

test('a reported photo stays readable after its owner deletes it', async () => {
  const [reporter, owner] = await createPair(server);
  const photo = await createPhoto(server, owner, { kind: 'sub' });
  const { content } = await server.request('GET', `/photos/${photo.id}`, {
    as: reporter,
    query: { size: 'full' },
  });
  await submitReport(reporter, 'photo', photo);

  await server.request('DELETE', `/me/photos/${photo.id}`, { as: owner });

  expect(
    await server
      .get(ReportsService)
      .readReportPhoto((await getReport(reporter)).id),
  ).toEqual(content);
});

test('a face photo that the reporter may not see cannot be reported', async () => {
  const [reporter, owner] = await createPair(server, 'friend');

  expect(
    (await submitReport(reporter, 'photo', await createPhoto(server, owner)))
      .status,
  ).toBe(404);
});

test('a message of another pair cannot be reported', async () => {
  const { sender, conversationId } = await createChat(server);
  const [stranger] = await createPair(server);

  const response = await submitReport(
    stranger,
    'message',
    await createMessage(server, conversationId, sender),
  );

  expect(response.status).toBe(404);
});

test('a repeated request files one report', async () => {
  const [reporter, target] = await createPair(server);

  await Promise.all(
    [1, 2].map(() => submitReport(reporter, 'profile', target)),
  );

  expect(
    await server.database.query('SELECT FROM reports WHERE reporter = $1', [
      reporter.id,
    ]),
  ).toHaveLength(1);
});

test('a repeated report keeps the messages that were sent since the first', async () => {
  const { sender, recipient, conversationId } = await createChat(server);
  await submitReport(recipient, 'profile', sender, { includes_messages: true });
  await createMessage(server, conversationId, sender, 'A threat');

  await submitReport(recipient, 'profile', sender, { includes_messages: true });

  const reports = await server.database.query<Report>(
    'SELECT snapshot FROM reports WHERE reporter = $1',
    [recipient.id],
  );
  expect(reports.flatMap(({ snapshot }) => snapshot.messages)).toMatchObject([
    { body: 'A threat' },
  ]);
});

test('resolving a report notifies the reporter', async () => {
  const [reporter, target] = await createPair(server);
  await submitReport(reporter, 'profile', target);
  const resolution = {
    reportId: (await getReport(reporter)).id,
    moderatorId: (await createModerator(server)).id,
    status: 'dismissed' as const,
  };

  await server.database.runTransaction(transaction =>
    server.get(ReportsService).resolveReport(transaction, resolution),
  );

  const { body } = await server.request('GET', '/notifications', {
    as: reporter,
  });
  expect(body.items).toMatchObject([{ kind: 'report_resolved' }]);
});
