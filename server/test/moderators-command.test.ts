import { expect, test } from 'vitest';
import { AccountsService } from '../src/accounts/accounts.service.ts';
import { ModeratorsCommand } from '../src/moderation/moderators/moderators-command.ts';
import { ModeratorsRepository } from '../src/moderation/moderators/moderators.repository.ts';
import { createDemoAccount } from '../dev/demo/accounts.ts';
import {
  createMember,
  createModerator,
  openSession,
} from './factories/accounts.ts';
import { type TestAccount, useTestServer } from './support/test-server.ts';

const server = useTestServer();

function runCommand(...commandArguments: string[]) {
  return new ModeratorsCommand(
    server.database,
    new ModeratorsRepository(),
    server.get(AccountsService),
  ).runCommand(commandArguments);
}

async function getConsoleStatus(account: TestAccount) {
  return (await server.request('GET', '/moderation/queues', { as: account }))
    .status;
}

test('a created moderator reaches the console', async () => {
  await runCommand('create', 'Staff@Example.com');

  const account = await openSession(
    server,
    await createDemoAccount(server, { identifier: 'staff@example.com' }),
  );

  expect(await getConsoleStatus(account)).toBe(200);
});

test('a revoked moderator is signed out', async () => {
  const moderator = await createModerator(server);

  await runCommand('revoke', moderator.identifier);

  expect(await getConsoleStatus(moderator)).toBe(401);
});

test('a revoked moderator who signs in again is refused', async () => {
  const moderator = await createModerator(server);

  await runCommand('revoke', moderator.identifier);

  expect(await getConsoleStatus(await openSession(server, moderator))).toBe(
    403,
  );
});

test('creating a revoked moderator again restores access', async () => {
  const moderator = await createModerator(server);
  await runCommand('revoke', moderator.identifier);

  await runCommand('create', moderator.identifier);

  expect(await getConsoleStatus(await openSession(server, moderator))).toBe(
    200,
  );
});

test('the list shows who is active and who is revoked', async () => {
  const [active, revoked] = [
    await createModerator(server),
    await createModerator(server),
  ];
  await runCommand('revoke', revoked.identifier);

  const output = await runCommand('list');

  expect(output).toContain(`${active.identifier}\tactive`);
  expect(output).toContain(`${revoked.identifier}\trevoked`);
});

test.each([
  ['create', 'belongs to a member'],
  ['revoke', 'No moderator has the address'],
])('%s refuses the address of a member', async (action, message) => {
  const member = await createMember(server);

  await expect(runCommand(action, member.identifier)).rejects.toThrow(message);
});

test('a phone number is refused', async () => {
  await expect(runCommand('create', '09001234567')).rejects.toThrow(
    'is not an e-mail address',
  );
});

test.each([
  [[]],
  [['create']],
  [['delete', 'a@example.com']],
  [['create', 'a@example.com', 'b@example.com']],
])('the arguments %j print the usage', async commandArguments => {
  await expect(runCommand(...commandArguments)).rejects.toThrow('Usage:');
});
