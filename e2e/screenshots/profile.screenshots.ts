import type { Page } from '@playwright/test';
import { callApi, createMember, signIn } from '../support/api';
import { openTab, setSwitch } from '../support/device';
import { test } from '../support/fixtures';
import {
  chooseFromLibrary,
  dragBy,
  HOBBY_PICTURE,
  ID_PICTURE,
} from '../support/images';
import { decideItems, uploadPicture } from '../support/moderation';
import {
  captureLoadingAndError,
  captureOffline,
  captureScreen,
  captureVariants,
} from '../support/screenshots';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function openMenuRow(page: Page, name: RegExp) {
  await openTab(page, 'Me');
  await pressButton(page, name);
}

test('me tab', async ({ openApp }) => {
  const page = await openApp(await signIn('hana@example.com'));
  await openTab(page, 'Me');
  await page.getByText('80% complete').waitFor();
  await page.waitForLoadState('networkidle');
  await captureVariants(page, 'me');
  await captureOffline(page, 'me');
});

test('me tab of a new member with a long nickname', async ({ openApp }) => {
  const member = await createMember({
    nickname: 'はなみずきとさくらもち子',
    prefecture: 'kagoshima',
    is_verified: false,
  });
  const page = await openApp(member);
  await openTab(page, 'Me');
  await page.getByText('0% complete').waitFor();
  await captureVariants(page, 'me-new');
});

test('profile editor', async ({ openApp }) => {
  const member = await createMember();
  await callApi(member, 'PATCH /me/profile', {
    intro: 'I bake on Sundays and hike when the weather allows.',
    detail: { height: 162, drinking: 'sometimes' },
  });
  const page = await openApp(member);
  const openScreen = () => openMenuRow(page, /^Edit profile/);
  await openScreen();
  await page.getByRole('textbox', { name: 'Nickname' }).waitFor();
  await captureVariants(page, 'profile-editor');

  await page
    .getByRole('textbox', { name: 'About you' })
    .fill('週末はパンを焼いて、晴れた日は山を歩きます。'.repeat(24));
  await captureScreen(page, 'profile-editor-long-text');
  await page.getByRole('textbox', { name: 'About you' }).fill('I bake.');

  await pressButton(page, 'Edit hobbies and values');
  await captureScreen(page, 'profile-editor-tags');
  await pressButton(page, 'Done');

  await page.getByRole('textbox', { name: 'Job' }).fill('090-0123-4567');
  await pressButton(page, 'Save');
  await page.getByText('Please remove the phone number').waitFor();
  await page
    .getByRole('checkbox', { name: 'Smoking: Regularly' })
    .scrollIntoViewIfNeeded();
  await captureVariants(page, 'profile-editor-details');

  await captureLoadingAndError(page, 'profile-editor', {
    path: /^\/me\/profile$/,
    openScreen,
  });
});

test('photos', async ({ openApp }) => {
  const page = await openApp(await signIn('jin@example.com'));
  const openScreen = () => openMenuRow(page, /^Photos/);
  await openScreen();
  await page.getByRole('img', { name: 'Face photo' }).first().waitFor();
  await captureVariants(page, 'photos');

  await pressButton(page, /^Face photo 1/);
  await captureScreen(page, 'photo-viewer');
  await pressButton(page, 'Close');

  await setSwitch(page, 'imagesDenied', true);
  await pressButton(page, 'Add a sub photo');
  await captureScreen(page, 'photos-source');
  await pressButton(page, 'Take a photo');
  await page.getByText('Allow camera access').waitFor();
  await captureScreen(page, 'photos-permission');
  await pressButton(page, 'Cancel');
  await setSwitch(page, 'imagesDenied', false);

  await pressButton(page, 'Add a sub photo');
  await setSwitch(page, 'offline', true);
  await chooseFromLibrary(page, HOBBY_PICTURE);
  await page.getByText('Your photo wasn’t uploaded').waitFor();
  await captureScreen(page, 'photos-upload-failed');
  await setSwitch(page, 'offline', false);

  await captureLoadingAndError(page, 'photos', {
    path: /^\/me\/photos$/,
    openScreen,
  });
});

test('profile preview', async ({ openApp }) => {
  const page = await openApp(await signIn('ren@example.com'));
  await openMenuRow(page, /^Preview my profile/);
  await page.getByRole('img', { name: 'Sub photo' }).first().waitFor();
  await captureScreen(page, 'profile-preview');
  await page.getByRole('tab', { name: 'Special friends' }).click();
  await captureVariants(page, 'profile-preview-special');
  await captureLoadingAndError(page, 'profile-preview', {
    path: /^\/me\/profile$/,
    openScreen: () => openMenuRow(page, /^Preview my profile/),
  });
});

test('age verification', async ({ openApp }) => {
  const page = await openApp(await createMember({ is_verified: false }));
  await openMenuRow(page, /^Age verification/);
  await page.getByText('Keep these four visible').waitFor();
  await captureVariants(page, 'verification-guide');

  await chooseFromLibrary(page, ID_PICTURE);
  await pressButton(page, 'Add a box');
  await dragBy(page.getByRole('button', { name: 'Box 1' }), -88, 10);
  await dragBy(page.getByTestId('mask-handle-bottomRight'), 80, -20);
  await pressButton(page, 'Add a box');
  await dragBy(page.getByRole('button', { name: 'Box 2' }), 122, -60);
  await dragBy(page.getByTestId('mask-handle-bottomRight'), -28, 76);
  await captureVariants(page, 'verification-masking');
  await pressButton(page, 'Adjust without dragging');
  await captureScreen(page, 'verification-masking-buttons');

  await pressButton(page, 'Continue');
  await page.getByText('This is exactly what our staff will see.').waitFor();
  await captureScreen(page, 'verification-confirmation');
  await pressButton(page, 'Submit for review');
  await page.getByText(/^Submitted/).waitFor();
  await captureVariants(page, 'verification-pending');
});

test('approved age verification', async ({ openApp }) => {
  const page = await openApp(await signIn('hana@example.com'));
  await openMenuRow(page, /^Age verification/);
  await page.getByRole('button', { name: 'Go to chats' }).waitFor();
  await captureScreen(page, 'verification-approved');
  await captureLoadingAndError(page, 'verification', {
    path: /^\/me\/verification$/,
    openScreen: () => openMenuRow(page, /^Age verification/),
  });
});

test('rejected content', async ({ openApp }) => {
  const member = await createMember({
    nickname: '山田花子',
    is_verified: false,
  });
  const page = await openApp(member);
  const rejection = {
    review: 'rejected',
    note: 'Please try once more.',
  } as const;
  await decideItems(member, 'texts', { ...rejection, reason: 'real_name' });
  await uploadPicture(page, member, 'POST /me/photos', HOBBY_PICTURE, {
    kind: 'face',
  });
  await decideItems(member, 'photos', {
    ...rejection,
    reason: 'face_not_visible',
  });
  await uploadPicture(page, member, 'POST /me/verification', ID_PICTURE);
  await decideItems(member, 'verifications', {
    ...rejection,
    reason: 'unreadable',
  });

  await openTab(page, 'Me');
  await page.getByText('Not approved', { exact: true }).waitFor();
  await captureVariants(page, 'me-rejected');
  await pressButton(page, /^Edit profile/);
  await captureVariants(page, 'profile-editor-rejected');
  await pressButton(page, 'Back');
  await pressButton(page, /^Photos/);
  await page.getByText(/Please try once more/).scrollIntoViewIfNeeded();
  await captureVariants(page, 'photos-rejected');
  await pressButton(page, 'Back');
  await pressButton(page, /^Age verification/);
  await captureVariants(page, 'verification-rejected');
});
