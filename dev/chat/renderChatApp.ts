import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  type RenderOptions,
  renderApp,
  type TestEnvironment,
} from '../testing/render';
import type { ChatBackend } from './ChatBackend';

/** Renders the app against `backend`, and waits for its socket when online. */
export async function renderChatApp(
  backend: ChatBackend,
  options: RenderOptions = {},
): Promise<TestEnvironment> {
  const { httpServer, socketServer } = backend;
  const environment = await renderApp({
    server: httpServer,
    serverUrl: socketServer.url,
    ...options,
  });
  if (options.isOnline !== false) {
    // The account is fetched at startup, and again once the socket has connected.
    await waitFor(() =>
      expect(httpServer.getRequests('GET /me').length).toBeGreaterThan(1),
    );
  }
  return environment;
}

export async function openChatList(): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name: /^Chats/ }));
  await act(async () => {});
}

export async function openChatRoom(): Promise<void> {
  await openChatList();
  fireEvent.press(await screen.findByRole('button', { name: /^Ren, / }));
  await screen.findByTestId('chat-room');
}
