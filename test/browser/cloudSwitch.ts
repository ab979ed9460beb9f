import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { SERVER_ENVIRONMENT } from '@/dev/environment';
import { TEST_SERVER_ENVIRONMENT } from '@/test/browser/environment';

/** Runs the operator's command against the test database. */
export async function setCloudEnabled(isEnabled: boolean) {
  const command = ['flask', '--app', 'clearhop', 'cloud', isEnabled ? 'enable' : 'disable'];
  const env = { ...process.env, ...SERVER_ENVIRONMENT, ...TEST_SERVER_ENVIRONMENT };
  await promisify(execFile)('poetry', ['-C', 'server', 'run', ...command], { env });
}
