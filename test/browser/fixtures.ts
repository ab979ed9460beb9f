import { type BrowserContext, type Page, test as baseTest, expect } from '@playwright/test';

/** Console output that comes from the browser or a library's web build, not from the app. */
const IGNORED_MESSAGES = [
  // Chromium logs each refused request, also those that the app expects and handles.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  // react-native-web deprecates props that are current on iOS and Android.
  /^props\.pointerEvents is deprecated/,
  /^"(shadow|textShadow)\*" style props are deprecated/,
  /^Animated: `useNativeDriver` is not supported/,
  // Logged from 2030. A page keeps today's date, because sync compares it with the server's.
  /^magvar: decimal year .* is outside the WMM/,
];

async function prepareContext(context: BrowserContext, consoleProblems: string[]) {
  // Keeps Metro from reloading the page when a file is saved during the run.
  await context.routeWebSocket(/\/(hot|message)(\?|$)/, () => {});
  context.on('weberror', (webError) => consoleProblems.push(String(webError.error().stack)));
  context.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !IGNORED_MESSAGES.some((pattern) => pattern.test(message.text()))) {
      consoleProblems.push(message.text());
    }
  });
}

interface Fixtures {
  /** Uncaught errors and console warnings of every page. Any entry fails the test. */
  consoleProblems: string[];
  /** A page on a second device, with its own storage. */
  secondPage: Page;
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  consoleProblems: async ({}, provide) => {
    const consoleProblems: string[] = [];
    await provide(consoleProblems);
    expect(consoleProblems, 'console errors and warnings').toEqual([]);
  },
  context: async ({ context, consoleProblems }, provide) => {
    await prepareContext(context, consoleProblems);
    await provide(context);
  },
  secondPage: async ({ browser, consoleProblems }, provide) => {
    const context = await browser.newContext();
    await prepareContext(context, consoleProblems);
    await provide(await context.newPage());
    await context.close();
  },
});

export { expect };
