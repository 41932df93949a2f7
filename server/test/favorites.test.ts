import { expect, test } from 'vitest';
import { MINUTE_MS } from '../src/time/durations.ts';
import { createMember, type TestMember } from './factories/accounts.ts';
import { createBlock, createPair } from './factories/relationships.ts';
import { useTestServer } from './support/test-server.ts';

const server = useTestServer();

function addFavorite(owner: TestMember, member: TestMember) {
  return server.request('PUT', `/favorites/${member.id}`, { as: owner });
}

async function listFavorites(owner: TestMember, query = {}) {
  const response = await server.request('GET', '/favorites', {
    as: owner,
    query,
  });
  return response.body;
}

test('a member who is marked twice is listed once', async () => {
  const [owner, member] = await createPair(server);

  await Promise.all([addFavorite(owner, member), addFavorite(owner, member)]);

  expect((await listFavorites(owner)).items).toMatchObject([
    { id: member.id, is_favorite: true },
  ]);
});

test('a removed favorite leaves the list', async () => {
  const [owner, member] = await createPair(server);
  await addFavorite(owner, member);

  await server.request('DELETE', `/favorites/${member.id}`, { as: owner });

  expect((await listFavorites(owner)).items).toEqual([]);
});

test('the marked member sees no mark', async () => {
  const [owner, member] = await createPair(server);
  await addFavorite(owner, member);

  const response = await server.request('POST', '/search', {
    as: member,
    body: {},
  });

  expect(response.body.items).toContainEqual(
    expect.objectContaining({ id: owner.id, is_favorite: false }),
  );
});

test('a block hides the favorite', async () => {
  const [owner, member] = await createPair(server);
  await addFavorite(owner, member);

  await createBlock(server, member, owner);

  expect((await listFavorites(owner)).items).toEqual([]);
});

test('a member cannot mark themselves', async () => {
  const member = await createMember(server);

  expect((await addFavorite(member, member)).status).toBe(404);
});

test('pages run from the newest favorite to the oldest', async () => {
  const [owner, earlier] = await createPair(server);
  const later = await createMember(server);
  await addFavorite(owner, earlier);
  server.clock.advanceTime(MINUTE_MS);
  await addFavorite(owner, later);

  const firstPage = await listFavorites(owner, { limit: '1' });
  const secondPage = await listFavorites(owner, {
    cursor: firstPage.next_cursor,
  });

  expect([firstPage.items, secondPage.items]).toMatchObject([
    [{ id: later.id }],
    [{ id: earlier.id }],
  ]);
});
