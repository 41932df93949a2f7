import { Body, Controller, Post } from '@nestjs/common';
import {
  Access,
  type AuthenticatedUser,
  CurrentUser,
} from '../http/access.decorator.ts';
import { Responds } from '../http/responds.decorator.ts';
import {
  type SearchBody,
  searchBodySchema,
  type SearchCount,
  searchCountSchema,
  type SearchFilters,
  searchFiltersSchema,
  type SearchPage,
  searchPageSchema,
} from './search.schemas.ts';
import { SearchService } from './search.service.ts';

@Controller('search')
@Access('member')
export class SearchController {
  constructor(private readonly search: SearchService) {}

  @Post()
  @Responds(200, searchPageSchema)
  searchMembers(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: searchBodySchema }) body: SearchBody,
  ): Promise<SearchPage> {
    return this.search.searchMembers(user.id, body);
  }

  @Post('count')
  @Responds(200, searchCountSchema)
  countMembers(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: searchFiltersSchema }) filters: SearchFilters,
  ): Promise<SearchCount> {
    return this.search.countMembers(user.id, filters);
  }
}
