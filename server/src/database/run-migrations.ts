import { join } from 'node:path';
import { runner } from 'node-pg-migrate';
import type pg from 'pg';
import { SERVER_DIRECTORY } from '../configuration/server-directory.ts';
import { StartupError } from '../configuration/startup-error.ts';
import { runWithSchemaLock } from './connect-client.ts';

async function assertCanCreateTables(client: pg.Client): Promise<void> {
  const { rowCount } = await client.query(
    `SELECT WHERE has_schema_privilege('public', 'CREATE')`,
  );
  if (rowCount === 0) {
    throw new StartupError(
      `The role "${client.user}" cannot create tables: run ALTER DATABASE "${client.database}" OWNER TO "${client.user}".`,
    );
  }
}

export async function runMigrations(databaseUrl: string): Promise<void> {
  await runWithSchemaLock(databaseUrl, async client => {
    await assertCanCreateTables(client);
    await runner({
      dbClient: client,
      dir: join(SERVER_DIRECTORY, 'migrations'),
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      noLock: true,
      log: () => {},
    });
  });
}
