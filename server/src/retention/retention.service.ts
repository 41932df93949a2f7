import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Database } from '../database/database.ts';
import { JobsService } from '../jobs/jobs.service.ts';
import { Clock } from '../time/clock.ts';
import { addMilliseconds } from '../time/durations.ts';
import {
  BATCH_SIZE,
  RETENTION_RULES,
  type RetentionRule,
} from './retention-rules.ts';

@Injectable()
export class RetentionService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobs: JobsService,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.registerSchedule('delete-expired-data', '40 * * * *', () =>
      this.deleteExpiredData(),
    );
  }

  async deleteExpiredData(): Promise<void> {
    for (const rule of RETENTION_RULES) {
      await this.applyRule(rule);
    }
  }

  // Each batch commits alone, so a backlog holds no long lock and cannot reach the statement timeout.
  private async applyRule({
    retentionMs,
    statement,
  }: RetentionRule): Promise<void> {
    const cutoff = addMilliseconds(this.clock.getTime(), -retentionMs);
    let rowCount: number;
    do {
      rowCount = (await this.database.query(statement, [cutoff])).length;
    } while (rowCount === BATCH_SIZE);
  }
}
