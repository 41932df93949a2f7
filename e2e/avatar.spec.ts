import type { Page } from '@playwright/test';
import { callApi, createMember, type TestMember } from './support/api';
import { openDressUp } from './support/avatar';
import { expect, test } from './support/fixtures';

type Avatar = {
  avatar_hash: string;
  body: { eyes: string };
  equipped: { top?: string };
};

function getAvatar(member: TestMember): Promise<Avatar> {
  return callApi(member, `GET /members/${member.id}/avatar`);
}

async function equipAnotherTop(page: Page): Promise<void> {
  await page
    .getByRole('radio', { checked: false })
    .filter({ has: page.locator('img') })
    .first()
    .click();
}

test('a new member creates an avatar and arrives at Search', async ({
  openApp,
}) => {
  const member = await createMember({ has_avatar: false });
  const page = await openApp(member);

  await page.getByRole('tab', { name: 'Face' }).click();
  await page.getByRole('button', { name: 'Eyes' }).click();
  await page.getByRole('radio', { name: 'Gentle' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('tab', { name: 'Search' })).toBeVisible();
  expect((await getAvatar(member)).body.eyes).toBe('gentle');
});

test('acceptance 12: a saved top shows on the search card after a refresh', async ({
  openApp,
}) => {
  const attributes = {
    prefecture: 'shimane',
    tags: ['jazz', 'camping', 'gaming', 'books', 'films'],
  };
  const member = await createMember({ ...attributes, nickname: 'Dresser' });
  const viewerPage = await openApp(await createMember(attributes));
  const getCardImage = ({ avatar_hash }: Avatar) =>
    viewerPage.locator(`img[src$="/${avatar_hash}/card"]`);
  const before = await getAvatar(member);
  await expect(getCardImage(before)).toBeAttached();

  const page = await openApp(member);
  await openDressUp(page);
  await equipAnotherTop(page);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('tab', { name: 'Me' })).toBeVisible();
  await viewerPage.reload();

  const after = await getAvatar(member);
  expect(after.equipped.top).not.toBe(before.equipped.top);
  await expect(getCardImage(after)).toHaveJSProperty('naturalWidth', 540);
  await expect(getCardImage(before)).toHaveCount(0);
});

test('leaving with unsaved changes asks first, and discarding keeps the saved avatar', async ({
  openApp,
}) => {
  const member = await createMember();
  const before = await getAvatar(member);
  const page = await openApp(member);
  await openDressUp(page);
  await equipAnotherTop(page);

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByRole('tab', { name: 'Me' })).toBeVisible();
  expect(await getAvatar(member)).toEqual(before);
});

for (const { direction, distance, layerName } of [
  { direction: 'left', distance: -120, layerName: 'rig-hands-open-right_hand' },
  { direction: 'right', distance: 120, layerName: 'rig-effects-sleep-effect' },
]) {
  test(`swiping ${direction} over the figure shows the adjacent motion`, async ({
    openApp,
  }) => {
    const page = await openApp(await createMember({ has_avatar: false }));
    const figure = page.getByTestId('live-avatar');
    await figure.waitFor();
    const { x, y } = await figure.evaluate(element => {
      const { left, top, width, height } = element.getBoundingClientRect();
      return { x: left + width / 2, y: top + height / 2 };
    });

    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x + distance, y, { steps: 6 });
    await page.mouse.up();

    await expect(page.getByTestId(`layer-${layerName}`)).toBeAttached();
  });
}

async function countMotionFrames(page: Page): Promise<number> {
  await page.getByRole('button', { name: 'Pose', exact: true }).click();
  await page.getByTestId('layer-rig-hands-open-right_hand').waitFor();
  // During a crossfade, the previous pose is a second figure.
  await expect(page.getByTestId(/^layer-face-.*-face-head$/)).toHaveCount(1);
  return page.getByTestId('live-avatar').evaluate(async avatar => {
    const distinctFrames = new Set<string>();
    for (let index = 0; index < 20; index += 1) {
      await new Promise(requestAnimationFrame);
      distinctFrames.add(avatar.innerHTML);
    }
    return distinctFrames.size;
  });
}

test('a motion moves the joints', async ({ openApp }) => {
  const page = await openApp(await createMember({ has_avatar: false }), {
    reducedMotion: 'no-preference',
  });

  expect(await countMotionFrames(page)).toBeGreaterThan(2);
});

test('reduced motion keeps the figure still', async ({ openApp }) => {
  const page = await openApp(await createMember({ has_avatar: false }), {
    reducedMotion: 'reduce',
  });

  expect(await countMotionFrames(page)).toBeLessThanOrEqual(2);
});
