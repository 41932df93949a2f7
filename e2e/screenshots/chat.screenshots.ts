import { callApi, createMember, signIn } from '../support/api';
import { createFriends, openChat, sendText } from '../support/chat';
import { PHONE_VIEWPORT } from '../support/createConfig';
import { openTab, setSwitch } from '../support/device';
import { test } from '../support/fixtures';
import {
  captureLoadingAndError,
  captureOffline,
  captureScreen,
  captureVariants,
} from '../support/screenshots';

test('chat list', async ({ openApp }) => {
  const page = await openApp(await signIn('hana@example.com'));
  await openTab(page, 'Chats');
  await page.getByText('Say hello', { exact: true }).waitFor();
  await captureVariants(page, 'chats');
  await captureOffline(page, 'chats');
  await page.getByRole('button', { name: 'Search by nickname' }).click();
  await page.keyboard.type('s');
  await captureScreen(page, 'chats-search');
  await page.keyboard.type('zzz');
  await captureScreen(page, 'chats-search-empty');
  await captureLoadingAndError(page, 'chats', {
    path: /^\/conversations$/,
    openScreen: () => openTab(page, 'Chats'),
  });
});

test('chat room', async ({ openApp }) => {
  const page = await openApp(await signIn('hana@example.com'));
  const room = await openChat(page, 'Ren');
  await room.getByText('the first bowl').waitFor();
  await captureVariants(page, 'chat');

  await setSwitch(page, 'offline', true);
  await sendText(room, 'Deal. I’ll bring dessert.');
  await sendText(room, 'Do you like pudding?');
  await captureScreen(page, 'chat-not-sent');
  await setSwitch(page, 'offline', false);

  await room.getByRole('textbox').fill('A very long message. '.repeat(50));
  await captureScreen(page, 'chat-too-long');

  await room.getByRole('button', { name: 'Choose a motion' }).click();
  await room.getByRole('radio', { name: 'Love' }).click();
  await captureVariants(page, 'chat-motion-picker');

  await room.getByRole('button', { name: 'More options' }).click();
  await captureVariants(page, 'chat-menu');
  await captureLoadingAndError(page, 'chat', {
    path: /\/messages$/,
    openScreen: async () => {
      await openChat(page, 'Ren');
    },
  });
});

for (const [nickname, name] of [
  ['Kai', 'chat-openers'],
  ['Sota', 'chat-proposal'],
  ['Yuki', 'chat-face-photo'],
] as const) {
  test(name, async ({ openApp }) => {
    const page = await openApp(await signIn('hana@example.com'));
    await openChat(page, nickname);
    await page.waitForLoadState('networkidle');
    await captureVariants(page, name);
  });
}

test('sharing a face photo', async ({ openApp }) => {
  const page = await openApp(await signIn('hana@example.com'));
  const room = await openChat(page, 'Sayo');
  await room.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Share face photo' }).click();
  await page.getByRole('radio').first().click();
  await captureVariants(page, 'chat-share-photo');
  await page.getByRole('button', { name: 'Share in chat' }).click();
  await room
    .getByRole('button', { name: 'You: Face photo' })
    .click({ trial: true });
  await captureScreen(page, 'chat-shared-photo');
  await room.getByRole('button', { name: 'Sayo: 箱根' }).click({ delay: 700 });
  await captureScreen(page, 'chat-message-menu');
});

test('unverified chat', async ({ openApp }) => {
  const page = await openApp(await signIn('emi@example.com'));
  await (await openChat(page, 'Ren'))
    .getByText('Verify your age to read this')
    .first()
    .waitFor();
  await captureVariants(page, 'chat-unverified');
});

test('long text, then an ended chat', async ({ openApp }) => {
  const nickname = 'とてもながいニックネーム';
  const [member, partner] = await createFriends({}, { nickname });
  const page = await openApp(member, { viewport: { width: 320, height: 568 } });
  const room = await openChat(page, nickname);
  await sendText(room, `https://example.com/${'path'.repeat(20)}`);
  await captureScreen(page, 'chat-long-text');
  await room.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, 'chats-long-text');
  await openChat(page, nickname);
  await callApi(partner, `POST /relationships/${member.id}/unfriend`);
  await page.getByText('no longer available').waitFor();
  await page.setViewportSize(PHONE_VIEWPORT);
  await captureVariants(page, 'chat-unavailable');
});

test('notifications', async ({ openApp }) => {
  const page = await openApp(await signIn('hana@example.com'));
  const openScreen = () =>
    page.getByRole('button', { name: /^Notifications/ }).click();
  await openScreen();
  await page.getByText('sent you a friend request').first().waitFor();
  await captureVariants(page, 'notifications');
  await captureOffline(page, 'notifications');
  await captureLoadingAndError(page, 'notifications', {
    path: /^\/notifications$/,
    openScreen,
  });
});

test('empty lists', async ({ openApp }) => {
  const page = await openApp(await createMember());
  await openTab(page, 'Chats');
  await captureVariants(page, 'chats-empty');
  await openTab(page, 'Search');
  await page.getByRole('button', { name: /^Notifications/ }).click();
  await captureVariants(page, 'notifications-empty');
});
