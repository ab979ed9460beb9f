import { getField } from '@/test/browser/calculator';
import { capture } from '@/test/browser/capture';
import { expect, test } from '@/test/browser/fixtures';
import { seedStorage } from '@/test/browser/linkSteps';

test('settings and about', async ({ page }) => {
  await page.goto('/settings');
  await expect(getField(page, 'k-factor')).toHaveValue('4/3');
  await capture(page, 'settings');

  await page.getByRole('button', { name: /^Appearance/ }).click();
  await capture(page, 'settings-appearance');
  await page.getByRole('menuitem', { name: 'System' }).click();

  await page.getByRole('button', { name: /^Clearhop/ }).click();
  await capture(page, 'settings-about', { height: 1800 });
});

test('unreadable settings and an invalid k-factor', async ({ page }) => {
  await seedStorage(page, [['settings', '{"vers']]);
  await page.goto('/settings');
  await expect(page.getByText('Your settings could not be read')).toBeVisible();
  await capture(page, 'settings-unreadable');

  await getField(page, 'k-factor').fill('13');
  await capture(page, 'settings-invalid-k-factor', { height: 844 });
});
