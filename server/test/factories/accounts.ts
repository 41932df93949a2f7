import {
  createDemoAccount,
  createDemoMember,
  type MemberOptions,
} from '../../dev/demo/accounts.ts';
import type { DemoAccount, DemoMember } from '../../dev/demo/demo-context.ts';
import { AccessTokensService } from '../../src/auth/access-tokens.service.ts';
import { SessionsService } from '../../src/auth/sessions.service.ts';
import type { TestAccount, TestServer } from '../support/test-server.ts';

export type TestMember = DemoMember & TestAccount;

/** Signs the account in on one more device. */
export async function openSession<Account extends DemoAccount>(
  server: TestServer,
  account: Account,
): Promise<Account & TestAccount> {
  const tokens = await server
    .get(SessionsService)
    .createSession(server.database, account.id);
  const { sub, sid, role } = server
    .get(AccessTokensService)
    .verifyToken(tokens.access_token);
  return { ...account, claims: { sub, sid, role } };
}

/** By default active, verified and with an avatar. */
export async function createMember(
  server: TestServer,
  options: MemberOptions = {},
): Promise<TestMember> {
  return openSession(server, await createDemoMember(server, options));
}

export async function createUnregisteredAccount(
  server: TestServer,
): Promise<TestAccount> {
  return openSession(server, await createDemoAccount(server));
}

export async function createModerator(
  server: TestServer,
): Promise<TestAccount> {
  return openSession(server, await createDemoAccount(server, {}, 'moderator'));
}
