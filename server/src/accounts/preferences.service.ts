import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';
import type { Queryable } from '../database/queryable.ts';
import { PreferencesRepository } from './preferences.repository.ts';
import type { PreferenceChanges, Preferences } from './preferences.schemas.ts';

@Injectable()
export class PreferencesService {
  constructor(
    private readonly database: Database,
    private readonly repository: PreferencesRepository,
  ) {}

  getPreferences(
    userId: string,
    queryable: Queryable = this.database,
  ): Promise<Preferences> {
    return this.repository.getPreferences(queryable, userId);
  }

  updatePreferences(
    userId: string,
    changes: PreferenceChanges,
  ): Promise<Preferences> {
    return this.repository.updatePreferences(this.database, userId, changes);
  }
}
