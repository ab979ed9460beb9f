import { expect, test } from '@/test/browser/fixtures';
import { fillFields, getField, openSampleLink } from '@/test/browser/steps/calculator';
import { getButton, saveDraftAs } from '@/test/browser/steps/links';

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

  // 10 dBm + 2 × 38.48 dBi − 139.28 dB − 1 dB, less 0.56 dB of gases (0.046 dB/km at 463 m).
  await expect(
    page.getByLabel('Summary').getByLabel(/^Expected on site: −53\.88 dBm/),
  ).toBeInViewport();
});

test('Save scrolls to the first invalid field', async ({ page }) => {
  await openSampleLink(page);
  await fillFields(page, { Frequency: '0', 'Site B antenna height': '400', 'Site A name': 'Hill' });

  await getButton(page, 'Save').click();

  await expect(getField(page, 'Site B antenna height')).toBeFocused();
  await expect(getField(page, 'Site B antenna height')).toBeInViewport();
});

test('Save scrolls an invalid field out from under the summary line', async ({ page }) => {
  await openSampleLink(page);
  const field = getField(page, 'Frequency');
  await field.fill('0');
  await field.evaluate((input) => input.scrollIntoView());

  await getButton(page, 'Save').click();

  const summaryBox = (await page.getByLabel('Summary').boundingBox())!;
  await expect
    .poll(async () => (await field.boundingBox())!.y)
    .toBeGreaterThan(summaryBox.y + summaryBox.height);
});

test('a field stays still while a half-typed longitude makes the path very long', async ({
  page,
}) => {
  await openSampleLink(page);
  const field = getField(page, 'Site A longitude');
  const initialBox = await field.boundingBox();

  await field.fill('8');

  await expect(page.getByText('Too long for a profile')).toBeVisible();
  expect(await field.boundingBox()).toEqual(initialBox);
});

test('the tabs take touches while a toast is shown', async ({ page }) => {
  await openSampleLink(page);
  await saveDraftAs(page, 'Ridge');
  await page.getByText('Saved “Ridge”').hover();
  await expect(page.getByRole('dialog')).toBeHidden();
  const tab = page.getByRole('tab', { name: 'Links' });

  // Without `force`, Playwright would wait until nothing covers the tab.
  await tab.click({ force: true });

  await expect(tab).toHaveAttribute('aria-selected', 'true');
});

test('a site outside the terrain data asks for a typed elevation', async ({ page }) => {
  await page.goto('/');

  await fillFields(page, { 'Site A latitude': '10.77652, 106.70098' });

  await expect(page.getByText('Elevation unavailable — enter manually')).toBeVisible();
});
