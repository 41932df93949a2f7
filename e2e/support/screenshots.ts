import type { Page, Route } from '@playwright/test';
import { PHONE_VIEWPORT } from './createConfig';
import { restartWithoutCache, setSwitch } from './device';
import { API_URL, PROJECT_DIRECTORY } from './environment';

const SMALL_VIEWPORT = { width: 320, height: 568 };
const LARGE_FONT_SCALE = 2;
const TRANSITION_DURATION_MS = 450;

/** Writes `build/screenshots/<name>.png` once transitions have ended and images have loaded. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.evaluate(() =>
    Promise.allSettled([
      document.fonts.ready,
      ...[...document.images].map(image => image.decode()),
    ]),
  );
  await page.screenshot({
    path: `${PROJECT_DIRECTORY}/build/screenshots/${name}.png`,
    // Parallel flows share demo accounts, so notifications arrive at arbitrary times.
    style: '.notification-banner { display: none; }',
  });
}

async function setLanguage(page: Page, language: 'en' | 'ja'): Promise<void> {
  await page.evaluate(
    detail =>
      window.dispatchEvent(new CustomEvent('preview:language', { detail })),
    language,
  );
}

async function setFontScale(page: Page, scale: number): Promise<void> {
  await page.evaluate(
    detail =>
      window.dispatchEvent(new CustomEvent('preview:font-scale', { detail })),
    scale,
  );
}

/** Opens a member's screen that takes no parameters, without pressing its link. */
export async function openRoute(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: 'Search' }).waitFor();
  await page.evaluate(
    detail =>
      window.dispatchEvent(new CustomEvent('preview:route', { detail })),
    name,
  );
}

/** Captures the current screen with 200% text, in English and in Japanese. */
export async function captureLargeText(
  page: Page,
  name: string,
): Promise<void> {
  await setFontScale(page, LARGE_FONT_SCALE);
  await captureScreen(page, `${name}-large-text`);
  await setLanguage(page, 'ja');
  await captureScreen(page, `${name}-large-text-japanese`);
  await setLanguage(page, 'en');
  await setFontScale(page, 1);
}

/** Captures the current screen as it is, then dark, in Japanese, 320 pt wide and with 200% text. */
export async function captureVariants(page: Page, name: string): Promise<void> {
  await captureScreen(page, name);

  await page.emulateMedia({ colorScheme: 'dark' });
  await captureScreen(page, `${name}-dark`);
  await page.emulateMedia({ colorScheme: 'light' });
  // Chromium dispatches the media query's change event in the next frame.
  await page.evaluate(() => new Promise(requestAnimationFrame));

  await setLanguage(page, 'ja');
  await captureScreen(page, `${name}-japanese`);
  await setLanguage(page, 'en');

  await page.setViewportSize(SMALL_VIEWPORT);
  await captureScreen(page, `${name}-320`);
  await page.setViewportSize(PHONE_VIEWPORT);

  await captureLargeText(page, name);
}

export async function captureOffline(page: Page, name: string): Promise<void> {
  await setSwitch(page, 'offline', true);
  await captureScreen(page, `${name}-offline`);
  await setSwitch(page, 'offline', false);
}

type RequestStateOptions = {
  /** Matches the API path that the screen loads, such as `/^\/search$/`. */
  path: RegExp;
  /** Navigates from the app's first screen to the one to capture. */
  openScreen: () => Promise<void>;
};

/** Restarts the app and captures the screen while its request is pending, then after it fails. */
export async function captureLoadingAndError(
  page: Page,
  name: string,
  { path, openScreen }: RequestStateOptions,
): Promise<void> {
  const matchesPath = (url: URL): boolean =>
    url.href.startsWith(API_URL) &&
    path.test(url.pathname.slice(new URL(API_URL).pathname.length));
  let releaseRequests = (): void => {};
  const release = new Promise<void>(resolve => {
    releaseRequests = resolve;
  });

  await page.route(matchesPath, async (route: Route) => {
    await release;
    await route.fulfill({
      status: 500,
      json: { code: 'internal_error', message: 'Simulated failure.' },
    });
  });
  await restartWithoutCache(page);
  await openScreen();
  await captureScreen(page, `${name}-loading`);

  releaseRequests();
  await page.getByRole('button', { name: 'Retry' }).last().waitFor();
  await captureScreen(page, `${name}-error`);
  await page.unroute(matchesPath);
}
