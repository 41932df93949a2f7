import type { Segment } from './search-plan.ts';

/** A position in the result order: descending score, then descending member number. */
export interface Rank {
  score: number;
  memberNumber: number;
}

/**
 * Returns the best `limit` ranks over all `segments`, which are ordered by descending `maxScore`.
 * `readSegment` returns the best `limit` ranks of one segment, and may omit those below `minScore`.
 */
export async function collectTopRanks(
  segments: Segment[],
  limit: number,
  readSegment: (segment: Segment, minScore: number) => Promise<Rank[]>,
): Promise<Rank[]> {
  let topRanks: Rank[] = [];
  for (const segment of segments) {
    const lastRank = topRanks[limit - 1];
    // A segment whose bound equals the last score can still hold a newer member with that score.
    if (lastRank && lastRank.score > segment.maxScore) {
      break;
    }
    // Each segment is read in its own snapshot, so a member who edits their profile can be in two.
    const newRanks = (await readSegment(segment, lastRank?.score ?? 0)).filter(
      rank =>
        !topRanks.some(
          ({ memberNumber }) => memberNumber === rank.memberNumber,
        ),
    );
    topRanks = [...topRanks, ...newRanks].sort(compareRanks).slice(0, limit);
  }
  return topRanks;
}

function compareRanks(first: Rank, second: Rank): number {
  return second.score - first.score || second.memberNumber - first.memberNumber;
}
