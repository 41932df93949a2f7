import type { Page } from '@playwright/test';
import { drawFacePicture } from '../server/dev/demo/sample-images/face-picture';
import { callApi, createMember, type TestMember } from './support/api';
import { createFriends, openChat } from './support/chat';
import { openTab } from './support/device';
import { expect, test } from './support/fixtures';
import { advanceStage, openMemberProfile } from './support/members';
import { decideItems, uploadPicture } from './support/moderation';

// Tests share the database. A pair with tags of its own heads each other's search results.

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last();
}

async function addPrivateProfile(page: Page, member: TestMember) {
  await callApi(member, 'PATCH /me/profile', { detail: { height: 183 } });
  await uploadPicture(
    page,
    member,
    'POST /me/photos',
    drawFacePicture(0, false),
    { kind: 'face' },
  );
  await decideItems(member, 'photos', { review: 'approved' });
}

test('acceptance 5: face photos and details appear only after both accept special friends', async ({
  openApp,
}) => {
  const tags = ['surfing', 'diving', 'beach', 'fishing'];
  const [viewer, friend] = await createFriends(
    { nickname: 'Umi', tags },
    { nickname: 'Nagi', tags },
  );
  const viewerPage = await openApp(viewer);
  const friendPage = await openApp(friend);
  await addPrivateProfile(friendPage, friend);

  await openMemberProfile(viewerPage, 'Nagi');
  await getButton(viewerPage, 'Propose special friends').click();
  await getButton(viewerPage, 'Send proposal').click();
  await expect(
    viewerPage.getByText('Waiting for Nagi’s answer.'),
  ).toBeVisible();
  await expect(viewerPage.getByTestId('stage-proposal')).toContainText(
    /Nagi.*1.*0/,
  );
  await expect(
    viewerPage.getByText(/unlock once you’re special friends/),
  ).toBeVisible();
  await expect(getButton(viewerPage, 'Face photo 1')).toBeHidden();
  await expect(viewerPage.getByText('183 cm')).toBeHidden();

  await openMemberProfile(friendPage, 'Umi');
  await getButton(friendPage, 'Accept').click();
  await getButton(viewerPage, 'See Nagi’s profile').click();

  await expect(
    getButton(viewerPage, 'Face photo 1').locator('img'),
  ).toHaveAttribute('src', /^data:image/);
  await expect(viewerPage.getByText('183 cm')).toBeVisible();
});

test('stepping back hides the details on the other phone at once', async ({
  openApp,
}) => {
  const tags = ['idols', 'vocaloid', 'cosplay', 'streamers'];
  const [viewer, friend] = await createFriends(
    { nickname: 'Uta', tags },
    { nickname: 'Oto', tags },
  );
  await callApi(friend, 'PATCH /me/profile', { detail: { height: 183 } });
  await advanceStage(viewer, friend, 'special');
  const viewerPage = await openApp(viewer);
  const friendPage = await openApp(friend);
  await openMemberProfile(viewerPage, 'Oto');
  await expect(viewerPage.getByText('183 cm')).toBeVisible();

  await openMemberProfile(friendPage, 'Uta');
  await getButton(friendPage, 'More options').click();
  await getButton(friendPage, 'Step back to friends').click();
  await getButton(friendPage, 'Step back').click();

  await expect(viewerPage.getByText('183 cm')).toBeHidden();
});

test('a step back removes an open face photo even when its request fails', async ({
  openApp,
}) => {
  const [owner, viewer] = await createFriends(
    { nickname: 'Kao' },
    { nickname: 'Miru' },
  );
  await advanceStage(owner, viewer, 'special');
  const ownerPage = await openApp(owner);
  const viewerPage = await openApp(viewer);
  await addPrivateProfile(ownerPage, owner);
  await openChat(ownerPage, 'Miru');
  await getButton(ownerPage, 'More options').click();
  await getButton(ownerPage, 'Share face photo').click();
  await getButton(ownerPage, 'Share in chat').click();
  const room = await openChat(viewerPage, 'Kao');
  await room.getByRole('img', { name: /Face photo/ }).click();
  const photo = viewerPage
    .getByRole('dialog')
    .getByRole('img', { name: 'Face photo' });
  await expect(photo).toBeVisible();
  await viewerPage.route(/\/photos\//, route => route.abort());

  await callApi(owner, `POST /relationships/${viewer.id}/step-back`, {
    from_stage: 'special',
  });

  await expect(photo).toBeHidden();
});

test('the celebration closes when the other member steps back', async ({
  openApp,
}) => {
  const [partner, member] = await createFriends({ nickname: 'Iwai' }, {});
  await callApi(partner, `POST /relationships/${member.id}/propose`, {
    stage: 'special',
  });
  const page = await openApp(member);
  await openChat(page, 'Iwai');
  await getButton(page, 'Accept').click();
  await page.getByText('Second knot tied').waitFor();

  await callApi(partner, `POST /relationships/${member.id}/step-back`, {
    from_stage: 'special',
  });

  await expect(page.getByText('Second knot tied')).toBeHidden();
});

test('a request arrives live, and approving it opens the chat', async ({
  openApp,
}) => {
  const tags = ['tennis', 'soccer', 'basketball', 'cycling'];
  const requester = await createMember({ nickname: 'Kakeru', tags });
  const recipientPage = await openApp(
    await createMember({ nickname: 'Mari', tags }),
  );
  const requesterPage = await openApp(requester);
  await openTab(recipientPage, 'Requests');

  await openMemberProfile(requesterPage, 'Mari');
  await getButton(requesterPage, 'Send friend request').click();
  await getButton(recipientPage, 'Approve Kakeru’s request').click();
  await getButton(recipientPage, 'Say hello').click();

  await expect(recipientPage.getByTestId('chat-room')).toBeVisible();
});

test('a declined member sees when they can ask again', async ({ openApp }) => {
  const tags = ['gardening', 'houseplants', 'picnics', 'stargazing'];
  const requester = await createMember({ nickname: 'Midori', tags });
  const recipient = await createMember({ nickname: 'Hoshi', tags });
  await callApi(requester, `POST /relationships/${recipient.id}/request`);
  const requesterPage = await openApp(requester);
  const recipientPage = await openApp(recipient);
  await openMemberProfile(requesterPage, 'Hoshi');

  await openTab(recipientPage, 'Requests');
  await getButton(recipientPage, 'Decline Midori’s request').click();
  await getButton(recipientPage, 'Decline').click();

  await expect(
    requesterPage.getByText(/You can send Hoshi a request again from/),
  ).toBeVisible();
});

test('a canceled request leaves the outgoing list', async ({ openApp }) => {
  const requester = await createMember();
  const recipient = await createMember({ nickname: 'Kumo' });
  await callApi(requester, `POST /relationships/${recipient.id}/request`);
  const page = await openApp(requester);
  await openTab(page, 'Requests');
  await page.getByRole('tab', { name: /^Outgoing/ }).click();

  await getButton(page, 'Cancel your request to Kumo').click();
  await getButton(page, 'Cancel request').click();

  await expect(page.getByText('Make the first move')).toBeVisible();
});
