import { computeScore } from './match-score.ts';

/** The posting list that holds every searchable member. Real tags are numbered from 1. */
export const ALL_MEMBERS_LIST = 0;

export interface SearchTag {
  tagNumber: number;
  /** An estimate: it affects the cost of a plan, never its result. */
  memberCount: number;
}

export interface PlanInputs {
  viewerTags: SearchTag[];
  viewerPurpose: string;
  viewerPrefecture: string;
  requiredTags: SearchTag[];
  purposes: readonly string[];
  prefectures: readonly string[];
}

/** A part of one posting list in which every member gets the same points for purpose and prefecture. */
export interface Segment {
  listNumber: number;
  /** Members with one of these tags belong to an earlier list, so no member is in two segments. */
  excludedTagNumbers: number[];
  purposes: string[];
  prefectures: string[];
  /** How many of the viewer's tags numbered listNumber or above a member here can have. */
  maxUpperTagCount: number;
  basePoints: number;
  maxScore: number;
}

/**
 * Partitions the members that pass the filters into segments, ordered by descending `maxScore`.
 *
 * The viewer's n tags are taken rarest first. A member who has none of the first i tags shares at
 * most n - i, so the longest lists have the lowest bounds and are seldom read.
 */
export function planSegments(inputs: PlanInputs): Segment[] {
  const listNumbers = selectLists(inputs);
  const segments: Segment[] = [];
  for (const [listIndex, listNumber] of listNumbers.entries()) {
    const excludedTagNumbers = listNumbers.slice(0, listIndex);
    const maxUpperTagCount = inputs.viewerTags.filter(
      ({ tagNumber }) =>
        tagNumber >= listNumber && !excludedTagNumbers.includes(tagNumber),
    ).length;
    for (const purposeGroup of groupByMatch(
      inputs.purposes,
      inputs.viewerPurpose,
    )) {
      for (const prefectureGroup of groupByMatch(
        inputs.prefectures,
        inputs.viewerPrefecture,
      )) {
        const similarity = {
          isSamePurpose: purposeGroup.isMatch,
          isSamePrefecture: prefectureGroup.isMatch,
        };
        const maxSharedTagCount = inputs.viewerTags.length - listIndex;
        segments.push({
          listNumber,
          excludedTagNumbers,
          maxUpperTagCount,
          purposes: purposeGroup.values,
          prefectures: prefectureGroup.values,
          basePoints: computeScore({ ...similarity, sharedTagCount: 0 }).score,
          maxScore: computeScore({
            ...similarity,
            sharedTagCount: maxSharedTagCount,
          }).score,
        });
      }
    }
  }
  return segments.sort((first, second) => second.maxScore - first.maxScore);
}

/** Returns the shortest posting list that holds every member who has all of `requiredTags`. */
export function selectCoveringList(requiredTags: SearchTag[]): SearchTag {
  return (
    sortRarestFirst(requiredTags)[0] ?? {
      tagNumber: ALL_MEMBERS_LIST,
      memberCount: Infinity,
    }
  );
}

function selectLists({ viewerTags, requiredTags }: PlanInputs): number[] {
  const coveringList = selectCoveringList(requiredTags);
  // Several required tags leave too few results to stop early, so reading more lists only adds work.
  const shorterLists =
    requiredTags.length > 1
      ? []
      : sortRarestFirst(viewerTags).filter(
          tag => tag.memberCount < coveringList.memberCount,
        );
  return [...shorterLists, coveringList].map(tag => tag.tagNumber);
}

function sortRarestFirst(tags: SearchTag[]): SearchTag[] {
  return [...tags].sort(
    (first, second) => first.memberCount - second.memberCount,
  );
}

function groupByMatch(
  values: readonly string[],
  viewerValue: string,
): { isMatch: boolean; values: string[] }[] {
  return [
    { isMatch: true, values: values.filter(value => value === viewerValue) },
    { isMatch: false, values: values.filter(value => value !== viewerValue) },
  ].filter(group => group.values.length > 0);
}
