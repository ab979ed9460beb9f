import { captureScreen } from '@/test/browser/capture';
import { stubPendingResponse, TERRAIN_URL_PATTERN } from '@/test/browser/faults';
import { expect, test } from '@/test/browser/fixtures';
import { fillFields, openSampleLink } from '@/test/browser/steps/calculator';
import { getButton } from '@/test/browser/steps/links';

test('empty form and invalid fields', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('Enter two sites to see the path')).toBeVisible();
  await captureScreen(page, 'calculator-empty');

  await fillFields(page, {
    'Site A latitude': '95',
    'Site A longitude': '−106.700981',
    'Site A ground elevation': '1,200',
  });
  await getButton(page, 'Use my location for site A').click();
  await expect(page.getByText('Location is off for Clearhop')).toBeVisible();
  await captureScreen(page, 'calculator-errors', { height: 1100 });
});

test('sample link, results and menu', async ({ page }) => {
  await openSampleLink(page);
  await captureScreen(page, 'calculator');

  await page
    .getByRole('heading', { name: 'Aiming' })
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'calculator-results', { height: 1200 });

  await getButton(page, 'Link actions').click();
  await captureScreen(page, 'calculator-menu');
});

test('long names on a blocked path, and the discard question', async ({ page }) => {
  const longName = 'Cross Mountain relay station, north lattice tower, top deck 2';
  await openSampleLink(page);
  await fillFields(page, {
    'Site A antenna height': '0',
    'Site B antenna height': '0',
    'Site A name': longName,
    'Link name': longName,
  });
  await page.getByRole('button', { name: 'Profile' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'calculator-blocked');

  await getButton(page, 'Link actions').click();
  await page.getByRole('menuitem', { name: 'New link' }).click();
  await expect(page.getByText('Discard unsaved changes?')).toBeVisible();
  await captureScreen(page, 'calculator-discard');
});

test('terrain downloading, then unavailable', async ({ page }) => {
  await stubPendingResponse(page, TERRAIN_URL_PATTERN);
  await page.goto('/');
  await getButton(page, 'Open a sample link').click();
  await expect(page.getByText('Downloading terrain…').first()).toBeVisible();
  await captureScreen(page, 'calculator-downloading');

  await page.route(TERRAIN_URL_PATTERN, (route) => route.abort());
  await expect(page.getByText('Terrain unavailable')).toBeVisible();
  await captureScreen(page, 'calculator-offline');
});

test('rough GPS fix', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 36.26667, longitude: -84.16667, accuracy: 120 });
  await page.goto('/');
  await getButton(page, 'Use my location for site A').click();
  await expect(page.getByText('Rough position: ±120 m')).toBeVisible();
  await captureScreen(page, 'calculator-rough-fix', { height: 900 });
});

test('waiting for a GPS fix, then its timeout', async ({ page }) => {
  // The preview asks for permission with a `timeout`, and for the position without one.
  await page.addInitScript(() => {
    navigator.geolocation.getCurrentPosition = (onSuccess, _onError, options) => {
      if (options?.timeout) onSuccess({} as GeolocationPosition);
    };
  });
  await page.goto('/');
  await getButton(page, 'Use my location for site A').click();
  await expect(page.getByText('Finding your position…')).toBeVisible();
  await captureScreen(page, 'calculator-waiting-for-fix', { height: 900 });

  await page.getByText('No position after 15 seconds').waitFor();
  await captureScreen(page, 'calculator-fix-timeout', { height: 900 });
});

test('a path that is too long, and one in the near field', async ({ page }) => {
  await openSampleLink(page);
  await fillFields(page, { 'Site A longitude': '84.2' });
  await page.getByText('Too long for a profile').scrollIntoViewIfNeeded();
  await captureScreen(page, 'calculator-too-long');

  await fillFields(page, { 'Site B latitude': '36.2, -84.2', 'Site A latitude': '36.2002, -84.2' });
  await page.getByRole('img', { name: /^Path profile/ }).waitFor();
  await page.getByRole('button', { name: 'Profile' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'calculator-near-field');
});

test('degrees, minutes and seconds, miles and feet', async ({ page }) => {
  await openSampleLink(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  for (const name of ['DMS', 'miles', 'feet']) await page.getByRole('radio', { name }).click();
  await page.getByRole('tab', { name: 'Calculator' }).click();
  await captureScreen(page, 'calculator-dms-feet', { height: 2400 });
});

test('a stored form that cannot be read', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('draft', '{'));
  await page.goto('/');
  await expect(page.getByText('The form you last had open could not be read')).toBeVisible();
  await captureScreen(page, 'calculator-storage-notice');
});

test('unexpected error', async ({ page, consoleProblems }) => {
  // The preview's network monitor needs an AbortController at launch.
  await page.addInitScript(() => Reflect.deleteProperty(window, 'AbortController'));
  await page.goto('/');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  // Hides the error overlay of the development build.
  await page.addStyleTag({ content: 'body > :not(#root) { display: none }' });
  await captureScreen(page, 'error');
  // React logs every error that a boundary catches.
  consoleProblems.length = 0;
});

test('unknown address', async ({ page }) => {
  await page.goto('/unknown');
  await expect(page.getByText('There is nothing at this address')).toBeVisible();
  await captureScreen(page, 'not-found');
});
