import { callApi, createMember, signIn } from '../support/api';
import { createPost, pressButton } from '../support/community';
import { openTab } from '../support/device';
import { test } from '../support/fixtures';
import { decideItems } from '../support/moderation';
import {
  captureLoadingAndError,
  captureOffline,
  captureScreen,
  captureVariants,
} from '../support/screenshots';

test('boards and posts', async ({ openApp }) => {
  const page = await openApp(await signIn('hana@example.com'));
  await openTab(page, 'Community');
  await page.getByTestId('post-card').first().waitFor();
  await captureVariants(page, 'community');
  await captureOffline(page, 'community');

  await pressButton(page, 'All boards');
  await captureVariants(page, 'community-boards');
  await pressButton(page, /^Cooking, /);
  await captureVariants(page, 'community-board');

  await pressButton(page, 'Reply to Mio');
  await page.getByTestId('reply-row').first().waitFor();
  await captureVariants(page, 'community-post');
  await captureOffline(page, 'community-post');
  await page
    .getByRole('textbox')
    .fill('Write to hana@example.com for the recipe.');
  await pressButton(page, 'Send reply');
  await page.getByText(/^Please remove/).waitFor();
  await captureScreen(page, 'community-reply-refused');

  await pressButton(page, 'Back');
  await pressButton(page, 'Write a post');
  await captureVariants(page, 'community-composer');
  await page.getByRole('textbox').fill('A very long story. '.repeat(110));
  await pressButton(page, 'Post');
  await captureScreen(page, 'community-composer-too-long');
});

test('loading, failed and empty lists', async ({ openApp }) => {
  const page = await openApp(await signIn('hana@example.com'));
  await captureLoadingAndError(page, 'community', {
    path: /^\/(posts|boards)$/,
    openScreen: () => openTab(page, 'Community'),
  });

  await page.route(/\/posts\?board=/, route =>
    route.fulfill({ json: { items: [], next_cursor: null } }),
  );
  await pressButton(page, 'All boards');
  await pressButton(page, /^Pets/);
  await captureScreen(page, 'community-board-empty');
});

test('a loading and a failed post', async ({ openApp }) => {
  const page = await openApp(await signIn('hana@example.com'));
  // A post that is opened from a list is already cached.
  await captureLoadingAndError(page, 'community-post', {
    path: /^\/posts\/[^/]+$/,
    async openScreen() {
      await pressButton(page, /^Notifications/);
      await page.getByText('Nina replied to your post.').click();
    },
  });
  await captureLoadingAndError(page, 'community-replies', {
    path: /\/replies$/,
    async openScreen() {
      await openTab(page, 'Community');
      await pressButton(page, 'Reply to Mio');
    },
  });
});

test('a long post with many replies', async ({ openApp }) => {
  const author = await signIn('shiori@example.com');
  const post = await createPost(
    author,
    '三泊四日で東北の温泉をめぐる計画を立てています。一日目は鳴子、二日目は乳頭温泉郷、最後は酸ヶ湯の予定です。車がないので、バスの乗り継ぎや雪の時期の注意点を教えてください。'.repeat(
      2,
    ),
  );
  const page = await openApp(await signIn('hana@example.com'));
  await openTab(page, 'Community');
  await page.getByText(/^三泊四日/).waitFor();
  await captureScreen(page, 'community-long-text');
  await pressButton(page, /^三泊四日/);
  await page.getByText(/^No replies yet\. /).waitFor();
  await captureScreen(page, 'community-post-empty');
  await pressButton(page, 'Back');

  for (let number = 1; number <= 45; number++) {
    await callApi(author, `POST /posts/${post.id}/replies`, {
      body: `持ち物メモ その${number}：冬のバスは本数が少ないので、一本逃しても困らないように余裕をもって動きます。`,
    });
  }
  await pressButton(page, /^三泊四日/);
  await pressButton(page, /^Oldest first/);
  await page.getByText('その45').waitFor();
  await captureVariants(page, 'community-post-long-text');
  await callApi(author, `DELETE /posts/${post.id}`);
});

test('an unverified member', async ({ openApp }) => {
  const page = await openApp(await signIn('emi@example.com'));
  await openTab(page, 'Community');
  await pressButton(page, 'Write a post');
  await captureScreen(page, 'community-composer-unverified');
  await pressButton(page, 'Close');
  await pressButton(page, 'Reply to Kai');
  await captureScreen(page, 'community-post-unverified');
});

test('unpublished, deleted and unavailable posts', async ({ openApp }) => {
  const author = await createMember({ nickname: '週末は山にいるパン職人' });
  await decideItems(author, 'texts', { review: 'approved' });
  const reporter = await signIn('ren@example.com');
  const hiddenPost = await createPost(author, 'Nobody here has any taste.');
  await callApi(reporter, 'POST /reports', {
    target_kind: 'post',
    target_ref: hiddenPost.id,
    reason: 'harassment',
  });
  await decideItems(author, 'reports', {
    status: 'actioned',
    hides_content: true,
  });
  await createPost(author, 'Cheap tours at https://example.com/tours');
  await decideItems(author, 'texts', {
    review: 'rejected',
    reason: 'solicitation',
  });
  const heldPost = await createPost(
    author,
    'My route: https://example.com/route',
  );

  const page = await openApp(author);
  await openTab(page, 'Community');
  await page.getByText('Waiting for review').waitFor();
  await captureScreen(page, 'community-held');
  await page.getByText('Hidden by our staff').scrollIntoViewIfNeeded();
  await captureVariants(page, 'community-unpublished');
  await pressButton(page, 'Delete your post');
  await captureScreen(page, 'community-delete');
  await pressButton(page, 'Cancel');

  await callApi(author, `DELETE /posts/${heldPost.id}`);
  await pressButton(page, /^My route/);
  await page.getByText('no longer available').waitFor();
  await captureScreen(page, 'community-post-unavailable');
});
