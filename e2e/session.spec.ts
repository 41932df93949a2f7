import { callApi, createMember } from './support/api';
import { openTab, setSwitch } from './support/device';
import { expect, test } from './support/fixtures';

test('a signed-in member reaches the tabs after an offline restart', async ({
  openApp,
}) => {
  const page = await openApp(await createMember());
  await openTab(page, 'Me');

  await setSwitch(page, 'offline', true);
  await page.reload();

  await expect(page.getByRole('tab', { name: 'Search' })).toBeVisible();
  await expect(page.getByText(/You’re offline/).first()).toBeVisible();
});

test('a revoked session signs the app out', async ({ openApp }) => {
  const member = await createMember();
  const page = await openApp(member);
  await expect(page.getByRole('tab', { name: 'Search' })).toBeVisible();

  await callApi(member, 'DELETE /auth/session');
  await page.reload();

  await expect
    .poll(() => page.evaluate(() => sessionStorage.getItem('credentials')))
    .toBeNull();
  await expect(page.getByRole('tab', { name: 'Search' })).toBeHidden();
});
