import { Injectable } from '@nestjs/common';
import { Database } from '../../database/database.ts';
import { NotFoundError } from '../../http/api-error.ts';
import { PhotosService } from '../../photos/photos.service.ts';
import type { ReportSnapshot } from '../../reports/reports.schemas.ts';
import { ReportsService } from '../../reports/reports.service.ts';
import { VerificationService } from '../../verification/verification.service.ts';
import { AuditLogService } from '../audit-log/audit-log.service.ts';
import { QueuesRepository } from '../queues/queues.repository.ts';
import { createItemContext, type ItemContext } from './item-context.ts';

export interface Image {
  content: Buffer;
  type: 'image/jpeg' | 'image/png';
}

/** Reads private content, and only while it waits in a queue. */
@Injectable()
export class ItemContentService {
  constructor(
    private readonly database: Database,
    private readonly queues: QueuesRepository,
    private readonly auditLog: AuditLogService,
    private readonly photos: PhotosService,
    private readonly reports: ReportsService,
    private readonly verification: VerificationService,
  ) {}

  async readImage(moderatorId: string, itemId: string): Promise<Image> {
    const item = await this.queues.findItem(this.database, itemId);
    switch (item?.queue) {
      case 'verifications':
        return {
          content: await this.readId(createItemContext(moderatorId, item)),
          type: 'image/png',
        };
      case 'photos':
        return {
          content: await this.photos.readPhotoForModerator(itemId, 'full'),
          type: 'image/jpeg',
        };
      case 'reports':
        return {
          content: await this.readReportPhoto(moderatorId, itemId),
          type: 'image/jpeg',
        };
      default:
        throw new NotFoundError();
    }
  }

  async readReportSnapshot(
    moderatorId: string,
    reportId: string,
  ): Promise<ReportSnapshot> {
    const item = await this.queues.findItem(this.database, reportId);
    if (item?.queue !== 'reports') {
      throw new NotFoundError();
    }
    const { snapshot } = await this.reports.getReport(reportId);
    await this.database.runTransaction(transaction =>
      this.auditLog.recordAction(
        transaction,
        createItemContext(moderatorId, item),
        { action: 'evidence_viewed' },
      ),
    );
    return snapshot;
  }

  private async readReportPhoto(
    moderatorId: string,
    reportId: string,
  ): Promise<Buffer> {
    const snapshot = await this.readReportSnapshot(moderatorId, reportId);
    if (!snapshot.has_photo) {
      throw new NotFoundError();
    }
    return this.reports.readReportPhoto(reportId);
  }

  private readId(context: ItemContext): Promise<Buffer> {
    return this.database.runTransaction(async transaction => {
      await this.auditLog.recordAction(transaction, context, {
        action: 'id_viewed',
      });
      return this.verification.readVerificationImage(transaction, {
        verificationId: context.itemId,
        moderatorId: context.moderatorId,
      });
    });
  }
}
