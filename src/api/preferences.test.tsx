import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { FakeServer } from '../../dev/testing/FakeServer';
import { renderWithProviders } from '../../dev/testing/render';
import { useLanguageSync } from '../hooks/useLanguageSync';
import { usePreferences, useUpdatePreferences } from './preferences';

const UPDATE_ROUTE = 'PATCH /me/preferences';

function PauseToggle() {
  const { data } = usePreferences();
  const { mutate, status } = useUpdatePreferences();
  useLanguageSync(true);
  return (
    <Text
      onPress={() => mutate({ is_paused: true })}
    >{`${status} ${data?.is_paused}`}</Text>
  );
}

function createServer(language = 'en') {
  const server = new FakeServer();
  server.setResponse('GET /me/preferences', { language, is_paused: false });
  return server;
}

test('a change shows before the server answers', async () => {
  const server = createServer();
  server.setResponse(UPDATE_ROUTE, () => new Promise(() => {}));
  await renderWithProviders(<PauseToggle />, { server });

  fireEvent.press(await screen.findByText('idle false'));

  expect(await screen.findByText('pending true')).toBeOnTheScreen();
});

test('a failed change is reverted', async () => {
  const server = createServer();
  server.setError(UPDATE_ROUTE, 500, 'internal_error');
  await renderWithProviders(<PauseToggle />, { server });

  fireEvent.press(await screen.findByText('idle false'));

  expect(await screen.findByText('error false')).toBeOnTheScreen();
});

test('the device language is sent when the server has another', async () => {
  const server = createServer('ja');
  server.setResponse(UPDATE_ROUTE, {});

  await renderWithProviders(<PauseToggle />, { server });

  await waitFor(() =>
    expect(server.getRequests(UPDATE_ROUTE)).toMatchObject([
      { body: { language: 'en' } },
    ]),
  );
});
