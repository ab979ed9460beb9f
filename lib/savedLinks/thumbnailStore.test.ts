import { loadLinkStore } from '@/lib/linkStore/linkStore';
import { createProfileRepository } from '@/lib/terrainLoader/profileRepository';
import { createFakeFileStorage, createFakeStorage } from '@/test/fakes/storage';
import { createLinkContents } from '@/test/fixtures/links';
import { createProfile } from '@/test/fixtures/path';

import { createThumbnailStore } from './thumbnailStore';

// 0.1° along the equator. With 30 m masts, the 1.8 m bulge and 6.8 m Fresnel radius are cleared.
const DISTANCE_KM = 11.1195;
const FLAT_PROFILE = createProfile(DISTANCE_KM);

async function createStores(linkCount = 1) {
  const linkStore = await loadLinkStore(createFakeStorage());
  await linkStore.createLinks(createLinkContents(linkCount));
  const [link] = linkStore.getLinks();
  const files = createFakeFileStorage();
  const profiles = createProfileRepository(files, linkStore);
  const store = createThumbnailStore({ linkStore, profiles, kFactor: 4 / 3 });
  store.followChanges(() => {});
  return {
    link,
    linkStore,
    files,
    profiles,
    store,
    getStatus: () => store.getState().get(link.id)?.clearanceStatus,
    addTallTrees: () => linkStore.updateLink(link.id, () => ({ ...link, clutterHeightM: 40 })),
  };
}

afterEach(() => jest.useRealTimers());

test('a link without a profile has no thumbnail until its file is written', async () => {
  const { link, profiles, store, getStatus } = await createStores();
  await store.computeMissing();
  expect(store.getState().get(link.id)).toBeNull();

  await profiles.storeProfile(link, FLAT_PROFILE);
  await store.computeMissing();
  expect(getStatus()).toBe('clear');
});

test('a profile with a gap is never clear', async () => {
  const { link, profiles, store, getStatus } = await createStores();
  await profiles.storeProfile(
    link,
    createProfile(DISTANCE_KM, (_distKm, index) => (index === 50 ? null : 0)),
  );
  await store.computeMissing();
  expect(getStatus()).toBe('unknown');
});

test('an edit discards the status at once', async () => {
  const { link, profiles, store, getStatus, addTallTrees } = await createStores();
  await profiles.storeProfile(link, FLAT_PROFILE);
  await store.computeMissing();

  await addTallTrees();
  expect(getStatus()).toBeUndefined();
  await store.computeMissing();
  expect(getStatus()).toBe('blocked');
});

test('an edit during the file read does not leave the earlier status', async () => {
  const { link, files, profiles, store, getStatus, addTallTrees } = await createStores();
  await profiles.storeProfile(link, FLAT_PROFILE);
  const { readFile } = files;
  files.readFile = (fileName) => addTallTrees().then(() => readFile(fileName));

  await store.computeMissing();
  expect(getStatus()).toBeUndefined();
});

test('a rename keeps the status', async () => {
  const { link, linkStore, profiles, store, getStatus } = await createStores();
  await profiles.storeProfile(link, FLAT_PROFILE);
  await store.computeMissing();

  await linkStore.updateLink(link.id, () => ({ ...link, name: 'Renamed' }));
  expect(getStatus()).toBe('clear');
});

test('a long computation yields to the event loop, where it can be aborted', async () => {
  jest.useFakeTimers();
  const { files, store } = await createStores(20);
  files.readFile = async () => {
    jest.setSystemTime(Date.now() + 5);
    return null;
  };
  const controller = new AbortController();
  const computation = store.computeMissing(controller.signal);
  setTimeout(() => controller.abort());
  await jest.runAllTimersAsync();
  await computation;

  expect(store.getState().size).toBe(1);
});
