import { describe, expect, it } from 'vitest';
import { computeMatch, computeScore } from './match-score.ts';

const VIEWER = {
  tags: ['cooking', 'films', 'cats'],
  purpose: 'dating',
  prefecture: 'tokyo',
};
const UNRELATED_MEMBER = {
  tags: ['jazz'],
  purpose: 'friends',
  prefecture: 'osaka',
};

describe('computeMatch', () => {
  it.each([
    ['nothing in common', 0, {}],
    ['two shared tags', 20, { tags: ['cats', 'jazz', 'cooking'] }],
    ['the same purpose', 20, { purpose: 'dating' }],
    ['the same prefecture', 5, { prefecture: 'tokyo' }],
    ['everything in common', 55, VIEWER],
  ])('scores %s as %i', (_description, expectedScore, overrides) => {
    expect(
      computeMatch(VIEWER, { ...UNRELATED_MEMBER, ...overrides }).score,
    ).toBe(expectedScore);
  });

  it('lists the shared tags in the order of the member', () => {
    const member = { ...UNRELATED_MEMBER, tags: ['cats', 'jazz', 'cooking'] };

    expect(computeMatch(VIEWER, member).shared_tags).toEqual([
      'cats',
      'cooking',
    ]);
  });
});

describe('computeScore', () => {
  it('caps the score at 100', () => {
    const similarity = {
      sharedTagCount: 9,
      isSamePurpose: true,
      isSamePrefecture: true,
    };

    expect(computeScore(similarity).score).toBe(100);
  });
});
