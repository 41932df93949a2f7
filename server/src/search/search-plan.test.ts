import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { computeScore } from './match-score.ts';
import {
  ALL_MEMBERS_LIST,
  type PlanInputs,
  planSegments,
} from './search-plan.ts';

const TAGS = [40, 5, 5, 90, 0, 12, 70, 33, 8, 61, 2, 19].map(
  (memberCount, index) => ({
    tagNumber: index + 1,
    memberCount,
  }),
);
const PURPOSES = ['friends', 'dating', 'marriage'];
const PREFECTURES = ['tokyo', 'osaka', 'kyoto'];

const planInputs = fc.record({
  viewerTags: fc.subarray(TAGS),
  viewerPurpose: fc.constantFrom(...PURPOSES),
  viewerPrefecture: fc.constantFrom(...PREFECTURES),
  requiredTags: fc.subarray(TAGS, { maxLength: 3 }),
  purposes: fc.subarray(PURPOSES, { minLength: 1 }),
  prefectures: fc.subarray(PREFECTURES, { minLength: 1 }),
});

const plansWithMatchingMember = planInputs.chain(inputs =>
  fc.record({
    inputs: fc.constant(inputs),
    member: fc.record({
      tagNumbers: fc
        .subarray(TAGS)
        .map(tags =>
          [...tags, ...inputs.requiredTags].map(tag => tag.tagNumber),
        ),
      purpose: fc.constantFrom(...inputs.purposes),
      prefecture: fc.constantFrom(...inputs.prefectures),
    }),
  }),
);

function findSegmentsOfMember(
  inputs: PlanInputs,
  member: { tagNumbers: number[]; purpose: string; prefecture: string },
) {
  return planSegments(inputs).filter(
    segment =>
      [ALL_MEMBERS_LIST, ...member.tagNumbers].includes(segment.listNumber) &&
      !segment.excludedTagNumbers.some(tagNumber =>
        member.tagNumbers.includes(tagNumber),
      ) &&
      segment.purposes.includes(member.purpose) &&
      segment.prefectures.includes(member.prefecture),
  );
}

describe('planSegments', () => {
  const PARAMETERS = { seed: 8, numRuns: 2000 };

  it('puts every member who passes the filters in exactly one segment', () => {
    fc.assert(
      fc.property(plansWithMatchingMember, ({ inputs, member }) => {
        expect(findSegmentsOfMember(inputs, member)).toHaveLength(1);
      }),
      PARAMETERS,
    );
  });

  it('bounds the score of every member of a segment', () => {
    fc.assert(
      fc.property(plansWithMatchingMember, ({ inputs, member }) => {
        const { score } = computeScore({
          sharedTagCount: inputs.viewerTags.filter(tag =>
            member.tagNumbers.includes(tag.tagNumber),
          ).length,
          isSamePurpose: member.purpose === inputs.viewerPurpose,
          isSamePrefecture: member.prefecture === inputs.viewerPrefecture,
        });

        expect(
          findSegmentsOfMember(inputs, member)[0]?.maxScore,
        ).toBeGreaterThanOrEqual(score);
      }),
      PARAMETERS,
    );
  });

  it('bounds the shared tags that are numbered from the segment’s list upward', () => {
    fc.assert(
      fc.property(plansWithMatchingMember, ({ inputs, member }) => {
        const segment = findSegmentsOfMember(inputs, member)[0]!;
        const upperTags = inputs.viewerTags.filter(
          ({ tagNumber }) =>
            tagNumber >= segment.listNumber &&
            member.tagNumbers.includes(tagNumber),
        );

        expect(upperTags.length).toBeLessThanOrEqual(segment.maxUpperTagCount);
      }),
      PARAMETERS,
    );
  });

  it('orders segments by descending bound', () => {
    fc.assert(
      fc.property(planInputs, inputs => {
        const bounds = planSegments(inputs).map(segment => segment.maxScore);

        expect(bounds).toEqual(
          [...bounds].sort((first, second) => second - first),
        );
      }),
      PARAMETERS,
    );
  });

  it('reads only the list of the rarest tag when several are required', () => {
    const segments = planSegments({
      viewerTags: TAGS,
      viewerPurpose: 'dating',
      viewerPrefecture: 'tokyo',
      requiredTags: [
        { tagNumber: 4, memberCount: 90 },
        { tagNumber: 1, memberCount: 40 },
      ],
      purposes: PURPOSES,
      prefectures: PREFECTURES,
    });

    expect(new Set(segments.map(segment => segment.listNumber))).toEqual(
      new Set([1]),
    );
  });
});
