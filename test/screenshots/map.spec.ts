import type { Page } from '@playwright/test';

import type { DraftSite } from '@/lib/link/draftPlan';
import { captureScreen } from '@/test/browser/capture';
import { stubPendingResponse, TERRAIN_URL_PATTERN } from '@/test/browser/faults';
import { expect, test } from '@/test/browser/fixtures';
import { getField } from '@/test/browser/steps/calculator';
import { getButton, seedSampleDraft } from '@/test/browser/steps/links';
import { dragMarker, getMarker, longPressMap } from '@/test/browser/steps/map';

const LONG_NAME = 'Cumberland Mountain fire lookout, north-east leg, upper deck';

/** Opens the Map with the sample link, changed by `siteA` and `siteB`. */
async function openMap(
  page: Page,
  { siteA = {} as Partial<DraftSite>, siteB = {} as Partial<DraftSite>, url = '/map' } = {},
) {
  await seedSampleDraft(page, siteA, siteB);
  await page.goto(url);
}

test('a link, its layers and its sheets', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 36.281, longitude: -84.18 });
  await openMap(page);
  await getButton(page, 'Show my position').click();
  await expect(getMarker(page, 'Site B')).not.toBeInViewport();
  await getButton(page, 'Fit to link').click();
  await expect(getMarker(page, 'Critical point')).toBeVisible();
  await captureScreen(page, 'map-satellite');

  await page.getByRole('radio', { name: 'Road' }).click();
  await captureScreen(page, 'map-road');

  await getMarker(page, 'Critical point').click();
  await captureScreen(page, 'map-critical-point');
  await getButton(page, 'Cancel').click();

  await longPressMap(page, 300, 450);
  await captureScreen(page, 'map-long-press');
  await getButton(page, 'Cancel').click();

  await dragMarker(page, 'Site B', { x: -30, y: 20 });
  await captureScreen(page, 'map-drag-undo');
});

test('under a status bar and above a home indicator', async ({ page, context }) => {
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 59, bottom: 34 } });
  await openMap(page);
  await expect(getMarker(page, 'Critical point')).toBeVisible();
  await captureScreen(page, 'map-safe-area');
});

test('a blocked path with long names and a landmark', async ({ page }) => {
  await openMap(page, {
    siteA: { name: LONG_NAME, landmark: { name: LONG_NAME, lat: 36.21, lng: -84.22 } },
    siteB: { name: LONG_NAME, lat: 36.29, lng: -84.33 },
  });
  await expect(page.getByRole('button', { name: /Path blocked$/ })).toBeVisible();
  await captureScreen(page, 'map-blocked');

  await getMarker(page, 'Landmark A').click();
  await captureScreen(page, 'map-landmark-menu');
});

test('a landmark that Align asked for', async ({ page }) => {
  await openMap(page, { url: '/map?landmark=A' });
  await expect(getButton(page, 'Back to Align')).toBeVisible();
  await captureScreen(page, 'map-landmark-request');

  await longPressMap(page, 300, 200);
  await getField(page, 'Name').fill('Church tower');
  await captureScreen(page, 'map-landmark-name');
});

test('no sites', async ({ page }) => {
  await page.goto('/map');
  await expect(page.getByText('No sites yet')).toBeVisible();
  await captureScreen(page, 'map-no-sites');
});

test('one site', async ({ page }) => {
  await openMap(page, { siteB: { lat: undefined } });
  await expect(page.getByText('Now set Site B')).toBeVisible();
  await captureScreen(page, 'map-one-site');
});

test('sites too close', async ({ page }) => {
  await openMap(page, { siteB: { lat: 36.26673, lng: -84.16667 } });
  await expect(page.getByRole('heading', { name: 'The sites are too close' })).toBeVisible();
  await captureScreen(page, 'map-too-close');
});

test('location denied', async ({ page }) => {
  await openMap(page);
  await getButton(page, 'Show my position').click();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await captureScreen(page, 'map-location-denied');
});

test('terrain downloading', async ({ page }) => {
  await stubPendingResponse(page, '**/profile?*');
  await openMap(page);
  await expect(page.getByText('Downloading terrain…')).toBeVisible();
  await captureScreen(page, 'map-downloading');
});

test('across the antimeridian, with terrain unavailable', async ({ page }) => {
  await page.route(TERRAIN_URL_PATTERN, (route) => route.abort());
  await openMap(page, {
    siteA: { name: 'Buca Bay', lat: -16.67, lng: 179.84 },
    siteB: { name: 'Des Voeux Peak', lat: -16.84, lng: -179.97 },
  });
  await expect(page.getByText('Terrain unavailable')).toBeVisible();
  await captureScreen(page, 'map-antimeridian');
});

test('no Google key', async ({ page }) => {
  await openMap(page, { url: '/map?noMapKey' });
  await expect(page.getByRole('button', { name: /Path clear$/ })).toBeVisible();
  await captureScreen(page, 'map-no-key');
});
