import type { Page } from '@playwright/test';

const STEP_COUNT = 10;

interface Drag {
  start: { x: number; y: number };
  offset: { x: number; y: number };
  /** How long the finger is still before it lifts. */
  releaseDelayMs?: number;
}

/** Playwright's own touch API can only tap. */
export async function dragFinger(page: Page, { start, offset, releaseDelayMs = 0 }: Drag) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    const fraction = step / STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: start.x + offset.x * fraction, y: start.y + offset.y * fraction }],
    });
  }
  await page.waitForTimeout(releaseDelayMs);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
