import { existsSync } from 'node:fs';
import path from 'node:path';

import { DATABASE_URL } from '@/dev/addresses';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const RAISED_RATE_LIMIT = '100000/minute';

function getTestDatabaseUrl() {
  const url = new URL(DATABASE_URL);
  url.pathname += '_e2e';
  return url.href;
}

export const TEST_SERVER_ENVIRONMENT = {
  DATABASE_URL: getTestDatabaseUrl(),
  TERRAIN_DOWNLOAD_ENABLED: 'false',
  RATE_LIMIT_DEFAULT: RAISED_RATE_LIMIT,
  RATE_LIMIT_CODE_REQUESTS_PER_EMAIL: RAISED_RATE_LIMIT,
  RATE_LIMIT_CODE_REQUESTS_PER_CLIENT: RAISED_RATE_LIMIT,
  RATE_LIMIT_CODE_FAILURES_PER_EMAIL: RAISED_RATE_LIMIT,
  RATE_LIMIT_CODE_FAILURES_PER_CLIENT: RAISED_RATE_LIMIT,
};

/** Returns undefined when there is no system browser, and Playwright then uses its own. */
export function findChromium() {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
}
