import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { PREFECTURES } from '../src/catalog/prefectures.ts';
import { TAGS } from '../src/catalog/tags.ts';
import { SearchIndexService } from '../src/search/search-index.service.ts';
import type { SearchFilters } from '../src/search/search.schemas.ts';
import { calculateAge } from '../src/time/japan-calendar.ts';
import { createMember, type TestMember } from './factories/accounts.ts';
import { createBlock } from './factories/relationships.ts';
import { useTestServer } from './support/test-server.ts';

const SEED = 8;
const MEMBER_COUNT = 150;
const TAG_IDS = TAGS.filter(tag => tag.kind === 'hobby').map(tag => tag.id);

const server = useTestServer();
const members: TestMember[] = [];

// Skewed like real data, so that there are ties, capped scores and members who share no tag.
const tags = fc.oneof(
  { weight: 6, arbitrary: fc.constantFrom(...TAG_IDS.slice(0, 4)) },
  { weight: 6, arbitrary: fc.constantFrom(...TAG_IDS.slice(0, 14)) },
  { weight: 1, arbitrary: fc.constantFrom(...TAG_IDS) },
);
const prefectures = fc.oneof(
  fc.constantFrom('tokyo', 'osaka'),
  fc.constantFrom(...PREFECTURES.map(({ id }) => id)),
);
const purposes = fc.constantFrom('friends', 'dating', 'marriage');
const genders = fc.constantFrom('female', 'male', 'other');
const memberIndexes = fc.nat(MEMBER_COUNT - 1);

const memberAttributes = fc.record({
  tags: fc.uniqueArray(tags, { minLength: 3, maxLength: 15, size: 'max' }),
  prefecture: prefectures,
  purpose: purposes,
  gender: genders,
  is_verified: fc.boolean(),
  birth_date: fc
    .date({
      min: new Date('1970-01-01'),
      max: new Date('2005-12-31'),
      noInvalidDate: true,
    })
    .map(date => date.toISOString().slice(0, 10)),
});

const filters = fc.record(
  {
    min_age: fc.integer({ min: 18, max: 35 }),
    max_age: fc.integer({ min: 35, max: 70 }),
    prefectures: fc.array(prefectures, { maxLength: 4 }),
    purposes: fc.array(purposes, { maxLength: 3 }),
    genders: fc.array(genders, { maxLength: 3 }),
    tags: fc.array(tags, { maxLength: 3 }),
    is_verified_only: fc.boolean(),
  },
  { requiredKeys: [] },
);

const edits = fc.record({
  memberIndex: memberIndexes,
  attributes: memberAttributes,
  status: fc.constantFrom('active', 'active', 'active', 'suspended'),
  isPaused: fc.constantFrom(false, false, false, true),
});

const scenarios = fc.record({
  viewerIndex: memberIndexes,
  filters: fc.oneof(
    { weight: 1, arbitrary: fc.constant({}) },
    { weight: 4, arbitrary: filters },
  ),
  edits: fc.array(edits, { maxLength: 3 }),
  blocks: fc.array(
    fc.record({ memberIndex: memberIndexes, isByViewer: fc.boolean() }),
    { maxLength: 3 },
  ),
  refreshesTagCounts: fc.boolean(),
});

type Scenario = typeof scenarios extends fc.Arbitrary<infer Value>
  ? Value
  : never;
type StoredMember = TestMember & {
  member_number: number;
  is_searchable: boolean;
};

beforeAll(async () => {
  for (const attributes of fc.sample(memberAttributes, {
    seed: SEED,
    numRuns: MEMBER_COUNT,
  })) {
    members.push(await createMember(server, attributes));
  }
});

async function applyScenario(viewer: TestMember, scenario: Scenario) {
  const { database } = server;
  for (const { memberIndex, attributes, status, isPaused } of scenario.edits) {
    const { id } = members[memberIndex]!;
    const { prefecture, purpose, gender, birth_date, is_verified } = attributes;
    await database.query(
      `UPDATE users SET prefecture = $2, purpose = $3, gender = $4, birth_date = $5, verification = $6, status = $7 WHERE id = $1`,
      [
        id,
        prefecture,
        purpose,
        gender,
        birth_date,
        is_verified ? 'approved' : 'none',
        status,
      ],
    );
    await database.query('UPDATE profiles SET tags = $2 WHERE user_id = $1', [
      id,
      attributes.tags,
    ]);
    await database.query(
      'UPDATE preferences SET is_paused = $2 WHERE user_id = $1',
      [id, isPaused],
    );
  }
  await database.query(`UPDATE users SET status = 'active' WHERE id = $1`, [
    viewer.id,
  ]);
  for (const { memberIndex, isByViewer } of scenario.blocks) {
    const other = members[memberIndex]!;
    if (other !== viewer) {
      await (isByViewer
        ? createBlock(server, viewer, other)
        : createBlock(server, other, viewer));
    }
  }
  if (scenario.refreshesTagCounts) {
    await server.get(SearchIndexService).refreshTagCounts();
  }
}

function passesFilters(member: StoredMember, filter: SearchFilters) {
  const age = calculateAge(member.birth_date, server.clock.getTime());
  const isAnyOf = (value: string, values: string[] = []) =>
    values.length === 0 || values.includes(value);
  return (
    age >= (filter.min_age ?? 0) &&
    age <= (filter.max_age ?? Infinity) &&
    isAnyOf(member.prefecture, filter.prefectures) &&
    isAnyOf(member.purpose, filter.purposes) &&
    isAnyOf(member.gender, filter.genders) &&
    (filter.tags ?? []).every(tag => member.tags.includes(tag)) &&
    (member.is_verified || !filter.is_verified_only)
  );
}

/** Reads the source tables and shares no code with the search. */
async function rankByBruteForce(viewerId: string, filter: SearchFilters) {
  const rows = await server.database.query<StoredMember>(
    `SELECT users.*, tags, verification = 'approved' AS is_verified,
       id <> $1 AND NOT is_paused AND id IN (SELECT id FROM visible_members($1)) AS is_searchable
     FROM users JOIN profiles ON profiles.user_id = id JOIN preferences ON preferences.user_id = id`,
    [viewerId],
  );
  const viewer = rows.find(row => row.id === viewerId)!;
  const computeExpectedScore = (member: StoredMember) =>
    Math.min(
      100,
      10 * member.tags.filter(tag => viewer.tags.includes(tag)).length +
        (member.purpose === viewer.purpose ? 20 : 0) +
        (member.prefecture === viewer.prefecture ? 5 : 0),
    );
  return rows
    .filter(row => row.is_searchable && passesFilters(row, filter))
    .sort(
      (first, second) =>
        computeExpectedScore(second) - computeExpectedScore(first) ||
        second.member_number - first.member_number,
    )
    .map(row => ({ id: row.id, score: computeExpectedScore(row) }));
}

async function readAllPages(viewer: TestMember, filter: SearchFilters) {
  const fetchPage = async (body: object) =>
    (await server.request('POST', '/search', { as: viewer, body })).body;
  let page = await fetchPage(filter);
  const totalCount = page.total_count;
  const items = [...page.items];
  while (page.next_cursor) {
    page = await fetchPage({ cursor: page.next_cursor });
    items.push(...page.items);
  }
  return { totalCount, ranking: items.map(({ id, score }) => ({ id, score })) };
}

test('all pages together equal a brute-force ranking under random filters, blocks and edits', async () => {
  await fc.assert(
    fc.asyncProperty(scenarios, async scenario => {
      const viewer = members[scenario.viewerIndex]!;
      await applyScenario(viewer, scenario);
      const expectedRanking = await rankByBruteForce(
        viewer.id,
        scenario.filters,
      );

      expect(await readAllPages(viewer, scenario.filters)).toEqual({
        totalCount: expectedRanking.length,
        ranking: expectedRanking,
      });
    }),
    // Scenarios build on each other's edits, so a shrunk one would not reproduce a failure.
    { seed: SEED, numRuns: 100, endOnFailure: true },
  );
});
