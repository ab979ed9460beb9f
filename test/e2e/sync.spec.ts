import { expect, test } from '@/test/browser/fixtures';
import { createUniqueEmail } from '@/test/browser/mailbox';
import { signIn } from '@/test/browser/steps/account';
import { openSampleLink } from '@/test/browser/steps/calculator';
import { getLinkRow, saveDraftAs } from '@/test/browser/steps/links';

test('a second device sees a save and a delete without a tap', async ({ page, secondPage }) => {
  const email = createUniqueEmail();
  await secondPage.goto('/');
  await signIn(secondPage, email);
  await secondPage.getByRole('tab', { name: 'Links' }).click();
  await openSampleLink(page);
  await signIn(page, email);

  await page.getByRole('tab', { name: 'Calculator' }).click();
  await saveDraftAs(page, 'Hill–Tower');
  await expect(getLinkRow(secondPage, 'Hill–Tower')).toContainText('Synced');

  await page.getByRole('tab', { name: 'Links' }).click();
  await page.getByRole('button', { name: 'Actions for Hill–Tower' }).click();
  await page.getByRole('menuitem', { name: 'Delete' }).click();
  await page.getByRole('button', { name: 'Delete link' }).click();
  await expect(secondPage.getByText(/^No saved links yet/)).toBeVisible();
});

test('a link saved offline uploads when the network returns', async ({ page, context }) => {
  await openSampleLink(page);
  await signIn(page, createUniqueEmail());
  await page.getByRole('tab', { name: 'Calculator' }).click();

  await context.setOffline(true);
  await saveDraftAs(page, 'Hill–Tower');
  await page.getByRole('tab', { name: 'Links' }).click();
  await expect(getLinkRow(page, 'Hill–Tower')).toContainText('Pending');

  await context.setOffline(false);
  await expect(getLinkRow(page, 'Hill–Tower')).toContainText('Synced');
});
