import type { Page } from '@playwright/test';

import { fillFields, openSampleLink } from '@/test/browser/calculator';
import { capture } from '@/test/browser/capture';
import { expect, test } from '@/test/browser/fixtures';

const TERRAIN_URL_PATTERN = /\/(elevation|profile)\?/;

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

async function openSampleLinkWithoutTerrain(page: Page) {
  await page.goto('/');
  await pressButton(page, 'Open a sample link');
}

async function setThreshold(page: Page, text: string) {
  await pressButton(page, /^Threshold and target/);
  await fillFields(page, { 'Receiver threshold': text });
  await pressButton(page, 'Done');
  await page.getByText('Over an average year').scrollIntoViewIfNeeded();
}

test('target met, target missed, both bounds, and no margin', async ({ page }) => {
  await openSampleLink(page);
  await pressButton(page, /^Availability/);
  await expect(page.getByText('Capacity', { exact: true })).toBeVisible();
  await capture(page, 'availability');

  await setThreshold(page, '-70');
  await capture(page, 'availability-below-target', { height: 1850 });

  await setThreshold(page, '-115');
  await capture(page, 'availability-bound');

  await setThreshold(page, '-44.5');
  await capture(page, 'availability-upper-bound');

  await setThreshold(page, '-40');
  await capture(page, 'availability-no-margin');
});

test('no path, then a blocked path', async ({ page }) => {
  await page.goto('/availability');
  await expect(page.getByText('No path yet')).toBeVisible();
  await capture(page, 'availability-empty');

  await openSampleLink(page);
  await fillFields(page, { 'Site A antenna height': '0', 'Site B antenna height': '0' });
  await pressButton(page, /^Availability/);
  await capture(page, 'availability-blocked');
});

test('no climate, then no threshold', async ({ page }) => {
  await page.route(/\/climate\?/, (route) => route.abort());
  await openSampleLink(page);
  await pressButton(page, /^Availability/);
  await expect(page.getByText('Climate unavailable')).toBeVisible();
  await capture(page, 'availability-offline');

  await pressButton(page, 'Enter the climate');
  await capture(page, 'availability-climate');
  await pressButton(page, 'Done');

  await pressButton(page, /^Example radio/);
  await pressButton(page, 'Remove from this link');
  await pressButton(page, 'Remove radio');
  await pressButton(page, 'Back');
  await page.getByText('Over an average year').scrollIntoViewIfNeeded();
  await capture(page, 'availability-no-threshold');
});

for (const [name, urlPattern, title] of [
  ['climate', /\/climate\?/, 'Loading the climate…'],
  ['terrain', TERRAIN_URL_PATTERN, 'Loading terrain…'],
] as const) {
  test(`${name} loading`, async ({ page }) => {
    // A 202 keeps the app polling, whereas an unanswered request would time out during the capture.
    await page.route(urlPattern, (route) =>
      route.fulfill({ status: 202, json: { retryAfterS: 1 } }),
    );
    await openSampleLinkWithoutTerrain(page);
    await pressButton(page, /^Availability/);
    await expect(page.getByText(title).last()).toBeVisible();
    await capture(page, `availability-${name}-loading`);
  });
}

test('no elevations, then typed elevations without a profile', async ({ page }) => {
  await page.route(TERRAIN_URL_PATTERN, (route) => route.abort());
  await openSampleLinkWithoutTerrain(page);
  await pressButton(page, /^Availability/);
  await expect(page.getByText('Ground elevations missing')).toBeVisible();
  await capture(page, 'availability-no-elevation');

  await pressButton(page, 'Open the Calculator');
  await fillFields(page, { 'Site A ground elevation': '460', 'Site B ground elevation': '410' });
  await pressButton(page, /^Availability/);
  await capture(page, 'availability-terrain-unchecked');
});

test('an invalid field and an invalid target', async ({ page }) => {
  await openSampleLink(page);
  await pressButton(page, 'More for the radio');
  await fillFields(page, { 'Transmit power': '99', 'Target availability': '100' });
  await pressButton(page, /^Availability/);
  await capture(page, 'availability-invalid');
});

test('the fields behind More', async ({ page }) => {
  await openSampleLink(page);
  await pressButton(page, 'More for site B');
  await pressButton(page, 'More for the radio');
  await fillFields(page, { 'Site B datasheet gain': '39.4', 'Site B antenna diameter': '0.9' });
  await page.getByLabel('More for site B').evaluate((button) => button.scrollIntoView());
  await capture(page, 'availability-fields', { height: 1850 });

  await pressButton(page, /^Availability/);
  await capture(page, 'availability-unused-gain');
});

test('radio library and editor', async ({ page }) => {
  await openSampleLink(page);
  await pressButton(page, 'More for the radio');
  await pressButton(page, /^Example radio/);
  await capture(page, 'radios-empty');

  await pressButton(page, 'Add a radio');
  await pressButton(page, 'Save radio');
  await capture(page, 'radios-editor-errors');

  await fillFields(page, {
    'Radio name': 'Long-haul split-mount unit, 18 GHz, 56 MHz, high power, XPIC',
  });
  await pressButton(page, 'Paste a table');
  await fillFields(page, { 'Table of modes': 'QPSK 40 80 -85\n16 QAM 80 160 -78' });
  await capture(page, 'radios-paste-error');
  await fillFields(page, {
    'Table of modes': 'QPSK 80 -85 23\n16 QAM 160 -78 21\n4096 QAM 1080.5 -49.5 16.5',
  });
  await capture(page, 'radios-paste');

  await pressButton(page, 'Use these modes');
  await capture(page, 'radios-editor');
  await pressButton(page, /^4096 QAM/);
  await capture(page, 'radios-mode');

  await pressButton(page, 'Done');
  await pressButton(page, 'Save radio');
  await capture(page, 'radios');
});
