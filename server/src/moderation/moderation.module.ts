import { Module } from '@nestjs/common';
import { APP_INTERCEPTOR } from '@nestjs/core';
import { AccountsModule } from '../accounts/accounts.module.ts';
import { CommunityModule } from '../community/community.module.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { PhotosModule } from '../photos/photos.module.ts';
import { ProfilesModule } from '../profiles/profiles.module.ts';
import { RelationshipsModule } from '../relationships/relationships.module.ts';
import { ReportsModule } from '../reports/reports.module.ts';
import { SupportModule } from '../support/support.module.ts';
import { VerificationModule } from '../verification/verification.module.ts';
import { WarningsModule } from '../warnings/warnings.module.ts';
import { AlertsRepository } from './alerts/alerts.repository.ts';
import { AlertsService } from './alerts/alerts.service.ts';
import { AuditLogController } from './audit-log/audit-log.controller.ts';
import { AuditLogRepository } from './audit-log/audit-log.repository.ts';
import { AuditLogService } from './audit-log/audit-log.service.ts';
import { AccountActionsService } from './cases/account-actions.service.ts';
import { CasesController } from './cases/cases.controller.ts';
import { CasesRepository } from './cases/cases.repository.ts';
import { CasesService } from './cases/cases.service.ts';
import { DecisionsController } from './decisions/decisions.controller.ts';
import { DecisionsService } from './decisions/decisions.service.ts';
import { ItemContentService } from './decisions/item-content.service.ts';
import { ReportDecisionsService } from './decisions/report-decisions.service.ts';
import { ReviewDecisionsService } from './decisions/review-decisions.service.ts';
import { ModeratorsRepository } from './moderators/moderators.repository.ts';
import { QueuesController } from './queues/queues.controller.ts';
import { QueuesRepository } from './queues/queues.repository.ts';
import { QueuesService } from './queues/queues.service.ts';
import { FilterHitsInterceptor } from './watch-list/filter-hits.interceptor.ts';
import { WatchListController } from './watch-list/watch-list.controller.ts';
import { WatchListRepository } from './watch-list/watch-list.repository.ts';
import { WatchListService } from './watch-list/watch-list.service.ts';

@Module({
  imports: [
    AccountsModule,
    CommunityModule,
    NotificationsModule,
    PhotosModule,
    ProfilesModule,
    RelationshipsModule,
    ReportsModule,
    SupportModule,
    VerificationModule,
    WarningsModule,
  ],
  controllers: [
    AuditLogController,
    CasesController,
    DecisionsController,
    QueuesController,
    WatchListController,
  ],
  providers: [
    { provide: APP_INTERCEPTOR, useClass: FilterHitsInterceptor },
    AccountActionsService,
    AlertsRepository,
    AlertsService,
    AuditLogRepository,
    AuditLogService,
    CasesRepository,
    CasesService,
    DecisionsService,
    ItemContentService,
    ModeratorsRepository,
    QueuesRepository,
    QueuesService,
    ReportDecisionsService,
    ReviewDecisionsService,
    WatchListRepository,
    WatchListService,
  ],
})
export class ModerationModule {}
