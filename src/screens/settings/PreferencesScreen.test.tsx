import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { createCurrentUser } from '../../../dev/testing/createCurrentUser';
import { createPreferences } from '../../../dev/testing/createPreferences';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { renderApp } from '../../../dev/testing/render';
import { i18n } from '../../i18n';
import en from '../../i18n/en';
import ja from '../../i18n/ja';
import { navigationRef } from '../../navigation/navigationRef';

// The tab bar's transition timers would otherwise fire between two `act` scopes.
jest.useFakeTimers();

function createServer() {
  const server = new FakeServer();
  server.setResponse('GET /me/preferences', createPreferences());
  server.setResponse('PATCH /me/preferences', ({ body }) =>
    createPreferences(body as object),
  );
  server.setResponse('POST /auth/codes', {});
  return server;
}

async function openPreferences(server = createServer()) {
  const environment = await renderApp({ server });
  await screen.findByLabelText('Search');
  await act(async () => navigationRef.navigate('Preferences'));
  return environment;
}

async function pressText(text: string) {
  await fireEventAsync.press(await screen.findByText(text));
}

async function submitAddress(address: string) {
  await pressText('E-mail address');
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), address);
  await pressText('Send my code');
}

test('a switch sends only its own preference', async () => {
  const { server } = await openPreferences();

  fireEvent.press(await screen.findByLabelText('Pause my profile'));

  await waitFor(() =>
    expect(
      server.getRequests('PATCH /me/preferences').map(({ body }) => body),
    ).toEqual([{ is_paused: true }]),
  );
});

test('a switch that cannot be saved turns back and says why', async () => {
  const { setOnline } = await openPreferences();
  const pauseSwitch = await screen.findByLabelText('Pause my profile');
  await setOnline(false);

  fireEvent.press(pauseSwitch);

  expect(await screen.findByText(/can’t reach Yuito/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Pause my profile')).not.toBeChecked();
});

test('a new language applies at once', async () => {
  await openPreferences();

  await pressText('Language');
  await pressText('日本語');

  expect(await screen.findByText('ログイン情報')).toBeOnTheScreen();
});

test('a new language reaches the server', async () => {
  const { server } = await openPreferences();

  await pressText('Language');
  await pressText('日本語');

  await waitFor(() =>
    expect(server.getRequests('PATCH /me/preferences')).toMatchObject([
      { body: { language: 'ja' } },
    ]),
  );
});

test('sign-out works when the preferences fail to load', async () => {
  const server = createServer();
  server.setError('GET /me/preferences', 400, 'unknown');
  await openPreferences(server);

  await pressText('Sign out');
  fireEvent.press((await screen.findAllByText('Sign out')).at(-1)!);

  expect(await screen.findByText('Send my code')).toBeOnTheScreen();
});

test('the export opens in the share sheet as a dated JSON file', async () => {
  const data = {
    exported_at: new Date('2027-01-10T12:00').toISOString(),
    messages: [],
    photos: [],
  };
  const { server, adapters } = await openPreferences();
  server.setResponse('GET /me/export', data);

  await pressText('Export my data');

  await waitFor(() =>
    expect(adapters.sharing.shareFiles).toHaveBeenCalledWith([
      {
        fileName: 'yuito-2027-01-10.json',
        content: JSON.stringify(data, null, 2),
        encoding: 'utf8',
      },
    ]),
  );
});

test('the export shares nothing when a photo cannot be downloaded', async () => {
  const { server, adapters } = await openPreferences();
  server.setResponse('GET /me/export', {
    exported_at: '2027-01-10T03:00:00.000Z',
    photos: [{ id: 'photo-1' }],
  });
  server.setError('GET /photos/photo-1', 503, 'service_unavailable');

  await pressText('Export my data');

  expect(await screen.findByText(/unavailable right now/)).toBeOnTheScreen();
  expect(adapters.sharing.shareFiles).not.toHaveBeenCalled();
});

test('a confirmed address replaces the old one in the settings', async () => {
  const { server } = await openPreferences();
  server.setResponse(
    'PUT /me/identifier',
    createCurrentUser({ email: 'new@example.com' }),
  );

  await submitAddress(' New@Example.com ');
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');

  expect(
    await screen.findByText('Your e-mail address is saved'),
  ).toBeOnTheScreen();
  expect(await screen.findByText('new@example.com')).toBeOnTheScreen();
  expect(server.getRequests('PUT /me/identifier')).toMatchObject([
    { body: { identifier: 'new@example.com', code: '123456' } },
  ]);
});

test('the current address is refused without sending a code', async () => {
  const { server } = await openPreferences();

  await submitAddress('aoi@example.com');

  expect(
    await screen.findByText('You already sign in with this.'),
  ).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/codes')).toEqual([]);
});

test('a shown address error follows a language change', async () => {
  await openPreferences();
  await submitAddress('not an address');
  await screen.findByText(en.onboarding.errors.invalid_email);

  await act(() => i18n.changeLanguage('ja'));

  expect(
    screen.getByText(ja.onboarding.errors.invalid_email),
  ).toBeOnTheScreen();
});

test('an address of another account is explained', async () => {
  const { server } = await openPreferences();
  server.setError('PUT /me/identifier', 409, 'identifier_in_use');

  await submitAddress('other@example.com');
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');

  expect(await screen.findByText(/^Another Yuito account/)).toBeOnTheScreen();
});

test('a help question opens its answer', async () => {
  await openPreferences();
  await pressText('Help and safety');
  expect(screen.queryByText(/^Only your special friends/)).toBeNull();

  await pressText('Who can see my face?');

  expect(screen.getByText(/^Only your special friends/)).toBeOnTheScreen();
});

test('the chosen theme also applies to native views', async () => {
  const { adapters } = await openPreferences();
  await pressText('Theme');

  await pressText('Dark');

  await waitFor(() =>
    expect(adapters.systemSettings.setColorScheme).toHaveBeenLastCalledWith(
      'dark',
    ),
  );
});
