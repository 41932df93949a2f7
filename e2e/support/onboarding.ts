import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { getSignInCode } from './api';
import { pickDate } from './device';

export function createEmailAddress(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export async function acceptDocuments(page: Page): Promise<void> {
  await page.getByRole('checkbox', { name: /Terms of Use/ }).click();
  await page.getByRole('checkbox', { name: /Privacy Policy/ }).click();
}

/** Goes from Welcome to the code entry screen. */
export async function requestCode(
  page: Page,
  identifier: string,
): Promise<void> {
  const isEmail = identifier.includes('@');
  await page.getByRole('tab', { name: isEmail ? 'E-mail' : 'Phone' }).click();
  await page.getByRole('textbox').fill(identifier);
  await acceptDocuments(page);
  await page.getByRole('button', { name: 'Send my code' }).click();
  await page.getByLabel('6-digit code').waitFor();
}

export async function signInWithCode(
  page: Page,
  identifier: string,
): Promise<void> {
  await requestCode(page, identifier);
  await page.getByLabel('6-digit code').fill(await getSignInCode(identifier));
}

export async function pressContinue(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Continue/ }).click();
}

export async function answerAgeStep(
  page: Page,
  birthDate = '1996-04-12',
): Promise<void> {
  await page.getByRole('button', { name: /^Date of birth/ }).click();
  await pickDate(page, birthDate);
  await page
    .getByRole('checkbox', { name: /not a high-school student/ })
    .click();
}

export async function answerBasicsStep(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Where you live/ }).click();
  await page.getByRole('checkbox', { name: 'Tokyo' }).click();
  await page.getByRole('radio', { name: 'Woman' }).click();
}

export async function toggleTags(
  page: Page,
  tagNames: string[],
): Promise<void> {
  for (const name of tagNames) {
    await page.getByRole('checkbox', { name, exact: true }).click();
  }
}

/** Answers every registration step, which leads to the avatar creator. */
export async function completeRegistration(
  page: Page,
  nickname: string,
  tagNames = ['Cooking', 'Hiking', 'Cats'],
): Promise<void> {
  await answerAgeStep(page);
  await pressContinue(page);
  await page.getByRole('textbox', { name: 'Nickname' }).fill(nickname);
  await pressContinue(page);
  await answerBasicsStep(page);
  await pressContinue(page);
  await toggleTags(page, tagNames);
  await pressContinue(page);
  await page.getByRole('radio', { name: 'Dating' }).click();
  await page.getByRole('button', { name: 'Create my avatar' }).click();
}
