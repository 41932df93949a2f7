import { Module } from '@nestjs/common';
import { SearchModule } from '../search/search.module.ts';
import { FriendRequestsController } from './friend-requests.controller.ts';
import { FriendRequestsRepository } from './friend-requests.repository.ts';
import { FriendRequestsService } from './friend-requests.service.ts';

@Module({
  imports: [SearchModule],
  controllers: [FriendRequestsController],
  providers: [FriendRequestsRepository, FriendRequestsService],
})
export class FriendRequestsModule {}
