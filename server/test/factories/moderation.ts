import type { AccountAction } from '../../src/moderation/cases/cases.schemas.ts';
import type { QueueName } from '../../src/moderation/queues/queues.schemas.ts';
import type { TestAccount, TestServer } from '../support/test-server.ts';

type Member = { id: string };

export function postDecision(
  server: TestServer,
  moderator: TestAccount,
  item: { id: string },
  decision: object,
) {
  return server.request('POST', `/moderation/queue-items/${item.id}/decision`, {
    as: moderator,
    body: decision,
  });
}

export function postAccountAction(
  server: TestServer,
  moderator: TestAccount,
  member: Member,
  action: AccountAction,
) {
  return server.request('POST', `/moderation/members/${member.id}/actions`, {
    as: moderator,
    body: action,
  });
}

/** Returns the ids of the claimed items. */
export async function claimItems(
  server: TestServer,
  moderator: TestAccount,
  queue: QueueName,
  options: object = {},
): Promise<string[]> {
  const response = await server.request('PUT', '/moderation/claims', {
    as: moderator,
    body: { queue, ...options },
  });
  return response.body.items.map((item: { id: string }) => item.id);
}

export async function getCase(
  server: TestServer,
  moderator: TestAccount,
  member: Member,
) {
  const response = await server.request(
    'GET',
    `/moderation/members/${member.id}`,
    { as: moderator },
  );
  return response.body;
}

/** Returns the audit entries about the member, newest first. */
export async function listHistory(
  server: TestServer,
  moderator: TestAccount,
  member: Member,
): Promise<Record<string, unknown>[]> {
  const response = await server.request('GET', '/moderation/audit-log', {
    as: moderator,
    query: { member_id: member.id },
  });
  return response.body.items;
}

export async function createSupportRequest(
  server: TestServer,
  account: TestAccount,
  body = 'I cannot change my prefecture.',
  topic = 'account',
): Promise<{ id: string }> {
  const response = await server.request('POST', '/me/support-requests', {
    as: account,
    body: { topic, body },
  });
  return response.body;
}

export async function createReport(
  server: TestServer,
  reporter: TestAccount,
  kind: string,
  target: { id: string },
  reason = 'harassment',
) {
  await server.request('POST', '/reports', {
    as: reporter,
    body: { target_kind: kind, target_ref: target.id, reason },
  });
  return server.database.getRow<{ id: string }>(
    'SELECT id FROM reports WHERE reporter = $1 AND target_ref = $2',
    [reporter.id, target.id],
  );
}
