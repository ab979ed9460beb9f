import { expect, type Page } from '@playwright/test';

export function getField(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}

/** Replaces the text of each field, found by its accessibility label, and then leaves the field. */
export async function fillFields(page: Page, textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await getField(page, label).fill(text);
    await getField(page, label).blur();
  }
}

/** Starts the app, opens the sample link and waits for its terrain. */
export async function openSampleLink(page: Page) {
  await page.goto('/');
  await page.getByRole('button', { name: 'Open a sample link' }).click();
  await expect(page.getByText('Path clear', { exact: true })).toBeVisible();
}
