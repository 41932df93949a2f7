import { Module } from '@nestjs/common';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { SupportController } from './support.controller.ts';
import { SupportRepository } from './support.repository.ts';
import { SupportService } from './support.service.ts';

@Module({
  imports: [NotificationsModule],
  controllers: [SupportController],
  providers: [SupportRepository, SupportService],
  exports: [SupportService],
})
export class SupportModule {}
