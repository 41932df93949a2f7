import { expect, test } from 'vitest';
import { WatchListService } from '../src/moderation/watch-list/watch-list.service.ts';
import { DAY_MS } from '../src/time/durations.ts';
import { createMember, createModerator } from './factories/accounts.ts';
import { createMessage } from './factories/chat.ts';
import { getCase, listHistory } from './factories/moderation.ts';
import { createBlock, createRelationship } from './factories/relationships.ts';
import { type TestAccount, useTestServer } from './support/test-server.ts';

const server = useTestServer();

const REPEATED_TEXT = 'I can teach you to double your savings';

async function detectSignals(member: TestAccount) {
  await server.get(WatchListService).detectSignals();
  return (await getCase(server, await createModerator(server), member))
    .watch_signals;
}

async function runForOtherMembers(
  count: number,
  action: (other: TestAccount, index: number) => Promise<unknown>,
) {
  for (let index = 0; index < count; index++) {
    await action(await createMember(server, { has_avatar: false }), index);
  }
}

async function createBlockedMember(blockerCount: number) {
  const member = await createMember(server);
  await runForOtherMembers(blockerCount, other =>
    createBlock(server, other, member),
  );
  return member;
}

async function createSender(getText: (index: number) => string) {
  const member = await createMember(server);
  await runForOtherMembers(5, async (other, index) => {
    const { conversationId } = await createRelationship(server, member, other);
    await createMessage(server, conversationId, member, getText(index));
  });
  return member;
}

test('a member whom a moderator adds twice is listed and logged once', async () => {
  const member = await createMember(server);
  const moderator = await createModerator(server);

  await server.request('PUT', `/moderation/watch-list/${member.id}`, {
    as: moderator,
  });
  await server.request('PUT', `/moderation/watch-list/${member.id}`, {
    as: moderator,
  });

  const response = await server.request('GET', '/moderation/watch-list', {
    as: moderator,
  });
  expect(response.body.items).toContainEqual(
    expect.objectContaining({ id: member.id, watch_signals: ['moderator'] }),
  );
  expect(await listHistory(server, moderator, member)).toMatchObject([
    { action: 'watch_started' },
  ]);
});

test.each([
  [4, []],
  [5, ['many_blockers']],
])('%i blockers give the signals %j', async (blockerCount, signals) => {
  expect(await detectSignals(await createBlockedMember(blockerCount))).toEqual(
    signals,
  );
});

test('a member’s direct and inherited blocks count as one blocker', async () => {
  const member = await createBlockedMember(3);
  const [blocker, earlierAccount] = [
    await createMember(server),
    await createMember(server),
  ];
  await createBlock(server, blocker, member);
  await createBlock(server, blocker, earlierAccount);
  await server.database.query(
    'INSERT INTO blocks (blocker, blocked, inherited_from, created_at) VALUES ($1, $2, $3, $4)',
    [blocker.id, member.id, earlierAccount.id, server.clock.getTime()],
  );

  expect(await detectSignals(member)).toEqual([]);
});

test('blocks older than a week give no signal', async () => {
  const member = await createBlockedMember(5);

  server.clock.advanceTime(8 * DAY_MS);

  expect(await detectSignals(member)).toEqual([]);
});

test('a cleared member returns only after a new event', async () => {
  const member = await createBlockedMember(5);
  await detectSignals(member);
  await server.request('DELETE', `/moderation/watch-list/${member.id}`, {
    as: await createModerator(server),
  });
  expect(await detectSignals(member)).toEqual([]);

  server.clock.advanceTime(1000);
  await createBlock(server, await createMember(server), member);

  expect(await detectSignals(member)).toEqual(['many_blockers']);
});

test('twenty requests in an hour give a signal', async () => {
  const member = await createMember(server);

  await runForOtherMembers(20, other =>
    createRelationship(server, member, other, 'requested'),
  );

  expect(await detectSignals(member)).toEqual(['request_burst']);
});

test('the same text in five chats gives a signal, whatever its case', async () => {
  const member = await createSender(index =>
    index % 2 ? REPEATED_TEXT.toUpperCase() : REPEATED_TEXT,
  );

  expect(await detectSignals(member)).toEqual(['repeated_text']);
});

test.each([
  ['a short greeting', () => 'Nice to meet you!'],
  ['different texts', (index: number) => `${REPEATED_TEXT} ${index}`],
])('sending %s to five members gives no signal', async (_name, getText) => {
  expect(await detectSignals(await createSender(getText))).toEqual([]);
});

test.each([
  ['a phone number', 'Call 090-0123-4567', ['filter_hits']],
  ['overlong text', 'a'.repeat(501), []],
])(
  'five refusals of %s give the expected signals',
  async (_name, intro, signals) => {
    const member = await createMember(server);

    for (let index = 0; index < 5; index++) {
      await server.request('PATCH', '/me/profile', {
        as: member,
        body: { intro },
      });
    }

    expect(await detectSignals(member)).toEqual(signals);
  },
);
