import { Injectable } from '@nestjs/common';
import { Database, type Transaction } from '../database/database.ts';
import { NotFoundError } from '../http/api-error.ts';
import {
  getCreationPosition,
  loadTimePage,
  type Page,
  type PageQuery,
} from '../http/pagination.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { Clock } from '../time/clock.ts';
import { type NewWarning, WarningsRepository } from './warnings.repository.ts';
import type { Warning } from './warnings.schemas.ts';

@Injectable()
export class WarningsService {
  constructor(
    private readonly database: Database,
    private readonly repository: WarningsRepository,
    private readonly clock: Clock,
    private readonly notifications: NotificationsService,
  ) {}

  listWarnings(userId: string, query: PageQuery): Promise<Page<Warning>> {
    return loadTimePage(
      query,
      (position, limit) =>
        this.repository.listWarnings(this.database, userId, position, limit),
      getCreationPosition,
    );
  }

  async createWarning(
    transaction: Transaction,
    warning: NewWarning,
  ): Promise<void> {
    const { id } = await this.repository.insertWarning(
      transaction,
      warning,
      this.clock.getTime(),
    );
    await this.notifications.createNotification(transaction, {
      userId: warning.userId,
      kind: 'warning',
      targetId: id,
    });
  }

  async acknowledgeWarning(userId: string, warningId: string): Promise<void> {
    const isFound = await this.repository.markAcknowledged(
      this.database,
      userId,
      warningId,
      this.clock.getTime(),
    );
    if (!isFound) {
      throw new NotFoundError();
    }
  }
}
