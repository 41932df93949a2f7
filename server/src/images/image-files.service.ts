import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { Database, type Transaction } from '../database/database.ts';
import { ApiError, NotFoundError } from '../http/api-error.ts';
import { JobsService } from '../jobs/jobs.service.ts';
import { describeError } from '../logging/describe-error.ts';
import { FileStorage } from '../storage/file-storage.ts';
import { Clock } from '../time/clock.ts';
import { addMilliseconds, MINUTE_MS } from '../time/durations.ts';
import { UnreferencedFilesRepository } from './unreferenced-files.repository.ts';

/** The time from an upload's first write to its commit, after which its files are orphans. */
export const UPLOAD_TIMEOUT_MS = 10 * MINUTE_MS;

/**
 * Keeps stored files consistent with the rows that name them. At every instant,
 * a file is either named by a committed row or listed in unreferenced_files,
 * and only listed files are deleted.
 */
@Injectable()
export class ImageFilesService implements OnModuleInit {
  private readonly logger = new Logger(ImageFilesService.name);

  constructor(
    private readonly database: Database,
    private readonly repository: UnreferencedFilesRepository,
    private readonly fileStorage: FileStorage,
    private readonly jobs: JobsService,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.registerSchedule('delete-orphan-files', '*/5 * * * *', () =>
      this.deleteOrphanFiles(),
    );
  }

  /** Writes the files, then runs `insertRows`. They remain only if its transaction commits. */
  async storeFiles<Result>(
    contentByPath: Record<string, Buffer>,
    insertRows: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const paths = Object.keys(contentByPath);
    await this.repository.insertPaths(
      this.database,
      paths,
      this.clock.getTime(),
    );
    try {
      for (const [path, content] of Object.entries(contentByPath)) {
        await this.fileStorage.writeFile(path, content);
      }
      return await this.database.runTransaction(async transaction => {
        await this.claimFiles(transaction, paths);
        return insertRows(transaction);
      });
    } catch (error) {
      // A COMMIT can succeed although its reply is lost; the paths are then no longer listed.
      await this.deleteListedFiles(paths);
      throw error;
    }
  }

  async readFile(path: string): Promise<Buffer> {
    const content = await this.fileStorage.readFile(path);
    if (!content) {
      throw new NotFoundError();
    }
    return content;
  }

  async deleteFilesOnCommit(
    transaction: Transaction,
    paths: string[],
  ): Promise<void> {
    await this.repository.insertPaths(transaction, paths, this.clock.getTime());
    transaction.afterCommit(() => this.deleteListedFiles(paths));
  }

  /** Deletes what a crash or a failed deletion has left. */
  async deleteOrphanFiles(): Promise<void> {
    const cutoffTime = addMilliseconds(
      this.clock.getTime(),
      -UPLOAD_TIMEOUT_MS,
    );
    for (const path of await this.repository.listPathsBefore(
      this.database,
      cutoffTime,
    )) {
      await this.deleteListedFiles([path]);
    }
    await this.fileStorage.deleteIncompleteFiles(cutoffTime);
  }

  private async claimFiles(
    transaction: Transaction,
    paths: string[],
  ): Promise<void> {
    const listedPaths = await this.repository.deletePaths(transaction, paths);
    if (listedPaths.length < paths.length) {
      // deleteOrphanFiles has removed the entries, possibly before the writes ended.
      await this.deleteFiles(paths);
      throw new ApiError(
        503,
        'service_unavailable',
        `Storing the files took more than ${UPLOAD_TIMEOUT_MS} ms. Retry the request.`,
      );
    }
  }

  // After a failure the paths stay listed, so deleteOrphanFiles tries again.
  private async deleteListedFiles(paths: string[]): Promise<void> {
    try {
      await this.database.runTransaction(async transaction =>
        this.deleteFiles(await this.repository.deletePaths(transaction, paths)),
      );
    } catch (error) {
      this.logger.error(describeError(error));
    }
  }

  private async deleteFiles(paths: string[]): Promise<void> {
    await Promise.all(paths.map(path => this.fileStorage.deleteFile(path)));
  }
}
