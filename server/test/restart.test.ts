import { beforeAll, describe, expect, test } from 'vitest';
import { SessionsService } from '../src/auth/sessions.service.ts';
import {
  createChat,
  createSendEvent,
  listMessages,
  sendMessage,
} from './factories/chat.ts';
import { useTestServer } from './support/test-server.ts';

const server = useTestServer();

async function createPersistedState() {
  const chat = await createChat(server, { sender: { nickname: 'Koharu' } });
  const tokens = await server
    .get(SessionsService)
    .createSession(server.database, chat.sender.id);
  const event = createSendEvent(chat.conversationId, { body: 'Hello' });
  const ack = await sendMessage(await server.connectSocket(chat.sender), event);
  return { ...chat, tokens, event, ack };
}

describe('after a restart of the application', () => {
  let state: Awaited<ReturnType<typeof createPersistedState>>;

  beforeAll(async () => {
    state = await createPersistedState();
    await server.stop();
    await server.start({ environment: server.environment });
  });

  test('an earlier access token returns its account', async () => {
    const response = await server.request('GET', '/me', {
      headers: { authorization: `Bearer ${state.tokens.access_token}` },
    });

    expect(response.body).toMatchObject({
      id: state.sender.id,
      nickname: 'Koharu',
      verification: 'approved',
    });
  });

  test('an earlier refresh token is accepted', async () => {
    const response = await server.request('POST', '/auth/tokens/refresh', {
      body: { refresh_token: state.tokens.refresh_token },
    });

    expect(response.body).toMatchObject({ access_token: expect.any(String) });
  });

  test('two friends have the same stage and conversation', async () => {
    const response = await server.request(
      'GET',
      `/relationships/${state.sender.id}`,
      { as: state.recipient },
    );

    expect(response.body).toMatchObject({
      stage: 'friend',
      conversation_id: state.conversationId,
    });
  });

  test('an acknowledged message is in the history', async () => {
    const history = await listMessages(
      server,
      state.recipient,
      state.conversationId,
    );

    expect(history.items).toMatchObject([{ id: state.ack.id, body: 'Hello' }]);
  });

  test('a repeated client_id gets the first acknowledgement', async () => {
    const socket = await server.connectSocket(state.sender);

    expect(await sendMessage(socket, state.event)).toEqual(state.ack);
  });
});
