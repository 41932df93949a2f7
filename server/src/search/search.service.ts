import { Injectable } from '@nestjs/common';
import { purposeSchema } from '../catalog/member-attributes.schemas.ts';
import { PREFECTURES } from '../catalog/prefectures.ts';
import { Database } from '../database/database.ts';
import {
  createPage,
  decodeCursor,
  DEFAULT_PAGE_SIZE,
  type Page,
} from '../http/pagination.ts';
import { Clock } from '../time/clock.ts';
import { getJapanDate, MINIMUM_AGE } from '../time/japan-calendar.ts';
import type { ScoringInputs } from './match-score.ts';
import { MemberCardsService } from './member-cards.service.ts';
import { collectTopRanks, type Rank } from './ranking.ts';
import {
  getMinSharedTagCount,
  type PlanInputs,
  planSegments,
  selectCoveringList,
} from './search-plan.ts';
import { type PostingFilter, SearchRepository } from './search.repository.ts';
import {
  MAX_FILTER_AGE,
  MAX_RESULT_COUNT,
  type MemberCard,
  type SearchBody,
  type SearchCount,
  type SearchFilters,
  type SearchPage,
  searchPositionSchema,
} from './search.schemas.ts';

const PREFECTURE_IDS = PREFECTURES.map(prefecture => prefecture.id);

interface Position {
  filters: SearchFilters;
  viewer: ScoringInputs;
  lastRank?: Rank;
}

interface PreparedSearch {
  planInputs: PlanInputs;
  postingFilter: PostingFilter;
}

@Injectable()
export class SearchService {
  constructor(
    private readonly database: Database,
    private readonly repository: SearchRepository,
    private readonly cards: MemberCardsService,
    private readonly clock: Clock,
  ) {}

  async searchMembers(
    viewerId: string,
    { cursor, ...filters }: SearchBody,
  ): Promise<SearchPage> {
    const isFirstPage = cursor === undefined;
    const position: Position = isFirstPage
      ? { filters, viewer: await this.cards.getScoringInputs(viewerId) }
      : decodeCursor(searchPositionSchema, cursor);
    const search = await this.prepareSearch(viewerId, position);
    const ranks = await this.rankMembers(
      search,
      position.lastRank,
      DEFAULT_PAGE_SIZE + 1,
    );
    const page = createPage(ranks, DEFAULT_PAGE_SIZE, lastRank => ({
      ...position,
      lastRank,
    }));
    const [items, totalCount] = await Promise.all([
      this.loadCards(viewerId, page.items, position.viewer),
      isFirstPage ? this.countResults(search, page) : undefined,
    ]);
    return { ...page, items, total_count: totalCount };
  }

  async countMembers(
    viewerId: string,
    filters: SearchFilters,
  ): Promise<SearchCount> {
    const viewer = await this.cards.getScoringInputs(viewerId);
    const search = await this.prepareSearch(viewerId, { filters, viewer });
    return { total_count: await this.countMatches(search) };
  }

  private async prepareSearch(
    viewerId: string,
    { filters, viewer }: Position,
  ): Promise<PreparedSearch> {
    const requiredTagIds = filters.tags ?? [];
    const [tags, hiddenMemberNumbers] = await Promise.all([
      this.repository.listTags(this.database, [
        ...viewer.tags,
        ...requiredTagIds,
      ]),
      this.repository.listHiddenMemberNumbers(this.database, viewerId),
    ]);
    const requiredTags = tags.filter(({ tag }) => requiredTagIds.includes(tag));
    return {
      planInputs: {
        viewerTags: tags.filter(({ tag }) => viewer.tags.includes(tag)),
        viewerPurpose: viewer.purpose,
        viewerPrefecture: viewer.prefecture,
        requiredTags,
        purposes: filters.purposes?.length
          ? filters.purposes
          : purposeSchema.options,
        prefectures: filters.prefectures?.length
          ? filters.prefectures
          : PREFECTURE_IDS,
      },
      postingFilter: {
        today: getJapanDate(this.clock.getTime()),
        minAge: filters.min_age ?? MINIMUM_AGE,
        maxAge: filters.max_age ?? MAX_FILTER_AGE,
        genders: filters.genders ?? [],
        isVerifiedOnly: filters.is_verified_only ?? false,
        requiredTagNumbers: requiredTags.map(tag => tag.tagNumber),
        hiddenMemberNumbers,
      },
    };
  }

  private rankMembers(
    { planInputs, postingFilter }: PreparedSearch,
    lastRank: Rank | undefined,
    limit: number,
  ): Promise<Rank[]> {
    const viewerTagNumbers = planInputs.viewerTags.map(tag => tag.tagNumber);
    return collectTopRanks(
      planSegments(planInputs),
      limit,
      (segment, minScore) =>
        this.repository.listSegmentRanks(
          this.database,
          segment,
          postingFilter,
          {
            viewerTagNumbers,
            minSharedTagCount: getMinSharedTagCount(segment, minScore),
            lastRank,
            limit,
          },
        ),
    );
  }

  private async loadCards(
    viewerId: string,
    ranks: Rank[],
    viewer: ScoringInputs,
  ): Promise<MemberCard[]> {
    const memberIds = await this.repository.listMemberIds(
      this.database,
      ranks.map(rank => rank.memberNumber),
    );
    return this.cards.listCards(viewerId, memberIds, viewer);
  }

  private async countResults(
    search: PreparedSearch,
    firstPage: Page<Rank>,
  ): Promise<number> {
    return firstPage.next_cursor === null
      ? firstPage.items.length
      : await this.countMatches(search);
  }

  private countMatches({
    planInputs,
    postingFilter,
  }: PreparedSearch): Promise<number> {
    const { requiredTags, purposes, prefectures } = planInputs;
    const range = {
      listNumber: selectCoveringList(requiredTags).tagNumber,
      purposes,
      prefectures,
    };
    return this.repository.countPostings(
      this.database,
      range,
      postingFilter,
      MAX_RESULT_COUNT,
    );
  }
}
