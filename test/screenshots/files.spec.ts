import { writeBackup } from '@/lib/files/backup';
import { captureScreen } from '@/test/browser/capture';
import { expect, test } from '@/test/browser/fixtures';
import { pickFile } from '@/test/browser/steps/files';
import { getButton } from '@/test/browser/steps/links';
import {
  createCandidatesCsv,
  createDetailedLink,
  createWorkbook,
  SITE_SHEET,
  SURVEY_SHEET,
} from '@/test/fixtures/files';

const LONG_NAME = 'Northern district water treatment works, east compound mast';

test.beforeEach(({ page }) => page.goto('/import'));

test('a sheet of links', async ({ page }) => {
  await expect(getButton(page, 'Choose a file')).toBeVisible();
  await captureScreen(page, 'import-prompt');
  const row = `${LONG_NAME};Ridge;36,26667;-84,16667;;Mill;36,3;-84,1;80;11200/11690`;
  await pickFile(page, `${LONG_NAME}.csv`, [SURVEY_SHEET, row, row].join('\n'));
  await expect(getButton(page, 'Import 3 links')).toBeVisible();
  await captureScreen(page, 'import-links');
  await getButton(page, 'See why').click();
  await captureScreen(page, 'import-skipped');
  await page.getByRole('radio', { name: 'Columns' }).click();
  await captureScreen(page, 'import-columns');
  await page.getByRole('button', { name: /^Height A/ }).click();
  await captureScreen(page, 'import-column-sheet');
});

test('a sheet of sites', async ({ page }) => {
  await pickFile(page, 'Sites.csv', `${SITE_SHEET}\n"${LONG_NAME}",36.2,-84.2,30\nTypo,96,0,0`);
  await page.getByRole('checkbox', { name: /^Ridge/ }).click();
  await page.getByRole('checkbox', { name: /^Mill/ }).click();
  await captureScreen(page, 'import-sites');
  await getButton(page, 'Review 1 link').click();
  await captureScreen(page, 'import-sites-review');
});

test('more links than fit', async ({ page }) => {
  await pickFile(page, 'Candidates.csv', createCandidatesCsv(5000));
  await page.getByRole('checkbox', { name: /^Ridge – Candidate 2,/ }).click();
  await captureScreen(page, 'import-limit');
});

test('files that give no links', async ({ page }) => {
  const rows = [
    ['Standort', 'Breite', 'Länge'],
    ['Zugspitze', 47.42, 10.98],
  ];
  await pickFile(page, 'Standorte.xlsx', createWorkbook({ Nord: rows, West: rows }));
  await expect(page.getByText('Where are the coordinates?')).toBeVisible();
  await captureScreen(page, 'import-unmapped');
  await pickFile(page, 'Typos.csv', 'Lat A,Long A,Lat B,Long B\n95,0,0,1');
  await expect(page.getByText('No new links to import')).toBeVisible();
  await captureScreen(page, 'import-nothing-new');
  await pickFile(page, 'Survey.csv', Buffer.from('Crête,1,2', 'latin1'));
  await expect(page.getByText('This file can’t be read')).toBeVisible();
  await captureScreen(page, 'import-error');
});

test('a backup', async ({ page }) => {
  await pickFile(
    page,
    'Clearhop backup.json',
    writeBackup([], [createDetailedLink().radio!], new Date()),
  );
  await expect(getButton(page, 'Restore backup')).toBeVisible();
  await captureScreen(page, 'import-backup');
});
