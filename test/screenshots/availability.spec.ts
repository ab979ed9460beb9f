import type { Page } from '@playwright/test';

import { captureScreen } from '@/test/browser/capture';
import { stubPendingResponse, TERRAIN_URL_PATTERN } from '@/test/browser/faults';
import { expect, test } from '@/test/browser/fixtures';
import { fillFields, openSampleLink } from '@/test/browser/steps/calculator';
import { getButton } from '@/test/browser/steps/links';

async function openSampleLinkWithoutTerrain(page: Page) {
  await page.goto('/');
  await getButton(page, 'Open a sample link').click();
}

async function setThreshold(page: Page, text: string) {
  await getButton(page, /^Threshold and target/).click();
  await fillFields(page, { 'Receiver threshold': text });
  await getButton(page, 'Done').click();
  await page.getByText('Over an average year').scrollIntoViewIfNeeded();
}

test('target met, target missed, both bounds, and no margin', async ({ page }) => {
  await openSampleLink(page);
  await getButton(page, /^Availability/).click();
  await expect(page.getByText('Capacity', { exact: true })).toBeVisible();
  await captureScreen(page, 'availability');

  await setThreshold(page, '-70');
  await captureScreen(page, 'availability-below-target', { height: 1850 });

  await setThreshold(page, '-115');
  await captureScreen(page, 'availability-bound');

  await setThreshold(page, '-44.5');
  await captureScreen(page, 'availability-upper-bound');

  await setThreshold(page, '-40');
  await captureScreen(page, 'availability-no-margin');
});

test('no path, then a blocked path', async ({ page }) => {
  await page.goto('/availability');
  await expect(page.getByText('No path yet')).toBeVisible();
  await captureScreen(page, 'availability-empty');

  await openSampleLink(page);
  await fillFields(page, { 'Site A antenna height': '0', 'Site B antenna height': '0' });
  await getButton(page, /^Availability/).click();
  await captureScreen(page, 'availability-blocked');
});

test('no climate, then no threshold', async ({ page }) => {
  await page.route(/\/climate\?/, (route) => route.abort());
  await openSampleLink(page);
  await getButton(page, /^Availability/).click();
  await expect(page.getByText('Climate unavailable')).toBeVisible();
  await captureScreen(page, 'availability-offline');

  await getButton(page, 'Enter the climate').click();
  await captureScreen(page, 'availability-climate');
  await getButton(page, 'Done').click();

  await getButton(page, /^Example radio/).click();
  await getButton(page, 'Remove from this link').click();
  await getButton(page, 'Remove radio').click();
  await getButton(page, 'Back').click();
  await page.getByText('Over an average year').scrollIntoViewIfNeeded();
  await captureScreen(page, 'availability-no-threshold');
});

for (const [name, urlPattern, title] of [
  ['climate', /\/climate\?/, 'Loading the climate…'],
  ['terrain', TERRAIN_URL_PATTERN, 'Loading terrain…'],
] as const) {
  test(`${name} loading`, async ({ page }) => {
    // A 202 keeps the app polling, whereas an unanswered request would time out during the capture.
    await stubPendingResponse(page, urlPattern);
    await openSampleLinkWithoutTerrain(page);
    await getButton(page, /^Availability/).click();
    await expect(page.getByText(title).last()).toBeVisible();
    await captureScreen(page, `availability-${name}-loading`);
  });
}

test('no elevations, then typed elevations without a profile', async ({ page }) => {
  await page.route(TERRAIN_URL_PATTERN, (route) => route.abort());
  await openSampleLinkWithoutTerrain(page);
  await getButton(page, /^Availability/).click();
  await expect(page.getByText('Ground elevations missing')).toBeVisible();
  await captureScreen(page, 'availability-no-elevation');

  await getButton(page, 'Open the Calculator').click();
  await fillFields(page, { 'Site A ground elevation': '460', 'Site B ground elevation': '410' });
  await getButton(page, /^Availability/).click();
  await captureScreen(page, 'availability-terrain-unchecked');
});

test('an invalid field and an invalid target', async ({ page }) => {
  await openSampleLink(page);
  await getButton(page, 'More for the radio').click();
  await fillFields(page, { 'Transmit power': '99', 'Target availability': '100' });
  await getButton(page, /^Availability/).click();
  await captureScreen(page, 'availability-invalid');
});

test('the fields behind More', async ({ page }) => {
  await openSampleLink(page);
  await getButton(page, 'More for site B').click();
  await getButton(page, 'More for the radio').click();
  await fillFields(page, { 'Site B datasheet gain': '39.4', 'Site B antenna diameter': '0.9' });
  await page.getByLabel('More for site B').evaluate((button) => button.scrollIntoView());
  await captureScreen(page, 'availability-fields', { height: 1850 });

  await getButton(page, /^Availability/).click();
  await captureScreen(page, 'availability-unused-gain');
});

test('radio library and editor', async ({ page }) => {
  await openSampleLink(page);
  await getButton(page, 'More for the radio').click();
  await getButton(page, /^Example radio/).click();
  await captureScreen(page, 'radios-empty');

  await getButton(page, 'Add a radio').click();
  await getButton(page, 'Save radio').click();
  await captureScreen(page, 'radios-editor-errors');

  await fillFields(page, {
    'Radio name': 'Long-haul split-mount unit, 18 GHz, 56 MHz, high power, XPIC',
  });
  await getButton(page, 'Paste a table').click();
  await fillFields(page, { 'Table of modes': 'QPSK 40 80 -85\n16 QAM 80 160 -78' });
  await captureScreen(page, 'radios-paste-error');
  await fillFields(page, {
    'Table of modes': 'QPSK 80 -85 23\n16 QAM 160 -78 21\n4096 QAM 1080.5 -49.5 16.5',
  });
  await captureScreen(page, 'radios-paste');

  await getButton(page, 'Use these modes').click();
  await captureScreen(page, 'radios-editor');
  await getButton(page, /^4096 QAM/).click();
  await captureScreen(page, 'radios-mode');

  await getButton(page, 'Done').click();
  await getButton(page, 'Save radio').click();
  await captureScreen(page, 'radios');
});
