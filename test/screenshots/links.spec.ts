import type { Page } from '@playwright/test';

import { API_URL } from '@/dev/addresses';
import { captureScreen } from '@/test/browser/capture';
import { failStorageWrites } from '@/test/browser/faults';
import { expect, test } from '@/test/browser/fixtures';
import { getField, openSampleLink } from '@/test/browser/steps/calculator';
import {
  createSampleVariant,
  getButton,
  getLinkRow,
  saveDraftAs,
  seedLinks,
  seedStorage,
  swipeLeft,
} from '@/test/browser/steps/links';
import { createLinkEntries, type LinkSeed } from '@/test/fixtures/linkRecords';
import { createLinkContents } from '@/test/fixtures/links';

const HOUR_MS = 3_600_000;
const LONG_NAME = 'Cumberland Mountain relay north – Jacksboro exchange rooftop';
const SYNCED = { ownerId: 'owner', isSynced: true };

const LINKS: LinkSeed[] = [
  { ...createSampleVariant('Ridge – Water tower'), ownerId: 'owner' },
  {
    ...createSampleVariant('Hill–Tower', { lat: 36.19833, lng: -84.23056 }),
    ...SYNCED,
    ageMs: 0.2 * HOUR_MS,
  },
  { ...createSampleVariant('Quarry backhaul'), clutterHeightM: 18, ...SYNCED, ageMs: 24 * HOUR_MS },
  { ...createSampleVariant('Depot, option 2', { lat: 36.3, lng: -84.35 }), ageMs: 120 * HOUR_MS },
  { ...createSampleVariant(LONG_NAME, { lat: 36.29, lng: -84.11 }), ageMs: 500 * HOUR_MS },
  {
    ...createSampleVariant('Lake crossing', { lat: 39, lng: -83 }),
    ownerId: 'owner',
    ageMs: 9000 * HOUR_MS,
  },
];

function failProfileRequests(page: Page, status: number, code: string) {
  return page.route(`${API_URL}/profile?*`, (route) => route.fulfill({ status, json: { code } }));
}

test('list, swipe, menus and search', async ({ page }) => {
  await seedLinks(page, LINKS);
  await page.goto('/links');
  await expect(page.getByRole('radio', { name: 'Not checked, 1' })).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureScreen(page, 'links-list');

  await swipeLeft(page, getLinkRow(page, 'Quarry backhaul'));
  await captureScreen(page, 'links-swipe');

  await getButton(page, `Actions for ${LONG_NAME}`).click();
  await captureScreen(page, 'links-row-menu');
  await page.getByRole('menuitem', { name: 'Delete' }).click();
  await captureScreen(page, 'links-delete');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Actions for Hill–Tower').click();
  await page.getByRole('menuitem', { name: 'Rename' }).click();
  await getField(page, 'Name').fill('lake crossing');
  await captureScreen(page, 'links-rename');
  await getButton(page, 'Cancel').click();

  await page.getByRole('radio', { name: /^Clear/ }).click();
  await getButton(page, 'Sort').click();
  await captureScreen(page, 'links-sort');
  await getButton(page, 'Cancel').click();

  await getField(page, 'Search links').fill('harbour');
  await captureScreen(page, 'links-no-match');
});

test('no links', async ({ page }) => {
  await page.goto('/links');
  await expect(page.getByText(/^No saved links yet/)).toBeVisible();
  await captureScreen(page, 'links-empty');
  await getButton(page, 'Import and export').click();
  await captureScreen(page, 'links-empty-menu');
});

test('terrain loading, canceled and offline', async ({ page }) => {
  await seedLinks(page, LINKS);
  await page.route(`${API_URL}/profile?*bLat=36.{3,29}&*`, (route) =>
    route.fulfill({ status: 202, json: { retryAfterS: 1 } }),
  );
  await page.goto('/links');
  await expect(page.getByText(/4\sof\s6/)).toBeVisible();
  await captureScreen(page, 'links-loading');

  await getButton(page, 'Cancel loading terrain').click();
  await expect(page.getByText(/^Terrain loading stopped/)).toBeVisible();
  await captureScreen(page, 'links-canceled');

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await getButton(page, 'Resume').click();
  await expect(page.getByText(/^Terrain is still to load/)).toBeVisible();
  await captureScreen(page, 'links-offline');
});

test('terrain rate-limited and unavailable', async ({ page }) => {
  await seedLinks(page, LINKS);
  await failProfileRequests(page, 503, 'terrain_unavailable');
  await page.goto('/links');
  await expect(page.getByText(/^Terrain is unavailable/)).toBeVisible();
  await captureScreen(page, 'links-unavailable');

  await failProfileRequests(page, 429, 'rate_limited');
  await getButton(page, 'Try again').click();
  await expect(page.getByText(/^The server asked for a pause/)).toBeVisible();
  await captureScreen(page, 'links-rate-limited');
});

test('terrain that cannot be stored', async ({ page }) => {
  await seedLinks(page, LINKS);
  await page.addInitScript(() => {
    Cache.prototype.put = () => Promise.reject(new Error('Simulated file write failure'));
  });
  await page.goto('/links');
  await expect(page.getByText(/^Terrain could not be stored/)).toBeVisible();
  await captureScreen(page, 'links-write-failed');
});

test('verdicts being computed after a change of the k-factor', async ({ page }) => {
  await seedLinks(page, LINKS);
  await page.goto('/links');
  await expect(page.getByRole('radio', { name: 'Not checked, 1' })).toBeVisible();
  await page.getByRole('radio', { name: /^Clear/ }).click();
  await page.evaluate(() => {
    Cache.prototype.match = () => new Promise(() => {});
  });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getField(page, 'k-factor').fill('1');
  await page.getByRole('tab', { name: 'Links' }).click();
  await expect(page.getByText('Checking paths…')).toBeVisible();
  await captureScreen(page, 'links-checking-filtered');

  await page.getByRole('radio', { name: /^All/ }).click();
  await captureScreen(page, 'links-checking');
});

test('the limit of 500 links', async ({ page }) => {
  await seedLinks(page, createLinkContents(500));
  await openSampleLink(page);
  await getButton(page, 'Save').click();
  await getButton(page, 'Save link').click();
  await expect(page.getByText(/^You can keep up to 500/)).toBeVisible();
  await captureScreen(page, 'save-limit');
});

test('unreadable record and refused upload', async ({ page }) => {
  const entries = createLinkEntries([{ ...LINKS[0], rejection: 'limitReached' }, LINKS[4]]);
  await seedStorage(page, [...entries, ['link/truncated', '{"vers']]);
  await page.goto('/links');
  await expect(getLinkRow(page, 'Ridge – Water tower')).toContainText('Clear');
  await captureScreen(page, 'links-unreadable');
});

test('save sheet', async ({ page }) => {
  await seedLinks(page, LINKS.slice(1, 3));
  await openSampleLink(page);
  await getButton(page, 'Save').click();
  await captureScreen(page, 'save-new');
  await getField(page, 'Name').fill(`${LONG_NAME} 2`);
  await captureScreen(page, 'save-name-too-long');
  await getField(page, 'Name').fill('Quarry backhaul');
  await captureScreen(page, 'save-name-in-use');
  await getButton(page, 'Cancel').click();

  await saveDraftAs(page, LONG_NAME);
  await captureScreen(page, 'save-done');
  await expect(page.getByText(/^Saved “/)).toBeHidden();
  await getButton(page, 'Save').click();
  await failStorageWrites(page);
  await getButton(page, 'Overwrite').click();
  await captureScreen(page, 'save-failed');
});
