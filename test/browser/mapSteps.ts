import { expect, type Page } from '@playwright/test';

export function getMarker(page: Page, name: string) {
  return page.getByLabel(`${name} marker`, { exact: true });
}

export async function openMapTab(page: Page) {
  await page.getByRole('tab', { name: 'Map' }).click();
}

/** Holds the pointer at a point of the viewport until a sheet opens. */
export async function longPressMap(page: Page, x: number, y: number) {
  await page.getByLabel('Map of the link').hover({ position: { x, y } });
  await page.mouse.down();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.mouse.up();
}

/** Drags a marker with a finger. Playwright's own touch API can only tap. */
export async function dragMarker(page: Page, name: string, offset: { x: number; y: number }) {
  const stepCount = 10;
  // Waits until the map has been fitted and the marker is still.
  await getMarker(page, name).hover();
  const { x, y, width, height } = (await getMarker(page, name).boundingBox())!;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step += 1) {
    const fraction = step / stepCount;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: x + width / 2 + offset.x * fraction, y: y + height / 3 + offset.y * fraction },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
