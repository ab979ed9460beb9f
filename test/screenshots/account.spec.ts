import type { Page } from '@playwright/test';

import { API_URL } from '@/dev/addresses';
import { captureScreen } from '@/test/browser/capture';
import { expect, test } from '@/test/browser/fixtures';
import { createUniqueEmail } from '@/test/browser/mailbox';
import { requestCode } from '@/test/browser/steps/account';
import { getField, openSampleLink } from '@/test/browser/steps/calculator';
import { getButton, saveDraftAs } from '@/test/browser/steps/links';

async function captureAfterText(page: Page, text: string, stateName: string) {
  await expect(page.getByText(text).first()).toBeVisible();
  await captureScreen(page, stateName);
}

async function stubResponse(page: Page, pathPattern: string, status: number, json: object) {
  await page.route(API_URL + pathPattern, (route) => route.fulfill({ status, json }));
}

test('email screen', async ({ page, context }) => {
  await page.goto('/settings');
  await captureAfterText(page, 'Cloud saving', 'account-signed-out');
  await getButton(page, 'Sign in').click();
  await captureAfterText(page, 'Email address', 'sign-in-email');

  await getField(page, 'Email address').fill('engineer@example');
  await getButton(page, 'Send code').click();
  await captureAfterText(page, 'Enter an address like', 'sign-in-email-invalid');

  await context.setOffline(true);
  await getField(page, 'Email address').fill('engineer@example.com');
  await getButton(page, 'Send code').click();
  await captureAfterText(page, 'Can’t reach the server', 'sign-in-offline');
});

test('code screen', async ({ page }) => {
  await page.goto('/');
  const code = await requestCode(page, `transmission.planning.${createUniqueEmail()}`);
  await getField(page, 'Sign-in code').fill(code.slice(0, 3));
  await captureScreen(page, 'sign-in-code');

  const wrongCode = code === '000000' ? '000001' : '000000';
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
    await getField(page, 'Sign-in code').fill(wrongCode);
    await expect(getField(page, 'Sign-in code')).toBeEmpty();
  }
  await captureAfterText(page, 'That code isn’t right', 'sign-in-code-wrong');

  await getField(page, 'Sign-in code').fill(code);
  await captureAfterText(page, 'Too many wrong codes', 'sign-in-too-many-attempts');
});

test('account card', async ({ page, context }) => {
  await openSampleLink(page);
  await saveDraftAs(page, 'Hill–Tower');
  await page.keyboard.type(await requestCode(page, createUniqueEmail()));
  await captureAfterText(page, 'Upload 1 local link?', 'account-upload-question');

  await stubResponse(page, '/links/*', 409, { code: 'link_limit_reached' });
  await getButton(page, 'Keep local').click();
  await captureAfterText(page, 'Synced just now', 'account-local-links');
  await getButton(page, 'Upload 1 local link').click();
  await getButton(page, 'Upload to my account').click();
  await captureAfterText(page, 'could not be uploaded', 'account-link-refused');

  await getButton(page, 'Sign out').click();
  await captureAfterText(page, 'Sign out anyway', 'account-sign-out-question');
  await getButton(page, 'Cancel').click();

  await page.unrouteAll();
  await getButton(page, 'Sync now').click();
  await expect(page.getByText('pending')).toBeHidden();
  await captureAfterText(page, 'Synced just now', 'account-synced');

  await context.setOffline(true);
  await getButton(page, 'Sync now').click();
  await captureAfterText(page, 'Can’t reach the server', 'account-offline');

  await getButton(page, 'Account options').click();
  await page.getByRole('menuitem', { name: 'Delete account' }).click();
  await getButton(page, 'Delete account').click();
  await captureAfterText(page, 'Check your connection', 'account-delete-offline');
  await getButton(page, 'Cancel').click();

  await stubResponse(page, '/links*', 401, { code: 'unauthorized' });
  await context.setOffline(false);
  await captureAfterText(page, 'You were signed out', 'account-expired');
});

test('account deleted on another device', async ({ page }) => {
  await page.goto('/');
  await stubResponse(page, '/links*', 401, { code: 'account_deleted' });
  await page.keyboard.type(await requestCode(page, createUniqueEmail()));
  await captureAfterText(page, 'Your account was deleted', 'account-deleted');
});

test('server failure, then cloud saving switched off, while signed in', async ({ page }) => {
  await page.goto('/');
  await stubResponse(page, '/links*', 503, { code: 'service_unavailable' });
  await page.keyboard.type(await requestCode(page, createUniqueEmail()));
  await captureAfterText(page, 'The server had a problem', 'account-server-error');

  // The automatic retry gets this response.
  await stubResponse(page, '/links*', 403, { code: 'cloud_disabled' });
  await captureAfterText(page, 'currently unavailable', 'account-cloud-disabled-signed-in');
});

test('cloud saving switched off', async ({ page }) => {
  await stubResponse(page, '/config', 200, { cloudEnabledRemote: false });
  await page.goto('/settings');
  await captureAfterText(page, 'currently unavailable', 'account-cloud-disabled');
});
