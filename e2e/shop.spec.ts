import type { Page } from '@playwright/test';
import { callApi, createMember } from './support/api';
import { setSwitch } from './support/device';
import { expect, test } from './support/fixtures';
import {
  confirmDraw,
  countOwnedCopies,
  createMemberWithBalances,
  getPoints,
  openShop,
} from './support/shop';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

function getBalance(page: Page, text: string) {
  return getButton(page, `${text}, Points and history`).last();
}

async function buySmallestPack(page: Page, storeChoice: string | RegExp) {
  await getButton(page, 'Buy 300 points for ¥320').click();
  await getButton(page, storeChoice).click();
}

/** The server executes the draw, and the app receives no response. */
async function drawWithLostResponse(page: Page) {
  await page.route(
    '**/shop/draws',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await openShop(page);
  await confirmDraw(page, 1);
  await expect(page.getByText(/We can’t reach Yuito/)).toBeVisible();
}

test('acceptance 6: a single draw with 50 points shows an error and changes nothing', async ({
  openApp,
}) => {
  const member = await createMemberWithBalances({ free_points: 50 });
  const page = await openApp(member);
  await openShop(page);

  await getButton(page, '1 draw, 100 points').click();

  await expect(page.getByText('Not enough points')).toBeVisible();
  await getButton(page, 'OK').click();
  await expect(getBalance(page, '50 points')).toBeVisible();
  expect(await getPoints(member)).toBe(50);
  expect(await countOwnedCopies(member)).toBe(0);
});

test('acceptance 7: a 10-draw with 1,000 points leaves 0 and adds 10 items, at least one rare', async ({
  openApp,
}) => {
  const member = await createMemberWithBalances({ paid_points: 1000 });
  const page = await openApp(member);
  await openShop(page);

  await confirmDraw(page, 10);

  const results = page.getByTestId('drawn-item');
  await expect(results).toHaveCount(10);
  await expect(results.first().getByText(/^(Rare|Super rare)$/)).toBeVisible();
  await expect(getBalance(page, '0 points')).toBeVisible();
  expect(await getPoints(member)).toBe(0);
  expect(await countOwnedCopies(member)).toBe(10);
});

test('a retry after a lost response shows the draw and charges once', async ({
  openApp,
}) => {
  const member = await createMemberWithBalances({ paid_points: 200 });
  const page = await openApp(member);
  await drawWithLostResponse(page);

  await getButton(page, 'Draw').click();

  await expect(page.getByTestId('drawn-item')).toBeVisible();
  expect(await getPoints(member)).toBe(100);
});

test('a draw whose response was lost is revealed at the next start', async ({
  openApp,
}) => {
  const member = await createMemberWithBalances({ paid_points: 200 });
  const page = await openApp(member);
  await drawWithLostResponse(page);

  await page.reload();

  await expect(page.getByTestId('drawn-item')).toBeVisible();
  expect(await getPoints(member)).toBe(100);
});

test('a draw whose response was lost is revealed when its dialog is canceled', async ({
  openApp,
}) => {
  const member = await createMemberWithBalances({ paid_points: 200 });
  const page = await openApp(member);
  await drawWithLostResponse(page);

  await getButton(page, 'Cancel').click();

  await expect(page.getByTestId('drawn-item')).toBeVisible();
  expect(await getPoints(member)).toBe(100);
});

test('a member buys a pack and finds it in the history', async ({
  openApp,
}) => {
  const page = await openApp(await createMember());
  await openShop(page);

  await buySmallestPack(page, 'Pay');
  await getBalance(page, '400 points').click();

  await expect(page.getByText('Point pack · ¥320')).toBeVisible();
});

test('a purchase that the app was closed in is granted at the next start', async ({
  openApp,
}) => {
  const member = await createMember();
  const page = await openApp(member);
  await openShop(page);
  await buySmallestPack(page, /^Pay without answering/);

  await page.reload();

  await expect(getButton(page, '400 points, Shop')).toBeVisible();
  expect(await getPoints(member)).toBe(400);
});

test('a monthly limit stops a purchase before the store opens', async ({
  openApp,
}) => {
  const page = await openApp(await createMember());
  await openShop(page);
  await getBalance(page, '100 points').click();
  await getButton(page, /^Monthly limit/).click();
  await page.getByRole('radio', { name: '¥1,000' }).click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Buy 3,200 points for ¥3,000').click();

  await expect(page.getByText(/over your monthly limit/)).toBeVisible();
});

test('a member tries an item on, buys it with tokens and wears it', async ({
  openApp,
}) => {
  const member = await createMemberWithBalances({ recycle_tokens: 25 });
  const page = await openApp(member);
  await openShop(page, 'recycle');

  await page.getByTestId('item-card').first().click();
  await expect(page.getByRole('img', { name: /^You, wearing/ })).toBeVisible();
  await getButton(page, 'Get it for 25 tokens').click();
  await getButton(page, 'Wear it').click();
  await getButton(page, 'Save').click();

  await expect(
    page.getByRole('checkbox', { name: /, wearing$/ }),
  ).toBeDisabled();
  await expect(getBalance(page, '0 tokens')).toBeVisible();
});

test('a member recycles a drawn item', async ({ openApp }) => {
  const member = await createMember();
  const { pool_version } = await callApi<{ pool_version: string }>(
    member,
    'GET /shop',
  );
  await callApi(member, 'POST /shop/draws', {
    idempotency_key: member.id,
    count: 1,
    pool_version,
  });
  const page = await openApp(member);
  await openShop(page, 'recycle');

  await page.getByRole('checkbox').click();
  await getButton(page, /^Recycle 1 item for/).click();
  await getButton(page, 'Recycle').click();

  await expect(page.getByText('Nothing to recycle yet')).toBeVisible();
  await expect(
    getButton(page, /^(5|20|100) tokens, Points and history/),
  ).toBeVisible();
});

test('offline, draws and purchases are disabled with the reason', async ({
  openApp,
}) => {
  const page = await openApp(await createMember());
  await openShop(page);
  await expect(getButton(page, /^Buy 300/)).toBeEnabled();

  await setSwitch(page, 'offline', true);

  await expect(page.getByText(/need a connection/)).toBeVisible();
  await expect(getButton(page, /^1 draw/)).toBeDisabled();
  await expect(getButton(page, /^Buy 300/)).toBeDisabled();
});
