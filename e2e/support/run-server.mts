// Runs the server's dev entry on a database of its own, and drops that database afterwards.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import pg from 'pg';

const baseUrl =
  process.env.DATABASE_URL ||
  'postgres://postgres:postgres@localhost:5432/yuito_dev';
const databaseName = `yuito_e2e_${process.env.PORT}`;
const storageDirectory = resolve('build/e2e', databaseName);

function getDatabaseUrl(name: string): string {
  return Object.assign(new URL(baseUrl), { pathname: name }).href;
}

// Playwright signals the whole process group; this process waits for the server to exit.
process.on('SIGTERM', () => {});
const server = spawn(
  'npm',
  [
    'run',
    '--silent',
    '--prefix',
    'server',
    'dev:once',
    '--',
    '--reset',
    ...process.argv.slice(2),
  ],
  {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: getDatabaseUrl(databaseName),
      STORAGE_DIRECTORY: storageDirectory,
    },
  },
);
await once(server, 'exit');

const client = new pg.Client(getDatabaseUrl('postgres'));
await client.connect();
await client.query(
  `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`,
);
await client.end();
await rm(storageDirectory, { recursive: true, force: true });
