import { Injectable } from '@nestjs/common';
import { Database, type Transaction } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import {
  getCreationPosition,
  loadTimePage,
  type Page,
  type PageQuery,
} from '../http/pagination.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { ReviewOutdatedError } from '../reviews/review.ts';
import { Clock } from '../time/clock.ts';
import { type SupportAnswer, SupportRepository } from './support.repository.ts';
import type { NewSupportRequest, SupportRequest } from './support.schemas.ts';

const MAX_UNANSWERED_REQUEST_COUNT = 5;

@Injectable()
export class SupportService {
  constructor(
    private readonly database: Database,
    private readonly repository: SupportRepository,
    private readonly clock: Clock,
    private readonly notifications: NotificationsService,
  ) {}

  listRequests(
    userId: string,
    query: PageQuery,
  ): Promise<Page<SupportRequest>> {
    return loadTimePage(
      query,
      (position, limit) =>
        this.repository.listRequests(this.database, userId, position, limit),
      getCreationPosition,
    );
  }

  /** Repeating an unanswered request returns it, so a retry stores nothing. */
  createRequest(
    userId: string,
    request: NewSupportRequest,
  ): Promise<SupportRequest> {
    return this.database.runTransaction(async transaction => {
      await transaction.acquireLock(`support:${userId}`);
      const unansweredRequests = await this.repository.listUnansweredRequests(
        transaction,
        userId,
      );
      const duplicate = unansweredRequests.find(
        ({ topic, body }) => topic === request.topic && body === request.body,
      );
      if (duplicate) {
        return duplicate;
      }
      if (unansweredRequests.length >= MAX_UNANSWERED_REQUEST_COUNT) {
        throw new ApiError(
          409,
          'support_limit_reached',
          `An account has at most ${MAX_UNANSWERED_REQUEST_COUNT} unanswered requests.`,
        );
      }
      return this.repository.insertRequest(
        transaction,
        userId,
        request,
        this.clock.getTime(),
      );
    });
  }

  /** Throws `review_outdated` unless the request is unanswered. */
  async answerRequest(
    transaction: Transaction,
    answer: SupportAnswer,
  ): Promise<void> {
    const request = await this.repository.recordAnswer(
      transaction,
      answer,
      this.clock.getTime(),
    );
    if (!request) {
      throw new ReviewOutdatedError();
    }
    await this.notifications.createNotification(transaction, {
      userId: request.user_id,
      kind: 'support_answered',
      targetId: answer.requestId,
    });
  }

  deleteRequests(transaction: Transaction, userId: string): Promise<void> {
    return this.repository.deleteRequests(transaction, userId);
  }
}
