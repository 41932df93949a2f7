import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Database, type Transaction } from '../database/database.ts';
import { NotFoundError } from '../http/api-error.ts';
import { ImageFilesService } from '../images/image-files.service.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { RateLimitService } from '../rate-limits/rate-limit.service.ts';
import { ReviewOutdatedError } from '../reviews/review.ts';
import { Clock } from '../time/clock.ts';
import { HOUR_MS } from '../time/durations.ts';
import { type Evidence, EvidenceService } from './evidence.service.ts';
import {
  type Report,
  type ReportResolution,
  ReportsRepository,
} from './reports.repository.ts';
import {
  type NewReport,
  type ReportSnapshot,
  reportSnapshotSchema,
} from './reports.schemas.ts';

const MAX_REPORTS_PER_HOUR = 30;

function getPhotoPath(reportId: string): string {
  return `reports/${reportId}.jpg`;
}

@Injectable()
export class ReportsService {
  constructor(
    private readonly database: Database,
    private readonly repository: ReportsRepository,
    private readonly evidence: EvidenceService,
    private readonly files: ImageFilesService,
    private readonly notifications: NotificationsService,
    private readonly rateLimits: RateLimitService,
    private readonly clock: Clock,
  ) {}

  async fileReport(reporterId: string, newReport: NewReport): Promise<void> {
    await this.rateLimits.countRequest({
      key: `reports:${reporterId}`,
      maxCount: MAX_REPORTS_PER_HOUR,
      windowMs: HOUR_MS,
    });
    const evidence = await this.evidence.collectEvidence(reporterId, newReport);
    if (evidence.targetUserId === reporterId) {
      throw new NotFoundError();
    }
    const report: Report = {
      ...newReport,
      id: randomUUID(),
      reporter: reporterId,
      target_user: evidence.targetUserId,
      snapshot: await this.createSnapshot(evidence),
      created_at: this.clock.getTime(),
    };
    const photoPath = getPhotoPath(report.id);
    await this.files.storeFiles(
      evidence.photo ? { [photoPath]: evidence.photo } : {},
      async transaction => {
        const isInserted = await this.repository.insertReport(
          transaction,
          report,
        );
        if (!isInserted && evidence.photo) {
          await this.files.deleteFilesOnCommit(transaction, [photoPath]);
        }
      },
    );
  }

  /** The caller must admit only moderators. */
  async getReport(reportId: string): Promise<Report> {
    const report = await this.repository.findReport(this.database, reportId);
    if (!report) {
      throw new NotFoundError();
    }
    return report;
  }

  /** The caller must admit only moderators. */
  readReportPhoto(reportId: string): Promise<Buffer> {
    return this.files.readFile(getPhotoPath(reportId));
  }

  /** Throws `review_outdated` unless the report is open. */
  async resolveReport(
    transaction: Transaction,
    resolution: ReportResolution,
  ): Promise<Report> {
    const report = await this.repository.recordResolution(
      transaction,
      resolution,
      this.clock.getTime(),
    );
    if (!report) {
      throw new ReviewOutdatedError();
    }
    await this.notifications.createNotification(transaction, {
      userId: report.reporter,
      kind: 'report_resolved',
    });
    return report;
  }

  private async createSnapshot({
    targetUserId,
    knownNickname,
    text,
    messages = [],
    photo,
  }: Evidence): Promise<ReportSnapshot> {
    const { nickname } = await this.repository.getProfileTexts(
      this.database,
      targetUserId,
    );
    return reportSnapshotSchema.parse({
      nickname: knownNickname ?? nickname,
      text: text ?? null,
      messages: messages.map(message => ({
        ...message,
        is_from_target: message.sender_id === targetUserId,
        sent_at: message.sent_at.toISOString(),
      })),
      has_photo: photo !== undefined,
    });
  }
}
