import { Injectable } from '@nestjs/common';
import {
  genderSchema,
  purposeSchema,
} from '../catalog/member-attributes.schemas.ts';
import { PREFECTURES } from '../catalog/prefectures.ts';
import { Database } from '../database/database.ts';
import {
  createPage,
  DEFAULT_PAGE_SIZE,
  type Page,
} from '../http/pagination.ts';
import { Clock } from '../time/clock.ts';
import { getJapanDate, MINIMUM_AGE } from '../time/japan-calendar.ts';
import type { ScoringInputs } from './match-score.ts';
import { MemberCardsService } from './member-cards.service.ts';
import { SearchCursorsService } from './search-cursors.service.ts';
import {
  type PlanInputs,
  planSegments,
  selectCoveringList,
} from './search-plan.ts';
import {
  type SearchConditions,
  SearchRepository,
} from './search.repository.ts';
import {
  MAX_FILTER_AGE,
  MAX_RESULT_COUNT,
  type MemberCard,
  type Rank,
  type SearchBody,
  type SearchCount,
  type SearchFilters,
  type SearchPage,
} from './search.schemas.ts';

const PREFECTURE_IDS = PREFECTURES.map(prefecture => prefecture.id);

interface Position {
  filters: SearchFilters;
  viewer: ScoringInputs;
  lastRank?: Rank;
}

interface PreparedSearch {
  planInputs: PlanInputs;
  conditions: SearchConditions;
}

@Injectable()
export class SearchService {
  constructor(
    private readonly database: Database,
    private readonly repository: SearchRepository,
    private readonly cards: MemberCardsService,
    private readonly cursors: SearchCursorsService,
    private readonly clock: Clock,
  ) {}

  async searchMembers(
    viewerId: string,
    { cursor, ...filters }: SearchBody,
  ): Promise<SearchPage> {
    const isFirstPage = cursor === undefined;
    const position: Position = isFirstPage
      ? { filters, viewer: await this.cards.getScoringInputs(viewerId) }
      : this.cursors.readPosition(cursor);
    const search = await this.prepareSearch(viewerId, position);
    const [page, totalCount] = await Promise.all([
      this.loadPage(viewerId, search, position),
      isFirstPage ? this.countMatches(search) : undefined,
    ]);
    return { ...page, total_count: totalCount };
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
    const tags = await this.repository.listTags(this.database, [
      ...viewer.tags,
      ...requiredTagIds,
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
      conditions: {
        viewerId,
        today: getJapanDate(this.clock.getTime()),
        minAge: filters.min_age ?? MINIMUM_AGE,
        maxAge: filters.max_age ?? MAX_FILTER_AGE,
        genders: filters.genders?.length
          ? filters.genders
          : genderSchema.options,
        isVerifiedOnly: filters.is_verified_only ?? false,
        requiredTagNumbers: requiredTags.map(tag => tag.tagNumber),
      },
    };
  }

  private async loadPage(
    viewerId: string,
    { planInputs, conditions }: PreparedSearch,
    position: Position,
  ): Promise<Page<MemberCard>> {
    const rankedMembers = await this.repository.listRankedMembers(
      this.database,
      planSegments(planInputs),
      conditions,
      {
        viewerTagNumbers: planInputs.viewerTags.map(tag => tag.tagNumber),
        lastRank: position.lastRank,
        limit: DEFAULT_PAGE_SIZE + 1,
      },
    );
    const { items, next_cursor } = createPage(
      rankedMembers,
      DEFAULT_PAGE_SIZE,
      ({ score, memberNumber }) => ({
        ...position,
        lastRank: { score, memberNumber },
      }),
    );
    const memberIds = items.map(member => member.id);
    return {
      items: await this.cards.listCards(viewerId, memberIds, position.viewer),
      next_cursor: next_cursor && this.cursors.signCursor(next_cursor),
    };
  }

  private countMatches({
    planInputs,
    conditions,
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
      conditions,
      MAX_RESULT_COUNT,
    );
  }
}
