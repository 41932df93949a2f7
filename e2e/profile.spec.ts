import type { Locator, Page } from '@playwright/test';
import { callApi, createMember, type TestMember } from './support/api';
import { openTab, setSwitch } from './support/device';
import { expect, type OpenApp, test } from './support/fixtures';
import {
  chooseFromLibrary,
  dragBy,
  getBounds,
  HOBBY_PICTURE,
  ID_PICTURE,
  pinchOut,
} from './support/images';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function openMenuRow(openApp: OpenApp, member: TestMember, name: RegExp) {
  const page = await openApp(member);
  await openTab(page, 'Me');
  await getButton(page, name).click();
  return page;
}

async function openMaskingTool(openApp: OpenApp) {
  const member = await createMember({ is_verified: false });
  const page = await openMenuRow(openApp, member, /^Age verification/);
  await chooseFromLibrary(page, ID_PICTURE);
  await getButton(page, 'Add a box').click();
  return page;
}

/** Returns the brightness, from 0 to 255, at a position given as fractions of the image. */
function readBrightness(image: Locator, x: number, y: number) {
  return image.evaluate(
    async (element: HTMLImageElement, position) => {
      await element.decode();
      const context = new OffscreenCanvas(1, 1).getContext('2d');
      context?.drawImage(
        element,
        -position.x * element.naturalWidth,
        -position.y * element.naturalHeight,
        element.naturalWidth,
        element.naturalHeight,
      );
      return context?.getImageData(0, 0, 1, 1).data[1];
    },
    { x, y },
  );
}

test('an edited profile is saved, and its new text waits for review', async ({
  openApp,
}) => {
  const member = await createMember();
  const page = await openMenuRow(openApp, member, /^Edit profile/);

  await page.getByRole('textbox', { name: 'Nickname' }).fill('Momo');
  await page.getByRole('textbox', { name: 'About you' }).fill('I bake bread.');
  await page.getByRole('radio', { name: 'Marriage' }).click();
  await page.getByRole('textbox', { name: 'Height' }).fill('１６２');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: /^Momo/ })).toBeVisible();
  await expect(getButton(page, /^Edit profile/)).toContainText('2 in review');
  expect(await callApi(member, 'GET /me/profile')).toMatchObject({
    intro: 'I bake bread.',
    purpose: 'marriage',
    published: { intro: '', detail: { height: 162 } },
  });
});

test('a phone number is refused at its field and stays in the input', async ({
  openApp,
}) => {
  const page = await openMenuRow(
    openApp,
    await createMember(),
    /^Edit profile/,
  );
  const job = page.getByRole('textbox', { name: 'Job' });

  await job.fill('０９０－０１２３－４５６７');
  await getButton(page, 'Save').click();

  await expect(
    page.getByText('Please remove the phone number or e-mail address.'),
  ).toBeVisible();
  await expect(job).toHaveValue('０９０－０１２３－４５６７');
  await expect(job).toBeFocused();
});

test('saving a flagged nickname says that it waits for approval', async ({
  openApp,
}) => {
  const page = await openMenuRow(
    openApp,
    await createMember(),
    /^Edit profile/,
  );

  await page.getByRole('textbox', { name: 'Nickname' }).fill('@example_01');
  await getButton(page, 'Save').click();

  await expect(
    page.getByText(/^Saved. Others see your new text/),
  ).toBeVisible();
});

test('leaving the editor with changes asks first', async ({ openApp }) => {
  const page = await openMenuRow(
    openApp,
    await createMember(),
    /^Edit profile/,
  );
  const intro = page.getByRole('textbox', { name: 'About you' });
  await intro.fill('Draft');

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(intro).toHaveValue('Draft');

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await expect(intro).toBeHidden();
});

test('a failed upload is retried, and the photo can then be deleted', async ({
  openApp,
}) => {
  const page = await openMenuRow(openApp, await createMember(), /^Photos/);
  const photo = getButton(page, 'Sub photo 1, In review');

  await getButton(page, 'Add a sub photo').click();
  await setSwitch(page, 'offline', true);
  await chooseFromLibrary(page, HOBBY_PICTURE);
  await expect(page.getByText('Your photo wasn’t uploaded')).toBeVisible();

  await setSwitch(page, 'offline', false);
  await getButton(page, 'Retry').click();
  await expect(photo.locator('img')).toHaveAttribute(
    'src',
    /^data:image\/jpeg/,
  );

  await getButton(page, 'Delete Sub photo 1').click();
  await getButton(page, 'Delete').click();
  await expect(photo).toBeHidden();
});

test('leaving with a failed upload asks first', async ({ openApp }) => {
  const page = await openMenuRow(openApp, await createMember(), /^Photos/);
  await getButton(page, 'Add a sub photo').click();
  await setSwitch(page, 'offline', true);
  await chooseFromLibrary(page, HOBBY_PICTURE);
  await page.getByText('Your photo wasn’t uploaded').waitFor();

  await getButton(page, 'Back').click();

  await expect(page.getByText('Leave without this photo?')).toBeVisible();
});

test('going back from the confirmation keeps the boxes', async ({
  openApp,
}) => {
  const page = await openMaskingTool(openApp);
  await getButton(page, 'Continue').click();
  await getButton(page, 'Submit for review').waitFor();

  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Box 1')).toBeVisible();
});

test('a box is moved, resized and restored by undo', async ({ openApp }) => {
  const page = await openMaskingTool(openApp);
  const box = getButton(page, 'Box 1');
  const initial = await getBounds(box);

  await dragBy(box, 60, 0);
  await expect
    .poll(async () => (await getBounds(box)).x)
    .toBeGreaterThan(initial.x + 50);
  await dragBy(page.getByTestId('mask-handle-bottomRight'), 0, 50);
  await expect
    .poll(async () => (await getBounds(box)).height)
    .toBeGreaterThan(initial.height + 40);

  await getButton(page, 'Undo').click();
  await getButton(page, 'Undo').click();
  await expect.poll(() => getBounds(box)).toEqual(initial);
});

test('the masked ID is flattened, confirmed and submitted', async ({
  openApp,
}) => {
  const page = await openMaskingTool(openApp);

  await getButton(page, 'Continue').click();
  const image = page.getByRole('img', {
    name: 'Your ID photo with the boxes applied',
  });
  expect(await readBrightness(image, 0.45, 0.45)).toBeLessThan(10);
  expect(await readBrightness(image, 0.02, 0.02)).toBeGreaterThan(200);

  await getButton(page, 'Submit for review').click();
  await getButton(page, 'Done').click();
  await expect(getButton(page, /^Age verification/)).toContainText('In review');
});

test('a pinch in the viewer zooms around the fingers', async ({ openApp }) => {
  const page = await openMenuRow(openApp, await createMember(), /^Photos/);
  await getButton(page, 'Add a sub photo').click();
  await chooseFromLibrary(page, HOBBY_PICTURE);
  await getButton(page, 'Sub photo 1, In review').click();
  const photo = page
    .getByRole('dialog')
    .getByRole('img', { name: 'Sub photo' });
  const { width } = await getBounds(photo);
  const focalPoint = { x: 120, y: 400 };

  await pinchOut(page, focalPoint);

  await expect
    .poll(async () => (await getBounds(photo)).width)
    .toBeGreaterThan(width * 1.5);
  const zoomed = await getBounds(photo);
  expect((focalPoint.x - zoomed.x) / zoomed.width).toBeCloseTo(
    focalPoint.x / width,
    1,
  );
});

test('a swipe in the viewer shows the next photo', async ({ openApp }) => {
  const page = await openMenuRow(openApp, await createMember(), /^Photos/);
  for (const number of [1, 2]) {
    await getButton(page, 'Add a sub photo').click();
    await chooseFromLibrary(page, HOBBY_PICTURE);
    await getButton(page, `Sub photo ${number}, In review`).waitFor();
  }
  await getButton(page, 'Sub photo 1, In review').click();
  const viewer = page.getByRole('dialog');
  await expect(viewer).toContainText('1 of 2');

  await dragBy(viewer.getByRole('img', { name: 'Sub photo' }), -150, 0);

  await expect(viewer).toContainText('2 of 2');
});
