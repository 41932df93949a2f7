import fc from 'fast-check';
import {
  createMemoryStorage,
  createTokenStorage,
} from '../../dev/adapters/memoryStorage';
import { PARTNER_ID } from '../../dev/chat/chatFactories';
import { InMemoryChatServer } from '../../dev/chat/InMemoryChatServer';
import { createTokens, TEST_USER_ID } from '../../dev/testing/createTokens';
import { waitUntil } from '../../dev/testing/waitUntil';
import { ApiError } from '../api/ApiError';
import { Outbox } from './Outbox';
import { RealtimeConnection } from './RealtimeConnection';
import { Session } from './Session';

const ACTIVE_DEVICE = { isOnline: true, isForeground: true };

let server: InMemoryChatServer;
const connections: RealtimeConnection[] = [];

beforeEach(async () => {
  server = new InMemoryChatServer();
  await server.start();
});

afterEach(async () => {
  connections.splice(0).forEach(connection => connection.stopConnection());
  await server.stop();
  jest.restoreAllMocks();
});

async function createClient(userId = TEST_USER_ID) {
  const tokens = createTokens({ userId });
  const refreshTokens = jest.fn(async () => createTokens({ userId }));
  const session = new Session({
    tokenStorage: createTokenStorage(createMemoryStorage()),
    refreshTokens,
    revokeSession: jest.fn(),
    clearData: jest.fn(),
  });
  await session.signIn(tokens);
  const connection = new RealtimeConnection({
    serverUrl: server.url,
    session,
    onRefusal: jest.fn(),
  });
  connections.push(connection);
  return {
    tokens,
    refreshTokens,
    session,
    connection,
    outbox: new Outbox(createMemoryStorage(), connection),
    waitForStatus: (status: string) =>
      waitUntil(() => connection.status.getValue() === status),
  };
}

async function createConnectedClient(userId?: string) {
  const client = await createClient(userId);
  client.connection.setDeviceState(ACTIVE_DEVICE);
  await client.waitForStatus('connected');
  return client;
}

test('it reconnects after the connection drops', async () => {
  const { connection } = await createConnectedClient();
  const handleConnect = jest.fn();
  connection.subscribe('connect', handleConnect);

  server.dropConnections();
  await waitUntil(() => handleConnect.mock.calls.length > 0);

  expect(server.connectionCount).toBe(1);
});

test('it reconnects after its socket is replaced', async () => {
  const { connection, waitForStatus } = await createConnectedClient();

  connection.replaceSocket();

  expect(connection.status.getValue()).toBe('waiting');
  await waitForStatus('connected');
});

test('it closes the socket when the device goes offline', async () => {
  const { connection } = await createConnectedClient();

  connection.setDeviceState({ isOnline: false, isForeground: true });
  await waitUntil(() => server.connectionCount === 0);

  expect(connection.status.getValue()).toBe('offline');
});

test('it does not connect in the background, and does on returning to the foreground', async () => {
  const { connection } = await createClient();

  connection.setDeviceState({ isOnline: true, isForeground: false });
  expect(connection.status.getValue()).toBe('offline');
  connection.setDeviceState(ACTIVE_DEVICE);
  expect(connection.status.getValue()).toBe('connecting');
});

test('it renews a token that the server refuses', async () => {
  const { connection, tokens, refreshTokens, waitForStatus } =
    await createClient();
  server.handshakeErrors.set(tokens.access_token, 'unauthenticated');

  connection.setDeviceState(ACTIVE_DEVICE);
  await waitForStatus('connected');

  expect(refreshTokens).toHaveBeenCalledTimes(1);
});

test('it keeps its token when the handshake fails because the server is unavailable', async () => {
  const { connection, tokens, refreshTokens, waitForStatus } =
    await createClient();
  server.handshakeErrors.set(tokens.access_token, 'service_unavailable');
  connection.setDeviceState(ACTIVE_DEVICE);
  await waitForStatus('waiting');

  server.handshakeErrors.clear();
  await waitForStatus('connected');

  expect(refreshTokens).not.toHaveBeenCalled();
});

test('a lost token-refresh response neither signs the member out nor empties the outbox', async () => {
  const { connection, outbox, session, tokens, refreshTokens, waitForStatus } =
    await createClient();
  await outbox.sendMessage('conversation', {
    type: 'text',
    body: 'Written offline',
  });
  await waitUntil(() => outbox.entries.getValue()[0]?.status === 'not_sent');
  server.handshakeErrors.set(tokens.access_token, 'unauthenticated');
  refreshTokens.mockRejectedValueOnce(
    new ApiError(0, 'network_error', 'Network Error'),
  );

  connection.setDeviceState(ACTIVE_DEVICE);
  await waitForStatus('connected');

  expect(refreshTokens).toHaveBeenCalledTimes(2);
  expect(session.getState().status).toBe('signedIn');
  expect(outbox.entries.getValue()).toHaveLength(1);
});

test('with lost events, lost acknowledgements and a clock five minutes off, each message is stored once and in order', async () => {
  const getTime = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getTime() + 5 * 60_000);
  const senders = [
    { id: TEST_USER_ID, ...(await createConnectedClient(TEST_USER_ID)) },
    { id: PARTNER_ID, ...(await createConnectedClient(PARTNER_ID)) },
  ];
  const bodies = ['1', '2', '3', '4', '5', '6'];

  await fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.constantFrom(undefined, 'lose_event' as const, 'lose_ack' as const),
        { minLength: 8, maxLength: 20 },
      ),
      async faults => {
        const remainingFaults = [...faults];
        server.getSendFault = () => remainingFaults.shift();
        const conversationId = server.createConversation(
          TEST_USER_ID,
          PARTNER_ID,
        );

        await Promise.all(
          senders.map(async ({ outbox }) => {
            await Promise.all(
              bodies.map(body =>
                outbox.sendMessage(conversationId, { type: 'text', body }),
              ),
            );
            await waitUntil(() => {
              outbox.retryMessages(conversationId);
              return outbox.entries.getValue().length === 0;
            });
          }),
        );

        for (const { id } of senders) {
          const messages = server
            .listMessages(conversationId)
            .filter(({ sender_id }) => sender_id === id);
          expect(messages.map(({ body }) => body)).toEqual(bodies);
        }
      },
    ),
    { seed: 5, numRuns: 10 },
  );
});
