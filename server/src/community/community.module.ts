import { Module } from '@nestjs/common';
import { MembersModule } from '../members/members.module.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { CommunityController } from './community.controller.ts';
import { EntriesRepository } from './entries.repository.ts';
import { EntriesService } from './entries.service.ts';
import { EntryAdmissionService } from './entry-admission.service.ts';
import { PostsRepository } from './posts.repository.ts';
import { PostsService } from './posts.service.ts';
import { RepliesRepository } from './replies.repository.ts';
import { RepliesService } from './replies.service.ts';

@Module({
  imports: [MembersModule, NotificationsModule],
  controllers: [CommunityController],
  providers: [
    EntriesRepository,
    EntriesService,
    EntryAdmissionService,
    PostsRepository,
    PostsService,
    RepliesRepository,
    RepliesService,
  ],
  exports: [EntriesService],
})
export class CommunityModule {}
