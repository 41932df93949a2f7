import { Injectable } from '@nestjs/common';
import { EntriesService } from '../../community/entries.service.ts';
import type { Transaction } from '../../database/database.ts';
import { ValidationError } from '../../http/api-error.ts';
import { PhotosService } from '../../photos/photos.service.ts';
import { ProfilesService } from '../../profiles/profiles.service.ts';
import type { Report } from '../../reports/reports.repository.ts';
import { ReportsService } from '../../reports/reports.service.ts';
import { AuditLogService } from '../audit-log/audit-log.service.ts';
import { AccountActionsService } from '../cases/account-actions.service.ts';
import type { ReportVerdict } from './decisions.schemas.ts';
import type { ItemContext } from './item-context.ts';

@Injectable()
export class ReportDecisionsService {
  constructor(
    private readonly accountActions: AccountActionsService,
    private readonly auditLog: AuditLogService,
    private readonly entries: EntriesService,
    private readonly photos: PhotosService,
    private readonly profiles: ProfilesService,
    private readonly reports: ReportsService,
  ) {}

  async decideReport(
    transaction: Transaction,
    context: ItemContext,
    verdict: ReportVerdict,
  ): Promise<void> {
    const report = await this.reports.resolveReport(transaction, {
      reportId: context.itemId,
      moderatorId: context.moderatorId,
      status: verdict.status,
    });
    await this.auditLog.recordAction(transaction, context, {
      action: `report_${verdict.status}`,
    });
    if (verdict.status === 'dismissed') {
      return;
    }
    if (verdict.hides_content) {
      await this.hideContent(transaction, context.moderatorId, report);
      await this.auditLog.recordAction(transaction, context, {
        action: 'content_hidden',
      });
    }
    if (verdict.account_action) {
      await this.accountActions.applyAction(
        transaction,
        context,
        verdict.account_action,
      );
    }
  }

  private hideContent(
    transaction: Transaction,
    moderatorId: string,
    { target_kind, target_ref }: Report,
  ): Promise<void> {
    switch (target_kind) {
      case 'post':
      case 'reply':
        return this.entries.hideEntry(transaction, target_kind, target_ref);
      case 'photo':
        return this.photos.revokePhoto(transaction, target_ref, moderatorId);
      case 'profile':
        return this.profiles.revokeTexts(transaction, target_ref, moderatorId);
      case 'message':
        throw new ValidationError({ 'verdict.hides_content': 'invalid' });
    }
  }
}
