import { Injectable, type OnModuleInit } from '@nestjs/common';
import { TAGS } from '../catalog/tags.ts';
import { Database } from '../database/database.ts';
import { JobsService } from '../jobs/jobs.service.ts';
import { SearchRepository } from './search.repository.ts';

/** Maintains the parts of the search index that the triggers do not: tag numbers and tag counts. */
@Injectable()
export class SearchIndexService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly repository: SearchRepository,
    private readonly jobs: JobsService,
  ) {}

  async onModuleInit(): Promise<void> {
    this.jobs.registerSchedule('refresh-search-tag-counts', '17 * * * *', () =>
      this.refreshTagCounts(),
    );
    await this.database.runTransaction(async transaction => {
      await transaction.acquireLock('search_tags');
      await this.repository.insertMissingTags(
        transaction,
        TAGS.map(tag => tag.id),
      );
    });
  }

  refreshTagCounts(): Promise<void> {
    return this.repository.refreshTagCounts(this.database);
  }
}
