import { expect, type Page } from '@playwright/test';
import type { Schemas } from '../../src/api/types';
import { callApi, createModerator, type TestAccount } from './api';
import { renderPicture } from './images';

type QueueName = Schemas['QueueName'];

// The console sends a decision 10 seconds after it is made.
const DECISION_TIMEOUT_MS = 25_000;

/** Uploads `svg` as a PNG to a route such as `POST /me/photos`. `page` only renders it. */
export async function uploadPicture(
  page: Page,
  member: TestAccount,
  route: string,
  svg: string,
  fields: Record<string, string> = {},
): Promise<{ id: string }> {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append(
    'file',
    new Blob([new Uint8Array(await renderPicture(page, svg))]),
    'picture.png',
  );
  return callApi(member, route, form);
}

export async function selectReportReason(
  page: Page,
  reason: string,
): Promise<void> {
  await page.getByRole('radio', { name: reason }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
}

export async function listQueueItems(
  member: TestAccount,
  queue: QueueName,
): Promise<Schemas['QueueItem'][]> {
  const { items } = await callApi<Schemas['QueueItemList']>(
    await createModerator(),
    `GET /moderation/members/${member.id}/queue-items`,
  );
  return items.filter(item => item.queue === queue);
}

/** Decides the member's items in `queue` through the API. */
export async function decideItems(
  member: TestAccount,
  queue: QueueName,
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

export async function openQueue(
  page: Page,
  name: 'IDs' | 'Photos' | 'Text' | 'Reports' | 'Support',
): Promise<void> {
  await page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
}

/** Skips the items of other tests, which share the queue. */
export async function skipUntilOpen(
  page: Page,
  nickname: string,
): Promise<void> {
  const item = page.getByTestId('queue-item');
  while (!(await item.innerText()).startsWith(nickname)) {
    await page.getByRole('button', { name: 'Skip' }).click();
  }
}

export async function openCase(
  page: Page,
  member: { identifier: string },
): Promise<void> {
  await page.getByRole('button', { name: 'Find a member' }).click();
  const lookup = page.waitForResponse(/member-lookup$/);
  await page.getByRole('textbox').last().fill(member.identifier);
  await lookup;
  await page
    .getByRole('heading', { name: 'Watch list' })
    .waitFor({ state: 'hidden' });
  await page.getByRole('button', { name: /Joined/ }).click();
  await page.getByRole('heading', { name: 'History and notes' }).waitFor();
}

/** Opens a member's item from their case, since tests share the queues. */
export async function openMemberItem(
  page: Page,
  member: { identifier: string },
  title: string,
): Promise<void> {
  await openCase(page, member);
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

export async function waitUntilDecisionSent(page: Page): Promise<void> {
  await expect(page.getByTestId('undo-bar')).toBeVisible();
  await expect(page.getByTestId('undo-bar')).toBeHidden({
    timeout: DECISION_TIMEOUT_MS,
  });
}
