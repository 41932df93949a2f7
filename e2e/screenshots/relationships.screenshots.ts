import { callApi, createMember, signIn } from '../support/api';
import { openTab } from '../support/device';
import { test } from '../support/fixtures';
import { createFriendship, openMemberProfile } from '../support/members';
import {
  captureLoadingAndError,
  captureOffline,
  captureScreen,
  captureVariants,
} from '../support/screenshots';

const ANIMATION_DURATION_MS = 2000;

test('requests', async ({ openApp }) => {
  const page = await openApp(await signIn('hana@example.com'));
  await openTab(page, 'Requests');
  await page.getByTestId('request-card').first().waitFor();
  await captureVariants(page, 'requests');
  await page.getByRole('tab', { name: /^Outgoing/ }).click();
  await page
    .getByRole('button', { name: /^Cancel your request/ })
    .first()
    .waitFor();
  await captureScreen(page, 'requests-outgoing');
  await page
    .getByRole('button', { name: /^Cancel your request/ })
    .first()
    .click();
  await captureScreen(page, 'requests-cancel');
  await captureLoadingAndError(page, 'requests', {
    path: /^\/friend-requests$/,
    openScreen: () => openTab(page, 'Requests'),
  });
});

test('no requests', async ({ openApp }) => {
  const page = await openApp(await signIn('maya@example.com'));
  await openTab(page, 'Requests');
  await page.getByText('No requests right now').waitFor();
  await captureVariants(page, 'requests-empty');
});

test('the profile of a stranger', async ({ openApp }) => {
  const page = await openApp(await signIn('taku@example.com'));
  await openMemberProfile(page, 'Ren');
  await page.getByTestId('live-avatar').waitFor();
  await captureVariants(page, 'member-profile');
  await captureOffline(page, 'member-profile');
  await captureLoadingAndError(page, 'member-profile', {
    path: /^\/members\/[^/]+$/,
    openScreen: () => page.getByTestId('member-card').first().click(),
  });
});

test('the profile of a special friend', async ({ openApp }) => {
  const page = await openApp(await signIn('hana@example.com'));
  await openMemberProfile(page, 'Yuki');
  await page
    .getByRole('img', { name: 'Stage: Special friend' })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'member-profile-special');
  await page.getByRole('button', { name: 'More options' }).click();
  await captureScreen(page, 'member-profile-menu');
});

test('a proposal and its celebration', async ({ openApp }) => {
  const tags = ['curry', 'sauna', 'baseball', 'yoga', 'wine'];
  const proposer = await createMember({
    nickname: 'Maximilianus',
    gender: 'male',
    tags,
  });
  const recipient = await createMember({ nickname: 'Noa', tags });
  await createFriendship(proposer, recipient);
  await callApi(proposer, `POST /relationships/${recipient.id}/propose`, {
    stage: 'special',
  });
  const page = await openApp(recipient);
  await openMemberProfile(page, proposer.nickname);
  await page.getByTestId('live-avatar').waitFor();
  await captureVariants(page, 'stage-proposal');
  await page.getByRole('button', { name: 'Accept' }).click();
  await page.getByText('Second knot tied').waitFor();
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await captureVariants(page, 'stage-celebration');
});
