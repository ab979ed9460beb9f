import sortBy from 'lodash/sortBy';

import type { LinkContent } from '@/lib/link/content';
import { loadCloudSwitch } from '@/lib/session/cloudSwitch';
import { loadSessionStore } from '@/lib/session/sessionStore';
import { loadLinkStore } from '@/lib/storage/linkStore';
import { loadSyncEngine } from '@/lib/sync/syncEngine';
import { createFakeApi, createFakeServer } from '@/test/fakeApi';
import { createFakeStorage, createFakeTokenStore } from '@/test/fakes/storage';
import { createLinkContent } from '@/test/linkFixtures';
import { unwrapResult } from '@/test/unwrapResult';

export const EMAIL = 'engineer@example.com';
export const OTHER_EMAIL = 'installer@example.com';
export const HOUR_MS = 3_600_000;

export type TestDevice = Awaited<ReturnType<typeof createDevice>>;

/** A clock that advances by `tickMs` on every read. */
export function createClock(tickMs: number) {
  let timeMs = Date.parse('2026-03-01T12:00:00.000Z');
  return () => (timeMs += tickMs);
}

/** A fake server, with the clock that it shares with its devices. */
export function createCloud(getTimeMs = createClock(1000)) {
  const server = createFakeServer({ getTimeMs });

  function getLinks(email = EMAIL) {
    return server.getLinkTable(server.accounts.createSession(email).userId).getLiveLinks();
  }
  return { server, getTimeMs, getLinks };
}

/** The app's stores without React and without automatic sync. */
export async function createDevice(cloud = createCloud(), clockOffsetMs = 0) {
  const api = createFakeApi(cloud.server);
  const storage = createFakeStorage();
  const tokenStore = createFakeTokenStore();

  async function loadStores() {
    const linkStore = await loadLinkStore(storage, () => cloud.getTimeMs() + clockOffsetMs);
    const cloudSwitch = await loadCloudSwitch(api, storage);
    const options = { api, storage, tokenStore, linkStore, cloudSwitch };
    const sessionStore = await loadSessionStore(options);
    const syncEngine = await loadSyncEngine({ ...options, sessionStore });
    return { ...options, sessionStore, syncEngine };
  }

  const stores = await loadStores();
  return Object.assign(stores, {
    restartApp: async () => void Object.assign(stores, await loadStores()),
    signIn: async (email = EMAIL) => {
      await stores.sessionStore.requestCode(email);
      return stores.sessionStore.signIn(email, cloud.server.accounts.getCode(email));
    },
    syncLinks: () => stores.syncEngine.syncLinks(),
    getLinks: () => stores.linkStore.getLinks(),
    createLink: (changes?: Partial<LinkContent>) =>
      unwrapResult(stores.linkStore.createLink(createLinkContent(changes))),
    editLink: (id: string, changes: Partial<LinkContent>) =>
      unwrapResult(stores.linkStore.updateLink(id, (link) => ({ ...link, ...changes }))),
  });
}

export async function createSignedInDevice(cloud = createCloud(), clockOffsetMs = 0) {
  const device = await createDevice(cloud, clockOffsetMs);
  await device.signIn();
  return device;
}

export async function syncDevices(...devices: TestDevice[]) {
  for (const device of devices) await device.syncLinks();
}

/** Two devices of one account that both hold the synced link `id`, at 18 GHz. */
export async function createSyncedDevices({ phoneClockOffsetMs = 0 } = {}) {
  const cloud = createCloud();
  const phone = await createSignedInDevice(cloud, phoneClockOffsetMs);
  const tablet = await createSignedInDevice(cloud);
  const { id } = await tablet.createLink();
  await syncDevices(tablet, phone);
  return { cloud, phone, tablet, id };
}

/** Returns "name: freqGHz" for each link, sorted by name. */
export function summarizeLinks(links: readonly { name: string; freqGHz: number }[]) {
  return sortBy(links, 'name', 'freqGHz').map(({ name, freqGHz }) => `${name}: ${freqGHz}`);
}
