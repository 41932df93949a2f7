import type { Page } from '@playwright/test';
import { getSwitchKey, type SwitchName } from '../../dev/preview/switches';

export type TabName = 'Search' | 'Requests' | 'Chats' | 'Community' | 'Me';

/** Vite's dev server sends hundreds of modules after the page's load event. */
const APP_START_TIMEOUT_MS = 60_000;

export async function startApp(page: Page): Promise<void> {
  await page.goto('/');
  await page
    .locator('#root > *')
    .first()
    .waitFor({ state: 'attached', timeout: APP_START_TIMEOUT_MS });
}

export async function openTab(page: Page, name: TabName): Promise<void> {
  await page
    .getByRole('tab', { name: new RegExp(`^${name}(, \\d+ new)?$`) })
    .last()
    .click();
}

/** Sets a switch of the preview's panel. Unlike the browser's offline mode, it allows a reload. */
export async function setSwitch(
  page: Page,
  name: SwitchName,
  isOn: boolean,
): Promise<void> {
  await page.evaluate(
    ({ key, value }) => {
      sessionStorage.setItem(key, value);
      window.dispatchEvent(new StorageEvent('storage', { key }));
    },
    { key: getSwitchKey(name), value: String(isOn) },
  );
}

/** Answers the date picker once the app has opened it. `date` is `YYYY-MM-DD`. */
export async function pickDate(page: Page, date: string): Promise<void> {
  await page.getByTestId('date-picker').fill(date);
  await page.locator('dialog [type=submit]').click();
}

export async function restartWithoutCache(page: Page): Promise<void> {
  // Leaving the app first stops it from writing the cache again.
  await page.goto('/icon.svg');
  await page.evaluate(() => {
    Object.keys(sessionStorage)
      .filter(key => key.startsWith('account:'))
      .forEach(key => sessionStorage.removeItem(key));
  });
  await startApp(page);
}
