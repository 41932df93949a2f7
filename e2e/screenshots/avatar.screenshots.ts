import type { Page } from '@playwright/test';
import { createMember, signIn } from '../support/api';
import { openDressUp } from '../support/avatar';
import { test } from '../support/fixtures';
import {
  captureLoadingAndError,
  captureOffline,
  captureScreen,
  captureVariants,
} from '../support/screenshots';

async function openEditorTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
  await page.waitForLoadState('networkidle');
}

test('avatar creator', async ({ openApp }) => {
  const page = await openApp(
    await createMember({ gender: 'male', has_avatar: false }),
  );
  await page.getByTestId('live-avatar').waitFor();
  await captureVariants(page, 'avatar-creator');

  await openEditorTab(page, 'Face');
  await captureVariants(page, 'avatar-face');
  await page.getByRole('button', { name: 'Eyes' }).click();
  await captureScreen(page, 'avatar-eyes');
  await page.getByRole('button', { name: 'Facial hair' }).click();
  await page.getByRole('radio', { name: 'Short beard' }).click();
  await captureScreen(page, 'avatar-facial-hair');

  for (const tab of ['Hair', 'Set', 'Hat', 'Accessory', 'Card pose']) {
    await openEditorTab(page, tab);
    await captureScreen(page, `avatar-${tab.toLowerCase().replace(' ', '-')}`);
  }
});

test('dress-up', async ({ openApp }) => {
  const page = await openApp(await signIn('hana@example.com'));
  await openDressUp(page);
  await page
    .getByRole('radio', { name: /blazer/i })
    .first()
    .click();
  await captureVariants(page, 'dress-up');
  await captureOffline(page, 'dress-up');

  await openEditorTab(page, 'Outfits');
  await page.getByRole('button', { name: 'Keep what I’m wearing' }).click();
  await page.getByRole('button', { name: 'Pose', exact: true }).click();
  await captureVariants(page, 'dress-up-outfits');

  await page.getByRole('button', { name: 'Close' }).click();
  await captureScreen(page, 'dress-up-discard');

  await captureLoadingAndError(page, 'dress-up', {
    path: /^\/me\/inventory$/,
    openScreen: () => openDressUp(page),
  });
});
