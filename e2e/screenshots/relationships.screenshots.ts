import { callApi, createMember, signIn } from '../support/api';
import { createFriends, openChat } from '../support/chat';
import { openTab } from '../support/device';
import { test } from '../support/fixtures';
import { advanceStage, openMemberProfile } from '../support/members';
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
  await captureOffline(page, 'requests');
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
  const room = await openChat(page, 'Yuki');
  await room.getByRole('button', { name: 'View Yuki’s profile' }).click();
  await page.getByRole('heading', { name: 'Why you match' }).waitFor();
  await page
    .getByRole('img', { name: 'Stage: Special friend' })
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'member-profile-special');
  await page.getByRole('button', { name: 'More options' }).last().click();
  await captureScreen(page, 'member-profile-menu');
});

test('a proposal and its celebration', async ({ openApp }) => {
  const tags = ['curry', 'sauna', 'baseball', 'yoga', 'wine'];
  const [proposer, recipient] = await createFriends(
    { nickname: 'Maximilianus', gender: 'male', tags },
    { nickname: 'Noa', tags },
  );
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

test('the celebration of a new friendship', async ({ openApp }) => {
  const requester = await createMember({ nickname: 'Rio' });
  const recipient = await createMember({ gender: 'male' });
  await callApi(requester, `POST /relationships/${recipient.id}/request`);
  const page = await openApp(recipient);
  await openTab(page, 'Requests');
  await page.getByRole('button', { name: 'Approve Rio’s request' }).click();
  await page.getByText('You and Rio are now').waitFor();
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await captureScreen(page, 'stage-celebration-friend');
});

test('a couple proposal and its celebration', async ({ openApp }) => {
  const [proposer, recipient] = await createFriends(
    { nickname: 'はなみずきとさくらもち子' },
    { gender: 'male' },
  );
  await advanceStage(proposer, recipient, 'special');
  await callApi(proposer, `POST /relationships/${recipient.id}/propose`, {
    stage: 'couple',
  });
  const page = await openApp(recipient);
  await openChat(page, proposer.nickname);
  await page.getByTestId('stage-proposal').waitFor();
  await captureVariants(page, 'couple-proposal');
  await page.getByRole('button', { name: 'Accept' }).click();
  await page.getByText('Third knot tied').waitFor();
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await captureVariants(page, 'couple-celebration');

  await page.getByRole('button', { name: 'Back to chat' }).click();
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Share face photo' }).click();
  await page.getByText(/no approved face photo/).waitFor();
  await captureScreen(page, 'face-photo-picker-empty');
});

test('a proposal that waits for its answer', async ({ openApp }) => {
  const page = await openApp(await signIn('sota@example.com'));
  await openChat(page, 'Hana');
  await page.getByTestId('stage-proposal').waitFor();
  await captureVariants(page, 'stage-proposal-own');
});

test('long nicknames', async ({ openApp }) => {
  const tags = ['shogi', 'pottery', 'calligraphy', 'castles', 'stargazing'];
  const member = await createMember({ tags });
  for (const nickname of [
    'はなみずきとさくらもち子',
    'Wolfgang Max',
    'さくらんぼ',
    'Christopher',
  ]) {
    const requester = await createMember({ nickname, tags });
    await callApi(requester, `POST /relationships/${member.id}/request`);
  }
  const page = await openApp(member);
  await page.getByTestId('member-card').first().waitFor();
  await captureVariants(page, 'search-long-text');

  await openTab(page, 'Requests');
  await page.getByTestId('request-card').first().waitFor();
  await captureVariants(page, 'requests-long-text');

  await openMemberProfile(page, 'はなみずきとさくらもち子');
  await captureVariants(page, 'member-profile-long-text');

  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'Search');
  await page.getByRole('button', { name: /^Notifications/ }).click();
  await captureScreen(page, 'notifications-long-text');
});

test('an unavailable profile', async ({ openApp }) => {
  const [member, partner] = await createFriends({}, { nickname: 'Isana' });
  const page = await openApp(member);
  const room = await openChat(page, 'Isana');
  await room.getByRole('button', { name: 'View Isana’s profile' }).click();
  await page.getByRole('heading', { name: 'Why you match' }).waitFor();

  await callApi(partner, `PUT /blocks/${member.id}`);
  await page.getByText('This profile is no longer available').waitFor();
  await captureScreen(page, 'member-profile-unavailable');
});
