import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Database } from '../../database/database.ts';
import {
  loadTimePage,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { JobsService } from '../../jobs/jobs.service.ts';
import { Clock } from '../../time/clock.ts';
import { addMilliseconds } from '../../time/durations.ts';
import type { AuditContext } from '../audit-log/audit-log.repository.ts';
import { AuditLogService } from '../audit-log/audit-log.service.ts';
import type { CaseSummary } from '../cases/cases.schemas.ts';
import { CasesService } from '../cases/cases.service.ts';
import { FILTER_HIT_WINDOW_MS, SIGNAL_RULES } from './signal-rules.ts';
import { WatchListRepository } from './watch-list.repository.ts';

@Injectable()
export class WatchListService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly repository: WatchListRepository,
    private readonly auditLog: AuditLogService,
    private readonly cases: CasesService,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerSchedule('detect-watch-signals', '*/5 * * * *', () =>
      this.detectSignals(),
    );
  }

  async listMembers(query: PageQuery): Promise<Page<CaseSummary>> {
    const page = await loadTimePage(
      query,
      (position, limit) =>
        this.repository.listEntries(this.database, position, limit),
      row => row,
    );
    return {
      ...page,
      items: await this.cases.listSummaries(page.items.map(({ id }) => id)),
    };
  }

  addMember(context: AuditContext): Promise<void> {
    return this.database.runTransaction(async transaction => {
      const member = await this.cases.getSummary(context.memberId, transaction);
      if (
        await this.repository.addMember(
          transaction,
          member.id,
          this.clock.getTime(),
        )
      ) {
        await this.auditLog.recordAction(transaction, context, {
          action: 'watch_started',
        });
      }
    });
  }

  clearMember(context: AuditContext): Promise<void> {
    return this.database.runTransaction(async transaction => {
      if (
        await this.repository.clearMember(
          transaction,
          context.memberId,
          this.clock.getTime(),
        )
      ) {
        await this.auditLog.recordAction(transaction, context, {
          action: 'watch_ended',
        });
      }
    });
  }

  recordFilterHit(memberId: string): Promise<void> {
    return this.repository.insertFilterHit(
      this.database,
      memberId,
      this.clock.getTime(),
    );
  }

  async detectSignals(): Promise<void> {
    const time = this.clock.getTime();
    await this.repository.deleteFilterHitsBefore(
      this.database,
      addMilliseconds(time, -FILTER_HIT_WINDOW_MS),
    );
    for (const rule of SIGNAL_RULES) {
      await this.repository.addMatchingMembers(this.database, rule, time);
    }
  }
}
