import type { Locator, Page } from '@playwright/test';

import { expect, test } from '@/test/browser/fixtures';
import { createUniqueEmail } from '@/test/browser/mailbox';
import { signIn } from '@/test/browser/steps/account';
import { fillFields, getField } from '@/test/browser/steps/calculator';
import { getButton, getLinkRow, saveDraftAs } from '@/test/browser/steps/links';
import { getMarker } from '@/test/browser/steps/map';
import { addTrees, getVisibleText, openSampleProfile } from '@/test/browser/steps/profile';

/** Drags horizontally between two shares of the element's width. */
async function dragAcross(
  page: Page,
  element: Locator,
  startFraction: number,
  endFraction: number,
) {
  await element.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await element.boundingBox())!;
  await page.mouse.move(x + width * startFraction, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * endFraction, y + height / 2, { steps: 5 });
  await page.mouse.up();
}

test('a suggested height rescues a path that trees block', async ({ page }) => {
  await openSampleProfile(page);
  await addTrees(page, '3.45', '30');
  await expect(getVisibleText(page, /^Trees at 3.45\skm block the line of sight/)).toBeVisible();

  await page.getByRole('button', { name: /^Raise A/ }).click();

  await expect(getVisibleText(page, 'Clear')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getVisibleText(page, 'Path clear')).toBeVisible();
});

test('dragging a slider to the ground ends the clearance', async ({ page }) => {
  await openSampleProfile(page);
  await expect(getVisibleText(page, 'Clear')).toBeVisible();

  await dragAcross(page, page.getByRole('slider', { name: 'Adjust antenna A' }), 0.3, 0);

  await expect(page.getByLabel('Antenna A height')).toHaveValue('0');
  await expect(getVisibleText(page, /^(Marginal|Blocked)$/)).toBeVisible();
});

test('dragging across the chart moves the readout to the last point before site B', async ({
  page,
}) => {
  await openSampleProfile(page);
  await expect(getVisibleText(page, 'Clear')).toBeVisible();

  await dragAcross(page, page.getByRole('img', { name: /^Path profile/ }), 0.3, 0.99);

  await expect(page.getByLabel(/^From A: 12\.1\d km$/)).toBeVisible();
});

test('the critical point opens on the Map', async ({ page }) => {
  await openSampleProfile(page);

  await page.getByRole('button', { name: 'Show critical point on the map' }).click();

  await expect(page.getByRole('tab', { name: /Map/, selected: true })).toBeVisible();
  await expect(getMarker(page, 'Critical point')).toBeInViewport();
});

test('an obstacle and both allowances reach a second device', async ({ page, secondPage }) => {
  const email = createUniqueEmail();
  await openSampleProfile(page);
  await addTrees(page, '3.45', '30');
  await fillFields(page, { 'Tree allowance': '12', 'Height margin': '0' });
  await getButton(page, 'Back').click();
  await saveDraftAs(page, 'Hill–Tower');
  await signIn(page, email);
  await getButton(page, 'Upload to my account').click();

  await secondPage.goto('/');
  await signIn(secondPage, email);
  await secondPage.getByRole('tab', { name: 'Links' }).click();
  await expect(getLinkRow(secondPage, 'Hill–Tower')).toHaveAccessibleName(/Blocked/);
  await getLinkRow(secondPage, 'Hill–Tower').click();
  await getButton(secondPage, 'Profile').click();

  await expect(getButton(secondPage, 'Trees, 30 m, at 3.45 km')).toBeVisible();
  await expect(getField(secondPage, 'Tree allowance')).toHaveValue('12');
  await expect(getField(secondPage, 'Height margin')).toHaveValue('0');
});
