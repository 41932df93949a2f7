import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import {
  Access,
  type AuthenticatedUser,
  CurrentUser,
} from '../http/access.decorator.ts';
import { ApiError } from '../http/api-error.ts';
import {
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '../http/pagination.ts';
import { Responds } from '../http/responds.decorator.ts';
import {
  type NewSupportRequest,
  newSupportRequestSchema,
  type SupportRequest,
  supportRequestPageSchema,
  supportRequestSchema,
} from './support.schemas.ts';
import { SupportService } from './support.service.ts';

/** Open to suspended and removed accounts, which appeal here. */
@Controller('me/support-requests')
@Access('account')
export class SupportController {
  constructor(private readonly support: SupportService) {}

  @Get()
  @Responds(200, supportRequestPageSchema)
  listRequests(
    @CurrentUser() user: AuthenticatedUser,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<SupportRequest>> {
    return this.support.listRequests(user.id, query);
  }

  @Post()
  @Responds(201, supportRequestSchema)
  createRequest(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: newSupportRequestSchema }) request: NewSupportRequest,
  ): Promise<SupportRequest> {
    // The console lists only members' items, so nobody could answer this one.
    if (user.role !== 'member') {
      throw new ApiError(
        403,
        'forbidden',
        'The route requires the role member.',
      );
    }
    return this.support.createRequest(user.id, request);
  }
}
