import { randomUUID } from 'node:crypto';
import { RetentionService } from '../../src/retention/retention.service.ts';
import { DAY_MS } from '../../src/time/durations.ts';
import type { TestAccount, TestServer } from '../support/test-server.ts';

export function createEmailAddress() {
  return `${randomUUID()}@example.com`;
}

export async function requestCode(server: TestServer, identifier: string) {
  await server.request('POST', '/auth/codes', { body: { identifier } });
  return server.recorder.findLatestCode(identifier);
}

export async function signInWithCode(server: TestServer, identifier: string) {
  const code = await requestCode(server, identifier);
  return server.request('POST', '/auth/tokens', { body: { identifier, code } });
}

export async function changeIdentifier(
  server: TestServer,
  member: TestAccount,
  identifier: string,
) {
  const code = await requestCode(server, identifier);
  return server.request('PUT', '/me/identifier', {
    as: member,
    body: { identifier, code },
  });
}

export function deleteAccount(server: TestServer, account: TestAccount) {
  return server.request('DELETE', '/me', { as: account });
}

/** Returns the id of the new report. */
export async function reportProfile(
  server: TestServer,
  reporter: TestAccount,
  target: { id: string },
) {
  await server.request('POST', '/reports', {
    as: reporter,
    body: {
      target_kind: 'profile',
      target_ref: target.id,
      reason: 'harassment',
    },
  });
  return server.database.getRow<{ id: string }>(
    'SELECT id FROM reports WHERE reporter = $1 AND target_user = $2',
    [reporter.id, target.id],
  );
}

export function runRetentionAfter(server: TestServer, dayCount: number) {
  server.clock.advanceTime(dayCount * DAY_MS);
  return server.get(RetentionService).deleteExpiredData();
}

/** Scans every table of every schema, the job queue included. */
export async function listTablesContaining(
  server: TestServer,
  texts: string[],
) {
  const tables = await server.database.query<{ name: string }>(
    `SELECT pg_class.oid::regclass::text AS name FROM pg_class
     JOIN pg_namespace ON pg_namespace.oid = relnamespace
     WHERE relkind IN ('r', 'm') AND nspname !~ '^(pg_|information_schema)'
     ORDER BY name`,
  );
  const matchingNames = [];
  for (const { name } of tables) {
    const row = await server.database.findRow(
      `SELECT FROM ${name} stored WHERE stored::text ILIKE ANY ($1) LIMIT 1`,
      [texts.map(text => `%${text}%`)],
    );
    if (row) {
      matchingNames.push(name);
    }
  }
  return matchingNames;
}
