import { beforeEach, expect, test } from 'vitest';
import { WatchListService } from '../src/moderation/watch-list/watch-list.service.ts';
import { createMember, createModerator } from './factories/accounts.ts';
import { createChat, createMessages } from './factories/chat.ts';
import { createPost, FLAGGED_TEXT } from './factories/community.ts';
import {
  claimItems,
  createReport,
  getCase,
  listHistory,
  postDecision,
} from './factories/moderation.ts';
import { createPhoto } from './factories/photos.ts';
import { decideRevision, getRevisionId } from './factories/profiles.ts';
import { type TestAccount, useTestServer } from './support/test-server.ts';

const server = useTestServer();

const HIDING = {
  queue: 'reports',
  verdict: { status: 'actioned', hides_content: true },
};
const DISMISSAL = { queue: 'reports', verdict: { status: 'dismissed' } };

let author: TestAccount;
let reporter: TestAccount;
let moderator: TestAccount;

beforeEach(async () => {
  await server.database.query('DELETE FROM reports');
  author = await createMember(server);
  reporter = await createMember(server);
  moderator = await createModerator(server);
});

function requestAs(account: TestAccount, path: string) {
  return server.request('GET', path, { as: account });
}

async function reportPost(reason?: string) {
  const post = await createPost(server, author);
  return {
    post,
    report: await createReport(server, reporter, 'post', post, reason),
  };
}

async function reportMessage(messageCount: number) {
  const { sender, recipient, conversationId } = await createChat(server);
  const messages = await createMessages(
    server,
    conversationId,
    sender,
    messageCount,
  );
  return {
    sender,
    report: await createReport(server, recipient, 'message', messages.at(-2)!),
  };
}

test('a suspected minor goes ahead of older reports', async () => {
  const older = await reportPost();
  server.clock.advanceTime(1000);
  const urgent = await reportPost('suspected_minor');

  expect(await claimItems(server, moderator, 'reports')).toEqual([
    urgent.report.id,
    older.report.id,
  ]);
});

test('a queue item does not name the reporter', async () => {
  await reportPost();

  const response = await server.request('PUT', '/moderation/claims', {
    as: moderator,
    body: { queue: 'reports' },
  });

  expect(response.body.items).toMatchObject([
    { member: { id: author.id, open_report_count: 1 } },
  ]);
  expect(JSON.stringify(response.body)).not.toContain(reporter.id);
});

test('the moderator reads the messages up to the reported one', async () => {
  const { report } = await reportMessage(3);

  const response = await requestAs(
    moderator,
    `/moderation/reports/${report.id}/snapshot`,
  );

  expect(response.body.messages).toMatchObject([{ body: '1' }, { body: '2' }]);
});

test('a view of a report’s evidence is logged', async () => {
  const { sender, report } = await reportMessage(3);

  await requestAs(moderator, `/moderation/reports/${report.id}/snapshot`);

  expect(await listHistory(server, moderator, sender)).toMatchObject([
    { action: 'evidence_viewed', item_id: report.id },
  ]);
});

test('the messages of a resolved report cannot be read', async () => {
  const { report } = await reportMessage(2);
  await postDecision(server, moderator, report, DISMISSAL);

  expect(
    (await requestAs(moderator, `/moderation/reports/${report.id}/snapshot`))
      .status,
  ).toBe(404);
});

test.each([
  ['dismissing', DISMISSAL, 200],
  ['hiding', HIDING, 404],
])(
  'after %s, a request for the post gets the expected status',
  async (_name, decision, status) => {
    const { post, report } = await reportPost();

    await postDecision(server, moderator, report, decision);

    expect((await requestAs(reporter, `/posts/${post.id}`)).status).toBe(
      status,
    );
  },
);

async function hidePhoto() {
  const photo = await createPhoto(server, author, { kind: 'sub' });
  const report = await createReport(server, reporter, 'photo', photo);
  await postDecision(server, moderator, report, HIDING);
  return photo;
}

test('a hidden photo is refused to others', async () => {
  const photo = await hidePhoto();

  expect((await requestAs(reporter, `/photos/${photo.id}`)).status).toBe(404);
});

test('the owner of a hidden photo reads a reason', async () => {
  await hidePhoto();

  expect((await requestAs(author, '/me/photos')).body.items).toMatchObject([
    { reason: 'inappropriate' },
  ]);
});

test.each([
  ['post', '/posts', () => createPost(server, author)],
  ['photo', '/me/photos', () => createPhoto(server, author, { kind: 'sub' })],
])(
  'hiding a %s that its owner has deleted resolves the report',
  async (kind, path, createTarget) => {
    const target = await createTarget();
    const report = await createReport(server, reporter, kind, target);
    await server.request('DELETE', `${path}/${target.id}`, { as: author });

    await postDecision(server, moderator, report, HIDING);

    expect(await claimItems(server, moderator, 'reports')).toEqual([]);
  },
);

test('a reported photo can be viewed after its owner has deleted it', async () => {
  const photo = await createPhoto(server, author, { kind: 'sub' });
  const report = await createReport(server, reporter, 'photo', photo);
  await server.request('DELETE', `/me/photos/${photo.id}`, { as: author });

  const response = await requestAs(
    moderator,
    `/moderation/queue-items/${report.id}/image`,
  );

  expect(response.headers['content-type']).toBe('image/jpeg');
});

test('hiding a profile withdraws its texts and leaves them to their owner to edit', async () => {
  await server.request('PATCH', '/me/profile', {
    as: author,
    body: { intro: 'Buy my pans.' },
  });
  await decideRevision(server, await getRevisionId(server, author, 'intro'));
  const report = await createReport(server, reporter, 'profile', author);

  await postDecision(server, moderator, report, HIDING);

  expect((await requestAs(author, '/me/profile')).body).toMatchObject({
    intro: 'Buy my pans.',
    published: { intro: '', nickname: expect.stringMatching(/^member-/) },
  });
});

test('a suspension resolves the report that it was given for', async () => {
  const { report } = await reportPost();

  await postDecision(server, moderator, report, {
    queue: 'reports',
    verdict: {
      status: 'actioned',
      hides_content: false,
      account_action: { type: 'suspend', reason: 'spam', day_count: 1 },
    },
  });

  expect(await getCase(server, moderator, author)).toMatchObject({
    status: 'suspended',
    resolved_reports: [{ status: 'actioned' }],
  });
});

test('a refused part of a decision leaves the report open', async () => {
  const { report } = await reportMessage(2);

  const response = await postDecision(server, moderator, report, HIDING);

  expect(response.status).toBe(400);
  expect(await claimItems(server, moderator, 'reports')).toEqual([report.id]);
});

test('approving a flagged post shows it to other members', async () => {
  const post = await createPost(server, author, FLAGGED_TEXT);

  await postDecision(server, moderator, post, {
    queue: 'texts',
    verdict: { review: 'approved' },
  });

  expect((await requestAs(reporter, `/posts/${post.id}`)).status).toBe(200);
});

test.each([
  ['one member', () => Promise.resolve(reporter), []],
  ['three members', () => createMember(server), ['many_reporters']],
])(
  'three reports from %s give the expected signals',
  async (_name, getReporter, signals) => {
    for (let index = 0; index < 3; index++) {
      await createReport(
        server,
        await getReporter(),
        'post',
        await createPost(server, author, `Post ${index}`),
      );
    }

    await server.get(WatchListService).detectSignals();

    expect((await getCase(server, moderator, author)).watch_signals).toEqual(
      signals,
    );
  },
);
