import { expect, test } from 'vitest';
import { LEGAL_DOCUMENT_VERSIONS } from '../src/legal/legal-document-versions.ts';
import {
  createModerator,
  createUnregisteredAccount,
} from './factories/accounts.ts';
import { type TestAccount, useTestServer } from './support/test-server.ts';

const server = useTestServer();

const REGISTRATION = {
  nickname: 'はな',
  birth_date: '1999-04-01',
  prefecture: 'tokyo',
  purpose: 'dating',
  gender: 'female',
  tags: ['cooking', 'cats', 'hiking'],
  is_not_high_school_student: true,
  has_accepted_terms: true,
  has_accepted_privacy: true,
};

async function registerMember(changes = {}, account?: TestAccount) {
  return server.request('POST', '/me', {
    as: account ?? (await createUnregisteredAccount(server)),
    body: { ...REGISTRATION, ...changes },
  });
}

test('registration returns the member', async () => {
  const response = await registerMember();

  expect(response).toMatchObject({
    status: 201,
    body: {
      is_registered: true,
      nickname: 'はな',
      birth_date: '1999-04-01',
      verification: 'none',
    },
  });
});

test('each consent is stored with its document version', async () => {
  const { body } = await registerMember();

  const consents = await server.database.query(
    'SELECT document, version FROM consents WHERE user_id = $1 ORDER BY document',
    [body.id],
  );

  expect(consents).toEqual([
    { document: 'privacy', version: LEGAL_DOCUMENT_VERSIONS.privacy },
    { document: 'terms', version: LEGAL_DOCUMENT_VERSIONS.terms },
  ]);
});

test('a person is refused on the day before their 18th birthday in Japan', async () => {
  server.clock.setTime(new Date('2030-03-31T23:00:00+09:00'));

  expect((await registerMember({ birth_date: '2012-04-01' })).body.code).toBe(
    'underage',
  );
});

test('a person is accepted on their 18th birthday in Japan', async () => {
  server.clock.setTime(new Date('2030-04-01T00:00:00+09:00'));

  expect((await registerMember({ birth_date: '2012-04-01' })).body.age).toBe(
    18,
  );
});

test.each([
  [{ nickname: 'a' }, { nickname: 'too_short' }],
  [{ nickname: undefined }, { nickname: 'required' }],
  [{ birth_date: '1999-02-30' }, { birth_date: 'invalid' }],
  [{ prefecture: 'paris' }, { prefecture: 'invalid' }],
  [{ purpose: 'business' }, { purpose: 'invalid' }],
  [{ tags: ['cooking', 'cooking', 'cats'] }, { tags: 'too_few_hobbies' }],
  [{ tags: ['cooking', 'cats', 'tidy'] }, { tags: 'too_few_hobbies' }],
  [
    { is_not_high_school_student: false },
    { is_not_high_school_student: 'required' },
  ],
  [{ has_accepted_terms: false }, { has_accepted_terms: 'required' }],
  [{ has_accepted_privacy: false }, { has_accepted_privacy: 'required' }],
])('%j is refused with %j', async (changes, expectedFields) => {
  expect(await registerMember(changes)).toMatchObject({
    status: 400,
    body: { fields: expectedFields },
  });
});

test('two concurrent registrations of one account succeed once', async () => {
  const account = await createUnregisteredAccount(server);

  const responses = await Promise.all([
    registerMember({}, account),
    registerMember({}, account),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
});

test('a moderator cannot register a member profile', async () => {
  expect((await registerMember({}, await createModerator(server))).status).toBe(
    409,
  );
});
