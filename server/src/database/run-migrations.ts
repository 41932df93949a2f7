import { join } from 'node:path';
import { runner } from 'node-pg-migrate';
import { SERVER_DIRECTORY } from '../configuration/server-directory.ts';
import { runWithSchemaLock } from './connect-client.ts';

export async function runMigrations(databaseUrl: string): Promise<void> {
  await runWithSchemaLock(databaseUrl, client =>
    runner({
      dbClient: client,
      dir: join(SERVER_DIRECTORY, 'migrations'),
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      noLock: true,
      log: () => {},
    }),
  );
}
