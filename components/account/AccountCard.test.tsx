import { screen } from '@testing-library/react-native';

import { loadLinkStore } from '@/lib/linkStore/linkStore';
import type { Fault } from '@/test/fakeApi';
import { createLinkContent } from '@/test/fixtures/links';
import { advanceTime, renderApp } from '@/test/renderApp';
import { createSignedInServices } from '@/test/steps/account';
import { pressControl } from '@/test/steps/links';

/** Opens Settings, signed in, with one link to upload. */
async function openSettings(fault?: Fault) {
  const { services, session } = await createSignedInServices();
  const linkStore = await loadLinkStore(services.storage);
  linkStore.setOwnerId(session.userId);
  await linkStore.createLink(createLinkContent());
  if (fault) services.api.addFault(fault);

  await renderApp({ initialUrl: '/settings', services });
  return { api: services.api, session };
}

test('the status line follows a run and then its age', async () => {
  await openSettings({ method: 'putLink', delayMs: 1000 });
  expect(screen.getByText('Syncing… · 1 pending')).toBeOnTheScreen();

  await advanceTime(1000);
  expect(screen.getByText('Synced just now')).toBeOnTheScreen();

  await advanceTime(179_500);
  expect(screen.getByText('Synced 2 min ago')).toBeOnTheScreen();
});

test('"Sync now" recovers when /config was unreachable at the first launch', async () => {
  await openSettings({ times: 1, problem: { kind: 'unreachable' } });
  expect(screen.getByText('Not synced yet · 1 pending')).toBeOnTheScreen();

  await pressControl('button', 'Sync now');

  expect(screen.getByText('Synced just now')).toBeOnTheScreen();
});

test('a failed run is explained until one succeeds', async () => {
  const problem = { kind: 'timeout' } as const;
  await openSettings({ method: 'putLink', times: 1, problem });
  expect(screen.getByText('Can’t reach the server')).toBeOnTheScreen();

  await pressControl('button', 'Sync now');

  expect(screen.queryByText('Can’t reach the server')).toBeNull();
});

test('a failure is no longer shown while its retry uploads', async () => {
  const problem = { kind: 'timeout' } as const;
  const { api } = await openSettings({ method: 'putLink', times: 1, problem });
  api.addFault({ method: 'putLink', delayMs: 3000 });

  await advanceTime(6000);

  expect(screen.getByText('Syncing… · 1 pending')).toBeOnTheScreen();
  expect(screen.queryByText('Can’t reach the server')).toBeNull();
});

test('a link refused for the limit shows the reason in Settings and in its row', async () => {
  const problem = { kind: 'rejected', code: 'link_limit_reached' } as const;
  await openSettings({ method: 'putLink', problem });
  expect(screen.getByText('1 link could not be uploaded')).toBeOnTheScreen();

  await pressControl('tab', 'Links');

  expect(await screen.findByText(/limit of 500 links/)).toBeOnTheScreen();
});

test('signing out asks first when a change is not uploaded', async () => {
  await openSettings({ method: 'putLink', problem: { kind: 'timeout' } });

  await pressControl('button', 'Sign out');
  expect(screen.getByText('Sign out with 1 change not uploaded?')).toBeOnTheScreen();

  await pressControl('button', 'Sign out anyway');
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('a 401 says that the user was signed out and that the links are kept', async () => {
  const { api, session } = await openSettings();
  api.server.accounts.revokeToken(session.accessToken);

  await pressControl('button', 'Sync now');

  expect(await screen.findByRole('alert')).toHaveTextContent('You were signed out');
  expect(screen.getByText(/^Your links are still on this device/)).toBeOnTheScreen();
});

test('an account that was deleted on another device is reported as deleted', async () => {
  const { api, session } = await openSettings();
  api.server.accounts.deleteAccount(session);

  await pressControl('button', 'Sync now');

  expect(await screen.findByRole('alert')).toHaveTextContent('Your account was deleted');
  expect(screen.getByText(/no longer in the cloud/)).toBeOnTheScreen();
});

test('deleting the account shows a failure in its sheet and works on the retry', async () => {
  const { api, session } = await openSettings();
  api.addFault({ method: 'deleteAccount', times: 1, problem: { kind: 'serverError' } });
  await pressControl('button', 'Account options');
  await pressControl('menuitem', 'Delete account');

  await pressControl('button', 'Delete account');
  expect(screen.getByText('The server had a problem')).toBeOnTheScreen();

  await pressControl('button', 'Delete account');
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(api.server.accounts.getSession(session.accessToken)).toBeUndefined();
});
