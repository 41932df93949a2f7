import { Controller, Get, Param, Put, Query } from '@nestjs/common';
import {
  Access,
  type AuthenticatedUser,
  CurrentUser,
} from '../http/access.decorator.ts';
import { idSchema } from '../http/common.schemas.ts';
import {
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '../http/pagination.ts';
import { Responds } from '../http/responds.decorator.ts';
import { type Warning, warningPageSchema } from './warnings.schemas.ts';
import { WarningsService } from './warnings.service.ts';

@Controller('me/warnings')
@Access('member')
export class WarningsController {
  constructor(private readonly warnings: WarningsService) {}

  @Get()
  @Responds(200, warningPageSchema)
  listWarnings(
    @CurrentUser() user: AuthenticatedUser,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Warning>> {
    return this.warnings.listWarnings(user.id, query);
  }

  @Put(':id/acknowledgment')
  @Responds(204)
  acknowledgeWarning(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: idSchema }) warningId: string,
  ): Promise<void> {
    return this.warnings.acknowledgeWarning(user.id, warningId);
  }
}
