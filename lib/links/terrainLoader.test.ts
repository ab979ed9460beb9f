import { QueryObserver } from '@tanstack/query-core';

import { loadLinkStore } from '@/lib/storage/linkStore';
import { hasGaps, reversePath } from '@/lib/terrain/profile';
import { readProfile } from '@/lib/terrain/profileFiles';
import { createProfileQuery, createTerrainQueryClient } from '@/lib/terrain/queries';
import { createFakeApi } from '@/test/fakeApi';
import { createFakeFileStorage, createFakeStorage } from '@/test/fakes/storage';
import { changeSite, createLinkContent, createLinkContents } from '@/test/linkFixtures';

import { createTerrainLoader } from './terrainLoader';

// The fake terrain is 100 + 10 · |lng| m high: 100 m at site A and 101 m at site B.
const CONTENT = createLinkContent();

function createDevice() {
  return {
    api: createFakeApi(),
    storage: createFakeStorage(),
    profileFiles: createFakeFileStorage(),
  };
}

async function startLoader(device = createDevice()) {
  const { api, storage, profileFiles } = device;
  const linkStore = await loadLinkStore(storage);
  const queryClient = createTerrainQueryClient();
  const loader = createTerrainLoader({ api, queryClient, linkStore, profileFiles });
  loader.start();
  await advanceTime();

  async function addLinks(contents = [CONTENT]) {
    const result = await linkStore.createLinks(contents);
    await advanceTime();
    return result.ok ? result.value : [];
  }
  return { api, storage, profileFiles, linkStore, queryClient, loader, addLinks };
}

function advanceTime(durationMs = 10) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Links on different paths. */
function createBatch(count: number) {
  return createLinkContents(count).map((content, index) =>
    changeSite(content, 'B', { lng: 0.01 + index / 10_000 }),
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a new link', () => {
  test('gets its profile file, elevations and climate without counting as edited', async () => {
    const { addLinks, linkStore, profileFiles, api } = await startLoader();
    const [link] = await addLinks();

    expect(await readProfile(profileFiles, link)).not.toBeNull();
    expect(linkStore.getLink(link.id)).toMatchObject({
      siteA: { groundElevM: 100 },
      siteB: { groundElevM: expect.closeTo(101) },
      climate: api.server.terrain.climate,
      updatedAt: link.updatedAt,
    });
  });

  test('exchanges an automatic elevation from other terrain data for the profile’s end', async () => {
    const { addLinks, linkStore } = await startLoader();
    await addLinks([changeSite(CONTENT, 'A', { groundElevM: 125 })]);
    expect(linkStore.getLinks()[0].siteA.groundElevM).toBe(100);
  });

  test('keeps a typed elevation', async () => {
    const { addLinks, linkStore } = await startLoader();
    await addLinks([changeSite(CONTENT, 'A', { elevSource: 'manual', groundElevM: 7 })]);
    expect(linkStore.getLinks()[0].siteA.groundElevM).toBe(7);
  });

  test('gets its elevations from single requests when it is too long for a profile', async () => {
    const { addLinks, linkStore, api } = await startLoader();
    await addLinks([changeSite(CONTENT, 'B', { lng: 3 })]);
    expect(linkStore.getLinks()[0].siteB.groundElevM).toBe(130);
    expect(api.countCalls('getProfile')).toBe(0);
  });

  test('keeps its elevations when only the climate request fails', async () => {
    const { addLinks, linkStore, loader, api } = await startLoader();
    api.addFault({ method: 'getClimate', problem: { kind: 'serverError' } });
    await addLinks();
    expect(linkStore.getLinks()[0].siteA.groundElevM).toBe(100);
    expect(loader.progress.getState()).toMatchObject({
      stoppedCount: 1,
      stopReason: 'unavailable',
    });
  });

  test.each([
    ['the same', CONTENT],
    ['the opposite', reversePath(CONTENT)],
  ])('gets a profile cached in %s direction while offline', async (_direction, path) => {
    const { addLinks, queryClient, profileFiles, api } = await startLoader();
    await queryClient.query(createProfileQuery(api, path));
    api.setOnline(false);
    await addLinks();
    expect((await readProfile(profileFiles, CONTENT))?.points[0].elevationM).toBeCloseTo(100);
  });

  test('gets a cached profile ahead of a waiting batch', async () => {
    const { addLinks, queryClient, profileFiles, api } = await startLoader();
    await queryClient.query(createProfileQuery(api, CONTENT));
    api.addFault({ delayMs: 5000 });
    await addLinks(createBatch(20));
    await addLinks();
    expect([...profileFiles.files.keys()]).toEqual(['0_0_0_0.1.json']);
  });

  test('that is moved during its download gets the terrain of the new path only', async () => {
    const { addLinks, linkStore, profileFiles, api } = await startLoader();
    api.addFault({ delayMs: 1000 });
    const [{ id }] = await addLinks();
    await linkStore.updateLink(id, (link) => changeSite(link, 'B', { lng: 0.2 }));
    await advanceTime(3000);
    expect(linkStore.getLink(id)?.siteB.groundElevM).toBeCloseTo(102);
    expect([...profileFiles.files.keys()]).toEqual(['0_0_0_0.2.json']);
  });

  test('causes no request at the next launch', async () => {
    const app = await startLoader();
    await app.addLinks();
    await startLoader(app);
    expect(app.api.calls.map((call) => call.method)).toEqual(['getProfile', 'getClimate']);
  });
});

test('an edit that brings another automatic elevation gets the stored profile’s end', async () => {
  const { addLinks, linkStore, api } = await startLoader();
  const [{ id }] = await addLinks();
  api.setOnline(false);
  await linkStore.updateLink(id, (link) =>
    changeSite(link, 'A', { antennaHeightM: 40, groundElevM: 125 }),
  );
  await advanceTime();
  expect(linkStore.getLink(id)?.siteA).toMatchObject({ antennaHeightM: 40, groundElevM: 100 });
});

describe('a batch', () => {
  test('loads three links at a time and reports its progress', async () => {
    const { addLinks, loader, api } = await startLoader();
    api.addFault({ delayMs: 1000 });
    await addLinks(createBatch(10));
    expect(api.countCalls('getProfile')).toBe(3);

    await advanceTime(1000);
    expect(loader.progress.getState()).toMatchObject({ finishedCount: 3, activeCount: 7 });
  });

  test('on one path shares a profile request and gets all elevations', async () => {
    const { addLinks, linkStore, api } = await startLoader();
    api.addFault({ delayMs: 1000 });
    await addLinks(createLinkContents(8));
    await advanceTime(5000);
    expect(api.countCalls('getProfile')).toBe(1);
    expect(linkStore.getLinks().map((link) => link.siteA.groundElevM)).toEqual(Array(8).fill(100));
  });

  test('leaves no profile in memory', async () => {
    const { addLinks, queryClient, profileFiles } = await startLoader();
    await addLinks(createBatch(10));
    expect(profileFiles.files.size).toBe(10);
    expect(queryClient.getQueryCache().getAll()).toEqual([]);
  });

  test('sends no request until Retry-After has elapsed', async () => {
    const { addLinks, loader, profileFiles, api } = await startLoader();
    api.addFault({ delayMs: 5, problem: { kind: 'rateLimited', retryAfterMs: 30_000 } });
    await addLinks(createBatch(10));
    api.clearFaults();
    loader.resumeAllDownloads();
    await advanceTime(29_000);
    expect(api.countCalls('getProfile')).toBe(3);

    await advanceTime(2000);
    expect(profileFiles.files.size).toBe(10);
  });

  test('waits for terrain that the server is downloading', async () => {
    const { addLinks, profileFiles, api } = await startLoader();
    api.addFault({
      method: 'getProfile',
      times: 6,
      problem: { kind: 'pending', retryAfterMs: 1000 },
    });
    await addLinks(createBatch(5));
    await advanceTime(3000);
    expect(profileFiles.files.size).toBe(5);
  });

  test('stops while offline and finishes on a retry', async () => {
    const { addLinks, loader, profileFiles, api } = await startLoader();
    api.setOnline(false);
    await addLinks(createBatch(20));
    await advanceTime(60_000);
    expect(api.countCalls('getProfile')).toBeLessThanOrEqual(3);
    expect(loader.progress.getState()).toMatchObject({ stoppedCount: 20, stopReason: 'offline' });

    api.setOnline(true);
    loader.retryFailedDownloads();
    await loader.waitUntilIdle();
    expect(profileFiles.files.size).toBe(20);
  });

  test('continues after a single timeout', async () => {
    const { addLinks, profileFiles, api } = await startLoader();
    api.addFault({ method: 'getProfile', times: 1, problem: { kind: 'timeout' } });
    await addLinks(createBatch(10));
    expect(profileFiles.files.size).toBe(10);
  });

  test('stays canceled when the network returns, until it is resumed', async () => {
    const { addLinks, loader, profileFiles, api } = await startLoader();
    api.addFault({ delayMs: 1000 });
    await addLinks(createBatch(10));
    loader.cancelDownloads();
    await advanceTime();
    loader.retryFailedDownloads();
    await advanceTime(10_000);
    expect(profileFiles.files.size).toBe(0);
    expect(loader.progress.getState()).toMatchObject({ stoppedCount: 10, stopReason: 'canceled' });

    loader.resumeAllDownloads();
    await advanceTime(10_000);
    expect(profileFiles.files.size).toBe(10);
  });

  test('that was canceled still stores a profile that the Calculator fetches', async () => {
    const { addLinks, loader, queryClient, profileFiles, api } = await startLoader();
    api.addFault({ delayMs: 1000 });
    const links = await addLinks(createBatch(10));
    loader.cancelDownloads();
    new QueryObserver(queryClient, createProfileQuery(api, links[9])).subscribe(() => {});
    await advanceTime(3000);
    expect(await readProfile(profileFiles, links[9])).not.toBeNull();
    expect(profileFiles.files.size).toBe(1);
  });
});

test('a shared request that the Calculator abandons is sent again', async () => {
  const { addLinks, queryClient, profileFiles, api } = await startLoader();
  api.addFault({ delayMs: 1000 });
  const unsubscribe = new QueryObserver(queryClient, createProfileQuery(api, CONTENT)).subscribe(
    () => {},
  );
  await addLinks();
  unsubscribe();
  await advanceTime(3000);
  expect(profileFiles.files.size).toBe(1);
});

describe('a profile with gaps', () => {
  async function storeProfileWithGaps() {
    const app = await startLoader();
    app.api.server.terrain.computeElevationM = ({ lng }) => (lng > 0.05 ? null : 100);
    await app.addLinks();
    return app;
  }

  test('is not requested again before the next launch', async () => {
    const { addLinks, loader, api } = await storeProfileWithGaps();
    loader.retryFailedDownloads();
    await addLinks();
    await advanceTime(600_000);
    expect(api.countCalls('getProfile')).toBe(1);
  });

  test('is replaced at the next launch', async () => {
    const app = await storeProfileWithGaps();
    app.api.server.terrain.computeElevationM = () => 100;
    const { linkStore, profileFiles } = await startLoader(app);
    expect(hasGaps((await readProfile(profileFiles, CONTENT))!)).toBe(false);
    expect(linkStore.getLinks()[0].siteB.groundElevM).toBe(100);
  });

  test('is replaced as soon as the Calculator fetches a complete one', async () => {
    const { api, queryClient, profileFiles } = await storeProfileWithGaps();
    api.server.terrain.computeElevationM = () => 100;
    new QueryObserver(queryClient, createProfileQuery(api, CONTENT)).subscribe(() => {});
    await advanceTime();
    expect(hasGaps((await readProfile(profileFiles, CONTENT))!)).toBe(false);
  });

  test('is not replaced by one with more gaps', async () => {
    const app = await storeProfileWithGaps();
    app.api.server.terrain.computeElevationM = () => null;
    const { profileFiles } = await startLoader(app);
    expect((await readProfile(profileFiles, CONTENT))?.points[0].elevationM).toBe(100);
  });
});

describe('a profile file', () => {
  test('is deleted with the last link on its path', async () => {
    const { addLinks, linkStore, profileFiles } = await startLoader();
    const [first, second] = await addLinks(createLinkContents(2));
    await linkStore.deleteLink(first.id);
    await advanceTime();
    expect(profileFiles.files.size).toBe(1);

    await linkStore.deleteLink(second.id);
    await advanceTime();
    expect(profileFiles.files.size).toBe(0);
  });

  test('is fetched again for a link that was deleted and then added again', async () => {
    const { addLinks, linkStore, profileFiles } = await startLoader();
    await linkStore.deleteLink((await addLinks())[0].id);
    await advanceTime();
    await addLinks();
    expect(profileFiles.files.size).toBe(1);
  });

  test('is kept while a link record is unreadable', async () => {
    const app = await startLoader();
    const [{ id }] = await app.addLinks();
    app.storage.items.set(`link/${id}`, '{"vers');
    await startLoader(app);
    expect(app.profileFiles.files.size).toBe(1);
  });

  test('that is truncated is replaced at the next launch', async () => {
    const app = await startLoader();
    await app.addLinks();
    app.profileFiles.files.set('0_0_0_0.1.json', '{"vers');
    await startLoader(app);
    expect(await readProfile(app.profileFiles, CONTENT)).not.toBeNull();
  });

  test('that cannot be written is reported, and written on a retry', async () => {
    const { addLinks, loader, profileFiles } = await startLoader();
    profileFiles.failures.write = true;
    await addLinks();
    expect(loader.progress.getState().stopReason).toBe('writeFailed');

    profileFiles.failures.write = false;
    loader.retryFailedDownloads();
    await advanceTime();
    expect(profileFiles.files.size).toBe(1);
    expect(loader.progress.getState().stopReason).toBeNull();
  });
});
