import type { Locator, Page } from '@playwright/test';
import { callApi, createModerator, type TestAccount } from './api';

type QueueItem = { id: string; queue: string; content: Record<string, string> };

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

export async function selectReportReason(
  page: Page,
  reason: string,
): Promise<void> {
  await page.getByRole('radio', { name: reason }).click();
  await pressButton(page, 'Continue');
}

export async function listQueueItems(
  member: TestAccount,
  queue: string,
): Promise<QueueItem[]> {
  const { items } = await callApi<{ items: QueueItem[] }>(
    await createModerator(),
    `GET /moderation/members/${member.id}/queue-items`,
  );
  return items.filter(item => item.queue === queue);
}

/** Applies `verdict` to every open item about `member` in `queue`. */
export async function decideQueueItems(
  member: TestAccount,
  queue: string,
  verdict: object,
): Promise<void> {
  const moderator = await createModerator();
  for (const { id } of await listQueueItems(member, queue)) {
    await callApi(moderator, `POST /moderation/queue-items/${id}/decision`, {
      queue,
      verdict,
    });
  }
}
