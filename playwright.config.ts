import { defineConfig } from '@playwright/test';

import { PREVIEW_URL } from '@/dev/addresses';
import { findChromium, TEST_SERVER_ENVIRONMENT } from '@/test/browser/environment';

const isCi = Boolean(process.env.CI);

export default defineConfig({
  outputDir: 'output/playwright',
  reporter: 'list',
  forbidOnly: isCi,
  // The tests share one server, and with it the cloud saving switch.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  globalSetup: './test/browser/globalSetup.ts',
  testMatch: '*.spec.ts',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'contract', testDir: 'test/contract' },
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: 'npm run dev',
    url: `${PREVIEW_URL}/status`,
    env: TEST_SERVER_ENVIRONMENT,
    reuseExistingServer: !isCi,
    timeout: 300_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 20_000 },
  },
});
