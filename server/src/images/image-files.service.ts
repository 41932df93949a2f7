import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Database, type Transaction } from '../database/database.ts';
import { NotFoundError } from '../http/api-error.ts';
import { JobsService } from '../jobs/jobs.service.ts';
import { FileStorage } from '../storage/file-storage.ts';

const DELETION_QUEUE = 'delete-image-files';

/** Keeps stored files consistent with the rows that name them. */
@Injectable()
export class ImageFilesService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly fileStorage: FileStorage,
    private readonly jobs: JobsService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerWorker<{ paths: string[] }>(DELETION_QUEUE, ({ paths }) =>
      this.deleteFiles(paths),
    );
  }

  /** Writes the files, then runs `insertRows`. If either fails, no file remains. */
  async storeFiles<Result>(
    contentByPath: Record<string, Buffer>,
    insertRows: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    try {
      for (const [path, content] of Object.entries(contentByPath)) {
        await this.fileStorage.writeFile(path, content);
      }
      return await this.database.runTransaction(insertRows);
    } catch (error) {
      await this.deleteFiles(Object.keys(contentByPath));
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

  /** Deletes at the commit. A job repeats the deletion, in case that attempt fails. */
  async deleteFilesOnCommit(
    transaction: Transaction,
    paths: string[],
  ): Promise<void> {
    await this.jobs.enqueueJob(transaction, DELETION_QUEUE, { paths });
    transaction.afterCommit(() => this.deleteFiles(paths));
  }

  private async deleteFiles(paths: string[]): Promise<void> {
    await Promise.all(paths.map(path => this.fileStorage.deleteFile(path)));
  }
}
