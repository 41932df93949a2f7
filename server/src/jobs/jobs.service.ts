import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import PgBoss from 'pg-boss';
import { Configuration } from '../configuration/configuration.ts';
import { runWithSchemaLock } from '../database/connect-client.ts';
import type { Queryable } from '../database/queryable.ts';
import { describeError } from '../logging/describe-error.ts';

const RETRY_OPTIONS = { retryLimit: 5, retryDelay: 2, retryBackoff: true };
const BATCH_SIZE = 25;
const POLLING_INTERVAL_SECONDS = 1;
// A scheduled job is due once a minute at most, and each poll costs a statement.
const SCHEDULE_POLLING_INTERVAL_SECONDS = 10;
// pg-boss evaluates every schedule twice a minute. With the name Asia/Tokyo,
// each step of that goes through Intl, which blocks the event loop about three times as long.
const JAPAN_TIME_ZONE = 'UTC+9';

interface Worker {
  queueName: string;
  cron?: string;
  handleJob: (data: object) => Promise<void>;
}

/** Background jobs in PostgreSQL. Register workers in onModuleInit. */
@Injectable()
export class JobsService implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(JobsService.name);
  private readonly workers: Worker[] = [];
  private readonly boss: PgBoss;

  constructor(private readonly configuration: Configuration) {
    this.boss = new PgBoss({
      connectionString: configuration.settings.DATABASE_URL,
      max: 2,
    });
    this.boss.on('error', error => this.logger.error(describeError(error)));
  }

  /** A job whose handler throws is retried five times, with backoff. */
  registerWorker<Data extends object>(
    queueName: string,
    handleJob: (data: Data) => Promise<void>,
  ): void {
    this.workers.push({
      queueName,
      handleJob: data => handleJob(data as Data),
    });
  }

  /** Runs handleJob in one process at each match of cron, in Asia/Tokyo. */
  registerSchedule(
    queueName: string,
    cron: string,
    handleJob: () => Promise<void>,
  ): void {
    this.workers.push({ queueName, cron, handleJob });
  }

  /** With a transaction as `queryable`, the job exists only if it commits. */
  async enqueueJob(
    queryable: Queryable,
    queueName: string,
    data: object,
    options: PgBoss.JobOptions = {},
  ): Promise<void> {
    await this.boss.send(queueName, data, {
      ...options,
      db: {
        executeSql: async (text, values) => ({
          rows: await queryable.query(text, values),
        }),
      },
    });
  }

  async onApplicationBootstrap(): Promise<void> {
    const { DATABASE_URL } = this.configuration.settings;
    await runWithSchemaLock(DATABASE_URL, async () => {
      await this.boss.start();
      for (const worker of this.workers) {
        await this.startWorker(worker);
      }
    });
  }

  async onModuleDestroy(): Promise<void> {
    await this.boss.stop({ timeout: 10_000 });
  }

  private async startWorker(worker: Worker): Promise<void> {
    const name = worker.queueName;
    await this.boss.createQueue(name, { name, ...RETRY_OPTIONS });
    if (worker.cron) {
      await this.boss.schedule(name, worker.cron, {}, { tz: JAPAN_TIME_ZONE });
    }
    const workerId: string = await this.boss.work<object>(
      name,
      {
        batchSize: BATCH_SIZE,
        pollingIntervalSeconds: worker.cron
          ? SCHEDULE_POLLING_INTERVAL_SECONDS
          : POLLING_INTERVAL_SECONDS,
      },
      async jobs => {
        await Promise.all(jobs.map(job => this.runJob(worker, job)));
        // Skips the polling delay, which would limit the queue to one batch per second.
        if (jobs.length === BATCH_SIZE) {
          this.boss.notifyWorker(workerId);
        }
      },
    );
  }

  // Fails the one job: a thrown error would retry its whole batch.
  private async runJob(worker: Worker, job: PgBoss.Job): Promise<void> {
    try {
      await worker.handleJob(job.data);
    } catch (error) {
      this.logger.error({ queue: job.name, ...describeError(error) });
      await this.boss.fail(job.name, job.id);
    }
  }
}
