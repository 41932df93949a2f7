import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../src/time/durations.ts';
import {
  changeIdentifier,
  createEmailAddress,
  requestCode,
  signInWithCode,
} from './factories/account-deletion.ts';
import {
  createMember,
  createUnregisteredAccount,
  openSession,
} from './factories/accounts.ts';
import {
  type TestAccount,
  useTestServer,
  waitForEvent,
} from './support/test-server.ts';

const server = useTestServer();

async function isSignedIn(account: TestAccount) {
  return (await server.request('GET', '/me', { as: account })).status === 200;
}

describe('identifier change', () => {
  test('an added phone number signs in to the same account', async () => {
    const member = await createMember(server);
    await changeIdentifier(server, member, '+819012345678');

    const { body: tokens } = await signInWithCode(server, '+819012345678');

    const response = await server.request('GET', '/me', {
      headers: { authorization: `Bearer ${tokens.access_token}` },
    });
    expect(response.body).toMatchObject({
      id: member.id,
      email: member.identifier,
      phone: '+819012345678',
    });
  });

  test('a replaced address no longer signs in', async () => {
    const member = await createMember(server);

    await changeIdentifier(server, member, createEmailAddress());

    expect((await signInWithCode(server, member.identifier)).status).toBe(403);
  });

  test('a member can return to their replaced address', async () => {
    const member = await createMember(server);
    await changeIdentifier(server, member, createEmailAddress());

    const response = await changeIdentifier(server, member, member.identifier);

    expect(response.body.email).toBe(member.identifier);
  });

  test('the replaced address is told of the change', async () => {
    const member = await createMember(server);

    await changeIdentifier(server, member, createEmailAddress());

    expect(server.recorder.messages[0]).toMatchObject({
      to: member.identifier,
      subject: 'Your Yuito sign-in details changed',
    });
  });

  test('a wrong code is refused', async () => {
    const identifier = createEmailAddress();
    const code =
      (await requestCode(server, identifier)) === '000000'
        ? '111111'
        : '000000';

    const response = await server.request('PUT', '/me/identifier', {
      as: await createMember(server),
      body: { identifier, code },
    });

    expect(response.body.code).toBe('code_invalid');
  });

  test('a retry with the consumed code succeeds', async () => {
    const member = await createMember(server);
    const identifier = createEmailAddress();
    const body = { identifier, code: await requestCode(server, identifier) };
    await server.request('PUT', '/me/identifier', { as: member, body });

    const response = await server.request('PUT', '/me/identifier', {
      as: member,
      body,
    });

    expect(response.body.email).toBe(identifier);
  });

  test('another member’s address is refused', async () => {
    const owner = await createMember(server);

    const response = await changeIdentifier(
      server,
      await createMember(server),
      owner.identifier,
    );

    expect(response.body.code).toBe('identifier_in_use');
  });

  test('the address of an abandoned sign-up can be taken over', async () => {
    const abandonedAccount = await createUnregisteredAccount(server);

    const response = await changeIdentifier(
      server,
      await createMember(server),
      abandonedAccount.identifier,
    );

    expect(response.body.email).toBe(abandonedAccount.identifier);
    expect(await isSignedIn(abandonedAccount)).toBe(false);
  });

  test('a suspended member cannot change an identifier', async () => {
    const member = await createMember(server, { status: 'suspended' });

    expect(
      (await changeIdentifier(server, member, createEmailAddress())).body.code,
    ).toBe('account_suspended');
  });
});

describe('signed-in devices', () => {
  test('the list starts with the current device', async () => {
    const member = await createMember(server);
    const otherDevice = await openSession(server, member);

    const response = await server.request('GET', '/me/sessions', {
      as: member,
    });

    expect(response.body.items).toMatchObject([
      { id: member.claims.sid, is_current: true },
      { id: otherDevice.claims.sid, is_current: false },
    ]);
  });

  test('an expired session is not listed', async () => {
    const member = await createMember(server);
    server.clock.advanceTime(91 * DAY_MS);

    const response = await server.request('GET', '/me/sessions', {
      as: await openSession(server, member),
    });

    expect(response.body.items).toHaveLength(1);
  });

  test('a member signs out one other device', async () => {
    const member = await createMember(server);
    const otherDevice = await openSession(server, member);

    await server.request('DELETE', `/me/sessions/${otherDevice.claims.sid}`, {
      as: member,
    });

    expect([await isSignedIn(member), await isSignedIn(otherDevice)]).toEqual([
      true,
      false,
    ]);
  });

  test('signing out all other devices keeps only this one', async () => {
    const member = await createMember(server);
    const otherDevice = await openSession(server, member);

    await server.request('DELETE', '/me/other-sessions', { as: member });

    expect([await isSignedIn(member), await isSignedIn(otherDevice)]).toEqual([
      true,
      false,
    ]);
  });

  test('signing out all other devices closes their sockets', async () => {
    const member = await createMember(server);
    const otherDevice = await openSession(server, member);
    const disconnection = waitForEvent(
      await server.connectSocket(otherDevice),
      'disconnect',
    );

    await server.request('DELETE', '/me/other-sessions', { as: member });

    expect(await disconnection).toBe('io server disconnect');
  });

  test('another member’s session cannot be ended', async () => {
    const owner = await createMember(server);

    const response = await server.request(
      'DELETE',
      `/me/sessions/${owner.claims.sid}`,
      { as: await createMember(server) },
    );

    expect([response.status, await isSignedIn(owner)]).toEqual([404, true]);
  });
});
