import { expect, test } from '@/test/browser/fixtures';
import { fillFields, openSampleLink } from '@/test/browser/steps/calculator';

test('a pasted radio misses the target in the real climate, until a suggestion is applied', async ({
  page,
}) => {
  await openSampleLink(page);
  await page.getByRole('button', { name: /^Availability/ }).click();
  await page.getByRole('button', { name: /^Example radio/ }).click();
  await page.getByRole('button', { name: 'Add a radio' }).click();
  await fillFields(page, { 'Radio name': 'Pasted radio' });
  await page.getByRole('button', { name: 'Paste a table' }).click();
  await fillFields(page, {
    'Table of modes': 'Mode\tMbps\tThreshold\nQPSK\t72,5\t-70\n64QAM\t250\t-62',
  });
  await page.getByRole('button', { name: 'Use these modes' }).click();
  await page.getByRole('button', { name: 'Save radio' }).click();
  await page.getByRole('radio', { name: 'Pasted radio' }).click();
  await page.getByRole('button', { name: 'Replace radio' }).click();

  await expect(page.getByLabel(/^72\.5 Mbit\/s, QPSK: 99\.98\d%, Below 99\.99%$/)).toBeVisible();

  await page.getByRole('button', { name: 'Apply: 0.9 m antennas at both ends' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: /^Availability, Meets 99\.99%/ })).toBeVisible();
  await expect(page.getByLabel('Site B antenna diameter')).toHaveValue('0.9');
});
