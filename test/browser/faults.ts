import type { Page } from '@playwright/test';

export const TERRAIN_URL_PATTERN = /\/(elevation|profile)\?/;

/** Responds 202, as the server does during a download, so that the app keeps polling `url`. */
export async function stubPendingResponse(page: Page, url: string | RegExp) {
  await page.route(url, (route) => route.fulfill({ status: 202, json: { retryAfterS: 1 } }));
}

/** Makes every write to `localStorage` throw, until the next navigation. */
export async function failStorageWrites(page: Page) {
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Simulated storage write failure');
    };
  });
}
