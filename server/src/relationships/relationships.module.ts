import { Module } from '@nestjs/common';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { RelationshipsController } from './relationships.controller.ts';
import { RelationshipsRepository } from './relationships.repository.ts';
import { RelationshipsService } from './relationships.service.ts';
import { TransitionLimitsService } from './transition-limits.service.ts';

@Module({
  imports: [NotificationsModule],
  controllers: [RelationshipsController],
  providers: [
    RelationshipsRepository,
    RelationshipsService,
    TransitionLimitsService,
  ],
  exports: [RelationshipsService],
})
export class RelationshipsModule {}
