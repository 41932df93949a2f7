import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { AccountsService } from '../src/accounts/accounts.service.ts';
import type { AccountStatus } from '../src/accounts/accounts.schemas.ts';
import { DAY_MS } from '../src/time/durations.ts';
import { createMember, type TestMember } from './factories/accounts.ts';
import { createMessage } from './factories/chat.ts';
import { createPost, createReply } from './factories/community.ts';
import {
  createPair,
  createRelationship,
  getRelationship,
  postRelationshipAction,
} from './factories/relationships.ts';
import { useTestServer } from './support/test-server.ts';

const server = useTestServer();

function blockMember(blocker: TestMember, blocked: { id: string }) {
  return server.request('PUT', `/blocks/${blocked.id}`, { as: blocker });
}

async function listItems(viewer: TestMember, path: string) {
  return (await server.request('GET', path, { as: viewer })).body.items;
}

function setStatus(member: TestMember, status: AccountStatus) {
  return server.database.runTransaction(transaction =>
    server.get(AccountsService).setStatus(transaction, member.id, { status }),
  );
}

describe.each(['blocker', 'blocked member'])('after a block, the %s', side => {
  let viewer: TestMember;
  let other: TestMember;
  let ownPost: { id: string };

  beforeEach(async () => {
    [viewer, other] = await createPair(server);
    const { conversationId } = await createRelationship(server, other, viewer);
    await createMessage(server, conversationId, other);
    await createPost(server, other);
    ownPost = await createPost(server, viewer);
    await createReply(server, other, ownPost);
    await (side === 'blocker'
      ? blockMember(viewer, other)
      : blockMember(other, viewer));
  });

  test.each(['/conversations', '/posts', '/notifications'])(
    'does not find the other in %s',
    async path => {
      expect(JSON.stringify(await listItems(viewer, path))).not.toContain(
        other.id,
      );
    },
  );

  test('does not find the other in search', async () => {
    const { body } = await server.request('POST', '/search', {
      as: viewer,
      body: {},
    });

    expect(JSON.stringify(body.items)).not.toContain(other.id);
  });

  test('does not count the other’s reply', async () => {
    const { body } = await server.request('GET', `/posts/${ownPost.id}`, {
      as: viewer,
    });

    expect(body.reply_count).toBe(0);
  });
});

describe('the blocked list', () => {
  test('holds a member once after two blocks', async () => {
    const [blocker, blocked] = await createPair(server);

    await Promise.all([
      blockMember(blocker, blocked),
      blockMember(blocker, blocked),
    ]);

    expect(await listItems(blocker, '/blocks')).toMatchObject([
      { member_id: blocked.id, nickname: blocked.nickname },
    ]);
  });

  test('refuses the member’s own id', async () => {
    const member = await createMember(server);

    expect((await blockMember(member, member)).status).toBe(404);
  });

  test('answers for a stranger who blocked first as for an unknown id', async () => {
    const [member, stranger] = await createPair(server);
    await blockMember(stranger, member);

    expect((await blockMember(member, stranger)).body).toEqual(
      (await blockMember(member, { id: randomUUID() })).body,
    );
  });
});

test('unblocking does not restore the relationship', async () => {
  const [blocker, blocked] = await createPair(server, 'special');
  await blockMember(blocker, blocked);

  await server.request('DELETE', `/blocks/${blocked.id}`, { as: blocker });

  expect((await getRelationship(server, blocker, blocked)).stage).toBeNull();
});

describe('ended connections', () => {
  describe.each<
    [string, (leaver: TestMember, member: TestMember) => Promise<unknown>]
  >([
    [
      'unfriending',
      (leaver, member) =>
        postRelationshipAction(server, leaver, member, 'unfriend'),
    ],
    ['a block', blockMember],
    ['a suspension', leaver => setStatus(leaver, 'suspended')],
    ['a deletion', leaver => setStatus(leaver, 'deleted')],
  ])('after %s', (_cause, endConnection) => {
    test('list the friend without the cause', async () => {
      const [member, leaver] = await createPair(server, 'friend');

      await endConnection(leaver, member);

      expect(await listItems(member, '/ended-connections')).toEqual([
        {
          member_id: leaver.id,
          nickname: leaver.nickname,
          ended_at: expect.any(String),
          is_blocked: false,
        },
      ]);
    });

    test('can be blocked', async () => {
      const [member, leaver] = await createPair(server, 'friend');
      await endConnection(leaver, member);

      expect((await blockMember(member, leaver)).status).toBe(204);
    });
  });

  test('omit a request that was never approved', async () => {
    const [member, leaver] = await createPair(server, 'requested');

    await blockMember(leaver, member);

    expect(await listItems(member, '/ended-connections')).toEqual([]);
  });

  test('omit a friend who was reinstated', async () => {
    const [member, friend] = await createPair(server, 'friend');
    await setStatus(friend, 'suspended');

    await setStatus(friend, 'active');

    expect(await listItems(member, '/ended-connections')).toEqual([]);
  });

  test('expire after 30 days', async () => {
    const [member, leaver] = await createPair(server, 'friend');
    await blockMember(leaver, member);

    server.clock.advanceTime(30 * DAY_MS);

    expect(await listItems(member, '/ended-connections')).toEqual([]);
  });
});
