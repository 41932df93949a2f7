import type { Page } from '@playwright/test';
import {
  callApi,
  createMember,
  type TestAccount,
  type TestMember,
} from './api';
import { openTab } from './device';

type Balances = {
  free_points?: number;
  paid_points?: number;
  recycle_tokens?: number;
};

/** A balance that is not given is 0. */
export async function createMemberWithBalances(
  balances: Balances,
): Promise<TestMember> {
  const member = await createMember();
  await callApi(member, 'PUT /dev/wallet', { free_points: 0, ...balances });
  return member;
}

export async function getPoints(member: TestAccount): Promise<number> {
  return (await callApi<{ points: number }>(member, 'GET /me/wallet')).points;
}

export async function countOwnedCopies(member: TestAccount): Promise<number> {
  const { items } = await callApi<{ items: { count: number }[] }>(
    member,
    'GET /me/inventory',
  );
  return items.reduce((sum, { count }) => sum + count, 0);
}

export async function openShop(
  page: Page,
  tab: 'draw' | 'recycle' = 'draw',
): Promise<void> {
  await openTab(page, 'Me');
  await page
    .getByText(tab === 'draw' ? 'Points and shop' : 'Recycle tokens')
    .click();
}

export async function confirmDraw(page: Page, count: 1 | 10): Promise<void> {
  await page
    .getByRole('button', { name: new RegExp(`^${count} draws?,`) })
    .click();
  await page.getByRole('button', { name: 'Draw', exact: true }).click();
}
