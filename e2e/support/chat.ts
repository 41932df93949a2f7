import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import { io } from 'socket.io-client';
import {
  callApi,
  createMember,
  type MemberOptions,
  type TestMember,
} from './api';
import { openTab } from './device';
import { API_URL } from './environment';
import { createFriendship } from './members';

/** Creates two members; the first sent the friend request. */
export async function createFriends(
  first: MemberOptions,
  second: MemberOptions,
): Promise<[TestMember, TestMember]> {
  const requester = await createMember(first);
  const recipient = await createMember(second);
  await createFriendship(requester, recipient);
  return [requester, recipient];
}

/** Opens the chat from the list, and returns the chat screen. */
export async function openChat(page: Page, nickname: string): Promise<Locator> {
  await openTab(page, 'Chats');
  await page
    .getByRole('button', {
      name: new RegExp(`^${nickname}, (Friend|Special friend|Couple),`),
    })
    .click();
  return page.getByTestId('chat-room');
}

export async function sendText(room: Locator, text: string): Promise<void> {
  await room.getByRole('textbox').fill(text);
  await room.getByRole('button', { name: 'Send', exact: true }).click();
}

/** Sends the texts in order from another device of `sender`, whose only chat receives them. */
export async function sendFromOtherDevice(
  sender: TestMember,
  texts: string[],
): Promise<void> {
  const { items } = await callApi<{ items: { id: string }[] }>(
    sender,
    'GET /conversations',
  );
  const socket = io(new URL(API_URL).origin, {
    transports: ['websocket'],
    auth: { token: sender.access_token },
    forceNew: true,
  });
  for (const body of texts) {
    socket.emit('message.send', {
      conversation_id: items[0]?.id,
      client_id: randomUUID(),
      type: 'text',
      body,
    });
    await new Promise(resolve => socket.once('message.ack', resolve));
  }
  socket.close();
}
