import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { AccountActionsService } from '../src/moderation/cases/account-actions.service.ts';
import { DAY_MS } from '../src/time/durations.ts';
import { createMember, createModerator } from './factories/accounts.ts';
import {
  getCase,
  listHistory,
  postAccountAction,
} from './factories/moderation.ts';
import { createPair } from './factories/relationships.ts';
import {
  type TestAccount,
  useTestServer,
  waitForEvent,
} from './support/test-server.ts';

const server = useTestServer();

const WARNING = {
  type: 'warn',
  reason: 'spam',
  note: 'No advertising, please.',
} as const;
const SUSPENSION = {
  type: 'suspend',
  reason: 'harassment',
  day_count: 3,
} as const;
const REMOVAL = { type: 'remove', reason: 'fraud' } as const;

async function listItems(member: TestAccount, path: string) {
  return (await server.request('GET', path, { as: member })).body.items;
}

describe('warnings', () => {
  async function createWarning() {
    const member = await createMember(server);
    await postAccountAction(
      server,
      await createModerator(server),
      member,
      WARNING,
    );
    const [warning] = await listItems(member, '/me/warnings');
    return {
      member,
      warning,
      path: `/me/warnings/${warning.id}/acknowledgment`,
    };
  }

  test('the member reads the reason and the note, and not the moderator', async () => {
    const { warning } = await createWarning();

    expect(warning).toEqual({
      id: expect.any(String),
      reason: 'spam',
      note: 'No advertising, please.',
      acknowledged_at: null,
      created_at: expect.any(String),
    });
  });

  test('an acknowledgment is stored', async () => {
    const { member, path } = await createWarning();

    await server.request('PUT', path, { as: member });

    expect(await listItems(member, '/me/warnings')).toMatchObject([
      { acknowledged_at: expect.any(String) },
    ]);
  });

  test('another member cannot acknowledge a warning', async () => {
    const { path } = await createWarning();

    expect(
      (await server.request('PUT', path, { as: await createMember(server) }))
        .status,
    ).toBe(404);
  });
});

describe('suspensions', () => {
  test('a suspension closes the member’s socket', async () => {
    const member = await createMember(server);
    const disconnection = waitForEvent(
      await server.connectSocket(member),
      'disconnect',
    );

    await postAccountAction(
      server,
      await createModerator(server),
      member,
      SUSPENSION,
    );

    expect(await disconnection).toBe('io server disconnect');
  });

  test('the member reads the reason, the note and the end time', async () => {
    const member = await createMember(server);

    await postAccountAction(server, await createModerator(server), member, {
      ...SUSPENSION,
      note: 'No insults.',
    });

    expect(
      (await server.request('GET', '/me', { as: member })).body,
    ).toMatchObject({
      status: 'suspended',
      status_reason: 'harassment',
      status_note: 'No insults.',
      suspended_until: expect.any(String),
    });
  });

  test('a friend’s phone is told that the member is unavailable', async () => {
    const [member, friend] = await createPair(server, 'friend');
    const event = waitForEvent(
      await server.connectSocket(friend),
      'relationship.updated',
    );

    await postAccountAction(
      server,
      await createModerator(server),
      member,
      SUSPENSION,
    );

    expect(await event).toMatchObject({ member_id: member.id, stage: 'ended' });
  });

  test.each([
    [2, 'suspended'],
    [3, 'active'],
  ])(
    'after %i days of a 3-day suspension the account is %s',
    async (dayCount, status) => {
      const member = await createMember(server);
      const moderator = await createModerator(server);
      await postAccountAction(server, moderator, member, SUSPENSION);

      server.clock.advanceTime(dayCount * DAY_MS);
      await server.get(AccountActionsService).endExpiredSuspensions();

      expect((await getCase(server, moderator, member)).status).toBe(status);
    },
  );

  test('a member who is removed while suspended stays removed when the period ends', async () => {
    const member = await createMember(server);
    const moderator = await createModerator(server);
    await postAccountAction(server, moderator, member, SUSPENSION);
    await postAccountAction(server, moderator, member, REMOVAL);

    server.clock.advanceTime(4 * DAY_MS);
    await server.get(AccountActionsService).endExpiredSuspensions();

    expect((await getCase(server, moderator, member)).status).toBe('removed');
  });
});

test.each([
  ['a suspension', SUSPENSION, 1],
  ['a removal', REMOVAL, 0],
])(
  'after %s and a reinstatement, a friend has the expected number of chats',
  async (_name, action, chatCount) => {
    const [member, friend] = await createPair(server, 'friend');
    const moderator = await createModerator(server);
    await postAccountAction(server, moderator, member, action);

    await postAccountAction(server, moderator, member, { type: 'reinstate' });

    expect(await listItems(friend, '/conversations')).toHaveLength(chatCount);
  },
);

test('a suspension does not turn a removal into a temporary one', async () => {
  const member = await createMember(server, { status: 'removed' });

  const response = await postAccountAction(
    server,
    await createModerator(server),
    member,
    SUSPENSION,
  );

  expect(response.body.code).toBe('action_not_applicable');
});

test('a repeated removal is logged once', async () => {
  const member = await createMember(server);
  const moderator = await createModerator(server);

  await Promise.all(
    [REMOVAL, REMOVAL].map(action =>
      postAccountAction(server, moderator, member, action),
    ),
  );

  expect(await listHistory(server, moderator, member)).toMatchObject([
    { action: 'member_removed', reason: 'fraud' },
  ]);
});

test.each([
  [WARNING, ['first', 'first'], 1],
  [WARNING, ['first', 'second'], 2],
  [SUSPENSION, ['first', 'first'], 1],
])(
  '%j with the client ids %j is applied %i times',
  async (action, clientIds, expectedCount) => {
    const member = await createMember(server);
    const moderator = await createModerator(server);

    await Promise.all(
      clientIds.map(client_id =>
        postAccountAction(server, moderator, member, { ...action, client_id }),
      ),
    );

    expect(await listHistory(server, moderator, member)).toHaveLength(
      expectedCount,
    );
  },
);

test.each([
  ['a moderator', () => createModerator(server)],
  ['an unknown id', async () => ({ id: randomUUID() })],
])('a moderator cannot act on %s', async (_name, createTarget) => {
  const response = await postAccountAction(
    server,
    await createModerator(server),
    await createTarget(),
    REMOVAL,
  );

  expect(response.status).toBe(404);
});
