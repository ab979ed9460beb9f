import { QueryObserver } from '@tanstack/query-core';

import { readProfile } from '@/lib/terrain/profileFiles';
import { createProfileQuery } from '@/lib/terrain/queries';
import { createLinkContents } from '@/test/fixtures/links';
import { createLinkBatch, startTerrainLoader } from '@/test/fixtures/terrainLoader';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a batch', () => {
  test('loads three links at a time and reports its progress', async () => {
    const { addLinks, loader, api } = await startTerrainLoader();
    api.addFault({ delayMs: 1000 });
    await addLinks(createLinkBatch(10));
    expect(api.countCalls('getProfile')).toBe(3);

    await jest.advanceTimersByTimeAsync(1000);
    expect(loader.progress.getState()).toMatchObject({ finishedCount: 3, activeCount: 7 });
  });

  test('on one path shares a profile request and gets all elevations', async () => {
    const { addLinks, linkStore, api } = await startTerrainLoader();
    api.addFault({ delayMs: 1000 });
    await addLinks(createLinkContents(8));
    await jest.advanceTimersByTimeAsync(5000);
    expect(api.countCalls('getProfile')).toBe(1);
    expect(linkStore.getLinks().map((link) => link.siteA.groundElevM)).toEqual(Array(8).fill(100));
  });

  test('leaves no profile in memory', async () => {
    const { addLinks, queryClient, profileFiles } = await startTerrainLoader();
    await addLinks(createLinkBatch(10));
    expect(profileFiles.files.size).toBe(10);
    expect(queryClient.getQueryCache().getAll()).toEqual([]);
  });

  test('sends no request until Retry-After has elapsed', async () => {
    const { addLinks, loader, profileFiles, api } = await startTerrainLoader();
    api.addFault({ delayMs: 5, problem: { kind: 'rateLimited', retryAfterMs: 30_000 } });
    await addLinks(createLinkBatch(10));
    api.clearFaults();
    loader.resumeAllDownloads();
    await jest.advanceTimersByTimeAsync(29_000);
    expect(api.countCalls('getProfile')).toBe(3);

    await jest.advanceTimersByTimeAsync(2000);
    expect(profileFiles.files.size).toBe(10);
  });

  test('waits for terrain that the server is downloading', async () => {
    const { addLinks, profileFiles, api } = await startTerrainLoader();
    api.addFault({
      method: 'getProfile',
      times: 6,
      problem: { kind: 'pending', retryAfterMs: 1000 },
    });
    await addLinks(createLinkBatch(5));
    await jest.advanceTimersByTimeAsync(3000);
    expect(profileFiles.files.size).toBe(5);
  });

  test('stops while offline and finishes on a retry', async () => {
    const { addLinks, loader, profileFiles, api } = await startTerrainLoader();
    api.setOnline(false);
    await addLinks(createLinkBatch(20));
    await jest.advanceTimersByTimeAsync(60_000);
    expect(api.countCalls('getProfile')).toBeLessThanOrEqual(3);
    expect(loader.progress.getState()).toMatchObject({ stoppedCount: 20, stopReason: 'offline' });

    api.setOnline(true);
    loader.retryFailedDownloads();
    await loader.waitUntilIdle();
    expect(profileFiles.files.size).toBe(20);
  });

  test('continues after a single timeout', async () => {
    const { addLinks, profileFiles, api } = await startTerrainLoader();
    api.addFault({ method: 'getProfile', times: 1, problem: { kind: 'timeout' } });
    await addLinks(createLinkBatch(10));
    expect(profileFiles.files.size).toBe(10);
  });

  test('stays canceled when the network returns, until it is resumed', async () => {
    const { addLinks, loader, profileFiles, api } = await startTerrainLoader();
    api.addFault({ delayMs: 1000 });
    await addLinks(createLinkBatch(10));
    loader.cancelDownloads();
    await jest.advanceTimersByTimeAsync(10);
    loader.retryFailedDownloads();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(profileFiles.files.size).toBe(0);
    expect(loader.progress.getState()).toMatchObject({ stoppedCount: 10, stopReason: 'canceled' });

    loader.resumeAllDownloads();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(profileFiles.files.size).toBe(10);
  });

  test('that was canceled still stores a profile that the Calculator fetches', async () => {
    const { addLinks, loader, queryClient, profileFiles, api } = await startTerrainLoader();
    api.addFault({ delayMs: 1000 });
    const links = await addLinks(createLinkBatch(10));
    loader.cancelDownloads();
    new QueryObserver(queryClient, createProfileQuery(api, links[9])).subscribe(() => {});
    await jest.advanceTimersByTimeAsync(3000);
    expect(await readProfile(profileFiles, links[9])).not.toBeNull();
    expect(profileFiles.files.size).toBe(1);
  });
});
