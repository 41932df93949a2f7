import pg from 'pg';
import { StartupError } from '../src/configuration/startup-error.ts';
import { runWithClient } from '../src/database/connect-client.ts';

const INSUFFICIENT_PRIVILEGE = '42501';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function runAsAdministrator<Result>(
  databaseUrl: string,
  operation: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  return runWithClient(replaceDatabaseName(databaseUrl, 'postgres'), operation);
}

/** Creates the database that databaseUrl names, unless it exists. */
export async function createDatabase(
  databaseUrl: string,
  templateName = 'template0',
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await runAsAdministrator(databaseUrl, async client => {
    const existing = await client.query(
      'SELECT FROM pg_database WHERE datname = $1',
      [name],
    );
    if (existing.rowCount) {
      return;
    }
    try {
      await client.query(
        `CREATE DATABASE ${pg.escapeIdentifier(
          name,
        )} ENCODING 'UTF8' TEMPLATE ${pg.escapeIdentifier(templateName)}`,
      );
    } catch (error) {
      if (
        error instanceof pg.DatabaseError &&
        error.code === INSUFFICIENT_PRIVILEGE
      ) {
        throw new StartupError(
          `The role "${client.user}" cannot create databases: run ALTER ROLE "${client.user}" CREATEDB.`,
        );
      }
      throw error;
    }
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runAsAdministrator(databaseUrl, client =>
    client.query(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  );
}
