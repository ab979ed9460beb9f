import type { Page } from '@playwright/test';

import { API_URL } from '@/dev/addresses';
import { stubPendingResponse } from '@/test/browser/faults';
import { expect, test } from '@/test/browser/fixtures';
import { fillFields, getField, openSampleLink } from '@/test/browser/steps/calculator';
import {
  createSampleVariant,
  getButton,
  getLinkRow,
  saveDraftAs,
  seedLinks,
  seedSampleDraft,
  swipeLeft,
} from '@/test/browser/steps/links';
import { FIELD_TEXTS } from '@/test/fixtures/fieldTexts';

async function getRowTop(page: Page, name: string) {
  return (await getLinkRow(page, name).boundingBox())!.y;
}

async function getRowLeft(page: Page, name: string) {
  return Math.round((await getLinkRow(page, name).boundingBox())!.x);
}

/** Lists "Link 1" to "Link 60" and swipes the first open. Returns the left edge of a closed row. */
async function swipeFirstRow(page: Page) {
  const seeds = Array.from({ length: 60 }, (_, index) => createSampleVariant(`Link ${index + 1}`));
  await seedLinks(page, seeds);
  await page.goto('/links');
  await expect(page.getByRole('radio', { name: 'Clear, 60' })).toBeVisible({ timeout: 60_000 });
  await expect(page.getByRole('progressbar')).toBeHidden({ timeout: 60_000 });
  const closedLeft = await getRowLeft(page, 'Link 1');
  await swipeLeft(page, getLinkRow(page, 'Link 1'));
  await expect.poll(() => getRowLeft(page, 'Link 1')).toBeLessThan(closedLeft);
  return closedLeft;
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

test('swiping a second row closes the first', async ({ page }) => {
  const closedLeft = await swipeFirstRow(page);
  await swipeLeft(page, getLinkRow(page, 'Link 3'));

  await expect.poll(() => getRowLeft(page, 'Link 1')).toBe(closedLeft);
  expect(await getRowLeft(page, 'Link 3')).toBeLessThan(closedLeft);
});

test('a swiped row that was recycled comes back closed and can be opened', async ({ page }) => {
  const closedLeft = await swipeFirstRow(page);
  await getField(page, 'Search links').fill('60');
  await expect.poll(() => getRowLeft(page, 'Link 60')).toBe(closedLeft);
  await getField(page, 'Search links').fill('');

  await expect.poll(() => getRowLeft(page, 'Link 1')).toBe(closedLeft);
  await getLinkRow(page, 'Link 1').tap();
  await expect(getField(page, 'Link name')).toHaveValue('Link 1');
});

test('a link that is saved and closed before its profile arrives opens whole offline', async ({
  page,
}) => {
  const profileUrl = `${API_URL}/profile?*`;
  await stubPendingResponse(page, profileUrl);
  await seedSampleDraft(page);
  await page.goto('/');
  await expect(page.getByText('Downloading terrain…')).toBeVisible();
  await saveDraftAs(page, 'Ridge');
  await getButton(page, 'Load').click();
  await getButton(page, 'New link').click();
  await page.unroute(profileUrl);
  await getButton(page, 'Load').click();
  await expect(getLinkRow(page, 'Ridge')).toContainText('Clear');

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
  await getLinkRow(page, 'Ridge').tap();
  await expect(page.getByText('Path clear', { exact: true })).toBeVisible();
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
