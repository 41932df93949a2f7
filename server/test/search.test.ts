import { beforeEach, describe, expect, test } from 'vitest';
import { encodeCursor } from '../src/http/pagination.ts';
import {
  createMember,
  openSession,
  type TestMember,
} from './factories/accounts.ts';
import { createPair } from './factories/relationships.ts';
import { useTestServer } from './support/test-server.ts';

const server = useTestServer();

beforeEach(() =>
  server.database.query(
    'UPDATE preferences SET is_paused = true WHERE NOT is_paused',
  ),
);

async function searchMembers(viewer: TestMember, body: object = {}) {
  const response = await server.request('POST', '/search', {
    as: viewer,
    body,
  });
  return response.body;
}

function listIds(members: { id: string }[]) {
  return members.map(member => member.id);
}

describe('results', () => {
  test('a card holds the score, its breakdown and the shared tags', async () => {
    const viewer = await createMember(server, {
      tags: ['cooking', 'hiking', 'cats'],
    });
    await createMember(server, {
      tags: ['cooking', 'films', 'cats'],
      prefecture: 'osaka',
    });

    expect((await searchMembers(viewer)).items).toMatchObject([
      {
        score: 40,
        tag_points: 20,
        purpose_points: 20,
        prefecture_points: 0,
        shared_tags: ['cooking', 'cats'],
      },
    ]);
  });

  test('a friend is listed with the stage', async () => {
    const [viewer, friend] = await createPair(server, 'friend');

    expect((await searchMembers(viewer)).items).toMatchObject([
      { id: friend.id, stage: 'friend' },
    ]);
  });

  test('a member without an avatar is left out', async () => {
    const viewer = await createMember(server);
    await createMember(server, { has_avatar: false });

    expect(await searchMembers(viewer)).toEqual({
      items: [],
      next_cursor: null,
      total_count: 0,
    });
  });

  test.each([
    ['2027-02-28T23:59:00+09:00', 0],
    ['2027-03-01T00:00:00+09:00', 1],
  ])(
    'at %s, min_age 27 counts %i members born on 2000-02-29',
    async (time, expectedCount) => {
      const viewer = await createMember(server);
      await createMember(server, { birth_date: '2000-02-29' });
      server.clock.setTime(new Date(time));

      const page = await searchMembers(await openSession(server, viewer), {
        min_age: 27,
      });

      expect(page.total_count).toBe(expectedCount);
    },
  );

  test(
    'concurrent changes to one member both reach the index',
    { repeats: 9 },
    async () => {
      const [viewer, member] = await createPair(server);

      await Promise.all([
        server.database.query(
          `UPDATE users SET prefecture = 'nara' WHERE id = $1`,
          [member.id],
        ),
        server.database.query(
          `UPDATE profiles SET tags = '{films,cats,art}' WHERE user_id = $1`,
          [member.id],
        ),
      ]);

      const page = await searchMembers(viewer, {
        prefectures: ['nara'],
        tags: ['art'],
      });
      expect(listIds(page.items)).toEqual([member.id]);
    },
  );
});

describe('paging', () => {
  test('the cursor keeps the order after the viewer edits their profile', async () => {
    const viewer = await createMember(server);
    const oldest = await createMember(server);
    await Promise.all(Array.from({ length: 20 }, () => createMember(server)));
    const firstPage = await searchMembers(viewer);
    await server.database.query(
      `UPDATE users SET purpose = 'friends' WHERE id = $1`,
      [viewer.id],
    );

    const secondPage = await searchMembers(viewer, {
      cursor: firstPage.next_cursor,
    });

    expect(secondPage.items).toMatchObject([{ id: oldest.id, score: 55 }]);
  });

  test('a cursor whose rank was edited is refused', async () => {
    const viewer = await createMember(server);
    await Promise.all(Array.from({ length: 21 }, () => createMember(server)));
    const [cursor, signature] = (await searchMembers(viewer)).next_cursor.split(
      '.',
    );
    const editedCursor = encodeCursor({
      ...JSON.parse(Buffer.from(cursor, 'base64url').toString()),
      lastRank: { score: 0, memberNumber: 0 },
    });

    const error = await searchMembers(viewer, {
      cursor: `${editedCursor}.${signature}`,
    });

    expect(error.code).toBe('invalid_cursor');
  });

  test.each(['', 'not-a-cursor', encodeCursor({ filters: {} })])(
    'the cursor "%s" is refused',
    async cursor => {
      expect(
        (await searchMembers(await createMember(server), { cursor })).code,
      ).toBe('invalid_cursor');
    },
  );
});

test.each([
  [{ min_age: 17 }, 'min_age'],
  [{ min_age: 30, max_age: 29 }, 'max_age'],
  [{ tags: ['unknown_tag'] }, 'tags'],
  [{ prefectures: ['atlantis'] }, 'prefectures'],
  [{ purposes: ['business'] }, 'purposes'],
])('the filter %j is refused for %s', async (filters, field) => {
  const error = await searchMembers(await createMember(server), filters);

  expect(error.code).toBe('validation_failed');
  expect(Object.keys(error.fields)).toEqual([expect.stringContaining(field)]);
});
