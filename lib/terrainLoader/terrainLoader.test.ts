import { QueryObserver } from '@tanstack/query-core';

import { reversePath } from '@/lib/link/sites';
import { hasGaps } from '@/lib/terrain/profile';
import { readProfile } from '@/lib/terrain/profileFiles';
import { createProfileQuery } from '@/lib/terrain/queries';
import { changeSite, createLinkContent, createLinkContents } from '@/test/fixtures/links';
import { createLinkBatch, startTerrainLoader } from '@/test/fixtures/terrainLoader';

// The fake terrain is 100 + 10 · |lng| m high: 100 m at site A and 101 m at site B.
const CONTENT = createLinkContent();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a new link', () => {
  test('gets its profile file, elevations and climate without counting as edited', async () => {
    const { addLinks, linkStore, profileFiles, api } = await startTerrainLoader();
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
    const { addLinks, linkStore } = await startTerrainLoader();
    await addLinks([changeSite(CONTENT, 'A', { groundElevM: 125 })]);
    expect(linkStore.getLinks()[0].siteA.groundElevM).toBe(100);
  });

  test('keeps a typed elevation', async () => {
    const { addLinks, linkStore } = await startTerrainLoader();
    await addLinks([changeSite(CONTENT, 'A', { elevSource: 'manual', groundElevM: 7 })]);
    expect(linkStore.getLinks()[0].siteA.groundElevM).toBe(7);
  });

  test('gets its elevations from single requests when it is too long for a profile', async () => {
    const { addLinks, linkStore, api } = await startTerrainLoader();
    await addLinks([changeSite(CONTENT, 'B', { lng: 3 })]);
    expect(linkStore.getLinks()[0].siteB.groundElevM).toBe(130);
    expect(api.countCalls('getProfile')).toBe(0);
  });

  test('keeps its elevations when only the climate request fails', async () => {
    const { addLinks, linkStore, loader, api } = await startTerrainLoader();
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
    const { addLinks, queryClient, profileFiles, api } = await startTerrainLoader();
    await queryClient.query(createProfileQuery(api, path));
    api.setOnline(false);
    await addLinks();
    expect((await readProfile(profileFiles, CONTENT))?.points[0].elevationM).toBeCloseTo(100);
  });

  test('gets a cached profile ahead of a waiting batch', async () => {
    const { addLinks, queryClient, profileFiles, api } = await startTerrainLoader();
    await queryClient.query(createProfileQuery(api, CONTENT));
    api.addFault({ delayMs: 5000 });
    await addLinks(createLinkBatch(20));
    await addLinks();
    expect([...profileFiles.files.keys()]).toEqual(['0_0_0_0.1.json']);
  });

  test('that is moved during its download gets the terrain of the new path only', async () => {
    const { addLinks, linkStore, profileFiles, api } = await startTerrainLoader();
    api.addFault({ delayMs: 1000 });
    const [{ id }] = await addLinks();
    await linkStore.updateLink(id, (link) => changeSite(link, 'B', { lng: 0.2 }));
    await jest.advanceTimersByTimeAsync(3000);
    expect(linkStore.getLink(id)?.siteB.groundElevM).toBeCloseTo(102);
    expect([...profileFiles.files.keys()]).toEqual(['0_0_0_0.2.json']);
  });

  test('causes no request at the next launch', async () => {
    const app = await startTerrainLoader();
    await app.addLinks();
    await startTerrainLoader(app);
    expect(app.api.calls.map((call) => call.method)).toEqual(['getProfile', 'getClimate']);
  });
});

test('an edit that brings another automatic elevation gets the stored profile’s end', async () => {
  const { addLinks, linkStore, api } = await startTerrainLoader();
  const [{ id }] = await addLinks();
  api.setOnline(false);
  await linkStore.updateLink(id, (link) =>
    changeSite(link, 'A', { antennaHeightM: 40, groundElevM: 125 }),
  );
  await jest.advanceTimersByTimeAsync(10);
  expect(linkStore.getLink(id)?.siteA).toMatchObject({ antennaHeightM: 40, groundElevM: 100 });
});

test('a shared request that the Calculator abandons is sent again', async () => {
  const { addLinks, queryClient, profileFiles, api } = await startTerrainLoader();
  api.addFault({ delayMs: 1000 });
  const unsubscribe = new QueryObserver(queryClient, createProfileQuery(api, CONTENT)).subscribe(
    () => {},
  );
  await addLinks();
  unsubscribe();
  await jest.advanceTimersByTimeAsync(3000);
  expect(profileFiles.files.size).toBe(1);
});

describe('a profile with gaps', () => {
  async function storeProfileWithGaps() {
    const app = await startTerrainLoader();
    app.api.server.terrain.computeElevationM = ({ lng }) => (lng > 0.05 ? null : 100);
    await app.addLinks();
    return app;
  }

  test('is not requested again before the next launch', async () => {
    const { addLinks, loader, api } = await storeProfileWithGaps();
    loader.retryFailedDownloads();
    await addLinks();
    await jest.advanceTimersByTimeAsync(600_000);
    expect(api.countCalls('getProfile')).toBe(1);
  });

  test('is replaced at the next launch', async () => {
    const app = await storeProfileWithGaps();
    app.api.server.terrain.computeElevationM = () => 100;
    const { linkStore, profileFiles } = await startTerrainLoader(app);
    expect(hasGaps((await readProfile(profileFiles, CONTENT))!)).toBe(false);
    expect(linkStore.getLinks()[0].siteB.groundElevM).toBe(100);
  });

  test('is replaced as soon as the Calculator fetches a complete one', async () => {
    const { api, queryClient, profileFiles } = await storeProfileWithGaps();
    api.server.terrain.computeElevationM = () => 100;
    new QueryObserver(queryClient, createProfileQuery(api, CONTENT)).subscribe(() => {});
    await jest.advanceTimersByTimeAsync(10);
    expect(hasGaps((await readProfile(profileFiles, CONTENT))!)).toBe(false);
  });

  test('is not replaced by one with more gaps', async () => {
    const app = await storeProfileWithGaps();
    app.api.server.terrain.computeElevationM = () => null;
    const { profileFiles } = await startTerrainLoader(app);
    expect((await readProfile(profileFiles, CONTENT))?.points[0].elevationM).toBe(100);
  });
});

describe('a profile file', () => {
  test('is deleted with the last link on its path', async () => {
    const { addLinks, linkStore, profileFiles } = await startTerrainLoader();
    const [first, second] = await addLinks(createLinkContents(2));
    await linkStore.deleteLink(first.id);
    await jest.advanceTimersByTimeAsync(10);
    expect(profileFiles.files.size).toBe(1);

    await linkStore.deleteLink(second.id);
    await jest.advanceTimersByTimeAsync(10);
    expect(profileFiles.files.size).toBe(0);
  });

  test('is fetched again for a link that was deleted and then added again', async () => {
    const { addLinks, linkStore, profileFiles } = await startTerrainLoader();
    await linkStore.deleteLink((await addLinks())[0].id);
    await jest.advanceTimersByTimeAsync(10);
    await addLinks();
    expect(profileFiles.files.size).toBe(1);
  });

  test('is kept while a link record is unreadable', async () => {
    const app = await startTerrainLoader();
    const [{ id }] = await app.addLinks();
    app.storage.items.set(`link/${id}`, '{"vers');
    await startTerrainLoader(app);
    expect(app.profileFiles.files.size).toBe(1);
  });

  test('that is truncated is replaced at the next launch', async () => {
    const app = await startTerrainLoader();
    await app.addLinks();
    app.profileFiles.files.set('0_0_0_0.1.json', '{"vers');
    await startTerrainLoader(app);
    expect(await readProfile(app.profileFiles, CONTENT)).not.toBeNull();
  });

  test('that cannot be written is reported, and written on a retry', async () => {
    const { addLinks, loader, profileFiles } = await startTerrainLoader();
    profileFiles.failures.write = true;
    await addLinks();
    expect(loader.progress.getState().stopReason).toBe('writeFailed');

    profileFiles.failures.write = false;
    loader.retryFailedDownloads();
    await jest.advanceTimersByTimeAsync(10);
    expect(profileFiles.files.size).toBe(1);
    expect(loader.progress.getState().stopReason).toBeNull();
  });
});
