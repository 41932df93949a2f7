import type { Page } from '@playwright/test';
import { drawFacePicture } from '../server/dev/demo/sample-images/face-picture';
import { callApi, createMember, createModerator } from './support/api';
import { openTab, pickDate } from './support/device';
import { expect, type OpenApp, test } from './support/fixtures';
import { ID_PICTURE } from './support/images';
import { createFriendship } from './support/members';
import {
  openCase,
  openMemberItem,
  openQueue,
  selectReportReason,
  skipUntilOpen,
  uploadPicture,
  waitUntilDecisionSent,
} from './support/moderation';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function openVerification(openApp: OpenApp) {
  const member = await createMember({ is_verified: false });
  const page = await openApp(await createModerator());
  await uploadPicture(page, member, 'POST /me/verification', ID_PICTURE);
  await openMemberItem(page, member, 'Age verification');
  return { member, page };
}

test('a moderator approves an ID, and the member’s open app shows it', async ({
  openApp,
}) => {
  const { member, page } = await openVerification(openApp);
  const memberPage = await openApp(member);
  await openTab(memberPage, 'Me');

  await getButton(page, 'Approve').click();
  await waitUntilDecisionSent(page);

  await expect(getButton(memberPage, /^Age verification/)).toContainText(
    'Approved',
  );
});

test('a birth date under 18 removes the account after a confirmation', async ({
  openApp,
}) => {
  const { member, page } = await openVerification(openApp);

  await getButton(page, 'Change').click();
  await pickDate(page, `${new Date().getFullYear() - 16}-04-12`);
  await getButton(page, 'Reject and remove account').click();
  await getButton(page, 'Remove account').click();
  await waitUntilDecisionSent(page);

  expect(await callApi(member, 'GET /me')).toMatchObject({
    status: 'removed',
    status_reason: 'underage',
  });
});

test('acceptance 9: a rejected face photo is shown to no one, and its owner sees the reason', async ({
  openApp,
}) => {
  const owner = await createMember();
  const friend = await createMember();
  await createFriendship(owner, friend);
  const { proposal } = await callApi<{ proposal: { id: string } }>(
    owner,
    `POST /relationships/${friend.id}/propose`,
    { stage: 'special' },
  );
  await callApi(friend, `POST /relationships/${owner.id}/accept-proposal`, {
    proposal_id: proposal.id,
  });
  const page = await openApp(await createModerator());
  const photo = await uploadPicture(
    page,
    owner,
    'POST /me/photos',
    drawFacePicture(1, true),
    { kind: 'face' },
  );

  await openMemberItem(page, owner, 'Face photo');
  await getButton(page, 'Reject with reason').click();
  await page.getByText('Someone else’s photo', { exact: true }).click();
  await page
    .getByRole('textbox', { name: 'Message to the member' })
    .fill('Please use a photo of yourself.');
  await getButton(page, 'Reject').click();
  await waitUntilDecisionSent(page);

  expect(await callApi(friend, `GET /members/${owner.id}`)).toMatchObject({
    detail: expect.any(Object),
    photos: [],
  });
  await expect(callApi(friend, `GET /photos/${photo.id}`)).rejects.toThrow(
    '404',
  );
  const ownerPage = await openApp(owner);
  await openTab(ownerPage, 'Me');
  await getButton(ownerPage, /^Photos/).click();
  await expect(
    ownerPage.getByText(/It seems to be someone else’s photo/),
  ).toBeVisible();
  await expect(
    ownerPage.getByText(/Please use a photo of yourself/),
  ).toBeVisible();
});

test('acceptance 11: a report on a post appears in the moderator’s queue as open', async ({
  openApp,
}) => {
  const author = await createMember({ nickname: 'Seller' });
  await callApi(author, 'POST /posts', {
    board: 'cooking',
    body: 'Join my pan-selling team.',
  });
  const reporterPage = await openApp(await createMember());
  await openTab(reporterPage, 'Community');

  await getButton(reporterPage, 'Report or block Seller').click();
  await getButton(reporterPage, 'Report this post').click();
  await selectReportReason(reporterPage, 'Scam, selling or recruiting');
  await reporterPage.getByRole('textbox').fill('A pyramid scheme.');
  await getButton(reporterPage, 'Send report').click();
  await reporterPage.getByText('Thank you for telling us').waitFor();

  const page = await openApp(await createModerator());
  await openQueue(page, 'Reports');
  const item = page.getByTestId('queue-item');
  await skipUntilOpen(page, 'Seller');
  await expect(item).toContainText('Join my pan-selling team.');
  await expect(item).toContainText('A pyramid scheme.');
  await expect(item).toContainText('1 open report');
});

test('a warning opens on the member’s phone, where they acknowledge it', async ({
  openApp,
}) => {
  const member = await createMember();
  const page = await openApp(member);
  await openTab(page, 'Me');

  await callApi(
    await createModerator(),
    `POST /moderation/members/${member.id}/actions`,
    { type: 'warn', reason: 'spam', note: 'No advertising, please.' },
  );

  await expect(page.getByText('No advertising, please.')).toBeVisible();
  await getButton(page, 'I understand').click();
  await expect(getButton(page, 'I understand')).toBeHidden();
});

test('a suspension replaces the member’s open app with its reason', async ({
  openApp,
}) => {
  const member = await createMember();
  const memberPage = await openApp(member);
  const page = await openApp(await createModerator());
  await openCase(page, member);

  await getButton(page, 'Suspend').click();
  await page.getByText(/^Harassment/).click();
  await page
    .getByRole('textbox', { name: 'Message to the member' })
    .fill('Take a week off.');
  await getButton(page, 'Suspend account').click();
  await waitUntilDecisionSent(page);

  await expect(memberPage.getByText(/Take a week off/)).toBeVisible();
  await expect(page.getByText('Account suspended')).toBeVisible();
});
