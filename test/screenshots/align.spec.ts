import type { Page } from '@playwright/test';

import type { Handoff } from '@/lib/align/handoff';
import { MAX_CODE_LENGTH } from '@/lib/align/handoffUrl';
import type { DraftSite } from '@/lib/link/draftPlan';
import { captureScreen } from '@/test/browser/capture';
import { failStorageWrites } from '@/test/browser/faults';
import { test } from '@/test/browser/fixtures';
import {
  allowLocation,
  emitHeading,
  pasteHandoff,
  readMagneticAzimuthDeg,
  recordMeasurement,
} from '@/test/browser/steps/align';
import { fillFields } from '@/test/browser/steps/calculator';
import { getButton, seedLinks, seedSampleDraft } from '@/test/browser/steps/links';
import { createLevelLink, createTestHandoff, getHandoffRoute } from '@/test/fixtures/align';
import { changeSite, createMeasurement } from '@/test/fixtures/links';

const WHOLE_SCREEN = { height: 1750 };
const LONG_NAME = 'Cumberland Mountain repeater, north-east face, top platform';
const TENNESSEE_MORNING = new Date('2027-07-02T14:00:00Z');

async function openAlign(
  page: Page,
  siteA: Partial<DraftSite> = {},
  siteB: Partial<DraftSite> = {},
) {
  await seedSampleDraft(page, siteA, siteB);
  await page.clock.setSystemTime(TENNESSEE_MORNING);
  await page.goto('/align?site=A');
  await page.getByLabel(/^Compass: /).waitFor();
}

async function openPreview(page: Page, handoff: Handoff) {
  await page.goto(getHandoffRoute(handoff));
  await getButton(page, 'Open and align').waitFor();
}

test('the live compass and the diagnoses', async ({ page }) => {
  await allowLocation(page);
  await openAlign(
    page,
    { landmark: { name: 'Church tower', lat: 36.28, lng: -84.175 } },
    { measurements: [createMeasurement({ rxDbm: -45.5, expectedRxDbm: -44 })] },
  );
  await page.getByLabel(/^Tilt: \d/).waitFor();
  const azimuthDeg = await readMagneticAzimuthDeg(page);
  await emitHeading(page, azimuthDeg - 8);
  await fillFields(page, { 'Measured level': '-63.5' });
  await captureScreen(page, 'align-side-lobe');

  await recordMeasurement(page, '-45.2', 'Light rain, before tightening');
  await emitHeading(page, azimuthDeg);
  await fillFields(page, { 'Measured level': '-44.8' });
  await captureScreen(page, 'align-on-bearing', WHOLE_SCREEN);

  await emitHeading(page, azimuthDeg + 125, { isCalibrated: false });
  await fillFields(page, { 'Measured level': '52' });
  await captureScreen(page, 'align-uncalibrated', { height: 1000 });

  await emitHeading(page, azimuthDeg, { beta: 80 });
  await fillFields(page, { 'Measured level': '-52' });
  await captureScreen(page, 'align-not-flat', { height: 1000 });
});

test('no permission, a blocked path, long names and a failed write', async ({ page }) => {
  await openAlign(
    page,
    { name: LONG_NAME, landmark: { name: LONG_NAME, lat: 36.28, lng: -84.175 } },
    { name: LONG_NAME, lng: -84.4, measurements: [1, 2, 3, 4].map(() => createMeasurement()) },
  );
  await page.getByText(/^The path is blocked/).waitFor();
  await failStorageWrites(page);
  await fillFields(page, { 'Measured level': '-50' });
  await page.getByRole('button', { name: /^Record at / }).click();
  await captureScreen(page, 'align-blocked', { height: 2300 });
});

test('no sensor and no terrain', async ({ page }) => {
  await page.addInitScript(() => Reflect.deleteProperty(window, 'DeviceOrientationEvent'));
  await openAlign(page, { lat: 72, lng: -115 }, { lat: 72.1, lng: -115.1 });
  await captureScreen(page, 'align-no-sensor', { height: 1200 });
});

test('at the magnetic pole', async ({ page }) => {
  await openAlign(page, { lat: 87, lng: -154 }, { lat: 87.1, lng: -154 });
  await captureScreen(page, 'align-weak-field', { height: 1200 });
});

test('a sensor that does not respond', async ({ page }) => {
  await allowLocation(page);
  await openAlign(page);
  await page.getByText('The compass is not responding').waitFor();
  await captureScreen(page, 'align-no-heading');
});

test('location denied, and location services off', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.permissions.query = async () => ({ state: 'denied' }) as PermissionStatus;
  });
  await openAlign(page);
  await getButton(page, 'Open settings').waitFor();
  await captureScreen(page, 'align-permission-denied');

  await page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'geolocation'));
  await page.reload();
  await page.getByText('Location is switched off on this device').waitFor();
  await captureScreen(page, 'align-services-off');
});

test('an expired magnetic model, at night', async ({ page }) => {
  await openAlign(page);
  await page.clock.setSystemTime(new Date('2030-07-02T06:00:00Z'));
  await page.reload();
  await page.getByText(/^The magnetic model has expired/).waitFor();
  await captureScreen(page, 'align-model-expired', { height: 1400 });
});

test('a link from a newer version, and one that is too large', async ({ page }) => {
  await page.goto('/plan?code=2-A');
  await page.getByText('This link needs a newer Clearhop').waitFor();
  await captureScreen(page, 'align-handoff-newer-version');

  await getButton(page, 'Back').click();
  await pasteHandoff(page, `clearhop://plan?code=1-${'A'.repeat(MAX_CODE_LENGTH)}`);
  await page.getByText('This link is too large').waitFor();
  await captureScreen(page, 'align-handoff-too-large');
});

test('nothing to align, nothing to paste, and a damaged link', async ({ page }) => {
  await page.goto('/align');
  await page.getByText('Nothing to align yet').waitFor();
  await captureScreen(page, 'align-empty');
  await getButton(page, 'Paste a plan from a crew').click();
  await captureScreen(page, 'align-handoff-missing');
  await page.goto(getHandoffRoute(createTestHandoff()).slice(0, -20));
  await page.getByText('This link is damaged').waitFor();
  await captureScreen(page, 'align-handoff-malformed');
});

test('a plan from a crew', async ({ page }) => {
  await openPreview(page, createTestHandoff());
  await captureScreen(page, 'align-handoff-preview');
  await getButton(page, 'Open and align').click();
  await captureScreen(page, 'align-sender-figures', { height: 1200 });
});

test('a plan from a crew that differs from the saved link', async ({ page }) => {
  const content = changeSite(createLevelLink({ name: LONG_NAME }), 'B', { name: LONG_NAME });
  await seedLinks(page, [{ ...content, freqGHz: 23 }]);
  await openPreview(
    page,
    createTestHandoff({ content, expectedLevel: { rxDbm: -42.2, caveats: ['terrainNotChecked'] } }),
  );
  await captureScreen(page, 'align-handoff-modified');
});
