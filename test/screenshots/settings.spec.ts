import { captureScreen } from '@/test/browser/capture';
import { expect, test } from '@/test/browser/fixtures';
import { getField } from '@/test/browser/steps/calculator';
import { seedStorage } from '@/test/browser/steps/links';

test('settings and about', async ({ page }) => {
  await page.goto('/settings');
  await expect(getField(page, 'k-factor')).toHaveValue('4/3');
  await captureScreen(page, 'settings');

  await page.getByRole('button', { name: /^Appearance/ }).click();
  await captureScreen(page, 'settings-appearance');
  await page.getByRole('menuitem', { name: 'System' }).click();

  await page.getByRole('button', { name: /^Clearhop/ }).click();
  await captureScreen(page, 'settings-about', { height: 1800 });
});

test('unreadable settings and an invalid k-factor', async ({ page }) => {
  await seedStorage(page, [['settings', '{"vers']]);
  await page.goto('/settings');
  await expect(page.getByText('Your settings could not be read')).toBeVisible();
  await captureScreen(page, 'settings-unreadable');

  await getField(page, 'k-factor').fill('13');
  await captureScreen(page, 'settings-invalid-k-factor', { height: 844 });
});
