import { randomBytes } from 'node:crypto';
import type { TestProject } from 'vitest/node';
import {
  createDatabase,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/database-admin.ts';
import { DEV_DATABASE_URL } from '../../dev/dev-configuration.ts';
import { runMigrations } from '../../src/database/run-migrations.ts';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project: TestProject) {
  const name = `yuito_test_${randomBytes(4).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(DEV_DATABASE_URL, name);
  await createDatabase(databaseUrl);
  await runMigrations(databaseUrl);
  project.provide('templateDatabaseName', name);
  return () => dropDatabase(databaseUrl);
}
