import { createFakeAppState, createFakeNetwork } from '@/test/fakes/monitors';
import {
  createDevice,
  createSignedInDevice,
  createSyncedDevices,
  summarizeLinks,
  type TestDevice,
} from '@/test/fixtures/devices';

import { startAutoSync } from './autoSync';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

async function launchApp(device: TestDevice) {
  const network = createFakeNetwork();
  const appState = createFakeAppState();
  device.api.calls.length = 0;
  const stopSync = startAutoSync({
    ...device,
    linkNotifier: device.api.linkNotifier,
    network,
    appState,
  });
  await flushPromises();
  return { network, appState, stopSync };
}

function getCalledMethods({ api }: TestDevice) {
  return api.calls.map((call) => call.method);
}

test('a save and a delete reach the other device without any request by the user', async () => {
  const { phone, tablet, id } = await createSyncedDevices();
  await launchApp(phone);
  await launchApp(tablet);

  await phone.createLink({ name: 'Quarry' });
  await flushPromises();
  expect(summarizeLinks(tablet.getLinks())).toEqual(['Hill–Tower: 18', 'Quarry: 18']);

  await phone.linkStore.deleteLink(id);
  await flushPromises();
  expect(summarizeLinks(tablet.getLinks())).toEqual(['Quarry: 18']);
});

test('signing in pulls the account’s links', async () => {
  const laptop = await createDevice((await createSyncedDevices()).cloud);
  await launchApp(laptop);

  await laptop.signIn();
  await flushPromises();

  expect(laptop.getLinks()).toHaveLength(1);
});

test('the return of the network reads /config and uploads pending links', async () => {
  const phone = await createSignedInDevice();
  await phone.createLink();
  phone.api.setOnline(false);
  const { network } = await launchApp(phone);

  phone.api.calls.length = 0;
  phone.api.setOnline(true);
  network.setOnline(true);
  await flushPromises();

  expect(getCalledMethods(phone).slice(0, 3)).toEqual(['getConfig', 'getLinkChanges', 'putLink']);
});

test('the socket closes in the background, and the foreground pulls what was missed', async () => {
  const { phone, tablet, id } = await createSyncedDevices();
  const { appState } = await launchApp(phone);

  appState.setForeground(false);
  expect(phone.api.countOpenSockets()).toBe(0);
  await tablet.editLink(id, { freqGHz: 23 });
  await tablet.syncLinks();
  appState.setForeground(true);
  await flushPromises();

  expect(phone.api.countOpenSockets()).toBe(1);
  expect(summarizeLinks(phone.getLinks())).toEqual(['Hill–Tower: 23']);
});

test('requests during a run wait for it and share one further run', async () => {
  const phone = await createSignedInDevice();
  phone.api.addFault({ method: 'getLinkChanges', delayMs: 1000 });
  await launchApp(phone);

  const runs = Promise.all([phone.syncLinks(), phone.syncLinks(), phone.syncLinks()]);
  await flushPromises();
  expect(phone.api.countCalls('getLinkChanges')).toBe(1);

  await jest.runAllTimersAsync();
  await runs;
  expect(phone.api.countCalls('getLinkChanges')).toBe(2);
});

test('a rate-limited run resumes after Retry-After', async () => {
  const phone = await createSignedInDevice();
  await phone.createLink();
  const problem = { kind: 'rateLimited', retryAfterMs: 30_000 } as const;
  phone.api.addFault({ method: 'putLink', times: 1, problem });
  await launchApp(phone);

  await jest.advanceTimersByTimeAsync(29_000);
  expect(phone.getLinks()).toMatchObject([{ syncState: 'pending' }]);

  await jest.advanceTimersByTimeAsync(1000);
  expect(phone.getLinks()).toMatchObject([{ syncState: 'synced' }]);
});

describe('a failed run', () => {
  async function launchWithServerError() {
    const phone = await createSignedInDevice();
    phone.api.addFault({ method: 'getLinkChanges', problem: { kind: 'serverError' } });
    return { phone, ...(await launchApp(phone)) };
  }

  async function measureRetryDelayS() {
    const startMs = Date.now();
    await jest.advanceTimersToNextTimerAsync();
    return (Date.now() - startMs) / 1000;
  }

  test.each(['unreachable', 'timeout', 'serverError'] as const)(
    'with the problem %s is retried without any event',
    async (kind) => {
      const phone = await createSignedInDevice();
      await phone.createLink();
      phone.api.addFault({ method: 'putLink', times: 2, problem: { kind } });
      await launchApp(phone);

      await jest.runAllTimersAsync();

      expect(phone.getLinks()).toMatchObject([{ syncState: 'synced' }]);
    },
  );

  test('doubles the retry delay from 5 s up to 60 s', async () => {
    await launchWithServerError();

    for (const expectedDelayS of [5, 10, 20, 40, 60, 60]) {
      expect(await measureRetryDelayS()).toBe(expectedDelayS);
    }
  });

  test('in the background schedules no retry', async () => {
    const { phone, appState } = await launchWithServerError();

    appState.setForeground(false);
    await phone.syncLinks();

    expect(jest.getTimerCount()).toBe(0);
  });
});

test('the token of an offline sign-out is revoked when the network returns after a restart', async () => {
  const phone = await createSignedInDevice();
  const token = await phone.tokenStore.readToken();
  phone.api.setOnline(false);
  await phone.sessionStore.signOut();
  await phone.restartApp();
  const { network } = await launchApp(phone);

  phone.api.setOnline(true);
  network.setOnline(true);
  await flushPromises();

  expect(phone.api.server.accounts.getSession(token!)).toBeUndefined();
  expect(await phone.tokenStore.readToken()).toBeNull();
});

test('stopping closes the socket and ignores later saves', async () => {
  const phone = await createSignedInDevice();
  const { stopSync } = await launchApp(phone);

  stopSync();
  await phone.createLink();
  await flushPromises();

  expect(phone.api.countOpenSockets()).toBe(0);
  expect(phone.api.countCalls('putLink')).toBe(0);
});

describe('the cloud switch', () => {
  test('with /config unreachable and nothing cached, no other call is made', async () => {
    const phone = await createSignedInDevice();
    phone.storage.items.delete('remoteConfig');
    await phone.restartApp();
    phone.api.addFault({ method: 'getConfig', problem: { kind: 'unreachable' } });

    await launchApp(phone);
    await phone.createLink();
    await flushPromises();

    expect(getCalledMethods(phone)).toEqual(['getConfig']);
    expect(phone.api.countOpenSockets()).toBe(0);
  });

  test('with /config unreachable, the cached value applies', async () => {
    const phone = await createSignedInDevice();
    await phone.restartApp();
    phone.api.addFault({ method: 'getConfig', problem: { kind: 'unreachable' } });

    await launchApp(phone);

    expect(getCalledMethods(phone)).toEqual(['getConfig', 'getLinkChanges']);
  });

  test('while off, only /config is read, and saved links upload once it is on again', async () => {
    const phone = await createSignedInDevice();
    phone.api.server.config.cloudEnabledRemote = false;
    const { appState } = await launchApp(phone);
    await phone.createLink();
    await flushPromises();
    expect(getCalledMethods(phone)).toEqual(['getConfig']);

    phone.api.server.config.cloudEnabledRemote = true;
    appState.setForeground(true);
    await flushPromises();

    expect(phone.getLinks()).toMatchObject([{ syncState: 'synced' }]);
  });

  test('a cloud_disabled response switches it off and closes the socket', async () => {
    const phone = await createSignedInDevice();
    await launchApp(phone);
    phone.api.server.config.cloudEnabledRemote = false;

    await phone.syncLinks();

    expect(phone.cloudSwitch.getState()).toBe('disabled');
    expect(phone.api.countOpenSockets()).toBe(0);
  });
});
