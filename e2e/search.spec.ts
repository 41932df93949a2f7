import type { Page } from '@playwright/test';
import { createMember } from './support/api';
import { openTab } from './support/device';
import { expect, type OpenApp, test } from './support/fixtures';
import { dragBy, getBounds } from './support/images';

// Tests share the database, so each gives its members tags or a prefecture that no other test uses.

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function listTopCardLabels(page: Page) {
  // The list recycles its views, so document order is not display order.
  const cards = await page.getByTestId('member-card').evaluateAll(elements =>
    elements.map(element => {
      const { x, y } = element.getBoundingClientRect();
      return { x, y, label: element.getAttribute('aria-label') ?? '' };
    }),
  );
  return cards
    .sort((first, second) => first.y - second.y || first.x - second.x)
    .map(card => card.label);
}

async function applyFilter(page: Page, name: string) {
  await getButton(page, /^Filters/).click();
  await page.getByRole('checkbox', { name, exact: true }).click();
  await getButton(page, /^Show/).click();
}

test('acceptance 2: filtering by "cooking" lists only members with that tag, by score', async ({
  openApp,
}) => {
  const tags = ['jazz', 'wine', 'yoga', 'sauna', 'curry'];
  const common = { prefecture: 'saga', purpose: 'marriage' } as const;
  await createMember({
    ...common,
    nickname: 'Second',
    tags: ['cooking', ...tags.slice(0, 3)],
  });
  await createMember({
    ...common,
    nickname: 'First',
    tags: ['cooking', ...tags.slice(0, 4)],
  });
  await createMember({
    ...common,
    nickname: 'Third',
    tags: ['cooking', ...tags.slice(0, 2)],
  });
  await createMember({ ...common, nickname: 'NoCooking', tags });
  const page = await openApp(
    await createMember({ ...common, tags: ['cooking', ...tags] }),
  );
  await expect(getButton(page, /^NoCooking, /)).toBeVisible();

  await applyFilter(page, 'Cooking');

  await expect
    .poll(async () => (await listTopCardLabels(page)).slice(0, 3))
    .toEqual([
      expect.stringMatching(/^First, .*score 75$/),
      expect.stringMatching(/^Second, .*score 65$/),
      expect.stringMatching(/^Third, .*score 55$/),
    ]);
  await expect(getButton(page, /^NoCooking, /)).toBeHidden();
});

test('an empty result offers a wider search', async ({ openApp }) => {
  const page = await openApp(await createMember({ prefecture: 'tottori' }));
  await createMember();
  await applyFilter(page, 'Tottori');
  await expect(
    page.getByText('No one matches yet — widen your filters.'),
  ).toBeVisible();

  await getButton(page, 'Any prefecture').click();

  await expect(page.getByTestId('member-card').first()).toBeVisible();
});

test('filters are remembered after a restart', async ({ openApp }) => {
  const page = await openApp(await createMember());
  await applyFilter(page, 'Marriage');

  await page.reload();

  await expect(getButton(page, 'Remove filter: Marriage')).toBeVisible();
});

test('a tap on the age track moves the nearer thumb', async ({ openApp }) => {
  const page = await openApp(await createMember());
  await getButton(page, 'Filters').click();

  await page.getByTestId('age-slider').click();

  await expect(page.getByText('18–39')).toBeVisible();
});

test('dragging the minimum thumb across half the track selects the middle age', async ({
  openApp,
}) => {
  const page = await openApp(await createMember());
  await getButton(page, 'Filters').click();
  const track = page.getByTestId('age-slider');
  await track.click({ trial: true });
  const thumb = page.getByRole('slider', { name: 'Minimum age' });
  const trackLength =
    (await getBounds(page.getByRole('slider', { name: 'Maximum age' }))).x -
    (await getBounds(thumb)).x;

  await dragBy(thumb, trackLength / 2, 30);

  await expect(thumb).toHaveAttribute('aria-valuenow', '39');
});

/** Scrolls to the last of 22 results in the prefecture, and returns its card. */
async function scrollToSecondPage(openApp: OpenApp, prefectureName: string) {
  const options = { prefecture: prefectureName.toLowerCase() };
  await createMember({ ...options, nickname: 'Oldest' });
  await Promise.all(Array.from({ length: 21 }, () => createMember(options)));
  const page = await openApp(await createMember(options));
  await applyFilter(page, prefectureName);
  await page.getByText('22 people to meet').hover();
  const card = getButton(page, /^Oldest, /);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(card).toBeInViewport({ timeout: 500 });
  }).toPass();
  return { page, card };
}

test('scrolling loads the second page', async ({ openApp }) => {
  const { card } = await scrollToSecondPage(openApp, 'Kochi');

  await expect(card).toBeVisible();
});

test('going back from a profile keeps the scroll position', async ({
  openApp,
}) => {
  const { page, card } = await scrollToSecondPage(openApp, 'Tokushima');
  await card.click();
  await getButton(page, 'Send friend request').click();
  await page.getByText('Request sent.').waitFor();

  await getButton(page, 'Back').click();

  await expect(card).toBeInViewport();
});

test('a starred member appears in Favorites', async ({ openApp }) => {
  const tags = ['tea', 'kimono', 'castles'];
  await createMember({ nickname: 'Starred', tags });
  const page = await openApp(await createMember({ tags }));

  await getButton(page, 'Add Starred to favorites').click();
  await openTab(page, 'Requests');
  await getButton(page, 'Favorites').click();

  await expect(page.getByText('Only you can see this list.')).toBeVisible();
  await expect(
    getButton(page, 'Remove Starred from favorites').last(),
  ).toBeVisible();
});

test('a nickname of five kana fits its card on a 320 pt screen', async ({
  openApp,
}) => {
  const tags = ['izakaya', 'aquariums', 'comedy', 'theme_parks', 'k_pop'];
  await createMember({ nickname: 'さくらんぼ', tags });
  const page = await openApp(await createMember({ tags }), {
    viewport: { width: 320, height: 568 },
  });

  const hiddenWidth = await page
    .getByText('さくらんぼ', { exact: true })
    .evaluate(element => element.scrollWidth - element.clientWidth);

  expect(hiddenWidth).toBe(0);
});
