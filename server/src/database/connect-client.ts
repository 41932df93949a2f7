import pg from 'pg';
import { StartupError } from '../configuration/startup-error.ts';

function describeConnectionFailure(databaseUrl: string, error: Error): string {
  const { host, username, pathname } = new URL(databaseUrl);
  if (!(error instanceof pg.DatabaseError)) {
    return `Cannot connect to PostgreSQL at ${host}: start it, or correct the address and password in DATABASE_URL.`;
  }
  if (error.code === '28P01' || error.code === '28000') {
    return `PostgreSQL at ${host} refused the role "${username}": correct the role and password in DATABASE_URL.`;
  }
  if (error.code === '3D000') {
    const databaseName = pathname.slice(1);
    return `The database "${databaseName}" does not exist at ${host}: create it, or correct DATABASE_URL.`;
  }
  return `PostgreSQL at ${host} refused the connection: ${error.message}.`;
}

/** Runs a startup operation on a connection of its own, without timeouts. */
export async function runWithClient<Result>(
  databaseUrl: string,
  operation: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: Error) => {
    throw new StartupError(describeConnectionFailure(databaseUrl, error));
  });
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}

/** Like runWithClient, while no other process changes the schema. */
export function runWithSchemaLock<Result>(
  databaseUrl: string,
  operation: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  return runWithClient(databaseUrl, async client => {
    await client.query(
      `SELECT pg_advisory_lock(hashtextextended('schema', 0))`,
    );
    return operation(client);
  });
}
