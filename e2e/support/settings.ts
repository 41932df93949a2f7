import type { Page } from '@playwright/test';
import { callApi, createModerator, type Tokens } from './api';
import { openTab } from './device';
import { API_URL } from './environment';

export const DELETION_PAGE_URL = new URL(
  '/pages/account-deletion?language=en',
  API_URL,
).href;

/** Presses the button whose name starts with `label` on the topmost screen or dialog. */
export async function pressButton(page: Page, label: string): Promise<void> {
  await page
    .getByRole('button', { name: new RegExp(`^${label}`) })
    .last()
    .click();
}

export async function openSettings(
  page: Page,
  rowLabel?: string,
): Promise<void> {
  await openTab(page, 'Me');
  await pressButton(page, 'Settings');
  if (rowLabel) {
    await pressButton(page, rowLabel);
  }
}

export async function answerLatestRequest(
  member: Tokens,
  answer: string,
): Promise<void> {
  const { items } = await callApi<{ items: { id: string }[] }>(
    member,
    'GET /me/support-requests',
  );
  await callApi(
    await createModerator(),
    `POST /moderation/queue-items/${items[0]?.id}/decision`,
    {
      queue: 'support',
      answer,
      reinstates_member: false,
    },
  );
}
