import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.ts';
import { type ScoringInputs, SHARED_TAG_POINTS } from './match-score.ts';
import type { CardRow } from './present-card.ts';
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

export interface RankedCardRow extends CardRow {
  score: number;
}

export interface ViewerWithTags {
  viewer: ScoringInputs;
  tags: (SearchTag & { tag: string })[];
}

@Injectable()
export class SearchRepository {
  listRankedCards(
    queryable: Queryable,
    segments: Segment[],
    conditions: SearchConditions,
    { viewerTagNumbers, lastRank, limit }: RankingOptions,
  ): Promise<RankedCardRow[]> {
    return queryable.query(
      {
        name: 'list_ranked_cards',
        // LIMIT 1 forces a lookup per rank. With a plain join, the planner can build every member's card first.
        text: `SELECT score, card.*
               FROM rank_members($1, create_search_filter($2), build_tag_mask($3), $4, ($5, $6)::search_rank, $7) AS ranks
               CROSS JOIN LATERAL (
                 SELECT * FROM member_cards($8) WHERE member_number = ranks.member_number LIMIT 1
               ) AS card
               ORDER BY score DESC, ranks.member_number DESC`,
      },
      [
        JSON.stringify(segments),
        conditions,
        viewerTagNumbers,
        SHARED_TAG_POINTS,
        lastRank?.score,
        lastRank?.memberNumber,
        limit,
        conditions.viewerId,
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

  /** Returns the viewer's current scoring inputs, and the entries of their tags and of otherTags. */
  getViewerWithTags(
    queryable: Queryable,
    viewerId: string,
    otherTags: readonly string[],
  ): Promise<ViewerWithTags> {
    return queryable.getRow(
      {
        name: 'get_viewer_with_tags',
        text: `SELECT json_build_object('tags', tags, 'purpose', purpose, 'prefecture', prefecture) AS viewer,
                 (SELECT coalesce(json_agg(entries), '[]') FROM (
                    SELECT tag, tag_number AS "tagNumber", coalesce(member_count, 0) AS "memberCount"
                    FROM search_tags LEFT JOIN search_tag_counts USING (tag_number)
                    WHERE tag = ANY (tags || $2)
                  ) AS entries) AS tags
               FROM users JOIN profiles ON user_id = id
               WHERE id = $1`,
      },
      [viewerId, otherTags],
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
