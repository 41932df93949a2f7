import { callApi, createMember } from './support/api';
import { createPost, getPostCard, pressButton } from './support/community';
import { openTab, setSwitch } from './support/device';
import { expect, test } from './support/fixtures';

test('a new post gets a reply, whose notification opens the post', async ({
  openApp,
}) => {
  const body = 'Which night train should I take first?';
  const authorPage = await openApp(await createMember({ nickname: 'Asker' }));
  await openTab(authorPage, 'Community');
  await pressButton(authorPage, 'Write a post');
  await authorPage.getByRole('checkbox', { name: 'Travel' }).click();
  await authorPage.getByRole('textbox', { name: 'Your post' }).fill(body);
  await pressButton(authorPage, 'Post');
  await expect(getPostCard(authorPage, body)).toBeVisible();

  const readerPage = await openApp(await createMember({ nickname: 'Helper' }));
  await openTab(readerPage, 'Community');
  await pressButton(readerPage, 'Reply to Asker');
  await readerPage
    .getByRole('textbox', { name: 'Write a reply' })
    .fill('The one to Izumo.');
  await pressButton(readerPage, 'Send reply');
  await expect(readerPage.getByTestId('reply-row')).toContainText(
    'The one to Izumo.',
  );
  await expect(getPostCard(authorPage, body)).toContainText('1 reply');

  await openTab(authorPage, 'Search');
  await pressButton(authorPage, /^Notifications/);
  await authorPage.getByText('Helper replied to your post.').last().click();
  await expect(authorPage.getByTestId('reply-row')).toContainText(
    'The one to Izumo.',
  );
});

test('a reply that failed offline survives leaving the post and is sent on retry', async ({
  openApp,
}) => {
  await createPost(
    await createMember({ nickname: 'Camper' }),
    'Best lake for a tent?',
  );
  const page = await openApp(await createMember());
  await openTab(page, 'Community');
  await pressButton(page, 'Reply to Camper');
  await page
    .getByRole('textbox', { name: 'Write a reply' })
    .fill('Lake Motosu.');
  await setSwitch(page, 'offline', true);
  await pressButton(page, 'Send reply');
  await expect(page.getByText(/We can’t reach Yuito/).last()).toBeVisible();

  await pressButton(page, 'Back');
  await setSwitch(page, 'offline', false);
  await pressButton(page, 'Reply to Camper');
  await pressButton(page, 'Send reply');

  await expect(page.getByTestId('reply-row')).toContainText('Lake Motosu.');
});

test('a reply to a long thread is scrolled into view', async ({ openApp }) => {
  const author = await createMember({ nickname: 'Counter' });
  const post = await createPost(author, 'Counting sheep.');
  for (let number = 1; number <= 25; number++) {
    await callApi(author, `POST /posts/${post.id}/replies`, {
      body: `Sheep ${number}`,
    });
  }
  const page = await openApp(await createMember());
  await openTab(page, 'Community');
  await pressButton(page, 'Reply to Counter');
  await page.getByText('Sheep 1', { exact: true }).waitFor();

  await page
    .getByRole('textbox', { name: 'Write a reply' })
    .fill('Asleep yet?');
  await pressButton(page, 'Send reply');

  await expect(
    page.getByTestId('reply-row').filter({ hasText: 'Asleep yet?' }),
  ).toBeInViewport();
});

test('deleting an open post returns to a list without it', async ({
  openApp,
}) => {
  const author = await createMember();
  await createPost(author, 'Posted by mistake.');
  const page = await openApp(author);
  await openTab(page, 'Community');
  await pressButton(page, 'Posted by mistake.');

  await pressButton(page.getByTestId('post-detail'), 'Delete your post');
  await pressButton(page, 'Delete');

  await expect(page.getByTestId('post-detail')).toBeHidden();
  await expect(
    page.getByRole('heading', { name: 'Latest posts' }),
  ).toBeVisible();
  await expect(page.getByText('Posted by mistake.')).toHaveCount(0);
});

test('markup and SQL in a post are shown as text', async ({ openApp }) => {
  const body = "<b>bold</b> {{count}} '); DROP TABLE posts; --";
  await createPost(await createMember(), body);
  const page = await openApp(await createMember());

  await openTab(page, 'Community');

  await expect(page.getByText(body, { exact: true })).toBeVisible();
});
