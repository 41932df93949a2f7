import { afterAll, beforeAll, expect, test } from 'vitest';
import { AccountsService } from '../src/accounts/accounts.service.ts';
import { createChat, createSendEvent, sendMessage } from './factories/chat.ts';
import {
  createProposal,
  postRelationshipAction,
} from './factories/relationships.ts';
import {
  TestServer,
  useTestServer,
  waitForEvent,
} from './support/test-server.ts';

// The two applications share only the database, as two processes do.
const firstServer = useTestServer({
  environment: { IS_MULTI_PROCESS: 'true' },
});
const secondServer = new TestServer();

beforeAll(() => secondServer.start({ environment: firstServer.environment }));
afterAll(() => secondServer.stop());

test.each([
  ['a short message', 'Hello'],
  ['a message of the maximum size', '😀'.repeat(1000)],
])('%s reaches a member on the other server', async (_description, body) => {
  const { sender, recipient, conversationId } = await createChat(firstServer);
  const delivery = waitForEvent(
    await secondServer.connectSocket(recipient),
    'message.new',
  );

  await sendMessage(
    await firstServer.connectSocket(sender),
    createSendEvent(conversationId, { body }),
  );

  expect(await delivery).toMatchObject({ body });
});

test('a stage change reaches a member on the other server', async () => {
  const { sender, recipient } = await createChat(firstServer);
  const proposalId = await createProposal(
    firstServer,
    sender,
    recipient,
    'special',
  );
  const stages: string[] = [];
  (await secondServer.connectSocket(sender)).on(
    'relationship.updated',
    ({ stage }) => stages.push(stage),
  );

  await postRelationshipAction(
    firstServer,
    recipient,
    sender,
    'accept-proposal',
    { proposal_id: proposalId },
  );

  await expect.poll(() => stages).toContain('special');
});

test('a suspension closes the member’s socket on the other server', async () => {
  const { sender } = await createChat(firstServer);
  const disconnection = waitForEvent(
    await secondServer.connectSocket(sender),
    'disconnect',
  );

  await firstServer.database.runTransaction(transaction =>
    firstServer
      .get(AccountsService)
      .setStatus(transaction, sender.id, { status: 'suspended' }),
  );

  expect(await disconnection).toBe('io server disconnect');
});
