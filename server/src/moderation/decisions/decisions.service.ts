import { Injectable } from '@nestjs/common';
import { Database, type Transaction } from '../../database/database.ts';
import { ReviewOutdatedError } from '../../reviews/review.ts';
import { SupportService } from '../../support/support.service.ts';
import { AuditLogService } from '../audit-log/audit-log.service.ts';
import { AccountActionsService } from '../cases/account-actions.service.ts';
import { QueuesRepository } from '../queues/queues.repository.ts';
import type { Decision } from './decisions.schemas.ts';
import { createItemContext, type ItemContext } from './item-context.ts';
import { ReportDecisionsService } from './report-decisions.service.ts';
import { ReviewDecisionsService } from './review-decisions.service.ts';

@Injectable()
export class DecisionsService {
  constructor(
    private readonly database: Database,
    private readonly queues: QueuesRepository,
    private readonly accountActions: AccountActionsService,
    private readonly auditLog: AuditLogService,
    private readonly reportDecisions: ReportDecisionsService,
    private readonly reviewDecisions: ReviewDecisionsService,
    private readonly support: SupportService,
  ) {}

  /**
   * The module that owns an item changes it only while it is undecided, so of
   * two concurrent decisions one commits and the other gets `review_outdated`.
   */
  decideItem(
    moderatorId: string,
    itemId: string,
    decision: Decision,
  ): Promise<void> {
    return this.database.runTransaction(async transaction => {
      const item = await this.queues.findItem(transaction, itemId);
      if (item?.queue !== decision.queue) {
        throw new ReviewOutdatedError();
      }
      const context = createItemContext(moderatorId, item);
      switch (decision.queue) {
        case 'verifications':
          return this.reviewDecisions.decideVerification(
            transaction,
            context,
            decision.verdict,
          );
        case 'photos':
          return this.reviewDecisions.decidePhoto(
            transaction,
            context,
            decision.verdict,
          );
        case 'texts':
          return this.reviewDecisions.decideText(
            transaction,
            context,
            item.content.kind,
            decision.verdict,
          );
        case 'reports':
          return this.reportDecisions.decideReport(
            transaction,
            context,
            decision.verdict,
          );
        case 'support':
          return this.answerRequest(transaction, context, decision);
      }
    });
  }

  private async answerRequest(
    transaction: Transaction,
    context: ItemContext,
    { answer, reinstates_member }: Extract<Decision, { queue: 'support' }>,
  ): Promise<void> {
    await this.support.answerRequest(transaction, {
      requestId: context.itemId,
      answer,
    });
    await this.auditLog.recordAction(transaction, context, {
      action: 'support_answered',
    });
    if (reinstates_member) {
      await this.accountActions.applyAction(transaction, context, {
        type: 'reinstate',
      });
    }
  }
}
