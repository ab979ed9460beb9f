import times from 'lodash/times';

import { writeReport } from '@/lib/files/report/writeReport';
import {
  MAX_MEASUREMENT_COUNT,
  MAX_MODULATION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_RADIO_MODE_COUNT,
} from '@/lib/link/limits';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { expect, test } from '@/test/browser/fixtures';
import { exportFile, pickFile } from '@/test/browser/steps/files';
import { getButton, getLinkRow } from '@/test/browser/steps/links';
import {
  createAnalyzedLink,
  createCandidatesCsv,
  createDetailedLink,
  createWorkbook,
  SURVEY_SHEET,
} from '@/test/fixtures/files';
import { createMeasurement } from '@/test/fixtures/links';
import { createProfile } from '@/test/fixtures/path';

test('a survey sheet is imported, screened by verdict and exported', async ({ page }) => {
  await page.goto('/links');
  await getButton(page, 'Import and export').click();
  await page.getByRole('menuitem', { name: 'Import links or sites' }).click();
  await pickFile(page, 'Survey.csv', SURVEY_SHEET);
  await getButton(page, 'Import 2 links').click();

  await expect(page.getByRole('radio', { name: 'Blocked, 1' })).toBeVisible();
  await page.getByRole('radio', { name: 'Clear, 1' }).click();
  await expect(getLinkRow(page, 'Ridge – Yard')).toBeHidden();

  await getButton(page, 'Actions for Trunk').click();
  expect(await exportFile(page, 'Export PDF report')).toContain('Path clear');
  await getButton(page, 'Import and export').click();
  const csv = await exportFile(page, 'Export all as CSV');
  expect(csv).toMatch(/^"Ridge – Yard",.*,12\.191,"Blocked",/m);

  await page.goto('/import');
  await pickFile(page, 'Export.csv', csv);
  await expect(page.getByText('2 duplicates skipped')).toBeVisible();
});

test('one link is found in a workbook of 5,000 rows and imported', async ({ page }) => {
  const rows = createCandidatesCsv(5000)
    .split('\n')
    .map((line) => line.split(','));
  await page.goto('/import');
  await pickFile(page, 'Candidates.xlsx', createWorkbook({ Candidates: rows }));

  await page.getByLabel('Search this file').fill('4999');
  await page.getByRole('checkbox', { name: /Candidate 4999/ }).click();
  await getButton(page, 'Import 1 link').click();

  await expect(getLinkRow(page, 'Ridge – Candidate 4999')).toBeVisible();
});

test('a report with every list and text at its limit prints on two pages', async ({ page }) => {
  const createText = (length: number) => 'Water tower '.repeat(20).slice(0, length);
  const name = createText(MAX_NAME_LENGTH);
  const site = {
    name,
    landmark: { name, lat: 36.3, lng: -84.1 },
    measurements: times(MAX_MEASUREMENT_COUNT, () =>
      createMeasurement({ note: createText(MAX_NOTE_LENGTH) }),
    ),
  };
  const modes = times(MAX_RADIO_MODE_COUNT, (index) => ({
    modulation: createText(MAX_MODULATION_LENGTH),
    capacityMbps: 10_000 + index,
    rxThresholdDbm: -90 + index,
  }));
  const link = createDetailedLink({ name, radio: { name, modes } });
  const analyzedLink = createAnalyzedLink(
    { ...link, siteA: { ...link.siteA, ...site }, siteB: { ...link.siteB, ...site } },
    { ...createProfile(12.191), sources: [{ name: 'Copernicus GLO-30', resolutionM: 30 }] },
  );

  await page.setContent(
    writeReport({ ...analyzedLink, settings: DEFAULT_SETTINGS, time: new Date('2027-01-01') }),
  );
  const pdf = await page.pdf({ preferCSSPageSize: true });

  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(2);
});
