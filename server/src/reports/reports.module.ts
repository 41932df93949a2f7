import { Module } from '@nestjs/common';
import { BlocksModule } from '../blocks/blocks.module.ts';
import { ChatModule } from '../chat/chat.module.ts';
import { CommunityModule } from '../community/community.module.ts';
import { ImagesModule } from '../images/images.module.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { PhotosModule } from '../photos/photos.module.ts';
import { EvidenceService } from './evidence.service.ts';
import { ReportsController } from './reports.controller.ts';
import { ReportsRepository } from './reports.repository.ts';
import { ReportsService } from './reports.service.ts';

@Module({
  imports: [
    BlocksModule,
    ChatModule,
    CommunityModule,
    ImagesModule,
    NotificationsModule,
    PhotosModule,
  ],
  controllers: [ReportsController],
  providers: [EvidenceService, ReportsRepository, ReportsService],
  exports: [ReportsService],
})
export class ReportsModule {}
