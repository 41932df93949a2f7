import { fireEvent, screen } from '@testing-library/react-native';
import { createCatalog } from '../../../dev/testing/createCatalog';
import { createCurrentUser } from '../../../dev/testing/createCurrentUser';
import { createTokens } from '../../../dev/testing/createTokens';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { renderApp } from '../../../dev/testing/render';
import en from '../../i18n/en/onboarding';
import ja from '../../i18n/ja/onboarding';

function createServer(catalog = createCatalog()) {
  const server = new FakeServer();
  server.setResponse('GET /catalog', catalog);
  server.setResponse('POST /auth/codes', undefined);
  return server;
}

async function submitWelcomeForm({
  number = '090-1234-5678',
  consents = [en.welcome.consent.terms, en.welcome.consent.privacy],
} = {}) {
  fireEvent.changeText(await screen.findByLabelText('Mobile number'), number);
  consents.forEach(name =>
    fireEvent.press(screen.getByRole('checkbox', { name })),
  );
  fireEvent.press(screen.getByRole('button', { name: 'Send my code' }));
}

async function openCodeEntry(server: FakeServer) {
  await renderApp({ user: null, server });
  await submitWelcomeForm();
  return screen.findByLabelText('6-digit code');
}

describe('Welcome', () => {
  test('no code is requested without both consents', async () => {
    const { server } = await renderApp({ user: null, server: createServer() });

    await submitWelcomeForm({ consents: [en.welcome.consent.terms] });

    expect(
      await screen.findByText(en.errors.consent_required),
    ).toBeOnTheScreen();
    expect(server.getRequests('POST /auth/codes')).toEqual([]);
  });

  test('an invalid number stays in the field with an error', async () => {
    await renderApp({ user: null, server: createServer() });

    await submitWelcomeForm({ number: '03-1234' });

    expect(await screen.findByText(en.errors.invalid_phone)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('03-1234')).toBeOnTheScreen();
  });

  test('the code is requested for the normalized number', async () => {
    const server = createServer();

    await openCodeEntry(server);

    expect(server.getRequests('POST /auth/codes')).toMatchObject([
      { body: { identifier: '+819012345678', language: 'en' } },
    ]);
  });

  test('a code that was just sent can be entered without a new one', async () => {
    const server = createServer();
    server.setError('POST /auth/codes', 429, 'resend_too_soon');

    expect(await openCodeEntry(server)).toBeOnTheScreen();
  });

  test('only e-mail is offered when the server sends no SMS', async () => {
    await renderApp({
      user: null,
      server: createServer(createCatalog({ sign_in_methods: ['email'] })),
    });

    expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
  });

  test('an unreachable server shows Retry before anything is typed', async () => {
    await renderApp({ user: null, server: createServer(), isOnline: false });

    expect(
      await screen.findByRole('button', { name: 'Retry' }),
    ).toBeOnTheScreen();
  });

  test('a shown error follows the language button', async () => {
    await renderApp({ user: null, server: createServer() });
    await submitWelcomeForm({ number: '03-1234' });
    await screen.findByText(en.errors.invalid_phone);

    fireEvent.press(screen.getByText('日本語'));

    expect(await screen.findByText(ja.errors.invalid_phone)).toBeOnTheScreen();
  });

  test('the language button switches to Japanese', async () => {
    await renderApp({ user: null, server: createServer() });

    fireEvent.press(await screen.findByText('日本語'));

    expect(await screen.findByText('認証コードを受け取る')).toBeOnTheScreen();
  });
});

describe('code entry', () => {
  test.each([
    'code_invalid',
    'code_expired',
    'code_attempts_exceeded',
  ] as const)('%s is explained', async errorCode => {
    const server = createServer();
    server.setError('POST /auth/tokens', 400, errorCode);

    fireEvent.changeText(await openCodeEntry(server), '482713');

    expect(await screen.findByText(en.errors[errorCode])).toBeOnTheScreen();
  });

  test('the sixth digit signs a new account in to registration', async () => {
    const server = createServer();
    server.setResponse('POST /auth/tokens', createTokens());
    server.setResponse('GET /me', createCurrentUser({ is_registered: false }));

    fireEvent.changeText(await openCodeEntry(server), '482713');

    expect(await screen.findByText('Date of birth')).toBeOnTheScreen();
  });
});
