import { callApi, createMember, signIn } from '../support/api';
import { test } from '../support/fixtures';
import {
  captureLoadingAndError,
  captureOffline,
  captureScreen,
  captureVariants,
} from '../support/screenshots';
import {
  answerLatestRequest,
  DELETION_PAGE_URL,
  openSettings,
  pressButton,
} from '../support/settings';

test('preferences', async ({ openApp }) => {
  const page = await openApp(await signIn('hana@example.com'));
  await openSettings(page);
  await captureVariants(page, 'settings');
  await captureOffline(page, 'settings');
  await page.getByText('Review results').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-notifications');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out');
  await pressButton(page, 'Cancel');
  await captureScreen(page, 'settings-account');
  await pressButton(page, 'Theme');
  await captureScreen(page, 'settings-theme');
  await captureLoadingAndError(page, 'settings', {
    path: /^\/me\/preferences$/,
    openScreen: () => openSettings(page),
  });
});

test('identifier change and devices', async ({ openApp }) => {
  const member = await createMember({ identifier: 'k.mori@example.com' });
  await signIn(member.identifier);
  const page = await openApp(member);
  // The sessions of test accounts have no device name.
  await page.route('**/me/sessions', async route => {
    const { items } = await (await route.fetch()).json();
    const namedItems = items.map((session: { is_current: boolean }) => ({
      ...session,
      device_name: session.is_current ? 'iPhone' : 'Pixel 8',
    }));
    await route.fulfill({ json: { items: namedItems } });
  });
  await openSettings(page, 'E-mail address');
  await captureVariants(page, 'settings-identifier');
  await pressButton(page, 'Send my code');
  await captureScreen(page, 'settings-identifier-invalid');
  await pressButton(page, 'Back');
  await pressButton(page, 'Signed-in devices');
  await captureVariants(page, 'settings-devices');
  await captureOffline(page, 'settings-devices');
  await pressButton(page, 'Sign out all other devices');
  await captureScreen(page, 'settings-devices-confirmation');
  await captureLoadingAndError(page, 'settings-devices', {
    path: /^\/me\/sessions$/,
    openScreen: () => openSettings(page, 'Signed-in devices'),
  });
});

test('help', async ({ openApp }) => {
  const page = await openApp(await signIn('hana@example.com'));
  await openSettings(page, 'Help and safety');
  await pressButton(page, 'Who can see my face');
  await captureVariants(page, 'settings-help');
  await page.getByRole('tab', { name: 'Safety tips' }).click();
  await captureScreen(page, 'settings-tips');
  await page.getByText(/^Yuito is a place/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-tips-hotlines');
});

test('support', async ({ openApp }) => {
  const member = await createMember();
  const page = await openApp(member);
  await openSettings(page, 'Contact support');
  await page.getByRole('tab', { name: 'Your messages' }).click();
  await captureScreen(page, 'settings-support-empty');
  await pressButton(page, 'Write to us');
  await captureVariants(page, 'settings-support');
  await pressButton(page, 'Send$');
  await captureScreen(page, 'settings-support-invalid');

  await callApi(member, 'POST /me/support-requests', {
    topic: 'account',
    body: 'I moved to Osaka. Can I change my prefecture?',
  });
  await answerLatestRequest(
    member,
    'Yes: open Me, then Edit profile. Enjoy Osaka!',
  );
  await page.getByRole('tab', { name: 'Your messages' }).click();
  await captureVariants(page, 'settings-support-history');

  await page.getByRole('tab', { name: 'New message' }).click();
  await callApi(member, 'POST /me/support-requests', {
    topic: 'bug',
    body: `<b>${'W'.repeat(90)}</b> مرحبا`,
  });
  await page.getByRole('tab', { name: 'Your messages' }).click();
  await captureScreen(page, 'settings-support-history-long-text');
});

test('account deletion', async ({ openApp }) => {
  const page = await openApp(await signIn('hana@example.com'));
  await openSettings(page, 'Delete account');
  await captureVariants(page, 'settings-deletion');
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'settings-deletion-confirmation');
});

test('public pages', async ({ page }) => {
  await page.goto(DELETION_PAGE_URL);
  await captureScreen(page, 'settings-page-deletion');
  await page.getByRole('textbox').fill('hana@example.com');
  await pressButton(page, 'Send my code');
  await captureScreen(page, 'settings-page-code');
  await page.getByRole('link', { name: 'Child Safety Standards' }).click();
  await page.getByRole('link', { name: '日本語' }).click();
  await page.emulateMedia({ colorScheme: 'dark' });
  await captureScreen(page, 'settings-page-child-safety');
});
