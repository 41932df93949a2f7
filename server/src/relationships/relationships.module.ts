import { Module } from '@nestjs/common';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { RelationshipsController } from './relationships.controller.ts';
import { RelationshipsRepository } from './relationships.repository.ts';
import { RelationshipsService } from './relationships.service.ts';
import { TransitionEffectsService } from './transition-effects.service.ts';
import { TransitionLimitsService } from './transition-limits.service.ts';

@Module({
  imports: [NotificationsModule],
  controllers: [RelationshipsController],
  providers: [
    RelationshipsRepository,
    RelationshipsService,
    TransitionEffectsService,
    TransitionLimitsService,
  ],
  exports: [RelationshipsService],
})
export class RelationshipsModule {}
