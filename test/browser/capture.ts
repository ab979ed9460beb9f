import type { Page } from '@playwright/test';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];

/** Time for `onLayout` and the theme change to render. Neither has an event to wait for. */
const LAYOUT_DELAY_MS = 350;

/**
 * Writes `output/screenshots/<stateName>-<width>-<scheme>.png` for each width and colour scheme,
 * and leaves the page light and at its original size. `height` shows more of a scrolling screen.
 */
export async function captureScreen(
  page: Page,
  stateName: string,
  { height }: { height?: number } = {},
) {
  const originalViewport = page.viewportSize()!;
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize({ width: viewport.width, height: height ?? viewport.height });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({
        path: `output/screenshots/${stateName}-${viewport.width}-${colorScheme}.png`,
      });
    }
  }
  await page.setViewportSize(originalViewport);
}
