import {
  createDemoProposal,
  createDemoRelationship,
} from '../../dev/demo/relationships.ts';
import type { LiveStage } from '../../src/relationships/relationships.schemas.ts';
import { RelationshipsService } from '../../src/relationships/relationships.service.ts';
import type { UpgradeStage } from '../../src/relationships/state-machine.ts';
import type { TestAccount, TestServer } from '../support/test-server.ts';
import { createMember } from './accounts.ts';

type Member = { id: string };

/** `conversationId` is empty at stage `requested`. */
export async function createRelationship(
  server: TestServer,
  requester: Member,
  recipient: Member,
  stage: LiveStage = 'friend',
) {
  const relationship = await createDemoRelationship(
    server,
    requester.id,
    recipient.id,
    stage,
  );
  const { id } = await server.database.getRow<{ id: string }>(
    'SELECT relationship_id AS id FROM visible_members($1) WHERE id = $2',
    [requester.id, recipient.id],
  );
  return { id, conversationId: relationship.conversation_id ?? '' };
}

/** Creates two verified members, the first of whom sent the request. Without `stage` they are strangers. */
export async function createPair(server: TestServer, stage?: LiveStage) {
  const pair = [
    await createMember(server),
    await createMember(server),
  ] as const;
  if (stage) {
    await createRelationship(server, ...pair, stage);
  }
  return pair;
}

/** Returns the id of the proposal. */
export function createProposal(
  server: TestServer,
  proposer: Member,
  recipient: Member,
  stage: UpgradeStage,
) {
  return createDemoProposal(server, proposer.id, recipient.id, stage);
}

export function postRelationshipAction(
  server: TestServer,
  actor: TestAccount,
  other: Member,
  action: string,
  body?: object,
) {
  return server.request('POST', `/relationships/${other.id}/${action}`, {
    as: actor,
    body,
  });
}

export async function getRelationship(
  server: TestServer,
  viewer: TestAccount,
  other: Member,
) {
  const response = await server.request('GET', `/relationships/${other.id}`, {
    as: viewer,
  });
  return response.body;
}

export async function createBlock(
  server: TestServer,
  blocker: Member,
  blocked: Member,
) {
  await server.database.runTransaction(async transaction => {
    await server.get(RelationshipsService).endRelationshipBetween(transaction, {
      actorId: blocker.id,
      otherId: blocked.id,
      cause: 'blocked',
    });
    await transaction.query(
      'INSERT INTO blocks (blocker, blocked, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
      [blocker.id, blocked.id, server.clock.getTime()],
    );
  });
}
