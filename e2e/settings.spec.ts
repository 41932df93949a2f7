import { readFile } from 'node:fs/promises';
import { callApi, createMember, getSignInCode, signIn } from './support/api';
import { expect, test } from './support/fixtures';
import { HOBBY_PICTURE } from './support/images';
import { uploadPicture } from './support/moderation';
import { createEmailAddress, signInWithCode } from './support/onboarding';
import {
  answerLatestRequest,
  DELETION_PAGE_URL,
  openSettings,
  pressButton,
} from './support/settings';

test('pausing the profile reaches the server', async ({ openApp }) => {
  const member = await createMember();
  const page = await openApp(member);
  await openSettings(page);

  await page.getByRole('switch', { name: 'Pause my profile' }).click();

  await expect
    .poll(() => callApi(member, 'GET /me/preferences'))
    .toMatchObject({ is_paused: true });
});

test('a member changes their e-mail address with a code', async ({
  openApp,
}) => {
  const member = await createMember();
  const address = createEmailAddress();
  const page = await openApp(member);
  await openSettings(page, 'E-mail address');

  await page.getByRole('textbox').fill(address);
  await pressButton(page, 'Send my code');
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').fill(await getSignInCode(address));

  await expect(
    page.getByRole('button', { name: `E-mail address ${address}` }),
  ).toBeVisible();
});

test('signing out another device returns it to the welcome screen', async ({
  openApp,
}) => {
  const member = await createMember();
  const otherPage = await openApp(await signIn(member.identifier));
  const page = await openApp(member);
  await openSettings(page, 'Signed-in devices');

  await pressButton(page, 'Sign out Unknown device');
  await pressButton(page, 'Sign out$');

  await expect(
    page.getByText('You aren’t signed in anywhere else.'),
  ).toBeVisible();
  await expect(otherPage.getByText('You were signed out.')).toBeVisible();
});

test('the exported file holds the member’s account', async ({ openApp }) => {
  const member = await createMember();
  const page = await openApp(member);
  const download = page.waitForEvent('download');

  await openSettings(page, 'Export my data');

  const content = JSON.parse(
    await readFile(await (await download).path(), 'utf8'),
  );
  expect(content.account.email).toBe(member.identifier);
});

test('the export includes the file of a photo', async ({ openApp }) => {
  const member = await createMember();
  const page = await openApp(member);
  await uploadPicture(page, member, 'POST /me/photos', HOBBY_PICTURE, {
    kind: 'sub',
  });
  const download = page.waitForEvent('download', file =>
    file.suggestedFilename().endsWith('.jpg'),
  );

  await openSettings(page, 'Export my data');

  const content = await readFile(await (await download).path());
  expect(content.toString('hex')).toMatch(/^ffd8ff.+ffd9$/);
});

test('a suspended member appeals and reads the answer, with markup shown as text', async ({
  openApp,
}) => {
  const member = await createMember({ status: 'suspended' });
  const page = await openApp(member);
  await pressButton(page, 'Appeal this decision');
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill("<b>Sorry</b>'; --\u202E");
  await pressButton(page, 'Send');
  await expect(page.getByText('Waiting')).toBeVisible();

  await answerLatestRequest(member, '<i>We looked again.</i>');
  await page.getByRole('tab', { name: 'New message' }).click();
  await page.getByRole('tab', { name: 'Your messages' }).click();

  await expect(page.getByText('<i>We looked again.</i>')).toBeVisible();
  await expect(
    page.getByText("<b>Sorry</b>'; --", { exact: true }),
  ).toBeVisible();
});

test('a member deletes the account and cannot register again at once', async ({
  openApp,
}) => {
  const member = await createMember();
  const page = await openApp(member);
  await openSettings(page, 'Delete account');

  await page.getByRole('checkbox', { name: /can’t be undone/ }).click();
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete$');

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(page.getByText('You were signed out.')).toBeHidden();
  await signInWithCode(page, member.identifier);
  await expect(page.getByText(/belonged to an earlier account/)).toBeVisible();
});

test('the public page deletes an account and signs its phone out', async ({
  openApp,
  page,
}) => {
  const member = await createMember();
  const phone = await openApp(member);
  await page.goto(DELETION_PAGE_URL);

  await page
    .getByLabel('Mobile number or e-mail address')
    .fill(member.identifier);
  await pressButton(page, 'Send my code');
  await page.getByRole('checkbox').check();
  await page
    .getByLabel('6-digit code')
    .fill(await getSignInCode(member.identifier));
  await pressButton(page, 'Delete my account');

  await expect(page.getByRole('status')).toContainText('has been deleted');
  await expect(
    phone.getByRole('button', { name: 'Send my code' }),
  ).toBeVisible();
});
