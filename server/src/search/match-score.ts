export const SHARED_TAG_POINTS = 10;
export const MAX_SCORE = 100;
const SAME_PURPOSE_POINTS = 20;
const SAME_PREFECTURE_POINTS = 5;

export interface ScoringInputs {
  tags: readonly string[];
  purpose: string;
  prefecture: string;
}

export interface Similarity {
  sharedTagCount: number;
  isSamePurpose: boolean;
  isSamePrefecture: boolean;
}

export interface ScoreBreakdown {
  score: number;
  tag_points: number;
  purpose_points: number;
  prefecture_points: number;
}

export interface Match extends ScoreBreakdown {
  shared_tags: string[];
}

export function computeScore(similarity: Similarity): ScoreBreakdown {
  const tagPoints = similarity.sharedTagCount * SHARED_TAG_POINTS;
  const purposePoints = similarity.isSamePurpose ? SAME_PURPOSE_POINTS : 0;
  const prefecturePoints = similarity.isSamePrefecture
    ? SAME_PREFECTURE_POINTS
    : 0;
  return {
    score: Math.min(MAX_SCORE, tagPoints + purposePoints + prefecturePoints),
    tag_points: tagPoints,
    purpose_points: purposePoints,
    prefecture_points: prefecturePoints,
  };
}

export function computeMatch(
  viewer: ScoringInputs,
  member: ScoringInputs,
): Match {
  const sharedTags = member.tags.filter(tag => viewer.tags.includes(tag));
  return {
    ...computeScore({
      sharedTagCount: sharedTags.length,
      isSamePurpose: viewer.purpose === member.purpose,
      isSamePrefecture: viewer.prefecture === member.prefecture,
    }),
    shared_tags: sharedTags,
  };
}
