import type { Page } from '@playwright/test';
import { openTab } from './device';

export async function openDressUp(page: Page): Promise<void> {
  await openTab(page, 'Me');
  await page.getByRole('button', { name: 'Dress up' }).first().click();
  await page.getByRole('heading', { name: 'Dress up' }).waitFor();
}
