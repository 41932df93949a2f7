import type { Locator, Page } from '@playwright/test';
import { HOBBY_PICTURES } from '../../server/dev/demo/sample-images/hobby-pictures';
import { drawIdPicture } from '../../server/dev/demo/sample-images/id-picture';

export const ID_PICTURE = drawIdPicture('1996-04-12');
export const HOBBY_PICTURE = String(HOBBY_PICTURES[0]);

/** Returns `svg` as a PNG file. */
export async function renderPicture(page: Page, svg: string): Promise<Buffer> {
  const dataUri = await page.evaluate(async source => {
    const image = new Image();
    image.src = `data:image/svg+xml,${encodeURIComponent(source)}`;
    await image.decode();
    const canvas = document.createElement('canvas');
    canvas.width = image.width;
    canvas.height = image.height;
    canvas.getContext('2d')?.drawImage(image, 0, 0);
    return canvas.toDataURL();
  }, svg);
  return Buffer.from(dataUri.replace(/^.*,/, ''), 'base64');
}

/** Presses "Choose from library" and answers the image picker with `svg`. */
export async function chooseFromLibrary(
  page: Page,
  svg: string,
): Promise<void> {
  const buffer = await renderPicture(page, svg);
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'picture.png', mimeType: 'image/png', buffer });
}

/** Drags from the center of `target` by the given distance in points. */
export async function dragBy(
  target: Locator,
  dx: number,
  dy: number,
): Promise<void> {
  const { mouse } = target.page();
  const { x, y, width, height } = await getBounds(target);
  await mouse.move(x + width / 2, y + height / 2);
  await mouse.down();
  await mouse.move(x + width / 2 + dx, y + height / 2 + dy, { steps: 20 });
  await mouse.up();
}

/** Moves two fingers apart from the point (x, y). */
export async function pinchOut(
  page: Page,
  { x, y }: { x: number; y: number },
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let distance = 20; distance <= 100; distance += 5) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { id: 0, x, y: y - distance },
        { id: 1, x, y: y + distance },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

export function getBounds(target: Locator): Promise<DOMRect> {
  return target.evaluate(element => element.getBoundingClientRect().toJSON());
}
