import { randomUUID } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import { expect } from '@playwright/test';

import { MAIL_DIRECTORY } from '@/dev/environment';

const CODE_PATTERN = /^Subject: (\d{6})/m;

/** Returns an address that has no account yet: the test database outlives a run. */
export function createUniqueEmail() {
  return `engineer-${randomUUID().slice(0, 8)}@example.com`;
}

/** Waits for the SMTP sink to receive a message for `email`, deletes it and returns its code. */
export async function readSignInCode(email: string) {
  const messagePath = path.join(MAIL_DIRECTORY, `${encodeURIComponent(email)}.eml`);
  let message = '';
  await expect(async () => {
    message = await readFile(messagePath, 'utf8');
    expect(message).toMatch(CODE_PATTERN);
  }).toPass({ timeout: 60_000, intervals: [100] });
  await rm(messagePath);
  return CODE_PATTERN.exec(message)![1];
}
