import { expect, type Page } from '@playwright/test';

import { dragFinger } from './touch';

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

export async function dragMarker(page: Page, name: string, offset: { x: number; y: number }) {
  // Waits until the map has been fitted and the marker is still.
  await getMarker(page, name).hover();
  const { x, y, width, height } = (await getMarker(page, name).boundingBox())!;
  await dragFinger(page, { start: { x: x + width / 2, y: y + height / 3 }, offset });
}
