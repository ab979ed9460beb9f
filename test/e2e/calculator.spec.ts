import { fillFields, getField, openSampleLink } from '@/test/browser/calculator';
import { expect, test } from '@/test/browser/fixtures';

test('the sample link shows its distance, ground and profile from the real server', async ({
  page,
}) => {
  await openSampleLink(page);

  await expect(page.getByLabel('Distance: 12.19 km')).toBeVisible();
  expect(Number(await getField(page, 'Site A ground elevation').inputValue())).toBeCloseTo(460, 0);
  expect(Number(await getField(page, 'Site B ground elevation').inputValue())).toBeCloseTo(412, 0);
  await expect(page.getByRole('img', { name: /^Path profile over 12.19 km/ })).toBeVisible();
});

test('the summary line shows the effect of a field far below the profile card', async ({
  page,
}) => {
  await openSampleLink(page);

  await fillFields(page, { 'Transmit power': '10' });

  // 10 dBm + 2 × 38.48 dBi − 139.27 dB − 1 dB, less about 0.6 dB of gases.
  await expect(
    page.getByLabel('Summary').getByLabel(/^Expected on site: −53\.9\d dBm/),
  ).toBeInViewport();
});

test('Save scrolls to the first invalid field', async ({ page }) => {
  await openSampleLink(page);
  await fillFields(page, { Frequency: '0', 'Site B antenna height': '400', 'Site A name': 'Hill' });

  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(getField(page, 'Site B antenna height')).toBeFocused();
  await expect(getField(page, 'Site B antenna height')).toBeInViewport();
});

test('a site outside the terrain data asks for a typed elevation', async ({ page }) => {
  await page.goto('/');

  await fillFields(page, { 'Site A latitude': '10.77652, 106.70098' });

  await expect(page.getByText('Elevation unavailable — enter manually')).toBeVisible();
});
