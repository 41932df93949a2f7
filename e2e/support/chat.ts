import type { Locator, Page } from '@playwright/test';
import { createMember, type MemberOptions, type TestMember } from './api';
import { openTab } from './device';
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
