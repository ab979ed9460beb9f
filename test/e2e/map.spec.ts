import type { Page } from '@playwright/test';
import { getDistance, getGreatCircleBearing } from 'geolib';

import { expect, test } from '@/test/browser/fixtures';
import { getField, openSampleLink } from '@/test/browser/steps/calculator';
import { getButton, saveDraftAs } from '@/test/browser/steps/links';
import { dragMarker, longPressMap, openMapTab } from '@/test/browser/steps/map';

const SAMPLE_SITE_A = { lat: 36.26667, lng: -84.16667 };

/** geolib measures on a sphere of the equatorial radius, and the app on one of the mean radius. */
const RADIUS_RATIO = 6371.0088 / 6378.137;

async function readNumberField(page: Page, label: string) {
  return Number((await getField(page, label).inputValue()).replace('−', '-'));
}

async function readFigure(page: Page, label: RegExp) {
  return parseFloat(await page.getByLabel(label).first().innerText());
}

test('check 11: dragging marker B updates its coordinates and the results', async ({ page }) => {
  await openSampleLink(page);
  const initialElevationM = await readNumberField(page, 'Site B ground elevation');
  await openMapTab(page);

  await dragMarker(page, 'Site B', { x: -150, y: 90 });

  await expect(page.getByRole('tab', { name: 'Calculator', selected: true })).toBeVisible();
  const siteB = {
    lat: await readNumberField(page, 'Site B latitude'),
    lng: await readNumberField(page, 'Site B longitude'),
  };
  expect(siteB.lat).toBeLessThan(36.36);
  expect(siteB.lng).toBeLessThan(-84.15);
  const expectedDistanceKm = (getDistance(SAMPLE_SITE_A, siteB) * RADIUS_RATIO) / 1000;
  await expect.poll(() => readFigure(page, /^Distance: /)).toBeCloseTo(expectedDistanceKm, 1);
  await expect
    .poll(() => readFigure(page, /^Azimuth A→B: /))
    .toBeCloseTo(getGreatCircleBearing(SAMPLE_SITE_A, siteB), 1);
  await expect(getField(page, 'Site B ground elevation')).toHaveValue(/\d/);
  expect(await readNumberField(page, 'Site B ground elevation')).not.toBe(initialElevationM);
});

test('Undo restores a dragged site while offline', async ({ page, context }) => {
  await openSampleLink(page);
  await expect(getField(page, 'Site B ground elevation')).toHaveValue(/\d/);
  const initialElevation = await getField(page, 'Site B ground elevation').inputValue();
  await openMapTab(page);
  await context.setOffline(true);
  await dragMarker(page, 'Site B', { x: -150, y: 90 });
  await expect(getField(page, 'Site B ground elevation')).toHaveValue('');

  await getButton(page, 'Undo').click();

  await expect(getField(page, 'Site B latitude')).toHaveValue('36.37167');
  await expect(getField(page, 'Site B ground elevation')).toHaveValue(initialElevation);
  await openMapTab(page);
  await expect(getButton(page, 'Path profile, 12.19 km · 16.72°, Path clear')).toBeVisible();
});

test('two long presses plan a link, whose card opens the profile', async ({ page }) => {
  await page.goto('/map');

  await longPressMap(page, 100, 500);
  await page.getByRole('menuitem', { name: 'Set Site A here' }).click();
  await expect(page.getByText('Now set Site B')).toBeVisible();
  await longPressMap(page, 290, 220);
  await page.getByRole('menuitem', { name: 'Set Site B here' }).click();
  await page.getByRole('button', { name: /Path (clear|marginal|blocked)$/ }).click();

  await expect(page).toHaveURL('/profile');
});

test('a landmark of a saved link survives a reload', async ({ page }) => {
  await openSampleLink(page);
  await saveDraftAs(page, 'Ridge – Water tower');
  await openMapTab(page);

  await longPressMap(page, 300, 450);
  await page.getByRole('menuitem', { name: 'Landmark for Site A' }).click();
  await getField(page, 'Name').fill('Church tower');
  await getButton(page, 'Save landmark').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();

  await expect(page.getByLabel('Landmark A: Church tower')).toBeVisible();
});
