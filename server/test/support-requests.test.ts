import { expect, test } from 'vitest';
import { createMember, createModerator } from './factories/accounts.ts';
import {
  createSupportRequest,
  getCase,
  postDecision,
} from './factories/moderation.ts';
import { type TestAccount, useTestServer } from './support/test-server.ts';

const server = useTestServer();

async function listRequests(account: TestAccount) {
  return (await server.request('GET', '/me/support-requests', { as: account }))
    .body.items;
}

test.each(['active', 'suspended', 'removed'] as const)(
  'an account with status %s reads the answer to its request',
  async status => {
    const member = await createMember(server, { status });
    const request = await createSupportRequest(
      server,
      member,
      'Please look again.',
      'appeal',
    );

    await postDecision(server, await createModerator(server), request, {
      queue: 'support',
      answer: 'We did.',
      reinstates_member: false,
    });

    expect(await listRequests(member)).toMatchObject([
      { topic: 'appeal', body: 'Please look again.', answer: 'We did.' },
    ]);
  },
);

test('answering an appeal can reinstate the account', async () => {
  const member = await createMember(server, { status: 'removed' });
  const moderator = await createModerator(server);
  const request = await createSupportRequest(
    server,
    member,
    'It was a mistake.',
    'appeal',
  );

  await postDecision(server, moderator, request, {
    queue: 'support',
    answer: 'You are right.',
    reinstates_member: true,
  });

  expect(await getCase(server, moderator, member)).toMatchObject({
    status: 'active',
    status_reason: null,
  });
});

test('a request that is sent twice at once is stored once', async () => {
  const member = await createMember(server);

  await Promise.all([
    createSupportRequest(server, member),
    createSupportRequest(server, member),
  ]);

  expect(await listRequests(member)).toHaveLength(1);
});

test('a sixth unanswered request is refused', async () => {
  const member = await createMember(server);
  for (const body of ['1', '2', '3', '4', '5']) {
    await createSupportRequest(server, member, body);
  }

  expect(await createSupportRequest(server, member, '6')).toMatchObject({
    code: 'support_limit_reached',
  });
});

test('a member does not see the requests of another', async () => {
  await createSupportRequest(server, await createMember(server));

  expect(await listRequests(await createMember(server))).toEqual([]);
});
