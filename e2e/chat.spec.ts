import { callApi, createMember } from './support/api';
import {
  createFriends,
  openChat,
  sendFromOtherDevice,
  sendText,
} from './support/chat';
import { openTab, setSwitch } from './support/device';
import { expect, test } from './support/fixtures';
import { openMemberProfile } from './support/members';

test('acceptance 3: after an approved request both see a friend chat and can send text', async ({
  openApp,
}) => {
  // Tags that no other test uses put Botan first in Akari's search.
  const tags = ['calligraphy', 'fishing', 'pottery', 'shogi', 'surfing'];
  const botanPage = await openApp(
    await createMember({ nickname: 'Botan', tags }),
  );
  const akariPage = await openApp(
    await createMember({ nickname: 'Akari', tags }),
  );
  await openMemberProfile(akariPage, 'Botan');
  await akariPage.getByRole('button', { name: 'Send friend request' }).click();
  await akariPage.getByRole('button', { name: 'Back' }).click();

  await openTab(botanPage, 'Requests');
  await botanPage
    .getByRole('button', { name: 'Approve Akari’s request' })
    .click();
  await botanPage.getByRole('button', { name: 'Later' }).click();
  const akariRoom = await openChat(akariPage, 'Botan');
  await akariPage.getByRole('button', { name: 'Back to chat' }).click();
  const botanRoom = await openChat(botanPage, 'Akari');

  await sendText(akariRoom, 'Thanks for approving!');
  await expect(botanRoom.getByText('Thanks for approving!')).toBeVisible();
  await sendText(botanRoom, 'こちらこそ、よろしく');
  await expect(akariRoom.getByText('こちらこそ、よろしく')).toBeVisible();
});

test('acceptance 4: an unverified member gets the verification prompt instead of the send box', async ({
  openApp,
}) => {
  const [akari, bunta] = await createFriends(
    { nickname: 'Akari' },
    { nickname: 'Bunta', is_verified: false },
  );
  await sendText(
    await openChat(await openApp(akari), 'Bunta'),
    'Meet me at the station',
  );

  const page = await openApp(bunta);
  const room = await openChat(page, 'Akari');

  await expect(
    room.getByRole('link', { name: 'Verify your age to send messages' }),
  ).toBeVisible();
  await expect(room.getByRole('textbox')).toHaveCount(0);
  await expect(room.getByText('Verify your age to read this')).toBeVisible();
  await expect(page.getByText('Meet me at the station')).toHaveCount(0);
});

test('acceptance 10: a message sent offline shows "not sent", and a retry after reconnecting delivers it', async ({
  openApp,
}) => {
  const [akari, bunta] = await createFriends(
    { nickname: 'Akari' },
    { nickname: 'Bunta' },
  );
  const page = await openApp(akari);
  const room = await openChat(page, 'Bunta');
  const buntaRoom = await openChat(await openApp(bunta), 'Akari');

  await setSwitch(page, 'offline', true);
  await sendText(room, 'In a tunnel');
  await expect(room.getByText('not sent')).toBeVisible();

  await setSwitch(page, 'offline', false);
  await sendText(buntaRoom, 'Are you there?');
  await expect(room.getByText('Are you there?')).toBeVisible();
  await expect(buntaRoom.getByText('In a tunnel')).toHaveCount(0);

  await room.getByRole('button', { name: 'Retry', exact: true }).click();
  await expect(buntaRoom.getByText('In a tunnel')).toHaveCount(1);
  await expect(room.getByText('not sent')).toHaveCount(0);
});

test('the history, an unsent message and a draft survive an offline restart', async ({
  openApp,
}) => {
  const [akari] = await createFriends(
    { nickname: 'Akari' },
    { nickname: 'Bunta' },
  );
  const page = await openApp(akari);
  const room = await openChat(page, 'Bunta');
  await sendText(room, 'Delivered');
  await expect(room.getByText('Today', { exact: true })).toBeVisible();
  await setSwitch(page, 'offline', true);
  await sendText(room, 'Queued');
  await room.getByRole('textbox').fill('Half a thought');

  await page.reload();
  await openChat(page, 'Bunta');

  await expect(room.getByText('Delivered')).toBeVisible();
  await expect(room.getByText('Queued')).toBeVisible();
  await expect(room.getByText('not sent')).toBeVisible();
  await expect(room.getByRole('textbox')).toHaveValue('Half a thought');
});

test('a message raises the badge, and reading it shows the sender a read mark', async ({
  openApp,
}) => {
  const [akari, bunta] = await createFriends(
    { nickname: 'Akari' },
    { nickname: 'Bunta' },
  );
  const buntaPage = await openApp(bunta);
  await setSwitch(buntaPage, 'notificationsDenied', true);
  const akariRoom = await openChat(await openApp(akari), 'Bunta');

  await sendText(akariRoom, 'Good morning');
  await expect(
    buntaPage.getByRole('tab', { name: 'Chats, 1 new' }),
  ).toBeVisible();
  await openChat(buntaPage, 'Akari');

  await expect(akariRoom.getByText('Read', { exact: true })).toBeVisible();
});

test('a motion plays in the partner’s scene', async ({ openApp }) => {
  const [akari, bunta] = await createFriends(
    { nickname: 'Akari' },
    { nickname: 'Bunta' },
  );
  const akariRoom = await openChat(await openApp(akari), 'Bunta');
  const buntaRoom = await openChat(await openApp(bunta), 'Akari');

  await akariRoom.getByRole('button', { name: 'Choose a motion' }).click();
  await akariRoom.getByRole('radio', { name: 'Laugh' }).click();
  await akariRoom.getByRole('button', { name: 'Send', exact: true }).click();

  await expect(
    buntaRoom.getByRole('button', { name: 'Akari: Motion · Laugh' }),
  ).toBeVisible();
  await expect(
    buntaRoom.getByTestId('avatar-scene').getByLabel(/Laugh/),
  ).toBeVisible();
});

test('an open chat becomes unavailable when the partner unfriends', async ({
  openApp,
}) => {
  const [akari, bunta] = await createFriends(
    { nickname: 'Akari' },
    { nickname: 'Bunta' },
  );
  const page = await openApp(akari);
  await expect(await openChat(page, 'Bunta')).toBeVisible();

  await callApi(bunta, `POST /relationships/${akari.id}/unfriend`);

  await expect(
    page.getByText('This chat is no longer available'),
  ).toBeVisible();
});

test('scrolling loads older messages, and one tap returns to the newest', async ({
  openApp,
}) => {
  const [akari, bunta] = await createFriends(
    { nickname: 'Akari' },
    { nickname: 'Bunta' },
  );
  await sendFromOtherDevice(
    bunta,
    Array.from({ length: 70 }, (_, index) => `Line ${index + 1}.`),
  );
  const page = await openApp(akari);
  const room = await openChat(page, 'Bunta');
  await room.getByText('Line 70.').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(room.getByText('Line 1.')).toBeInViewport({ timeout: 300 });
  }).toPass();
  await room
    .getByRole('button', { name: 'Jump to the newest message' })
    .click();

  await expect(room.getByText('Line 70.')).toBeInViewport();
});

test('a message sent from another device appears in the open chat', async ({
  openApp,
}) => {
  const [akari] = await createFriends(
    { nickname: 'Akari' },
    { nickname: 'Bunta' },
  );
  const room = await openChat(await openApp(akari), 'Bunta');

  await sendFromOtherDevice(akari, ['From my tablet']);

  await expect(
    room.getByRole('button', { name: 'You: From my tablet' }),
  ).toBeVisible();
});

test('an unsent message can be deleted from its menu', async ({ openApp }) => {
  const [akari] = await createFriends(
    { nickname: 'Akari' },
    { nickname: 'Bunta' },
  );
  const page = await openApp(akari);
  const room = await openChat(page, 'Bunta');
  await setSwitch(page, 'offline', true);
  await sendText(room, 'Never mind');
  await room.getByText('not sent').waitFor();

  await room.getByRole('button', { name: 'You: Never mind' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();

  await expect(room.getByText('Never mind')).toHaveCount(0);
});

test('a chat that is muted from its menu is marked in the list', async ({
  openApp,
}) => {
  const [akari] = await createFriends(
    { nickname: 'Akari' },
    { nickname: 'Bunta' },
  );
  const page = await openApp(akari);
  const room = await openChat(page, 'Bunta');

  await room.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Mute notifications' }).click();
  await page.getByText('Notifications muted for this chat').waitFor();
  await room.getByRole('button', { name: 'Back' }).click();

  await expect(
    page.getByRole('button', { name: /^Bunta, Friend, Muted/ }),
  ).toBeVisible();
});
