import { describe, expect, it, vi } from 'vitest';
import { collectTopRanks } from './ranking.ts';

function createSegments(...maxScores: number[]) {
  return maxScores.map(maxScore => ({
    listNumber: 1,
    excludedTagNumbers: [],
    maxUpperTagCount: 0,
    purposes: [],
    prefectures: [],
    basePoints: 0,
    maxScore,
  }));
}

describe('collectTopRanks', () => {
  it('stops once the last rank exceeds the next bound', async () => {
    const readSegment = vi
      .fn()
      .mockResolvedValue([{ score: 50, memberNumber: 1 }]);

    await collectTopRanks(createSegments(60, 45), 1, readSegment);

    expect(readSegment).toHaveBeenCalledOnce();
  });

  it('finds a newer member in a segment whose bound equals the last score', async () => {
    const readSegment = vi
      .fn()
      .mockResolvedValueOnce([{ score: 50, memberNumber: 1 }])
      .mockResolvedValueOnce([{ score: 50, memberNumber: 2 }]);

    const ranks = await collectTopRanks(createSegments(60, 50), 1, readSegment);

    expect(ranks).toEqual([{ score: 50, memberNumber: 2 }]);
  });

  it('lists a member once who moved to another segment during the search', async () => {
    const readSegment = vi
      .fn()
      .mockResolvedValueOnce([{ score: 50, memberNumber: 1 }])
      .mockResolvedValueOnce([{ score: 30, memberNumber: 1 }]);

    const ranks = await collectTopRanks(createSegments(60, 40), 2, readSegment);

    expect(ranks).toEqual([{ score: 50, memberNumber: 1 }]);
  });
});
