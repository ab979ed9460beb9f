import { expect, type Locator, type Page } from '@playwright/test';
import escapeRegExp from 'lodash/escapeRegExp';

import { SAMPLE_DRAFT } from '@/lib/draft/draft';
import type { DraftSite } from '@/lib/link/draftPlan';
import { updateSite } from '@/lib/link/editPlan';
import { SAMPLE_LINK } from '@/lib/link/sampleLink';
import type { Site } from '@/lib/link/schema';
import { encodeRecord } from '@/lib/storage/record';
import { createLinkEntries, type LinkSeed } from '@/test/fixtures/linkRecords';

import { getField } from './calculator';
import { dragFinger } from './touch';

/** The sample link with another site B, which should stay inside the bundled terrain. */
export function createSampleVariant(name: string, siteB: Partial<Site> = {}): LinkSeed {
  return { ...SAMPLE_LINK.plan, name, siteB: { ...SAMPLE_LINK.plan.siteB, ...siteB } };
}

/** Fills the storage before the first navigation. A reload does not fill it again. */
export async function seedStorage(page: Page, entries: [string, string][]) {
  await page.addInitScript((initialEntries) => {
    if (sessionStorage.getItem('isSeeded')) return;
    sessionStorage.setItem('isSeeded', 'true');
    for (const [key, text] of initialEntries) localStorage.setItem(key, text);
  }, entries);
}

export function seedLinks(page: Page, seeds: LinkSeed[]) {
  return seedStorage(page, createLinkEntries(seeds));
}

/** Makes the sample link, changed by `siteA` and `siteB`, the open form. */
export function seedSampleDraft(
  page: Page,
  siteA: Partial<DraftSite> = {},
  siteB: Partial<DraftSite> = {},
) {
  const plan = updateSite(updateSite(SAMPLE_DRAFT.plan, 'A', siteA), 'B', siteB);
  return seedStorage(page, [['draft', encodeRecord({ ...SAMPLE_DRAFT, plan })]]);
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Saves the open link. `buttonLabel` is "Overwrite" or "Save as new" for a name in use. */
export async function saveDraftAs(page: Page, name: string, buttonLabel = 'Save link') {
  await getButton(page, 'Save').click();
  await getField(page, 'Name').fill(name);
  await getButton(page, buttonLabel).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export function getLinkRow(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${escapeRegExp(name)}, \\d`) });
}

/** Drags a finger from right to left across `row`. Playwright's own touch API can only tap. */
export async function swipeLeft(page: Page, row: Locator) {
  const { x, y, width, height } = (await row.boundingBox())!;
  await dragFinger(page, {
    start: { x: x + width * 0.7, y: y + height / 2 },
    offset: { x: -150, y: 0 },
    // A finger that lifts while moving starts a fling, and Chromium discards the tap that ends one.
    releaseDelayMs: 200,
  });
}
