import { screen } from '@testing-library/react-native';
import type { ChatBackend } from '../../../dev/chat/ChatBackend';
import { PARTNER_ID } from '../../../dev/chat/chatFactories';
import {
  closeChatApp,
  renderChatRoom,
  startChatBackend,
} from '../../../dev/chat/renderChatApp';
import { createRelationship } from '../../../dev/testing/createMemberData';
import { TEST_USER_ID } from '../../../dev/testing/createTokens';

let backend: ChatBackend;

beforeEach(async () => {
  backend = await startChatBackend();
});

afterEach(() => closeChatApp(backend));

function publishStage(stage: 'friend' | 'special') {
  backend.conversationOverrides.stage = stage;
  backend.socketServer.publishEvent(TEST_USER_ID, 'relationship.updated', {
    member_id: PARTNER_ID,
    conversation_id: backend.conversationId,
    stage,
  });
}

function storeFacePhoto() {
  return backend.socketServer.storeMessage(backend.conversationId, PARTNER_ID, {
    type: 'face_share',
    photo_id: 'photo',
  });
}

test('a step back hides a face photo while the refetch is pending', async () => {
  backend.conversationOverrides.stage = 'special';
  storeFacePhoto();
  await renderChatRoom(backend);
  await screen.findByRole('button', { name: 'Ren: Face photo' });
  backend.httpServer.setResponse(
    `GET /conversations/${backend.conversationId}`,
    () => new Promise(() => {}),
  );

  publishStage('friend');

  expect(
    await screen.findByText('Face photos are for special friends'),
  ).toBeOnTheScreen();
});

test('a withheld face photo returns when the pair are special friends again', async () => {
  const message = storeFacePhoto();
  backend.httpServer.setResponse(backend.historyRoute, ({ query }) => ({
    items:
      query.after_sequence === 0
        ? [
            {
              ...message,
              photo_id: backend.conversationOverrides.stage
                ? message.photo_id
                : null,
            },
          ]
        : [],
    next_cursor: null,
  }));
  await renderChatRoom(backend);
  await screen.findByText('Face photos are for special friends');

  publishStage('special');

  expect(
    await screen.findByRole('button', { name: 'Ren: Face photo' }),
  ).toBeOnTheScreen();
});

test('a stage rise opens the celebration while the history is loading', async () => {
  const relationshipRoute = `GET /relationships/${PARTNER_ID}`;
  backend.storePartnerMessage('Hello');
  backend.httpServer.setResponse(
    backend.historyRoute,
    () => new Promise(() => {}),
  );
  backend.httpServer.setResponse(
    relationshipRoute,
    createRelationship({
      stage: 'friend',
      friends_since: '2020-01-01T00:00:00.000Z',
    }),
  );
  await renderChatRoom(backend);
  await screen.findByText(/^Friends for/);
  backend.httpServer.setResponse(
    relationshipRoute,
    createRelationship({ stage: 'special' }),
  );

  publishStage('special');

  expect(await screen.findByText('Second knot tied')).toBeOnTheScreen();
});

test('the header names a stage above friend', async () => {
  backend.conversationOverrides.stage = 'special';
  backend.httpServer.setResponse(`GET /relationships/${PARTNER_ID}`, {
    stage: 'special',
    friends_since: '2027-01-01T00:00:00.000Z',
    proposal: null,
  });

  await renderChatRoom(backend);

  expect(
    await screen.findByRole('button', { name: 'View Ren’s profile' }),
  ).toHaveTextContent(/Special friend$/);
});
