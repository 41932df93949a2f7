import { calculateAge, getJapanDate, subtractYears } from '../src/utils/age';
import { callApi, createMember, getSignInCode, signIn } from './support/api';
import { setSwitch } from './support/device';
import { expect, test } from './support/fixtures';
import {
  acceptDocuments,
  answerAgeStep,
  completeRegistration,
  createEmailAddress,
  pressContinue,
  requestCode,
  signInWithCode,
} from './support/onboarding';

test('acceptance 1: a date of birth 17 years ago is refused with an age message', async ({
  openApp,
}) => {
  const page = await openApp();
  await signInWithCode(page, createEmailAddress());

  await answerAgeStep(page, subtractYears(getJapanDate(), 17));
  await pressContinue(page);

  await expect(page.getByRole('alert')).toHaveText(
    'Sorry, you must be 18 or over to join Yuito.',
  );
  await expect(page.getByText('1 of 5')).toBeVisible();
});

test('a new member registers with the answers that they gave', async ({
  openApp,
}) => {
  const identifier = createEmailAddress();
  const page = await openApp();
  await signInWithCode(page, identifier);

  await completeRegistration(page, 'はな');

  await expect(page.getByText('5 of 5')).toBeHidden();
  expect(await callApi(await signIn(identifier), 'GET /me')).toMatchObject({
    is_registered: true,
    nickname: 'はな',
    age: calculateAge('1996-04-12'),
    prefecture: 'tokyo',
    gender: 'female',
    purpose: 'dating',
    tags: ['cooking', 'hiking', 'cats'],
  });
});

test('a double click on Continue does not submit the next step', async ({
  openApp,
}) => {
  const page = await openApp();
  await signInWithCode(page, createEmailAddress());
  await answerAgeStep(page);
  await pressContinue(page);
  await page.getByText('2 of 5').waitFor();

  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });

  await page.evaluate(() => new Promise(requestAnimationFrame));
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('an interrupted registration resumes with its answers', async ({
  openApp,
}) => {
  const page = await openApp();
  await signInWithCode(page, createEmailAddress());
  await answerAgeStep(page);
  await pressContinue(page);
  await page.getByRole('textbox', { name: 'Nickname' }).fill('Hana');
  await pressContinue(page);

  await page.reload();

  await expect(page.getByText('3 of 5')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('textbox', { name: 'Nickname' })).toHaveValue(
    'Hana',
  );
});

test('a member signs in with a mobile number typed in full-width digits', async ({
  openApp,
}) => {
  await createMember({ identifier: '09012345678' });
  const page = await openApp();

  await signInWithCode(page, '０９０－１２３４－５６７８');

  await expect(page.getByRole('tab', { name: 'Search' })).toBeVisible();
});

test('the correct code signs in after a wrong one was refused', async ({
  openApp,
}) => {
  const { identifier } = await createMember();
  const page = await openApp();
  await requestCode(page, identifier);
  const code = await getSignInCode(identifier);

  await page
    .getByLabel('6-digit code')
    .fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code isn’t right');
  await page.getByLabel('6-digit code').pressSequentially(code);

  await expect(page.getByRole('tab', { name: 'Search' })).toBeVisible();
});

test('Retry sends the code once the server is reachable again', async ({
  openApp,
}) => {
  const page = await openApp();
  await page.getByRole('tab', { name: 'E-mail' }).click();
  await page.getByRole('textbox').fill(createEmailAddress());
  await acceptDocuments(page);
  await setSwitch(page, 'offline', true);
  await page.getByRole('button', { name: 'Send my code' }).click();
  await expect(page.getByText('We can’t reach Yuito')).toBeVisible();

  await setSwitch(page, 'offline', false);
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByLabel('6-digit code')).toBeVisible();
});

for (const [status, title] of [
  ['suspended', 'Your account is suspended'],
  ['removed', 'Your account has been removed'],
] as const) {
  test(`a ${status} member sees their status after a correct code`, async ({
    openApp,
  }) => {
    const { identifier } = await createMember({ status });
    const page = await openApp();

    await signInWithCode(page, identifier);

    await expect(page.getByRole('heading', { name: title })).toBeVisible();
  });
}

test('the terms are readable before signing in', async ({ openApp }) => {
  const page = await openApp();

  await page.getByRole('button', { name: 'Read the Terms of Use' }).click();

  await expect(
    page.getByRole('heading', { name: '2. Who can join' }),
  ).toBeVisible();
});

test('dragging the header of the prefecture sheet down closes it', async ({
  openApp,
}) => {
  const page = await openApp();
  await signInWithCode(page, createEmailAddress());
  await answerAgeStep(page);
  await pressContinue(page);
  await page.getByRole('textbox', { name: 'Nickname' }).fill('Hana');
  await pressContinue(page);
  await page.getByRole('button', { name: /^Where you live/ }).click();
  const sheetTitle = page.getByRole('heading', { name: 'Choose a prefecture' });

  await sheetTitle.hover();
  await page.mouse.down();
  await page.mouse.move(200, 500, { steps: 5 });
  await page.mouse.up();

  await expect(sheetTitle).toBeHidden();
});

test('the whole welcome form fits a 320 × 568 screen', async ({ openApp }) => {
  const page = await openApp(undefined, {
    viewport: { width: 320, height: 568 },
  });

  await expect(page.getByText(/guarantee a match/)).toBeInViewport({
    ratio: 1,
  });
});

test('the first registration step shows its checkbox on a 320 × 568 screen', async ({
  openApp,
}) => {
  const page = await openApp(undefined, {
    viewport: { width: 320, height: 568 },
  });

  await signInWithCode(page, createEmailAddress());

  await expect(
    page.getByRole('checkbox', { name: /not a high-school student/ }),
  ).toBeInViewport({ ratio: 1 });
});
