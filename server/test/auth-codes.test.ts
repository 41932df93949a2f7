import { describe, expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../src/time/durations.ts';
import { createEmailAddress } from './factories/account-deletion.ts';
import { createMember } from './factories/accounts.ts';
import { useTestServer } from './support/test-server.ts';

const server = useTestServer();

function requestCode(identifier: string) {
  return server.request('POST', '/auth/codes', { body: { identifier } });
}

async function receiveCode(identifier: string) {
  await requestCode(identifier);
  return server.recorder.listCodes()[0]!.code;
}

function submitCode(identifier: string, code: string) {
  return server.request('POST', '/auth/tokens', { body: { identifier, code } });
}

function createWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

async function signIn(identifier: string) {
  const { body } = await submitCode(identifier, await receiveCode(identifier));
  const response = await server.request('GET', '/me', {
    headers: { authorization: `Bearer ${body.access_token}` },
  });
  return response.body;
}

describe('sign-in', () => {
  test('creates an unregistered account for a new identifier', async () => {
    const email = createEmailAddress();

    expect(await signIn(email)).toMatchObject({ email, is_registered: false });
  });

  test('reaches one account through every spelling of a phone number', async () => {
    const member = await createMember(server, { identifier: '+819001234567' });

    expect((await signIn('０９０－０１２３－４５６７')).id).toBe(member.id);
  });

  test('accepts a code in full-width digits', async () => {
    const email = createEmailAddress();
    const code = await receiveCode(email);
    const fullWidthCode = code.replace(
      /\d/g,
      digit => '０１２３４５６７８９'[Number(digit)]!,
    );

    expect((await submitCode(email, fullWidthCode)).status).toBe(200);
  });
});

describe('a code', () => {
  test('is refused when it is wrong', async () => {
    const email = createEmailAddress();
    const code = await receiveCode(email);

    expect((await submitCode(email, createWrongCode(code))).body.code).toBe(
      'code_invalid',
    );
  });

  test('expires after 10 minutes', async () => {
    const email = createEmailAddress();
    const code = await receiveCode(email);
    server.clock.advanceTime(10 * MINUTE_MS);

    expect((await submitCode(email, code)).body.code).toBe('code_expired');
  });

  test('works once under concurrent requests', async () => {
    const email = createEmailAddress();
    const code = await receiveCode(email);

    const responses = await Promise.all(
      [1, 2, 3].map(() => submitCode(email, code)),
    );

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
  });

  test('is refused after five wrong attempts', async () => {
    const email = createEmailAddress();
    const code = await receiveCode(email);
    await Promise.all(
      [1, 2, 3, 4, 5].map(() => submitCode(email, createWrongCode(code))),
    );

    expect((await submitCode(email, code)).body.code).toBe(
      'code_attempts_exceeded',
    );
  });

  test('is replaced by a newer one', async () => {
    const email = createEmailAddress();
    const firstCode = await receiveCode(email);
    server.clock.advanceTime(30 * SECOND_MS);
    await requestCode(email);

    expect((await submitCode(email, firstCode)).body.code).toBe('code_invalid');
  });

  test('is stored with neither itself nor the identifier in clear', async () => {
    const email = createEmailAddress();
    const code = await receiveCode(email);

    const rows = await server.database.query('SELECT * FROM sign_in_codes');

    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|${email}`));
  });
});

describe('a code request', () => {
  test('answers a suspended account as it answers an unknown identifier', async () => {
    const member = await createMember(server, { status: 'suspended' });

    const known = await requestCode(member.identifier);
    const unknown = await requestCode(createEmailAddress());

    expect([known.status, known.content]).toEqual([
      unknown.status,
      unknown.content,
    ]);
  });

  test('is refused within 30 seconds of the last', async () => {
    const email = createEmailAddress();
    await requestCode(email);

    expect((await requestCode(email)).body.code).toBe('resend_too_soon');
  });

  describe('after six in an hour', () => {
    async function exhaustLimit() {
      const email = createEmailAddress();
      for (let requestIndex = 0; requestIndex < 6; requestIndex++) {
        await requestCode(email);
        server.clock.advanceTime(MINUTE_MS);
      }
      return email;
    }

    test('is refused', async () => {
      const email = await exhaustLimit();

      expect((await requestCode(email)).body.code).toBe('rate_limited');
    });

    test('is accepted in the next hour', async () => {
      const email = await exhaustLimit();
      server.clock.advanceTime(HOUR_MS);

      expect((await requestCode(email)).status).toBe(202);
    });
  });

  describe('with a limit of one per IP address', () => {
    const limitedServer = useTestServer({
      environment: { CODE_REQUESTS_PER_IP_PER_HOUR: '1' },
    });

    test('is refused for a second identifier, whatever X-Forwarded-For says', async () => {
      await limitedServer.request('POST', '/auth/codes', {
        body: { identifier: createEmailAddress() },
      });

      const response = await limitedServer.request('POST', '/auth/codes', {
        body: { identifier: createEmailAddress() },
        headers: { 'x-forwarded-for': '192.0.2.1' },
      });

      expect(response.body.code).toBe('rate_limited');
    });
  });
});
