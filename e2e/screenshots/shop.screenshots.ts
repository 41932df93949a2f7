import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import {
  callApi,
  createMember,
  signIn,
  type TestAccount,
} from '../support/api';
import { PHONE_VIEWPORT } from '../support/createConfig';
import { PROJECT_DIRECTORY } from '../support/environment';
import { test } from '../support/fixtures';
import {
  captureLargeText,
  captureLoadingAndError,
  captureOffline,
  captureScreen,
  captureVariants,
  openRoute,
} from '../support/screenshots';
import {
  confirmDraw,
  createMemberWithBalances,
  openShop,
} from '../support/shop';

type Odds = { items: { item_id: string }[] };

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last().click();
}

/** Polls on every frame, because a step of the reveal is shorter than a locator's polling interval. */
function waitForCaption(page: Page, caption: string) {
  return page.waitForFunction(
    text => document.body.innerText.includes(text),
    caption,
  );
}

/** Draws are random, so the screenshots replace the response. Each pair is a rarity index and an item index. */
async function fixDrawResult(
  page: Page,
  account: TestAccount,
  positions: [number, number][],
) {
  const { odds } = await callApi<{ odds: Odds[] }>(account, 'GET /shop');
  const wallet = await callApi(account, 'GET /me/wallet');
  const items = positions.map(([rarityIndex, itemIndex], index) => ({
    item_id: odds[rarityIndex]?.items[itemIndex]?.item_id,
    is_new: index % 3 === 0,
  }));
  await page.route('**/shop/draws', route =>
    route.fulfill({ json: { kind: 'draw', items, wallet } }),
  );
}

test('draw tab', async ({ openApp }) => {
  const page = await openApp(await signIn('hana@example.com'));
  await openShop(page);
  await page.getByTestId('live-avatar').nth(1).waitFor({ state: 'attached' });
  await page.waitForTimeout(1000);
  await captureVariants(page, 'shop');
  await captureOffline(page, 'shop');

  await pressButton(page, /^10 draws/);
  await captureVariants(page, 'shop-draw-confirmation');
  await pressButton(page, 'Cancel');

  await page.setViewportSize({ ...PHONE_VIEWPORT, height: 2200 });
  await captureLargeText(page, 'shop-full-height');
});

test('odds', async ({ openApp }) => {
  const page = await openApp(await signIn('hana@example.com'));
  await openShop(page);
  await pressButton(page, 'See odds');
  await captureVariants(page, 'shop-odds');
  await captureOffline(page, 'shop-odds');
  await page.setViewportSize({ ...PHONE_VIEWPORT, height: 2200 });
  await captureLargeText(page, 'shop-odds-full-height');
});

test('history', async ({ openApp }) => {
  const page = await openApp(await signIn('hana@example.com'));
  await openShop(page);
  await pressButton(page, /Points and history$/);
  await page.getByText('Spent this month').waitFor();
  await captureVariants(page, 'shop-history');
  await pressButton(page, /^Monthly limit/);
  await captureVariants(page, 'shop-spending-limit');
});

test('loading and error', async ({ openApp }) => {
  const page = await openApp(await signIn('hana@example.com'));
  await captureLoadingAndError(page, 'shop', {
    path: /^\/shop$/,
    openScreen: () => openShop(page),
  });
  await captureLoadingAndError(page, 'shop-odds', {
    path: /^\/shop$/,
    openScreen: () => openRoute(page, 'DrawOdds'),
  });
  await captureLoadingAndError(page, 'shop-collection', {
    path: /^\/shop$/,
    openScreen: () => openRoute(page, 'ItemCollection'),
  });
  await captureLoadingAndError(page, 'shop-history', {
    path: /^\/shop\/history$/,
    openScreen: async () => {
      await openShop(page);
      await pressButton(page, /Points and history$/);
    },
  });
});

test('ten draws', async ({ openApp }) => {
  const hana = await signIn('hana@example.com');
  const page = await openApp(hana);
  await fixDrawResult(page, hana, [
    [2, 8],
    [1, 4],
    [1, 20],
    [0, 6],
    [0, 20],
    [0, 38],
    [0, 55],
    [0, 70],
    [0, 90],
    [0, 110],
  ]);
  await openShop(page);
  await confirmDraw(page, 10);
  await waitForCaption(page, 'What’s inside?');
  await page.screenshot({
    path: `${PROJECT_DIRECTORY}/build/screenshots/shop-reveal-machine.png`,
  });
  await waitForCaption(page, 'Super rare');
  await page.screenshot({
    path: `${PROJECT_DIRECTORY}/build/screenshots/shop-reveal-capsule.png`,
  });
  await page.getByRole('img', { name: /^You, wearing/ }).waitFor();
  await page.waitForTimeout(1500);
  await captureVariants(page, 'shop-draw-result');
});

test('one draw', async ({ openApp }) => {
  const hana = await signIn('hana@example.com');
  const page = await openApp(hana);
  await fixDrawResult(page, hana, [[1, 6]]);
  await openShop(page);
  await confirmDraw(page, 1);
  await page.getByRole('img', { name: /^You, wearing/ }).waitFor();
  await page.waitForTimeout(1000);
  await captureVariants(page, 'shop-draw-result-single');
});

test('recycle tab', async ({ openApp }) => {
  const page = await openApp(await signIn('hana@example.com'));
  await openShop(page, 'recycle');
  await pressButton(page, 'Select all duplicates');
  await captureVariants(page, 'shop-recycle');
  await page.getByRole('checkbox').first().click();
  await pressButton(page, /^Recycle \d+ items/);
  await captureVariants(page, 'shop-recycle-confirmation');
  await pressButton(page, 'Cancel');

  await page.getByTestId('item-card').first().click();
  await page.getByRole('img', { name: /^You, wearing/ }).waitFor();
  await captureVariants(page, 'shop-try-on');
  await pressButton(page, 'Close');

  await pressButton(page, 'See all');
  await page.getByRole('tab', { name: 'All' }).click();
  await captureVariants(page, 'shop-collection');
  await captureOffline(page, 'shop-collection');
});

test('a large collection', async ({ openApp }) => {
  const member = await createMemberWithBalances({
    paid_points: 72_800,
    recycle_tokens: 1250,
  });
  const { pool_version } = await callApi<{ pool_version: string }>(
    member,
    'GET /shop',
  );
  for (let drawIndex = 0; drawIndex < 60; drawIndex++) {
    await callApi(member, 'POST /shop/draws', {
      idempotency_key: randomUUID(),
      count: 10,
      pool_version,
    });
  }
  const page = await openApp(member);
  await openShop(page, 'recycle');
  await pressButton(page, 'Select all duplicates');
  await captureVariants(page, 'shop-recycle-large');
  await captureOffline(page, 'shop-recycle');
  await pressButton(page, /^Recycle \d+ items/);
  await pressButton(page, /^Recycle$/);
  await page.getByText(/^You got/).waitFor();
  await pressButton(page, /Points and history$/);
  await page.getByText('Recycled', { exact: true }).waitFor();
  await captureScreen(page, 'shop-history-large');
});

test('new member', async ({ openApp }) => {
  const page = await openApp(await createMember({ gender: 'male' }));
  await openShop(page, 'recycle');
  await page.getByText('Nothing to recycle yet').waitFor();
  await captureScreen(page, 'shop-recycle-empty');

  await pressButton(page, 'See all');
  await page.getByRole('tab', { name: 'Owned' }).click();
  await captureScreen(page, 'shop-collection-empty');
});

test('short balance and a pending purchase', async ({ openApp }) => {
  const page = await openApp(
    await createMemberWithBalances({ free_points: 50 }),
  );
  await openShop(page);
  await pressButton(page, /^1 draw/);
  await captureScreen(page, 'shop-short-balance');
  await pressButton(page, 'OK');

  await pressButton(page, /^Buy 300 points/);
  await page.getByText(/^Test store/).waitFor();
  await captureScreen(page, 'shop-test-store');
  await pressButton(page, /^Stay pending/);
  await page.getByText('Waiting for your payment').waitFor();
  await page.getByText('Your balance, spending').scrollIntoViewIfNeeded();
  await captureScreen(page, 'shop-purchase-pending');
});
