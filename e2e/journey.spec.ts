import type { Locator, Page } from '@playwright/test';
import { createModerator } from './support/api';
import { openChat, sendText } from './support/chat';
import { openTab } from './support/device';
import { expect, type OpenApp, test } from './support/fixtures';
import { chooseFromLibrary, ID_PICTURE } from './support/images';
import { openMemberProfile } from './support/members';
import { openMemberItem, waitUntilDecisionSent } from './support/moderation';
import {
  completeRegistration,
  createEmailAddress,
  signInWithCode,
} from './support/onboarding';

// Six shared tags give a score that no member of another test reaches.
const TAG_NAMES = ['Cafés', 'Anime', 'Art', 'Running', 'Sake', 'Tidy'];

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function signUp(openApp: OpenApp, nickname: string) {
  const identifier = createEmailAddress();
  const page = await openApp();
  await signInWithCode(page, identifier);
  await completeRegistration(page, nickname, TAG_NAMES);
  await pressButton(page, 'Save');
  await page.getByRole('tab', { name: 'Search' }).waitFor();
  return { page, identifier };
}

async function submitId(room: Locator) {
  const page = room.page();
  await room.getByRole('link', { name: /^Verify your age to send/ }).click();
  await chooseFromLibrary(page, ID_PICTURE);
  await pressButton(page, 'Add a box');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Submit for review');
  await pressButton(page, 'Done');
  await expect(room.getByText(/We’re checking your ID/)).toBeVisible();
}

async function approveId(page: Page, member: { identifier: string }) {
  await openMemberItem(page, member, 'Age verification');
  await pressButton(page, 'Approve');
  await waitUntilDecisionSent(page);
  await page.reload();
}

test('two new members sign up, become friends, are verified and exchange messages', async ({
  openApp,
}) => {
  test.slow();
  const koharu = await signUp(openApp, 'Koharu');
  const itsuki = await signUp(openApp, 'Itsuki');

  await test.step('they find each other and become friends', async () => {
    await openMemberProfile(itsuki.page, 'Koharu');
    await pressButton(itsuki.page, 'Send friend request');
    await pressButton(itsuki.page, 'Back');
    await openTab(koharu.page, 'Requests');
    await pressButton(koharu.page, 'Approve Itsuki’s request');
    await pressButton(koharu.page, 'Later');
  });

  const koharuRoom = await openChat(koharu.page, 'Itsuki');
  const itsukiRoom = await openChat(itsuki.page, 'Koharu');
  await pressButton(itsuki.page, 'Back to chat');

  await test.step('each submits an ID from the chat', async () => {
    await submitId(koharuRoom);
    await submitId(itsukiRoom);
  });

  await test.step('the moderator approves both IDs', async () => {
    const page = await openApp();
    await signInWithCode(page, (await createModerator()).identifier);
    await approveId(page, koharu);
    await approveId(page, itsuki);
  });

  await sendText(itsukiRoom, 'Hello, Koharu!');
  await expect(koharuRoom.getByText('Hello, Koharu!')).toBeVisible();
  await sendText(koharuRoom, 'はじめまして！');
  await expect(itsukiRoom.getByText('はじめまして！')).toBeVisible();
});
