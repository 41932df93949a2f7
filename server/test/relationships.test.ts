import { describe, expect, test } from 'vitest';
import type { Transaction } from '../src/database/database.ts';
import { RelationshipsService } from '../src/relationships/relationships.service.ts';
import { DAY_MS } from '../src/time/durations.ts';
import { createMember, type TestMember } from './factories/accounts.ts';
import {
  createBlock,
  createPair,
  createProposal,
  createRelationship,
  getRelationship,
  postRelationshipAction,
} from './factories/relationships.ts';
import { useTestServer, waitForEvent } from './support/test-server.ts';

const server = useTestServer();

function acceptProposal(
  recipient: TestMember,
  proposer: TestMember,
  proposalId: string,
) {
  return postRelationshipAction(
    server,
    recipient,
    proposer,
    'accept-proposal',
    { proposal_id: proposalId },
  );
}

function proposeStage(
  proposer: TestMember,
  recipient: TestMember,
  stage: string,
) {
  return postRelationshipAction(server, proposer, recipient, 'propose', {
    stage,
  });
}

function callInTransaction(
  callService: (
    service: RelationshipsService,
    transaction: Transaction,
  ) => Promise<void>,
) {
  return server.database.runTransaction(transaction =>
    callService(server.get(RelationshipsService), transaction),
  );
}

describe('proposals', () => {
  test('the recipient sees the proposal and both face photo counts', async () => {
    const [proposer, recipient] = await createPair(server, 'friend');

    await proposeStage(proposer, recipient, 'special');

    expect(
      (await getRelationship(server, recipient, proposer)).proposal,
    ).toEqual({
      id: expect.any(String),
      stage: 'special',
      is_own: false,
      own_face_photo_count: 0,
      partner_face_photo_count: 0,
    });
  });

  test('acceptance raises the stage', async () => {
    const [proposer, recipient] = await createPair(server, 'friend');
    const proposalId = await createProposal(
      server,
      proposer,
      recipient,
      'special',
    );

    const response = await acceptProposal(recipient, proposer, proposalId);

    expect(response.body).toMatchObject({ stage: 'special', proposal: null });
  });

  test('the proposer cannot accept', async () => {
    const [proposer, recipient] = await createPair(server, 'friend');
    const proposalId = await createProposal(
      server,
      proposer,
      recipient,
      'special',
    );

    expect(
      (await acceptProposal(proposer, recipient, proposalId)).body.code,
    ).toBe('proposal_not_pending');
  });

  test('an unverified member cannot accept', async () => {
    const proposer = await createMember(server);
    const recipient = await createMember(server, { is_verified: false });
    await createRelationship(server, proposer, recipient, 'friend');
    const proposalId = await createProposal(
      server,
      proposer,
      recipient,
      'special',
    );

    expect((await acceptProposal(recipient, proposer, proposalId)).status).toBe(
      403,
    );
  });

  async function createDeclinedProposal() {
    const [proposer, recipient] = await createPair(server, 'friend');
    const proposalId = await createProposal(
      server,
      proposer,
      recipient,
      'special',
    );
    const response = await postRelationshipAction(
      server,
      recipient,
      proposer,
      'decline-proposal',
      { proposal_id: proposalId },
    );
    return { proposer, recipient, response };
  }

  test('a decline keeps the stage', async () => {
    const { response } = await createDeclinedProposal();

    expect(response.body.stage).toBe('friend');
  });

  test('a decline starts the proposer’s cooldown', async () => {
    const { proposer, recipient } = await createDeclinedProposal();

    expect((await proposeStage(proposer, recipient, 'special')).body.code).toBe(
      'proposal_cooldown',
    );
  });

  test('a withdrawn proposal can be made again after 24 hours', async () => {
    const [proposer, recipient] = await createPair(server, 'friend');
    const proposalId = await createProposal(
      server,
      proposer,
      recipient,
      'special',
    );
    await postRelationshipAction(
      server,
      proposer,
      recipient,
      'withdraw-proposal',
      { proposal_id: proposalId },
    );
    server.clock.advanceTime(DAY_MS);

    const response = await proposeStage(proposer, recipient, 'special');

    expect(response.body.proposal.id).not.toBe(proposalId);
  });

  test('a proposal made before a step back cannot be accepted', async () => {
    const [proposer, recipient] = await createPair(server, 'special');
    const proposalId = await createProposal(
      server,
      proposer,
      recipient,
      'couple',
    );
    await postRelationshipAction(server, proposer, recipient, 'step-back', {
      from_stage: 'special',
    });
    await createProposal(server, proposer, recipient, 'special');

    const response = await acceptProposal(recipient, proposer, proposalId);

    expect(response.body.code).toBe('proposal_not_pending');
    expect((await getRelationship(server, recipient, proposer)).stage).toBe(
      'friend',
    );
  });
});

describe('couples', () => {
  async function createCoupleWithSpecialFriend() {
    const [member, partner] = await createPair(server, 'couple');
    const specialFriend = await createMember(server);
    await createRelationship(server, member, specialFriend, 'special');
    return { member, partner, specialFriend };
  }

  test('a member of a couple cannot propose another', async () => {
    const { member, specialFriend } = await createCoupleWithSpecialFriend();

    expect(
      (await proposeStage(member, specialFriend, 'couple')).body.code,
    ).toBe('already_in_couple');
  });

  test('a new couple replaces one with a suspended partner', async () => {
    const { member, partner, specialFriend } =
      await createCoupleWithSpecialFriend();
    await server.database.query(
      `UPDATE users SET status = 'suspended' WHERE id = $1`,
      [partner.id],
    );

    await acceptProposal(
      specialFriend,
      member,
      await createProposal(server, member, specialFriend, 'couple'),
    );

    await server.database.query(
      `UPDATE users SET status = 'active' WHERE id = $1`,
      [partner.id],
    );
    expect((await getRelationship(server, member, specialFriend)).stage).toBe(
      'couple',
    );
    expect((await getRelationship(server, member, partner)).stage).toBe(
      'special',
    );
  });
});

describe('endings', () => {
  const ENDINGS: Record<
    string,
    (actor: TestMember, other: TestMember) => Promise<unknown>
  > = {
    unfriended: (actor, other) =>
      postRelationshipAction(server, actor, other, 'unfriend'),
    blocked: (actor, other) => createBlock(server, actor, other),
    deleted: actor =>
      callInTransaction((service, transaction) =>
        service.endAllRelationships(transaction, actor.id, 'deleted'),
      ),
  };

  const DISAPPEARANCES: typeof ENDINGS = {
    ...ENDINGS,
    suspended: actor =>
      callInTransaction((service, transaction) =>
        service.publishAccountVisibility(transaction, actor.id, false),
      ),
  };

  test.each(Object.entries(DISAPPEARANCES))(
    'the other member gets the same event for the cause %s',
    async (_cause, endRelationship) => {
      const [actor, other] = await createPair(server);
      const { conversationId } = await createRelationship(
        server,
        actor,
        other,
        'special',
      );
      const event = waitForEvent(
        await server.connectSocket(other),
        'relationship.updated',
      );

      await endRelationship(actor, other);

      expect(await event).toEqual({
        member_id: actor.id,
        conversation_id: conversationId,
        stage: 'ended',
      });
    },
  );

  test.each(Object.entries(ENDINGS))(
    'the row records the cause %s, its actor and its time',
    async (cause, endRelationship) => {
      const [actor, other] = await createPair(server);
      const { id } = await createRelationship(server, actor, other, 'friend');

      await endRelationship(actor, other);

      expect(
        await server.database.getRow(
          'SELECT * FROM relationships WHERE id = $1',
          [id],
        ),
      ).toMatchObject({
        end_cause: cause,
        ended_by: actor.id,
        ended_at: expect.any(Date),
      });
    },
  );

  test('an unfriended member’s next request is refused during the cooldown', async () => {
    const [actor, other] = await createPair(server, 'friend');
    await postRelationshipAction(server, actor, other, 'unfriend');

    expect(
      (await postRelationshipAction(server, other, actor, 'request')).body.code,
    ).toBe('request_cooldown');
  });

  test('a later friendship has a new conversation', async () => {
    const [actor, other] = await createPair(server);
    const firstFriendship = await createRelationship(
      server,
      actor,
      other,
      'friend',
    );
    await postRelationshipAction(server, actor, other, 'unfriend');

    const secondFriendship = await createRelationship(
      server,
      actor,
      other,
      'friend',
    );

    expect(secondFriendship.conversationId).not.toBe(
      firstFriendship.conversationId,
    );
  });
});
