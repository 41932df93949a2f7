import { getJapanDate, subtractYears } from '../../src/utils/age';
import { createMember } from '../support/api';
import { pickDate, setSwitch } from '../support/device';
import { test } from '../support/fixtures';
import {
  acceptDocuments,
  answerAgeStep,
  answerBasicsStep,
  createEmailAddress,
  pressContinue,
  requestCode,
  signInWithCode,
  toggleTags,
} from '../support/onboarding';
import {
  captureLoadingAndError,
  captureOffline,
  captureScreen,
  captureVariants,
} from '../support/screenshots';

test('welcome', async ({ openApp }) => {
  const page = await openApp();
  const sendButton = page.getByRole('button', { name: 'Send my code' });
  await sendButton.waitFor();
  await captureVariants(page, 'welcome');

  await sendButton.click();
  await captureScreen(page, 'welcome-invalid');

  await page.getByRole('textbox').fill('90 1234 5678');
  await acceptDocuments(page);
  await setSwitch(page, 'offline', true);
  await sendButton.click();
  await sendButton.scrollIntoViewIfNeeded();
  await captureScreen(page, 'welcome-offline');
});

test('code entry', async ({ openApp }) => {
  const page = await openApp();
  await requestCode(page, '090 8765 4321');
  await page.getByLabel('6-digit code').fill('4827');
  await captureVariants(page, 'code-entry');

  await page.getByLabel('6-digit code').fill('482700');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'code-entry-wrong');
});

test('registration', async ({ openApp }) => {
  test.slow();
  const page = await openApp();
  await signInWithCode(page, createEmailAddress());
  await answerAgeStep(page, subtractYears(getJapanDate(), 17));
  await pressContinue(page);
  await captureScreen(page, 'registration-age-refused');

  await page.getByRole('button', { name: 'Close' }).click();
  await captureScreen(page, 'registration-leave');
  await page.getByRole('button', { name: 'Stay' }).click();

  await page.getByRole('button', { name: /^Date of birth/ }).click();
  await pickDate(page, '1999-04-01');
  await captureVariants(page, 'registration-age');
  await pressContinue(page);

  const nicknameInput = page.getByRole('textbox', { name: 'Nickname' });
  await nicknameInput.fill('A nickname that is too long');
  await pressContinue(page);
  await captureScreen(page, 'registration-nickname-long-text');
  await nicknameInput.fill('Hana');
  await captureVariants(page, 'registration-nickname');
  await pressContinue(page);

  await answerBasicsStep(page);
  await captureVariants(page, 'registration-basics');
  await page.getByRole('button', { name: /^Where you live/ }).click();
  await captureVariants(page, 'registration-prefectures');
  await page.getByRole('checkbox', { name: 'Tokyo' }).click();
  await pressContinue(page);

  await toggleTags(page, [
    'Take it slow',
    'Honest talk',
    'Cats',
    'Hiking',
    'Films',
    'Cafés',
    'Cooking',
  ]);
  await page
    .getByRole('heading', { name: /love doing/ })
    .scrollIntoViewIfNeeded();
  await captureVariants(page, 'registration-tags');
  await pressContinue(page);

  await page.getByRole('radio', { name: 'Dating' }).click();
  await captureVariants(page, 'registration-purpose');
  await captureOffline(page, 'registration');
  await captureLoadingAndError(page, 'registration', {
    path: /^\/catalog$/,
    openScreen: () => page.getByText('1 of 5').waitFor(),
  });
});

test('legal document', async ({ openApp }) => {
  const page = await openApp();
  const openScreen = (): Promise<void> =>
    page.getByRole('button', { name: 'Read the Privacy Policy' }).click();
  await openScreen();
  await page.getByText('In short').waitFor();
  await captureVariants(page, 'legal-document');
  await captureLoadingAndError(page, 'legal-document', {
    path: /^\/legal-documents/,
    openScreen,
  });
});

for (const status of ['suspended', 'removed'] as const) {
  test(`${status} account`, async ({ openApp }) => {
    const page = await openApp(await createMember({ status }));
    await page.getByRole('button', { name: 'Appeal this decision' }).waitFor();
    await captureVariants(page, `account-${status}`);
  });
}
