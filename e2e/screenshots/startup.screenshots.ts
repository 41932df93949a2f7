import { createMember } from '../support/api';
import { test } from '../support/fixtures';
import { captureLoadingAndError, captureScreen } from '../support/screenshots';

test('startup', async ({ openApp }) => {
  const page = await openApp(await createMember());
  await captureLoadingAndError(page, 'startup', {
    path: /^\/me$/,
    openScreen: () => page.getByRole('progressbar').first().waitFor(),
  });
});

test('preview panel', async ({ openApp }) => {
  const page = await openApp(undefined, {
    viewport: { width: 1200, height: 900 },
  });
  await page.getByRole('button', { name: /^Hana/ }).click();
  await page
    .frameLocator('iframe')
    .getByRole('tab', { name: 'Search' })
    .waitFor();
  await captureScreen(page, 'preview');
});
