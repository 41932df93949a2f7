import { beforeEach, expect, test } from 'vitest';
import { MINUTE_MS } from '../src/time/durations.ts';
import { createMember, createModerator } from './factories/accounts.ts';
import {
  claimItems,
  createSupportRequest,
  postDecision,
} from './factories/moderation.ts';
import { useTestServer } from './support/test-server.ts';

const server = useTestServer();

const ANSWER = { queue: 'support', answer: 'Done.', reinstates_member: false };

beforeEach(() => server.database.query('DELETE FROM support_requests'));

/** Returns the ids of `count` support requests, oldest first. */
async function fillQueue(count: number) {
  const member = await createMember(server);
  const ids = [];
  for (let index = 0; index < count; index++) {
    ids.push(
      (await createSupportRequest(server, member, `Request ${index}`)).id,
    );
    server.clock.advanceTime(1000);
  }
  return ids;
}

test('each queue reports its count and the time of its oldest item', async () => {
  const member = await createMember(server);
  const oldest = await server.request('POST', '/me/support-requests', {
    as: member,
    body: { topic: 'bug', body: 'First' },
  });
  server.clock.advanceTime(MINUTE_MS);
  await createSupportRequest(server, member);

  const response = await server.request('GET', '/moderation/queues', {
    as: await createModerator(server),
  });

  expect(response.body.items).toMatchObject([
    { queue: 'verifications', item_count: 0, oldest_queued_at: null },
    { queue: 'photos' },
    { queue: 'texts' },
    { queue: 'reports' },
    {
      queue: 'support',
      item_count: 2,
      oldest_queued_at: oldest.body.created_at,
    },
  ]);
});

test('a moderator claims the three oldest items', async () => {
  const ids = await fillQueue(4);

  expect(
    await claimItems(server, await createModerator(server), 'support'),
  ).toEqual(ids.slice(0, 3));
});

test('two moderators who claim at once get different items', async () => {
  const ids = await fillQueue(5);
  const moderators = [
    await createModerator(server),
    await createModerator(server),
  ];

  const claims = await Promise.all(
    moderators.map(moderator => claimItems(server, moderator, 'support')),
  );

  expect(claims.flat().sort()).toEqual(ids.sort());
});

test('a claim that is not renewed for a minute passes to another moderator', async () => {
  const ids = await fillQueue(1);
  await claimItems(server, await createModerator(server), 'support');

  server.clock.advanceTime(MINUTE_MS);

  expect(
    await claimItems(server, await createModerator(server), 'support'),
  ).toEqual(ids);
});

test('a held item stays claimed when the moderator opens another queue', async () => {
  const [heldId, otherId] = await fillQueue(2);
  const moderator = await createModerator(server);
  await claimItems(server, moderator, 'support');

  await claimItems(server, moderator, 'photos', { held_ids: [heldId] });

  expect(
    await claimItems(server, await createModerator(server), 'support'),
  ).toEqual([otherId]);
});

test('holding an item does not take it from the moderator who claimed it', async () => {
  const ids = await fillQueue(1);
  await claimItems(server, await createModerator(server), 'support');

  expect(
    await claimItems(server, await createModerator(server), 'support', {
      held_ids: ids,
    }),
  ).toEqual([]);
});

test('a skipped item goes to the next moderator', async () => {
  const [skippedId] = await fillQueue(2);
  await claimItems(server, await createModerator(server), 'support', {
    skipped_ids: [skippedId],
  });

  expect(
    await claimItems(server, await createModerator(server), 'support'),
  ).toEqual([skippedId]);
});

test('of two concurrent decisions on one item, only one is applied', async () => {
  const request = await createSupportRequest(
    server,
    await createMember(server),
  );
  const moderators = [
    await createModerator(server),
    await createModerator(server),
  ];

  const responses = await Promise.all(
    moderators.map(moderator =>
      postDecision(server, moderator, request, ANSWER),
    ),
  );

  expect(responses.map(response => response.status).sort()).toEqual([204, 409]);
});

test('a decision that names the wrong queue is refused', async () => {
  const request = await createSupportRequest(
    server,
    await createMember(server),
  );

  const response = await postDecision(
    server,
    await createModerator(server),
    request,
    { queue: 'photos', verdict: { review: 'approved' } },
  );

  expect(response.body.code).toBe('review_outdated');
});
