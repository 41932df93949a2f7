import { describe, expect, test } from 'vitest';
import { SCHEMAS } from '../../dev/routes/openapi-routes.ts';
import { createMessage } from '../factories/chat.ts';
import { createPhoto } from '../factories/photos.ts';
import { createApiDriver } from '../support/api-driver.ts';
import { useTestServer } from '../support/test-server.ts';
import { ACCOUNT_FACTORIES, ACCOUNT_KINDS } from './accounts.ts';
import { ACTIVE_ACCOUNTS } from './route-audiences.ts';
import { createScenario, type Scenario } from './scenario.ts';
import {
  CLIENT_EVENT_SCHEMAS,
  SERVER_EVENT_SCHEMAS,
  SocketClient,
} from './socket-client.ts';
import {
  CHATTING,
  CONNECTED,
  DISCONNECTED,
  EVERYONE,
  TRUSTED,
  type ViewerName,
  VIEWERS,
} from './viewers.ts';

const MESSAGE_TEXT = 'Meet me at the station';

const server = useTestServer();

/** The sockets open before the change, so a handshake cannot be what protects the data. */
async function connectPair(scenario: Scenario) {
  const { api, subject, caller } = scenario;
  const [subjectSocket, viewerSocket] = await Promise.all([
    SocketClient.connect(api, subject),
    SocketClient.connect(api, caller),
  ]);
  await scenario.applyChange();
  return { subjectSocket, viewerSocket };
}

/** Emits each client event, and returns what reached the recipient. */
async function exchangeEvents(
  sender: SocketClient,
  recipient: SocketClient,
  conversationId: string,
  photoId: string,
) {
  sender.emit('typing', { conversation_id: conversationId });
  sender.emit('read', { conversation_id: conversationId, sequence: 1 });
  await sender.flushEvents();
  await sender.sendMessage(conversationId, {
    type: 'face_share',
    photo_id: photoId,
  });
  await sender.sendMessage(conversationId, {
    type: 'text',
    body: MESSAGE_TEXT,
  });
  await recipient.flushEvents();
  const receivedText = JSON.stringify(recipient.events);
  return {
    hasTyping: recipient.listPayloads('typing').length > 0,
    hasMessage: recipient.listPayloads('message.new').length > 0,
    hasText: receivedText.includes(MESSAGE_TEXT),
    hasFacePhoto: receivedText.includes(photoId),
    hasReadMark: recipient.listPayloads('read').length > 0,
  };
}

async function storeUnreadMessage(
  { conversationId }: Scenario,
  viewerName: ViewerName,
  sender: { id: string },
) {
  const { stage = 'requested', kind } = VIEWERS[viewerName];
  const canSend = stage !== 'requested' && kind !== 'unverified';
  return canSend && createMessage(server, conversationId, sender);
}

test('every event schema of openapi.json is declared', () => {
  const declaredNames = [
    ...Object.values(SERVER_EVENT_SCHEMAS),
    ...CLIENT_EVENT_SCHEMAS,
  ];

  expect(
    Object.keys(SCHEMAS).filter(
      name => name.endsWith('Event') && !declaredNames.includes(name),
    ),
  ).toEqual([]);
});

test.each(ACCOUNT_KINDS)(
  'the handshake admits a %s account only if it is active',
  async kind => {
    const api = createApiDriver(server);

    const socket = await SocketClient.connect(
      api,
      await ACCOUNT_FACTORIES[kind](api),
    );

    expect(socket.isConnected).toBe(ACTIVE_ACCOUNTS.includes(kind));
  },
);

describe.each(EVERYONE)('%s', viewerName => {
  const isIn = (group: ViewerName[]) => group.includes(viewerName);

  test("receives exactly the permitted part of the subject's chat events", async () => {
    const scenario = await createScenario(createApiDriver(server), viewerName);
    const photo = await createPhoto(server, scenario.subject);
    await storeUnreadMessage(scenario, viewerName, scenario.viewer);
    const { subjectSocket, viewerSocket } = await connectPair(scenario);

    expect(
      await exchangeEvents(
        subjectSocket,
        viewerSocket,
        scenario.conversationId,
        photo.id,
      ),
    ).toEqual({
      hasTyping: isIn(CONNECTED),
      hasMessage: isIn(CONNECTED),
      hasText: isIn(CHATTING),
      hasFacePhoto: isIn(TRUSTED),
      hasReadMark: isIn(CHATTING),
    });
  });

  test('reaches the subject with exactly the permitted chat events', async () => {
    const scenario = await createScenario(createApiDriver(server), viewerName);
    const photo = await createPhoto(server, scenario.viewer);
    await storeUnreadMessage(scenario, viewerName, scenario.subject);
    const { subjectSocket, viewerSocket } = await connectPair(scenario);

    expect(
      await exchangeEvents(
        viewerSocket,
        subjectSocket,
        scenario.conversationId,
        photo.id,
      ),
    ).toEqual({
      hasTyping: isIn(CHATTING),
      hasMessage: isIn(CHATTING),
      hasText: isIn(CHATTING),
      hasFacePhoto: isIn(TRUSTED),
      hasReadMark: isIn(CHATTING),
    });
  });
});

test.each(DISCONNECTED)(
  '%s gets one event that does not tell the cause',
  async viewerName => {
    const scenario = await createScenario(createApiDriver(server), viewerName);
    const { viewerSocket } = await connectPair(scenario);

    await viewerSocket.flushEvents();

    expect(
      viewerSocket.events.filter(({ name }) => name !== 'message.error'),
    ).toEqual([
      {
        name: 'relationship.updated',
        payload: {
          member_id: scenario.subject.id,
          conversation_id: scenario.conversationId,
          stage: 'ended',
        },
      },
    ]);
  },
);

test('a request notifies only its recipient, without private data of the requester', async () => {
  const birthDate = '1951-03-09';
  const scenario = await createScenario(
    createApiDriver(server),
    'request recipient',
    { birth_date: birthDate },
  );
  const thirdSocket = await SocketClient.connect(
    scenario.api,
    await scenario.api.createMember(),
  );
  const { viewerSocket } = await connectPair(scenario);

  await Promise.all([viewerSocket.flushEvents(), thirdSocket.flushEvents()]);

  expect(viewerSocket.listPayloads('notification.new')).toMatchObject([
    { actor: { id: scenario.subject.id } },
  ]);
  expect(JSON.stringify(viewerSocket.events)).not.toMatch(
    new RegExp(`${birthDate}|${scenario.subject.identifier}`),
  );
  expect(JSON.stringify(thirdSocket.events)).not.toContain(scenario.subject.id);
});
