import type { Page } from '@playwright/test';

import { fillFields, openSampleLink } from './calculator';
import { getButton } from './links';

export async function openSampleProfile(page: Page, calculatorFields: Record<string, string> = {}) {
  await openSampleLink(page);
  await fillFields(page, calculatorFields);
  await getButton(page, 'Profile').click();
}

export async function addTrees(page: Page, distanceText: string, heightText: string) {
  await page.getByRole('button', { name: 'Add obstacle' }).click();
  await page.getByLabel('Height above ground').fill(heightText);
  await page.getByLabel('Distance from site A').fill(distanceText);
  await page.getByRole('button', { name: 'Add to path' }).click();
}

/** The Calculator stays in the page below a pushed screen, with some of the same texts. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}
