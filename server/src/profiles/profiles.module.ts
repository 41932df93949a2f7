import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { ProfilesController } from './profiles.controller.ts';
import { ProfilesRepository } from './profiles.repository.ts';
import { ProfilesService } from './profiles.service.ts';
import { TextRevisionsRepository } from './text-revisions.repository.ts';

@Module({
  imports: [AccountsModule, NotificationsModule],
  controllers: [ProfilesController],
  providers: [ProfilesRepository, ProfilesService, TextRevisionsRepository],
  exports: [ProfilesService],
})
export class ProfilesModule {}
