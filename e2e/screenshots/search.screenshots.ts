import type { Page } from '@playwright/test';
import { callApi, signIn } from '../support/api';
import { openTab } from '../support/device';
import { test } from '../support/fixtures';
import {
  captureLoadingAndError,
  captureOffline,
  captureScreen,
  captureVariants,
} from '../support/screenshots';

async function openFilters(page: Page) {
  await page.getByRole('button', { name: /^Filters/ }).click();
  // A click during the sheet's slide would scroll its content.
  await page.getByRole('button', { name: 'Reset' }).hover();
}

function toggleChip(page: Page, name: string) {
  return page.getByRole('checkbox', { name, exact: true }).last().click();
}

test('search results', async ({ openApp }) => {
  const page = await openApp(await signIn('hana@example.com'));
  await page.getByTestId('member-card').first().waitFor();
  await captureVariants(page, 'search');
  await captureOffline(page, 'search');
  await captureLoadingAndError(page, 'search', {
    path: /^\/search$/,
    openScreen: () => page.getByRole('progressbar').last().waitFor(),
  });
});

test('filters and an empty result', async ({ openApp }) => {
  const page = await openApp(await signIn('hana@example.com'));
  await openFilters(page);
  await toggleChip(page, '24–30');
  await captureVariants(page, 'search-filters');
  await toggleChip(page, 'Cooking');
  await captureScreen(page, 'search-filters-tags');
  await page.getByRole('button', { name: 'All 47 prefectures' }).click();
  await toggleChip(page, 'Tottori');
  await captureScreen(page, 'search-filters-prefectures');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Show 0 people' }).click();
  await page.getByRole('button', { name: 'Edit filters' }).waitFor();
  await captureVariants(page, 'search-empty');
});

test('favorites', async ({ openApp }) => {
  const owner = await signIn('sam@example.com');
  const page = await openApp(owner);
  const openFavorites = async () => {
    await openTab(page, 'Requests');
    await page.getByRole('button', { name: 'Favorites', exact: true }).click();
  };
  await openFavorites();
  await page.getByText('Keep people in mind').waitFor();
  await captureScreen(page, 'favorites-empty');

  for (const name of ['koharu', 'alexandria', 'taku']) {
    const { id } = await signIn(`${name}@example.com`);
    await callApi(owner, `PUT /favorites/${id}`);
  }
  await page.reload();
  await openFavorites();
  await page.getByText('Only you can see this list.').waitFor();
  await captureVariants(page, 'favorites');
  await captureOffline(page, 'favorites');
  await captureLoadingAndError(page, 'favorites', {
    path: /^\/favorites$/,
    openScreen: openFavorites,
  });
});
