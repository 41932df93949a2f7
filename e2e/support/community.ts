import type { Locator, Page } from '@playwright/test';
import { callApi, type TestAccount } from './api';

export function createPost(
  author: TestAccount,
  body: string,
  board = 'travel',
): Promise<{ id: string }> {
  return callApi(author, 'POST /posts', { board, body });
}

export function getPostCard(page: Page, body: string): Locator {
  return page.getByTestId('post-card').filter({ hasText: body, visible: true });
}

/** Presses the last match, which is the one in the topmost screen or sheet. */
export async function pressButton(
  scope: Page | Locator,
  name: string | RegExp,
): Promise<void> {
  await scope.getByRole('button', { name, exact: true }).last().click();
}
