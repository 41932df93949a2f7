import { expect, test } from 'vitest';
import { reportProfile } from './factories/account-deletion.ts';
import { createMember } from './factories/accounts.ts';
import { createChat, createMessage } from './factories/chat.ts';
import { createPost } from './factories/community.ts';
import { createPhoto } from './factories/photos.ts';
import { createBlock } from './factories/relationships.ts';
import { type TestAccount, useTestServer } from './support/test-server.ts';

const server = useTestServer();

function exportData(member: TestAccount) {
  return server.request('GET', '/me/export', { as: member });
}

async function exportText(member: TestAccount) {
  const response = await exportData(member);
  expect(response.status).toBe(200);
  return response.content.toString();
}

test('the export holds the member’s account, friends, messages and posts', async () => {
  const { sender, conversationId } = await createChat(server, {
    recipient: { nickname: 'Ren' },
  });
  await createMessage(server, conversationId, sender, 'Good morning');
  await createPost(server, sender, 'Curry tonight');

  const { body } = await exportData(sender);

  expect(body).toMatchObject({
    account: { email: sender.identifier, birth_date: '1996-04-12' },
    messages: [{ body: 'Good morning' }],
    records: {
      relationships: [
        { nickname: 'Ren', stage: 'friend', conversation_id: conversationId },
      ],
      posts: [{ body: 'Curry tonight' }],
      points_history: [{ kind: 'welcome_bonus' }],
    },
  });
});

test('an unverified member’s export holds no message text', async () => {
  const { sender, recipient, conversationId } = await createChat(server, {
    recipient: { is_verified: false },
  });
  await createMessage(server, conversationId, sender, 'Meet me at the station');

  expect(await exportText(recipient)).not.toContain('station');
});

test('the export holds no identifier or birth date of a friend', async () => {
  const { sender, recipient } = await createChat(server, {
    sender: { birth_date: '1980-01-02' },
  });

  const text = await exportText(recipient);

  expect(text).not.toContain(sender.identifier);
  expect(text).not.toContain('1980-01-02');
});

test('the export holds no trace of a member who blocked or reported its owner', async () => {
  const { sender, recipient, conversationId } = await createChat(server);
  await createMessage(server, conversationId, sender);
  await server.request('PUT', `/favorites/${sender.id}`, { as: recipient });
  await reportProfile(server, sender, recipient);
  await createBlock(server, sender, recipient);

  expect(await exportText(recipient)).not.toContain(sender.id);
});

test('a photo is listed without its path or its moderator', async () => {
  const member = await createMember(server);
  await createPhoto(server, member);

  const { body } = await exportData(member);

  expect(Object.keys(body.photos[0])).toEqual([
    'id',
    'kind',
    'review',
    'reason',
    'note',
    'created_at',
  ]);
});

test('the sixth export in an hour is refused', async () => {
  const member = await createMember(server);
  for (let index = 0; index < 5; index++) {
    await exportText(member);
  }

  expect((await exportData(member)).body.code).toBe('rate_limited');
});
