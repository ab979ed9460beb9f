import { expect, test } from '@/test/browser/fixtures';
import { createUniqueEmail } from '@/test/browser/mailbox';
import { signIn } from '@/test/browser/steps/account';
import {
  allowLocation,
  emitHeading,
  pasteHandoff,
  readMagneticAzimuthDeg,
  recordMeasurement,
} from '@/test/browser/steps/align';
import { fillFields, openSampleLink } from '@/test/browser/steps/calculator';
import { getButton, getLinkRow, saveDraftAs } from '@/test/browser/steps/links';
import { longPressMap } from '@/test/browser/steps/map';

test('offline, a saved link is aligned and recorded at both ends', async ({ page, context }) => {
  await allowLocation(page);
  await openSampleLink(page);
  await saveDraftAs(page, 'Job 17');
  await expect(page.getByText('Saved “Job 17”')).toBeVisible();
  await getButton(page, 'Link actions').click();
  await page.getByRole('menuitem', { name: 'New link' }).click();
  // The reload empties the terrain cache in memory, so only the stored profile remains.
  await page.reload();
  await page.getByRole('tab', { name: 'Links' }).click();
  await context.setOffline(true);
  await getLinkRow(page, 'Job 17').click();
  await getButton(page, 'Align on site').click();

  for (const [end, level] of [
    ['At Ridge', '-45'],
    ['At Water tower', '-46'],
  ]) {
    await page.getByRole('radio', { name: end }).click();
    await expect(page.getByRole('radio', { name: end })).toBeChecked();
    const magneticAzimuthDeg = await readMagneticAzimuthDeg(page);
    await emitHeading(page, magneticAzimuthDeg - 8);
    await expect(page.getByLabel('Compass: Turn right 8°')).toBeVisible();
    await emitHeading(page, magneticAzimuthDeg);
    await expect(page.getByLabel('Compass: On bearing')).toBeVisible();

    await fillFields(page, { 'Measured level': level });
    await expect(page.getByText(/dB low: aligned$/)).toBeVisible();
    await recordMeasurement(page, level, `${end}, dry`);
  }

  await context.setOffline(false);
  await page.reload();
  await expect(page.getByLabel('Reading: −45.0 dBm')).toBeVisible();
  await expect(page.getByLabel('Reading: −46.0 dBm')).toBeVisible();
  await expect(page.getByText('At Ridge, dry')).toBeVisible();
});

test('sync keeps the offline readings of two crews, and not one that was deleted', async ({
  page,
  secondPage,
}) => {
  const devices = [page, secondPage];
  const email = createUniqueEmail();
  await secondPage.goto('/');
  await signIn(secondPage, email);
  await openSampleLink(page);
  await signIn(page, email);
  await page.getByRole('tab', { name: 'Calculator' }).click();
  await getButton(page, 'Align on site').click();
  await recordMeasurement(page, '-70');
  await secondPage.getByRole('tab', { name: 'Links' }).click();
  await getLinkRow(secondPage, 'Ridge – Water tower').click();
  await getButton(secondPage, 'Align on site').click();
  await secondPage.getByRole('radio', { name: 'At Water tower' }).click();
  await expect(secondPage.getByLabel('Reading: −70.0 dBm')).toBeVisible();

  for (const device of devices) await device.context().setOffline(true);
  await getButton(page, 'Delete the reading of −70.0 dBm').click();
  await getButton(page, 'Delete reading').click();
  await expect(getButton(page, 'Delete reading')).toBeHidden();
  await recordMeasurement(page, '-45');
  await recordMeasurement(secondPage, '-46');
  for (const device of devices) await device.context().setOffline(false);

  await expect(page.getByLabel(/^Reading: /)).toHaveText(['−45.0 dBm', '−46.0 dBm']);
  await expect(secondPage.getByLabel(/^Reading: /)).toHaveText(['−46.0 dBm', '−45.0 dBm']);
});

test('the other crew pastes the message offline and sees the same figures', async ({
  page,
  secondPage,
}) => {
  await openSampleLink(page);
  await getButton(page, 'Align on site').click();
  const sharedMessage = page.waitForEvent('dialog').then(async (dialog) => {
    await dialog.dismiss();
    return dialog.message();
  });
  await getButton(page, 'Send to the other crew').click();
  await page.getByRole('radio', { name: 'At Water tower' }).click();
  await expect(page.getByRole('radio', { name: 'At Water tower' })).toBeChecked();
  const tilt = await page.getByLabel(/^Tilt: /).innerText();
  const expectedLevel = await page
    .getByLabel(/^Expected on site: /)
    .filter({ visible: true })
    .innerText();

  await secondPage.goto('/');
  await getButton(secondPage, 'Link actions').waitFor();
  await secondPage.context().setOffline(true);
  await pasteHandoff(secondPage, await sharedMessage);
  await getButton(secondPage, 'Open and align').click();

  await expect(secondPage.getByRole('radio', { name: 'At Water tower' })).toBeChecked();
  await expect(secondPage.getByLabel(/^Tilt: /)).toHaveText(tilt);
  await expect(secondPage.getByLabel(/^Sender’s expected: /)).toHaveText(expectedLevel);
});

test('a landmark marked on the Map returns to the same end with an instruction', async ({
  page,
}) => {
  await openSampleLink(page);
  await getButton(page, 'Align on site').click();
  await page.getByRole('radio', { name: 'At Water tower' }).click();

  await page.getByRole('button', { name: /^Mark a landmark on the map/ }).click();
  await longPressMap(page, 300, 450);
  await fillFields(page, { Name: 'Church tower' });
  await getButton(page, 'Save landmark').click();

  await expect(page.getByRole('radio', { name: 'At Water tower' })).toBeChecked();
  await expect(page.getByText(/^Aim [\d.]+° right of Church tower$/)).toBeVisible();
});
