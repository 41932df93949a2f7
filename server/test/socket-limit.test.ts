import { expect, test } from 'vitest';
import {
  MAX_SOCKETS_PER_USER,
  RealtimeService,
} from '../src/realtime/realtime.service.ts';
import { createMember, openSession } from './factories/accounts.ts';
import {
  type TestAccount,
  useTestServer,
  waitForEvent,
} from './support/test-server.ts';

const server = useTestServer();

async function connectSockets(account: TestAccount, socketCount: number) {
  const sockets = [];
  for (let index = 0; index < socketCount; index++) {
    sockets.push(await server.connectSocket(account));
  }
  return sockets;
}

/** Returns, for each socket, whether it receives an event published to the account. */
function probeSockets(
  account: TestAccount,
  sockets: Awaited<ReturnType<typeof connectSockets>>,
) {
  const results = sockets.map(
    socket =>
      socket.connected &&
      Promise.race([
        waitForEvent(socket, 'probe').then(() => true),
        waitForEvent(socket, 'disconnect').then(() => false),
      ]),
  );
  server.get(RealtimeService).publish([account.id], 'probe');
  return Promise.all(results);
}

test('a socket above the limit closes only the account’s oldest', async () => {
  const member = await createMember(server);
  const sockets = await connectSockets(member, MAX_SOCKETS_PER_USER);

  sockets.push(await server.connectSocket(await openSession(server, member)));

  expect(await probeSockets(member, sockets)).toEqual([
    false,
    ...Array(MAX_SOCKETS_PER_USER).fill(true),
  ]);
});

test('concurrent handshakes leave exactly the limit open', async () => {
  const member = await createMember(server);

  const sockets = await Promise.all(
    Array.from({ length: 2 * MAX_SOCKETS_PER_USER }, () =>
      server.connectSocket(member),
    ),
  );

  expect((await probeSockets(member, sockets)).filter(Boolean)).toHaveLength(
    MAX_SOCKETS_PER_USER,
  );
});

test('an evicted socket sees a closed transport, not a refusal', async () => {
  const member = await createMember(server);
  const disconnection = waitForEvent(
    await server.connectSocket(member),
    'disconnect',
  );

  await connectSockets(member, MAX_SOCKETS_PER_USER);

  expect(await disconnection).toBe('transport close');
});

test('the limit of one account leaves the sockets of another open', async () => {
  const otherMember = await createMember(server);
  const otherSocket = await server.connectSocket(otherMember);

  await connectSockets(await createMember(server), MAX_SOCKETS_PER_USER + 1);

  expect(await probeSockets(otherMember, [otherSocket])).toEqual([true]);
});
