import { expect, type Page } from '@playwright/test';

import { fillFields, getField } from './calculator';
import { getButton } from './links';

/** `beta` is the phone's pitch in degrees. */
export async function emitHeading(
  page: Page,
  magneticHeadingDeg: number,
  { beta = 0, isCalibrated = true } = {},
) {
  await page.evaluate(
    ({ webkitCompassAccuracy, ...angles }) => {
      const event = new DeviceOrientationEvent('deviceorientationabsolute', angles);
      window.dispatchEvent(Object.assign(event, { webkitCompassAccuracy }));
    },
    {
      alpha: 360 - magneticHeadingDeg,
      beta,
      gamma: 0,
      webkitCompassAccuracy: isCalibrated ? 0 : -1,
    },
  );
}

/** Allows location, at site A of the sample link. */
export async function allowLocation(page: Page) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 36.26667, longitude: -84.16667 });
}

export async function readMagneticAzimuthDeg(page: Page) {
  return Number.parseFloat(await page.getByLabel(/^Magnetic: /).innerText());
}

export async function recordMeasurement(page: Page, level: string, note = '') {
  await fillFields(page, { 'Measured level': level, Note: note });
  await page.getByRole('button', { name: /^Record at / }).click();
  await expect(getField(page, 'Measured level')).toHaveValue('');
}

/** Pastes `text` through the Calculator's menu. */
export async function pasteHandoff(page: Page, text: string) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((clipboardText) => navigator.clipboard.writeText(clipboardText), text);
  await getButton(page, 'Link actions').click();
  await page.getByRole('menuitem', { name: 'Paste a plan from a crew' }).click();
}
