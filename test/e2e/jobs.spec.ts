import type { Page } from '@playwright/test';

import { expect, test } from '@/test/browser/fixtures';
import { recordMeasurement } from '@/test/browser/steps/align';
import { fillFields, getField, openSampleLink } from '@/test/browser/steps/calculator';
import { exportFile, pickFile } from '@/test/browser/steps/files';
import { getButton, getLinkRow, saveDraftAs } from '@/test/browser/steps/links';
import { SURVEY_SHEET } from '@/test/fixtures/files';

/** The sites of the sample link, with antennas too low for the ridge at 3.4 km. */
const BLOCKED_LINK_SHEET = `Link,Lat A,Long A,Height A,Lat B,Long B,Height B
Low masts,36.26667,-84.16667,3,36.37167,-84.1275,3`;

async function importSurveySheet(page: Page, csv: string) {
  await page.goto('/links');
  await getButton(page, 'Import from a file').click();
  await pickFile(page, 'Survey.csv', csv);
  await getButton(page, /^Import \d/).click();
}

test('a clear link of a survey sheet is saved with larger antennas', async ({ page }) => {
  await importSurveySheet(page, SURVEY_SHEET);
  await page.getByRole('radio', { name: 'Clear, 1' }).click();
  await getLinkRow(page, 'Trunk').click();

  await getButton(page, 'Link actions').click();
  await page.getByRole('menuitem', { name: 'Compare antennas' }).click();
  await fillFields(page, { 'Receiver threshold': '-70' });
  await page.getByRole('radio', { name: /^1.2 m antennas/ }).click();
  await getButton(page, 'Back').click();
  await saveDraftAs(page, 'Trunk', 'Overwrite');

  await expect(page.getByText('Saved “Trunk”')).toBeVisible();
  await expect(getField(page, 'Site B antenna diameter')).toHaveValue('1.2');
});

test('a blocked link of a survey sheet is listed as clear after a suggested height', async ({
  page,
}) => {
  await importSurveySheet(page, BLOCKED_LINK_SHEET);
  await expect(getLinkRow(page, 'Low masts')).toContainText('Blocked');
  await getLinkRow(page, 'Low masts').click();

  await page.getByText('Profile', { exact: true }).click();
  await getButton(page, /^Raise A/).click();
  await getButton(page, 'Back').click();
  await saveDraftAs(page, 'Low masts', 'Overwrite');

  await page.getByRole('tab', { name: 'Links' }).click();
  await expect(getLinkRow(page, 'Low masts')).toContainText('Clear');
});

test('offline, Align exports a report with the reading just recorded', async ({
  page,
  context,
}) => {
  await openSampleLink(page);
  await context.setOffline(true);
  await getButton(page, 'Align on site').click();

  await recordMeasurement(page, '-45', 'Bolts torqued');

  expect(await exportFile(page, 'Export PDF report', 'button')).toContain('Bolts torqued');
});

test('the report of a second hop has no reading of the first', async ({ page }) => {
  await openSampleLink(page);
  await getButton(page, 'Align on site').click();
  await recordMeasurement(page, '-45', 'Bolts torqued');
  await getButton(page, 'Back').click();

  await fillFields(page, { 'Site B latitude': '36.19833', 'Site B longitude': '-84.23056' });
  await saveDraftAs(page, 'Second hop');
  await getButton(page, 'Link actions').click();

  const report = await exportFile(page, 'Export PDF report');
  expect(report).toContain('Second hop');
  expect(report).not.toContain('Bolts torqued');
});
