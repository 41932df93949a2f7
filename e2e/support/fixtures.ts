import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as baseTest,
} from '@playwright/test';
import { createCredentials } from '../../src/services/credentials';
import type { Tokens } from './api';
import { startApp } from './device';

/** Opens the app on a phone of its own, signed in as `account` if one is given. */
export type OpenApp = (
  account?: Tokens,
  options?: BrowserContextOptions,
) => Promise<Page>;

function storeCredentialsOnce(credentials: string): void {
  // A reload must find the tokens as the app left them.
  if (window.name !== 'initialized') {
    window.name = 'initialized';
    sessionStorage.setItem('credentials', credentials);
  }
}

export const test = baseTest.extend<{ openApp: OpenApp }>({
  async openApp({ browser }, provideFixture) {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await provideFixture(async (account, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error =>
        pageErrors.push(error.stack ?? error.message),
      );
      page.on('console', message => {
        // React logs an error that a boundary caught instead of throwing it.
        if (message.type() === 'error' && /^\w*Error: /.test(message.text())) {
          pageErrors.push(message.text());
        }
      });
      if (account) {
        const credentials = JSON.stringify(createCredentials(account));
        await page.addInitScript(storeCredentialsOnce, credentials);
      }
      await startApp(page);
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
});

export { expect };
