import { callApi, createMember, signIn } from '../support/api';
import { createFriends, openChat } from '../support/chat';
import { createPost, pressButton } from '../support/community';
import { openTab, setSwitch } from '../support/device';
import { test } from '../support/fixtures';
import { selectReportReason } from '../support/moderation';
import {
  captureLoadingAndError,
  captureOffline,
  captureScreen,
  captureVariants,
} from '../support/screenshots';
import { openSettings } from '../support/settings';

test('report and block sheets', async ({ openApp }) => {
  const page = await openApp(await signIn('hana@example.com'));
  await openTab(page, 'Community');
  await pressButton(page, 'Report or block Kai');
  await captureScreen(page, 'safety-menu');
  await pressButton(page, 'Block Kai');
  await page.getByRole('heading', { name: 'Block Kai?' }).waitFor();
  await captureVariants(page, 'safety-block');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Report or block Kai');
  await pressButton(page, 'Report this post');
  await page.getByRole('radio', { name: 'Something else' }).click();
  await captureVariants(page, 'safety-report-reason');
  await selectReportReason(page, 'Scam, selling or recruiting');
  await page.getByRole('textbox').fill('He sells guided tours in every reply.');
  await captureVariants(page, 'safety-report-note');
  await pressButton(page, 'Close');
  await captureScreen(page, 'safety-report-discard');
  await pressButton(page, 'Keep editing');

  await setSwitch(page, 'offline', true);
  await pressButton(page, 'Send report');
  await captureScreen(page, 'safety-report-offline');
  await setSwitch(page, 'offline', false);
  await pressButton(page, 'Send report');
  await page.getByText('Thank you for telling us').waitFor();
  await captureVariants(page, 'safety-report-sent');
});

test('blocked members', async ({ openApp }) => {
  const page = await openApp(await signIn('hana@example.com'));
  async function openScreen() {
    await openTab(page, 'Me');
    await pressButton(page, /^Blocked members/);
  }
  await openScreen();
  await captureVariants(page, 'safety-blocked');
  await captureOffline(page, 'safety-blocked');
  await pressButton(page, 'Unblock Marco');
  await captureScreen(page, 'safety-unblock');
  await captureLoadingAndError(page, 'safety-blocked', {
    path: /^\/blocks$/,
    openScreen,
  });
});

test('no blocked members', async ({ openApp }) => {
  const page = await openApp(await createMember());
  await openTab(page, 'Me');
  await pressButton(page, /^Blocked members/);
  await captureScreen(page, 'safety-blocked-empty');
});

test('ended connections', async ({ openApp }) => {
  const [member, partner] = await createFriends(
    { nickname: 'Tomo' },
    { nickname: 'Shin' },
  );
  const page = await openApp(member);
  await (await openChat(page, 'Shin')).waitFor();
  await callApi(partner, `PUT /blocks/${member.id}`);
  await pressButton(page, 'Report or block');
  await captureVariants(page, 'safety-ended');
});

test('no ended connections', async ({ openApp }) => {
  const page = await openApp(await createMember());
  const openScreen = () => openSettings(page, 'Ended connections');
  await openScreen();
  await captureScreen(page, 'safety-ended-empty');
  await captureLoadingAndError(page, 'safety-ended', {
    path: /^\/ended-connections$/,
    openScreen,
  });
});

test('reporting the post of a stranger who has blocked the member', async ({
  openApp,
}) => {
  const member = await createMember();
  const author = await createMember({ nickname: 'Ryoma' });
  const post = await createPost(author, 'Nobody asked for your opinion.');
  const page = await openApp(member);
  await openTab(page, 'Community');
  await pressButton(page, 'Report or block Ryoma');
  await callApi(author, `PUT /blocks/${member.id}`);
  await callApi(author, `DELETE /posts/${post.id}`);
  await pressButton(page, 'Report this post');
  await selectReportReason(page, 'Harassment or threats');
  await page.getByRole('textbox').fill('He follows me from board to board.');
  await pressButton(page, 'Send report');
  await page.getByText('This is no longer available').waitFor();
  await captureVariants(page, 'safety-report-unavailable');
  await pressButton(page, 'Contact us');
  await captureScreen(page, 'safety-report-support');
});

test('support history without a response', async ({ openApp }) => {
  const page = await openApp(await createMember());
  await captureLoadingAndError(page, 'settings-support-history', {
    path: /^\/me\/support-requests$/,
    async openScreen() {
      await openSettings(page, 'Contact support');
      await page.getByRole('tab', { name: 'Your messages' }).click();
    },
  });
});
