import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.ts';
import { SHARED_TAG_POINTS } from './match-score.ts';
import type { SearchTag, Segment } from './search-plan.ts';
import type { Rank } from './search.schemas.ts';

/** The conditions that every segment of one search has in common. */
export interface SearchConditions {
  viewerId: string;
  /** The date in Asia/Tokyo, as YYYY-MM-DD. */
  today: string;
  minAge: number;
  maxAge: number;
  genders: readonly string[];
  isVerifiedOnly: boolean;
  requiredTagNumbers: number[];
}

export interface PostingRange {
  listNumber: number;
  purposes: readonly string[];
  prefectures: readonly string[];
}

export interface RankingOptions {
  viewerTagNumbers: number[];
  lastRank: Rank | undefined;
  limit: number;
}

export type RankedMember = Rank & { id: string };

@Injectable()
export class SearchRepository {
  listRankedMembers(
    queryable: Queryable,
    segments: Segment[],
    conditions: SearchConditions,
    { viewerTagNumbers, lastRank, limit }: RankingOptions,
  ): Promise<RankedMember[]> {
    return queryable.query(
      {
        name: 'list_ranked_members',
        text: `SELECT score, member_number AS "memberNumber",
                 (SELECT id FROM users WHERE users.member_number = ranks.member_number)
               FROM rank_members($1, create_search_filter($2), build_tag_mask($3), $4, ($5, $6)::search_rank, $7) AS ranks`,
      },
      [
        JSON.stringify(segments),
        conditions,
        viewerTagNumbers,
        SHARED_TAG_POINTS,
        lastRank?.score,
        lastRank?.memberNumber,
        limit,
      ],
    );
  }

  async countPostings(
    queryable: Queryable,
    { listNumber, purposes, prefectures }: PostingRange,
    conditions: SearchConditions,
    maxCount: number,
  ): Promise<number> {
    const row = await queryable.getRow<{ posting_count: number }>(
      {
        name: 'count_postings',
        text: 'SELECT count_postings($1, $2, $3, create_search_filter($4), $5) AS posting_count',
      },
      [listNumber, purposes, prefectures, conditions, maxCount],
    );
    return row.posting_count;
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
