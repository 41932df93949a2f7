import { expect, test } from 'vitest';
import { createMember, type TestMember } from './factories/accounts.ts';
import {
  createBlock,
  createPair,
  createProposal,
  createRelationship,
  getRelationship,
  postRelationshipAction,
} from './factories/relationships.ts';
import { useTestServer } from './support/test-server.ts';

const server = useTestServer();

// The order in which concurrent requests reach the database varies from run to run.
const REPEATED = { repeats: 4 };

async function listLiveStages(member: TestMember) {
  const rows = await server.database.query<{ stage: string }>(
    `SELECT stage FROM relationships WHERE $1 IN (user_a, user_b) AND stage <> 'ended' ORDER BY stage`,
    [member.id],
  );
  return rows.map(row => row.stage);
}

test('crossing requests make one friendship', REPEATED, async () => {
  const [first, second] = await createPair(server);

  await Promise.all([
    postRelationshipAction(server, first, second, 'request'),
    postRelationshipAction(server, second, first, 'request'),
  ]);

  expect(await listLiveStages(first)).toEqual(['friend']);
});

test(
  'a request that races a block leaves no relationship',
  REPEATED,
  async () => {
    const [requester, blocker] = await createPair(server);

    await Promise.all([
      postRelationshipAction(server, requester, blocker, 'request'),
      createBlock(server, blocker, requester),
    ]);

    expect(await listLiveStages(requester)).toEqual([]);
  },
);

test(
  'an acceptance that races an unfriending leaves no relationship',
  REPEATED,
  async () => {
    const [proposer, recipient] = await createPair(server, 'friend');
    const proposalId = await createProposal(
      server,
      proposer,
      recipient,
      'special',
    );

    await Promise.all([
      postRelationshipAction(server, recipient, proposer, 'accept-proposal', {
        proposal_id: proposalId,
      }),
      postRelationshipAction(server, proposer, recipient, 'unfriend'),
    ]);

    expect(await listLiveStages(proposer)).toEqual([]);
  },
);

test('two couple acceptances at once make one couple', REPEATED, async () => {
  const proposer = await createMember(server);
  const proposals = [];
  for (const recipient of await createPair(server)) {
    await createRelationship(server, proposer, recipient, 'special');
    proposals.push({
      recipient,
      proposal_id: await createProposal(server, proposer, recipient, 'couple'),
    });
  }

  const responses = await Promise.all(
    proposals.map(({ recipient, proposal_id }) =>
      postRelationshipAction(server, recipient, proposer, 'accept-proposal', {
        proposal_id,
      }),
    ),
  );

  expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
  expect(await listLiveStages(proposer)).toEqual(['special', 'couple']);
});

test(
  'both members stepping back at once lowers the stage by one',
  REPEATED,
  async () => {
    const [first, second] = await createPair(server, 'couple');

    await Promise.all([
      postRelationshipAction(server, first, second, 'step-back', {
        from_stage: 'couple',
      }),
      postRelationshipAction(server, second, first, 'step-back', {
        from_stage: 'couple',
      }),
    ]);

    expect((await getRelationship(server, first, second)).stage).toBe(
      'special',
    );
  },
);
