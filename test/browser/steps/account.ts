import { expect, type Page } from '@playwright/test';

import { readSignInCode } from '@/test/browser/mailbox';

import { getField } from './calculator';

/** Goes from any tab to the code screen, and returns the code from the mail. */
export async function requestCode(page: Page, email: string) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await getField(page, 'Email address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(getField(page, 'Sign-in code')).toBeFocused();
  return readSignInCode(email);
}

export async function signIn(page: Page, email: string) {
  await page.keyboard.type(await requestCode(page, email));
  await expect(page.getByText('Synced just now')).toBeVisible();
}
