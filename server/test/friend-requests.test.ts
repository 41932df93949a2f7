import { describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/time/durations.ts';
import {
  createMember,
  openSession,
  type TestMember,
} from './factories/accounts.ts';
import {
  createBlock,
  createPair,
  createRelationship,
  getRelationship,
  postRelationshipAction,
} from './factories/relationships.ts';
import { useTestServer } from './support/test-server.ts';

const server = useTestServer();

function sendRequest(requester: TestMember, recipient: TestMember) {
  return postRelationshipAction(server, requester, recipient, 'request');
}

function updatePreferences(member: TestMember, body: object) {
  return server.request('PATCH', '/me/preferences', { as: member, body });
}

async function listRequests(member: TestMember, query: Record<string, string>) {
  const { body } = await server.request('GET', '/friend-requests', {
    as: member,
    query,
  });
  return {
    ...body,
    memberIds: body.items.map((item: TestMember) => item.id),
  };
}

describe('sending a request', () => {
  test('an unverified member can send one', async () => {
    const requester = await createMember(server, { is_verified: false });

    const response = await sendRequest(requester, await createMember(server));

    expect(response.body).toMatchObject({
      stage: 'requested',
      request_direction: 'outgoing',
    });
  });

  test('a request to oneself is not found', async () => {
    const member = await createMember(server);

    expect((await sendRequest(member, member)).status).toBe(404);
  });

  test('a request to a member who blocked the sender is not found', async () => {
    const [requester, recipient] = await createPair(server);
    await createBlock(server, recipient, requester);

    expect((await sendRequest(requester, recipient)).status).toBe(404);
  });

  test('a paused member receives none', async () => {
    const [requester, recipient] = await createPair(server);
    await updatePreferences(recipient, { is_paused: true });

    expect((await sendRequest(requester, recipient)).body.code).toBe(
      'member_not_accepting_requests',
    );
  });

  test.each([
    [true, 200],
    [false, 409],
  ])(
    'to a verified-only recipient, is_verified %s gives %i',
    async (isVerified, expectedStatus) => {
      const recipient = await createMember(server);
      await updatePreferences(recipient, {
        accepts_verified_requests_only: true,
      });
      const requester = await createMember(server, { is_verified: isVerified });

      expect((await sendRequest(requester, recipient)).status).toBe(
        expectedStatus,
      );
    },
  );

  test('of 35 concurrent requests, 30 pass the daily limit', async () => {
    const requester = await createMember(server);
    const recipients = await Promise.all(
      Array.from({ length: 35 }, () => createMember(server)),
    );

    const responses = await Promise.all(
      recipients.map(recipient => sendRequest(requester, recipient)),
    );

    expect(responses.map(response => response.status).sort()).toEqual([
      ...Array(30).fill(200),
      ...Array(5).fill(429),
    ]);
  });
});

describe('answering a request', () => {
  test('approval gives both members the same conversation', async () => {
    const [requester, recipient] = await createPair(server, 'requested');

    const { body } = await postRelationshipAction(
      server,
      recipient,
      requester,
      'approve',
    );

    expect(body.conversation_id).toEqual(expect.any(String));
    expect(await getRelationship(server, requester, recipient)).toMatchObject({
      stage: 'friend',
      conversation_id: body.conversation_id,
    });
  });

  test('the requester cannot approve it', async () => {
    const [requester, recipient] = await createPair(server, 'requested');

    const response = await postRelationshipAction(
      server,
      requester,
      recipient,
      'approve',
    );

    expect(response.body.code).toBe('request_not_pending');
  });

  test('a declined requester is refused until 30 days have passed', async () => {
    const [requester, recipient] = await createPair(server, 'requested');
    await postRelationshipAction(server, recipient, requester, 'decline');
    const { next_request_at } = await getRelationship(
      server,
      requester,
      recipient,
    );
    server.clock.advanceTime(30 * DAY_MS - MINUTE_MS);

    const response = await sendRequest(
      await openSession(server, requester),
      recipient,
    );

    expect(response.body).toMatchObject({
      code: 'request_cooldown',
      fields: { retry_at: next_request_at },
    });
  });

  test('a declined requester can ask again after 30 days', async () => {
    const [requester, recipient] = await createPair(server, 'requested');
    await postRelationshipAction(server, recipient, requester, 'decline');
    server.clock.advanceTime(30 * DAY_MS);

    const response = await sendRequest(
      await openSession(server, requester),
      recipient,
    );

    expect(response.body.stage).toBe('requested');
  });

  test('the member who declined can ask at once', async () => {
    const [requester, recipient] = await createPair(server, 'requested');
    await postRelationshipAction(server, recipient, requester, 'decline');

    expect((await sendRequest(recipient, requester)).body.stage).toBe(
      'requested',
    );
  });

  test('a request within 24 hours of canceling is refused', async () => {
    const [requester, recipient] = await createPair(server, 'requested');
    await postRelationshipAction(server, requester, recipient, 'cancel');
    server.clock.advanceTime(23 * HOUR_MS);

    expect((await sendRequest(requester, recipient)).body.code).toBe(
      'request_cooldown',
    );
  });
});

describe('the lists', () => {
  test('a request is outgoing for its sender and incoming for its recipient', async () => {
    const [requester, recipient] = await createPair(server, 'requested');

    expect(
      (await listRequests(requester, { direction: 'outgoing' })).memberIds,
    ).toEqual([recipient.id]);
    expect(
      (await listRequests(recipient, { direction: 'incoming' })).memberIds,
    ).toEqual([requester.id]);
    expect(
      (await listRequests(requester, { direction: 'incoming' })).memberIds,
    ).toEqual([]);
  });

  test('pages run from the newest request to the oldest', async () => {
    const [earlier, recipient] = await createPair(server, 'requested');
    const later = await createMember(server);
    server.clock.advanceTime(MINUTE_MS);
    await createRelationship(server, later, recipient, 'requested');

    const firstPage = await listRequests(recipient, {
      direction: 'incoming',
      limit: '1',
    });
    const secondPage = await listRequests(recipient, {
      direction: 'incoming',
      cursor: firstPage.next_cursor,
    });

    expect([firstPage.memberIds, secondPage.memberIds]).toEqual([
      [later.id],
      [earlier.id],
    ]);
  });

  test('counts leave out a suspended requester', async () => {
    const [, recipient] = await createPair(server, 'requested');
    const suspended = await createMember(server);
    await createRelationship(server, suspended, recipient, 'requested');
    await server.database.query(
      `UPDATE users SET status = 'suspended' WHERE id = $1`,
      [suspended.id],
    );

    const response = await server.request('GET', '/friend-requests/counts', {
      as: recipient,
    });

    expect(response.body).toEqual({ incoming: 1, outgoing: 0 });
  });
});
