import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.ts';
import {
  type PreferenceChanges,
  type Preferences,
  preferencesSchema,
} from './preferences.schemas.ts';

const COLUMNS = Object.keys(preferencesSchema.shape).join(', ');

@Injectable()
export class PreferencesRepository {
  getPreferences(queryable: Queryable, userId: string): Promise<Preferences> {
    return queryable.getRow(
      `SELECT ${COLUMNS} FROM preferences WHERE user_id = $1`,
      [userId],
    );
  }

  updatePreferences(
    queryable: Queryable,
    userId: string,
    changes: PreferenceChanges,
  ): Promise<Preferences> {
    // jsonb_populate_record keeps the stored value of each key that $2 omits.
    return queryable.getRow(
      `UPDATE preferences
       SET (${COLUMNS}) = (SELECT ${COLUMNS} FROM jsonb_populate_record(preferences, $2))
       WHERE user_id = $1
       RETURNING ${COLUMNS}`,
      [userId, changes],
    );
  }
}
