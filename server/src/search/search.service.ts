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
import { presentCard } from './present-card.ts';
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

/** The first page has only filters. A later one keeps the viewer that the first was scored for. */
interface Position {
  filters: SearchFilters;
  viewer?: ScoringInputs;
  lastRank?: Rank;
}

interface PreparedSearch {
  viewer: ScoringInputs;
  planInputs: PlanInputs;
  conditions: SearchConditions;
}

@Injectable()
export class SearchService {
  constructor(
    private readonly database: Database,
    private readonly repository: SearchRepository,
    private readonly cursors: SearchCursorsService,
    private readonly clock: Clock,
  ) {}

  async searchMembers(
    viewerId: string,
    { cursor, ...filters }: SearchBody,
  ): Promise<SearchPage> {
    const isFirstPage = cursor === undefined;
    const position: Position = isFirstPage
      ? { filters }
      : this.cursors.readPosition(cursor);
    const search = await this.prepareSearch(viewerId, position);
    const [page, totalCount] = await Promise.all([
      this.loadPage(search, position),
      isFirstPage ? this.countMatches(search) : undefined,
    ]);
    return { ...page, total_count: totalCount };
  }

  async countMembers(
    viewerId: string,
    filters: SearchFilters,
  ): Promise<SearchCount> {
    const search = await this.prepareSearch(viewerId, { filters });
    return { total_count: await this.countMatches(search) };
  }

  private async prepareSearch(
    viewerId: string,
    { filters, viewer: frozenViewer }: Position,
  ): Promise<PreparedSearch> {
    const requiredTagIds = filters.tags ?? [];
    const { viewer: currentViewer, tags } =
      await this.repository.getViewerWithTags(this.database, viewerId, [
        ...(frozenViewer?.tags ?? []),
        ...requiredTagIds,
      ]);
    const viewer = frozenViewer ?? currentViewer;
    const requiredTags = tags.filter(({ tag }) => requiredTagIds.includes(tag));
    return {
      viewer,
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
    { viewer, planInputs, conditions }: PreparedSearch,
    { filters, lastRank }: Position,
  ): Promise<Page<MemberCard>> {
    const rows = await this.repository.listRankedCards(
      this.database,
      planSegments(planInputs),
      conditions,
      {
        viewerTagNumbers: planInputs.viewerTags.map(tag => tag.tagNumber),
        lastRank,
        limit: DEFAULT_PAGE_SIZE + 1,
      },
    );
    const { items, next_cursor } = createPage(
      rows,
      DEFAULT_PAGE_SIZE,
      ({ score, member_number }) => ({
        filters,
        viewer,
        lastRank: { score, memberNumber: member_number },
      }),
    );
    const time = this.clock.getTime();
    return {
      items: items.map(row => presentCard(row, viewer, time)),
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
