import { Controller, Delete, Get, Param, Put, Query } from '@nestjs/common';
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
import {
  type BlockedMember,
  blockedMemberPageSchema,
  type EndedConnection,
  endedConnectionPageSchema,
} from './blocks.schemas.ts';
import { BlocksService } from './blocks.service.ts';

@Controller()
@Access('member')
export class BlocksController {
  constructor(private readonly blocks: BlocksService) {}

  @Get('blocks')
  @Responds(200, blockedMemberPageSchema)
  listBlockedMembers(
    @CurrentUser() user: AuthenticatedUser,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<BlockedMember>> {
    return this.blocks.listBlockedMembers(user.id, query);
  }

  @Put('blocks/:member_id')
  @Responds(204)
  blockMember(
    @CurrentUser() user: AuthenticatedUser,
    @Param('member_id', { schema: idSchema }) memberId: string,
  ): Promise<void> {
    return this.blocks.blockMember(user.id, memberId);
  }

  @Delete('blocks/:member_id')
  @Responds(204)
  unblockMember(
    @CurrentUser() user: AuthenticatedUser,
    @Param('member_id', { schema: idSchema }) memberId: string,
  ): Promise<void> {
    return this.blocks.unblockMember(user.id, memberId);
  }

  @Get('ended-connections')
  @Responds(200, endedConnectionPageSchema)
  listEndedConnections(
    @CurrentUser() user: AuthenticatedUser,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<EndedConnection>> {
    return this.blocks.listEndedConnections(user.id, query);
  }
}
