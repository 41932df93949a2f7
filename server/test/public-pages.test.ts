import { describe, expect, test } from 'vitest';
import { PAGE_NAMES } from '../src/public-pages/page-texts.ts';
import {
  changeIdentifier,
  createEmailAddress,
} from './factories/account-deletion.ts';
import { createMember, createModerator } from './factories/accounts.ts';
import { type TestAccount, useTestServer } from './support/test-server.ts';

const server = useTestServer({
  environment: {
    OPERATOR_NAME: 'Knots & <b>Bows</b>',
    OPERATOR_ADDRESS: '1-2-3 Shibuya',
  },
});

function getPage(path: string, headers = {}) {
  return server.application.inject({ url: `/pages/${path}`, headers });
}

function submitForm(path: string, fields: Record<string, string>) {
  return server.application.inject({
    method: 'POST',
    url: `/pages/${path}?language=en`,
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    payload: new URLSearchParams(fields).toString(),
  });
}

async function submitDeletion(identifier: string, fields = {}) {
  await submitForm('account-deletion', { identifier });
  const code = server.recorder.findLatestCode(identifier) ?? '';
  return submitForm('account-deletion/confirmation', {
    identifier,
    code,
    confirmation: 'on',
    ...fields,
  });
}

async function hasAccount(account: TestAccount) {
  return (await server.request('GET', '/me', { as: account })).status === 200;
}

describe.each(PAGE_NAMES)('the %s page', name => {
  test.each(['en', 'ja'])(
    'is HTML in %s with the escaped operator details',
    async language => {
      const response = await getPage(`${name}?language=${language}`);

      expect(response.headers['content-type']).toBe('text/html; charset=utf-8');
      expect(response.body).toContain(`<html lang="${language}">`);
      expect(response.body).toContain('Knots &amp; &lt;b&gt;Bows&lt;/b&gt;');
      expect(response.body).toContain('1-2-3 Shibuya');
    },
  );
});

test('without a language parameter, the browser’s language applies', async () => {
  const response = await getPage('terms', {
    'accept-language': 'fr, en-US;q=0.9, ja;q=0.8',
  });

  expect(response.body).toContain('<html lang="en">');
});

test('an unknown language falls back to Japanese', async () => {
  expect((await getPage('terms?language=%22%3E')).body).toContain(
    '<html lang="ja">',
  );
});

describe('deletion with a sign-in code', () => {
  test('the correct code deletes the account', async () => {
    const member = await createMember(server);

    const response = await submitDeletion(member.identifier);

    expect(response.body).toContain('Your account has been deleted');
    expect(await hasAccount(member)).toBe(false);
  });

  test.each([
    ['a malformed code', { code: 'abc' }, 'Enter the 6 digits'],
    ['a missing confirmation', { confirmation: '' }, 'Tick the box'],
  ])(
    '%s shows the form again and deletes nothing',
    async (_description, fields, message) => {
      const member = await createMember(server);

      const response = await submitDeletion(member.identifier, fields);

      expect([response.statusCode, await hasAccount(member)]).toEqual([
        400,
        true,
      ]);
      expect(response.body).toContain(message);
    },
  );

  test('the code of another identifier deletes nothing', async () => {
    const member = await createMember(server);
    await submitForm('account-deletion', { identifier: member.identifier });

    const response = await submitDeletion(createEmailAddress(), {
      identifier: member.identifier,
    });

    expect(response.body).toContain('That code isn’t right');
    expect(await hasAccount(member)).toBe(true);
  });

  test('before the code, the page is the same with and without an account', async () => {
    const identifiers = [
      (await createMember(server)).identifier,
      createEmailAddress(),
    ];

    const [first, second] = await Promise.all(
      identifiers.map(async identifier =>
        (
          await submitForm('account-deletion', { identifier })
        ).body.replaceAll(identifier, ''),
      ),
    );

    expect(first).toBe(second);
  });

  test('after the code, the page says that no account exists', async () => {
    expect((await submitDeletion(createEmailAddress())).body).toContain(
      'No Yuito account',
    );
  });

  test('a double submission still leads to the code form', async () => {
    const identifier = createEmailAddress();
    await submitForm('account-deletion', { identifier });

    expect(
      (await submitForm('account-deletion', { identifier })).body,
    ).toContain('name="code"');
  });

  test('a moderator’s account is not deleted', async () => {
    const moderator = await createModerator(server);

    const response = await submitDeletion(moderator.identifier);

    expect([response.statusCode, await hasAccount(moderator)]).toEqual([
      403,
      true,
    ]);
  });
});

describe.each([
  ['markup', '"><i>x</i>', '&quot;&gt;&lt;i&gt;x&lt;/i&gt;'],
  ['SQL', "'; SELECT 1; --", '&#39;; SELECT 1; --'],
  ['a right-to-left override', '\u202Eabc', '\u202Eabc'],
])('%s', (_description, text, escapedText) => {
  test.each(['account-deletion', 'account-deletion/confirmation'])(
    'comes back from %s as a field value',
    async path => {
      const response = await submitForm(path, { identifier: text, code: text });

      expect(response.statusCode).toBe(400);
      expect(response.body).toContain(`value="${escapedText}"`);
      expect(response.body).not.toContain('<i>');
    },
  );

  test('in an address sends no e-mail', async () => {
    const messageCount = server.recorder.messages.length;

    await submitForm('account-deletion', { identifier: `${text}@example.com` });

    expect(server.recorder.messages).toHaveLength(messageCount);
  });

  test('in a profile reaches no account e-mail', async () => {
    const member = await createMember(server, { nickname: text.slice(0, 12) });

    await changeIdentifier(server, member, createEmailAddress());

    expect(server.recorder.messages[0]?.to).toBe(member.identifier);
    expect(server.recorder.messages[0]?.text).not.toContain(text.slice(0, 4));
  });
});
