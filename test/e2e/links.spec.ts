import type { Page } from '@playwright/test';

import { API_URL } from '@/dev/addresses';
import { fillFields, getField, openSampleLink } from '@/test/browser/calculator';
import { expect, test } from '@/test/browser/fixtures';
import {
  createSampleVariant,
  getButton,
  getLinkRow,
  saveDraftAs,
  seedLinks,
  swipeLeft,
} from '@/test/browser/linkSteps';
import { FIELD_TEXTS } from '@/test/fieldTexts';

async function getRowTop(page: Page, name: string) {
  return (await getLinkRow(page, name).boundingBox())!.y;
}

test('check 7: a saved link restores every field after the form is cleared', async ({ page }) => {
  await page.goto('/');
  await fillFields(page, FIELD_TEXTS);
  await saveDraftAs(page, 'Hill–Tower');
  await getButton(page, 'Link actions').click();
  await page.getByRole('menuitem', { name: 'New link' }).click();
  await expect(getField(page, 'Site A latitude')).toHaveValue('');

  await page.reload();
  await getButton(page, 'Load').click();
  await getLinkRow(page, 'Hill–Tower').tap();

  await expect(getField(page, 'Link name')).toHaveValue('Hill–Tower');
  for (const [label, text] of Object.entries(FIELD_TEXTS)) {
    await expect(getField(page, label)).toHaveValue(text);
  }
});

test('check 8: a link deleted by a swipe is still gone after a reload', async ({ page }) => {
  await seedLinks(page, [createSampleVariant('Hill–Tower'), createSampleVariant('Depot')]);
  await page.goto('/links');
  const row = getLinkRow(page, 'Hill–Tower');
  await expect(getLinkRow(page, 'Depot')).toContainText('Clear');
  await expect(page.getByRole('progressbar')).toBeHidden();

  await swipeLeft(page, row);
  await page.getByText('Delete', { exact: true }).first().tap();
  await getButton(page, 'Delete link').tap();
  await expect(page.getByText('Deleted “Hill–Tower”')).toBeVisible();
  await expect(row).toBeHidden();

  await page.reload();
  await expect(getLinkRow(page, 'Depot')).toBeVisible();
  await expect(row).toBeHidden();
});

test('releasing a swipe does not open the link, and a later tap does', async ({ page }) => {
  await seedLinks(page, [createSampleVariant('Depot')]);
  await page.goto('/links');
  await expect(getLinkRow(page, 'Depot')).toContainText('Clear');
  const pointerY = (await getRowTop(page, 'Depot')) + 40;

  await page.mouse.move(260, pointerY);
  await page.mouse.down();
  await page.mouse.move(190, pointerY, { steps: 10 });
  await page.mouse.up();

  await page.getByText('Delete', { exact: true }).click();
  await getButton(page, 'Cancel').click();
  await expect(page).toHaveURL('/links');

  await getLinkRow(page, 'Depot').click();
  await expect(page).toHaveURL('/');
});

test('a link saved online opens with its profile when the server is unreachable', async ({
  page,
}) => {
  await openSampleLink(page);
  await saveDraftAs(page, 'Ridge');
  await getButton(page, 'Load').click();
  await getButton(page, 'New link').click();
  await expect(getField(page, 'Site A latitude')).toHaveValue('');

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.goto('/links');
  await getLinkRow(page, 'Ridge').tap();

  await expect(page.getByText('Path clear', { exact: true })).toBeVisible();
  await expect(getField(page, 'Site A ground elevation')).toHaveValue(/^4(59|60)/);
});

test('100 candidates get verdicts and can be filtered and sorted', async ({ page }) => {
  // The sample path clears its ridge by 23 m, so 60 m trees block it.
  const candidates = Array.from({ length: 100 }, (_, index) => ({
    ...createSampleVariant(`Candidate ${100 - index}`, { lat: 36.37167 + index * 1e-6 }),
    clutterHeightM: index < 97 ? 60 : 0,
  }));
  await seedLinks(page, candidates);
  await page.goto('/links');

  await expect(page.getByRole('radio', { name: 'Blocked, 97' })).toBeVisible({ timeout: 120_000 });
  await page.getByRole('radio', { name: 'Clear, 3' }).click();
  await expect(page.getByRole('button', { name: /^Candidate/ })).toHaveCount(3);
  await expect(page.getByRole('progressbar')).toBeHidden();
  const firstRowTop = await getRowTop(page, 'Candidate 3');

  await getButton(page, 'Sort').click();
  await page.getByRole('menuitem', { name: 'Name' }).click();
  await expect.poll(() => getRowTop(page, 'Candidate 1')).toBe(firstRowTop);
});
