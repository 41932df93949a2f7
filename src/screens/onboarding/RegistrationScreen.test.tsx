import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createMemoryStorage } from '../../../dev/adapters/memoryStorage';
import { createCatalog } from '../../../dev/testing/createCatalog';
import { createCurrentUser } from '../../../dev/testing/createCurrentUser';
import { TEST_USER_ID } from '../../../dev/testing/createTokens';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { renderApp } from '../../../dev/testing/render';
import { ApiError } from '../../api/ApiError';
import en from '../../i18n/en';

const { errors } = en.onboarding;
const DRAFT_KEY = `account:${TEST_USER_ID}:registrationDraft`;

const ANSWERS = {
  birth_date: '1996-04-12',
  is_not_high_school_student: true,
  nickname: 'Hana',
  gender: 'female',
  prefecture: 'tokyo',
  tags: ['cooking', 'hiking', 'cats'],
  purpose: 'dating',
};

/** Opens registration at the first step that `changes` make incomplete. */
async function resumeRegistration(
  changes: object = {},
  draft = JSON.stringify({ ...ANSWERS, ...changes }),
) {
  const server = new FakeServer();
  server.setResponse('GET /catalog', createCatalog());
  const keyValueStorage = createMemoryStorage();
  await keyValueStorage.setItem(DRAFT_KEY, draft);
  await renderApp({
    user: createCurrentUser({ is_registered: false }),
    server,
    adapters: { keyValueStorage },
  });
  await screen.findByRole('button', { name: /^(Continue|Create my avatar)/ });
  return { server, keyValueStorage };
}

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('an unconfirmed student checkbox stops the first step', async () => {
  await resumeRegistration({ is_not_high_school_student: false });

  pressButton('Continue');

  expect(
    await screen.findByText(errors.student_confirmation_required),
  ).toBeOnTheScreen();
});

test.each(['  ', 'H', '1234567890123'])(
  'the nickname %p is refused',
  async nickname => {
    await resumeRegistration({ nickname });

    pressButton('Continue');

    expect(await screen.findByText(errors.nickname_length)).toBeOnTheScreen();
  },
);

test('a nickname of 12 emoji is accepted', async () => {
  await resumeRegistration({ nickname: '' });

  fireEvent.changeText(screen.getByLabelText('Nickname'), '🐈'.repeat(12));
  pressButton('Continue');

  expect(await screen.findByText('3 of 5')).toBeOnTheScreen();
});

test('value tags do not count toward the three hobbies', async () => {
  await resumeRegistration({ tags: ['cooking', 'cats', 'tidy'] });

  pressButton(/^Continue/);

  expect(await screen.findByText(errors.too_few_hobbies)).toBeOnTheScreen();
});

test('a corrupt draft starts at the first step', async () => {
  await resumeRegistration({}, '{');

  expect(screen.getByText('1 of 5')).toBeOnTheScreen();
});

test('a nickname that the server refuses reopens its step with the reason', async () => {
  const { server } = await resumeRegistration();
  server.setResponse('POST /me', () => {
    throw new ApiError(400, 'validation_failed', '', {
      nickname: 'contact_details',
    });
  });

  pressButton('Create my avatar');

  expect(
    await screen.findByText(en.profile.errors.contact_details),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Hana')).toBeOnTheScreen();
});

test('a failed submission is explained and can be repeated', async () => {
  const { server } = await resumeRegistration();
  server.isReachable = false;

  pressButton('Create my avatar');

  expect(
    await screen.findByText(en.common.errors.network_error),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Create my avatar' }),
  ).toBeEnabled();
});

test('a registration whose response was lost completes on the next attempt', async () => {
  const { server, keyValueStorage } = await resumeRegistration();
  server.setError('POST /me', 409, 'already_registered');
  server.setResponse('GET /me', createCurrentUser({ avatar_hash: null }));

  pressButton('Create my avatar');

  await waitFor(() =>
    expect(screen.queryByText('5 of 5')).not.toBeOnTheScreen(),
  );
  expect(await keyValueStorage.getItem(DRAFT_KEY)).toBeNull();
});
