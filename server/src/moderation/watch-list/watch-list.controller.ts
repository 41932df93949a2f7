import { Controller, Delete, Get, Param, Put, Query } from '@nestjs/common';
import {
  Access,
  type AuthenticatedUser,
  CurrentUser,
} from '../../http/access.decorator.ts';
import { idSchema } from '../../http/common.schemas.ts';
import {
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '../../http/pagination.ts';
import { Responds } from '../../http/responds.decorator.ts';
import {
  type CaseSummary,
  caseSummaryPageSchema,
} from '../cases/cases.schemas.ts';
import { WatchListService } from './watch-list.service.ts';

@Controller('moderation/watch-list')
@Access('moderator')
export class WatchListController {
  constructor(private readonly watchList: WatchListService) {}

  @Get()
  @Responds(200, caseSummaryPageSchema)
  listMembers(
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<CaseSummary>> {
    return this.watchList.listMembers(query);
  }

  @Put(':id')
  @Responds(204)
  addMember(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: idSchema }) memberId: string,
  ): Promise<void> {
    return this.watchList.addMember({ moderatorId: user.id, memberId });
  }

  @Delete(':id')
  @Responds(204)
  clearMember(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: idSchema }) memberId: string,
  ): Promise<void> {
    return this.watchList.clearMember({ moderatorId: user.id, memberId });
  }
}
