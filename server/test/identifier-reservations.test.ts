import { describe, expect, test } from 'vitest';
import { RelationshipsService } from '../src/relationships/relationships.service.ts';
import { DAY_MS } from '../src/time/durations.ts';
import {
  changeIdentifier,
  createEmailAddress,
  deleteAccount,
  reportProfile,
  signInWithCode,
} from './factories/account-deletion.ts';
import {
  createMember,
  createModerator,
  createUnregisteredAccount,
  type TestMember,
} from './factories/accounts.ts';
import { postAccountAction, postDecision } from './factories/moderation.ts';
import { createPair, getRelationship } from './factories/relationships.ts';
import { useTestServer } from './support/test-server.ts';
import { waitForLocks } from './support/wait-for-locks.ts';

const server = useTestServer();

async function canSignInAfter(dayCount: number, identifier: string) {
  server.clock.advanceTime(dayCount * DAY_MS);
  const response = await signInWithCode(server, identifier);
  expect([undefined, 'identifier_reserved']).toContain(response.body.code);
  return response.status === 200;
}

async function removeMember(member: TestMember) {
  await postAccountAction(server, await createModerator(server), member, {
    type: 'remove',
    reason: 'harassment',
  });
}

async function canSee(viewer: TestMember, member: TestMember) {
  return (
    (await server.request('GET', `/members/${member.id}`, { as: viewer }))
      .status === 200
  );
}

/** Returns a deleted member whom `blocker` has blocked, and whose identifier is available again. */
async function createDeletedBlockedMember(blocker: TestMember) {
  const deletedMember = await createMember(server);
  await server.request('PUT', `/blocks/${deletedMember.id}`, { as: blocker });
  await deleteAccount(server, deletedMember);
  server.clock.advanceTime(31 * DAY_MS);
  return deletedMember;
}

async function createReturnedBlockedMember() {
  const blocker = await createMember(server);
  const deletedMember = await createDeletedBlockedMember(blocker);
  const newMember = await createMember(server, {
    identifier: deletedMember.identifier,
  });
  return { blocker, deletedMember, newMember };
}

function unblockMember(blocker: TestMember, member: TestMember) {
  return server.request('DELETE', `/blocks/${member.id}`, { as: blocker });
}

/** Deletes the account, and returns a new one with the identifier that it registered with. */
async function registerAgain(member: TestMember) {
  await deleteAccount(server, member);
  server.clock.advanceTime(31 * DAY_MS);
  return createMember(server, { identifier: member.identifier });
}

test('a deleted member’s identifier registers again only after 30 days', async () => {
  const member = await createMember(server);

  await deleteAccount(server, member);

  expect(await canSignInAfter(29, member.identifier)).toBe(false);
  expect(await canSignInAfter(2, member.identifier)).toBe(true);
});

test('deleting a suspended account reserves its identifier until the suspension would have ended', async () => {
  const member = await createMember(server);
  await postAccountAction(server, await createModerator(server), member, {
    type: 'suspend',
    reason: 'spam',
    day_count: 60,
  });

  await deleteAccount(server, member);

  expect(await canSignInAfter(59, member.identifier)).toBe(false);
  expect(await canSignInAfter(2, member.identifier)).toBe(true);
});

test('an open report reserves a deleted member’s identifier until it is dismissed', async () => {
  const member = await createMember(server);
  const report = await reportProfile(
    server,
    await createMember(server),
    member,
  );
  await deleteAccount(server, member);
  expect(await canSignInAfter(31, member.identifier)).toBe(false);

  await postDecision(server, await createModerator(server), report, {
    queue: 'reports',
    verdict: { status: 'dismissed' },
  });

  expect(await canSignInAfter(0, member.identifier)).toBe(true);
});

test('a removed member who deletes the account can never register again', async () => {
  const member = await createMember(server, { status: 'removed' });

  await deleteAccount(server, member);

  expect(await canSignInAfter(3650, member.identifier)).toBe(false);
});

test('a removal after the deletion also reserves the identifier permanently', async () => {
  const member = await createMember(server);
  await deleteAccount(server, member);

  await removeMember(member);

  expect(await canSignInAfter(3650, member.identifier)).toBe(false);
});

test('an abandoned sign-up reserves nothing', async () => {
  const account = await createUnregisteredAccount(server);

  await deleteAccount(server, account);

  expect(await canSignInAfter(0, account.identifier)).toBe(true);
});

test('an identifier that was replaced long before the deletion is reserved for 30 days too', async () => {
  const member = await createMember(server);
  await changeIdentifier(server, member, createEmailAddress());
  server.clock.advanceTime(40 * DAY_MS);

  await deleteAccount(server, member);

  expect(await canSignInAfter(29, member.identifier)).toBe(false);
});

test('a removal reserves the identifiers that the member replaced earlier', async () => {
  const member = await createMember(server);
  await changeIdentifier(server, member, createEmailAddress());

  await removeMember(member);

  expect(await canSignInAfter(3650, member.identifier)).toBe(false);
});

test('a reserved identifier cannot be added to another account', async () => {
  const deletedMember = await createMember(server);
  await deleteAccount(server, deletedMember);

  const response = await changeIdentifier(
    server,
    await createMember(server),
    deletedMember.identifier,
  );

  expect(response.body.code).toBe('identifier_reserved');
});

test('a block against a deleted member hides the new account in both directions', async () => {
  const { blocker, newMember } = await createReturnedBlockedMember();

  expect([
    await canSee(blocker, newMember),
    await canSee(newMember, blocker),
  ]).toEqual([false, false]);
});

test('the blocked list does not reveal the new account', async () => {
  const { blocker, deletedMember } = await createReturnedBlockedMember();

  const response = await server.request('GET', '/blocks', { as: blocker });

  expect(response.body.items).toMatchObject([{ member_id: deletedMember.id }]);
});

test('unblocking the deleted member also unblocks the new account', async () => {
  const { blocker, deletedMember, newMember } =
    await createReturnedBlockedMember();

  await unblockMember(blocker, deletedMember);

  expect(await canSee(blocker, newMember)).toBe(true);
});

describe('a block inherited from two accounts', () => {
  async function createBlockWithTwoSources() {
    const { blocker, deletedMember, newMember } =
      await createReturnedBlockedMember();
    const secondDeletedMember = await createDeletedBlockedMember(blocker);
    await changeIdentifier(server, newMember, secondDeletedMember.identifier);
    return {
      blocker,
      newMember,
      sources: [deletedMember, secondDeletedMember],
    };
  }

  test.each([0, 1])(
    'holds after unblocking only source %i',
    async sourceIndex => {
      const { blocker, newMember, sources } = await createBlockWithTwoSources();

      await unblockMember(blocker, sources[sourceIndex]!);

      expect(await canSee(newMember, blocker)).toBe(false);
    },
  );

  test('is lifted by unblocking both', async () => {
    const { blocker, newMember, sources } = await createBlockWithTwoSources();

    await Promise.all(sources.map(source => unblockMember(blocker, source)));

    expect(await canSee(newMember, blocker)).toBe(true);
  });

  test.each([0, 1])(
    'holds for the following account after unblocking only source %i',
    async sourceIndex => {
      const { blocker, newMember, sources } = await createBlockWithTwoSources();
      const followingMember = await registerAgain(newMember);

      await unblockMember(blocker, sources[sourceIndex]!);

      expect(await canSee(followingMember, blocker)).toBe(false);
    },
  );
});

test('an inherited block holds after the account’s direct block is lifted', async () => {
  const [blocker, member] = await createPair(server);
  await server.request('PUT', `/blocks/${member.id}`, { as: blocker });
  const { identifier } = await createDeletedBlockedMember(blocker);
  await changeIdentifier(server, member, identifier);

  await unblockMember(blocker, member);

  expect(await canSee(member, blocker)).toBe(false);
});

test('unblocking the first account lifts a block that was inherited twice in succession', async () => {
  const { blocker, deletedMember, newMember } =
    await createReturnedBlockedMember();
  const followingMember = await registerAgain(newMember);

  await unblockMember(blocker, deletedMember);

  expect(await canSee(followingMember, blocker)).toBe(true);
});

test('a block follows a replaced identifier to the account that adds it', async () => {
  const [blocker, member, secondAccount] = [
    await createMember(server),
    await createMember(server),
    await createMember(server),
  ];
  await server.request('PUT', `/blocks/${member.id}`, { as: blocker });
  await changeIdentifier(server, member, createEmailAddress());
  server.clock.advanceTime(31 * DAY_MS);

  await changeIdentifier(server, secondAccount, member.identifier);

  expect(await canSee(secondAccount, blocker)).toBe(false);
});

test.each(['requested', 'couple'] as const)(
  'an inherited block ends a relationship at stage %s',
  async stage => {
    const [blocker, partner] = await createPair(server, stage);
    const deletedMember = await createDeletedBlockedMember(blocker);

    await changeIdentifier(server, partner, deletedMember.identifier);
    await unblockMember(blocker, deletedMember);

    expect((await getRelationship(server, blocker, partner)).stage).toBeNull();
  },
);

test('blocking a member who is inheriting the same block does not deadlock', async () => {
  const [blocker, member] = await createPair(server);
  const { identifier } = await createDeletedBlockedMember(blocker);

  const requests = await server.database.runTransaction(async transaction => {
    // Holds the pair's lock until both requests wait.
    await server.get(RelationshipsService).endRelationshipBetween(transaction, {
      actorId: blocker.id,
      otherId: member.id,
      cause: 'blocked',
    });
    const block = server.request('PUT', `/blocks/${member.id}`, {
      as: blocker,
    });
    await waitForLocks(server, 1);
    const change = changeIdentifier(server, member, identifier);
    await waitForLocks(server, 2);
    return [block, change];
  });

  expect(await Promise.all(requests)).toMatchObject([
    { status: 204 },
    { status: 200 },
  ]);
});

test('a sign-up succeeds while the block that it would inherit is being deleted', async () => {
  const blocker = await createMember(server);
  const { identifier } = await createDeletedBlockedMember(blocker);

  const { signIn } = await server.database.runTransaction(async transaction => {
    await transaction.query('DELETE FROM blocks WHERE blocker = $1', [
      blocker.id,
    ]);
    const request = signInWithCode(server, identifier);
    await waitForLocks(server, 1);
    return { signIn: request };
  });

  expect((await signIn).status).toBe(200);
});
