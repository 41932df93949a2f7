import { Module } from '@nestjs/common';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { WarningsController } from './warnings.controller.ts';
import { WarningsRepository } from './warnings.repository.ts';
import { WarningsService } from './warnings.service.ts';

@Module({
  imports: [NotificationsModule],
  controllers: [WarningsController],
  providers: [WarningsRepository, WarningsService],
  exports: [WarningsService],
})
export class WarningsModule {}
