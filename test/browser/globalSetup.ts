import { expect, request } from '@playwright/test';

import { API_URL, PREVIEW_URL } from '@/dev/addresses';
import { setCloudEnabled } from '@/test/browser/cloudSwitch';

const API_START_TIMEOUT_MS = 120_000;
const COLD_BUNDLE_TIMEOUT_MS = 900_000;

/** Waits for the API and builds the preview's bundle, so that no test's timeout includes them. */
export default async function prepareServers() {
  const client = await request.newContext({ baseURL: PREVIEW_URL });
  await expect(async () => {
    await expect(await client.get(`${API_URL}/health`)).toBeOK();
    // Responds only when the API has loaded its climate maps.
    await expect(await client.get(`${API_URL}/climate?lat=0&lng=0`)).toBeOK();
  }).toPass({ timeout: API_START_TIMEOUT_MS });

  // An interrupted run can leave cloud saving switched off in the test database.
  const config = await (await client.get(`${API_URL}/config`)).json();
  if (!config.cloudEnabledRemote) await setCloudEnabled(true);

  const page = await client.get('/', { timeout: COLD_BUNDLE_TIMEOUT_MS });
  const [, bundlePath] = /<script src="([^"]+)"/.exec(await page.text())!;
  await expect(await client.get(bundlePath, { timeout: COLD_BUNDLE_TIMEOUT_MS })).toBeOK();
  await client.dispose();
}
