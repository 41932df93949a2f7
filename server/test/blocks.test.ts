import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { AccountsService } from '../src/accounts/accounts.service.ts';
import type { AccountStatus } from '../src/accounts/accounts.schemas.ts';
import { RealtimeService } from '../src/realtime/realtime.service.ts';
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

test('a blocked stranger’s socket receives no event', async () => {
  const [blocker, blocked] = await createPair(server);
  const socket = await server.connectSocket(blocked);
  const eventNames: string[] = [];
  socket.onAny(name => eventNames.push(name));

  await blockMember(blocker, blocked);

  // Events arrive in order, so this one follows any that the block caused.
  server.get(RealtimeService).publish([blocked.id], 'marker');
  await expect.poll(() => eventNames).toEqual(['marker']);
});

describe('an inherited block', () => {
  async function createInheritedBlock() {
    const [blocker, blocked] = await createPair(server, 'friend');
    const earlierAccount = await createMember(server);
    await blockMember(blocker, earlierAccount);
    await blockMember(blocker, blocked);
    await server.database.query(
      'UPDATE blocks SET inherited_from = $2 WHERE blocked = $1',
      [blocked.id, earlierAccount.id],
    );
    return { blocker, blocked };
  }

  test('is not marked among the ended connections', async () => {
    const { blocker } = await createInheritedBlock();

    expect(await listItems(blocker, '/ended-connections')).toMatchObject([
      { is_blocked: false },
    ]);
  });

  test('is not lifted through the new account’s id', async () => {
    const { blocker, blocked } = await createInheritedBlock();

    await server.request('DELETE', `/blocks/${blocked.id}`, { as: blocker });

    expect(
      (await server.request('GET', `/members/${blocked.id}`, { as: blocker }))
        .status,
    ).toBe(404);
  });

  test('appears in the blocked list once the member blocks the new account', async () => {
    const { blocker, blocked } = await createInheritedBlock();

    await blockMember(blocker, blocked);

    expect(await listItems(blocker, '/blocks')).toContainEqual(
      expect.objectContaining({ member_id: blocked.id }),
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
    [string, (partner: TestMember, member: TestMember) => Promise<unknown>]
  >([
    [
      'unfriending',
      (partner, member) =>
        postRelationshipAction(server, partner, member, 'unfriend'),
    ],
    ['a block', blockMember],
    ['a suspension', partner => setStatus(partner, 'suspended')],
    ['a deletion', partner => setStatus(partner, 'deleted')],
  ])('after %s', (_cause, endConnection) => {
    test('list the friend without the cause', async () => {
      const [member, partner] = await createPair(server, 'friend');

      await endConnection(partner, member);

      expect(await listItems(member, '/ended-connections')).toEqual([
        {
          member_id: partner.id,
          nickname: partner.nickname,
          ended_at: expect.any(String),
          is_blocked: false,
        },
      ]);
    });

    test('can be blocked', async () => {
      const [member, partner] = await createPair(server, 'friend');
      await endConnection(partner, member);

      expect((await blockMember(member, partner)).status).toBe(204);
    });
  });

  test('omit a request that was never approved', async () => {
    const [member, partner] = await createPair(server, 'requested');

    await blockMember(partner, member);

    expect(await listItems(member, '/ended-connections')).toEqual([]);
  });

  test('omit a friend who was reinstated', async () => {
    const [member, friend] = await createPair(server, 'friend');
    await setStatus(friend, 'suspended');

    await setStatus(friend, 'active');

    expect(await listItems(member, '/ended-connections')).toEqual([]);
  });

  test('expire after 30 days', async () => {
    const [member, partner] = await createPair(server, 'friend');
    await blockMember(partner, member);

    server.clock.advanceTime(30 * DAY_MS);

    expect(await listItems(member, '/ended-connections')).toEqual([]);
  });
});
