import { Controller, Get, Query } from '@nestjs/common';
import {
  Access,
  type AuthenticatedUser,
  CurrentUser,
} from '../http/access.decorator.ts';
import { Responds } from '../http/responds.decorator.ts';
import {
  type FriendRequestCounts,
  friendRequestCountsSchema,
  type FriendRequestPage,
  friendRequestPageSchema,
  type FriendRequestQuery,
  friendRequestQuerySchema,
} from './friend-requests.schemas.ts';
import { FriendRequestsService } from './friend-requests.service.ts';

@Controller('friend-requests')
@Access('member')
export class FriendRequestsController {
  constructor(private readonly friendRequests: FriendRequestsService) {}

  @Get()
  @Responds(200, friendRequestPageSchema)
  listRequests(
    @CurrentUser() user: AuthenticatedUser,
    @Query({ schema: friendRequestQuerySchema }) query: FriendRequestQuery,
  ): Promise<FriendRequestPage> {
    return this.friendRequests.listRequests(user.id, query);
  }

  @Get('counts')
  @Responds(200, friendRequestCountsSchema)
  countRequests(
    @CurrentUser() user: AuthenticatedUser,
  ): Promise<FriendRequestCounts> {
    return this.friendRequests.countRequests(user.id);
  }
}
