import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { Database, type Transaction } from '../../database/database.ts';
import { loadPage, type Page } from '../../http/pagination.ts';
import { Clock } from '../../time/clock.ts';
import {
  type AuditContext,
  type AuditDetails,
  AuditLogRepository,
} from './audit-log.repository.ts';
import type { AuditEntry, AuditQuery } from './audit-log.schemas.ts';

const positionSchema = z.object({ id: z.int() });

@Injectable()
export class AuditLogService {
  constructor(
    private readonly database: Database,
    private readonly repository: AuditLogRepository,
    private readonly clock: Clock,
  ) {}

  /** Takes the action's transaction, so that neither commits without the other. */
  recordAction(
    transaction: Transaction,
    context: AuditContext,
    details: AuditDetails,
  ): Promise<void> {
    return this.repository.insertEntry(
      transaction,
      { ...context, ...details },
      this.clock.getTime(),
    );
  }

  /** Whether an earlier request with the context's `clientId` has been recorded. */
  async hasEntry(
    transaction: Transaction,
    { memberId, clientId }: AuditContext,
  ): Promise<boolean> {
    return (
      clientId !== undefined &&
      this.repository.hasEntry(transaction, memberId, clientId)
    );
  }

  listEntries({ member_id, ...query }: AuditQuery): Promise<Page<AuditEntry>> {
    return loadPage(
      query,
      positionSchema,
      (position, limit) =>
        this.repository.listEntries(
          this.database,
          { memberId: member_id, beforeId: position?.id },
          limit,
        ),
      ({ id }) => ({ id }),
    );
  }
}
