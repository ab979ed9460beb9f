import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

/** Answers the import screen's file picker. */
export async function pickFile(page: Page, name: string, content: string | Uint8Array) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a|another) file$/ }).click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** Presses a menu item or a button, and returns the text of the file that it shares. */
export async function exportFile(
  page: Page,
  name: string,
  role: 'menuitem' | 'button' = 'menuitem',
) {
  const download = page.waitForEvent('download');
  await page.getByRole(role, { name }).click();
  return readFile(await (await download).path(), 'utf8');
}
