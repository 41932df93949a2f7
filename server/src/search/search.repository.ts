import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.ts';
import { MAX_SCORE, SHARED_TAG_POINTS } from './match-score.ts';
import type { Rank } from './ranking.ts';
import type { SearchTag, Segment } from './search-plan.ts';

/** The conditions that every segment of one search has in common. */
export interface PostingFilter {
  /** The date in Asia/Tokyo, as YYYY-MM-DD. */
  today: string;
  minAge: number;
  maxAge: number;
  genders: readonly string[];
  isVerifiedOnly: boolean;
  requiredTagNumbers: number[];
  hiddenMemberNumbers: number[];
}

export interface PostingRange {
  listNumber: number;
  purposes: readonly string[];
  prefectures: readonly string[];
}

export interface RankingOptions {
  viewerTagNumbers: number[];
  lastRank: Rank | undefined;
  minSharedTagCount: number;
  limit: number;
}

// These statements are not named, so PostgreSQL plans them with their values and builds each mask once.
const MATCHING_POSTINGS = `
  search_postings
  WHERE list_number = $1 AND purpose = ANY ($2) AND prefecture = ANY ($3)
    AND birth_date <= ($4::date - make_interval(years => $5))::date
    AND birth_date > ($4::date - make_interval(years => $6 + 1))::date
    AND (cardinality($7::gender[]) = 0 OR gender = ANY ($7))
    AND (is_verified OR NOT $8)
    AND (cardinality($9::smallint[]) = 0 OR tag_mask & build_tag_mask($9) = build_tag_mask($9))
    AND member_number <> ALL ($10)`;

function listMatchValues(
  range: PostingRange,
  filter: PostingFilter,
): unknown[] {
  return [
    range.listNumber,
    range.purposes,
    range.prefectures,
    filter.today,
    filter.minAge,
    filter.maxAge,
    filter.genders,
    filter.isVerifiedOnly,
    filter.requiredTagNumbers,
    filter.hiddenMemberNumbers,
  ];
}

@Injectable()
export class SearchRepository {
  listSegmentRanks(
    queryable: Queryable,
    segment: Segment,
    filter: PostingFilter,
    options: RankingOptions,
  ): Promise<Rank[]> {
    return queryable.query(
      `SELECT score, member_number AS "memberNumber"
       FROM (
         SELECT member_number,
           least(${MAX_SCORE}, $11 + ${SHARED_TAG_POINTS} * bit_count(tag_mask & build_tag_mask($12))) AS score
         FROM ${MATCHING_POSTINGS}
           AND lower_tag_count >= $18
           AND bit_count(tag_mask & build_tag_mask($12)) >= $17
           AND bit_count(tag_mask & build_tag_mask($13)) = 0
       ) AS candidates
       WHERE $14::integer IS NULL OR (score, member_number) < ($14, $15)
       ORDER BY score DESC, member_number DESC
       LIMIT $16`,
      [
        ...listMatchValues(segment, filter),
        segment.basePoints,
        options.viewerTagNumbers,
        segment.excludedTagNumbers,
        options.lastRank?.score,
        options.lastRank?.memberNumber,
        options.limit,
        options.minSharedTagCount,
        options.minSharedTagCount - segment.maxUpperTagCount,
      ],
    );
  }

  async countPostings(
    queryable: Queryable,
    range: PostingRange,
    filter: PostingFilter,
    maxCount: number,
  ): Promise<number> {
    const row = await queryable.getRow<{ posting_count: number }>(
      `SELECT count(*) AS posting_count FROM (SELECT FROM ${MATCHING_POSTINGS} LIMIT $11) AS postings`,
      [...listMatchValues(range, filter), maxCount],
    );
    return row.posting_count;
  }

  /** Lists the viewer and the members blocked in either direction, which postings cannot express. */
  async listHiddenMemberNumbers(
    queryable: Queryable,
    viewerId: string,
  ): Promise<number[]> {
    const rows = await queryable.query<{ member_number: number }>(
      {
        name: 'list_hidden_member_numbers',
        text: `SELECT member_number FROM search_members WHERE user_id = ANY (
                 $1::uuid
                 || ARRAY(SELECT blocked FROM blocks WHERE blocker = $1)
                 || ARRAY(SELECT blocker FROM blocks WHERE blocked = $1))`,
      },
      [viewerId],
    );
    return rows.map(row => row.member_number);
  }

  /** Returns the ids in the order of memberNumbers. */
  async listMemberIds(
    queryable: Queryable,
    memberNumbers: number[],
  ): Promise<string[]> {
    const rows = await queryable.query<{ id: string }>(
      {
        name: 'list_member_ids',
        text: 'SELECT id FROM users WHERE member_number = ANY ($1) ORDER BY array_position($1, member_number)',
      },
      [memberNumbers],
    );
    return rows.map(row => row.id);
  }

  listTags(
    queryable: Queryable,
    tags: readonly string[],
  ): Promise<(SearchTag & { tag: string })[]> {
    return queryable.query(
      {
        name: 'list_search_tags',
        text: `SELECT tag, tag_number AS "tagNumber", coalesce(member_count, 0) AS "memberCount"
               FROM search_tags LEFT JOIN search_tag_counts USING (tag_number)
               WHERE tag = ANY ($1)`,
      },
      [tags],
    );
  }

  async insertMissingTags(queryable: Queryable, tags: string[]): Promise<void> {
    await queryable.query(
      `INSERT INTO search_tags (tag, tag_number)
       SELECT tag, (SELECT coalesce(max(tag_number), 0) FROM search_tags) + row_number() OVER ()
       FROM unnest($1::text[]) AS tag
       WHERE tag NOT IN (SELECT search_tags.tag FROM search_tags)`,
      [tags],
    );
  }

  async refreshTagCounts(queryable: Queryable): Promise<void> {
    await queryable.query(
      'REFRESH MATERIALIZED VIEW CONCURRENTLY search_tag_counts',
    );
  }
}
