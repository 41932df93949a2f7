import type { Page } from '@playwright/test';
import { callApi, createMember, createModerator } from './support/api';
import { createFriends, openChat, sendText } from './support/chat';
import { createPost, getPostCard, pressButton } from './support/community';
import { openTab } from './support/device';
import { expect, test } from './support/fixtures';
import { HOBBY_PICTURE } from './support/images';
import {
  decideItems,
  listQueueItems,
  openMemberItem,
  selectReportReason,
  uploadPicture,
} from './support/moderation';

/** Attributes that no other test uses, so that two members rank first in each other's search. */
async function getRareAttributes() {
  const { tags } = await callApi<{ tags: { id: string; kind: string }[] }>(
    null,
    'GET /catalog',
  );
  const hobbies = tags.filter(tag => tag.kind === 'hobby');
  return { prefecture: 'akita', tags: hobbies.slice(-5).map(tag => tag.id) };
}

async function expectMemberVisibility(
  page: Page,
  nickname: string,
  visible: boolean,
) {
  for (const tab of ['Search', 'Chats', 'Community'] as const) {
    await openTab(page, tab);
    await expect(
      page.getByRole('button', { name: new RegExp(nickname) }).first(),
      `${nickname} in ${tab}`,
    ).toBeVisible({ visible });
  }
}

async function submitReport(page: Page) {
  await selectReportReason(page, 'Harassment or threats');
  await page
    .getByRole('textbox', { name: /^Anything to add/ })
    .fill('It keeps happening.');
  await pressButton(page, 'Send report');
  await page
    .getByRole('heading', { name: 'Thank you for telling us' })
    .waitFor();
}

test('acceptance 8: after a block, each member vanishes from the other’s search, chats and boards', async ({
  openApp,
}) => {
  const attributes = await getRareAttributes();
  const [blocker, target] = await createFriends(
    { ...attributes, nickname: 'Fumika' },
    { ...attributes, nickname: 'Gentaro' },
  );
  await createPost(blocker, 'Snow festival, anyone?');
  await createPost(target, 'Lantern festival, anyone?');
  const blockerPage = await openApp(blocker);
  const targetPage = await openApp(target);
  await expectMemberVisibility(blockerPage, 'Gentaro', true);
  await expectMemberVisibility(targetPage, 'Fumika', true);

  await pressButton(await openChat(blockerPage, 'Gentaro'), 'More options');
  await pressButton(blockerPage, 'Block');
  await blockerPage.getByRole('heading', { name: 'Block Gentaro?' }).waitFor();
  await pressButton(blockerPage, 'Block');

  await expect(blockerPage.getByText('Gentaro is blocked')).toBeVisible();
  await expectMemberVisibility(blockerPage, 'Gentaro', false);
  await expectMemberVisibility(targetPage, 'Fumika', false);
});

test('a reported message reaches the moderators, and its sender can be blocked from the report', async ({
  openApp,
}) => {
  const [reporter, sender] = await createFriends(
    { nickname: 'Chie' },
    { nickname: 'Daigo' },
  );
  await sendText(
    await openChat(await openApp(sender), 'Chie'),
    'Answer me now.',
  );
  const page = await openApp(reporter);
  const room = await openChat(page, 'Daigo');

  await room
    .getByRole('button', { name: 'Daigo: Answer me now.' })
    .click({ delay: 700 });
  await pressButton(page, 'Report this message');
  await submitReport(page);
  await pressButton(page, 'Block');

  await expect(page.getByText('Daigo is blocked')).toBeVisible();
  await expect(room).toBeHidden();
  expect(await listQueueItems(sender, 'reports')).toMatchObject([
    {
      content: {
        target_kind: 'message',
        reason: 'harassment',
        text: 'It keeps happening.',
      },
    },
  ]);
});

test('reporting from the chat menu without blocking keeps the chat open', async ({
  openApp,
}) => {
  const [reporter, partner] = await createFriends({}, { nickname: 'Eita' });
  const page = await openApp(reporter);
  const room = await openChat(page, 'Eita');

  await pressButton(room, 'More options');
  await pressButton(page, 'Report');
  await submitReport(page);
  await pressButton(page, 'Not now');

  await sendText(room, 'Still here.');
  await expect(room.getByText('Still here.')).toBeVisible();
  expect(await listQueueItems(partner, 'reports')).toMatchObject([
    { content: { target_kind: 'profile' } },
  ]);
});

test('a report from the chat menu shows the moderator the last messages', async ({
  openApp,
}) => {
  const [reporter, sender] = await createFriends(
    { nickname: 'Jun' },
    { nickname: 'Kenta' },
  );
  await sendText(
    await openChat(await openApp(sender), 'Jun'),
    'Send me money.',
  );
  const page = await openApp(reporter);
  const room = await openChat(page, 'Kenta');
  await room.getByText('Send me money.').waitFor();

  await pressButton(room, 'More options');
  await pressButton(page, 'Report');
  await submitReport(page);

  const moderatorPage = await openApp(await createModerator());
  await openMemberItem(moderatorPage, sender, 'Harassment');
  await expect(moderatorPage.getByText('Send me money.').last()).toBeVisible();
});

test('a reported reply that a moderator hides leaves the thread', async ({
  openApp,
}) => {
  const reporter = await createMember();
  const replier = await createMember({ nickname: 'Manabu' });
  const post = await createPost(reporter, 'Is the coast road open?');
  await callApi(replier, `POST /posts/${post.id}/replies`, {
    body: 'Read a map, fool.',
  });
  const page = await openApp(reporter);
  await openTab(page, 'Community');
  await pressButton(page, 'Is the coast road open?');
  await pressButton(page.getByTestId('reply-row'), 'Report or block Manabu');
  await pressButton(page, 'Report this reply');
  await submitReport(page);
  await pressButton(page, 'Not now');

  await decideItems(replier, 'reports', {
    status: 'actioned',
    hides_content: true,
  });

  await pressButton(page, 'Back');
  await pressButton(page, 'Is the coast road open?');
  await expect(page.getByTestId('post-detail')).toBeVisible();
  await expect(page.getByTestId('reply-row')).toHaveCount(0);
});

test('a photo is reported from the viewer of a profile that a post opened', async ({
  openApp,
}) => {
  const owner = await createMember({ nickname: 'Fumi' });
  await createPost(owner, 'My new pictures are up.');
  const page = await openApp(await createMember());
  await uploadPicture(
    await page.context().newPage(),
    owner,
    'POST /me/photos',
    HOBBY_PICTURE,
    { kind: 'sub' },
  );
  await decideItems(owner, 'photos', { review: 'approved' });
  await openTab(page, 'Community');
  await pressButton(page, 'View Fumi’s profile');

  await pressButton(page, 'Sub photo 1');
  await pressButton(page, 'Report this photo');
  await submitReport(page);

  expect(await listQueueItems(owner, 'reports')).toMatchObject([
    { content: { target_kind: 'photo' } },
  ]);
});

test('a member blocked from their profile returns to the boards after an unblock', async ({
  openApp,
}) => {
  await createPost(await createMember({ nickname: 'Goro' }), 'Ferry or plane?');
  const page = await openApp(await createMember());
  await openTab(page, 'Community');
  await pressButton(page, 'View Goro’s profile');
  await pressButton(page, 'More options');
  await pressButton(page, 'Block');
  await page.getByRole('heading', { name: 'Block Goro?' }).waitFor();
  await pressButton(page, 'Block');
  await expect(
    page.getByRole('heading', { name: 'Latest posts' }),
  ).toBeVisible();
  await expect(getPostCard(page, 'Ferry or plane?')).toBeHidden();

  await openTab(page, 'Me');
  await pressButton(page, /^Blocked members/);
  await pressButton(page, 'Unblock Goro');
  await pressButton(page, 'Unblock');
  await pressButton(page, 'Back');
  await openTab(page, 'Community');

  await expect(getPostCard(page, 'Ferry or plane?')).toBeVisible();
});

test('a member who blocked first can still be reported from the ended chat', async ({
  openApp,
}) => {
  const [reporter, partner] = await createFriends({}, { nickname: 'Hayato' });
  const page = await openApp(reporter);
  await (await openChat(page, 'Hayato')).waitFor();
  await callApi(partner, `PUT /blocks/${reporter.id}`);

  await pressButton(page, 'Report or block');
  await pressButton(page, 'Report Hayato');
  await submitReport(page);
  await pressButton(page, 'Block');

  await expect(
    page.getByRole('button', { name: 'Hayato is blocked' }),
  ).toBeDisabled();
  expect(await listQueueItems(partner, 'reports')).toHaveLength(1);
});

test('reporting an open post and blocking its author returns to the boards', async ({
  openApp,
}) => {
  const author = await createMember({ nickname: 'Isamu' });
  await createPost(author, 'Only fools take the bus.');
  const page = await openApp(await createMember());
  await openTab(page, 'Community');
  await pressButton(page, 'Only fools take the bus.');

  await pressButton(page.getByTestId('post-detail'), 'Report or block Isamu');
  await pressButton(page, 'Report this post');
  await submitReport(page);
  await pressButton(page, 'Block');

  await expect(
    page.getByRole('heading', { name: 'Latest posts' }),
  ).toBeVisible();
  await expect(page.getByText('Only fools take the bus.')).toHaveCount(0);
  expect(await listQueueItems(author, 'reports')).toMatchObject([
    { content: { target_kind: 'post' } },
  ]);
});
