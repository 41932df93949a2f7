import {
  cleanup,
  fireEvent,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {
  type RenderOptions,
  renderApp,
  type TestEnvironment,
} from '../testing/render';
import { ChatBackend } from './ChatBackend';

export async function startChatBackend(): Promise<ChatBackend> {
  const backend = new ChatBackend();
  await backend.socketServer.start();
  return backend;
}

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

/** Unmounts first, so that no timer or disconnection updates the app while the server stops. */
export function closeChatApp(backend: ChatBackend): Promise<void> {
  cleanup();
  return backend.socketServer.stop();
}

export async function openChatList(): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name: /^Chats/ }));
  await screen.findByRole('heading', { name: 'Chats' });
}

export async function openChatRoom(): Promise<void> {
  await openChatList();
  fireEvent.press(await screen.findByRole('button', { name: /^Ren, / }));
  await screen.findByTestId('chat-room');
}

export async function renderChatRoom(
  backend: ChatBackend,
  options?: RenderOptions,
): Promise<TestEnvironment> {
  const environment = await renderChatApp(backend, options);
  await openChatRoom();
  return environment;
}

export function typeMessage(text: string): void {
  fireEvent.changeText(screen.getByLabelText('Message Ren'), text);
}
