import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.ts';
import { MembersModule } from '../members/members.module.ts';
import { DevicesRepository } from './devices.repository.ts';
import { NotificationsController } from './notifications.controller.ts';
import { NotificationsRepository } from './notifications.repository.ts';
import { NotificationsService } from './notifications.service.ts';
import { PushService } from './push.service.ts';

@Module({
  imports: [AccountsModule, MembersModule],
  controllers: [NotificationsController],
  providers: [
    DevicesRepository,
    NotificationsRepository,
    NotificationsService,
    PushService,
  ],
  exports: [NotificationsService, PushService],
})
export class NotificationsModule {}
