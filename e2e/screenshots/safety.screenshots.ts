import { callApi, createMember, signIn } from '../support/api';
import { createFriends, openChat } from '../support/chat';
import { pressButton } from '../support/community';
import { openTab, setSwitch } from '../support/device';
import { test } from '../support/fixtures';
import { selectReportReason } from '../support/moderation';
import {
  captureLoadingAndError,
  captureScreen,
  captureVariants,
} from '../support/screenshots';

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
