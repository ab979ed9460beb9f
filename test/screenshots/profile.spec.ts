import { API_URL } from '@/dev/addresses';
import { captureScreen } from '@/test/browser/capture';
import { stubPendingResponse } from '@/test/browser/faults';
import { test } from '@/test/browser/fixtures';
import { fillFields } from '@/test/browser/steps/calculator';
import { getButton } from '@/test/browser/steps/links';
import { addTrees, getVisibleText, openSampleProfile } from '@/test/browser/steps/profile';

const MOVED_SITE = { 'Site B longitude': '-84.13' };
const MOVED_PROFILE_URL = `${API_URL}/profile*bLng=-84.13*`;
const WHOLE_SCREEN = { height: 1350 };

test('clear, then marginal behind trees', async ({ page }) => {
  await openSampleProfile(page);
  await getVisibleText(page, 'Clear').waitFor();
  await captureScreen(page, 'profile-clear');
  await addTrees(page, '3.43', '18');
  await captureScreen(page, 'profile-marginal', WHOLE_SCREEN);
  await page.getByRole('button', { name: /^Trees, 18 m/ }).click();
  await page.getByLabel('Distance from site A').fill('15');
  await captureScreen(page, 'profile-obstacle-sheet');
});

test('blocked, with a tree allowance', async ({ page }) => {
  await openSampleProfile(page, { 'Site B longitude': '-84.4' });
  await page.getByLabel('Tree allowance').fill('20');
  await getVisibleText(page, 'Blocked').waitFor();
  await captureScreen(page, 'profile-blocked', WHOLE_SCREEN);
  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, 'profile-card-blocked', WHOLE_SCREEN);
});

test('lower heights, an obstacle off the path and an invalid height', async ({ page }) => {
  await openSampleProfile(page);
  await addTrees(page, '6', '18');
  await page.getByRole('button', { name: 'Back' }).click();
  await fillFields(page, {
    'Site B longitude': '-84.129',
    'Site A ground elevation': '462',
    'Site B ground elevation': '395',
  });
  await getButton(page, 'Profile').click();
  await getVisibleText(page, 'Clear').waitFor();
  await captureScreen(page, 'profile-lower', WHOLE_SCREEN);
  await page.getByLabel('Antenna A height').fill('400');
  await captureScreen(page, 'profile-invalid');
});

test('a ground typed far above the terrain, for another position', async ({ page }) => {
  await openSampleProfile(page, {
    'Site A ground elevation': '462',
    'Site B ground elevation': '1350',
    ...MOVED_SITE,
  });
  await getVisibleText(page, /^A site has moved/).waitFor();
  await captureScreen(page, 'profile-stale-ground', WHOLE_SCREEN);
});

test('gaps', async ({ page }) => {
  await openSampleProfile(page, { 'Site B latitude': '36.5', 'Site B ground elevation': '600' });
  await getVisibleText(page, 'The terrain data has gaps').waitFor();
  await captureScreen(page, 'profile-gaps');
});

test('loading', async ({ page }) => {
  await page.route(MOVED_PROFILE_URL, () => {});
  await openSampleProfile(page, MOVED_SITE);
  await captureScreen(page, 'profile-loading');
});

test('downloading, then unavailable', async ({ page }) => {
  await stubPendingResponse(page, MOVED_PROFILE_URL);
  await openSampleProfile(page, MOVED_SITE);
  await getVisibleText(page, 'Downloading terrain…').waitFor();
  await captureScreen(page, 'profile-downloading');
  await page.route(MOVED_PROFILE_URL, (route) => route.abort());
  await getVisibleText(page, 'Terrain unavailable').waitFor();
  await captureScreen(page, 'profile-unavailable');
});

test('too long', async ({ page }) => {
  await openSampleProfile(page, { 'Site B longitude': '84.1275' });
  await captureScreen(page, 'profile-too-long');
});

test('no sites', async ({ page }) => {
  await page.goto('/profile');
  await getVisibleText(page, 'No path yet').waitFor();
  await captureScreen(page, 'profile-empty');
});
